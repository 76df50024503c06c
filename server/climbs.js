import { CLIMBS_LIMIT } from '../rules/climb.js';
import { timestamp } from '../rules/days.js';
import { supersedes } from '../rules/merge.js';
import { Refusal } from './errors.js';
import { groupCommit } from './group_commit.js';

const PAGE_SIZE = 1000;
const CONTENT = ['peak_id', 'climbed_on', 'notes', 'created_at', 'updated_at', 'deleted'];

const fromRow = (row, user_id) => ({
  id: row.id,
  user_id,
  peak_id: row.peak_id,
  climbed_on: row.climbed_on,
  notes: row.notes,
  created_at: row.created_at,
  updated_at: row.updated_at,
  deleted: Boolean(row.deleted),
});

// The account's row stays locked until the commit. So changes become visible in the order of their `changed_at`,
// and a pull can never step past one that is still being written.
async function mergeIntoAccount(trx, userId, climbs, now) {
  const account = await trx
    .updateTable('accounts')
    .set((row) => ({ last_change: row.ref('last_change') }))
    .where('id', '=', userId)
    .returning(['last_change', 'climb_count'])
    .executeTakeFirst();
  if (!account) return climbs.map(() => new Refusal('unauthorized'));

  const stored = await trx
    .selectFrom('climbs')
    .select(['id', ...CONTENT])
    .where('user_id', '=', userId)
    .where(
      'id',
      'in',
      climbs.map(({ id }) => id),
    )
    .execute();
  const kept = new Map(stored.map((row) => [row.id, fromRow(row, userId)]));
  const changed = new Map();

  const results = climbs.map((climb) => {
    const current = kept.get(climb.id);
    if (current && !supersedes(climb, current)) return current;
    if (!current && account.climb_count >= CLIMBS_LIMIT) return new Refusal('climb_limit');
    if (!current) account.climb_count += 1;
    account.last_change = Math.max(now, account.last_change + 1);
    kept.set(climb.id, climb);
    changed.set(climb.id, { ...climb, deleted: Number(climb.deleted), changed_at: account.last_change });
    return climb;
  });

  if (changed.size > 0) {
    await trx
      .insertInto('climbs')
      .values([...changed.values()])
      .onConflict((conflict) =>
        conflict
          .columns(['user_id', 'id'])
          .doUpdateSet(({ ref }) =>
            Object.fromEntries([...CONTENT, 'changed_at'].map((column) => [column, ref(`excluded.${column}`)])),
          ),
      )
      .execute();
    await trx.updateTable('accounts').set(account).where('id', '=', userId).execute();
  }
  return results;
}

/** Returns a function that merges a climb into its account and resolves, once on disk, to the row that was kept. */
export function climbWriter(db, now) {
  return groupCommit((climbs) =>
    db.transaction().execute(async (trx) => {
      const results = new Map();
      // A fixed order of locks keeps two server processes from deadlocking.
      for (const userId of [...new Set(climbs.map(({ user_id }) => user_id))].sort()) {
        const own = climbs.filter(({ user_id }) => user_id === userId);
        (await mergeIntoAccount(trx, userId, own, now())).forEach((result, index) => results.set(own[index], result));
      }
      return climbs.map((climb) => results.get(climb));
    }),
  );
}

export async function climbsChangedSince(db, userId, since) {
  const rows = await db
    .selectFrom('climbs')
    .select(['id', ...CONTENT, 'changed_at'])
    .where('user_id', '=', userId)
    .where('changed_at', '>', since)
    .orderBy('changed_at')
    .limit(PAGE_SIZE + 1)
    .execute();
  const page = rows.slice(0, PAGE_SIZE);
  return {
    climbs: page.map((row) => fromRow(row, userId)),
    cursor: timestamp(page.at(-1)?.changed_at ?? since),
    more: rows.length > PAGE_SIZE,
  };
}
