import { FILLERS, VOCABULARIES, wordsOf } from '../peak_words.js';
import { exactPeaks, matchPeaks } from '../search.js';

// A long list repeats its names and most of its words, so the search is asked about each only once.

const MOST_REMEMBERED = 5000;
const NAME_WORDS = new Set([...FILLERS, ...VOCABULARIES.flatMap(({ known }) => [...known])]);

function remembering(answer) {
  const answers = new Map();
  return (text) => {
    if (answers.size > MOST_REMEMBERED) answers.clear();
    if (!answers.has(text)) answers.set(text, answer(text));
    return answers.get(text);
  };
}

export const mayBeInName = remembering((word) => wordsOf(word).every((part) => NAME_WORDS.has(part)));

const rememberedPeaks = remembering(exactPeaks);
const mayBeName = (text) => text.length < 100 && text.split(' ').every(mayBeInName);

/** As `exactPeaks`. */
export const peaksNamed = (text) => (mayBeName(text) ? rememberedPeaks(text) : []);

/** Those of `peaks` that `text` also describes, as their mountain, range, province or name in the other language. */
export function describedBy(text, name, peaks) {
  const hits = /[a-zа-я]{3}/i.test(text) && mayBeName(text) ? rememberedPeaks(`${name} ${text}`) : [];
  return peaks.filter((peak) => hits.some((hit) => hit.peak === peak));
}

/** The peak to offer for a name that is none of the 39. The search finds one for most words, so it must begin alike. */
export const guessFor = remembering((name) => {
  const [best] = matchPeaks(name);
  return best && wordsOf(name).some((word) => word[0] === wordsOf(best.peak.name_en)[0][0]) ? best.peak : null;
});
