import { createStore } from 'zustand/vanilla';
import { climbFields } from '../../rules/climb.js';

const FIRST_RETRY_MS = 2000;
const LAST_RETRY_MS = 5 * 60 * 1000;
// Beyond this the fault is the server's, not a row's, and more requests would only add to it.
const FAILED_ROWS_PER_RUN = 3;

/** `failure` is the kind of the last run's failure, or null. */
export const IDLE_SYNC = { failure: null };

export function retryDelay(failures, random) {
  return Math.min(LAST_RETRY_MS, FIRST_RETRY_MS * 2 ** (failures - 1)) * (0.5 + random / 2);
}

/** Keeps one diary in step with the server: pushes, then pulls, one run at a time, and retries by itself. */
export function createSync({ api, diary, clock, onUnauthorized, onAuthorized }) {
  const store = createStore(() => IDLE_SYNC);
  const state = diary.store.getState;
  const failuresByRow = new Map();
  let running = null;
  let runAgain = false;
  let stopped = false;
  let failedRuns = 0;
  let cancelRetry = () => {};
  // A pull from the start stores no cursor until it ends, so a killed app starts over and misses nothing.
  let fullPull = null;

  async function ask(call, ...inputs) {
    if (!stopped) {
      const reply = await call(...inputs);
      if (!stopped) return reply;
    }
    throw new Error('This session has ended');
  }

  /** Resolves to the failure, if any, that left a row pending. */
  async function pushClimbs() {
    const failuresOf = (id) => failuresByRow.get(id) ?? 0;
    const ids = [...state().rows.values()].filter((row) => row.sync_state === 'pending').map(({ id }) => id);
    const failures = [];
    for (const id of ids.sort((a, b) => failuresOf(a) - failuresOf(b))) {
      const row = state().rows.get(id);
      if (row?.sync_state !== 'pending') continue;
      try {
        await diary.acceptClimbs([await ask(api.putClimb, id, climbFields(row))]);
      } catch (failure) {
        failuresByRow.set(id, failuresOf(id) + 1);
        if (failure.kind === 'refused' && !stopped) await diary.refuseClimb(row, failure.code);
        else if (failure.kind !== 'failed') throw failure;
        else if (failures.push(failure) === FAILED_ROWS_PER_RUN) break;
      }
    }
    return failures[0];
  }

  async function pushUnlocks() {
    for (const [id, { unlocked_at, synced }] of state().unlocks) {
      if (synced) continue;
      try {
        const kept = await ask(api.putUnlock, id, { unlocked_at });
        await diary.acceptUnlocks(new Map([[id, kept.unlocked_at]]), [id]);
      } catch (failure) {
        if (failure.kind !== 'refused') throw failure;
      }
    }
  }

  async function pullUnlocks() {
    const { achievements } = await ask(api.pullUnlocks);
    await diary.acceptUnlocks(new Map(achievements.map((row) => [row.achievement_id, row.unlocked_at])));
  }

  async function pullClimbs() {
    if (!state().cursor) fullPull ??= { cursor: undefined, ids: new Set() };
    let page;
    do {
      page = await ask(api.pullClimbs, fullPull ? fullPull.cursor : state().cursor);
      await diary.acceptClimbs(page.climbs);
      if (fullPull) {
        for (const { id } of page.climbs) fullPull.ids.add(id);
        fullPull.cursor = page.cursor;
      } else if (!stopped) await diary.moveCursor(page.cursor);
    } while (page.more);

    if (!fullPull || stopped) return;
    await diary.requeueAllBut(fullPull.ids);
    await diary.moveCursor(page.cursor);
    fullPull = null;
  }

  async function exchange() {
    if (state().unreadable) await diary.load();
    if (state().unreadable) throw new Error('The diary could not be read');
    const heldBack = await pushClimbs();
    await pushUnlocks();
    await pullUnlocks();
    await pullClimbs();
    if (stopped) return;
    await onAuthorized();
    await diary.award();
    if (heldBack) throw heldBack;
    // The pull may have found rows that the server lacks, or earned a badge.
    const late = await pushClimbs();
    await pushUnlocks();
    if (late) throw late;
  }

  async function runOnce() {
    cancelRetry();
    try {
      await exchange();
      failedRuns = 0;
      store.setState(IDLE_SYNC);
    } catch (failure) {
      if (stopped) return;
      if (failure.kind === 'unauthorized') return onUnauthorized();
      failedRuns += 1;
      store.setState({ failure: failure.kind ?? 'storage' });
      cancelRetry = clock.after(Math.max(retryDelay(failedRuns, clock.random()), failure.retryAfterMs ?? 0), run);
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

  function stop() {
    stopped = true;
    cancelRetry();
  }

  return { store, run, stop };
}
