import { bg } from 'date-fns/locale/bg';
import { enGB } from 'date-fns/locale/en-GB';
import { mayBeInName, peaksNamed } from './name_lookup.js';
import { commonPart, findFigures, monthNumber } from './written_dates.js';

// A line is cut into pieces: `name`, `date`, `height`, `number` and `words`, each with its `start` and `end`.

const LONGEST_NAME = 6;
const PHRASE = /(?:(?![-−] |(?<= )[-−])[^,;|\t–—:/()[\]→=])+/g;
const WORD = /[^\s-]+/g;
const HAS_CONTENT = /[\da-zа-я]/i;
const AND = /^(?:and|и|&|\+)$/i;

const wordSet = (words) => new RegExp(`^(?:${words.trim().split(/\s+/).join('|')})$`, 'i');
const CLIMBING = wordSet('i we climbed hiked summited did on изкачих(?:ме)? качих(?:ме)? изкачен изкачване бях(?:ме)?');
const LINKING = wordSet(`
  with via from in on by at for the of and again alone solo
  с със от през по в във на за и пак отново сам сама`);
const WEEKDAYS = [enGB, bg].flatMap(({ localize }) =>
  ['wide', 'abbreviated'].flatMap((width) => [0, 1, 2, 3, 4, 5, 6].map((day) => localize.day(day, { width }))),
);
const leadIn = (words) => new RegExp(`(?<![a-zа-я])(?:(?:${words.join('|')}) +)+$`, 'i');
const PREPOSITIONS = ['on', 'in', 'на', 'през', 'м\\.', 'месец'];
const BEFORE_DATE = leadIn(PREPOSITIONS);
const BEFORE_DAY = leadIn([...PREPOSITIONS, ...WEEKDAYS.map((weekday) => `${weekday},?`)]);
const ROUGHLY = new RegExp(
  `(?:~ ?|(?<![a-zа-я])(?:around|about|circa|ca?\\.|maybe|probably|early|late|около|към|може би|началото|края|` +
    `(?:(?:in|през) )?(?:the )?(?:spring|summer|autumn|fall|winter|пролет|лято|есен|зима)(?:та|то)?)(?: of| на)? +)$`,
  'i',
);
const FIRST_OF_DAYS = /(?<![\d.])\d\d?(?:[-–]| [-–] | (?:to|до|and|и) )$/i;
const UNTIL = /^ ?(?:[-–—]|to|or|до|или) ?$/i;

export const startsWithLink = (text) => LINKING.test(text.split(/\s/, 1)[0]);

/** Each match of `pattern` from `from` up to `to`, without the spaces round it. */
function spansOf(pattern, line, from, to) {
  const spans = [];
  const stretch = line.slice(from, to);
  for (let match; (match = pattern.exec(stretch));) {
    const text = match[0].trim();
    const start = from + match.index + match[0].indexOf(text);
    spans.push({ kind: 'words', start, end: start + text.length, text });
  }
  return spans;
}

/** The longest name that `words` begin with. The search takes "Musala in" for a name, but the "in" is not ours. */
function leadingName(line, words, start) {
  let count = 0;
  while (count < Math.min(words.length, LONGEST_NAME) && mayBeInName(words[count].text) && !AND.test(words[count].text))
    count++;
  for (; count > 0; count--) {
    const { end, text: lastWord } = words[count - 1];
    const text = line.slice(words[0].start, end);
    const hits = LINKING.test(lastWord) ? [] : peaksNamed(text);
    if (hits.length > 0) return { name: { kind: 'name', start, end, text, hits }, rest: words.slice(count) };
  }
  return null;
}

/** A phrase is names, perhaps followed by words. A name that runs straight on, as in "Musala hut", is `doubtful`. */
function piecesOfPhrase(line, phrase) {
  const words = spansOf(WORD, line, phrase.start, phrase.end);
  while (words.length > 1 && CLIMBING.test(words[0].text)) words.shift();
  const found = leadingName(line, words, phrase.start);
  if (!found) return [phrase];
  const {
    name,
    rest: [next, afterNext],
  } = found;
  if (!next) return [name];

  const from = ({ start }) => ({ kind: 'words', start, end: phrase.end, text: line.slice(start, phrase.end) });
  const more = AND.test(next.text) && afterNext ? piecesOfPhrase(line, from(afterNext)) : [];
  if (more[0]?.kind === 'name') return [{ ...name, end: afterNext.start }, ...more];
  const isClosed = /[.!]$/.test(name.text) || LINKING.test(next.text) || !HAS_CONTENT.test(next.text);
  return [{ ...name, doubtful: !isClosed && !monthNumber(from(next).text) }, from(next)];
}

/** A date takes in the words that lead up to it: "on", "summer of", or the first day of "12–14 May". */
function withLeadIn(line, figure, from) {
  if (figure.kind === 'height') return figure;
  const before = line.slice(Math.max(from, figure.start - 30), figure.start);
  const firstDay = figure.day && FIRST_OF_DAYS.exec(before)?.[0];
  const rough = ROUGHLY.exec(before)?.[0];
  const start =
    figure.start - (firstDay || rough || (figure.day ? BEFORE_DAY : BEFORE_DATE).exec(before)?.[0] || '').length;
  const end = figure.end + Number(line[figure.end] === '?');
  if (start === figure.start && end === figure.end) return figure;
  const whole = { start, end, text: line.slice(start, end) };
  if (!firstDay) return { ...figure, ...whole, isRough: Boolean(rough) || end > figure.end };
  const month = parseInt(firstDay, 10) < figure.day ? figure.month : figure.month - 1 || 12;
  return { ...commonPart({ month }, figure), ...whole };
}

export function cutIntoPieces(line, thisYear) {
  const pieces = [];
  let from = 0;
  function addPhrasesUpTo(end) {
    for (const phrase of spansOf(PHRASE, line, from, end))
      if (HAS_CONTENT.test(phrase.text)) pieces.push(...piecesOfPhrase(line, phrase));
  }
  for (const bare of findFigures(line, thisYear)) {
    const figure = withLeadIn(line, bare, from);
    addPhrasesUpTo(figure.start);
    pieces.push(figure);
    from = figure.end + Number(line[figure.end] === '-');
  }
  addPhrasesUpTo(line.length);
  return pieces;
}

const SURVEYS_DIFFER_BY = 15;
// Below this, a number near a peak's height is far likelier to be that height than a year.
const LIVING_MEMORY = 1945;

export const isAboutAsHigh = (metres, peak) => Math.abs(metres - peak.elevation_m) <= SURVEYS_DIFFER_BY;

function settleNumber(piece, peaks, thisYear) {
  const { value, start, end, text, isRough } = piece;
  const isLikelyYear = value >= LIVING_MEMORY && value <= thisYear;
  const isHeight = peaks.some((peak) => (isLikelyYear ? value === peak.elevation_m : isAboutAsHigh(value, peak)));
  const mayBeYear = value >= 1900 && value <= thisYear + (isHeight ? 0 : 10);
  if (isHeight) return { kind: 'height', start, end, text, metres: value, mayBeYear };
  return mayBeYear ? { kind: 'date', start, end, text, year: value, isRough, isBare: true } : piece;
}

function formRange(line, first, last) {
  if (first?.kind !== 'date' || last.kind !== 'date') return false;
  const areAlike = Boolean(first.day) === Boolean(last.day) && !(first.year > last.year);
  return areAlike && UNTIL.test(line.slice(first.end, last.start));
}

/** Once the peaks are known: tells heights from years, and joins the two ends of a range. */
export function settleFigures(line, pieces, peaks, thisYear) {
  const settled = [];
  const lacksHeight = (peak) => !settled.some(({ metres }) => isAboutAsHigh(metres, peak));
  for (const piece of pieces) {
    const isOr = piece.kind === 'words' && UNTIL.test(piece.text) && settled.at(-1)?.kind === 'date';
    if (isOr) continue;
    const last = piece.kind === 'number' ? settleNumber(piece, peaks.filter(lacksHeight), thisYear) : piece;
    if (formRange(line, settled.at(-1), last)) {
      const first = settled.pop();
      settled.push({
        ...commonPart(first, last),
        start: first.start,
        end: last.end,
        text: line.slice(first.start, last.end),
      });
    } else settled.push(last);
  }
  return settled;
}

const JOINT_AT_START = /^(?:[\s,;|–—.→)\]]|[-−/](?!\d)|:(?![()])|=(?=\s))+/;
const JOINT_AT_END = /[\s,;|–—:→=([/−-]/;

function withoutLastJoint(text) {
  let end = text.length;
  while (end > 0 && JOINT_AT_END.test(text[end - 1])) end--;
  return text.slice(0, end);
}

/** What is left of a line once the `read` pieces, and the marks that set them off, are taken out. */
export function textBeside(line, read) {
  const cuts = [...read].sort((a, b) => a.start - b.start);
  const stretches = [...cuts, null].map((cut, at) => {
    const stretch = line.slice(cuts[at - 1]?.end ?? 0, cut?.start);
    const begun = at > 0 ? stretch.replace(JOINT_AT_START, '') : stretch;
    const kept = (cut ? withoutLastJoint(begun) : begun).trim().replace(/^\(([^()]*)\)$|^"([^"]*)"$/, '$1$2');
    // The other half of a bracket that was taken out with a date.
    return kept.includes('(') ? kept : kept.replace(/(?<![:;-])\)$/, '');
  });
  return stretches.filter(Boolean).join(', ');
}
