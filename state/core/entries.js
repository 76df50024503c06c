import { dequal } from 'dequal/lite';
import * as v from 'valibot';
import { changeStamp, correcting, disbelieving, OLDEST_STAMP } from '../../rules/records/stamps.js';

/**
 * @typedef {object} Entry A record as a phone keeps it. These functions are all the ways in which one changes.
 * @property {object} record
 * @property {'synced' | 'pending' | 'conflict'} sync_state
 * @property {string} [refusal] The server's error code, for a conflict.
 * @property {number} [held_at] The server's time of change for it, as of the last pull; 0 if it has acknowledged a
 *   write since. Absent if the server is not known to hold it.
 * @property {import('../../rules/records/stamps.js').Guess} [guess]
 * @property {boolean} [unseen] For an unlock: the hiker has yet to be shown it.
 */

// Until the server has told the time, only what no wrong clock could explain is disbelieved.
const CENTURY_MS = 100 * 365 * 24 * 60 * 60 * 1000;

export const isEntry = (value) => typeof value?.record === 'object' && value.record !== null && 'sync_state' in value;

export const isReadable = (kind, record) => v.is(kind.schema, record);

/**
 * After a change made on this phone. `change(previous, stamp)` gives the new record, or `previous` for none.
 * `clock` is `{now, offset}`: the best guess at the server's time, and how far that is from the phone's.
 */
export function changed(kind, entry, clock, change) {
  const previous = entry && kind.restamp(entry.record, disbelieving(clock.now + CENTURY_MS, OLDEST_STAMP));
  const record = change(previous, changeStamp(clock.now, previous));
  // Saving a refused record offers it again: a day that was in the future may have come.
  if (record === previous) return entry?.refusal ? { ...entry, sync_state: 'pending', refusal: undefined } : entry;
  const after = entry?.guess ? entry.guess.after : previous?.updated_at;
  return {
    record,
    sync_state: 'pending',
    held_at: entry?.held_at,
    guess: { after, at: clock.now, offset: clock.offset },
  };
}

/** With its stamps on the server's time, as they must be before they are sent or compared with another phone's. */
export function corrected(kind, entry, clock) {
  if (!isReadable(kind, entry.record)) return entry;
  const { guess, ...rest } = entry;
  const record = kind.restamp(entry.record, correcting(guess, clock));
  return !guess && dequal(record, entry.record) ? entry : { ...rest, record };
}

/** After seeing the server's copy. It stays unsynced only if it has something that the server lacks. */
export function reconciled(kind, entry, { record: remote, held_at }, clock) {
  const adopted = { record: remote, sync_state: 'synced', held_at, unseen: entry?.unseen };
  if (!entry || dequal(entry.record, remote)) return adopted;
  const isSynced = entry.sync_state === 'synced';
  // What this version cannot merge, the server can.
  if (!isReadable(kind, entry.record) || !isReadable(kind, remote)) return isSynced ? adopted : { ...entry, held_at };

  const local = corrected(kind, entry, clock);
  const record = kind.merge(remote, local.record);
  if (kind.saysTheSame(record, kind.merge(remote, remote))) return adopted;
  return { ...local, record, held_at, sync_state: isSynced ? 'pending' : entry.sync_state };
}

/** After the server has answered a write of `sent`, with the record that it `kept` or with a `refusal`. */
export function answered(kind, entry, { sent, kept, refusal }, clock) {
  if (!entry) return undefined;
  const isAsSent = dequal(entry.record, sent);
  if (refusal) return isAsSent ? { ...entry, sync_state: 'conflict', refusal } : entry;
  return reconciled(kind, isAsSent ? { ...entry, record: kept } : entry, { record: kept, held_at: 0 }, clock);
}

/** After taking in the same record from a diary that this address had under another id. */
export function joined(kind, entry, earlier) {
  const canMerge = entry && isReadable(kind, entry.record) && isReadable(kind, earlier.record);
  if (entry && !canMerge) return entry;
  const record = entry ? kind.merge(entry.record, earlier.record) : earlier.record;
  return { ...(entry ?? { guess: earlier.guess, unseen: earlier.unseen }), record, sync_state: 'pending' };
}
