import { hash } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { KINDS } from '../rules/records/kinds.js';
import { tokenHash } from './accounts.js';
import { removeCodesOf } from './codes.js';
import { tableOf } from './records/tables.js';
import { forgetLimitsOf } from './sign_in_limits.js';

const ROWS_PER_STEP = 200;

// A deleted account leaves only traces: hashes by which its other phones learn that they should wipe their copy.
// One is left for each token, and one for the account's id, which is of use only to whoever holds the address.

const accountTrace = (userId, email) => hash('sha256', `${userId}:${email}`);

const isTraced = async (db, trace) =>
  Boolean(await db.selectFrom('deletions').select('trace').where('trace', '=', trace).executeTakeFirst());

export const wasTokenDeleted = (db, token) => isTraced(db, tokenHash(token));

export const wasAccountDeleted = (db, userId, email) => isTraced(db, accountTrace(userId, email));

/** The whole deletion as anyone outside can see it: no token or address leads to the account any more. */
export function closeAccount(db, userId) {
  return db.transaction().execute(async (trx) => {
    const row = trx.updateTable('accounts').where('id', '=', userId);
    const account = await row.set({ closed: 1 }).where('closed', '=', 0).returning('email').executeTakeFirst();
    if (!account) return;
    // The column must be unique, and the address is free for a new account from now on.
    await row.set({ email: userId }).execute();
    const tokens = trx.selectFrom('tokens').select('hash').where('user_id', '=', userId);
    await trx.insertInto('deletions').columns(['trace']).expression(tokens).execute();
    await trx
      .insertInto('deletions')
      .values({ trace: accountTrace(userId, account.email) })
      .execute();
    await trx.deleteFrom('tokens').where('user_id', '=', userId).execute();
    await removeCodesOf(trx, account.email);
    await forgetLimitsOf(trx, account.email);
  });
}

/** Removes a closed account's rows a few at a time, so that other requests get their turn. `signal` stops it midway. */
export async function eraseAccount(db, userId, signal) {
  for (const table of KINDS.map(tableOf)) {
    const oldest = db.selectFrom(table).select('id').where('user_id', '=', userId).orderBy('changed_at');
    const step = db.deleteFrom(table).where('user_id', '=', userId).where('id', 'in', oldest.limit(ROWS_PER_STEP));
    while ((await step.executeTakeFirst()).numDeletedRows >= ROWS_PER_STEP) {
      await pause(2);
      if (signal?.aborted) return;
    }
  }
  await db.deleteFrom('accounts').where('id', '=', userId).execute();
  db.eraseDeletedText();
}

export async function eraseClosedAccounts(db, signal) {
  const closed = await db.selectFrom('accounts').select('id').where('closed', '=', 1).execute();
  for (const { id } of closed) await eraseAccount(db, id, signal);
}
