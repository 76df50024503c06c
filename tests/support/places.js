import LatLon from 'geodesy/latlon-spherical.js';
import { findPeak } from '../../rules/catalogue.js';

export const BANSKO = { lat: 41.8383, lon: 23.4885 };

/** The spot `metres` from a summit, on the side of it that `degrees` names; the south by default. */
export function spotNear(peakId, metres, degrees = 180) {
  const summit = findPeak(peakId);
  const { lat, lon } = new LatLon(summit.lat, summit.lon).destinationPoint(metres, degrees);
  return { lat, lon };
}
