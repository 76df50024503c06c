import L from 'leaflet';
import outline from '../../../assets/map/outline.json';
import relief from '../../../assets/map/relief.jpg';
import { RELIEF_CORNERS } from '../../../rules/map/camera.js';
import { reliefOpacity } from '../../../rules/map/outline.js';
import { afterPaint } from '../../hooks/after_paint.js';
import { STROKES } from '../scene_styles.js';

export const toLatLng = ({ lat, lon }) => L.latLng(lat, lon);
export const toPlace = ({ lat, lng }) => ({ lat, lon: lng });

export function pathOptions(style) {
  const { colour, width, opacity = 1, dashes, fill } = STROKES[style];
  const paint = fill
    ? { fillColor: fill, fillOpacity: 1 }
    : { color: colour, weight: width, opacity, dashArray: dashes };
  return { interactive: false, className: `map-${style}`, stroke: !fill, fill: Boolean(fill), ...paint };
}

const BOUNDS = L.latLngBounds(RELIEF_CORNERS.map(toLatLng));

// Held from the start, so that a map first opened after the connection drops still has its relief.
const reliefImage = Object.assign(new Image(), { src: relief.uri, alt: '' });

function addRelief(map) {
  const shading = L.imageOverlay(reliefImage.cloneNode(), BOUNDS, { pane: 'tilePane' }).addTo(map);
  const soften = () => shading.setOpacity(reliefOpacity(map.getZoom()));
  map.on('zoomend', soften);
  soften();
}

function addOutline(map) {
  L.geoJSON(outline, {
    filter: ({ properties }) => properties.kind in STROKES,
    style: ({ properties }) => pathOptions(properties.kind),
  }).addTo(map);
}

export function addBaseLayers(map) {
  map.setMaxBounds(BOUNDS);
  addRelief(map);
  // Its 5,000 points take longer than all the markers, which should not wait for them.
  const cancelOutline = afterPaint(() => addOutline(map));
  map.on('unload', cancelOutline);
}
