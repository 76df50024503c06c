import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { sql } from 'kysely';
import { onPostgres } from '../support/databases.js';
import { startLocalApi } from '../support/local_api.js';

async function everyRow(db) {
  const tables = await db.introspection.getTables();
  return JSON.stringify(await Promise.all(tables.map(({ name }) => db.selectFrom(name).selectAll().execute())));
}

test('codes and tokens are stored hashed', async (t) => {
  const api = await startLocalApi(t);
  const { email, token } = await api.signIn();
  await api.call('POST', '/auth/code', { email });
  assert.doesNotMatch(await everyRow(api.db), new RegExp(`${token}|\\b${api.codeFor(email)}\\b`));
});

test('deleting an account leaves no row of it, and spares the others', async (t) => {
  const api = await startLocalApi(t);
  const [leaver, stayer] = [await api.signIn(), await api.signIn()];
  await leaver.put(randomUUID(), { notes: 'Secret' });
  await stayer.put(randomUUID());
  await leaver.call('PUT', '/achievements/first-summit', { unlocked_at: '2026-07-01T00:00:00.000Z' });
  await api.call('POST', '/auth/code', { email: leaver.email });
  const racing = Array.from({ length: 20 }, () => leaver.put(randomUUID(), { notes: 'Secret' }));
  await leaver.call('DELETE', '/account');
  assert.ok((await Promise.all(racing)).every(({ status }) => [200, 401].includes(status)));
  assert.doesNotMatch(await everyRow(api.db), new RegExp(`${leaver.email}|${leaver.user_id}|Secret|first-summit`));
  assert.equal((await stayer.pullAll()).length, 1);
});

test('parallel edits of one climb leave the newest', async (t) => {
  const hiker = await (await startLocalApi(t)).signIn();
  const id = randomUUID();
  const seconds = Array.from({ length: 40 }, (_, index) => 10 + ((index * 17) % 40));
  await Promise.all(
    seconds.map((second) => hiker.put(id, { notes: `${second}`, updated_at: `2026-07-02T00:00:${second}.000Z` })),
  );
  assert.deepEqual(
    (await hiker.pullAll()).map(({ notes }) => notes),
    ['49'],
  );
});

test('a commit waits for the disk', async (t) => {
  const { db } = await startLocalApi(t);
  const { rows } = await (onPostgres ? sql`show synchronous_commit` : sql`pragma synchronous`).execute(db);
  assert.deepEqual(rows, [onPostgres ? { synchronous_commit: 'on' } : { synchronous: 2 }]);
});

test('health fails, and a write is not acknowledged, when the database does not answer', async (t) => {
  const api = await startLocalApi(t);
  const hiker = await api.signIn();
  assert.equal((await api.call('GET', '/health')).status, 200);
  await api.db.schema.alterTable('accounts').renameTo('away').execute();
  assert.equal((await api.call('GET', '/health')).status, 503);
  assert.equal((await hiker.put(randomUUID())).status, 500);
  await api.db.schema.alterTable('away').renameTo('accounts').execute();
  assert.equal((await hiker.put(randomUUID())).status, 200);
});
