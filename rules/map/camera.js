// A camera is `{ lat, lon, zoom }` in Web Mercator, where the world is 256 points wide at zoom 0.
// Google Maps and Leaflet both count zoom this way.

export const RELIEF_CORNERS = [
  { lat: 48.5, lon: 18 },
  { lat: 36.5, lon: 33 },
];
export const BULGARIA_CORNERS = [
  { lat: 44.22, lon: 22.35 },
  { lat: 41.23, lon: 28.62 },
];
export const BUNDLED_MAX_ZOOM = 13;
const PEAK_ZOOM = 11;

const { PI } = Math;
const worldWidth = (zoom) => 256 * 2 ** zoom;
const clamp = (value, least, most) => Math.min(most, Math.max(least, value));

export function project({ lat, lon }, zoom) {
  return {
    x: (lon / 360 + 0.5) * worldWidth(zoom),
    y: (0.5 - Math.asinh(Math.tan((lat * PI) / 180)) / (2 * PI)) * worldWidth(zoom),
  };
}

function unproject({ x, y }, zoom) {
  return {
    lat: (Math.atan(Math.sinh((0.5 - y / worldWidth(zoom)) * 2 * PI)) * 180) / PI,
    lon: (x / worldWidth(zoom) - 0.5) * 360,
  };
}

export function screenPoint(place, camera, { width, height }) {
  const [point, centre] = [place, camera].map((spot) => project(spot, camera.zoom));
  return { x: point.x - centre.x + width / 2, y: point.y - centre.y + height / 2 };
}

function boxAround(places, zoom) {
  const points = places.map((place) => project(place, zoom));
  const [xs, ys] = [points.map(({ x }) => x), points.map(({ y }) => y)];
  return { left: Math.min(...xs), right: Math.max(...xs), top: Math.min(...ys), bottom: Math.max(...ys) };
}

/** The closest camera that shows every place inside the margins. */
export function fitCamera(places, { width, height }, { top, right, bottom, left }) {
  const box = boxAround(places, 0);
  const across = Math.max(1, width - left - right) / (box.right - box.left);
  const down = Math.max(1, height - top - bottom) / (box.bottom - box.top);
  const scale = Math.min(across, down, 2 ** PEAK_ZOOM);
  const x = (box.left + box.right + (right - left) / scale) / 2;
  const y = (box.top + box.bottom + (bottom - top) / scale) / 2;
  return { ...unproject({ x, y }, 0), zoom: Math.log2(scale) };
}

/** The widest zoom at which the bundled map still fills the view. */
export function bundledMinZoom({ width, height }) {
  const box = boxAround(RELIEF_CORNERS, 0);
  return Math.log2(Math.max(width / (box.right - box.left), height / (box.bottom - box.top)));
}

export function isOnBundledMap({ lat, lon }) {
  const [northWest, southEast] = RELIEF_CORNERS;
  return lat <= northWest.lat && lat >= southEast.lat && lon >= northWest.lon && lon <= southEast.lon;
}

/** The nearest camera whose whole view is on the bundled map. */
export function keepOnBundledMap(camera, size) {
  const zoom = clamp(camera.zoom, bundledMinZoom(size), BUNDLED_MAX_ZOOM);
  const box = boxAround(RELIEF_CORNERS, zoom);
  const centre = project(camera, zoom);
  const x = clamp(centre.x, box.left + size.width / 2, box.right - size.width / 2);
  const y = clamp(centre.y, box.top + size.height / 2, box.bottom - size.height / 2);
  return { ...unproject({ x, y }, zoom), zoom };
}
