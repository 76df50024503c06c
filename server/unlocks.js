import { sql } from 'kysely';

const FIELDS = ['achievement_id', 'unlocked_at'];

/** Keeps the earliest time. Resolves to nothing if the account has just been deleted. */
export function keepUnlock(db, userId, { achievement_id, unlocked_at }) {
  return db
    .insertInto('unlocks')
    .columns(['user_id', ...FIELDS])
    .expression(
      db
        .selectFrom('accounts')
        .select(['id', sql.val(achievement_id).as('achievement_id'), sql.val(unlocked_at).as('unlocked_at')])
        .where('id', '=', userId),
    )
    .onConflict((conflict) =>
      conflict.columns(['user_id', 'achievement_id']).doUpdateSet({
        unlocked_at: sql`case when excluded.unlocked_at < unlocks.unlocked_at
          then excluded.unlocked_at else unlocks.unlocked_at end`,
      }),
    )
    .returning(FIELDS)
    .executeTakeFirst();
}

export function unlocksOf(db, userId) {
  return db.selectFrom('unlocks').select(FIELDS).where('user_id', '=', userId).orderBy('achievement_id').execute();
}
