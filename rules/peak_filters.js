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

export function hasStatus(peak, status, climbed) {
  return !status || climbed.has(peak.id) === (status === 'climbed');
}

/** Sorted by elevation, a search keeps its best match on top instead. */
export function listPeaks({ query, range, region, difficulty, status, sort }, { climbed, language, position }) {
  const peaks = searchPeaks(query).filter(
    (peak) =>
      (!range || peak.range_id === range) &&
      (!region || peak.region_en === region) &&
      (!difficulty || peak.difficulty === difficulty) &&
      hasStatus(peak, status, climbed),
  );
  if (sort === 'distance' && position) return byDistance(peaks, position);
  return sort === 'name' ? alphabetically(peaks, 'name', language) : peaks;
}
