import { findPeak } from './catalogue.js';
import { precisionOf, PRECISIONS, standInDay } from './climb_date.js';
import { FIRST_DAY, isDay } from './days.js';

export const NOTES_LIMIT = 2000;
export const CLIMBS_LIMIT = 50000;

const SUSPECT = /[\0\uD800-\uDFFF]/;
const SURROGATES = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g;

/** Trims, and replaces what a database cannot hold: NUL, and half of an emoji. */
export function cleanNotes(notes) {
  if (!SUSPECT.test(notes)) return notes.trim();
  return notes
    .replaceAll('\0', '')
    .replace(SURROGATES, (units) => (units.length === 2 ? units : '\uFFFD'))
    .trim();
}

export const notesLength = (notes) => Array.from(cleanNotes(notes)).length;

export function dayProblem(day, lastDay) {
  if (!isDay(day)) return 'invalid_day';
  if (day < FIRST_DAY) return 'day_too_early';
  return day > lastDay ? 'future_day' : null;
}

export function notesProblem(notes) {
  return notes.length > NOTES_LIMIT && notesLength(notes) > NOTES_LIMIT ? 'notes_too_long' : null;
}

/** The code of the first thing wrong with a climb, or null. */
export function climbProblem(climb, lastDay) {
  const { peak_id, climbed_on, notes, deleted } = climb;
  const precision = precisionOf(climb);
  if (!findPeak(peak_id)) return 'unknown_peak';
  if (!PRECISIONS.includes(precision)) return 'invalid_precision';
  // A climb that was refused for its date must still be deletable.
  if (deleted) return isDay(climbed_on) ? null : 'invalid_day';
  const standInProblem = climbed_on === standInDay(climbed_on, precision) ? null : 'invalid_precision';
  return dayProblem(climbed_on, lastDay) ?? standInProblem ?? notesProblem(notes);
}

/** A climb logged further east can be "tomorrow" here; its notes must stay editable. */
export function lastAllowedDay(today, stored) {
  return stored && stored.sync_state !== 'conflict' && stored.climbed_on > today ? stored.climbed_on : today;
}
