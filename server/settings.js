import envSchema from 'env-schema';
import parseAddresses from 'nodemailer/lib/addressparser';
import { parseEmail } from '../rules/sign_in.js';
import { mailLeavesThisMachine } from './mailer.js';
import { isLoopback } from './networks.js';

const properties = {
  PORT: { type: 'integer', minimum: 0, maximum: 65535, default: 3000 },
  HOST: { type: 'string', minLength: 1, default: '127.0.0.1' },
  DATABASE_URL: { type: 'string', minLength: 1, default: 'data/peaks.db' },
  SMTP_URL: { type: 'string', pattern: '^smtps?://.+' },
  MAIL_FROM: { type: 'string', pattern: '@', default: 'Mountain Peak Tracker <no-reply@localhost>' },
  OPERATOR_CONTACT: { type: 'string' },
  TRUST_PROXY: { type: 'string' },
};

const PRIVATE_DOMAIN = /\.(localhost|localdomain|local|invalid|\d+)$/;

/** The sender's address, if it is one that the world's mail servers can reply to. */
function publicAddress(sender) {
  const [first, ...others] = parseAddresses(sender);
  const address = others.length === 0 && parseEmail(first.address ?? '');
  return address && !PRIVATE_DOMAIN.test(address) ? address : undefined;
}

function withDerivedDefaults(settings) {
  const sender = publicAddress(settings.MAIL_FROM);
  if (!sender && settings.SMTP_URL && mailLeavesThisMachine(settings.SMTP_URL)) {
    throw new Error(`mail servers refuse "${settings.MAIL_FROM}". Set MAIL_FROM to one address at a domain of yours`);
  }
  return {
    ...settings,
    OPERATOR_CONTACT: settings.OPERATOR_CONTACT || sender,
    // Whatever reaches a server on loopback is on this machine already.
    TRUST_PROXY: settings.TRUST_PROXY || (isLoopback(settings.HOST) ? 'loopback' : 'false'),
  };
}

/** Ends the process with a message that names each missing or malformed setting. */
export function readSettings({ required = [], defaults = {} } = {}) {
  try {
    const schema = { type: 'object', properties, required };
    return withDerivedDefaults(envSchema({ schema, data: { ...defaults, ...process.env }, env: false }));
  } catch (error) {
    console.error(`Check the server's settings: ${error.message}`);
    process.exit(1);
  }
}
