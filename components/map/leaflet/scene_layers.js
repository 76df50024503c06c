import L from 'leaflet';
import { LINE_HEIGHT } from '../../../rules/map/labels.js';
import { layerOf, MARKER_RADII, testIdOf } from '../../../rules/map/markers.js';
import { markerSvg } from '../marker_art.js';
import { NAME_SIZE, NAME_STYLES, STROKES } from '../scene_styles.js';
import { toLatLng } from './base_layers.js';

function pathOptions(style) {
  const { colour, width, opacity = 1, dashes } = STROKES[style];
  return {
    color: colour,
    weight: width,
    opacity,
    dashArray: dashes,
    fill: false,
    interactive: false,
    className: `map-${style}`,
  };
}

/** Returns a function that shows exactly these items. It builds only those whose key is new, and updates the rest. */
function keyed({ keyOf, build, update }) {
  let shown = new Map();
  return (items) => {
    const next = new Map();
    for (const item of items) {
      const key = keyOf(item);
      next.set(key, shown.get(key) ?? build(item));
      update?.(next.get(key), item);
    }
    shown.forEach((layer, key) => next.has(key) || layer.remove());
    shown = next;
  };
}

const drawings = {};

/** Each kind's drawing is parsed once, and then copied. */
function iconOf({ art, number }) {
  drawings[art] ??= Object.assign(L.DomUtil.create('div'), { innerHTML: markerSvg(art) });
  const html = drawings[art].cloneNode(true);
  if (number) L.DomUtil.create('span', '', html).textContent = number;
  const size = 2 * MARKER_RADII[art];
  return L.divIcon({ html, className: 'map-marker', iconSize: [size, size], art, number });
}

/** A marker keeps its element when its look or its words change, and so keeps the keyboard's focus. */
function markerLayers(map, onPress) {
  const heightOf = (marker) => layerOf(marker) * 100000;

  return keyed({
    keyOf: testIdOf,
    build(marker) {
      const isPeak = marker.kind === 'peak';
      const layer = L.marker(toLatLng(marker), {
        icon: iconOf(marker),
        interactive: isPeak,
        keyboard: isPeak,
        bubblingMouseEvents: true,
        zIndexOffset: heightOf(marker),
      }).addTo(map);
      layer.getElement().dataset.testid = testIdOf(marker);
      layer.getElement().setAttribute('role', isPeak ? 'button' : 'img');
      layer.on('keypress', ({ originalEvent }) => ['Enter', ' '].includes(originalEvent.key) && onPress(marker));
      return layer;
    },
    update(layer, marker) {
      if (!layer.getLatLng().equals(toLatLng(marker))) layer.setLatLng(toLatLng(marker));
      const { art, number } = layer.getIcon().options;
      if (art !== marker.art || number !== marker.number)
        layer.setIcon(iconOf(marker)).setZIndexOffset(heightOf(marker));
      layer.getElement().setAttribute('aria-label', marker.label);
      layer.getElement().dataset.art = marker.art;
    },
  });
}

/** Names are placed for one zoom and hidden at any other, so they are plain elements that Leaflet need not follow. */
function nameLayers(map) {
  const pane = map.createPane('names');
  pane.setAttribute('aria-hidden', 'true');
  pane.style.cssText = `font-size:${NAME_SIZE}px;line-height:${LINE_HEIGHT}px`;
  let scene = { names: [] };

  const show = keyed({
    keyOf: ({ id, kind, text }) => `${id} ${kind} ${text}`,
    build({ id, kind, text }) {
      const { font, colour, hasDot } = NAME_STYLES[kind];
      const anchor = L.DomUtil.create('div', `map-label${hasDot ? ' map-dot' : ''}`, pane);
      anchor.style.cssText = `font-family:var(--${font});color:${colour}`;
      Object.assign(anchor.dataset, { id, kind });
      L.DomUtil.create('span', '', anchor).textContent = text;
      return anchor;
    },
    update(anchor, { box, ...place }) {
      const { x, y } = map.latLngToLayerPoint(toLatLng(place));
      Object.assign(anchor.style, { left: `${x}px`, top: `${y}px` });
      anchor.firstChild.style.cssText = `left:${box.left}px;top:${box.top}px;width:${box.width}px;text-align:${box.align}`;
    },
  });

  function refresh() {
    pane.hidden = !(Math.abs(map.getZoom() - scene.zoom) < 0.002);
    if (!pane.hidden) show(scene.names);
  }
  let isZooming = false;
  map.on('zoomstart', () => (isZooming = pane.hidden = true));
  map.on('zoomend viewreset', () => {
    isZooming = false;
    refresh();
  });
  return (next) => {
    scene = next;
    if (!isZooming) refresh();
  };
}

/** Returns a function that draws a scene. */
export function sceneLayers(map, onPress) {
  const showMarkers = markerLayers(map, onPress);
  const showNames = nameLayers(map);
  // Above the coast and the borders, which are added later.
  const renderer = L.svg({ padding: 0.5, pane: 'shadowPane' });
  const showRings = keyed({
    keyOf: ({ lat, lon, metres }) => `${lat} ${lon} ${metres}`,
    build: (ring) => L.circle(toLatLng(ring), { ...pathOptions('ring'), radius: ring.metres, renderer }).addTo(map),
  });
  const showLines = keyed({
    keyOf: ({ id, style }) => `${id} ${style}`,
    build: ({ style, from, to }) =>
      L.polyline([from, to].map(toLatLng), { ...pathOptions(style), renderer }).addTo(map),
  });

  return (scene) => {
    showMarkers(scene.markers);
    showNames(scene);
    showRings(scene.rings);
    showLines(scene.lines);
  };
}
