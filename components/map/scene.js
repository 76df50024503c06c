import outline from '../../assets/map/outline.json';
import towns from '../../assets/map/towns.json';
import { hasNamesake } from '../../rules/catalogue.js';
import { placeLabels } from '../../rules/map/labels.js';
import { MARKER_ART } from './marker_art.js';

const COUNTRIES = outline.features
  .filter(({ properties }) => properties.kind === 'label')
  .map(({ properties, geometry }) => ({ ...properties, lon: geometry.coordinates[0], lat: geometry.coordinates[1] }));

// Below this zoom a small town's name would only crowd out the view of the peaks.
const EVERY_TOWN_ZOOM = 7.8;
// This close, a hiker steers by the towns, and a peak's name can usually step to another side.
const TOWNS_FIRST_ZOOM = 9;
const LARGE_TOWN = 60000;
const CREDIT = { width: 170, height: 16 };

/** What both renderers draw. A marker's `name` is for screen readers, and a peak's `text` is written beside it. */
export function markersOf({ peaks, climbed, selectedId, me, pin }, { t, localText, fullName, metres }) {
  const spots = [
    me && { id: 'me', art: 'me', lat: me.lat, lon: me.lon, name: t('map.you') },
    pin && { id: 'pin', art: 'pin', lat: pin.lat, lon: pin.lon, name: t('map.pin') },
  ];
  return [
    ...peaks.map((peak) => {
      const status = climbed.has(peak.id) ? 'climbed' : 'unclimbed';
      return {
        id: peak.id,
        lat: peak.lat,
        lon: peak.lon,
        art: peak.id === selectedId ? `${status}_selected` : status,
        name: `${fullName(peak)}, ${metres(peak.elevation_m)}, ${t(`peak.${status}`)}`,
        text: hasNamesake(peak)
          ? `${localText(peak, 'name')}\n(${localText(peak, 'mountain')})`
          : localText(peak, 'name'),
        isPeak: true,
      };
    }),
    ...spots.filter(Boolean),
  ];
}

/**
 * The names that fit in this view, clear of the `covered` boxes. The selected peak's comes first; higher peaks and
 * larger towns beat the others.
 */
export function labelsOf({ markers, selectedId, camera, size, covered, withTowns }, { localText }) {
  const [foremost, ...rest] = [...markers]
    .sort((a, b) => (b.id === selectedId) - (a.id === selectedId))
    .map(({ lat, lon, text, art }) => ({
      kind: 'peak',
      lat,
      lon,
      text,
      radius: MARKER_ART[art].radius,
      isMarker: true,
    }));
  const place = (kind, radius) => (spot) => ({
    kind,
    lat: spot.lat,
    lon: spot.lon,
    text: localText(spot, 'name'),
    radius,
  });
  const shownTowns = towns.filter((town) => camera.zoom >= EVERY_TOWN_ZOOM || town.population >= LARGE_TOWN);
  const geography = withTowns ? [...shownTowns.map(place('town', 3)), ...COUNTRIES.map(place('country', 0))] : [];
  const others = camera.zoom >= TOWNS_FIRST_ZOOM ? [...geography, ...rest] : [...rest, ...geography];
  const creditLine = { left: size.width - CREDIT.width, top: size.height - CREDIT.height, ...CREDIT };
  return placeLabels(foremost ? [foremost, ...others] : others, camera, size, [creditLine, ...covered]);
}
