import envSchema from 'env-schema';

const properties = {
  PORT: { type: 'integer', minimum: 0, maximum: 65535, default: 3000 },
  HOST: { type: 'string', minLength: 1, default: '127.0.0.1' },
  DATABASE_URL: { type: 'string', minLength: 1, default: 'data/peaks.db' },
  SMTP_URL: { type: 'string', pattern: '^smtps?://.+' },
  MAIL_FROM: { type: 'string', pattern: '@', default: 'Mountain Peak Tracker <no-reply@localhost>' },
  TRUST_PROXY: { type: 'string', default: '' },
};

/** Ends the process with a message that names each missing or malformed setting. */
export function readSettings({ required = [], defaults = {} } = {}) {
  try {
    return envSchema({
      schema: { type: 'object', properties, required },
      data: { ...defaults, ...process.env },
      env: false,
    });
  } catch (error) {
    console.error(`Check the server's settings: ${error.message}`);
    process.exit(1);
  }
}
