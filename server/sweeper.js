import { eraseClosedAccounts } from './account_deletion.js';

const SWEEP_INTERVAL = 60 * 1000;

/** Removes what should no longer be kept: expired codes and counts, and what a killed process left of an account. */
export async function sweep(db, now, signal) {
  for (const table of ['sign_in_codes', 'rate_limits'])
    await db.deleteFrom(table).where('expires_at', '<', now).execute();
  await eraseClosedAccounts(db, signal);
  db.eraseDeletedText();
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
