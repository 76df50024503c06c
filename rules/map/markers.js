import { hasNamesake, PEAKS } from '../catalogue.js';
import { byDistance } from '../distance.js';
import { pointsBetween } from './camera.js';
import { peakWithinWalk } from './framing.js';
import { startPlacesOf } from './places.js';

/** Every kind of marker, and how far it reaches from its place. Later kinds lie above earlier ones. */
export const MARKER_RADII = {
  start: 10,
  me_around: 29,
  climbed: 12,
  unclimbed: 12,
  planned: 15,
  numbered: 15,
  pin: 14,
  climbed_selected: 20,
  unclimbed_selected: 20,
  planned_selected: 20,
  numbered_selected: 20,
  me: 13,
};
const STACKING = Object.keys(MARKER_RADII);

const STARTS_ZOOM = 10.9;
export const MOST_STARTS = 12;
// Nearer than this, the hiker's dot would hide a peak's marker, so it becomes a ring round it.
const HIDING_GAP = 14;

/** The peaks, the starts, the hiker and a pin. */
export const MOST_MARKERS = PEAKS.length + MOST_STARTS + 2;

const positionOf = ({ lat, lon }) => ({ lat, lon });

function describe(peak, { isClimbed, isPlanned, number }, { t, localText, fullName, metres }) {
  const name = localText(peak, 'name');
  const status = t(isClimbed ? 'peak.climbed' : 'peak.unclimbed');
  const plan = number ? t('plans.numbered', { number }) : t('plans.planned');
  return {
    label: [fullName(peak), metres(peak.elevation_m), status, ...(isPlanned ? [plan] : [])].join(', '),
    text: hasNamesake(peak) ? `${name}\n(${localText(peak, 'mountain')})` : name,
  };
}

// A scene is made for every rest of the map, and translating would be a third of the work.
const descriptions = {};

/** A climbed peak keeps its tick, except where the plan is what is shown. */
function artOf({ isClimbed, isPlanned, number }, showsPlan) {
  if (isPlanned && (showsPlan || !isClimbed)) return number ? 'numbered' : 'planned';
  return isClimbed ? 'climbed' : 'unclimbed';
}

function peakMarker(peak, { climbed, highlighted, stops, showsPlan }, wording) {
  const stop = stops.find((each) => each.peak === peak);
  const number = showsPlan ? stop?.number : undefined;
  const standing = { isClimbed: climbed.has(peak.id), isPlanned: Boolean(stop), number };
  const art = artOf(standing, showsPlan);
  const key = `${wording.language} ${peak.id} ${Object.values(standing)}`;
  return {
    id: peak.id,
    ...positionOf(peak),
    ...(descriptions[key] ??= describe(peak, standing, wording)),
    art: peak === highlighted ? `${art}_selected` : art,
    number,
    kind: 'peak',
    peakIds: [peak.id],
  };
}

/** The highlighted peak's starts at any zoom, and from close by those of the other peaks. */
function startMarkers({ peaks, highlighted, camera }, { t, localText }) {
  const others = camera.zoom >= STARTS_ZOOM ? byDistance(peaks, camera) : [];
  const markers = new Map();
  for (const peak of new Set(highlighted ? [highlighted, ...others] : others)) {
    for (const place of startPlacesOf(peak)) {
      const name = localText(place, 'name');
      const text = place.isOnTheWay ? t('map.via', { place: name }) : name;
      const label = t('map.start', { place: text });
      const marker = { id: place.id, ...positionOf(place), art: 'start', kind: 'start', label, text, peakIds: [] };
      if (!markers.has(place.id)) markers.set(place.id, marker);
      markers.get(place.id).peakIds.push(peak.id);
    }
  }
  return [...markers.values()].slice(0, MOST_STARTS);
}

function pinMarker(pin, { t, localText }) {
  const text = localText(pin, 'name');
  return { id: pin.id ?? 'pin', ...positionOf(pin), art: 'pin', kind: 'spot', label: text ?? t('map.pin'), text };
}

function hikerMarker(fix, { peaks, camera }, { t }) {
  const peak = peakWithinWalk(fix);
  const wouldHide = peaks.includes(peak) && pointsBetween(fix, peak, camera.zoom) < HIDING_GAP;
  return { id: 'me', ...positionOf(fix), art: wouldHide ? 'me_around' : 'me', kind: 'spot', label: t('map.you') };
}

/**
 * Markers are `{ id, lat, lon, art, kind, label }`, the more important first. `label` is for screen readers, `text`
 * is the name written beside one, `number` is written on it, and `peakIds` are what a tap on it means. The highlighted
 * peak stays when it has just left the chip's `peaks`.
 */
export function markersOf(subject, wording) {
  const { highlighted, fix, pin } = subject;
  const peaks = [...new Set(subject.peaks.concat(highlighted ?? []))];
  return [
    ...(pin ? [pinMarker(pin, wording)] : []),
    ...peaks.map((peak) => peakMarker(peak, subject, wording)),
    ...startMarkers(subject, wording),
    ...(fix ? [hikerMarker(fix, subject, wording)] : []),
  ];
}

export const testIdOf = ({ id, kind }) => `${kind === 'peak' ? 'marker' : kind}-${id}`;

export const layerOf = ({ art }) => STACKING.indexOf(art);

/** In the order of drawing. Among its kind, the more important marker lies on top. */
export const stacked = (markers) => [...markers].reverse().sort((a, b) => layerOf(a) - layerOf(b));
