import { describedBy, peaksNamed } from './name_lookup.js';
import { unguardCell } from './cell_guard.js';
import { markOfCell } from './marks.js';
import { cutIntoPieces, isAboutAsHigh, settleFigures, textBeside } from './pieces.js';
import { readDates, readLine, SAYS_NO_DATE } from './read_line.js';
import { inYear, monthNumber } from './written_dates.js';

const SPREADSHEET_EPOCH = Date.UTC(1899, 11, 30);
const DAY_MS = 24 * 60 * 60 * 1000;
const [MONTH_WORDS, YEAR_WORDS] = [
  ['month', 'месец'],
  ['year', 'година'],
];

/** A date cell that has lost its format shows the spreadsheet's count of days. */
function readDayCount(text) {
  const [year, month, day] = new Date(SPREADSHEET_EPOCH + text * DAY_MS).toISOString().split(/\D/).map(Number);
  return { dates: [{ year, month, day, text }], remark: { code: 'loose_date', text } };
}

function readDateCell(text, thisYear) {
  if (SAYS_NO_DATE.test(text)) return { dates: [] };
  if (/^\d{5}$/.test(text)) return readDayCount(text);
  const { dates, read, remark } = readDates(text, settleFigures(text, cutIntoPieces(text, thisYear), [], thisYear));
  const rest = textBeside(text, read);
  return { dates, rest, remark: remark ?? (dates.length === 0 && rest ? { code: 'unread_date', text } : undefined) };
}

/** A spreadsheet turns our `2010-08` into the first of August, in its own order. The precision column undoes that. */
function atPrecision(date, precision) {
  const { year, text } = date;
  if (YEAR_WORDS.includes(precision)) return { year, text };
  if (!MONTH_WORDS.includes(precision)) return date;
  return { year, text, month: date.swappable && date.month === 1 ? date.day : date.month };
}

function readDateCells(cellOf, thisYear) {
  const [date, year, month, day] = ['date', 'year', 'month', 'day'].map(cellOf);
  const isNumeric = month && monthNumber(month) && /^\d{4}$/.test(year) && /^\d{0,2}$/.test(day);
  const inParts = isNumeric
    ? [year, String(monthNumber(month)).padStart(2, '0'), day].filter(Boolean).join('-')
    : [day, month, year].join(' ').trim();
  const { dates, rest, remark } = readDateCell(date || inParts, thisYear);
  const precision = cellOf('precision').toLowerCase();
  return {
    dates: dates.map((one) => atPrecision(inYear(one, Number(year) || undefined), precision)),
    rest,
    remark: MONTH_WORDS.includes(precision) && dates.length > 0 ? undefined : remark,
  };
}

const READ_ELSEWHERE = ['peak', 'date', 'year', 'month', 'day', 'precision', 'number', 'notes'];

// A spreadsheet may group a height's thousands or give it decimals, which it never does to a year.
const FORMATTED_NUMBER = /^(\d[\s,.']?\d{3}|\d{3})(?:[.,]\d\d?)?$/;

/** The height or date that is the whole of a cell. */
function figureIn({ role, text }, peaks, thisYear) {
  if (text.length > 20 || !/\d/.test(text)) return undefined;
  const number = (role === 'height' || /\D/.test(text)) && FORMATTED_NUMBER.exec(text);
  if (number) return { metres: Number(number[1].replace(/\D/, '')) };
  const pieces = settleFigures(text, cutIntoPieces(text, thisYear), peaks, thisYear);
  return pieces.length === 1 ? pieces[0] : undefined;
}

/** Holds a claim against the row's other cells. What they say of the peak narrows it, and the rest joins the notes. */
function weighOtherCells(claim, others, thisYear) {
  let { peaks, isSure, remark } = claim;
  const notes = [claim.notes];
  for (const cell of others) {
    const { role, label, text } = cell;
    const figure = figureIn(cell, peaks, thisYear);
    const mayBeDate = !label && claim.dates.length === 0;
    const fitting = figure?.metres
      ? peaks.filter((peak) => isAboutAsHigh(figure.metres, peak))
      : describedBy(text, claim.name, peaks);
    if (fitting.length > 0) {
      if (peaks.length > 1 && fitting.length === 1) isSure = true;
      peaks = fitting;
      if (figure?.mayBeYear && mayBeDate) remark ??= { code: 'height_not_year', text };
      continue;
    }
    const by = peaksNamed(text)[0]?.by;
    if ((role === 'height' && figure?.metres) || by === 'mountain') isSure = false;
    if (by === 'name' && !label) remark ??= { code: 'other_peak', text };
    if (figure?.kind === 'date' && mayBeDate) remark ??= { code: 'unread_date', text };
    notes.push(label ? `${label}: ${text}` : text);
  }
  return { peaks, isSure, remark, notes: notes.filter(Boolean).join('\n') };
}

const markOf = ({ text, role, label }) => (role === 'done' || !label ? markOfCell(text, role === 'done') : undefined);

/** The claims of one row of a table, or null if the row does not follow the columns, as a title does not. */
export function readRow(cells, columns, thisYear) {
  const filled = cells
    .map((cell, at) => ({ role: columns[at]?.role, label: columns[at]?.label, text: cell.trim() }))
    .filter(({ text }) => text !== '');
  const cellOf = (wanted) => filled.find(({ role }) => role === wanted)?.text ?? '';
  const { dates, rest, remark } = readDateCells(cellOf, thisYear);
  const claims = readLine(cellOf('peak'), { thisYear, isDated: dates.length > 0 });
  if (!claims[0].name) return null;

  const notes = filled.filter(({ role }) => role === 'notes').map(({ text }) => unguardCell(text));
  const unread = filled.filter(({ role }) => !READ_ELSEWHERE.includes(role));
  const others = unread.filter((cell) => !markOf(cell));
  for (const claim of claims) {
    const outranked = dates.length > 0 ? claim.dates.map(({ text }) => text) : [];
    claim.notes = [...notes, claim.notes, ...outranked, rest].filter(Boolean).join('\n');
    if (dates.length > 0) claim.dates = dates;
    claim.remark = remark ?? claim.remark;
    claim.mark = unread.map(markOf).find(Boolean);
    Object.assign(claim, weighOtherCells(claim, others, thisYear));
  }
  return claims;
}
