import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { chmodSync, copyFileSync, readFileSync, statSync } from 'node:fs';
import { describe, test } from 'node:test';
import * as fc from 'fast-check';
import { emptyDatabase, onPostgres, outsider } from '../support/databases.js';
import { eventually } from '../support/eventually.js';
import { climbBody } from '../support/samples.js';
import { serverOn } from '../support/server_process.js';

const DELETED = { deleted: true, updated_at: '2026-07-02T00:00:00.000Z' };

test('a huge account is gone at once to outsiders, stalls nobody, and is erased after a kill', async (t) => {
  const database = await emptyDatabase();
  const server = await serverOn(t, database);
  const [leaver, stayer] = [await server.signIn(), await server.signIn()];
  const run = await outsider(t, database);
  await run(`with recursive series(n) as (select 1 union all select n + 1 from series where n < 50000)
    insert into climbs select '${leaver.user_id}', 'id-' || n, n, '{"notes":"${'Secret '.repeat(20)}"}' from series`);
  const left = async () =>
    Number((await run(`select count(*) as n from climbs where user_id = '${leaver.user_id}'`))[0].n);

  leaver.call('DELETE', '/account').catch(() => {});
  await eventually(async () => assert.ok((await left()) < 50000));
  const [written, pulled] = await Promise.all([stayer.put(randomUUID()), leaver.call('GET', '/climbs')]);
  await server.stop('SIGKILL');
  assert.deepEqual([written.status, pulled.data.error.code], [200, 'account_deleted']);
  assert.ok((await left()) > 0);

  const restarted = await serverOn(t, database);
  assert.deepEqual(await (await restarted.signIn(leaver.email)).pullAll(), []);
  await eventually(async () =>
    assert.deepEqual(await run(`select * from accounts where id = '${leaver.user_id}'`), []),
  );
  assert.deepEqual([await left(), (await restarted.hiker(stayer).pullAll()).length], [0, 1]);
});

describe('SQLite’s files', { skip: onPostgres }, () => {
  const filesOf = (database) => [database, `${database}-wal`, `${database}-shm`];
  const foundIn = (database, pattern) =>
    filesOf(database).flatMap((file) => readFileSync(file, 'latin1').match(pattern) ?? []);
  const cleared = (database, pattern) => eventually(() => assert.deepEqual(foundIn(database, pattern), []));

  test('soon hold nothing of a deleted climb’s notes, or of a deleted account', async (t) => {
    const database = await emptyDatabase();
    const server = await serverOn(t, database);
    const [leaver, stayer] = [await server.signIn(), await server.signIn()];
    const ids = fc.sample(fc.uuid({ version: 4 }), { seed: 39, numRuns: 1000, unbiased: true });
    const write = (hiker, changes) =>
      hiker.call('POST', '/climbs/batch', { climbs: ids.map((id, index) => ({ id, ...climbBody(changes(index)) })) });

    // Rewrites of many lengths move rows from page to page, which leaves copies behind.
    for (const round of [1, 2, 3, 4]) {
      const version = (word, index) => ({
        notes: `${word} `.repeat(1 + ((index * round * 37) % 43)),
        updated_at: `2026-07-01T16:00:0${round}.000Z`,
      });
      await write(stayer, (index) => version(index % 3 ? 'Public' : 'Secret', index));
      await write(leaver, (index) => version('Leaving', index));
    }
    assert.equal(new Set(foundIn(database, new RegExp(`Secret|Leaving|${leaver.email}`, 'g'))).size, 3);

    await write(stayer, (index) => (index % 3 ? {} : DELETED));
    await cleared(database, /Secret/);
    await leaver.call('DELETE', '/account');
    await cleared(database, new RegExp(`Leaving|${leaver.email}`));
    assert.equal((await stayer.pullAll()).filter(({ notes }) => notes.startsWith('Public')).length, 666);
  });

  test('are cleared once a reader that held the old pages has finished', async (t) => {
    const database = await emptyDatabase();
    const hiker = await (await serverOn(t, database)).signIn();
    const id = randomUUID();
    await hiker.put(id, { notes: 'Secret' });
    const run = await outsider(t, database);
    await run('begin');
    await run('select count(*) from climbs');
    await hiker.put(id, DELETED);
    // The log grows by the rebuild, which follows the first attempt to empty it.
    const logSize = () => statSync(`${database}-wal`).size;
    const before = logSize();
    await eventually(() => assert.ok(logSize() > before));
    await run('rollback');
    await cleared(database, /Secret/);
  });

  test('are private to their owner, new or existing', async (t) => {
    const [fresh, existing] = [await emptyDatabase(), await emptyDatabase()];
    copyFileSync('tests/fixtures/server_format_1.db', existing);
    await (await serverOn(t, existing)).stop('SIGKILL');
    filesOf(existing).forEach((file) => chmodSync(file, 0o644));
    for (const database of [fresh, existing]) {
      await (await serverOn(t, database)).signIn();
      assert.deepEqual(
        filesOf(database).map((file) => statSync(file).mode & 0o777),
        [0o600, 0o600, 0o600],
      );
    }
  });

  test('can be backed up with VACUUM INTO under steady writes', async (t) => {
    const [database, backup] = [await emptyDatabase(), await emptyDatabase()];
    const hiker = await (await serverOn(t, database)).signIn();
    const statuses = [];
    let isBackedUp = false;
    const writing = (async () => {
      while (!isBackedUp) statuses.push((await hiker.put(randomUUID())).status);
    })();
    await eventually(() => assert.ok(statuses.length >= 50));
    await (
      await outsider(t, database)
    )(`vacuum into '${backup}'`);
    isBackedUp = true;
    await writing;
    assert.deepEqual(new Set(statuses), new Set([200]));
    assert.ok((await (await serverOn(t, backup)).hiker(hiker).pullAll()).length >= 50);
  });
});
