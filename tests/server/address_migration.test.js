import assert from 'node:assert/strict';
import { randomUUID, scryptSync } from 'node:crypto';
import { test } from 'node:test';
import Sqlite from 'better-sqlite3';
import { Kysely, Migrator, PostgresDialect, SqliteDialect } from 'kysely';
import pg from 'pg';
import { tokenHash } from '../../server/accounts.js';
import { migrations } from '../../server/migrations.js';
import { emptyDatabase, onPostgres } from '../support/databases.js';
import { START, startLocalApi } from '../support/local_api.js';
import { climbBody } from '../support/samples.js';

const [EARLY, LATE] = ['2026-07-02T00:00:00.000Z', '2026-07-03T00:00:00.000Z'];

/** A database as release 1.0.1 left it. Each account's token is its address, and it has a live code, 123456. */
async function firstRelease(accounts) {
  const url = await emptyDatabase();
  const dialect = onPostgres
    ? new PostgresDialect({ pool: new pg.Pool({ connectionString: url }) })
    : new SqliteDialect({ database: new Sqlite(url) });
  const db = new Kysely({ dialect });
  await new Migrator({ db, provider: { getMigrations: () => migrations } }).migrateTo('0001_tables');
  const insert = (table, row) => db.insertInto(table).values(row).execute();

  for (const [index, { email, created_at = EARLY, climbs = {}, unlocks = {} }] of accounts.entries()) {
    const [user_id, salt, last_change] = [randomUUID(), randomUUID(), START + index * 1000];
    const climb_count = Object.keys(climbs).length;
    await insert('accounts', { id: user_id, email, language: 'bg', created_at, last_change, climb_count });
    await insert('tokens', { hash: tokenHash(encodeURI(email)), user_id });
    const hash = scryptSync('123456', salt, 32, { N: 4096 }).toString('hex');
    await insert('codes', { email, salt, hash, tries: 0, expires_at: START + 60000 });
    for (const [age, [id, changes]] of Object.entries(climbs).entries()) {
      const body = JSON.stringify({ id, user_id, ...climbBody(changes) });
      await insert('climbs', { user_id, id, changed_at: last_change - age, body });
    }
    for (const [achievement_id, unlocked_at] of Object.entries(unlocks))
      await insert('unlocks', { user_id, achievement_id, unlocked_at });
  }
  await db.destroy();
  return url;
}

const phoneOf = (api, email) => api.hiker({ token: encodeURI(email) });
const profileOf = async (phone) => (await phone.call('GET', '/account')).data;

test('stored spellings of one address become one account, with every climb, unlock and token', async (t) => {
  const shared = randomUUID();
  const accounts = [
    {
      email: 'ivan@пример.бг',
      created_at: LATE,
      climbs: { [randomUUID()]: { notes: 'First' }, [shared]: { notes: 'Later', updated_at: LATE } },
      unlocks: { 'first-summit': EARLY },
    },
    {
      email: 'ivan@xn--e1afmkfd.xn--90ae',
      climbs: { [randomUUID()]: { notes: 'Second' }, [shared]: { notes: 'Earlier' } },
      unlocks: { 'first-summit': LATE, 'peaks-5': LATE },
    },
    { email: 'ivan@xn--e1afmkfd.бг', created_at: LATE, climbs: { [randomUUID()]: { notes: 'Third' } } },
  ];
  const api = await startLocalApi(t, { databaseUrl: await firstRelease(accounts) });
  const { user_id, cursor } = { ...(await api.signIn('ivan@пример.бг')), cursor: new Date(START + 2000).toISOString() };

  for (const phone of accounts.map(({ email }) => phoneOf(api, email))) {
    const { email, created_at } = await profileOf(phone);
    assert.deepEqual([email, created_at], ['ivan@пример.бг', EARLY]);
    const climbs = await phone.pullAll(cursor);
    assert.deepEqual(climbs.map(({ notes }) => notes).sort(), ['First', 'Later', 'Second', 'Third']);
    assert.ok(climbs.every((climb) => climb.user_id === user_id));
    const { achievements } = (await phone.call('GET', '/achievements')).data;
    assert.deepEqual(Object.fromEntries(achievements.map((row) => [row.achievement_id, row.unlocked_at])), {
      'first-summit': EARLY,
      'peaks-5': LATE,
    });
  }
  assert.deepEqual(await api.db.selectFrom('accounts').select('climb_count').execute(), [{ climb_count: 4 }]);
  assert.deepEqual(await api.db.selectFrom('deletions').selectAll().execute(), []);
});

test('a lone punycode account keeps its diary and its live code, and a look-alike stays apart', async (t) => {
  const emails = ['eva@xn--mller-kva.de', 'eva@xn--mller-2pa.de'];
  const databaseUrl = await firstRelease(
    emails.map((email) => ({ email, climbs: { [randomUUID()]: { notes: email } } })),
  );
  const api = await startLocalApi(t, { databaseUrl });
  const { data } = await api.call('POST', '/auth/verify', { email: 'eva@müller.de', code: '123456' });
  assert.deepEqual(
    (await api.hiker(data).pullAll()).map(({ notes }) => notes),
    [emails[0]],
  );
  assert.equal((await profileOf(phoneOf(api, emails[1]))).email, emails[1]);
});
