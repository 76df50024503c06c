import { randomUUID } from 'node:crypto';
import Sqlite from 'better-sqlite3';
import pg from 'pg';
import { scratchFolder } from './scratch.js';

const POSTGRES = process.env.TEST_POSTGRES_URL;

export const onPostgres = Boolean(POSTGRES);

const folder = scratchFolder();
process.on('exit', folder.remove);

/** The address of an empty database: PostgreSQL under `npm run test:postgres`, otherwise SQLite. */
export async function emptyDatabase() {
  if (!POSTGRES) return folder.file();
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const admin = new pg.Client(POSTGRES);
  await admin.connect();
  await admin.query(`create database ${name}`);
  await admin.end();
  return Object.assign(new URL(POSTGRES), { pathname: name }).href;
}

/** Another program's connection to the database, until test `t` ends. Returns a function from SQL to its rows. */
export async function outsider(t, url) {
  if (POSTGRES) {
    const client = new pg.Client(url);
    await client.connect();
    t.after(() => client.end());
    return async (text) => (await client.query(text)).rows;
  }
  const database = new Sqlite(url);
  t.after(() => database.close());
  return async (text) => {
    const statement = database.prepare(text);
    return statement.reader ? statement.all() : statement.run();
  };
}
