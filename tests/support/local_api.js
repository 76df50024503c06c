import { buildApi } from '../../server/api.js';
import { openDatabase } from '../../server/database.js';
import { smtpCodeSender } from '../../server/mailer.js';
import { emptyDatabase } from './databases.js';
import { httpClient } from './http_client.js';
import { openMailbox } from './mailbox.js';

export const START = Date.parse('2026-07-11T21:30:00.000Z');

/** The real API in this process, until test `t` ends. Its time stands still at `clock.time` until a test moves it. */
export async function startLocalApi(t, { databaseUrl, ...options } = {}) {
  const clock = { time: START };
  const mailbox = await openMailbox();
  const url = databaseUrl ?? (await emptyDatabase());
  const db = await openDatabase(url);
  const sendCode = smtpCodeSender({ SMTP_URL: mailbox.url, MAIL_FROM: 'peaks@example.com' });
  const app = await buildApi({ db, sendCode, now: () => clock.time, ...options });
  app.log.level = 'silent';
  const address = await app.listen({ port: 0, host: '127.0.0.1' });
  t.after(async () => {
    app.server.closeAllConnections();
    await Promise.all([app.close(), mailbox.close()]);
    await db.destroy();
  });
  return { ...httpClient(address, mailbox.codeFor), clock, db, databaseUrl: url, mailbox, codeFor: mailbox.codeFor };
}
