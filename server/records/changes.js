import { sql } from 'kysely';
import { timestamp } from '../../rules/days.js';
import { DIGEST_MODULUS } from '../../rules/records/kinds.js';
import { tableOf } from './tables.js';

const PAGE_SIZE = 1000;

// The database joins the rows. Making a string of each would cost more than compressing the page does.
function readPage(db, ofAccount, { since, verify }) {
  const rows = ofAccount.select(['body', 'changed_at']).where('changed_at', '>', since);
  return db
    .selectFrom(rows.orderBy('changed_at').limit(PAGE_SIZE).as('page'))
    .select(({ fn }) => [
      db.undecoded(sql`string_agg(body, ',')`).as('bodies'),
      fn.max('changed_at').as('last'),
      ofAccount.select(fn.max('changed_at').as('latest')).as('latest'),
    ])
    .$if(Boolean(verify), (query) => query.select(sql`string_agg(cast(changed_at as text), ',')`.as('times')))
    .executeTakeFirst();
}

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
 * One page of changes, as the bytes of its JSON. With `verify` it also gives each row's time of change and, on the last page,
 * the digest of them all, by which a phone notices that the server has lost something.
 */
export async function changesSince(db, kind, { userId, since, verify }) {
  const ofAccount = db.selectFrom(tableOf(kind)).where('user_id', '=', userId);
  const page = await readPage(db, ofAccount, { since, verify });
  const cursor = page.last ?? since;
  const rest = { cursor: timestamp(cursor), more: page.latest > cursor };

  if (verify) rest.changed_at = page.times?.split(',').map(Number) ?? [];
  if (verify && !rest.more) {
    const { digest, latest } = await readDigest(ofAccount);
    // A write that came between the two queries is in the digest, but not in the page.
    Object.assign(rest, latest > cursor ? { more: true } : { digest });
  }
  const parts = [`{"${kind.collection}":[`, page.bodies ?? '', `],${JSON.stringify(rest).slice(1)}`];
  return Buffer.concat(parts.map((part) => Buffer.from(part)));
}
