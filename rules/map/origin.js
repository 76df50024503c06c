// What distances are measured from when it is not the hiker: a peak, a place, or a pin, which has no id.
import { findPeak } from '../catalogue.js';
import { findPlace } from './places.js';

export const isPeak = (origin) => Boolean(origin) && findPeak(origin.id) === origin;

const isPosition = (value) => [value?.lat, value?.lon].every(Number.isFinite);

export const storedOrigin = (origin) => origin && { id: origin.id, lat: origin.lat, lon: origin.lon };

/** A place that a later version no longer lists comes back as a pin. */
export function restoredOrigin(stored) {
  if (!isPosition(stored)) return null;
  return findPeak(stored.id) ?? findPlace(stored.id) ?? { lat: stored.lat, lon: stored.lon };
}
