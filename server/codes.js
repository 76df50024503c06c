// An address has a live code for each client that asked, so that no stranger can replace the hiker's.
// Any client may enter any of them, since a phone's address changes on the way from the app to the mail and back.
import { randomBytes, randomInt, scrypt } from 'node:crypto';
import { promisify } from 'node:util';
import { CODE_LENGTH, CODE_MINUTES } from '../rules/sign_in.js';
import { countHit } from './rate_limits.js';
import { fingerprint, guessesAtAddress, triesAtCode } from './sign_in_limits.js';

// There are only a million codes, so a fast hash would hide nothing from a reader of the database.
const slowHash = async (code, salt) => (await promisify(scrypt)(code, salt, 32, { N: 4096 })).toString('hex');

const codesOf = (db, email) => db.selectFrom('sign_in_codes').selectAll().where('email', '=', email);

const removeCode = (db, { salt }) => db.deleteFrom('sign_in_codes').where('salt', '=', salt).executeTakeFirst();

export const removeCodesOf = (db, email) => db.deleteFrom('sign_in_codes').where('email', '=', email).execute();

/** Stores a new code, which works from now on. Once its letter's fate is known, call `confirm` or `withdraw`. */
export async function issueCode(db, { email, networks }, now) {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const salt = randomBytes(16).toString('hex');
  const client = fingerprint(networks[0]);
  const row = { salt, email, client, hash: await slowHash(code, salt), expires_at: now + CODE_MINUTES * 60000 };
  const earlier = await codesOf(db, email).where('client', '=', client).execute();
  await db.insertInto('sign_in_codes').values(row).execute();
  return {
    code,
    confirm: () => Promise.all(earlier.map((replaced) => removeCode(db, replaced))),
    withdraw: () => removeCode(db, row),
  };
}

// Counted before the code is compared, so parallel guesses gain nothing.
async function takeTry(db, stored, networks, now) {
  const tries = triesAtCode(stored, networks);
  try {
    await countHit(db, [tries, ...guessesAtAddress(stored.email, networks)], now);
    return true;
  } catch (error) {
    if (error.limits?.includes(tries)) return false;
    throw error;
  }
}

/** Resolves to `right`, once for each code; to `wrong`; or to `out_of_tries` if this client may try no live code. */
export async function redeemCode(db, { email, networks, code }, now) {
  const live = await codesOf(db, email).where('expires_at', '>', now).orderBy('expires_at', 'desc').execute();
  let tried = 0;
  for (const stored of live) {
    if (!(await takeTry(db, stored, networks, now))) continue;
    tried += 1;
    if ((await slowHash(code, stored.salt)) === stored.hash)
      return (await removeCode(db, stored)).numDeletedRows > 0 ? 'right' : 'wrong';
  }
  return live.length > 0 && tried === 0 ? 'out_of_tries' : 'wrong';
}
