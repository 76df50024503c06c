import { PEAKS } from './catalogue.js';
import { bearingDegrees, distanceKm, isApproximate, pointOfBearing } from './distance.js';

/** How far the catalogue's position of a summit can be from the real top. */
export const SUMMIT_ERROR_M = 150;

const APPROACH_M = 1000;
const OFFER_M = 500;
const TOP_M = 100;
const ACCURATE_M = 50;
// No fix is so good that a bearing over fewer metres means anything.
const SHORTEST_BEARING_M = 20;

const MINUTE_MS = 60 * 1000;
const FRESH_MS = MINUTE_MS;
const OFFER_MS = 5 * MINUTE_MS;
const FORGET_MS = 60 * MINUTE_MS;

const metresBetween = (from, to) => distanceKm(from, to) * 1000;

/** The peak within 1 km of a fix. No two summits are close enough to share one. */
export function approachedPeak(fix) {
  return fix && !isApproximate(fix) ? PEAKS.find((peak) => metresBetween(fix, peak) <= APPROACH_M) : undefined;
}

/** All that may honestly be said, at the time `now`, to a hiker near a summit; null when there is nothing. */
export function describeApproach(fix, now) {
  const peak = approachedPeak(fix);
  if (!peak || now - fix.at > FORGET_MS) return null;

  const metres = metresBetween(fix, peak);
  const ageMs = Math.max(0, now - fix.at);
  const isFresh = ageMs <= FRESH_MS;
  const isAccurate = fix.accuracy !== null && fix.accuracy <= ACCURATE_M;
  const hasDirection = !peak.summit_closed && metres > Math.max(fix.accuracy, SHORTEST_BEARING_M);
  const degrees = bearingDegrees(fix, peak);
  return {
    peak,
    metres,
    accuracy: fix.accuracy,
    ageMs,
    isFresh,
    isAccurate,
    /** Null for a closed summit, and where the hiker could be on any side of the top. */
    direction: hasDirection ? { degrees, point: pointOfBearing(degrees) } : null,
    isAtTop: !peak.summit_closed && isFresh && isAccurate && metres <= TOP_M,
    offersLog: metres <= OFFER_M && ageMs <= OFFER_MS,
  };
}
