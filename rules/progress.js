import { DIFFICULTIES, PEAKS, RANGES } from './catalogue.js';
import { byDistance } from './distance.js';

// `climbed` is everywhere the Set of ids of the peaks that have a climb in the diary.

export function tally(peaks, climbed) {
  return { done: peaks.filter((peak) => climbed.has(peak.id)).length, total: peaks.length };
}

export const peaksOfRange = (rangeId) => PEAKS.filter((peak) => peak.range_id === rangeId);

export function summarise(climbed) {
  const { done, total } = tally(PEAKS, climbed);
  const ranges = RANGES.map((range) => ({ range, ...tally(peaksOfRange(range.id), climbed) }));
  return {
    done,
    total,
    percent: Math.floor((done * 100) / total),
    highest: PEAKS.find((peak) => climbed.has(peak.id)),
    ranges,
    rangesDone: ranges.filter((range) => range.done === range.total).length,
    difficulties: DIFFICULTIES.map((difficulty) => ({
      difficulty,
      ...tally(
        PEAKS.filter((peak) => peak.difficulty === difficulty),
        climbed,
      ),
    })),
  };
}

const gentlestFirst = (a, b) =>
  DIFFICULTIES.indexOf(a.difficulty) - DIFFICULTIES.indexOf(b.difficulty) || a.elevation_m - b.elevation_m;

/** The nearest unclimbed peak or, with no position, the gentlest. Closed summits come last. */
export function suggestPeak(climbed, position) {
  const left = PEAKS.filter((peak) => !climbed.has(peak.id));
  const ranked = position ? byDistance(left, position) : left.sort(gentlestFirst);
  return ranked.find((peak) => !peak.summit_closed) ?? ranked[0];
}
