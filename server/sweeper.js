import { eraseClosedAccounts } from './account_deletion.js';

const SWEEP_INTERVAL = 60 * 1000;

/** Removes what should no longer be kept: expired codes and counts, and what a killed process left of an account. */
export async function sweep(db, now, signal) {
  const removeExpired = (table) => db.deleteFrom(table).where('expires_at', '<', now).executeTakeFirst();
  await removeExpired('rate_limits');
  // A code's row holds an address.
  if ((await removeExpired('sign_in_codes')).numDeletedRows > 0) db.eraseDeletedText();
  await eraseClosedAccounts(db, signal);
}

/** Sweeps now and every minute. Returns a function that stops it. */
export function startSweeper(db, log) {
  const stopped = new AbortController();
  const run = () => sweep(db, Date.now(), stopped.signal).catch((error) => log.error(error.stack));
  let sweeping = run();
  const timer = setInterval(() => (sweeping = sweeping.then(run)), SWEEP_INTERVAL);
  return () => {
    clearInterval(timer);
    stopped.abort();
    return sweeping;
  };
}
