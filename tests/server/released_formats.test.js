// The fixtures are what a released version stored. They are never regenerated: a new format adds new ones.
import assert from 'node:assert/strict';
import { copyFileSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import pg from 'pg';
import phoneStore from '../fixtures/phone_format_1.json' with { type: 'json' };
import unsyncedStore from '../fixtures/phone_format_1_unsynced.json' with { type: 'json' };
import { emptyDatabase, onPostgres } from '../support/databases.js';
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

function startFormat1Server(t, fixture = 'server_format_1') {
  const folder = scratchFolder();
  t.after(folder.remove);
  copyFileSync(`tests/fixtures/${fixture}.db`, folder.file('peaks.db'));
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

const idOf = (number) => `00000000-0000-4000-8000-00000000000${number}`;

/** A format-1 phone with changes of every sort pending, and its server: on PostgreSQL, under `test:postgres`. */
async function unsyncedFormat1Phone(t) {
  async function onDump() {
    const databaseUrl = await emptyDatabase();
    const client = new pg.Client(databaseUrl);
    await client.connect();
    await client.query(readFileSync('tests/fixtures/server_format_1_unsynced.postgres.sql', 'utf8'));
    await client.end();
    return startLocalApi(t, { databaseUrl });
  }
  const server = await (onPostgres ? onDump() : startFormat1Server(t, 'server_format_1_unsynced'));
  server.clock.time += 3600000;
  const phone = await headlessPhone(server, new Map(Object.entries(unsyncedStore))).launch();
  return { server, phone };
}

test('a format-1 phone’s pending edit, delete and new climb reach a format-1 server, with no text lost', async (t) => {
  const { server, phone } = await unsyncedFormat1Phone(t);
  const notes = ['Edited offline', 'Frozen', 'Logged offline', 'Synced, with a draft'];
  assert.deepEqual(phone.notes(), notes);
  await phone.sync();
  const fresh = await signedInPhone(server, 'hiker@example.com');
  assert.deepEqual([fresh.notes(), [...fresh.diary().unlocks.keys()].sort()], [notes, BADGES]);
  assert.deepEqual(fresh.diary().climbs, phone.diary().climbs);
  assert.deepEqual(fresh.rivals(idOf(2)), ['Before the edit']);
});

test('a format-1 draft of an edit changes only what was typed, whatever is pulled later', async (t) => {
  const { server, phone } = await unsyncedFormat1Phone(t);
  const other = await signedInPhone(server, 'hiker@example.com');
  await other.edit(idOf(1), { climbed_on: '2026-07-03' });
  await other.sync();
  await phone.sync();
  const { changes, base } = (await phone.launch()).diary().drafts.get(`climb-${idOf(1)}`);
  await phone.edit(idOf(1), changes, { base });
  const { notes, climbed_on } = phone.row(idOf(1));
  assert.deepEqual([notes, climbed_on, phone.rivals(idOf(1))], ['Synced, with a draft, and more', '2026-07-03', []]);
});

test('a row that was stored with a stamp in year 9999 can be edited, before any sync too, and deleted', async (t) => {
  const { server, phone } = await unsyncedFormat1Phone(t);
  const other = await signedInPhone(server, 'hiker@example.com');
  await phone.edit(idOf(4), { notes: 'Thawed' });
  await phone.sync();
  await other.sync();
  assert.deepEqual([other.row(idOf(4)).notes, other.rivals(idOf(4))], ['Thawed', []]);
  await other.remove(idOf(4));
  await other.sync();
  await phone.sync();
  assert.equal(phone.row(idOf(4)).deleted, true);
});
