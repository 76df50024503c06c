import { sql } from 'kysely';

const required = (column) => column.notNull();

/** The table of one more kind of record. */
export async function createRecordTable({ schema }, name) {
  await schema
    .createTable(name)
    .addColumn('user_id', 'text', (column) => column.notNull().references('accounts.id').onDelete('cascade'))
    .addColumn('id', 'text', required)
    .addColumn('changed_at', 'bigint', required)
    .addColumn('body', 'text', required)
    .addPrimaryKeyConstraint(`${name}_by_id`, ['user_id', 'id'])
    .execute();
  await schema.createIndex(`${name}_by_change`).on(name).columns(['user_id', 'changed_at']).execute();
}

async function migrate(db) {
  const tables = await db.introspection.getTables();
  if (tables.some(({ name }) => name === 'deletions')) return;

  await db.schema.alterTable('unlocks').renameTo('old_unlocks').execute();
  await createRecordTable(db, 'unlocks');
  await sql`insert into unlocks (user_id, id, changed_at, body)
    select user_id, achievement_id, row_number() over (partition by user_id order by achievement_id),
      '{"achievement_id":"' || achievement_id || '","user_id":"' || user_id || '","unlocked_at":"' || unlocked_at || '"}'
    from old_unlocks`.execute(db);
  await db.schema.dropTable('old_unlocks').execute();

  await createRecordTable(db, 'plans');
  await db.schema.dropTable('id_generations').execute();
  await db.schema
    .createTable('deletions')
    .addColumn('trace', 'text', (column) => column.notNull().primaryKey())
    .execute();
}

export const storeKindsAlike = (db) => (db.isTransaction ? migrate(db) : db.transaction().execute(migrate));
