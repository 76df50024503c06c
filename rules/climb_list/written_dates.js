import { isExists } from 'date-fns/isExists';
import { bg } from 'date-fns/locale/bg';
import { enGB } from 'date-fns/locale/en-GB';
import { FIRST_DAY } from '../days.js';
import { fold } from '../folding.js';

// Dates and heights as people write them. A written date is `{ text, year, month, day }`, with only the parts it gives.

const ROMAN_MONTHS = 'i ii iii iv v vi vii viii ix x xi xii'.split(' ');
const SHORTEST_MONTH = 3;

/** Each month's name in English, Bulgarian and Bulgarian in Latin letters, and every way to cut it short. */
const MONTHS = new Map(
  ROMAN_MONTHS.flatMap((_, index) => {
    const [english, bulgarian] = [enGB, bg].map(({ localize }) => localize.month(index, { width: 'wide' }));
    return [english.toLowerCase(), bulgarian, fold(bulgarian).replace(/^i/, 'y')].flatMap((name) =>
      [...name.slice(SHORTEST_MONTH - 1)].map((_, extra) => [name.slice(0, SHORTEST_MONTH + extra), index + 1]),
    );
  }),
);

const LETTER = '[a-zа-я]';
const PARTS = {
  DAY: '(?<day>\\d\\d?)',
  NTH: '(?:st|nd|rd|th|-?[вртм]и)?',
  UNTIL: '(?: ?[-–] ?(?<lastDay>\\d\\d?))?',
  NUMBER: '(?<month>\\d\\d?)',
  NAME: `(?<month>${[...MONTHS.keys()].join('|')})(?!${LETTER})`,
  // A Bulgarian keyboard has Cyrillic lookalikes for I and X.
  ROMAN: '(?<month>[ivxіх]{1,4})',
  YEAR: '(?<year>[12]\\d{3})',
  SHORT: `(?<year>\\d\\d)(?!:| (?!г)${LETTER})`,
  EITHER: '(?<year>[12]\\d{3}|\\d\\d)',
  MIDNIGHT: '(?:[t ]0?0:00(?::00(?:\\.0+)?)?z?| 12:00(?::00)? am)?',
};
const ANY_MONTH = new RegExp(PARTS.NAME, 'i');
const BEFORE = `(?<!\\d[.:/]|\\d|${LETTER}(?=${LETTER}))`;
const YEAR_WORD = `(?<yearWord> ?(?:година|год|г|g)(?!${LETTER})\\.?)?`;
const AFTER = `(?![.:/]?\\d|-те|(?!t\\d)${LETTER})`;

function shape(pattern, traits) {
  const source = pattern.replace(/[A-Z]{3,}/g, (part) => PARTS[part]);
  return { pattern: new RegExp(BEFORE + source + YEAR_WORD + AFTER, 'gi'), traits, hasName: pattern.includes('NAME') };
}

const HEIGHT = `(?<height>\\d[ ,.]?\\d{3}|\\d{3})(?:[.,]\\d\\d?)? ?(?:metres|meters|метра|m|м)\\.?(?: ?(?:н\\. ?в\\.?|a\\.?s\\.?l\\.?))?`;

/** The fullest first. A `doubtful` one has another reading. */
const SHAPES = [
  shape(`(?<!\\d-)${HEIGHT}`),
  shape('YEAR(?<isoMark>[-./])NUMBER\\k<isoMark>DAY(?:MIDNIGHT)'),
  shape('DAY(?<mark>\\. ?|[-/])NUMBER\\k<mark>EITHER(?:MIDNIGHT)'),
  shape('DAY\\.NUMBER\\. YEAR'),
  shape('(?<day>[0-3]\\d),(?<month>[01]\\d),YEAR'),
  shape('DAY (?<month>\\d\\d) (?<year>(?:19|20)\\d\\d)'),
  shape('DAY[-./ ] ?ROMAN[-./ ] ?EITHER'),
  shape('DAY(?:NTH)(?:[-./ ]|\\. | of )?NAME[-.,/ ]{0,3}YEAR'),
  shape("DAY(?:NTH)[-./ ]?NAME[-./ ]{0,2}['’‘]?SHORT"),
  shape('NAME\\.? ?DAY(?:NTH)UNTIL(?:, ?| )YEAR'),
  shape('(?<year>(?:19|20)\\d\\d)(?<month>[01]\\d)(?<day>[0-3]\\d)'),
  shape('NAME(?:[-.,/ ]{0,3}| of | на )(?<year>(?:19|20)\\d\\d)'),
  shape("NAME\\.? ?['’‘](?<year>\\d\\d)"),
  shape('NAME\\.? (?=3[2-9]|[04-9])SHORT'),
  shape('NAME[-.]SHORT', { doubtful: true }),
  shape('(?<year>(?:19|20)\\d\\d) NAME(?! ?\\d)'),
  shape('ROMAN[-./] ?YEAR'),
  shape('(?<month>0?[1-9]|1[0-2])[-./](?<year>(?:19|20)\\d\\d)'),
  shape('(?<year>(?:19|20)\\d\\d)[-./](?<month>0[1-9]|1[0-2])'),
  shape('(?<year>(?:19|20)\\d\\d)(?:/|[-–](?=\\d\\d(?!\\d)))(?:\\d\\d){1,2}', { year: null, isRange: true }),
  shape('DAY(?:NTH)[-. ]?NAME'),
  shape('NAME\\.? DAY(?:NTH)'),
  shape('DAY\\.(?<month>0[1-9]|1[0-2])\\.?'),
  shape('(?<day>[0-3]\\d)(?<mark>/)(?<month>[0-3]\\d)'),
  shape('(?<year>\\d\\d)(?= ?г\\.)', { doubtful: true }),
  shape('DAY\\.ROMAN\\.?'),
  shape("['’‘](?<year>\\d\\d)"),
  shape('(?<number>\\d{3,4})'),
];

export function monthNumber(text) {
  const word = text.toLowerCase().replace(/\.$/, '');
  return MONTHS.get(word) ?? (Number(word) || ROMAN_MONTHS.indexOf(word.replace(/і/g, 'i').replace(/х/g, 'x')) + 1);
}

/** Two digits mean the latest such year that has begun. */
function fullYear(digits, thisYear) {
  return digits.length > 2 ? Number(digits) : thisYear - ((thisYear - Number(digits)) % 100);
}

/** `03/04/2019` is read day first and marked `swappable`. `15/08` and `08/15` each show the writer's `order`. */
function orderFields(day, month, mark) {
  if (day <= 12 && month <= 12) return { mark, swappable: day !== month };
  if (day <= 12) return { mark, day: month, month: day, order: 'month_first' };
  return { mark, order: month <= 12 ? 'day_first' : undefined };
}

function interpret({ height, number, yearWord, year, month, day, lastDay, mark }, thisYear) {
  if (height) return { kind: 'height', metres: Number(height.replace(/\D/g, '')) };
  if (number && !yearWord) return { kind: 'number', value: Number(number) };
  const date = {
    kind: 'date',
    year: (year ?? number) && fullYear(year ?? number, thisYear),
    month: month && monthNumber(month),
    day: day && Number(day),
  };
  if (lastDay) return { ...date, day: undefined, isRange: true };
  return mark ? Object.assign(date, orderFields(date.day, date.month, mark[0])) : date;
}

/** Every date, height and bare `number` in `text`, in order, each with its `start` and `end`. */
export function findFigures(text, thisYear) {
  const figures = [];
  let rest = text.replace(/[\u00a0\u2009\u202f]/g, ' ');
  const namesMonth = ANY_MONTH.test(text);
  for (const { pattern, traits, hasName } of SHAPES) {
    if (!/\d/.test(rest)) break;
    if (hasName && !namesMonth) continue;
    pattern.lastIndex = 0;
    for (let match; (match = pattern.exec(rest));) {
      const [start, end] = [match.index, pattern.lastIndex];
      figures.push(
        Object.assign(interpret(match.groups, thisYear), traits, { start, end, text: text.slice(start, end) }),
      );
      rest = rest.slice(0, start) + '\0'.repeat(end - start) + rest.slice(end);
    }
  }
  return figures.sort((a, b) => a.start - b.start);
}

/** What the two ends of a range have in common, which is all that is known of the day. The year is null if none is. */
export function commonPart(first, last) {
  const isPlain = ({ swappable, mark }) => !swappable || mark === '.';
  if (first.year ? first.year !== last.year : first.month > last.month)
    return { kind: 'date', year: null, isRange: true };
  const sameMonth = first.month === last.month && isPlain(first) && isPlain(last);
  return { kind: 'date', year: last.year, month: sameMonth ? last.month : undefined, isRange: true };
}

export const lacksYear = (date) => date.year === undefined;

export const inYear = (date, year) => (lacksYear(date) ? { ...date, year } : date);

export const NO_DATE = { climbed_on: FIRST_DAY, date_precision: 'unknown' };

/** A written date as a climb's two fields, or null if the calendar has no such day. */
export function climbDateOf({ year, month, day }) {
  if (!year) return NO_DATE;
  if (!isExists(year, (month ?? 1) - 1, day ?? 1)) return null;
  const date_precision = day ? 'day' : month ? 'month' : 'year';
  const digits = [year, month ?? 1, day ?? 1].map((part, at) => String(part).padStart(at ? 2 : 4, '0'));
  return { climbed_on: digits.join('-'), date_precision };
}
