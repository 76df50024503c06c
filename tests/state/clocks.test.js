import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, MINUTE, twoPhonesWithClimb } from '../support/hikers_phones.js';

const SKEWS = { '5 minutes': 5 * MINUTE, 'a year': 365 * DAY };

for (const [amount, skew] of Object.entries(SKEWS)) {
  for (const syncsAfter of [0, 10 * MINUTE]) {
    const when = syncsAfter ? 'much later' : 'at once';

    test(`an edit under a clock ${amount} fast, synced ${when}, loses to a later edit and a later delete`, async (t) => {
      const { a, b, id, pass, syncAll } = await twoPhonesWithClimb(t);
      const other = await a.save({ notes: 'Other' });
      await syncAll();
      a.clock.time += skew;
      for (const each of [id, other]) await a.edit(each, { notes: 'Fast' });
      // After a restart, so that only what is on disk can help.
      await a.launch();
      if (!syncsAfter) await a.sync();
      pass(MINUTE);
      await b.edit(id, { notes: 'Really later' });
      await b.remove(other);
      pass(syncsAfter);
      await syncAll();
      assert.deepEqual([a.notes(), a.rivals(id)], [['Really later'], ['Fast']]);
    });
  }
}

test('an edit under a slow clock beats an earlier one', async (t) => {
  const { a, b, id, pass, syncAll } = await twoPhonesWithClimb(t);
  await b.edit(id, { notes: 'Earlier' });
  pass(MINUTE);
  a.clock.time -= 5 * DAY;
  await a.edit(id, { notes: 'Slow' });
  await syncAll(b, a);
  assert.deepEqual(b.notes(), ['Slow']);
});

test('a clock that goes wrong only after an edit does not cost it its place', async (t) => {
  const { a, b, id, pass, syncAll } = await twoPhonesWithClimb(t);
  await b.remove(id);
  pass(MINUTE);
  await a.edit(id, { notes: 'Later' });
  a.clock.time += 365 * DAY;
  await syncAll(b, a);
  assert.deepEqual(b.notes(), ['Later']);
});

test('a row that a program stamps in year 9999 can be edited and deleted, and its repeat changes nothing', async (t) => {
  const { server, email, a, b, id, pass, syncAll } = await twoPhonesWithClimb(t);
  const program = await server.signIn(email);
  const freeze = () => program.put(id, { notes: 'Frozen', updated_at: '9999-12-31T23:59:59.999Z' });
  await freeze();
  await syncAll();
  assert.deepEqual(b.notes(), ['Frozen']);
  await a.edit(id, { notes: 'Thawed' });
  await a.sync();
  pass(MINUTE);
  await freeze();
  await syncAll();
  assert.deepEqual(b.notes(), ['Thawed']);
  await b.remove(id);
  await syncAll(b, a);
  assert.deepEqual(a.notes(), []);
});

test('a clock that is set back in the middle of a sync loses no edit', async (t) => {
  const { a, b, id } = await twoPhonesWithClimb(t);
  await a.edit(id, { climbed_on: '2026-07-02' });
  a.intercept = (_, send) => {
    a.intercept = null;
    return send().finally(() => (a.clock.time -= 365 * DAY));
  };
  await a.sync();
  await b.sync();
  assert.equal(b.row(id).climbed_on, '2026-07-02');
});

test('an edit made while the clock leaps ahead in the middle of a sync is not lost', async (t) => {
  const { a, b, id } = await twoPhonesWithClimb(t);
  await a.edit(id, { notes: 'Second' });
  a.intercept = async (request, send) => {
    const reply = await send();
    if (request.method !== 'put') return reply;
    a.clock.time += 365 * DAY;
    await a.session().diary.editClimb({ id, changes: { climbed_on: '2026-07-02' } });
    a.offline = true;
    return reply;
  };
  await a.sync();
  Object.assign(a, { intercept: null, offline: false });
  await a.sync();
  await b.sync();
  assert.equal(b.row(id).climbed_on, '2026-07-02');
});
