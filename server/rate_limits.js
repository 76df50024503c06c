import { hash } from 'node:crypto';
import { Refusal } from './errors.js';

const HOUR = 60 * 60 * 1000;
const DAY = 24 * HOUR;

export const addressLimit = (email) => ({
  subject: hash('sha256', `address:${email}`),
  windows: [
    { most: 5, span: HOUR },
    { most: 20, span: DAY },
  ],
});

export const clientLimit = (ip) => ({ subject: hash('sha256', `client:${ip}`), windows: [{ most: 100, span: HOUR }] });

async function changeHits(trx, { subject, windows }, now, change) {
  const longest = Math.max(...windows.map(({ span }) => span));
  const row = await trx
    .insertInto('rate_limits')
    .values({ subject, hits: '[]', expires_at: now + longest })
    .onConflict((conflict) => conflict.column('subject').doUpdateSet({ expires_at: now + longest }))
    .returning('hits')
    .executeTakeFirst();
  const hits = change(JSON.parse(row.hits).filter((time) => time > now - longest));
  await trx
    .updateTable('rate_limits')
    .set({ hits: JSON.stringify(hits) })
    .where('subject', '=', subject)
    .execute();
}

/** Counts one request against every limit, or against none if any of them is used up. */
export function spend(db, limits, now) {
  return db.transaction().execute(async (trx) => {
    let wait = 0;
    for (const limit of limits) {
      await changeHits(trx, limit, now, (hits) => {
        wait = Math.max(wait, ...limit.windows.map(({ most, span }) => (hits.at(-most) ?? -Infinity) + span - now));
        return [...hits, now];
      });
    }
    if (wait > 0) throw new Refusal('rate_limited', { 'retry-after': Math.ceil(wait / 1000) });
  });
}

export function refund(db, limit, spentAt) {
  return db
    .transaction()
    .execute((trx) =>
      changeHits(trx, limit, spentAt, (hits) => hits.filter((_, index) => index !== hits.indexOf(spentAt))),
    );
}
