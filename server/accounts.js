import { hash, randomBytes } from 'node:crypto';
import { v5 as nameBasedUuid } from 'uuid';
import { timestamp } from '../rules/days.js';
import { compiledQuery } from './compiled_query.js';
import { addressLimit } from './rate_limits.js';

const ACCOUNT_NAMESPACE = '6f1f3c0e-8a52-4b0b-9d39-3b7c1e5a2d47';

const tokenHash = (token) => hash('sha256', token);
const bucketOf = (email) => hash('sha256', email).slice(0, 3);

// Phones file a diary under the account's id. An account that a restored backup lacks must get the same id again,
// or its phone could not refill it; a deleted one must get a new id, or another phone would. So the id follows from
// the address and a count of deletions, which 1 in 4,096 addresses share so that it identifies nobody.
async function accountIdFor(db, email) {
  const row = await db
    .selectFrom('id_generations')
    .select('generation')
    .where('bucket', '=', bucketOf(email))
    .executeTakeFirst();
  return nameBasedUuid(`${row?.generation ?? 0}:${email}`, ACCOUNT_NAMESPACE);
}

export async function signIn(db, { email, language }, now) {
  const token = randomBytes(32).toString('base64url');
  const fresh = {
    id: await accountIdFor(db, email),
    email,
    created_at: timestamp(now),
    last_change: 0,
    climb_count: 0,
  };
  return db.transaction().execute(async (trx) => {
    await trx
      .insertInto('accounts')
      .values({ ...fresh, language: language ?? 'en' })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    const { id } = await trx
      .updateTable('accounts')
      .set({ email, language })
      .where('email', '=', email)
      .returning('id')
      .executeTakeFirstOrThrow();
    await trx
      .insertInto('tokens')
      .values({ hash: tokenHash(token), user_id: id })
      .execute();
    return { token, user_id: id };
  });
}

export async function languageOf(db, email) {
  return (await db.selectFrom('accounts').select('language').where('email', '=', email).executeTakeFirst())?.language;
}

/** Returns a function from a token to its account's id. */
export function tokenLookup(db) {
  const findToken = compiledQuery(() => db.selectFrom('tokens').select('user_id').where('hash', '=', ''));
  return async (token) => (await findToken(db, [tokenHash(token)]))[0]?.user_id;
}

export const endToken = (db, token) => db.deleteFrom('tokens').where('hash', '=', tokenHash(token)).execute();

export function deleteAccount(db, userId) {
  return db.transaction().execute(async (trx) => {
    // Tokens, climbs and unlocks go with it, by their foreign keys.
    const account = await trx.deleteFrom('accounts').where('id', '=', userId).returning('email').executeTakeFirst();
    if (!account) return;
    await trx.deleteFrom('codes').where('email', '=', account.email).execute();
    await trx.deleteFrom('rate_limits').where('subject', '=', addressLimit(account.email).subject).execute();
    await trx
      .insertInto('id_generations')
      .values({ bucket: bucketOf(account.email), generation: 1 })
      .onConflict((conflict) =>
        conflict.column('bucket').doUpdateSet((row) => ({ generation: row('id_generations.generation', '+', 1) })),
      )
      .execute();
  });
}
