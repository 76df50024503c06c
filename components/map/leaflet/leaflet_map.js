import L from 'leaflet';
import { BUNDLED_MAX_ZOOM, bundledMinZoom } from '../../../rules/map/camera.js';
import { addBaseLayers, toLatLng } from './base_layers.js';
import { watchGestures } from './gestures.js';
import { labelLayers, markerLayers } from './symbols.js';

/** Puts Leaflet in `container`, and returns the few things that React needs to tell it. */
export function createLeafletMap(container, { view, interactive, onRest, onTap, onHold }) {
  const map = L.map(container, {
    center: toLatLng(view),
    zoom: view.zoom,
    zoomSnap: 0,
    wheelPxPerZoomLevel: 40,
    maxZoom: BUNDLED_MAX_ZOOM,
    maxBoundsViscosity: 1,
    bounceAtZoomLimits: false,
    renderer: L.svg({ padding: 0.5 }),
    zoomControl: false,
    attributionControl: false,
    // It would also measure a hidden tab, as nothing.
    trackResize: false,
    boxZoom: false,
    tapHold: false,
    dragging: interactive,
    touchZoom: interactive,
    scrollWheelZoom: interactive,
    doubleClickZoom: interactive,
    keyboard: interactive,
  });
  addBaseLayers(map);
  if (interactive) watchGestures(map, { onTap, onHold });
  const showMarkers = markerLayers(map, { interactive, onTap });
  const showLabels = labelLayers(map);

  // Names are placed for one zoom, and at any other they could overlap.
  let labelZoom = view.zoom;
  let zooming = false;
  let nextView = null;
  const revealNames = () => (map.getPane('names').hidden = zooming || Math.abs(map.getZoom() - labelZoom) > 0.001);

  function measure() {
    const size = { width: container.clientWidth, height: container.clientHeight };
    if (size.height === 0) return;
    map.invalidateSize();
    map.setMinZoom(bundledMinZoom(size));
  }

  function goTo(camera) {
    // Leaflet drops a move that is asked for during a zoom.
    nextView = zooming ? camera : null;
    if (zooming) return;
    measure();
    map.setView(toLatLng(camera), camera.zoom);
  }

  map.on('zoomstart zoomend', ({ type }) => {
    zooming = type === 'zoomstart';
    revealNames();
  });
  map.on('moveend', () => {
    if (nextView && !zooming) return goTo(nextView);
    const { lat, lng } = map.getCenter();
    onRest({ lat, lon: lng, zoom: map.getZoom() });
  });

  const resizes = new ResizeObserver(measure);
  resizes.observe(container);

  return {
    goTo,
    showMarkers,
    showLabels(labels, zoom) {
      labelZoom = zoom;
      showLabels(labels);
      revealNames();
    },
    remove() {
      resizes.disconnect();
      // Leaflet's timer for the end of a zoom outlives the map, and would then throw.
      map._animatingZoom = false;
      map.remove();
    },
  };
}
