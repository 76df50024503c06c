import nodemailer from 'nodemailer';
import { CODE_MINUTES } from '../rules/sign_in.js';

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

// The defaults wait for minutes, long after the app has stopped waiting for our reply.
const TIMEOUTS = { dnsTimeout: 5000, connectionTimeout: 5000, greetingTimeout: 5000, socketTimeout: 10000 };

export function smtpCodeSender({ SMTP_URL, MAIL_FROM }) {
  const transport = nodemailer.createTransport({ url: SMTP_URL, ...TIMEOUTS });
  return ({ email, code, language }) =>
    transport.sendMail({
      from: MAIL_FROM,
      textEncoding: 'quoted-printable',
      to: { name: '', address: email },
      ...LETTERS[language](code),
    });
}
