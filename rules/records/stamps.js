import { timestamp } from '../days.js';

// A stamp says when a record or one of its fields was changed. Stamps are timestamps, and compare as text.

export const OLDEST_STAMP = timestamp(0);

/** How far ahead of the server's clock a stamp is still believed. */
export const BELIEVED_AHEAD_MS = 24 * 60 * 60 * 1000;

// The server's time is known only as well as a slow request allows.
const SLACK_MS = 30000;

/** The later record wins, and on a tie a delete beats an edit. Any other tie is left to the server's record. */
export function supersedes(record, other) {
  if (record.updated_at === other.updated_at) return record.deleted && !other.deleted;
  return record.updated_at > other.updated_at;
}

/** Always later than the record that it changes, whatever the clock says. */
export function changeStamp(now, previous) {
  return timestamp(previous ? Math.max(now, Date.parse(previous.updated_at) + 1) : now);
}

/** Returns a function that swaps any stamp later than `limit` for `instead`. */
export function disbelieving(limit, instead) {
  const last = timestamp(limit);
  return (stamp) => (stamp > last ? instead : stamp);
}

/**
 * @typedef {object} Guess What a phone notes of changes that it stamped without asking the server for the time.
 * @property {string} [after] The record's `updated_at` before them. Every later stamp in the record is the phone's own.
 * @property {number} at When the phone thought the last of them was made.
 * @property {number} offset What it was adding to its clock.
 */

/**
 * Returns a function that corrects a record's stamps, now that the server's time is known to be `now`,
 * which is `offset` ahead of the phone's clock.
 * @param {Guess} [guess]
 */
export function correcting(guess, { now, offset }) {
  const inherited = disbelieving(now + BELIEVED_AHEAD_MS, OLDEST_STAMP);
  if (!guess) return inherited;
  const after = guess.after ?? OLDEST_STAMP;
  const earliest = Date.parse(inherited(after)) + 1;

  return (stamp) => {
    if (stamp <= after) return inherited(stamp);
    const guessed = Math.min(Date.parse(stamp), guess.at);
    const corrected = guessed + offset - guess.offset;
    // A correction that gives an impossible time means that the clock went wrong only after the change.
    const likeliest =
      [corrected, guessed].find((time) => time >= earliest - SLACK_MS && time <= now + SLACK_MS) ?? corrected;
    return timestamp(Math.max(earliest, Math.min(likeliest, now)));
  };
}
