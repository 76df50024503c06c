import assert from 'node:assert/strict';
import { test } from 'node:test';
import { countHit } from '../../server/rate_limits.js';
import { startLocalApi } from '../support/local_api.js';
import { newEmail } from '../support/samples.js';
import { startServer } from '../support/server_process.js';
import { clientAt, statusesOf, times } from '../support/sign_in_clients.js';

const HOUR = 3600000;

/** The API behind a proxy, with no wait for mail. `codes` are those that it has sent. */
async function startBehindProxy(t) {
  const codes = [];
  const api = await startLocalApi(t, { trustProxy: 'loopback', sendCode: async ({ code }) => codes.push(code) });
  return { ...api, codes };
}

/** Asks for codes and guesses at them until nothing more is allowed. Resolves to the tries that were compared. */
async function pester(client, email) {
  let compared = 0;
  for (let asked = true; asked;) {
    asked = (await client.ask(email)).status === 204;
    const replies = await times(6, () => client.enter(email, '0'));
    compared += replies.filter(({ status, data }) => status === 401 && !data.error.out_of_tries).length;
  }
  return compared;
}

test('a stranger can neither replace a hiker’s code nor use up its tries, wherever the hiker enters it', async (t) => {
  const api = await startBehindProxy(t);
  const email = newEmail();
  await clientAt(api, '198.51.100.1').ask(email);
  const [code] = api.codes;
  await pester(clientAt(api, '203.0.113.9'), email);
  assert.equal((await clientAt(api, '198.51.100.2').enter(email, code)).status, 200);
});

test('a stranger with an IPv4 address and a whole IPv6 /48 cannot keep a hiker out at any hour', async (t) => {
  const api = await startBehindProxy(t);
  const email = newEmail();
  const addresses = ['203.0.113.9', '2001:db8:1:1::1', '2001:db8:1:2::1', '2001:db8:1:3::1'];
  for (let hour = 0; hour < 6; hour++) {
    for (const ip of addresses) await pester(clientAt(api, ip), email);
    assert.equal((await clientAt(api, '198.51.100.1').ask(email)).status, 204);
    const elsewhere = clientAt(api, '2001:db8:2::1');
    assert.equal((await elsewhere.enter(email, '0')).status, 401);
    assert.equal((await elsewhere.enter(email, api.codes.at(-1))).status, 200);
    api.clock.time += HOUR;
  }
});

test('any number of clients get 360 guesses at an address in a day, one for each live code that a try meets', async (t) => {
  const api = await startBehindProxy(t);
  const email = newEmail();
  const clients = Array.from({ length: 50 }, (_, index) => clientAt(api, `203.0.113.${index}`));
  const askTwice = () => times(2, (index) => clients[index].ask(email));
  await askTwice();
  const replies = [];
  for (const client of clients) for (let count = 0; count < 4; count++) replies.push(await client.enter(email, '0'));
  assert.deepEqual(statusesOf(replies), { 401: 360 / 2, 429: 20 });

  for (const [hours, status] of [
    [23, 429],
    [1, 200],
  ]) {
    api.clock.time += hours * HOUR;
    await askTwice();
    assert.equal((await clientAt(api, '198.51.100.1').enter(email, api.codes.at(-1))).status, status);
  }
});

test('a client gets 5 codes an hour and 20 a day for an address', async (t) => {
  const api = await startBehindProxy(t);
  const [client, email] = [clientAt(api, '203.0.113.1'), newEmail()];
  for (let hour = 0; hour < 4; hour++) {
    assert.deepEqual(statusesOf(await times(7, () => client.ask(email))), { 204: 5, 429: 2 });
    api.clock.time += HOUR;
  }
  const { status, headers } = await client.ask(email);
  assert.deepEqual([status, headers['retry-after']], [429, String(20 * 3600)]);
  api.clock.time += 20 * HOUR;
  assert.equal((await client.ask(email)).status, 204);
});

test('any number of clients get 20 letters an hour sent to one address', async (t) => {
  const api = await startBehindProxy(t);
  const email = newEmail();
  const replies = await times(30, (index) => clientAt(api, `203.0.113.${index}`).ask(email));
  assert.deepEqual(statusesOf(replies), { 204: 20, 429: 10 });
});

test('a client gets 100 wrong tries an hour, and its right ones are free', async (t) => {
  const api = await startBehindProxy(t);
  const [client, email] = [clientAt(api, '203.0.113.1'), newEmail()];
  await client.ask(email);
  assert.equal((await client.enter(email, api.codes[0])).status, 200);
  const replies = [];
  for (let round = 0; round < 50; round++) replies.push(...(await times(20, () => client.enter(newEmail(), '0'))));
  assert.deepEqual(statusesOf(replies), { 401: 100, 429: 900 });
  assert.equal(replies.at(-1).headers['retry-after'], '3600');
});

test('an IPv6 /64 is one client, and so are the two spellings of an IPv4 address', async (t) => {
  const api = await startBehindProxy(t);
  for (const [addressOf, neighbour] of [
    [(index) => `2001:db8:0:1::${index.toString(16)}`, '2001:db8:0:2::1'],
    [(index) => `${index % 2 ? '::ffff:' : ''}203.0.113.1`, '203.0.113.2'],
  ]) {
    const replies = await times(120, (index) => clientAt(api, addressOf(index)).ask(newEmail()));
    assert.deepEqual(statusesOf(replies), { 204: 100, 429: 20 });
    assert.equal((await clientAt(api, neighbour).ask(newEmail())).status, 204);
  }
});

test('a server on loopback believes its proxy, and never the client’s own claim', async (t) => {
  for (const [settings, elsewhere] of [
    [{}, 204],
    [{ TRUST_PROXY: 'true' }, 204],
    [{ TRUST_PROXY: 'false' }, 429],
  ]) {
    const server = await startServer(settings);
    t.after(() => server.stop());
    const email = newEmail();
    const replies = await times(7, (index) => clientAt(server, `198.51.100.${index}, 203.0.113.1`).ask(email));
    assert.deepEqual(statusesOf(replies), { 204: 5, 429: 2 });
    assert.equal((await clientAt(server, '203.0.113.2').ask(email)).status, elsewhere);
  }
});

test('hits that name the same limits in opposite orders do not deadlock', async (t) => {
  const { db } = await startLocalApi(t);
  const limits = ['a', 'b', 'c'].map((subject) => ({ subject, windows: [{ most: 100, span: HOUR }] }));
  await times(16, (index) => countHit(db, index % 2 ? limits : [...limits].reverse(), 0));
  const rows = await db.selectFrom('rate_limits').select('hits').execute();
  assert.deepEqual(
    rows.map(({ hits }) => JSON.parse(hits).length),
    [16, 16, 16],
  );
});
