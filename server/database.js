import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import Sqlite from 'better-sqlite3';
import { Kysely, Migrator, PostgresDialect, SqliteDialect } from 'kysely';
import pg from 'pg';
import { migrations } from './migrations.js';

function sqliteDialect(path) {
  mkdirSync(dirname(path), { recursive: true });
  const database = new Sqlite(path);
  database.pragma('journal_mode = WAL');
  // better-sqlite3's default in WAL mode acknowledges a commit before it is on disk.
  database.pragma('synchronous = FULL');
  database.pragma('secure_delete = ON');
  // A longer log (40 MB) means that a busy page is copied back to the database far less often.
  database.pragma('wal_autocheckpoint = 10000');

  // Kysely prepares every query afresh. The server has a bounded set of query texts, so all can be kept.
  const statements = new Map();
  const prepare = database.prepare.bind(database);
  database.prepare = (text) => statements.get(text) ?? statements.set(text, prepare(text)).get(text);
  return new SqliteDialect({ database });
}

function postgresDialect(connectionString) {
  pg.types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 5000 });
  // Unheard, a dropped connection would end the process. Its query fails by itself, and the pool opens another.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return new PostgresDialect({ pool });
}

/**
 * Opens and migrates the database. Every transaction must begin with a write: that takes SQLite's write lock
 * or PostgreSQL's row lock, which is what lets one code path be safe on both.
 */
export async function openDatabase(url) {
  const db = new Kysely({ dialect: /^postgres(ql)?:\/\//.test(url) ? postgresDialect(url) : sqliteDialect(url) });
  const { error } = await new Migrator({ db, provider: { getMigrations: () => migrations } }).migrateToLatest();
  if (error) throw error;
  return db;
}
