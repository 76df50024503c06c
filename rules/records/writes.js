import * as v from 'valibot';
import { latestDayOnEarth, timestamp } from '../days.js';
import { recordIn } from './kinds.js';
import { BELIEVED_AHEAD_MS, disbelieving } from './stamps.js';

// What a server makes of a write. With `hasHistory` it merges field by field; without, the newer record wins whole.

const FIRST_ISSUE = { abortEarly: true };

/** What all the writes of one request are judged by. `merge` is its query's. */
export const termsOf = (now, merge) => ({ now, lastDay: latestDayOnEarth(now), hasHistory: merge === 'fields' });

/** Returns `{id, record}`, or the `problem` and, for one of shape, the `field` that has it. */
export function readWrite(kind, row, { lastDay, hasHistory }) {
  const id = v.safeParse(kind.id, row?.[kind.idField]);
  if (!id.success) return { problem: 'invalid_request', field: kind.idField };
  const sent = recordIn(kind, row);
  const { issues, output } = v.safeParse(kind.schema, hasHistory ? sent : kind.snapshotOf(sent), FIRST_ISSUE);
  if (issues) return { problem: 'invalid_request', field: String(issues[0].path[0].key) };
  const problem = kind.problem(id.output, output, lastDay);
  return problem ? { problem } : { id: id.output, record: output };
}

/** A record whose stamps are beyond belief counts as changed when it reached the server, at `arrivedAt`. */
export function withBelievableStamps(kind, record, arrivedAt) {
  if (!(Date.parse(record.updated_at) > arrivedAt + BELIEVED_AHEAD_MS)) return record;
  const believable = kind.restamp(record, disbelieving(arrivedAt + BELIEVED_AHEAD_MS, timestamp(arrivedAt)));
  return { ...believable, claimed_at: record.updated_at };
}

/** The record to keep, which is `kept` itself if the write changes nothing. */
export function applyWrite(kind, kept, written, { now, hasHistory }) {
  if (kept?.claimed_at && kept.claimed_at === written.updated_at) return kept;
  const arrived = withBelievableStamps(kind, written, now);
  if (!kept) return arrived.deleted ? kind.tombstone(arrived) : arrived;
  const merged = hasHistory ? kind.merge(kept, arrived) : kind.overwrite(kept, arrived);
  if (kind.saysTheSame(merged, kept)) return kept;
  return merged.deleted ? kind.tombstone(merged) : merged;
}
