import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sweep } from '../../server/sweeper.js';
import { startLocalApi } from '../support/local_api.js';
import { newEmail } from '../support/samples.js';
import { statusesOf, times } from '../support/sign_in_clients.js';

const askCode = (api, email, more) => api.call('POST', '/auth/code', { email, ...more });
const enterCode = (api, email, code = api.codeFor(email)) => api.call('POST', '/auth/verify', { email, code });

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
    'a@exam\u034fple.com',
  ]) {
    assert.equal((await askCode(api, email)).status, 400);
  }
  assert.deepEqual(api.mailbox.letters, []);
});

test('an international domain and its punycode are one account', async (t) => {
  const api = await startLocalApi(t);
  for (const [written, encoded] of [
    ['ivan@пример.бг', 'ivan@xn--e1afmkfd.xn--90ae'],
    ['eva@müller.de', 'eva@xn--mller-kva.de'],
  ]) {
    const { user_id } = await api.signIn(written);
    await askCode(api, encoded);
    assert.equal((await enterCode(api, encoded, api.codeFor(written))).data.user_id, user_id);
  }
});

test('a code allows five tries, and works once under parallel requests', async (t) => {
  const api = await startLocalApi(t);
  const email = newEmail();
  for (const [wrongTries, statuses] of [
    [4, { 200: 1, 401: 7 }],
    [5, { 401: 8 }],
    [0, { 200: 1, 401: 7 }],
  ]) {
    await askCode(api, email);
    await times(wrongTries, () => enterCode(api, email, '0'));
    assert.deepEqual(statusesOf(await times(8, () => enterCode(api, email))), statuses);
  }
});

test('the right code after too many wrong ones is told to ask for a new one', async (t) => {
  const api = await startLocalApi(t);
  const email = newEmail();
  await askCode(api, email);
  for (const { data } of await times(5, () => enterCode(api, email, '0'))) assert.ok(!data.error.out_of_tries);
  const { status, data } = await enterCode(api, email);
  assert.deepEqual([status, data.error.code, data.error.out_of_tries], [401, 'wrong_code', true]);
  assert.match(data.error.message, /ask for a new/);
});

test('the sweeper removes what has expired, and spares live codes and limits', async (t) => {
  const api = await startLocalApi(t);
  const [gone, waiting] = [newEmail(), newEmail()];
  await askCode(api, gone);
  api.clock.time += 25 * 3600000;
  for (let count = 0; count < 5; count++) await askCode(api, waiting);
  api.clock.time += 9 * 60000;
  await sweep(api.db, api.clock.time);
  assert.deepEqual(await api.db.selectFrom('sign_in_codes').select('email').execute(), [{ email: waiting }]);
  assert.equal((await askCode(api, waiting)).status, 429);
  assert.equal((await enterCode(api, waiting)).status, 200);

  await sweep(api.db, api.clock.time + 25 * 3600000);
  assert.deepEqual(await api.db.selectFrom('rate_limits').selectAll().execute(), []);
});
