// The fixtures are what a released version stored. They are never regenerated: a new format adds new ones.
import assert from 'node:assert/strict';
import { copyFileSync } from 'node:fs';
import { test } from 'node:test';
import phoneStore from '../fixtures/phone_format_1.json' with { type: 'json' };
import { headlessPhone, signedInPhone } from '../support/headless_phone.js';
import { startLocalApi } from '../support/local_api.js';
import { scratchFolder } from '../support/scratch.js';

const SYNCED = [
  ['musala', '2026-07-01', 'Изгрев на върха 🏔\nSecond line', false, 'synced'],
  ['botev', '1968-08-15', '', false, 'synced'],
  ['ruy', '2026-07-01', '', true, 'synced'],
];
const BADGES = ['first-summit', 'hard-peak', 'range-stara-planina'];

const contents = (phone) => ({
  rows: [...phone.diary().rows]
    .sort()
    .map(([, row]) => [row.peak_id, row.climbed_on, row.notes, row.deleted, row.sync_state]),
  badges: [...phone.diary().unlocks.keys()].sort(),
});

function startFormat1Server(t) {
  const folder = scratchFolder();
  t.after(folder.remove);
  copyFileSync('tests/fixtures/server_format_1.db', folder.file('peaks.db'));
  return startLocalApi(t, { databaseUrl: folder.file('peaks.db') });
}

test('a format-1 server database opens whole', async (t) => {
  const phone = await signedInPhone(await startFormat1Server(t), 'hiker@example.com');
  assert.deepEqual(contents(phone), { rows: SYNCED, badges: BADGES });
});

test('a format-1 phone store opens whole, and its token still syncs', async (t) => {
  const phone = await headlessPhone(await startFormat1Server(t), new Map(Object.entries(phoneStore))).launch();
  const unsynced = [
    ['viden', '2026-08-01', 'Refused', false, 'conflict'],
    ['vishegrad', '2026-07-01', 'Pending', false, 'pending'],
  ];
  assert.deepEqual(contents(phone), { rows: [...SYNCED, ...unsynced], badges: BADGES });
  assert.deepEqual(
    [phone.diary().drafts.get('peak-vihren').changes.notes, phone.diary().restoring],
    ['Half written', false],
  );
  await phone.sync();
  assert.equal(contents(phone).rows.at(-1).at(-1), 'synced');
});
