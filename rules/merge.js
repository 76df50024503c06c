import { timestamp } from './days.js';

/** The later row wins, and on a tie a delete beats an edit. Any other tie is left to the server's row. */
export function supersedes(row, other) {
  if (row.updated_at === other.updated_at) return row.deleted && !other.deleted;
  return row.updated_at > other.updated_at;
}

/** Always later than the row it changes, so that another phone's fast clock cannot freeze that row. */
export function changeStamp(now, previous) {
  return timestamp(previous ? Math.max(now, Date.parse(previous.updated_at) + 1) : now);
}

/** What the phone keeps once it has seen the server's version of a climb. */
export function mergeClimb(local, remote) {
  if (!local || !supersedes(local, remote)) return { ...remote, sync_state: 'synced' };
  return local.sync_state === 'synced' ? { ...local, sync_state: 'pending' } : local;
}

/** What the phone keeps of an unlock, given the server's time for it (if any): the earlier one. */
export function mergeUnlock(local, remoteTime) {
  const serverHasIt = remoteTime !== undefined && (!local || remoteTime <= local.unlocked_at);
  return { unlocked_at: serverHasIt ? remoteTime : local.unlocked_at, synced: serverHasIt };
}
