import { knownDate, precisionOf } from './climb_date.js';

const descending = (a, b) => (a < b ? 1 : a > b ? -1 : 0);
const isUndated = (climb) => precisionOf(climb) === 'unknown';

/** Newest first, and climbs of an unknown date last. */
export const byDiaryOrder = (a, b) =>
  isUndated(a) - isUndated(b) ||
  descending(a.climbed_on, b.climbed_on) ||
  descending(a.created_at, b.created_at) ||
  descending(a.id, b.id);

/** The year that a climb is listed under, which is empty when its date is unknown. */
export const yearOf = (climb) => knownDate(climb).slice(0, 4);

/** Whether another of `climbs` says the same peak and date. "2010" is not 1 January 2010, nor any other day of it. */
export function isRepeat(climbs, climb) {
  const date = knownDate(climb);
  return climbs.some((other) => other.peak_id === climb.peak_id && other.id !== climb.id && knownDate(other) === date);
}

/**
 * The first of `climbs`, which are in diary order, and the most that can be claimed of it: that it is the `latest`, the
 * `latest_dated` (another peak has no date), or `among_latest` (another peak's month or year may hide a later day).
 * Null when no climb has a date.
 */
export function latestSummit(climbs) {
  const [climb] = climbs;
  if (!climb || isUndated(climb)) return null;
  const others = climbs.filter((other) => other.peak_id !== climb.peak_id);
  const date = knownDate(climb);
  const mayBeLater = (other) =>
    !isUndated(other) &&
    [climb, other].some((either) => precisionOf(either) !== 'day') &&
    (date.startsWith(knownDate(other)) || knownDate(other).startsWith(date));
  if (others.some(mayBeLater)) return { climb, claim: 'among_latest' };
  return { climb, claim: others.some(isUndated) ? 'latest_dated' : 'latest' };
}
