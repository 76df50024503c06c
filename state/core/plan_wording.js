import { dayBefore, dayParts } from '../../rules/days.js';

/** Bulgarian writes a weekday with a capital only where it begins a line. */
export const capitalised = (text) => text[0].toUpperCase() + text.slice(1);

export const weekdayName = (day, { weekday }) => capitalised(weekday(day));

/** For a text that leaves the phone, and may be read on any day. */
export const fullDayName = (day, wording) => `${wording.weekday(day)}, ${wording.day(day)}`;

/** "Saturday, 9 January", with the year when that is not this one. */
export function dayName(day, today, wording) {
  const { year, month, date } = dayParts(day);
  if (year !== dayParts(today).year) return fullDayName(day, wording);
  return `${wording.weekday(day)}, ${date} ${wording.monthName(month)}`;
}

export function shortDate(day, { monthName }) {
  const { month, date } = dayParts(day);
  return `${date} ${monthName(month).slice(0, 3)}`;
}

/** "today", "tomorrow" or "yesterday", and nothing for any other day. */
export function nearness(day, today, { t }) {
  if (day === today) return t('plans.today');
  if (day === dayBefore(today)) return t('plans.yesterday');
  return dayBefore(day) === today ? t('plans.tomorrow') : null;
}
