import { cleanNotes } from '../climb.js';
import { dayParts } from '../days.js';
import { hasContent, splitIntoCells } from './cells.js';
import { findColumns, headerAmong } from './columns.js';
import { saysNotYet, withoutMarks } from './marks.js';
import { readLine } from './read_line.js';
import { readRow } from './read_row.js';
import { climbDateOf, inYear, lacksYear, NO_DATE } from './written_dates.js';

export const ROWS_LIMIT = 5000;
// Titles and headings are not climbs, so a list is refused unread only when it is well over the limit.
const LINES_LIMIT = ROWS_LIMIT + 200;

const TOO_LONG = { entries: [], isTooLong: true };

/** Every claim in the text, each with the `source` that it was read from. Null as soon as there are too many. */
function readClaims({ rows, delimiter }, header, columns, thisYear) {
  const headerText = header?.join();
  const titleRows = rows.indexOf(header);
  let lastNumber;

  function claimsOf(cells, at) {
    if (cells.join() === headerText) return [];
    const source = cells
      .filter(hasContent)
      .join(delimiter === '\t' ? ' · ' : `${delimiter} `)
      .trim();
    // More commas than headings: the writer did not quote them, so the columns can't be trusted.
    const overflows = delimiter !== '\t' && cells.slice(header?.length ?? Infinity).some(hasContent);
    const inColumns = columns && at > titleRows && !overflows && readRow(cells, columns, thisYear);
    if (inColumns) return inColumns.map((claim) => Object.assign(claim, { source }));

    const line = cells.join(delimiter);
    const { text, mark, number } = withoutMarks(line, lastNumber);
    lastNumber = number ?? lastNumber;
    const indent = delimiter ? 0 : line.search(/\S/);
    // Its peak's cell is empty, so a name in another cell may be anything.
    const doubt = header && inColumns === null && cells.filter(hasContent).length > 1 && { isSure: false };
    return readLine(text, { thisYear }).map((claim) =>
      Object.assign(claim, doubt, { source, mark: saysNotYet(claim.notes) ? 'open' : mark, indent }),
    );
  }

  const claims = [];
  let climbs = 0;
  for (const [at, cells] of rows.entries()) {
    for (const claim of claimsOf(cells, at)) {
      claims.push(claim);
      climbs += Math.max(1, claim.dates.length);
    }
    if (climbs > LINES_LIMIT) return null;
  }
  return claims;
}

const isDateAlone = (claim) => claim?.name === '' && claim.dates.length > 0 && (!claim.notes || claim.dates[0].isRough);
const hasPeak = (claim) => claim.peaks.length > 0;

/** Gives a climb the lines under it that are its date or, indented, its notes. */
function joinFollowingLines(claims) {
  const dated = claims.map(isDateAlone);
  const named = claims.map(hasPeak);
  const datesFollow = dated.indexOf(true) > named.indexOf(true) && dated.lastIndexOf(true) > named.lastIndexOf(true);
  const joined = [];
  for (const claim of claims) {
    const above = joined.at(-1);
    const isIndented = claim.indent > above?.indent && above.isSure && !hasPeak(claim);
    const isItsDate =
      isDateAlone(claim) && (datesFollow || isIndented) && (above?.isOpenToDates || above?.dates.length === 0);
    if (!isItsDate && !isIndented) {
      joined.push(claim);
      continue;
    }
    const notes = [above.notes, isItsDate ? claim.notes : claim.source].filter(Boolean).join('\n');
    const dates = isItsDate && {
      dates: [...above.dates, ...claim.dates],
      remark: claim.remark ?? above.remark,
      isOpenToDates: true,
    };
    joined[joined.length - 1] = { ...above, ...dates, notes };
  }
  return { joined, datesFollow };
}

/** A date on a line of its own dates the climbs under it, and "To do" holds them back. */
function applyHeadings({ joined, datesFollow }) {
  const hasYear = (claim) => claim.dates.some(({ year }) => year);
  // Below climbs that carry their own years, a lone date is more likely a row that lacks its peak.
  const hasHeadings =
    !datesFollow && isDateAlone(joined.find((claim) => hasYear(claim) && (hasPeak(claim) || isDateAlone(claim))));
  let heading, isToDo;
  return joined.flatMap((claim, at) => {
    const [date] = claim.dates;
    if (isDateAlone(claim) && hasHeadings && !date.isRange && (date.year ?? heading) && at < joined.length - 1) {
      [heading, isToDo] = [{ ...date, year: date.year ?? heading.year }, false];
      return [];
    }
    const isMountainHeading = claim.remark?.code === 'mountain' && !date && !claim.notes && joined[at + 1]?.isSure;
    if (isMountainHeading) return { ...claim, peaks: [], remark: undefined };
    if (!hasPeak(claim)) {
      // "Trips in 2019" may be a heading too. We can't tell, so the one before it no longer holds.
      if (/\d{4}/.test(claim.source) && !claim.source.includes(heading?.year)) heading = undefined;
      if (saysNotYet(claim.name)) [heading, isToDo] = [undefined, true];
    }
    if (!heading && !isToDo) return claim;
    const mark = claim.mark ?? (isToDo && !date ? 'open' : undefined);
    const underHeading = (one) => inYear(one, heading?.year);
    return {
      ...claim,
      mark,
      dates: date || !heading || claim.remark?.code === 'unread_date' ? claim.dates.map(underHeading) : [heading],
    };
  });
}

/** For each mark between the numbers, the order that the list shows, if it shows just one. Dots mean day first. */
function settleOrders(dates) {
  const shows = (mark, order) => dates.some((date) => date.mark === mark && date.order === order);
  function orderOf(mark) {
    const [dayFirst, monthFirst] = [mark === '.' || shows(mark, 'day_first'), shows(mark, 'month_first')];
    if (dayFirst !== monthFirst) return dayFirst ? 'day_first' : 'month_first';
  }
  return Object.fromEntries(['.', '/', '-'].map((mark) => [mark, orderOf(mark)]));
}

function dateFields(date, orders) {
  const asWritten = climbDateOf(date);
  if (!asWritten) return { date: NO_DATE, impossibleDate: date.text };
  if (!date.swappable || !date.year || orders[date.mark] === 'day_first') return { date: asWritten };
  const swapped = climbDateOf({ ...date, day: date.month, month: date.day });
  if (orders[date.mark] === 'month_first') return { date: swapped };
  return { date: NO_DATE, readings: { text: date.text, day_first: asWritten, month_first: swapped } };
}

function toEntries(claims) {
  const orders = settleOrders(claims.flatMap(({ dates }) => dates));
  const usesTicks = claims.some(({ mark }) => mark === 'done');
  const counts = new Map();
  return claims.flatMap(({ source, name, peaks, isSure, dates, notes, remark, mark }) =>
    (dates.length > 0 ? dates : [{}]).map((date) => {
      counts.set(source, (counts.get(source) ?? 0) + 1);
      const isUnread = date.text && lacksYear(date);
      return {
        // By text, not by place, so that a correction outlives a change to another line.
        key: `${counts.get(source)} ${source}`,
        source,
        name,
        peakId: isSure ? peaks[0].id : null,
        choices: peaks.map(({ id }) => id),
        ...dateFields(date, orders),
        notes: cleanNotes(isUnread && !notes.includes(date.text) ? `${date.text}\n${notes}` : notes),
        remark: isUnread ? { code: 'unread_date', text: date.text } : remark,
        isUnclimbed: mark === 'open' || (usesTicks && !mark && dates.length === 0),
      };
    }),
  );
}

/**
 * Reads a pasted list into `entries`, one for each climb and for each line that is none. An entry has a `peakId` only
 * if the text leaves no doubt, and else the `choices` that it may mean. `isExport` tells our own CSV from other lists.
 */
export function readList(text, today) {
  const table = splitIntoCells(text);
  if (table.rows.length > LINES_LIMIT) return TOO_LONG;
  const thisYear = dayParts(today).year;
  const header = table.delimiter && headerAmong(table.rows);
  const columns = table.delimiter && findColumns(table.rows, header, thisYear);
  const claims = readClaims(table, header, columns, thisYear);
  if (!claims) return TOO_LONG;
  const entries = toEntries(applyHeadings(joinFollowingLines(claims)));
  const titles = Math.max(
    0,
    entries.findIndex(({ choices }) => choices.length > 0),
  );
  if (entries.length - titles > ROWS_LIMIT) return TOO_LONG;
  return { entries, isExport: Boolean(columns?.some(({ role }) => role === 'precision')) };
}
