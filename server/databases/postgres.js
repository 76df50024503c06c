import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';

const [LOCK_NOT_AVAILABLE, QUERY_CANCELED, DEADLOCK] = ['55P03', '57014', '40P01'];

// The pool's own time-outs have no code.
export const isPostgresTimeOut = ({ code, message }) =>
  [LOCK_NOT_AVAILABLE, QUERY_CANCELED, DEADLOCK].includes(code) ||
  /^timeout exceeded|connection timeout$/.test(message);

function connect(options) {
  const pool = new pg.Pool(options);
  // Unheard, a dropped connection would end the process. Its query fails by itself, and the pool opens another.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return new Kysely({ dialect: new PostgresDialect({ pool }) });
}

export async function openPostgres(connectionString, { lockWait, migrate }) {
  pg.types.setTypeParser(pg.types.builtins.INT8, Number);
  const common = { connectionString, connectionTimeoutMillis: lockWait };

  // A migration may take long, or wait for another process that is running it.
  const unhurried = connect(common);
  await migrate(unhurried).finally(() => unhurried.destroy());

  const db = connect({
    ...common,
    max: 20,
    lock_timeout: lockWait,
    statement_timeout: 3 * lockWait,
    // A process that hangs must not hold an account for good.
    idle_in_transaction_session_timeout: 30000,
  });
  // Dead rows are the vacuum's to overwrite: no client can ask for it.
  return Object.assign(db, {
    eraseDeletedText: () => {},
    lockOf: (userId) => userId,
    locking: (select) => select.forNoKeyUpdate(),
    undecoded: (text) => text,
  });
}
