import { createStore } from 'zustand/vanilla';
import { KINDS } from '../../rules/records/kinds.js';
import { createTransfers } from './transfers.js';

const AFTER_CHANGE_MS = 150;
const TIME_TRUSTED_MS = 10 * 60 * 1000;
const FIRST_RETRY_MS = 2000;
const LAST_RETRY_MS = 5 * 60 * 1000;

/** `failure` is the kind of the last run's failure, or null. One of our own making is a `fault`. */
export const IDLE_SYNC = { failure: null };

export function retryDelay(failures, random) {
  return Math.min(LAST_RETRY_MS, FIRST_RETRY_MS * 2 ** (failures - 1)) * (0.5 + random / 2);
}

/** Keeps one diary in step with the server: pushes, then pulls, one run at a time, and retries by itself. */
export function createSync({ api, diary, replica, clock, serverClock, onAuthorized, onUnauthorized, logFault }) {
  const store = createStore(() => IDLE_SYNC);
  let running = null;
  let runAgain = false;
  let stopped = false;
  let failedRuns = 0;
  let askedAt;
  let cancelRetry = () => {};
  let cancelSoon = () => {};

  /** Once stopped, no call starts, and no reply that comes late reaches the disk. */
  async function unlessStopped(call) {
    const result = stopped || (await call());
    if (stopped) throw new Error('This session has ended');
    return result;
  }

  /** A clock that has leapt since the server was asked would spoil every stamp that is corrected by it. */
  async function keepTime() {
    while (Math.abs(clock.now() - askedAt) > TIME_TRUSTED_MS) {
      const now = clock.now();
      serverClock.learn(Date.parse((await unlessStopped(api.profile)).server_time), now);
      askedAt = now;
    }
  }

  async function inTime(call) {
    const reply = await unlessStopped(call);
    await keepTime();
    return reply;
  }

  const timedApi = Object.entries(api).map(([name, call]) => [name, (...inputs) => inTime(() => call(...inputs))]);
  const transfers = createTransfers({ api: Object.fromEntries(timedApi), replica });

  async function pushAll() {
    const failures = [];
    for (const kind of KINDS) failures.push(await unlessStopped(() => transfers.push(kind)));
    return failures.find(Boolean);
  }

  async function exchange() {
    if (replica.unreadable()) await diary.load();
    if (replica.unreadable()) throw Object.assign(new Error('The diary could not be read'), { kind: 'storage' });

    askedAt = -Infinity;
    await keepTime();
    await inTime(onAuthorized);

    const heldBack = await pushAll();
    for (const kind of KINDS) await unlessStopped(() => transfers.pull(kind));
    await replica.finishRestoring();
    await diary.awardQuietly();
    // The pull may have found rows that the server lacks, or earned a badge.
    const failure = heldBack ?? (await pushAll());
    if (failure) throw failure;
  }

  async function runOnce() {
    cancelRetry();
    cancelSoon();
    try {
      await exchange();
      failedRuns = 0;
      store.setState(IDLE_SYNC);
    } catch (failure) {
      if (stopped) return;
      if (failure.kind === 'unauthorized') return onUnauthorized(failure);
      if (!failure.kind) logFault(failure);
      failedRuns += 1;
      store.setState({ failure: failure.kind ?? 'fault' });
      cancelRetry = clock.after(Math.max(retryDelay(failedRuns, clock.random()), failure.retryAfterMs ?? 0), run);
      await replica.show().catch(logFault);
    }
  }

  async function runUntilQuiet() {
    do {
      runAgain = false;
      await runOnce();
    } while (runAgain && !stopped);
    running = null;
  }

  /** Never rejects. Called during a run, it adds one more run and resolves after that. */
  function run() {
    runAgain = true;
    return (running ??= runUntilQuiet());
  }

  /** After a change on this phone. The screen answers first, and quick changes share one run. */
  function runSoon() {
    cancelSoon();
    if (!stopped) cancelSoon = clock.after(AFTER_CHANGE_MS, run);
  }

  function stop() {
    stopped = true;
    cancelRetry();
    cancelSoon();
  }

  return { store, run, runSoon, stop };
}
