import { Migrator } from 'kysely';
import { isPostgresTimeOut, openPostgres } from './databases/postgres.js';
import { isSqliteBusy, openSqlite } from './databases/sqlite.js';
import { migrations } from './migrations.js';

export const LOCK_WAIT = 4000;

export const isTimeOut = (error) => isSqliteBusy(error) || isPostgresTimeOut(error);

async function migrate(db) {
  const { error } = await new Migrator({ db, provider: { getMigrations: () => migrations } }).migrateToLatest();
  if (error) throw error;
}

/**
 * Opens and migrates the database. A transaction must begin by locking the row that it depends on, since PostgreSQL
 * locks rows where SQLite locks the file. The result is a Kysely with more functions:
 * - `lockOf(userId)` names the lock that a write to that account waits for.
 * - `locking(select)` makes a query lock the rows that it reads, as a write would.
 * - `eraseDeletedText()` soon clears from the files what has been deleted, as far as the database allows.
 * - `undecoded(expression)` selects text as a Buffer, where that is quicker than as a string.
 */
export function openDatabase(url) {
  const open = /^postgres(ql)?:\/\//.test(url) ? openPostgres : openSqlite;
  return open(url, { lockWait: LOCK_WAIT, migrate });
}
