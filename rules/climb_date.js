import { FIRST_DAY } from './days.js';

// A date is only as exact as the hiker remembers it. `climbed_on` is always a full day, and stands in for the rest.

export const PRECISIONS = ['day', 'month', 'year', 'unknown'];

export const precisionOf = (climb) => climb.date_precision ?? 'day';

/** The `climbed_on` that stands for `day` at this precision. */
export function standInDay(day, precision) {
  if (precision === 'unknown') return FIRST_DAY;
  if (precision === 'year') return `${day.slice(0, 4)}-01-01`;
  return precision === 'month' ? `${day.slice(0, 7)}-01` : day;
}

/** What is known of the date, as `2010-08-15`, `2010-08`, `2010` or nothing. */
export const knownDate = (climb) => climb.climbed_on.slice(0, { day: 10, month: 7, year: 4 }[precisionOf(climb)] ?? 0);
