import { hash } from 'node:crypto';
import { tokenHash } from './accounts.js';
import { addressLimit } from './rate_limits.js';

// A deleted account leaves only traces: hashes by which its other phones learn that they should wipe their copy.
// One is left for each token, and one for the account's id, which is of use only to whoever holds the address.

const accountTrace = (userId, email) => hash('sha256', `${userId}:${email}`);

const isTraced = async (db, trace) =>
  Boolean(await db.selectFrom('deletions').select('trace').where('trace', '=', trace).executeTakeFirst());

export const wasTokenDeleted = (db, token) => isTraced(db, tokenHash(token));

export const wasAccountDeleted = (db, userId, email) => isTraced(db, accountTrace(userId, email));

export function deleteAccount(db, userId) {
  return db.transaction().execute(async (trx) => {
    const account = await trx
      .updateTable('accounts')
      .set({ id: userId })
      .where('id', '=', userId)
      .returning('email')
      .executeTakeFirst();
    if (!account) return;
    const tokens = trx.selectFrom('tokens').select('hash').where('user_id', '=', userId);
    await trx.insertInto('deletions').columns(['trace']).expression(tokens).execute();
    await trx
      .insertInto('deletions')
      .values({ trace: accountTrace(userId, account.email) })
      .execute();
    // Tokens and records go with it, by their foreign keys.
    await trx.deleteFrom('accounts').where('id', '=', userId).execute();
    await trx.deleteFrom('codes').where('email', '=', account.email).execute();
    await trx.deleteFrom('rate_limits').where('subject', '=', addressLimit(account.email).subject).execute();
  });
}
