import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { sql } from 'kysely';
import { onPostgres, outsider } from '../support/databases.js';
import { eventually } from '../support/eventually.js';
import { startLocalApi } from '../support/local_api.js';
import { statusesOf, times } from '../support/sign_in_clients.js';

/** `blocked` keeps count of the requests that have been answered. */
function watch(requests) {
  const blocked = { answered: 0, replies: Promise.all(requests) };
  requests.forEach((request) => request.then(() => (blocked.answered += 1)));
  return blocked;
}

async function withTwoHikers(t) {
  const api = await startLocalApi(t);
  const [ana, boris] = [await api.signIn(), await api.signIn()];
  await ana.put(randomUUID());
  return { api, ana, boris, run: await outsider(t, api.databaseUrl) };
}

const lockWrites = async (run) => {
  await run(onPostgres ? 'begin' : 'begin immediate');
  if (onPostgres) await run('lock table climbs in exclusive mode');
};

describe('while another program holds', { concurrency: true }, () => {
  test('one account’s row, that account gets 503 and the rest carry on', { skip: !onPostgres }, async (t) => {
    const { api, ana, boris, run } = await withTwoHikers(t);
    await run('begin');
    await run(`select * from accounts where id = '${ana.user_id}' for update`);
    const blocked = watch(
      Array.from({ length: 60 }, (_, index) => (index % 2 ? ana.put(randomUUID()) : ana.call('DELETE', '/account'))),
    );
    const waitingForUs = 'select * from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))';
    await eventually(async () => assert.notDeepEqual(await run(waitingForUs), []));

    const others = [boris.put(randomUUID()), ana.call('GET', '/climbs'), api.call('GET', '/health')];
    assert.deepEqual([statusesOf(await Promise.all(others)), blocked.answered], [{ 200: 3 }, 0]);
    assert.deepEqual(statusesOf(await blocked.replies), { 503: 60 });
    await run('rollback');
    assert.equal((await ana.put(randomUUID())).status, 200);
    assert.equal((await ana.pullAll()).length, 2);
  });

  test('the write lock, pulls are answered, and writes and /health get 503', async (t) => {
    const { api, ana, boris, run } = await withTwoHikers(t);
    await lockWrites(run);
    const blocked = watch([ana.put(randomUUID()), boris.put(randomUUID()), api.call('GET', '/health')]);
    for (let count = 0; count < 10; count++) assert.equal((await ana.pullAll()).length, 1);
    assert.equal(blocked.answered, 0);

    const replies = [...(await times(70, () => ana.put(randomUUID()))), ...(await blocked.replies)];
    assert.deepEqual(
      new Set(replies.map(({ status, data }) => `${status} ${data.error.code}`)),
      new Set(['503 database_unavailable']),
    );
    await run('rollback');
    assert.equal((await api.call('GET', '/health')).status, 200);
    assert.equal((await ana.pullAll()).length, 1);
  });

  test('the write lock for a moment, a write waits and succeeds', async (t) => {
    const { ana, run } = await withTwoHikers(t);
    await lockWrites(run);
    const blocked = watch([ana.put(randomUUID())]);
    for (let count = 0; count < 5; count++) await ana.pullAll();
    await run('rollback');
    assert.deepEqual(statusesOf(await blocked.replies), { 200: 1 });
  });
});

test('/health fails when the database can be read but not written', async (t) => {
  const { api, ana, run } = await withTwoHikers(t);
  if (onPostgres) {
    await run(`alter database ${new URL(api.databaseUrl).pathname.slice(1)} set default_transaction_read_only = on`);
    await run(
      'select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()',
    );
  } else await sql`pragma query_only = on`.execute(api.db);
  await eventually(async () => assert.equal((await ana.pullAll()).length, 1));
  assert.deepEqual([(await api.call('GET', '/health')).status, (await ana.put(randomUUID())).status], [503, 500]);
});
