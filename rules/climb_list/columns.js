import { fold } from '../folding.js';
import { FILLERS } from '../peak_words.js';

import { cutIntoPieces, settleFigures } from './pieces.js';

const TITLE_ROWS = 10;
const SAMPLE_ROWS = 200;

/** The first role that one of a heading's words has.   */
const ROLE_WORDS = Object.entries({
  precision: 'precision точност',
  notes:
    'notes note comment comments remarks description бележки бележка коментар коментари описание забележка забележки',
  height: 'height elevation altitude elev височина надморска',

  date: 'date dates when дата дати кога',
  year: 'year година',
  month: 'month месец',
  day: 'day ден',
  number: 'no nr n number id номер',
  peak: 'peak peaks summit name връх върхове върха име първенец',
  place: 'mountain range region province планина масив област район',
  done: 'climbed done status изкачен изкачени статус',
}).map(([role, words]) => [role, fold(words).split(' ')]);

function roleOf(heading) {
  if (/^[#№]/.test(heading.trim())) return 'number';
  const words = fold(heading.replace(/([a-z])([A-Z])/g, '$1 $2')).split(' ');
  if (words.length > 4) return undefined;
  const [role, known] = ROLE_WORDS.find(([, known]) => words.some((word) => known.includes(word))) ?? [];
  // These two columns are not kept, so "Elevation gain" and "Number of people" must not pass for them.
  const saysMore =
    ['height', 'number'].includes(role) && words.some((word) => !known.includes(word) && !FILLERS.has(word));
  return saysMore ? undefined : role;
}

const namesPeak = (cell) =>
  cutIntoPieces(cell.slice(0, 100)).some(({ kind, doubtful }) => kind === 'name' && !doubtful);

/** How many kinds of column a row would name, as a header. */
export const headerStrength = (cells) => new Set(cells?.map(roleOf).filter(Boolean)).size;

function isHeader(cells) {
  const isTelling =
    headerStrength(cells) > 1 ||
    (cells.filter(Boolean).length > 1 && cells.some((cell) => ['peak', 'date'].includes(roleOf(cell))));
  return isTelling && cells.every((cell) => cell.length < 60 && !/\d{4}/.test(cell));
}

export function headerAmong(rows) {
  const top = rows.slice(0, TITLE_ROWS);
  const firstClimb = top.findIndex((cells) => cells.some(namesPeak));
  // The last, as a title can look like a header too.
  return (firstClimb < 0 ? top : top.slice(0, firstClimb)).filter(isHeader).at(-1);
}

/** The column in which `score` adds up highest, or -1 if it gives nothing anywhere. */
function bestColumn(rows, columns, score) {
  const totals = columns.map((at) => rows.reduce((sum, cells) => sum + score(cells[at] ?? '', cells), 0));
  return Math.max(...totals) > 0 ? columns[totals.indexOf(Math.max(...totals))] : -1;
}

function isCounter(rows, at) {
  const numbers = rows
    .filter((cells) => cells.length > 1)
    .map((cells) => /^\s*(\d{1,3})[.)]?\s*$/.exec(cells[at] ?? '')?.[1]);
  return (
    numbers.filter((number, row) => number && (row === 0 || Number(number) > numbers[row - 1])).length * 2 >
    numbers.length
  );
}

/** Each column as `{ role, label }`: by its heading where there is one, and else by what its cells hold. */
export function findColumns(allRows, header, thisYear) {
  const rows = allRows.slice(allRows.indexOf(header) + 1).slice(0, SAMPLE_ROWS);
  const width = Math.max(header?.length ?? 0, ...rows.map((cells) => cells.length));
  const columns = Array.from({ length: width }, (_, at) => ({
    label: header?.[at]?.trim(),
    role: roleOf(header?.[at] ?? ''),
  }));
  const having = (...roles) => columns.flatMap(({ role }, at) => (roles.includes(role) ? at : []));
  function assign(role, chosen) {
    for (const at of having(role)) columns[at].role = undefined;
    if (chosen >= 0) columns[chosen].role = role;
  }

  const firstName = (cell) => cutIntoPieces(cell.slice(0, 100), thisYear).find(({ kind }) => kind === 'name');
  const nameScore = (cell) => ({ name: 10, alias: 3, mountain: 1 })[firstName(cell)?.hits[0].by] ?? 0;
  const headed = having('peak');
  const peakAt = Math.max(
    headed[0] ?? -1,
    bestColumn(rows, headed.length > 0 ? headed : having(undefined, 'place'), nameScore),
  );
  assign('peak', peakAt);

  function dateScore(cell, cells) {
    const peaks = firstName(cells[peakAt] ?? '')?.hits.map(({ peak }) => peak) ?? [];
    const pieces = cell.length < 60 ? settleFigures(cell, cutIntoPieces(cell, thisYear), peaks, thisYear) : [];
    const isTime = ({ text }) => /^t?[\d\s.]+(?:z|[ap]m|ч\.?)?$/i.test(text);
    if (pieces[0]?.kind !== 'date' || !pieces.every((piece) => piece.kind === 'date' || isTime(piece)))
      return pieces[0]?.metres ? -1 : 0;
    return pieces[0].month ? 2 : 1;
  }
  // A column headed "Day" that has no "Month" beside it holds whole dates, or weekdays.
  if (having('month').length === 0) assign('day', -1);
  const dated =
    having('date')[0] ?? (having('year').length > 0 ? -1 : bestColumn(rows, having(undefined, 'done'), dateScore));
  assign('date', dated);

  const counter = having(undefined).find((at) => !columns[at].label && isCounter(rows, at));
  if (counter <= 1) columns[counter].role = 'number';
  return columns;
}
