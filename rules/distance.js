import { PEAKS } from './catalogue.js';

const EARTH_RADIUS_KM = 6371;
const SUMMIT_RADIUS_M = 500;
const COMPASS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'];

const { sin, cos, PI } = Math;
const radians = (degrees) => (degrees * PI) / 180;

export function distanceKm(from, to) {
  const haversine =
    sin(radians(to.lat - from.lat) / 2) ** 2 +
    cos(radians(from.lat)) * cos(radians(to.lat)) * sin(radians(to.lon - from.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** The nearest of the eight compass points to the initial bearing. */
export function compassPoint(from, to) {
  const [fromLat, toLat, span] = [from.lat, to.lat, to.lon - from.lon].map(radians);
  const bearing = Math.atan2(sin(span) * cos(toLat), cos(fromLat) * sin(toLat) - sin(fromLat) * cos(toLat) * cos(span));
  return COMPASS[(Math.round(bearing / (PI / 4)) + 8) % 8];
}

export function byDistance(peaks, origin) {
  return [...peaks].sort((a, b) => distanceKm(origin, a) - distanceKm(origin, b));
}

/** A fix this vague cannot tell whether the hiker is on a summit. */
export const isApproximate = (fix) => fix.accuracy > SUMMIT_RADIUS_M;

export function summitAt(fix) {
  return isApproximate(fix) ? undefined : PEAKS.find((peak) => distanceKm(fix, peak) * 1000 <= SUMMIT_RADIUS_M);
}
