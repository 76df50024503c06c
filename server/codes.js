import { randomBytes, randomInt, scrypt } from 'node:crypto';
import { promisify } from 'node:util';
import { CODE_LENGTH, CODE_MINUTES } from '../rules/sign_in.js';

const TRIES = 5;

// There are only a million codes, so a fast hash would hide nothing from a reader of the database.
const slowHash = async (code, salt) => (await promisify(scrypt)(code, salt, 32, { N: 4096 })).toString('hex');

export const newCode = () => String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');

export async function storeCode(db, email, code, now) {
  const salt = randomBytes(16).toString('hex');
  const row = { salt, hash: await slowHash(code, salt), tries: 0, expires_at: now + CODE_MINUTES * 60000 };
  await db
    .insertInto('codes')
    .values({ email, ...row })
    .onConflict((conflict) => conflict.column('email').doUpdateSet(row))
    .execute();
}

/** True once for the right code. The try is counted before the code is compared, so parallel guesses gain nothing. */
export async function redeemCode(db, email, code, now) {
  const live = await db
    .updateTable('codes')
    .set((row) => ({ tries: row('tries', '+', 1) }))
    .where('email', '=', email)
    .where('tries', '<', TRIES)
    .where('expires_at', '>', now)
    .returning('salt')
    .executeTakeFirst();
  if (!live) return false;
  const { numDeletedRows } = await db
    .deleteFrom('codes')
    .where('email', '=', email)
    .where('hash', '=', await slowHash(code, live.salt))
    .executeTakeFirst();
  return numDeletedRows > 0;
}
