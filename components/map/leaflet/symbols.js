import L from 'leaflet';
import { MARKER_ART } from '../marker_art.js';
import { toLatLng } from './base_layers.js';

/** Returns a function that makes the map show exactly these items, and rebuilds only those that have changed. */
function keyedLayers(build) {
  let shown = new Map();
  return (items) => {
    const next = new Map();
    for (const item of items) {
      const key = JSON.stringify(item);
      next.set(key, shown.get(key) ?? build(item));
    }
    shown.forEach((layer, key) => next.has(key) || layer.remove());
    shown = next;
  };
}

export function markerLayers(map, { interactive, onTap }) {
  return keyedLayers((marker) => {
    const { svg, radius } = MARKER_ART[marker.art];
    const tappable = interactive && Boolean(marker.isPeak);
    const layer = L.marker(toLatLng(marker), {
      icon: L.divIcon({ html: svg, className: 'map-marker', iconSize: [2 * radius, 2 * radius] }),
      interactive: tappable,
      keyboard: tappable,
      bubblingMouseEvents: true,
      zIndexOffset: Object.keys(MARKER_ART).indexOf(marker.art) * 10000,
    }).addTo(map);

    const element = layer.getElement();
    element.setAttribute('role', tappable ? 'button' : 'img');
    element.setAttribute('aria-label', marker.name);
    element.dataset.art = marker.art;
    if (tappable) {
      element.dataset.testid = `marker-${marker.id}`;
      layer.on('keypress', ({ originalEvent }) => ['Enter', ' '].includes(originalEvent.key) && onTap(marker));
    }
    return layer;
  });
}

export function labelLayers(map) {
  map.createPane('names').setAttribute('aria-hidden', 'true');
  return keyedLayers(({ text, kind, box, ...place }) => {
    const name = Object.assign(document.createElement('span'), { textContent: text });
    name.style.cssText = `left:${box.left}px;top:${box.top}px;width:${box.width}px;text-align:${box.align}`;
    const icon = L.divIcon({ html: name, className: `map-label map-${kind}`, iconSize: [0, 0] });
    return L.marker(toLatLng(place), { icon, pane: 'names', interactive: false, keyboard: false }).addTo(map);
  });
}
