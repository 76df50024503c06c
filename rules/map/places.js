import towns from '../../assets/map/towns.json' with { type: 'json' };
import { distanceKm } from '../distance.js';
import { fold } from '../folding.js';
import { START_PLACES, startsOf } from '../starts.js';

const SAME_PLACE_KM = 3;
const LONGEST_QUERY = 60;

const startPlaceAt = (town) =>
  START_PLACES.find((place) => place.name_bg === town.name_bg && distanceKm(place, town) < SAME_PLACE_KM);

const TOWNS = towns.map((town) => ({ id: `town-${town.name_en}`, ...town, ...startPlaceAt(town) }));

/** Every town, largest first, then the villages, huts and trailheads under the peaks. Those have `peak_ids`. */
export const PLACES = [...TOWNS, ...START_PLACES.filter(({ id }) => !TOWNS.some((town) => town.id === id))];

export const findPlace = (id) => PLACES.find((place) => place.id === id);

/** Where a peak's starts are drawn. For a start with no known position, that is the settlement on the way to it. */
export const startPlacesOf = (peak) =>
  startsOf(peak)
    .filter(({ place }) => place)
    .map(({ place, place_is_on_the_way }) => ({ ...place, isOnTheWay: Boolean(place_is_on_the_way) }));

let spellings;

/** The places that match in either script: whole names, then beginnings, then the rest. All for a blank query. */
export function searchPlaces(text) {
  if (text.trim() === '') return PLACES;
  const query = fold(
    text
      .trim()
      .slice(0, LONGEST_QUERY)
      .replace(/^(гр|с)\.\s*|^(град|село)\s+/i, ''),
  );
  if (query === '') return [];
  spellings ??= new Map(PLACES.map((place) => [place, [place.name_en, place.name_bg].map(fold)]));
  const tests = [
    (name) => name === query,
    (name) => name.startsWith(query),
    (name) => query.split(' ').every((word) => ` ${name}`.includes(` ${word}`)),
    (name) => name.includes(query),
  ];
  return [...new Set(tests.flatMap((matches) => PLACES.filter((place) => spellings.get(place).some(matches))))];
}
