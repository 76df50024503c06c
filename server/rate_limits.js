// A limit is a `subject` and its sliding `windows`, each allowing `most` hits in any `span` of milliseconds.
// The times of the hits are kept in the database, so that a limit holds across processes and restarts.

/** Locks the limit's row until the transaction ends. */
async function recentHits(trx, { subject, windows }, now) {
  const longest = Math.max(...windows.map(({ span }) => span));
  const row = await trx
    .insertInto('rate_limits')
    .values({ subject, hits: '[]', expires_at: now + longest })
    .onConflict((conflict) => conflict.column('subject').doUpdateSet({ expires_at: now + longest }))
    .returning('hits')
    .executeTakeFirst();
  return JSON.parse(row.hits).filter((time) => time > now - longest);
}

const storeHits = (trx, { subject }, hits) =>
  trx
    .updateTable('rate_limits')
    .set({ hits: JSON.stringify(hits.sort((a, b) => a - b)) })
    .where('subject', '=', subject)
    .execute();

// Two transactions that lock the same rows in different orders would deadlock on PostgreSQL.
const inLockOrder = (limits) => [...limits].sort((a, b) => (a.subject < b.subject ? -1 : 1));

/** `limits` are those that are used up, and `waitMs` is the time until all of them have room. */
export class LimitReached extends Error {
  constructor(limits, waitMs) {
    super('A limit is used up');
    Object.assign(this, { limits, waitMs });
  }
}

/** Counts one hit against every limit, or against none if any of them is used up. */
export function countHit(db, limits, now) {
  return db.transaction().execute(async (trx) => {
    const waits = new Map();
    for (const limit of inLockOrder(limits)) {
      const hits = await recentHits(trx, limit, now);
      const wait = Math.max(...limit.windows.map(({ most, span }) => (hits.at(-most) ?? -Infinity) + span - now));
      if (wait > 0) waits.set(limit, wait);
      else await storeHits(trx, limit, [...hits, now]);
    }
    if (waits.size > 0) throw new LimitReached([...waits.keys()], Math.max(...waits.values()));
  });
}

export function takeBackHit(db, limits, countedAt) {
  return db.transaction().execute(async (trx) => {
    for (const limit of inLockOrder(limits)) {
      const hits = await recentHits(trx, limit, countedAt);
      const taken = hits.indexOf(countedAt);
      await storeHits(
        trx,
        limit,
        hits.filter((_, index) => index !== taken),
      );
    }
  });
}
