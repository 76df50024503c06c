import L from 'leaflet';
import { BUNDLED_MAX_ZOOM, bundledMinZoom, isSameView } from '../../../rules/map/camera.js';
import { addBaseLayers, toLatLng, toPlace } from './base_layers.js';
import { watchGestures } from './gestures.js';
import { sceneLayers } from './scene_layers.js';

/** Puts Leaflet in `container`, and returns the few things that React needs to tell it. */
export function createLeafletMap(container, firstCamera, report) {
  const map = L.map(container, {
    center: toLatLng(firstCamera),
    zoom: firstCamera.zoom,
    zoomSnap: 0,
    wheelPxPerZoomLevel: 40,
    maxZoom: BUNDLED_MAX_ZOOM,
    maxBoundsViscosity: 1,
    bounceAtZoomLimits: false,
    zoomControl: false,
    attributionControl: false,
    // It would also measure a hidden tab, as nothing.
    trackResize: false,
    boxZoom: false,
    tapHold: false,
    doubleClickZoom: false,
  });
  addBaseLayers(map);
  watchGestures(map, report);
  const draw = sceneLayers(map, (marker) => report('onTap', { lat: marker.lat, lon: marker.lon }));

  let serial = firstCamera.serial;
  // Where the map was sent, until the hiker takes it over.
  let goal = null;
  let isZooming = false;
  let isCorrecting = false;
  const here = () => ({ ...toPlace(map.getCenter()), zoom: map.getZoom() });

  function measure() {
    const size = { width: container.clientWidth, height: container.clientHeight };
    if (size.height === 0) return;
    map.invalidateSize();
    map.setMinZoom(bundledMinZoom(size));
  }

  // Leaflet drops a move that is asked for during a zoom, and a resize throws a running one off its course.
  function rest() {
    if (isZooming || isCorrecting) return;
    if (goal && !isSameView(here(), goal)) {
      isCorrecting = true;
      map.setView(toLatLng(goal), goal.zoom, { animate: false });
      isCorrecting = false;
    }
    report('onRest', { ...here(), serial });
  }

  const handOver = () => (goal = null);
  for (const type of ['pointerdown', 'wheel', 'keydown', 'focusin']) {
    container.addEventListener(type, handOver, { capture: true, passive: true });
  }
  map.on({ drag: handOver, moveend: rest, 'zoomstart zoomend': ({ type }) => (isZooming = type === 'zoomstart') });

  const resizes = new ResizeObserver(measure);
  resizes.observe(container);

  return {
    draw,

    goTo(camera) {
      measure();
      goal = camera;
      serial = camera.serial;
      // Leaflet animates any difference in zoom, however small, as a zoom.
      const zoom = Math.abs(camera.zoom - map.getZoom()) < 0.001 ? map.getZoom() : camera.zoom;
      if (!isZooming) map.setView(toLatLng(camera), zoom);
    },

    remove() {
      resizes.disconnect();
      map.off('moveend', rest);
      // Leaflet's timer for the end of a zoom would outlive the map, and throw.
      if (isZooming) map.once('moveend', () => setTimeout(() => map.remove()));
      else map.remove();
    },
  };
}
