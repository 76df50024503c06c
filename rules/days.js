// A day is the text YYYY-MM-DD. It never passes through UTC, so it reads the same in every time zone.

export const FIRST_DAY = '1900-01-01';

const EARLIEST_ZONE_MS = 14 * 60 * 60 * 1000;

const TIMESTAMP = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/;

const pad = (number, width) => String(number).padStart(width, '0');

export function dayParts(day) {
  const [year, month, date] = day.split('-').map(Number);
  return { year, month, date };
}

export function localDay(moment) {
  const date = new Date(moment);
  return `${pad(date.getFullYear(), 4)}-${pad(date.getMonth() + 1, 2)}-${pad(date.getDate(), 2)}`;
}

export function localTime(moment) {
  const date = new Date(moment);
  return `${pad(date.getHours(), 2)}:${pad(date.getMinutes(), 2)}`;
}

/** Noon, because clock changes and historical offsets can move midnight into another day. */
export function localNoon(day) {
  const { year, month, date } = dayParts(day);
  return new Date(year, month - 1, date, 12);
}

export function dayBefore(day) {
  const noon = localNoon(day);
  return localDay(noon.setDate(noon.getDate() - 1));
}

/** The latest day that has begun anywhere on Earth. */
export const latestDayOnEarth = (now) => timestamp(now + EARLIEST_ZONE_MS).slice(0, 10);

export const timestamp = (milliseconds) => new Date(milliseconds).toISOString();

// Date.parse rolls 30 February over into March, so the day of the month must come back the same.
export function isTimestamp(text) {
  return TIMESTAMP.test(text) && new Date(text).getUTCDate() === Number(text.slice(8, 10));
}

export const isDay = (text) => isTimestamp(`${text}T00:00:00.000Z`);
