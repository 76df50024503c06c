import L from 'leaflet';
import outline from '../../../assets/map/outline.json';
import relief from '../../../assets/map/relief.jpg';
import { RELIEF_CORNERS } from '../../../rules/map/camera.js';
import { afterPaint } from '../../hooks/after_paint.js';
import { colours } from '../../palette.js';

export const toLatLng = ({ lat, lon }) => L.latLng(lat, lon);

const BOUNDS = L.latLngBounds(RELIEF_CORNERS.map(toLatLng));

const water = { stroke: false, fillColor: colours.sea, fillOpacity: 1 };
const STYLES = {
  sea: water,
  lake: { ...water, fillColor: colours.river },
  river: { color: colours.river, weight: 1.2 },
  border: { color: colours.rock, weight: 1, opacity: 0.7 },
  country: { color: colours.frontier, weight: 1.5, fill: false },
};

// Held from the start, so that a map first opened after the connection drops still has its relief.
const reliefImage = Object.assign(new Image(), { src: relief.uri, alt: '' });

/** The relief's cells are 3 km wide, so close up it would be a blur that looks like terrain. */
const reliefOpacity = (zoom) => Math.min(1, Math.max(0, (12.5 - zoom) / 4));

function addRelief(map) {
  const shading = L.imageOverlay(reliefImage.cloneNode(), BOUNDS, { pane: 'tilePane' });
  const fade = () => {
    const opacity = reliefOpacity(map.getZoom());
    if (opacity > 0) shading.setOpacity(opacity).addTo(map);
    else shading.remove();
  };
  map.on('zoomend', fade);
  fade();
}

function addOutline(map) {
  L.geoJSON(outline, {
    interactive: false,
    filter: ({ properties }) => properties.kind in STYLES,
    style: ({ properties }) => STYLES[properties.kind],
  }).addTo(map);
}

export function addBaseLayers(map) {
  map.setMaxBounds(BOUNDS);
  addRelief(map);
  // Its 5,000 points take longer than all the markers, which should not wait for them.
  const cancelOutline = afterPaint(() => addOutline(map));
  map.on('unload', cancelOutline);
}
