import Fuse from 'fuse.js';
import { PEAKS } from './catalogue.js';
import { fold } from './folding.js';
import { FILLERS, NAME_KINDS, VOCABULARIES, withoutFillers, wordsOf } from './peak_words.js';

const LONGEST_QUERY = 100;
const MOST_WORDS_GUESSED = 6;
const SHORTEST_CLUE = 3;
// A guess is dropped when it fits less than this share as well as the best one.
const GUESS_CUT_OFF = 0.8;

const isNumber = (word) => /^\d/.test(word);
const rankOf = (name) => NAME_KINDS.indexOf(name.kind);
const bestFirst = (hits) => hits.sort((a, b) => a.rank - b.rank).map(({ rank, ...hit }) => hit);

/**
 * The peaks that `text` names in full, as `{ peak, match: 'exact', by }`, where `by` is `name`, `mountain` or `alias`.
 * Fillers may surround the name, and so may the peak's own mountain, range, province and height. It never guesses.
 */
export function exactPeaks(text) {
  const words = text.length > LONGEST_QUERY ? [] : withoutFillers(wordsOf(text));
  // A mountain counts only alone: "Rila-Rhodope" is a range, not Rila's top.
  const isSpelledOut = (name) =>
    name.words.every((word) => words.includes(word)) &&
    (name.kind !== 'mountain' || name.words.length === words.length);
  const fitting = VOCABULARIES.filter(({ known }) => known.has(words[0]) && words.every((word) => known.has(word)));
  return bestFirst(
    fitting.flatMap(({ peak, names }) => {
      const name = names.find(isSpelledOut);
      return name ? { peak, match: 'exact', by: name.kind, rank: rankOf(name) } : [];
    }),
  );
}

function peaksOfArea(text) {
  const area = fold(text);
  return VOCABULARIES.filter(({ areas }) => areas.includes(area)).map(({ peak }) => ({ peak, match: 'area' }));
}

/** The peaks that have a word beginning with each of `starts`. */
function peaksBeginning(starts) {
  const hits = VOCABULARIES.flatMap(({ peak, names, areaWords, height }) => {
    const nameWith = (start) =>
      names.find(({ words, fillers }) => fillers.includes(start) || words.some((word) => word.startsWith(start)));
    const isInArea = (start) => areaWords.some((word) => word.startsWith(start));
    if (!starts.every((start) => nameWith(start) || isInArea(start) || height.startsWith(start))) return [];

    const name = starts.map(nameWith).find(Boolean);
    if (name) return { peak, match: 'partial', rank: rankOf(name) + (name.words[0].startsWith(starts[0]) ? 0 : 0.5) };
    if (starts.some(isNumber)) return { peak, match: 'partial', rank: NAME_KINDS.length };
    return starts.join('').length >= SHORTEST_CLUE ? { peak, match: 'area', rank: NAME_KINDS.length } : [];
  });
  return bestFirst(hits);
}

/** Reads `text` as unfinished, in one way after another until one finds something. */
function peaksBeingTyped(text) {
  const typed = wordsOf(text);
  const words = withoutFillers(typed);
  const mayBecomeFiller = [...FILLERS].some((filler) => filler.startsWith(words.at(-1)));
  const named = mayBecomeFiller ? exactPeaks(words.slice(0, -1).join(' ')) : [];
  if (named.length > 0) return named.map(({ peak }) => ({ peak, match: 'partial' }));
  const readings = [
    // With nothing else to go by, "v" starts Vihren rather than "vrah".
    words.length > 0 ? words : typed.slice(-1),
    mayBecomeFiller ? words.slice(0, -1) : [],
    // A year, or a height from another survey.
    words.filter((word) => !isNumber(word)),
  ];
  for (const starts of readings.filter(({ length }) => length > 0)) {
    const hits = peaksBeginning(starts);
    if (hits.length > 0) return hits;
  }
  return [];
}

const clues = VOCABULARIES.flatMap(({ peak, names, areaWords }) =>
  [...new Set([...names.flatMap(({ words }) => words), ...areaWords])].map((word) => {
    const name = names.find(({ words }) => words.includes(word));
    return { peak, word, isArea: !name, weight: 1 - 0.03 * (name ? rankOf(name) : NAME_KINDS.length) };
  }),
);
const fuse = new Fuse(clues, { keys: ['word'], threshold: 0.4, distance: 40, includeScore: true });

const swapsOf = (word) =>
  [...word.slice(1)].map((letter, at) => word.slice(0, at) + letter + word[at] + word.slice(at + 2));

/** How well one typed word fits each peak, from 0 to 1. */
function likenesses(typedWord) {
  const word = fold(typedWord);
  // Fuse counts two swapped letters as two mistakes, which is too many for a short name.
  const swaps = swapsOf(typedWord).map(fold);
  const hits = [
    ...fuse.search(word).map(({ item, score }) => {
      // Fuse matches a part of a word as well as the whole of it.
      const lengths = [word.length, item.word.length];
      return [item, (1 - score) * (0.8 + (0.2 * Math.min(...lengths)) / Math.max(...lengths))];
    }),
    ...clues.filter((clue) => swaps.includes(clue.word)).map((clue) => [clue, 0.95]),
  ];
  const bestName = Math.max(0, ...hits.filter(([clue]) => !clue.isArea).map(([, likeness]) => likeness));
  const byPeak = new Map();
  for (const [{ peak, weight, isArea }, likeness] of hits) {
    // An area brings many peaks with it, so it must fit better than any name.
    if (!isArea || likeness > bestName) byPeak.set(peak, Math.max(byPeak.get(peak) ?? 0, likeness * weight));
  }
  return byPeak;
}

function guessPeaks(text) {
  const typedWords = text
    .split(/[\s\d!-/:-@–—„“]+/)
    .filter((word) => fold(word).length >= SHORTEST_CLUE && !FILLERS.has(fold(word)));
  const fits = new Map();
  for (const word of typedWords.slice(0, MOST_WORDS_GUESSED)) {
    // Cubed, so that one word that fits well outweighs several that hardly do.
    for (const [peak, likeness] of likenesses(word)) fits.set(peak, (fits.get(peak) ?? 0) + likeness ** 3);
  }
  const least = Math.max(...fits.values()) * GUESS_CUT_OFF ** 3;
  const likely = PEAKS.filter((peak) => fits.get(peak) >= least);
  return bestFirst(likely.map((peak) => ({ peak, match: 'guess', rank: -fits.get(peak) })));
}

function findMatches(typed) {
  // A last "c" folds to "ts", but may be half of "ch".
  const ifHalfOfCh = () => (/c$/i.test(typed) ? peaksBeingTyped(`${typed}h`) : []);
  for (const find of [exactPeaks, peaksOfArea, ifHalfOfCh, peaksBeingTyped]) {
    const hits = find(typed);
    if (hits.length > 0) return hits;
  }
  return guessPeaks(typed);
}

// A list and the note over it ask the same question at each keystroke.
let lastAsked = {};

/**
 * The peaks that `text` may mean, best first, as `{ peak, match }`. `match` is `exact`, `partial` (the start of a
 * name), `area` (a range or province) or `guess`. Exact matches come alone, and so do guesses.
 */
export function matchPeaks(text) {
  const typed = text.trim().slice(0, LONGEST_QUERY);
  if (lastAsked.typed !== typed) lastAsked = { typed, matches: findMatches(typed) };
  return [...lastAsked.matches];
}

/** The peaks that match, best first; all of them for a blank query. */
export const searchPeaks = (text) => (text.trim() === '' ? PEAKS : matchPeaks(text).map(({ peak }) => peak));

/** True when all that the search has for `text` are guesses. */
export const isGuess = (text) => matchPeaks(text)[0]?.match === 'guess';
