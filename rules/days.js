// A day is the text YYYY-MM-DD. It never passes through UTC, so it reads the same in every time zone.

export const FIRST_DAY = '1900-01-01';

const EARLIEST_ZONE_MS = 14 * 60 * 60 * 1000;

const DAY_PATTERN = '\\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\\d|3[01])';
const DAY = new RegExp(`^${DAY_PATTERN}$`);
const TIMESTAMP = new RegExp(`^${DAY_PATTERN}T(?:[01]\\d|2[0-3]):[0-5]\\d:[0-5]\\d\\.\\d{3}Z$`);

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

/** Every stored row is checked at launch, so only a month's last days pay for a Date, which would roll them over. */
function isInItsMonth(text) {
  const date = Number(text[8]) * 10 + Number(text[9]);
  return date <= 28 || new Date(`${text.slice(0, 10)}T00:00:00.000Z`).getUTCDate() === date;
}

export const isDay = (text) => DAY.test(text) && isInItsMonth(text);

export const isTimestamp = (text) => TIMESTAMP.test(text) && isInItsMonth(text);
