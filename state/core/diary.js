import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { ACHIEVEMENTS, achievementsMet } from '../../rules/achievements.js';
import { climbFields, climbProblem, lastAllowedDay } from '../../rules/climb.js';
import { localDay, timestamp } from '../../rules/days.js';
import { diaryOrder } from '../../rules/diary.js';
import { changeStamp, mergeClimb, mergeUnlock } from '../../rules/merge.js';
import { openDiaryDisk } from './diary_disk.js';

export const EMPTY_DIARY = {
  /** The disk could not be read, so what follows is not the whole diary. */
  unreadable: false,
  /** Every row by id, deleted ones included. */
  rows: new Map(),
  climbs: [],
  climbed: new Set(),
  damagedIds: [],
  unlocks: new Map(),
  drafts: new Map(),
  /** The first full pull since signing in has not finished. */
  restoring: false,
  cursor: null,
};

const ACHIEVEMENT_IDS = ACHIEVEMENTS.map(({ id }) => id);

/**
 * One account's climbs, unlocks and drafts. Changes run one at a time and reach the disk before the screen.
 * Each starts from what the disk holds, not from memory, because another browser tab may have written since.
 */
export function createDiary({ storage, userId, now }) {
  const disk = openDiaryDisk(storage, userId);
  const store = createStore(() => EMPTY_DIARY);
  const state = store.getState;
  const inTurn = pLimit(1);
  const queued =
    (change) =>
    (...inputs) =>
      inTurn(change, ...inputs);

  function showRows(rows, rest) {
    const climbs = diaryOrder([...rows.values()]);
    const before = state().climbed;
    const after = new Set(climbs.map((climb) => climb.peak_id));
    // The same Set for the same peaks spares the map and the lists a redraw.
    const climbed = before.size === after.size && [...after].every((id) => before.has(id)) ? before : after;
    store.setState({ rows, climbs, climbed, ...rest });
  }

  /** `change` gets each id's stored row, and returns the row to keep. */
  async function changeRows(ids, change) {
    const stored = await disk.read('climb', ids);
    const kept = ids.map((id, index) => change(stored.get(id), index)).filter(Boolean);
    if (kept.length === 0) return;
    await disk.writeClimbs(kept.filter((row) => row !== stored.get(row.id)));
    const rows = new Map(state().rows);
    for (const row of kept) rows.set(row.id, row);
    showRows(rows, { damagedIds: state().damagedIds.filter((id) => !rows.has(id)) });
  }

  async function changeUnlocks(ids, change) {
    const stored = await disk.read('unlock', ids);
    const kept = ids.map((id) => [id, change(stored.get(id), id)]).filter(([, unlock]) => unlock);
    const differingFrom = (known) =>
      kept.filter(([id, unlock]) => JSON.stringify(unlock) !== JSON.stringify(known.get(id)));
    await disk.write('unlock', differingFrom(stored));
    if (differingFrom(state().unlocks).length > 0) store.setState({ unlocks: new Map([...state().unlocks, ...kept]) });
  }

  async function award() {
    const earned = achievementsMet(state().climbed)
      .map(({ id }) => id)
      .filter((id) => !state().unlocks.has(id));
    await changeUnlocks(earned, (stored) => stored ?? { unlocked_at: timestamp(now()), synced: false });
    return earned;
  }

  // The climb is safe by now, so this failure must not be reported as a failed save. The next sync awards again.
  const awardIfPossible = () => award().catch(() => []);

  function changed(previous, changes) {
    const updated_at = changeStamp(now(), previous);
    const fields = climbFields({ created_at: updated_at, ...previous, ...changes, updated_at });
    return { ...fields, id: changes.id, sync_state: 'pending' };
  }

  return {
    store,

    load: queued(async () => {
      try {
        const { rows, cursor, ...rest } = await disk.readAll();
        // Pulling from the start brings back the server's copy of a damaged row.
        showRows(rows, {
          ...rest,
          unreadable: false,
          restoring: !cursor,
          cursor: rest.damagedIds.length ? null : cursor,
        });
      } catch {
        store.setState({ unreadable: true });
      }
    }),

    /** Logs or edits a climb, and resolves to the ids of the achievements that it unlocked. */
    save: queued(async (climb) => {
      await changeRows([climb.id], (previous) => {
        const problem = climbProblem(climb, lastAllowedDay(localDay(now()), previous));
        if (problem) throw new Error(problem);
        return changed(previous, { ...climb, deleted: false });
      });
      return awardIfPossible();
    }),

    remove: queued(async (id) => {
      // First, so that a badge whose write once failed is not lost with the climb that earned it.
      await awardIfPossible();
      await changeRows([id], (previous) => changed(previous ?? state().rows.get(id), { id, deleted: true }));
    }),

    /** Stores a draft, or forgets it if `draft` is null. It stays in memory even when the disk refuses. */
    keepDraft(name, draft) {
      const drafts = new Map(state().drafts);
      if (draft) drafts.set(name, draft);
      else if (!drafts.delete(name)) return Promise.resolve();
      store.setState({ drafts });
      return inTurn(() => (draft ? disk.write('draft', [[name, draft]]) : disk.remove('draft', [name]))).catch(
        () => {},
      );
    },

    acceptClimbs: queued((remotes) =>
      changeRows(
        remotes.map(({ id }) => id),
        (local, index) => mergeClimb(local, remotes[index]),
      ),
    ),

    refuseClimb: queued((sent, refusal) =>
      changeRows([sent.id], (local) =>
        local?.updated_at === sent.updated_at ? { ...local, sync_state: 'conflict', refusal } : local,
      ),
    ),

    /** After a pull from the start: queues again every synced row that the server did not list. */
    requeueAllBut: queued((idsOnServer) =>
      changeRows(
        [...state().rows.keys()].filter((id) => !idsOnServer.has(id)),
        (local) => (local?.sync_state === 'synced' ? { ...local, sync_state: 'pending' } : local),
      ),
    ),

    /** `times` maps achievement ids to the server's unlock times; it must speak for every one of `ids`. */
    acceptUnlocks: queued((times, ids = ACHIEVEMENT_IDS) =>
      changeUnlocks(ids, (local, id) => (local || times.has(id)) && mergeUnlock(local, times.get(id))),
    ),

    award: queued(award),

    moveCursor: queued(async (cursor) => {
      if (cursor === state().cursor) return;
      await disk.writeCursor(cursor);
      store.setState({ cursor, restoring: false });
    }),

    forgetCursor: queued(disk.removeCursor),

    /** The cursor goes first: rows missing under a kept cursor would never be pulled again. */
    forgetSynced: queued(async () => {
      const { rows, unlocks, cursor } = await disk.readAll();
      // Until a full pull has ended, "synced" may mean synced to a server that has since been restored from a backup.
      if (!cursor) return;
      await disk.removeCursor();
      await disk.remove(
        'climb',
        [...rows.keys()].filter((id) => rows.get(id).sync_state === 'synced'),
      );
      await disk.remove(
        'unlock',
        [...unlocks.keys()].filter((id) => unlocks.get(id).synced),
      );
    }),

    wipe: queued(disk.removeAll),
  };
}
