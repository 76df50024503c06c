import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startLocalApi } from '../support/local_api.js';
import { newEmail } from '../support/samples.js';

const HOUR = 3600000;

const askCode = (api, email, more, headers) => api.call('POST', '/auth/code', { email, ...more }, headers);
const times = (count, request) => Promise.all(Array.from({ length: count }, request));
const howMany = (replies, wanted) => replies.filter(({ status }) => status === wanted).length;

test('the mail is in the language asked for, or else the account’s', async (t) => {
  const api = await startLocalApi(t);
  const email = newEmail();
  await askCode(api, email);
  assert.match(api.mailbox.lastTo(email).text, /^Your sign-in code is \d{6}\s/);
  await api.call('POST', '/auth/verify', { email, code: api.codeFor(email), language: 'bg' });
  await askCode(api, email);
  assert.match(api.mailbox.lastTo(email).subject, /^Вашият код/);
  await askCode(api, email, { language: 'en' });
  assert.match(api.mailbox.lastTo(email).subject, /^Your/);
});

test('text that is not exactly one address sends no mail', async (t) => {
  const api = await startLocalApi(t);
  for (const email of [
    'a@example.com\r\nBcc: b@example.com',
    'a@example.com,b@example.com',
    'A <a@example.com>',
    `${'a'.repeat(300)}@example.com`,
  ]) {
    assert.equal((await askCode(api, email)).status, 400);
  }
  assert.deepEqual(api.mailbox.letters, []);
});

test('a code allows five tries, and works once under parallel requests', async (t) => {
  const api = await startLocalApi(t);
  const email = newEmail();
  const verify = (code) => api.call('POST', '/auth/verify', { email, code });
  for (const [wrongTries, successes] of [
    [4, 1],
    [5, 0],
    [0, 1],
  ]) {
    await askCode(api, email);
    await times(wrongTries, () => verify('0'));
    assert.equal(howMany(await times(8, () => verify(api.codeFor(email))), 200), successes);
  }
});

test('an address gets 5 codes an hour and 20 a day', async (t) => {
  const api = await startLocalApi(t);
  const email = newEmail();
  for (let hour = 0; hour < 4; hour++) {
    const replies = await times(7, () => askCode(api, email));
    assert.deepEqual([howMany(replies, 204), howMany(replies, 429)], [5, 2]);
    api.clock.time += HOUR;
  }
  const { status, headers } = await askCode(api, email);
  assert.deepEqual([status, headers['retry-after']], [429, String(20 * 3600)]);
  api.clock.time += 20 * HOUR;
  assert.equal((await askCode(api, email)).status, 204);
});

test('a client gets 100 codes an hour, and names its own address only through a trusted proxy', async (t) => {
  for (const [trustProxy, elsewhere] of [
    ['', 429],
    ['true', 204],
    ['loopback', 204],
  ]) {
    const api = await startLocalApi(t, { trustProxy, sendCode: async () => {} });
    const from = (address) => askCode(api, newEmail(), {}, { 'x-forwarded-for': address });
    const replies = await times(102, (_, index) => from(`198.51.100.${index}, 203.0.113.1`));
    assert.equal(howMany(replies, 204), 100);
    assert.equal((await from('203.0.113.2')).status, elsewhere);
  }
});

test('when mail fails the reply is 503, the earlier code still works, and the hiker is not locked out', async (t) => {
  const api = await startLocalApi(t);
  const email = newEmail();
  await askCode(api, email);
  api.mailbox.refusing = true;
  for (let attempt = 0; attempt < 6; attempt++) assert.equal((await askCode(api, email)).status, 503);
  api.mailbox.refusing = false;
  assert.equal((await api.call('POST', '/auth/verify', { email, code: api.codeFor(email) })).status, 200);
  assert.equal((await askCode(api, email)).status, 204);
});
