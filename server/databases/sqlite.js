import { chmodSync, existsSync, mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import { CompiledQuery, Kysely, sql, SqliteDialect, SqliteDriver } from 'kysely';
import { sqliteEraser } from './sqlite_eraser.js';

export const isSqliteBusy = ({ code }) => /^SQLITE_BUSY/.test(code);

/** SQLite's own wait for a lock would stop the whole process. This driver waits aside, and lets reads through. */
class WaitingDriver extends SqliteDriver {
  constructor(database, lockWait) {
    super({ database });
    Object.assign(this, { database, lockWait });
  }

  async init() {
    await super.init();
    // There is one connection, which is lent to one query or transaction at a time.
    const connection = await this.acquireConnection();
    const execute = connection.executeQuery.bind(connection);
    connection.executeQuery = (query) => execute(query).catch((error) => this.retry(() => execute(query), error));
    await this.releaseConnection();
  }

  async retry(execute, firstError) {
    const deadline = performance.now() + this.lockWait;
    let error = firstError;
    while (isSqliteBusy(error) && !this.database.inTransaction && performance.now() < deadline) {
      await this.releaseConnection();
      await pause(1 + Math.random() * 20);
      await this.acquireConnection();
      try {
        return await execute();
      } catch (next) {
        error = next;
      }
    }
    throw error;
  }

  // The lock is taken before any work, while the connection can still be lent out.
  async beginTransaction(connection) {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

function openPrivately(path) {
  mkdirSync(dirname(path), { recursive: true, mode: 0o700 });
  const database = new Sqlite(path);
  // SQLite gives a new -wal or -shm file the mode of the database.
  for (const file of [path, `${path}-wal`, `${path}-shm`].filter(existsSync)) chmodSync(file, 0o600);
  return database;
}

export async function openSqlite(path, { lockWait, migrate }) {
  const database = openPrivately(path);
  database.pragma('journal_mode = WAL');
  // better-sqlite3's default in WAL mode acknowledges a commit before it is on disk.
  database.pragma('synchronous = FULL');
  database.pragma('secure_delete = ON');
  // A longer log (40 MB) means that a busy page is copied back to the database far less often.
  database.pragma('wal_autocheckpoint = 10000');
  // Otherwise a write of many rows journals their pages in a temporary file, which nothing erases.
  database.pragma('temp_store = MEMORY');
  database.pragma('busy_timeout = 0');

  // Kysely prepares every query afresh. The server has a bounded set of query texts, so all can be kept.
  const statements = new Map();
  const prepare = database.prepare.bind(database);
  database.prepare = (text) => statements.get(text) ?? statements.set(text, prepare(text)).get(text);

  const createDriver = () => new WaitingDriver(database, lockWait);
  const db = new Kysely({ dialect: Object.assign(new SqliteDialect({ database }), { createDriver }) });
  await migrate(db);
  const eraseDeletedText = sqliteEraser(db, database);
  // The last process may have been killed before it could.
  eraseDeletedText();
  return Object.assign(db, {
    eraseDeletedText,
    lockOf: () => 'database',
    // A transaction holds the whole file from its start.
    locking: (select) => select,
    undecoded: (text) => sql`cast(${text} as blob)`,
  });
}
