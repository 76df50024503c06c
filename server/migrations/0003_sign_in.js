import { sql } from 'kysely';
import { parseEmail } from '../../rules/sign_in.js';
import { mergeAccounts } from './merge_accounts.js';

const required = (column) => column.notNull();

async function keepSeveralCodes(db) {
  await db.schema
    .createTable('sign_in_codes')
    .addColumn('salt', 'text', (column) => column.notNull().primaryKey())
    .addColumn('email', 'text', required)
    .addColumn('client', 'text', required)
    .addColumn('hash', 'text', required)
    .addColumn('expires_at', 'bigint', required)
    .execute();
  await db.schema.createIndex('sign_in_codes_by_email').on('sign_in_codes').column('email').execute();
  for (const { tries, email, ...code } of await db.selectFrom('codes').selectAll().where('tries', '<', 5).execute()) {
    const row = { ...code, email: parseEmail(email) ?? email, client: '' };
    await db.insertInto('sign_in_codes').values(row).execute();
  }
  await db.schema.dropTable('codes').execute();
  // Their subjects have a new form, by which an account's can be deleted with it.
  await db.deleteFrom('rate_limits').execute();
}

/** A domain could be stored in its own script or in punycode. Of two accounts for one address, the older stays. */
async function spellAddressesAlike(db) {
  const encoded = await db.selectFrom('accounts').select(['id', 'email']).where('email', 'like', '%xn--%').execute();
  for (const account of encoded) {
    const email = parseEmail(account.email) ?? account.email;
    const [older, newer] = await db
      .selectFrom('accounts')
      .select('id')
      .where('email', 'in', [email, account.email])
      .orderBy('created_at')
      .execute();
    if (newer) await mergeAccounts(db, { keptId: older.id, goneId: newer.id });
    await db.updateTable('accounts').set({ email }).where('id', '=', older.id).execute();
  }
}

async function migrate(db) {
  const tables = await db.introspection.getTables();
  if (tables.some(({ name }) => name === 'health')) return;

  await keepSeveralCodes(db);
  await spellAddressesAlike(db);
  await db.schema
    .alterTable('accounts')
    .addColumn('closed', 'integer', (column) => column.notNull().defaultTo(0))
    .execute();
  await db.schema.createTable('health').addColumn('checks', 'bigint', required).execute();
  await sql`insert into health values (0)`.execute(db);
}

export const prepareSignIn = (db) => (db.isTransaction ? migrate(db) : db.transaction().execute(migrate));
