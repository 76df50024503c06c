import peaks from '../assets/data/peaks.json' with { type: 'json' };
import ranges from '../assets/data/ranges.json' with { type: 'json' };

/** Highest first. */
export const PEAKS = peaks;
export const RANGES = ranges;
export const DIFFICULTIES = ['easy', 'moderate', 'hard', 'very_hard'];

const peaksById = new Map(peaks.map((peak) => [peak.id, peak]));

export const findPeak = (id) => peaksById.get(id);
export const rangeOf = (peak) => ranges.find((range) => range.id === peak.range_id);

/** What limits access to a summit: 'closed', 'border' or null. Its `access` text gives the rule. */
export const restrictionOf = (peak) => (peak.summit_closed ? 'closed' : peak.border && 'border');

export const hasNamesake = ({ name_en }) => peaks.filter((peak) => peak.name_en === name_en).length > 1;

/** The mountain's name, or null where it would only repeat the peak's. */
export function mountainOf(peak, language) {
  const mountain = peak[`mountain_${language}`];
  return peak[`name_${language}`].endsWith(mountain) ? null : mountain;
}
