import L from 'leaflet';
import relief from '../../../assets/map/relief.jpg';
import { RELIEF_CORNERS } from '../../../rules/map/camera.js';
import { outlineOpacity, reliefOpacity, wholeOutline } from '../../../rules/map/outline.js';
import { afterPaint } from '../../hooks/after_paint.js';
import { svgPaint, svgPath } from '../scene_styles.js';

export const toLatLng = ({ lat, lon }) => L.latLng(lat, lon);
export const toPlace = ({ lat, lng }) => ({ lat, lon: lng });

const BOUNDS = L.latLngBounds(RELIEF_CORNERS.map(toLatLng));

// Held from the start, so that a map first opened after the connection drops still has its relief.
const reliefImage = Object.assign(new Image(), { src: relief.uri, alt: '' });

function addFading(map, layer, opacityAt) {
  const fade = () => layer.setOpacity(opacityAt(map.getZoom()));
  map.on('zoomend', fade);
  fade().addTo(map);
}

/** One drawing that the browser scales. As a Leaflet layer, its points would be projected again after every zoom. */
function addOutline(map) {
  const { size, paths } = wholeOutline();
  const drawing = L.SVG.create('svg');
  drawing.setAttribute('viewBox', `0 0 ${size.width} ${size.height}`);
  drawing.setAttribute('preserveAspectRatio', 'none');
  drawing.innerHTML = paths
    .map(({ kind, path }) => svgPath({ d: path, ...svgPaint(kind), vectorEffect: 'non-scaling-stroke' }))
    .join('');
  addFading(map, L.svgOverlay(drawing, BOUNDS), outlineOpacity);
}

export function addBaseLayers(map) {
  map.setMaxBounds(BOUNDS);
  addFading(map, L.imageOverlay(reliefImage.cloneNode(), BOUNDS, { pane: 'tilePane' }), reliefOpacity);
  // Its 5,000 points take longer than all the markers, which should not wait for them.
  const cancelOutline = afterPaint(() => addOutline(map));
  map.on('unload', cancelOutline);
}
