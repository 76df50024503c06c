import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

/**
 * A real SMTP listener on loopback. Set `refusing` to make it turn mail away. To delay or fail one step, set
 * `before.greeting`, `sender`, `recipient` or `receipt` to a function that waits or throws.
 */
export async function openMailbox(options) {
  const mailbox = { letters: [], refusing: false, before: {} };
  const step = (name, done) =>
    Promise.resolve()
      .then(mailbox.before[name])
      .then(() => done(), done);
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    logger: false,
    onConnect: (_, done) => step('greeting', done),
    onMailFrom: (_, __, done) => step('sender', done),
    onRcptTo: (_, __, done) => step('recipient', done),
    async onData(stream, { envelope, secure }, done) {
      const { subject, text } = await PostalMime.parse(await buffer(stream));
      if (mailbox.refusing) return done(new Error('Not now'));
      mailbox.letters.push({ to: envelope.rcptTo.map(({ address }) => address), subject, text, secure });
      step('receipt', done);
    },
    ...options,
  });
  // A killed server resets its connection.
  smtp.on('error', () => {});
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const { port } = smtp.server.address();

  return Object.assign(mailbox, {
    port,
    url: `smtp://127.0.0.1:${port}`,
    lastTo: (email) => mailbox.letters.findLast(({ to }) => to.includes(email)),
    codeFor: (email) => /\b\d{6}\b/.exec(mailbox.lastTo(email).text)[0],
    hangUp: () => smtp.connections.forEach((connection) => connection.close()),
    close: () => new Promise((resolve) => smtp.close(resolve)),
  });
}

/** For `before`: answers that step with an SMTP error. */
export const answering = (responseCode, text) => () => Promise.reject(Object.assign(new Error(text), { responseCode }));
