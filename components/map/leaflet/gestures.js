import L from 'leaflet';
import { claimDrags } from '../../controls/drags.web.js';
import { toPlace } from './base_layers.js';

const HOLD_MS = 500;
const SLIP = 10;

// Leaves passive the listeners that Leaflet puts on the document for each touch. With any other kind, Chromium paints
// the whole page again as a finger lands and as it lifts. `claimDrags` cancels the moves in their place.
L.Browser.passiveEvents = false;

/** Touches, taps and holds on the map. Leaflet's own hold knows neither a mouse nor iOS's web view. */
export function watchGestures(map, report) {
  const container = map.getContainer();
  let press = null;
  let held = false;

  function release() {
    clearTimeout(press?.timer);
    press = null;
  }

  function hold(event) {
    release();
    held = true;
    report('onHold', toPlace(map.mouseEventToLatLng(event)));
  }

  claimDrags(container);
  container.addEventListener('pointerdown', (event) => {
    release();
    held = false;
    if (event.isPrimary) press = { event, timer: setTimeout(hold, HOLD_MS, event) };
    report('onTouch', { x: event.clientX, y: event.clientY, at: event.timeStamp });
  });
  container.addEventListener('pointermove', ({ clientX, clientY }) => {
    if (press && Math.hypot(clientX - press.event.clientX, clientY - press.event.clientY) > SLIP) release();
  });
  for (const type of ['pointerup', 'pointercancel', 'pointerleave']) container.addEventListener(type, release);
  for (const type of ['wheel', 'keydown']) {
    container.addEventListener(type, () => report('onTouch', null), { capture: true, passive: true });
  }

  map.on('dragstart unload', release);
  map.on('contextmenu', ({ originalEvent }) => held || hold(originalEvent));
  map.on('click', ({ originalEvent, latlng }) => {
    // A screen reader's click has no position; Leaflet then gives the marker's.
    if (!held) report('onTap', toPlace(originalEvent.detail ? map.mouseEventToLatLng(originalEvent) : latlng));
    held = false;
  });
}
