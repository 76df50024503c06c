import { DIFFICULTIES, PEAKS, RANGES, restrictionOf } from './catalogue.js';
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

const levelOf = (peak) => DIFFICULTIES.indexOf(peak.difficulty);
const isRestricted = (peak) => Boolean(restrictionOf(peak));

const gentlestFirst = (a, b) =>
  levelOf(a) - levelOf(b) || isRestricted(a) - isRestricted(b) || a.elevation_m - b.elevation_m;

/**
 * `peak` is the nearest unclimbed peak or, with no position, the gentlest; closed summits come last. Where that would
 * send a hiker with no climbs up a hard one, `easier` is the nearest easy peak with no access rule.
 */
export function suggestPeaks(climbed, position) {
  const left = PEAKS.filter((peak) => !climbed.has(peak.id));
  const ranked = position ? byDistance(left, position) : left.sort(gentlestFirst);
  const peak = ranked.find(({ summit_closed }) => !summit_closed) ?? ranked[0];
  const isSteepBeginning = climbed.size === 0 && levelOf(peak) >= DIFFICULTIES.indexOf('hard');
  const easier = isSteepBeginning
    ? ranked.find((other) => other.difficulty === 'easy' && !isRestricted(other))
    : undefined;
  return { peak, easier };
}
