import { CLIMBS_LIMIT } from '../rules/climb.js';
import { timestamp } from '../rules/days.js';
import { supersedes } from '../rules/merge.js';
import { compiledQuery } from './compiled_query.js';
import { Refusal } from './errors.js';
import { groupCommit } from './group_commit.js';

const PAGE_SIZE = 1000;

// A climb is stored as the JSON that the API returns, in `body`. No query looks inside one, and a pull only joins them.

function writeQueries(db) {
  const blank = { user_id: '', id: '', changed_at: 0, body: '' };
  const latest = ({ ref }) => ({ changed_at: ref('excluded.changed_at'), body: ref('excluded.body') });
  const account = db.updateTable('accounts').where('id', '=', '');
  return {
    lockAccount: compiledQuery(() =>
      account.set(({ ref }) => ({ last_change: ref('last_change') })).returning(['last_change', 'climb_count']),
    ),
    updateAccount: compiledQuery(() => account.set({ last_change: 0, climb_count: 0 })),
    readClimbs: compiledQuery((count) =>
      db.selectFrom('climbs').select(['id', 'body']).where('user_id', '=', '').where('id', 'in', Array(count).fill('')),
    ),
    writeClimbs: compiledQuery((count) =>
      db
        .insertInto('climbs')
        .values(Array(count).fill(blank))
        .onConflict((conflict) => conflict.columns(['user_id', 'id']).doUpdateSet(latest)),
    ),
  };
}

// The account's row stays locked until the commit. So changes become visible in the order of their `changed_at`,
// and a pull can never step past one that is still being written.
async function mergeIntoAccount({ trx, queries, now }, userId, climbs) {
  const [account] = await queries.lockAccount(trx, [userId]);
  if (!account) return climbs.map(() => new Refusal('unauthorized'));

  const stored = await queries.readClimbs(trx, [userId, ...climbs.map(({ id }) => id)], climbs.length);
  const kept = new Map(stored.map((row) => [row.id, JSON.parse(row.body)]));
  const changed = new Map();

  const results = climbs.map((climb) => {
    const current = kept.get(climb.id);
    if (current && !supersedes(climb, current)) return current;
    if (!current && account.climb_count >= CLIMBS_LIMIT) return new Refusal('climb_limit');
    if (!current) account.climb_count += 1;
    account.last_change = Math.max(now, account.last_change + 1);
    kept.set(climb.id, climb);
    changed.set(climb.id, [userId, climb.id, account.last_change, JSON.stringify(climb)]);
    return climb;
  });

  if (changed.size > 0) {
    await queries.writeClimbs(trx, [...changed.values()].flat(), changed.size);
    await queries.updateAccount(trx, [account.last_change, account.climb_count, userId]);
  }
  return results;
}

/** Returns a function that merges a climb into its account and resolves, once on disk, to the row that was kept. */
export function climbWriter(db, now) {
  const queries = writeQueries(db);
  return groupCommit((climbs) =>
    db.transaction().execute(async (trx) => {
      const results = new Map();
      // A fixed order of locks keeps two server processes from deadlocking.
      for (const userId of [...new Set(climbs.map(({ user_id }) => user_id))].sort()) {
        const own = climbs.filter(({ user_id }) => user_id === userId);
        (await mergeIntoAccount({ trx, queries, now: now() }, userId, own)).forEach((result, index) =>
          results.set(own[index], result),
        );
      }
      return climbs.map((climb) => results.get(climb));
    }),
  );
}

/** One page of changes, as JSON text. */
export async function climbsChangedSince(db, userId, since) {
  const rows = await db
    .selectFrom('climbs')
    .select(['body', 'changed_at'])
    .where('user_id', '=', userId)
    .where('changed_at', '>', since)
    .orderBy('changed_at')
    .limit(PAGE_SIZE + 1)
    .execute();
  const page = rows.slice(0, PAGE_SIZE);
  const cursor = timestamp(page.at(-1)?.changed_at ?? since);
  return `{"climbs":[${page.map(({ body }) => body).join()}],"cursor":"${cursor}","more":${rows.length > PAGE_SIZE}}`;
}
