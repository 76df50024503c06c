import { PEAKS } from '../../rules/catalogue.js';
import { knownDate } from '../../rules/climb_date.js';

/** What a diary comes down to for its reader: peak, known date and notes. */
export const gist = (climb) => [climb.peak_id, knownDate(climb), climb.notes];

/** `count` different climbs as lines from a notes app, in both languages. */
export function longList(count) {
  return Array.from({ length: count }, (_, at) => {
    const peak = PEAKS[at % PEAKS.length];
    const [day, month, year] = [1 + (at % 28), 1 + (at % 12), 1980 + (at % 45)];
    return at % 2 === 0
      ? `${at + 1}. ${peak.name_bg} (${peak.mountain_bg}) – ${day}.${month}.${year} г. – с децата, поход №${at}`
      : `${at + 1}. ${peak.name_en}, ${peak.elevation_m} m, ${day} May ${year}, with Ivan on trip no.${at}`;
  }).join('\n');
}
