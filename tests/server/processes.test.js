import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { test } from 'node:test';
import { emptyDatabase, outsider } from '../support/databases.js';
import { eventually } from '../support/eventually.js';
import { climbBody, manyClimbs, newEmail } from '../support/samples.js';
import { serverOn } from '../support/server_process.js';

async function twoServers(t) {
  const database = await emptyDatabase();
  return [await serverOn(t, database), await serverOn(t, database)];
}

test('every acknowledged write survives SIGKILL under load', async (t) => {
  const database = await emptyDatabase();
  const server = await serverOn(t, database);
  const hiker = await server.signIn();
  const acknowledged = [];
  async function write() {
    for (let count = 0; count < 200; count++) {
      const id = randomUUID();
      if ((await hiker.put(id).catch(() => null))?.status !== 200) return;
      if (acknowledged.push(id) === 600) server.stop('SIGKILL');
    }
  }
  await Promise.all(Array.from({ length: 16 }, write));

  const restarted = await serverOn(t, database);
  const stored = new Set((await restarted.hiker(hiker).pullAll()).map(({ id }) => id));
  assert.ok(acknowledged.length >= 600 && acknowledged.length < 3200);
  assert.deepEqual(
    acknowledged.filter((id) => !stored.has(id)),
    [],
  );
});

test('SIGTERM lets a request under way finish', async (t) => {
  const server = await serverOn(t, await emptyDatabase());
  const { token } = await server.signIn();
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json', expect: '100-continue' };
  const upload = request(`${server.url}/climbs/${randomUUID()}`, { method: 'PUT', headers });
  await once(upload, 'continue');
  const stopping = server.stop('SIGTERM');
  await eventually(() => assert.rejects(server.call('GET', '/health')));
  upload.end(JSON.stringify(climbBody()));
  const [response] = await once(upload, 'response');
  assert.deepEqual([response.resume().statusCode, await stopping], [200, 0]);
});

test('codes, tokens and notes are never logged, even by a 500', async (t) => {
  const database = await emptyDatabase();
  const server = await serverOn(t, database);
  const hiker = await server.signIn();
  await hiker.put(randomUUID(), { notes: 'Secret' });
  await hiker.put(randomUUID(), { notes: 'Secret', peak_id: 'everest' });
  // PostgreSQL quotes the start of each column of a row that breaks a check.
  const run = await outsider(t, database);
  await run('delete from climbs');
  await run('alter table climbs add column never integer check (never is not null)');
  assert.equal((await hiker.put(randomUUID(), { notes: 'Secret' })).status, 500);
  server.mailbox.refusing = true;
  await server.call('POST', '/auth/code', { email: hiker.email });
  await server.stop();
  assert.match(server.output(), /check constraint.*Mail could not be sent/is);
  assert.doesNotMatch(
    server.output(),
    new RegExp(`Secret|${hiker.user_id}|${hiker.email}|${hiker.token}|\\b${server.mailbox.codeFor(hiker.email)}\\b`),
  );
});

test('limits and tries hold across two server processes', async (t) => {
  const servers = await twoServers(t);
  const onBoth = (count, path, body) =>
    Promise.all(Array.from({ length: count }, (_, index) => servers[index % 2].call('POST', path, body)));
  const asked = await onBoth(20, '/auth/code', { email: newEmail() });
  assert.deepEqual(asked.map(({ status }) => status).sort(), [...Array(5).fill(204), ...Array(15).fill(429)]);

  const email = newEmail();
  await onBoth(1, '/auth/code', { email });
  await onBoth(5, '/auth/verify', { email, code: '0' });
  const [late] = await onBoth(1, '/auth/verify', { email, code: servers[0].mailbox.codeFor(email) });
  assert.equal(late.status, 401);
});

test('a pull that runs beside writes on two server processes misses none', async (t) => {
  const servers = await twoServers(t);
  const hikers = [await servers[0].signIn(), await servers[0].signIn()];
  let writing = true;
  const writes = Promise.all(
    servers.flatMap((server) => hikers.map((hiker) => server.hiker(hiker).putAll(manyClimbs(400)))),
  );
  writes.finally(() => (writing = false));

  const seen = new Set();
  let page = {};
  for (let last = false; !last;) {
    last = !writing;
    page = await hikers[0].pull(page.cursor);
    page.climbs.forEach(({ id }) => seen.add(id));
  }
  assert.equal(seen.size, 800);
});
