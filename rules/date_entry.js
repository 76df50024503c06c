import { knownDate, precisionOf, standInDay } from './climb_date.js';
import { FIRST_DAY, isDay } from './days.js';

// A date that is still being entered keeps its parts in `climbed_on`, with gaps for the rest: `2010--` or `20-08-`.
// That is no day, so it fails every date check and cannot be saved.

const PARTS_NEEDED = { day: 3, month: 2, year: 1, unknown: 0 };

/** The year, month and day that the hiker gave, each as text. A stand-in is never among them. */
export function enteredParts(date) {
  const [year = '', month = '', day = ''] = (isDay(date.climbed_on) ? knownDate(date) : date.climbed_on).split('-');
  return [year, month, day];
}

export function dateFromParts(parts, date_precision) {
  const given = parts.slice(0, PARTS_NEEDED[date_precision]);
  const padded = FIRST_DAY.split('-')
    .map((standIn, index) => given[index] ?? standIn)
    .join('-');
  const climbed_on = isDay(padded) ? standInDay(padded, date_precision) : parts.join('-');
  return { climbed_on, date_precision };
}

/**
 * Changes a date's precision. It returns the new `date`, and the `parts` to pass as `earlier` next time: they fill a
 * finer date again as long as they describe the same time. Any other part is left for the hiker to give.
 */
export function withPrecision(date, precision, { earlier, today }) {
  const entered = enteredParts(date);
  const isDayEntry = precisionOf(date) === 'day';
  const agrees = entered.every((part, index) => part === '' || part === earlier[index]);
  const parts = agrees && !isDayEntry ? earlier : entered;
  // Today is only where a form starts. Its month would follow the hiker into any year that they type.
  const isUnchosen = precision === 'month' && parts.join('-') === today;
  return { date: dateFromParts(isUnchosen ? [parts[0], '', ''] : parts, precision), parts };
}

/** Where a calendar opens for a day that is not wholly known. */
export function nearestDay([year, month, day], today) {
  return [`${year}-${month}-${day}`, `${year}-${month}-01`, `${year}-01-01`].find(isDay) ?? today;
}

export const dateOf = (climb) => ({ climbed_on: climb.climbed_on, date_precision: precisionOf(climb) });

export const isSameDate = (a, b) => a.climbed_on === b.climbed_on && precisionOf(a) === precisionOf(b);
