const HOLD_MS = 500;
const SLIP = 10;

/** Taps and holds on the map. Leaflet's own hold knows neither a mouse nor iOS's web view. */
export function watchGestures(map, { onTap, onHold }) {
  const container = map.getContainer();
  const placeOf = ({ lat, lng }) => ({ lat, lon: lng });
  let press = null;
  let held = false;

  function release() {
    clearTimeout(press?.timer);
    press = null;
  }

  function hold(event) {
    release();
    held = true;
    onHold(placeOf(map.mouseEventToLatLng(event)));
  }

  container.addEventListener('pointerdown', (event) => {
    release();
    held = false;
    if (event.isPrimary) press = { event, timer: setTimeout(hold, HOLD_MS, event) };
  });
  container.addEventListener('pointermove', ({ clientX, clientY }) => {
    if (press && Math.hypot(clientX - press.event.clientX, clientY - press.event.clientY) > SLIP) release();
  });
  for (const type of ['pointerup', 'pointercancel', 'pointerleave']) container.addEventListener(type, release);

  map.on('dragstart unload', release);
  map.on('contextmenu', ({ originalEvent }) => held || hold(originalEvent));
  map.on('click', ({ originalEvent, latlng }) => {
    // A screen reader's click has no position; Leaflet then gives the marker's.
    if (!held) onTap(placeOf(originalEvent.detail ? map.mouseEventToLatLng(originalEvent) : latlng));
    held = false;
  });
}
