import { hash, randomBytes, randomUUID } from 'node:crypto';
import { timestamp } from '../rules/days.js';
import { preparedQuery } from './records/prepared_query.js';

export const tokenHash = (token) => hash('sha256', token);

export async function signIn(db, { email, language }, now) {
  const token = randomBytes(32).toString('base64url');
  const fresh = {
    id: randomUUID(),
    email,
    created_at: timestamp(now),
    last_change: 0,
    climb_count: 0,
  };
  return db.transaction().execute(async (trx) => {
    const { id } = await trx
      .insertInto('accounts')
      .values({ ...fresh, language: language ?? 'en' })
      .onConflict((conflict) => conflict.column('email').doUpdateSet({ email, language }))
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
  const findToken = preparedQuery((slot) =>
    db.selectFrom('tokens').select('user_id').where('hash', '=', slot(tokenHash)),
  );
  return async (token) => (await findToken(db, token))[0]?.user_id;
}

export const endToken = (db, token) => db.deleteFrom('tokens').where('hash', '=', tokenHash(token)).execute();

export const profileOf = (db, userId) =>
  db
    .selectFrom('accounts')
    .select(['email', 'language', 'created_at'])
    .where('id', '=', userId)
    .where('closed', '=', 0)
    .executeTakeFirst();
