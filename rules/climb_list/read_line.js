import { describedBy } from './name_lookup.js';
import { cutIntoPieces, isAboutAsHigh, settleFigures, startsWithLink, textBeside } from './pieces.js';
import { monthNumber } from './written_dates.js';

// What one line says is a list of claims: `{ name, peaks, isSure, dates, notes, remark }`. `peaks` are the peaks that
// `name` may mean. A `remark`, `{ code, text }`, is something about the reading that the hiker should look at.

const LONGEST_SCAN = 2000;
const NOT_THE_DAY = /(?:since|from|until|before|after|(?<![а-я])(?:от|до|преди|след))$/i;
const CAPITAL = /^[^a-zа-я\d]*[A-ZА-Я]|^(?:вр|х)\./;

export const SAYS_NO_DATE =
  /^(?:[-–—?]*|n\/?a|(?:date )?unknown|no date|don['’]?t (?:remember|know)|не (?:помня|знам)|неизвестна(?: дата)?|без дата)$/i;

const isName = (piece) => piece?.kind === 'name';
const isOwnName = (piece) => isName(piece) && piece.hits[0].by === 'name' && !piece.doubtful;
const isDate = (piece) => piece?.kind === 'date';
const mayBeDate = (piece) => isDate(piece) || (piece?.kind === 'number' && piece.value >= 1900 && piece.value < 2100);
const isAnd = (piece) => /^(?:and|и)$/i.test(piece.text);
const isWords = (piece) => piece?.kind === 'words' && !isAnd(piece);
const peaksOf = (hits) => hits.map(({ peak }) => peak);

/** Cuts "Musala 2003, Vihren 2005" between the climbs. */
function splitClimbs(pieces) {
  const groups = [[]];
  const marks = pieces.filter((piece) => isOwnName(piece) || mayBeDate(piece) || piece.kind === 'words');
  const [opens, closes] = mayBeDate(marks[0]) ? [mayBeDate, isOwnName] : [isOwnName, mayBeDate];
  for (const piece of pieces) {
    const group = groups.at(-1);
    const startsClimb =
      opens(piece) && group.some(opens) && group.some(closes) && closes(marks[marks.indexOf(piece) + 1]);
    if (startsClimb) groups.push([piece]);
    else group.push(piece);
  }
  return groups;
}

/** The names that stand side by side from the first, as in "Ruy and Lyubash". A mountain counts only if it is alone. */
function climbedNames(pieces) {
  const first = pieces.find(isOwnName) ?? pieces.find(isName);
  const names = first ? [first] : [];
  for (const piece of first ? pieces.slice(pieces.indexOf(first) + 1) : []) {
    if (piece.kind === 'words' || isDate(piece)) break;
    if (isOwnName(piece) && !names.some(({ hits }) => hits[0].peak === piece.hits[0].peak)) names.push(piece);
  }
  return names;
}

/** The dates of the climb, as against those that its notes mention. */
function chooseDates(line, pieces) {
  const touch = (a, b) => a && b && line.slice(a.end, b.start).trim() === '';
  const hasName = pieces.some(isName);
  const climbDates = [];
  let inWords;
  pieces.forEach((piece, at) => {
    if (!isDate(piece)) return;
    const [before, after] = [pieces[at - 1], pieces[at + 1]];
    // With no name in the line, its first words stand for one.
    const follows = isWords(before) && touch(before, piece) && (at > 1 || hasName);
    const leads = isWords(after) && touch(piece, after);
    if (follows) {
      const isBesideName = isName(pieces[at - 2]) && touch(pieces[at - 2], before);
      if ((piece.day || isBesideName || at === 1) && piece.year && !NOT_THE_DAY.test(before.text)) inWords ??= piece;
    } else if (climbDates.length > 0) {
      if (
        !leads &&
        piece.year &&
        pieces.slice(pieces.indexOf(climbDates.at(-1)), at).every((one) => isDate(one) || isAnd(one))
      )
        climbDates.push(piece);
    } else if (leads && piece.isBare && at > 0 && !touch(before, piece) && !startsWithLink(after.text)) {
      inWords ??= piece;
    } else climbDates.push(piece);
  });
  return climbDates.length > 0 || !inWords ? climbDates : [{ ...inWords, isInWords: true }];
}

/** A month alone is a date only where it is a whole piece, and counts only under a year's heading. */
function withLoneMonth(piece) {
  const month =
    piece.kind === 'words' && /^\D{3,}$/.test(piece.text) && !/^[ivx]+$/i.test(piece.text) && monthNumber(piece.text);
  return month ? { ...piece, kind: 'date', month } : piece;
}

/** The dates in a line, the pieces that they use up, and what to tell the hiker. */
export function readDates(line, allPieces) {
  const hasDate = allPieces.some(isDate);
  const pieces = hasDate ? allPieces : allPieces.map(withLoneMonth);
  const dates = chooseDates(line, pieces);
  const saysMore = (date) => date.isRange || date.isRough || date.isInWords;
  const between = pieces.filter(
    (piece) => !isDate(piece) && piece.start > dates[0]?.start && piece.end < dates.at(-1).end,
  );
  const read = [
    ...dates.filter((date) => !saysMore(date)),
    ...between,
    ...pieces.filter(({ text }) => SAYS_NO_DATE.test(text)),
  ];

  const loose = dates.find((date) => date.isRange || date.isInWords || date.doubtful);
  const height = pieces.find((piece) => piece.mayBeYear);
  const unread = pieces.find(mayBeDate);
  const remark =
    (loose && { code: loose.isRange ? 'date_range' : 'loose_date', text: loose.text }) ||
    (dates.length === 0 && height && { code: 'height_not_year', text: height.text }) ||
    (dates.length === 0 && unread && { code: 'unread_date', text: unread.text });
  return { dates, read, remark: remark || undefined };
}

/** Narrows a name down by what stands beside it. Returns the peaks, and the pieces that only said more of them. */
function identify(name, pieces) {
  let peaks = peaksOf(name.hits);
  const read = [name];
  for (const piece of pieces) {
    if (piece === name || piece.doubtful || isDate(piece)) continue;
    const fitting =
      piece.kind === 'height'
        ? peaks.filter((peak) => isAboutAsHigh(piece.metres, peak))
        : describedBy(piece.text, name.text, peaks);
    if (fitting.length === 0) continue;
    peaks = fitting;
    read.push(piece);
  }
  return { name, peaks, read };
}

function isSureOf(name, peaks, unread, hasDate) {
  const { by } = name.hits.find(({ peak }) => peak === peaks[0]);
  if (peaks.length > 1 || name.doubtful) return false;
  // "Rila, Malyovitsa, 2010" is not Musala, and neither is the heading "Rila".
  if (by === 'mountain') return hasDate && unread.length === 0;
  const otherNames = unread.filter((piece) => CAPITAL.test(piece.text) && !startsWithLink(piece.text));
  // Before the name, it may be the peak that was climbed: "Malyovitsa, 2010, Bogdan".
  if (otherNames.some((piece) => by === 'alias' || piece.start < name.start)) return false;
  // Other mountains have a Cherni Vrah too.
  return !unread.some((piece) => isName(piece) && !piece.doubtful && piece.hits[0].by === 'mountain');
}

function readClimb(line, cut, { thisYear, isDated }) {
  const named = cut.filter(isName).flatMap(({ hits }) => peaksOf(hits));
  const pieces = settleFigures(line, cut, named, thisYear);
  const { dates, read: datePieces, remark } = readDates(line, pieces);
  const names = climbedNames(pieces);
  if (names.length === 0) {
    const name = pieces.find(
      (piece) => piece.kind === 'words' && !datePieces.some(({ start }) => start === piece.start),
    );
    return [
      {
        name: name?.text ?? '',
        peaks: [],
        dates,
        notes: textBeside(line, [...datePieces, ...(name ? [name] : [])]),
        remark,
      },
    ];
  }

  const found = names.map((name) => identify(name, pieces));
  const read = [...new Set([...datePieces, ...found.flatMap((one) => one.read)])];
  const unread = pieces.filter(
    (piece) => (piece.kind === 'words' || isName(piece)) && !read.some(({ start }) => start === piece.start),
  );
  const otherPeak = unread.find(isOwnName);
  const notes = textBeside(line, read);
  return found.map(({ name, peaks }) => ({
    name: name.text,
    peaks,
    isSure: isSureOf(name, peaks, unread, isDated || dates.length > 0),
    dates,
    notes,
    remark:
      remark ??
      (otherPeak && { code: 'other_peak', text: otherPeak.text }) ??
      (name.hits[0].by === 'mountain' ? { code: 'mountain', text: name.text } : undefined),
  }));
}

/** `isDated` says that the date stands elsewhere, as in another column. */
export function readLine(line, { thisYear, isDated }) {
  const groups = splitClimbs(cutIntoPieces(line.slice(0, LONGEST_SCAN), thisYear));
  if (groups.length === 1) return readClimb(line, groups[0], { thisYear, isDated });
  return groups.flatMap((pieces, at) => {
    const from = at === 0 ? 0 : pieces[0].start;
    const climbText = line.slice(from, groups[at + 1]?.[0].start).replace(/[,;] ?$/, '');
    const shifted = pieces.map((piece) => ({ ...piece, start: piece.start - from, end: piece.end - from }));
    return readClimb(climbText, shifted, { thisYear, isDated });
  });
}
