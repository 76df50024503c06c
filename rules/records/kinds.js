import { climbKind } from './climb_kind.js';
import { planKind } from './plan_kind.js';
import { unlockKind } from './unlock_kind.js';

/**
 * @typedef {object} Kind All that the phone's storage, the sync and the server know of one kind of record.
 *   A record does not hold its own id; a row, which is what the API carries, adds it and the account's.
 * @property {string} name Its folder on a phone. The server's table is this with an "s".
 * @property {string} collection Its route, and the name of its list in a body.
 * @property {string} idField What a row calls its id.
 * @property {object} id The schema of an id.
 * @property {object} schema The shape of a record. Fields that it does not name are kept.
 * @property {number} [limit] The most that an account holds, where ids do not bound it.
 * @property {(id: string, record: object, lastDay: string) => string | null} problem Why it may not be written.
 * @property {(id: string, record: object) => boolean} isKnown Whether this version can show it.
 * @property {(kept: object, arrived: object) => object} merge Joins two copies that each carry their history.
 * @property {(kept: object, snapshot: object) => object} overwrite Applies a write that carries none.
 * @property {(record: object) => object} snapshotOf The record without its history.
 * @property {(a: object, b: object) => boolean} saysTheSame
 * @property {(record: object, correct: (stamp: string) => string) => object} restamp
 */

/** In the order in which they sync: unlocks first, so that pulled climbs do not earn a badge a second time. */
export const KINDS = [unlockKind, climbKind, planKind];

export const BATCH_RECORDS = 1000;
export const BATCH_BYTES = 2 * 1024 * 1024;
export const SINGLE_BYTES = 32 * 1024;
/** As JSON, with its history. */
export const RECORD_CHARACTERS = 24000;

/** A row without what is not the record's own: its id, its account, and a phone's remarks on it. */
export function recordIn(kind, row) {
  const { [kind.idField]: _, user_id, sync_state, refusal, ...record } = row;
  return record;
}

/** A digest is the number of an account's records of one kind, and the sum of their times of change modulo this. */
export const DIGEST_MODULUS = 1000000007;

export const digestOf = (times) => `${times.length}:${times.reduce((sum, time) => sum + (time % DIGEST_MODULUS), 0)}`;
