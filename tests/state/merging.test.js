import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { signedInPhone } from '../support/headless_phone.js';
import { diskText, MINUTE, twoPhones, twoPhonesWithClimb } from '../support/hikers_phones.js';

async function withRivals(t) {
  const world = await twoPhonesWithClimb(t);
  await world.a.edit(world.id, { notes: 'Earlier' });
  world.pass(MINUTE);
  await world.b.edit(world.id, { notes: 'Later' });
  return world;
}

for (const first of ['a', 'b']) {
  const order = (world) => (first === 'a' ? [world.a, world.b] : [world.b, world.a]);

  test(`one phone’s notes and another’s date are both kept, when ${first} syncs first`, async (t) => {
    const { a, b, id, pass, syncAll } = await twoPhonesWithClimb(t);
    await a.edit(id, { notes: 'Rewritten' });
    pass(MINUTE);
    await b.edit(id, { climbed_on: '2010-08-01', date_precision: 'month' });
    await syncAll(...order({ a, b }));
    for (const phone of [a, b]) {
      const { notes, climbed_on, date_precision, sync_state } = phone.row(id);
      assert.deepEqual([notes, climbed_on, date_precision, sync_state], ['Rewritten', '2010-08-01', 'month', 'synced']);
      assert.deepEqual(phone.rivals(id), []);
    }
  });

  test(`of two rewrites the later wins and the other travels with it, when ${first} syncs first`, async (t) => {
    const { server, email, a, b, id, syncAll } = await withRivals(t);
    await syncAll(...order({ a, b }));
    for (const phone of [a, b, await signedInPhone(server, email)])
      assert.deepEqual([phone.row(id).notes, phone.rivals(id)], ['Later', ['Earlier']]);
  });
}

for (const [choice, changes] of Object.entries({
  keeps: { notes: 'Earlier' },
  joins: { notes: 'Later\nEarlier' },
  drops: {},
})) {
  test(`once the hiker ${choice} the other text, it is settled on every phone`, async (t) => {
    const { a, b, id, syncAll } = await withRivals(t);
    await syncAll();
    await a.edit(id, changes, { dismissed: [a.row(id).rival_notes[0].id] });
    await syncAll();
    for (const phone of [a, b]) assert.deepEqual([phone.notes(), phone.rivals(id)], [[changes.notes ?? 'Later'], []]);
  });
}

test('the other text outlives further edits, and goes with a delete', async (t) => {
  const { server, a, b, id, syncAll } = await withRivals(t);
  await syncAll();
  await b.edit(id, { notes: 'Later still', climbed_on: '2026-07-02' });
  await syncAll();
  assert.deepEqual(a.rivals(id), ['Earlier']);
  await a.remove(id);
  await syncAll();
  const stored = JSON.stringify(await server.db.selectFrom('climbs').selectAll().execute());
  assert.doesNotMatch(diskText(a) + diskText(b) + stored, /Earlier|Later/);
});

test('the same words typed on both phones are no disagreement', async (t) => {
  const { a, b, id, pass, syncAll } = await twoPhonesWithClimb(t);
  await a.edit(id, { notes: 'Same' });
  pass(MINUTE);
  await b.edit(id, { notes: 'Same' });
  await syncAll();
  await b.edit(id, { notes: 'Next' });
  await syncAll();
  assert.deepEqual([a.notes(), a.rivals(id)], [['Next'], []]);
});

for (const [what, change, expected] of [
  ['old notes', (a, id) => a.edit(id, { notes: 'Newer' }), ['Newer']],
  ['a deleted climb', (a, id) => a.remove(id), []],
]) {
  test(`saving unchanged on a phone that is behind writes nothing, and does not bring back ${what}`, async (t) => {
    const { a, b, id, pass, syncAll } = await twoPhonesWithClimb(t);
    await change(a, id);
    await a.sync();
    pass(MINUTE);
    const before = diskText(b);
    await b.edit(id, { peak_id: 'musala', climbed_on: '2026-07-01', date_precision: 'day', notes: ' First ' });
    assert.equal(diskText(b), before);
    await syncAll(b, a);
    assert.deepEqual([a.notes(), b.notes()], [expected, expected]);
  });
}

test('an edit that began before a pull leaves the pulled date, and keeps the pulled notes beside its own', async (t) => {
  const { a, b, id, syncAll } = await twoPhonesWithClimb(t);
  const base = b.row(id);
  await a.edit(id, { notes: 'Pulled', climbed_on: '2026-07-03' });
  await syncAll();
  await b.edit(id, { peak_id: 'botev' }, { base });
  assert.deepEqual([b.row(id).notes, b.row(id).climbed_on, b.rivals(id)], ['Pulled', '2026-07-03', []]);
  await b.edit(id, { notes: 'Typed meanwhile' }, { base });
  await syncAll(b, a);
  assert.deepEqual([a.notes(), a.row(id).climbed_on, a.rivals(id)], [['Typed meanwhile'], '2026-07-03', ['Pulled']]);
});

test('a later edit brings back a deleted climb with its notes, also from a sheet that was open', async (t) => {
  const { a, b, id, syncAll } = await twoPhonesWithClimb(t);
  const base = b.row(id);
  await a.remove(id);
  await syncAll();
  await b.edit(id, { notes: 'First' }, { base });
  assert.deepEqual(b.notes(), []);
  await b.edit(id, { climbed_on: '2026-07-02' }, { base });
  await syncAll(b, a);
  assert.deepEqual([a.notes(), a.row(id).climbed_on], [['First'], '2026-07-02']);
});

test('a program’s plain write replaces the notes that it finds, also when it echoes the row’s history', async (t) => {
  const { server, email, a, id } = await twoPhonesWithClimb(t);
  await a.edit(id, { notes: 'Second' });
  await a.sync();
  const program = await server.signIn(email);
  const [row] = await program.pullAll();
  await program.put(id, { ...row, notes: 'Third', updated_at: '2026-07-11T22:00:00.000Z' });
  await a.sync();
  assert.deepEqual([a.notes(), a.rivals(id)], [['Third'], []]);
});

test('rows and fields of a later version are kept and passed on, and hide no other climb', async (t) => {
  const { server, email, a, syncAll } = await twoPhones(t);
  const program = await server.signIn(email);
  const [id, strangeId] = [randomUUID(), randomUUID()];
  await program.put(id, { weather: { wind: 9 } });
  await program.put(strangeId, { notes: 'Of a fortieth peak' });
  const { body } = await server.db.selectFrom('climbs').select('body').where('id', '=', strangeId).executeTakeFirst();
  const ofUnknownPeak = { body: body.replace('musala', 'kom') };
  await server.db.updateTable('climbs').set(ofUnknownPeak).where('id', '=', strangeId).execute();

  await syncAll();
  assert.deepEqual([a.notes(), a.diary().unknownCount, a.diary().restoring], [['Clear sky'], 1, false]);
  await a.edit(id, { notes: 'Edited' });
  await server.db.deleteFrom('climbs').execute();
  const uploads = [];
  a.intercept = (request, send) => uploads.push(request.data) && send();
  await (await a.launch()).sync();
  assert.deepEqual((await program.pullAll())[0].weather, { wind: 9 });
  assert.match(uploads.join(), /"kom".*Of a fortieth peak/);
  assert.match(diskText(a), /Of a fortieth peak/);
});
