import Fuse from 'fuse.js';
import { PEAKS } from './catalogue.js';

const CYRILLIC = 'абвгдежзийклмнопрстуфхцчшщъьюяјыэ';
const LATIN = 'a b v g d e zh z i i k l m n o p r s t u f h ts ch sh sht a i iu ia i i e'.split(' ');
const PEAK_WORD = '(?:vr[au]?h(?:at|a)?|v[au]rh|vr|v|peak|pk|mount|mt|summit)';
const PEAK_WORD_BEFORE = new RegExp(`^(?:the )?${PEAK_WORD} `);
const PEAK_WORD_AFTER = / (?:vr[au]h|peak|summit)$/;
const LONGEST_QUERY = 60;

/** One Latin spelling for both scripts and for the usual ways of transliterating. */
function fold(text) {
  return text
    .toLowerCase()
    .replace(/[а-яј]/g, (letter) => LATIN[CYRILLIC.indexOf(letter)])
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[yj]/g, 'i')
    .replace(/kh/g, 'h')
    .replace(/c(?!h)/g, 'ts')
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
}

function termsOf(peak) {
  const bestFirst = [
    [peak.name_en, peak.name_bg],
    [peak.mountain_en, peak.mountain_bg],
    peak.aliases,
    [`${peak.name_en} ${peak.mountain_en}`, `${peak.mountain_en} ${peak.name_en}`],
  ];
  return bestFirst.flatMap((texts, rank) => [...new Set(texts.map(fold))].map((term) => ({ peak, term, rank })));
}

const index = new Fuse(PEAKS.flatMap(termsOf), {
  keys: ['term'],
  threshold: 0.36,
  ignoreLocation: true,
  ignoreFieldNorm: true,
  includeScore: true,
});

const MISSPELT = 3;

function closeness(term, query) {
  if (term === query || term === `${query} vrah`) return 0;
  if (term.startsWith(query)) return 1;
  return term.includes(` ${query}`) ? 2 : MISSPELT;
}

/** The peaks that match, best first; all of them for a blank query. */
export function searchPeaks(text) {
  const typed = text.trim();
  if (typed === '') return PEAKS;
  const query = fold(typed.slice(0, LONGEST_QUERY)).replace(PEAK_WORD_BEFORE, '').replace(PEAK_WORD_AFTER, '');
  if (query === '') return [];
  const hits = index
    .search(query)
    .map(({ item, score }) => ({ ...item, score, closeness: closeness(item.term, query) }))
    .sort((a, b) => a.closeness - b.closeness || (a.closeness === MISSPELT && a.score - b.score) || a.rank - b.rank);
  // Guesses at a typo are only noise beside a word that really starts this way.
  const kept = hits[0]?.closeness < MISSPELT ? hits.filter((hit) => hit.closeness < MISSPELT) : hits;
  return [...new Set(kept.map((hit) => hit.peak))];
}
