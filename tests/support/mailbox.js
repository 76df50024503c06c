import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

/** A real SMTP listener on loopback. Set `refusing` to make it turn mail away. */
export async function openMailbox() {
  const mailbox = { letters: [], refusing: false };
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    async onData(stream, { envelope }, done) {
      const { subject, text } = await PostalMime.parse(await buffer(stream));
      if (mailbox.refusing) return done(new Error('Not now'));
      mailbox.letters.push({ to: envelope.rcptTo.map(({ address }) => address), subject, text });
      done();
    },
  });
  // A killed server resets its connection.
  smtp.on('error', () => {});
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  return Object.assign(mailbox, {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    lastTo: (email) => mailbox.letters.findLast(({ to }) => to.includes(email)),
    codeFor: (email) => /\b\d{6}\b/.exec(mailbox.lastTo(email).text)[0],
    close: () => new Promise((resolve) => smtp.close(resolve)),
  });
}
