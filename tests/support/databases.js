import { randomUUID } from 'node:crypto';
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
