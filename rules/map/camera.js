// A camera is `{ lat, lon, zoom }` in Web Mercator, where the world is 256 points wide at zoom 0.
// Google Maps and Leaflet both count zoom this way.

export const RELIEF_CORNERS = [
  { lat: 48.5, lon: 18 },
  { lat: 36.5, lon: 33 },
];
/** Any closer, and the 150 m by which a summit's position can be out would fill the view. */
export const BUNDLED_MAX_ZOOM = 15;

const EQUATOR_M = 40030174;

const { PI } = Math;
const worldWidth = (zoom) => 256 * 2 ** zoom;
const clamp = (value, least, most) => Math.min(most, Math.max(least, value));

export const isCamera = (value) => [value?.lat, value?.lon, value?.zoom].every(Number.isFinite);

export function project({ lat, lon }, zoom) {
  return {
    x: (lon / 360 + 0.5) * worldWidth(zoom),
    y: (0.5 - Math.asinh(Math.tan((lat * PI) / 180)) / (2 * PI)) * worldWidth(zoom),
  };
}

export function unproject({ x, y }, zoom) {
  return {
    lat: (Math.atan(Math.sinh((0.5 - y / worldWidth(zoom)) * 2 * PI)) * 180) / PI,
    lon: (x / worldWidth(zoom) - 0.5) * 360,
  };
}

export function screenPoint(place, camera, { width, height }) {
  const [point, centre] = [project(place, camera.zoom), project(camera, camera.zoom)];
  return { x: point.x - centre.x + width / 2, y: point.y - centre.y + height / 2 };
}

/** How far apart two places are drawn. */
export function pointsBetween(one, other, zoom) {
  const [from, to] = [project(one, zoom), project(other, zoom)];
  return Math.hypot(to.x - from.x, to.y - from.y);
}

export const metresPerPoint = ({ lat }, zoom) => (EQUATOR_M * Math.cos((lat * PI) / 180)) / worldWidth(zoom);

/** Renderers round a camera to whole pixels. */
export const isSameView = (one, other) =>
  Math.abs(one.zoom - other.zoom) < 0.002 && pointsBetween(one, other, one.zoom) < 2;

function boxAround(places, zoom) {
  const points = places.map((place) => project(place, zoom));
  const [xs, ys] = [points.map(({ x }) => x), points.map(({ y }) => y)];
  return { left: Math.min(...xs), right: Math.max(...xs), top: Math.min(...ys), bottom: Math.max(...ys) };
}

/** The closest camera, up to `maxZoom`, that shows every place inside the margins. */
export function fitCamera(places, { width, height }, { top, right, bottom, left }, maxZoom) {
  const box = boxAround(places, 0);
  const across = Math.max(1, width - left - right) / (box.right - box.left);
  const down = Math.max(1, height - top - bottom) / (box.bottom - box.top);
  const scale = Math.min(across, down, 2 ** maxZoom);
  const x = (box.left + box.right + (right - left) / scale) / 2;
  const y = (box.top + box.bottom + (bottom - top) / scale) / 2;
  return { ...unproject({ x, y }, 0), zoom: Math.log2(scale) };
}

/** One step closer, with `place` staying where it is on the screen. */
export function zoomInAt(place, camera) {
  const [point, centre] = [project(place, 0), project(camera, 0)];
  return { ...unproject({ x: (point.x + centre.x) / 2, y: (point.y + centre.y) / 2 }, 0), zoom: camera.zoom + 1 };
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
