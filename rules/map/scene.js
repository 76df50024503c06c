import { outingsOf, stopsOf } from '../plans.js';
import { project, screenPoint, unproject } from './camera.js';
import { peakWithinWalk } from './framing.js';
import { isNearView, placeLabels } from './labels.js';
import { MARKER_RADII, markersOf, stacked } from './markers.js';
import { COUNTRY_NAMES } from './outline.js';
import { PLACES, startPlacesOf } from './places.js';
import { ringsRound } from './scale.js';

const [CAPITAL] = PLACES;
const LARGE_TOWN = 60000;
// Further out, a small place's name would only crowd out the view of the peaks.
const EVERY_TOWN_ZOOM = 7.8;
const VILLAGES_ZOOM = 9;
const TOWN_RADIUS = 4;
const LINE_END_STEPS = [24, 34, 44, 54, 64];
// Where on a ring its distance may be written, in degrees from north.
const RING_NAME_ANGLES = [300, 60, 240, 120, 0, 270, 90, 180];

function isWorthNaming({ population }, zoom) {
  return population ? population >= LARGE_TOWN || zoom >= EVERY_TOWN_ZOOM : zoom >= VILLAGES_ZOOM;
}

function ringNames(ring, zoom, wording) {
  const { x, y } = project(ring, zoom);
  return RING_NAME_ANGLES.map((degrees) => (degrees * Math.PI) / 180).map((angle) => ({
    id: `ring-${ring.metres}`,
    ...unproject({ x: x + ring.radius * Math.sin(angle), y: y - ring.radius * Math.cos(angle) }, zoom),
    kind: 'ring',
    text: roundDistance(ring.metres, wording),
    radius: 0,
  }));
}

/** Covers the stretch of a line that the name of the marker at its end could lie on. */
function boxesNearEnd(line, camera, size) {
  const [from, to] = [line.from, line.to].map((place) => screenPoint(place, camera, size));
  const length = Math.hypot(from.x - to.x, from.y - to.y);
  return LINE_END_STEPS.filter((step) => step < length).map((step) => ({
    left: to.x + ((from.x - to.x) * step) / length - 3,
    top: to.y + ((from.y - to.y) * step) / length - 3,
    width: 6,
    height: 6,
  }));
}

export const roundDistance = (metres, wording) =>
  metres < 1000 ? wording.metres(metres) : wording.t('units.km', { value: metres / 1000 });

/** The places that want a name, in the order in which they get to choose its spot. */
function candidates({ camera, size, withGeography }, { markers, rings, foremost }, wording) {
  const named = (kind, radius) => (place) => ({
    id: place.id ?? place.name_en,
    lat: place.lat,
    lon: place.lon,
    kind,
    text: wording.localText(place, 'name'),
    radius,
    isEssential: place === CAPITAL,
  });
  const symbols = markers.map(({ art, label, ...marker }) => ({
    ...marker,
    radius: MARKER_RADII[art],
    isMarker: true,
    isEssential: marker.id === foremost?.id,
  }));
  const isUnmarked = (place) => !markers.some(({ id }) => id === place.id);
  const wantsName = (place) =>
    isWorthNaming(place, camera.zoom) && isNearView(place, camera, size) && isUnmarked(place);
  const towns = withGeography ? PLACES.filter(wantsName) : [];
  const all = [
    ...symbols,
    ...rings.flatMap((ring) => ringNames(ring, camera.zoom, wording)),
    ...towns.map(named('town', TOWN_RADIUS)),
    ...(withGeography ? COUNTRY_NAMES.map(named('country', 0)) : []),
  ];
  const rank = ({ isEssential, peakIds }) => (isEssential ? 2 : Number(Boolean(peakIds?.includes(foremost?.id))));
  return all.sort((a, b) => rank(b) - rank(a));
}

const lineBetween = (from, to, style) => ({
  id: `${from.id}-${to.id}`,
  style,
  from: { lat: from.lat, lon: from.lon },
  to: { lat: to.lat, lon: to.lon },
});

/**
 * Everything that is drawn over the ground, as plain data that any renderer can draw: `markers` (lowest first),
 * `names` and `rings` for this `zoom`, and `lines`, each `{ id, style, from, to }`.
 *
 * `subject` is `{ camera, size, covered, peaks, climbed, plans, showsPlan, highlighted, fix, pin, withGeography }`.
 * Names keep out of the `covered` boxes. Google's map names its own towns, so it goes without geography. Where the
 * scene `showsPlan`, each day's peaks are numbered and joined.
 */
export function sceneOf(subject, wording) {
  const { camera, size, covered, peaks, highlighted, fix, plans = [], showsPlan } = subject;
  const stops = outingsOf(plans).flatMap(stopsOf);
  const markers = markersOf({ ...subject, stops }, wording);
  const walkedOn = peakWithinWalk(fix);
  const foremost = highlighted ?? peaks.find((peak) => peak === walkedOn);
  const rings = foremost ? ringsRound(foremost, camera.zoom) : [];
  const legs = showsPlan ? stops.filter(({ previous }) => previous) : [];
  const lines = [
    ...legs.map(({ previous, peak }) => lineBetween(previous, peak, 'leg')),
    ...(highlighted ? startPlacesOf(highlighted) : []).map((start) => lineBetween(start, highlighted, 'beeline')),
  ];
  const lineEnds = lines.flatMap((line) => boxesNearEnd(line, camera, size));
  const names = placeLabels(candidates(subject, { markers, rings, foremost }, wording), camera, size, [
    ...covered,
    ...lineEnds,
  ]);
  return { zoom: camera.zoom, markers: stacked(markers), names, rings, lines };
}
