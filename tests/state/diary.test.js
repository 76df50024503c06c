import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { signedInPhone } from '../support/headless_phone.js';
import { diskText, MINUTE } from '../support/hikers_phones.js';
import { startLocalApi } from '../support/local_api.js';
import { manyClimbs, newEmail } from '../support/samples.js';

const newPhone = async (t) => signedInPhone(await startLocalApi(t), newEmail());
const listOf = (count, changes) => manyClimbs(count, changes).map((climb) => ({ ...climb, id: randomUUID() }));
const keyOf = (phone, id) => [...phone.disk.keys()].find((key) => key.endsWith(id));

test('600 climbs with 2,000 Cyrillic letters each load after a restart, from small rows', async (t) => {
  const phone = await newPhone(t);
  const notes = 'я'.repeat(2000);
  await phone.act((diary) => diary.addClimbs(listOf(600, { notes })));
  await phone.launch();
  assert.deepEqual(phone.notes(), Array(600).fill(notes));
  assert.ok([...phone.disk.values()].every((value) => Buffer.byteLength(value) < 5000));
});

test('a save to a full disk fails and shows nothing', async (t) => {
  const phone = await newPhone(t);
  phone.diskFull = true;
  await assert.rejects(phone.save());
  assert.deepEqual([phone.diary().climbs, phone.diary().unlocks.size], [[], 0]);
});

for (const damage of [
  '{"format":1,"val',
  'null',
  '{"format":1,"value":{"peak_id":"musala"}}',
  '{"format":2,"value":7}',
]) {
  test(`beside a row damaged to ${damage} the others load, and the server repairs it`, async (t) => {
    const phone = await newPhone(t);
    const id = await phone.save({ notes: 'Damaged' });
    await phone.save({ notes: 'Whole' });
    await phone.sync();
    phone.disk.set(keyOf(phone, id), damage);
    await phone.launch();
    assert.deepEqual([phone.notes(), phone.diary().damagedCount], [['Whole'], 1]);
    await phone.sync();
    assert.deepEqual([phone.notes(), phone.diary().damagedCount], [['Damaged', 'Whole'], 0]);
  });
}

test('a failed read is reported, writes nothing back, and is retried', async (t) => {
  const phone = await newPhone(t);
  await phone.save({ notes: 'Kept' });
  const before = new Map(phone.disk);
  const { getAllKeys } = phone.storage;
  phone.storage.getAllKeys = () => Promise.reject(new Error('Disk error'));
  await (await phone.launch()).sync();
  assert.equal(phone.diary().unreadable, 'storage');
  assert.deepEqual(phone.disk, before);
  phone.storage.getAllKeys = getAllKeys;
  await phone.sync();
  assert.deepEqual([phone.diary().unreadable, phone.notes()], [false, ['Kept']]);
});

test('a save trims notes and refuses a bad climb; a delete leaves an empty row and the badge', async (t) => {
  const phone = await newPhone(t);
  await assert.rejects(phone.save({ climbed_on: '2026-07-20' }), /future_day/);
  const id = await phone.save({ notes: '  Windy \n' });
  assert.equal(phone.row(id).notes, 'Windy');
  await phone.remove(id);
  await phone.launch();
  assert.deepEqual([phone.row(id).deleted, phone.row(id).notes, phone.diary().climbed.size], [true, '', 0]);
  assert.deepEqual([...phone.diary().unlocks.keys()].sort(), ['first-summit', 'hard-peak']);
});

test('a diary with one row of a newer format is reported, and nothing of it is changed or sent', async (t) => {
  const phone = await newPhone(t);
  const id = await phone.save({ notes: 'Kept' });
  await phone.sync();
  phone.disk.set(keyOf(phone, id), phone.disk.get(keyOf(phone, id)).replace(/"format":\d+/, '"format":99'));
  const diaryText = () => [...phone.disk].filter(([key]) => key.startsWith('account/')).join();
  const before = diaryText();
  await (await phone.launch()).sync();
  assert.equal(phone.diary().unreadable, 'newer_format');
  await assert.rejects(phone.save(), { kind: 'newer_format' });
  await phone.account.signOut();
  assert.equal(diaryText(), before);
});

test('a badge whose write failed is not lost when its climb is deleted', async (t) => {
  const phone = await newPhone(t);
  phone.mostKeys = phone.disk.size + 1;
  const id = await phone.save();
  assert.equal(phone.diary().unlocks.size, 0);
  phone.mostKeys = Infinity;
  await phone.remove(id);
  assert.ok(phone.diary().unlocks.has('first-summit'));
});

test('badges wait to be shown across a restart, once, and only on the phone that saved', async (t) => {
  const phone = await newPhone(t);
  await phone.save();
  await phone.sync();
  assert.deepEqual((await signedInPhone(phone.server, phone.session().email)).diary().unseenBadges, []);
  const { unseenBadges } = (await phone.launch()).diary();
  assert.deepEqual(unseenBadges, ['first-summit', 'hard-peak']);
  await phone.session().diary.markBadgesSeen(unseenBadges);
  assert.deepEqual((await phone.launch()).diary().unseenBadges, []);
});

test('a list is stored whole or not at all: with a bad row, a disk that fills, and a second tap', async (t) => {
  const phone = await newPhone(t);
  const list = listOf(20);
  const add = (climbs) => phone.act((diary) => diary.addClimbs(climbs));
  const before = diskText(phone);
  await assert.rejects(add([...list, ...listOf(1, { peak_id: 'kom' })]), /unknown_peak/);
  phone.mostKeys = phone.disk.size + 10;
  await assert.rejects(add(list), { kind: 'storage' });
  assert.deepEqual([diskText(phone), phone.notes()], [before, []]);
  phone.mostKeys = Infinity;
  await add(list);
  await add(list);
  assert.equal(phone.notes().length, 20);
});

test('a list that a killed app left half written is not shown or sent, and is cleared away', async (t) => {
  const phone = await newPhone(t);
  const { multiSet } = phone.storage;
  const before = diskText(phone);
  await new Promise((killed) => {
    phone.storage.multiSet = (pairs) =>
      pairs.length === 1 ? multiSet(pairs) : new Promise(() => multiSet(pairs.slice(0, 7)).then(killed));
    phone.session().diary.addClimbs(listOf(20));
  });
  phone.storage.multiSet = multiSet;
  await (await phone.launch()).sync();
  assert.deepEqual(phone.notes(), []);
  phone.clock.time += 2 * MINUTE;
  assert.equal(diskText(await phone.launch()), before);
});
