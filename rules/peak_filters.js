import { byDistance } from './distance.js';
import { searchPeaks } from './search.js';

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
  if (sort !== 'name') return peaks;
  const { compare } = new Intl.Collator(language);
  return peaks.sort((a, b) => compare(a[`name_${language}`], b[`name_${language}`]));
}
