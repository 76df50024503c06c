import { sql } from 'kysely';
import { timestamp } from '../../rules/days.js';
import { DIGEST_MODULUS } from '../../rules/records/kinds.js';
import { tableOf } from './tables.js';

const PAGE_SIZE = 1000;

async function readDigest(ofAccount) {
  const { count, sum, latest } = await ofAccount
    .select(({ fn }) => [
      fn.countAll().as('count'),
      fn.sum(sql`changed_at % ${sql.lit(DIGEST_MODULUS)}`).as('sum'),
      fn.max('changed_at').as('latest'),
    ])
    .executeTakeFirst();
  return { digest: `${count}:${sum ?? 0}`, latest };
}

/**
 * One page of changes, as JSON text. With `verify` it also gives each row's time of change and, on the last page,
 * the digest of them all, by which a phone notices that the server has lost something.
 */
export async function changesSince(db, kind, { userId, since, verify }) {
  const ofAccount = db.selectFrom(tableOf(kind)).where('user_id', '=', userId);
  const rows = await ofAccount
    .select(['body', 'changed_at'])
    .where('changed_at', '>', since)
    .orderBy('changed_at')
    .limit(PAGE_SIZE + 1)
    .execute();
  const page = rows.slice(0, PAGE_SIZE);
  const cursor = page.at(-1)?.changed_at ?? since;
  const rest = { cursor: timestamp(cursor), more: rows.length > PAGE_SIZE };

  if (verify) rest.changed_at = page.map(({ changed_at }) => changed_at);
  if (verify && !rest.more) {
    const { digest, latest } = await readDigest(ofAccount);
    // A write that came between the two queries is in the digest, but not in the page.
    Object.assign(rest, latest > cursor ? { more: true } : { digest });
  }
  return `{"${kind.collection}":[${page.map(({ body }) => body).join()}],${JSON.stringify(rest).slice(1)}`;
}
