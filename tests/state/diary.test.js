import assert from 'node:assert/strict';
import { test } from 'node:test';
import { signedInPhone } from '../support/headless_phone.js';
import { startLocalApi } from '../support/local_api.js';
import { newEmail } from '../support/samples.js';

const newPhone = async (t) => signedInPhone(await startLocalApi(t), newEmail());
const keyOf = (phone, id) => [...phone.disk.keys()].find((key) => key.endsWith(id));

test('600 climbs with 2,000 Cyrillic letters each load after a restart, from small rows', async (t) => {
  const phone = await newPhone(t);
  const notes = 'я'.repeat(2000);
  for (let count = 0; count < 600; count++) await phone.save({ notes });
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

for (const damage of ['{"format":1,"val', 'null', '{"format":1,"value":{"peak_id":"musala"}}']) {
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
