import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { connect } from 'node:net';
import { pipeline } from 'node:stream';
import { describe, test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import { smtpCodeSender } from '../../server/mailer.js';
import { eventually, gate } from '../support/eventually.js';
import { startLocalApi } from '../support/local_api.js';
import { answering, openMailbox } from '../support/mailbox.js';
import { newEmail } from '../support/samples.js';
import { statusesOf, times } from '../support/sign_in_clients.js';

const askCode = (api, email) => api.call('POST', '/auth/code', { email });
const enterCode = (api, email) => api.call('POST', '/auth/verify', { email, code: api.codeFor(email) });

describe('a slow mail server', { concurrency: true }, () => {
  test('that takes 6 s a step delivers a code that works, and the reply does not wait for it', async (t) => {
    const api = await startLocalApi(t);
    const slowly = () => pause(6000);
    api.mailbox.before = { greeting: slowly, sender: slowly, recipient: slowly };
    const email = newEmail();
    assert.equal((await askCode(api, email)).status, 204);
    assert.deepEqual(api.mailbox.letters, []);
    await eventually(() => api.codeFor(email));
    assert.equal((await enterCode(api, email)).status, 200);
  });

  test('that never greets is an outage', async (t) => {
    const api = await startLocalApi(t);
    api.mailbox.before.greeting = () => gate().opened;
    assert.equal((await askCode(api, newEmail())).data.error.code, 'mail_unavailable');
  });

  test('that refuses after the reply has gone still costs nobody', async (t) => {
    const api = await startLocalApi(t);
    const [email, late] = [newEmail(), gate()];
    api.mailbox.before.recipient = () => late.opened.then(answering(451, 'Not now'));
    assert.deepEqual(statusesOf(await times(5, () => askCode(api, email))), { 204: 5 });
    api.mailbox.before = {};
    late.open();
    await eventually(async () => assert.equal((await askCode(api, email)).status, 204));
  });
});

test('a code works before the mail server acknowledges it, and if it never does', async (t) => {
  const api = await startLocalApi(t);
  api.mailbox.before.receipt = () => gate().opened;
  const [early, late] = [newEmail(), newEmail()];
  const asked = Promise.all([askCode(api, early), askCode(api, late)]);
  await eventually(() => assert.equal(api.mailbox.letters.length, 2));
  assert.equal((await enterCode(api, early)).status, 200);
  api.mailbox.hangUp();
  assert.deepEqual(statusesOf(await asked), { 204: 2 });
  assert.equal((await enterCode(api, late)).status, 200);
});

test('an outage gets 503 and costs nobody, and the earlier code still works', async (t) => {
  const api = await startLocalApi(t);
  const email = newEmail();
  await askCode(api, email);
  const outages = [
    { greeting: answering(421, 'Not now') },
    { sender: api.mailbox.hangUp },
    { recipient: answering(451, 'Not now') },
  ];
  for (const before of outages) {
    api.mailbox.before = before;
    for (let attempt = 0; attempt < 2; attempt++) {
      const replies = await times(20, (index) => askCode(api, index < 4 ? email : newEmail()));
      assert.deepEqual(statusesOf(replies), { 503: 20 });
    }
  }
  api.mailbox.before = {};
  assert.equal((await enterCode(api, email)).status, 200);
  assert.equal((await askCode(api, email)).status, 204);
});

test('a 550 points at the address, unless it is about the server’s own sender or relay', async (t) => {
  const api = await startLocalApi(t);
  for (const [step, text, status, code] of [
    ['recipient', 'No such user here', 400, 'undeliverable_email'],
    [
      'recipient',
      '5.1.1 Recipient address rejected: User unknown in relay recipient table',
      400,
      'undeliverable_email',
    ],
    ['receipt', '5.1.1 User unknown', 400, 'undeliverable_email'],
    ['recipient', '5.7.1 Access denied', 503, 'mail_unavailable'],
    ['recipient', 'relay not permitted', 503, 'mail_unavailable'],
    ['sender', 'Who are you?', 503, 'mail_unavailable'],
    ['receipt', 'Looks like spam', 503, 'mail_unavailable'],
  ]) {
    api.mailbox.before = { [step]: answering(550, text) };
    const reply = await askCode(api, newEmail());
    assert.deepEqual([reply.status, reply.data.error.code], [status, code], text);
  }
});

/** Mails a code to a host by another name. A tunnel on loopback takes the connection to `mailbox` instead. */
async function sendToAnotherHost(t, mailbox, query = '') {
  const tunnel = createServer().on('connect', (_, socket) => {
    socket.write('HTTP/1.1 200 OK\r\n\r\n');
    pipeline(socket, connect(mailbox.port, '127.0.0.1'), socket, () => {});
  });
  await once(tunnel.listen(0, '127.0.0.1'), 'listening');
  t.after(() => Promise.all([tunnel.close(), mailbox.close()]));
  const SMTP_URL = `smtp://mail.invalid:25?proxy=http://127.0.0.1:${tunnel.address().port}${query}`;
  await smtpCodeSender({ SMTP_URL, MAIL_FROM: 'peaks@example.com' })({ email: newEmail(), code: '1', language: 'en' });
  return mailbox.letters.map(({ secure }) => secure);
}

test('mail to another host goes over TLS or not at all, unless the operator says otherwise', async (t) => {
  await assert.rejects(sendToAnotherHost(t, await openMailbox()), { code: 'ETLS' });
  const offeringTls = await openMailbox({ disabledCommands: [] });
  assert.deepEqual(await sendToAnotherHost(t, offeringTls, '&tls.rejectUnauthorized=false'), [true]);
  assert.deepEqual(await sendToAnotherHost(t, await openMailbox(), '&requireTLS=false'), [false]);
});
