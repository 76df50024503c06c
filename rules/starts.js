import data from '../assets/data/starts.json' with { type: 'json' };

// Apart from the catalogue, because neither Home nor the server needs these texts.

const placeIdsOf = ({ starts, nearest_village_id }) => [...starts.map((start) => start.place_id), nearest_village_id];

/** Each start's place and each nearest village, once, with the ids of the peaks that it serves. */
export const START_PLACES = data.places.map((place) => ({
  ...place,
  peak_ids: Object.keys(data.peaks).filter((peakId) => placeIdsOf(data.peaks[peakId]).includes(place.id)),
}));

const findPlace = (id) => START_PLACES.find((place) => place.id === id);

const startsByPeak = new Map(
  Object.entries(data.peaks).map(([peakId, { starts }]) => [
    peakId,
    starts.map((start) => ({ ...start, place: findPlace(start.place_id) })),
  ]),
);

/** The usual one first. A start whose position is unknown has no `place`. */
export const startsOf = (peak) => startsByPeak.get(peak.id);

/** Only for a peak with no known start, and no promise of a path. */
export const nearestVillageOf = (peak) => findPlace(data.peaks[peak.id].nearest_village_id);
