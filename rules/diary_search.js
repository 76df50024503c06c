import { PEAKS } from './catalogue.js';
import { wordPattern } from './either_script.js';
import { fold } from './folding.js';
import { FILLERS } from './peak_words.js';

const LONGEST_QUERY = 100;
const EDGE_PUNCTUATION = /^[.,;:!?()"„“”'–—-]+|[.,;:!?()"„“”'–—-]+$/g;
const LEAD_IN = 28;
const EXCERPT_LENGTH = 90;

const namesOf = (peak) => [peak.name_en, peak.name_bg, peak.mountain_en, peak.mountain_bg, ...peak.aliases].join(' ');

function typedWords(query) {
  const words = query.trim().slice(0, LONGEST_QUERY).split(/\s+/).filter(Boolean);
  const bare = words.map((word) => word.replace(EDGE_PUNCTUATION, '')).filter(Boolean);
  return (bare.length > 0 ? bare : words).map((word) => ({
    pattern: wordPattern(word),
    isFiller: FILLERS.has(fold(word)),
  }));
}

/** The words that a climb of `peak` must have in its notes. Once the peak is named, "връх" need not be anywhere. */
function leftForNotes(words, peak) {
  const names = namesOf(peak);
  const left = words.filter(({ pattern }) => !pattern.test(names));
  const isNamed = words.some((word) => !word.isFiller && !left.includes(word));
  return left.filter(({ isFiller }) => !(isNamed && isFiller));
}

/** The climbs whose peak or notes have every word of `query`, in their order; all of them for a blank query. */
export function searchDiary(climbs, query) {
  const words = typedWords(query);
  if (words.length === 0) return climbs;
  const needed = new Map(PEAKS.map((peak) => [peak.id, leftForNotes(words, peak)]));
  return climbs.filter(({ peak_id, notes }) => needed.get(peak_id).every(({ pattern }) => pattern.test(notes)));
}

/** The part of a long line around `at`, cut between words where it can be. */
function around(line, at) {
  const start = at > LEAD_IN && line.length > EXCERPT_LENGTH ? at - LEAD_IN : 0;
  const lead = start > 0 ? `…${line.slice(start, at).replace(/^\S*\s*/, '')}` : line.slice(0, at);
  const rest = [...line.slice(at)];
  const room = EXCERPT_LENGTH - lead.length;
  if (rest.length <= room) return lead + rest.join('');
  const kept = rest.slice(0, room).join('');
  return `${lead}${kept.replace(/\s+\S{0,20}$/, '')}…`;
}

/**
 * Returns a function from notes to the line that has most of `query`, in pieces of which every second one matched.
 * That function returns null when no line has any.
 */
export function excerptsFor(query) {
  const patterns = typedWords(query).map(({ pattern }) => pattern);
  if (patterns.length === 0) return () => null;
  const anyWord = new RegExp(`(${patterns.map(({ source }) => source).join('|')})`, 'i');
  const wordsIn = (line) => patterns.filter((pattern) => pattern.test(line)).length;
  return (notes) => {
    const line = notes.split(/[\r\n]+/).reduce((best, next) => (wordsIn(next) > wordsIn(best) ? next : best));
    const at = line.search(anyWord);
    return at < 0 ? null : around(line, at).split(anyWord);
  };
}
