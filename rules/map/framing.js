// The camera for each thing that a hiker can ask to see. A `view` is `{ size, margins }`.
import { PEAKS } from '../catalogue.js';
import { byDistance, distanceKm, isApproximate } from '../distance.js';
import { BUNDLED_MAX_ZOOM, fitCamera } from './camera.js';
import { startPlacesOf } from './places.js';

export const BULGARIA_CORNERS = [
  { lat: 44.22, lon: 22.35 },
  { lat: 41.23, lon: 28.62 },
];

const AREA_ZOOM = 9.5;
const PEAK_ZOOM = 11;
const STARTS_ZOOM = 11.8;
const NEIGHBOURS_IN_VIEW = 5;
const WALK_KM = 3;

export const frameAll = (places, { size, margins }, maxZoom = PEAK_ZOOM) => fitCamera(places, size, margins, maxZoom);

/** Puts `place` midway across the map, and midway between the chips and its foot. */
export const centreOn = (place, zoom, { size, margins }) =>
  fitCamera([place], size, { ...margins, left: 0, right: 0 }, zoom);

/** The country's north and east hold no peaks, so they may lie under the controls. */
export const frameCountry = ({ size, margins }) =>
  frameAll(BULGARIA_CORNERS, { size, margins: { top: margins.top / 2, right: 18, bottom: 16, left: 12 } });

export const frameNeighbours = (place, peaks, view) =>
  frameAll([place, ...byDistance(peaks, place).slice(0, NEIGHBOURS_IN_VIEW)], view);

/** The peak that a hiker at `fix` is probably walking on. */
export function peakWithinWalk(fix) {
  if (!fix || isApproximate(fix)) return undefined;
  return byDistance(
    PEAKS.filter((peak) => distanceKm(fix, peak) <= WALK_KM),
    fix,
  )[0];
}

/** The hiker and the summit that they are walking on, as far apart as the map can draw them. */
const frameWalk = (fix, peak, view) => frameAll([fix, peak], view, BUNDLED_MAX_ZOOM);

export function frameHiker(fix, view, zoomNow) {
  const peak = peakWithinWalk(fix);
  return peak ? frameWalk(fix, peak, view) : centreOn(fix, Math.max(zoomNow, AREA_ZOOM), view);
}

const mirrored = (place, centre) => ({ lat: 2 * centre.lat - place.lat, lon: 2 * centre.lon - place.lon });

/** A peak in the middle, with its starts in view. From a view that is already closer, it does not zoom out. */
export function framePeak(peak, view, { zoomNow = 0, fix } = {}) {
  if (peakWithinWalk(fix) === peak) return frameWalk(fix, peak, view);
  const around = startPlacesOf(peak).flatMap((start) => [start, mirrored(start, peak)]);
  const { zoom } = around.length > 0 ? frameAll(around, view, STARTS_ZOOM) : frameAll([peak], view);
  return centreOn(peak, Math.max(zoomNow, zoom), view);
}
