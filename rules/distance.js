const EARTH_RADIUS_KM = 6371;
const APPROXIMATE_M = 500;
// Anything less is shown as 0.0 km.
const LEAST_SHOWN_KM = 0.05;
const COMPASS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'];

const { sin, cos, PI } = Math;
const radians = (degrees) => (degrees * PI) / 180;

export function distanceKm(from, to) {
  const haversine =
    sin(radians(to.lat - from.lat) / 2) ** 2 +
    cos(radians(from.lat)) * cos(radians(to.lat)) * sin(radians(to.lon - from.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** The initial bearing, clockwise from true north, from 0 up to 360. */
export function bearingDegrees(from, to) {
  const [fromLat, toLat, span] = [from.lat, to.lat, to.lon - from.lon].map(radians);
  const bearing = Math.atan2(sin(span) * cos(toLat), cos(fromLat) * sin(toLat) - sin(fromLat) * cos(toLat) * cos(span));
  return ((bearing * 180) / PI + 360) % 360;
}

/** The nearest of the eight compass points. */
export const pointOfBearing = (degrees) => COMPASS[Math.round(degrees / 45) % 8];

/** The direction that goes with a distance in km, or null where that distance reads 0.0. */
export const compassPoint = (from, to) =>
  distanceKm(from, to) < LEAST_SHOWN_KM ? null : pointOfBearing(bearingDegrees(from, to));

export function byDistance(peaks, origin) {
  const measured = peaks.map((peak) => ({ peak, km: distanceKm(origin, peak) }));
  return measured.sort((a, b) => a.km - b.km).map(({ peak }) => peak);
}

/** A fix this vague cannot tell whether the hiker is near a summit. */
export const isApproximate = (fix) => fix.accuracy > APPROXIMATE_M;
