import { PEAKS } from './catalogue.js';
import { byDistance } from './distance.js';
import { searchPeaks } from './search.js';

function alphabetically(peaks, field, language) {
  const { compare } = new Intl.Collator(language);
  return [...peaks].sort((a, b) => compare(a[`${field}_${language}`], b[`${field}_${language}`]));
}

/** One peak from each region, in the order of the regions' names. */
export function peakPerRegion(language) {
  return alphabetically(new Map(PEAKS.map((peak) => [peak.region_en, peak])).values(), 'region', language);
}

export function hasStatus(peak, status, climbed, plans) {
  if (status === 'planned') return plans.some(({ id }) => id === peak.id);
  return !status || climbed.has(peak.id) === (status === 'climbed');
}

/** The order in force. The default, `match`, is by elevation while nothing is searched for. */
export function orderOf({ query, sort }, mayLocate) {
  const chosen = sort === 'distance' && !mayLocate ? 'match' : sort;
  return chosen === 'match' && query.trim() === '' ? 'elevation' : chosen;
}

export function listPeaks({ query, range, region, difficulty, status, sort }, { climbed, plans, language, position }) {
  const peaks = searchPeaks(query).filter(
    (peak) =>
      (!range || peak.range_id === range) &&
      (!region || peak.region_en === region) &&
      (!difficulty || peak.difficulty === difficulty) &&
      hasStatus(peak, status, climbed, plans),
  );
  if (sort === 'distance' && position) return byDistance(peaks, position);
  if (sort === 'elevation') return peaks.sort((a, b) => b.elevation_m - a.elevation_m);
  return sort === 'name' ? alphabetically(peaks, 'name', language) : peaks;
}

/** What the hiker has finished, when that is why no peak is listed: `all`, the `range`, or just this `selection`. */
export function whatIsFinished(filters, climbed) {
  const isFinished = (chosen) => {
    const peaks = listPeaks({ query: '', ...chosen, status: null, sort: 'match' }, { climbed });
    return peaks.length > 0 && peaks.every((peak) => climbed.has(peak.id));
  };
  if (filters.status !== 'unclimbed' || !isFinished(filters)) return null;
  if (filters.range && isFinished({ range: filters.range })) return 'range';
  return isFinished({}) ? 'all' : 'selection';
}
