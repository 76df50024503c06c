import nodemailer from 'nodemailer';
import { parseConnectionUrl } from 'nodemailer/lib/shared';
import { CODE_MINUTES } from '../rules/sign_in.js';
import { isLoopback } from './networks.js';

const LETTERS = {
  en: (code) => ({
    subject: 'Your Mountain Peak Tracker code',
    text: `Your sign-in code is ${code}\n\nIt works once, for ${CODE_MINUTES} minutes.\nIf you did not ask for it, ignore this message.\n`,
  }),
  bg: (code) => ({
    subject: 'Вашият код за „39 върха“',
    text: `Вашият код за вход е\n${code}\n\nВажи ${CODE_MINUTES} минути и може да се използва веднъж.\nАко не сте го поискали, пренебрегнете това писмо.\n`,
  }),
};

// A server that is down shows it before the app stops waiting. One that is only slow gets its time.
const TIMEOUTS = { dnsTimeout: 5000, connectionTimeout: 9000, greetingTimeout: 9000, socketTimeout: 120000 };

const NO_SUCH_RECIPIENT = [501, 550, 551, 553, 556];
// Mail servers also wait for RCPT TO to refuse the sender, or to refuse to relay (RFC 3463: 5.1.7, 5.1.8, 5.7.x).
const OUR_FAULT = /\b5\.(1\.[78]|7\.\d+)\b|\b(sender|relay not|relaying|authentication)\b/i;

/** Whether a failure to send is the fault of the hiker's address. */
export const blamesRecipient = ({ command, responseCode, response }) =>
  command === 'RCPT TO'
    ? NO_SUCH_RECIPIENT.includes(responseCode) && !OUR_FAULT.test(response)
    : command === 'DATA' && /\b5\.1\.1\b/.test(response);

export const mailLeavesThisMachine = (url) => !isLoopback(parseConnectionUrl(url).host ?? 'localhost');

/** Returns a function that mails a code, and rejects only if the letter is sure not to arrive. */
export function smtpCodeSender({ SMTP_URL, MAIL_FROM }) {
  const requireTLS = parseConnectionUrl(SMTP_URL).requireTLS ?? mailLeavesThisMachine(SMTP_URL);
  const transport = nodemailer.createTransport({ url: SMTP_URL, requireTLS, ...TIMEOUTS });
  transport.use('stream', ({ data, message }, done) => {
    message.processFunc((letter) => letter.once('end', data.onHandedOver));
    done();
  });

  return async ({ email, code, language }) => {
    let handedOver = false;
    const letter = {
      from: MAIL_FROM,
      to: { name: '', address: email },
      textEncoding: 'quoted-printable',
      onHandedOver: () => (handedOver = true),
      ...LETTERS[language](code),
    };
    await transport.sendMail(letter).catch((error) => {
      const onlyTheReceiptWasLost = handedOver && !error.responseCode;
      if (!onlyTheReceiptWasLost) throw error;
    });
  };
}
