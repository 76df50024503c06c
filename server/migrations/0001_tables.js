const required = (column) => column.notNull();
const key = (column) => column.notNull().primaryKey();
const owner = (column) => column.notNull().references('accounts.id').onDelete('cascade');

export async function createTables({ schema }) {
  const table = (name) => schema.createTable(name).ifNotExists();
  const index = (name, on, columns) => schema.createIndex(name).ifNotExists().on(on).columns(columns);
  const steps = [
    table('accounts')
      .addColumn('id', 'text', key)
      .addColumn('email', 'text', (column) => column.notNull().unique())
      .addColumn('language', 'text', required)
      .addColumn('created_at', 'text', required)
      .addColumn('last_change', 'bigint', required)
      .addColumn('climb_count', 'integer', required),
    table('id_generations').addColumn('bucket', 'text', key).addColumn('generation', 'integer', required),
    table('tokens').addColumn('hash', 'text', key).addColumn('user_id', 'text', owner),
    index('tokens_by_account', 'tokens', ['user_id']),
    table('codes')
      .addColumn('email', 'text', key)
      .addColumn('salt', 'text', required)
      .addColumn('hash', 'text', required)
      .addColumn('tries', 'integer', required)
      .addColumn('expires_at', 'bigint', required),
    table('rate_limits')
      .addColumn('subject', 'text', key)
      .addColumn('hits', 'text', required)
      .addColumn('expires_at', 'bigint', required),
    table('climbs')
      .addColumn('user_id', 'text', owner)
      .addColumn('id', 'text', required)
      .addColumn('changed_at', 'bigint', required)
      .addColumn('body', 'text', required)
      .addPrimaryKeyConstraint('climbs_key', ['user_id', 'id']),
    index('climbs_by_change', 'climbs', ['user_id', 'changed_at']),
    table('unlocks')
      .addColumn('user_id', 'text', owner)
      .addColumn('achievement_id', 'text', required)
      .addColumn('unlocked_at', 'text', required)
      .addPrimaryKeyConstraint('unlocks_key', ['user_id', 'achievement_id']),
  ];
  for (const step of steps) await step.execute();
}
