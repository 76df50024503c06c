import outline from '../../assets/map/outline.json' with { type: 'json' };
import { project, RELIEF_CORNERS, unproject } from './camera.js';

const AREAS = ['sea', 'lake'];
const LINES = ['river', 'border', 'country'];
const STRETCH_POINTS = 32;
// A tenth of a point is then under 2 m.
const DRAWING_ZOOM = 13;

const toPlace = ([lon, lat]) => ({ lat, lon });
const featuresOf = (kind) => outline.features.filter(({ properties }) => properties.kind === kind);

export const COUNTRY_NAMES = featuresOf('label').map(({ properties, geometry }) => ({
  ...properties,
  ...toPlace(geometry.coordinates),
}));

/** A line in short stretches, so that those out of view can be skipped. An area must stay whole to be filled. */
function stretchesOf(line) {
  const count = Math.ceil((line.length - 1) / STRETCH_POINTS);
  return Array.from({ length: count }, (_, index) =>
    line.slice(index * STRETCH_POINTS, (index + 1) * STRETCH_POINTS + 1),
  );
}

function measured(coordinates) {
  const box = { west: Infinity, east: -Infinity, south: Infinity, north: -Infinity };
  for (const [lon, lat] of coordinates) {
    if (lon < box.west) box.west = lon;
    if (lon > box.east) box.east = lon;
    if (lat < box.south) box.south = lat;
    if (lat > box.north) box.north = lat;
  }
  return { coordinates, corners: [toPlace([box.west, box.north]), toPlace([box.east, box.south])] };
}

function piecesOf(kind) {
  const rings = featuresOf(kind).flatMap(({ geometry: { type, coordinates } }) =>
    type === 'MultiPolygon' ? coordinates.flat() : coordinates,
  );
  return (AREAS.includes(kind) ? rings : rings.flatMap(stretchesOf)).map(measured);
}

const pieces = {};

/** The coast, lakes, rivers and borders in a view, as `{ kind, path }` with an SVG path in points, lowest first. */
export function outlineInView(camera, { width, height }) {
  const centre = project(camera, camera.zoom);
  const onScreen = (place) => {
    const { x, y } = project(place, camera.zoom);
    return [Math.round((x - centre.x + width / 2) * 10) / 10, Math.round((y - centre.y + height / 2) * 10) / 10];
  };
  const isInView = ({ corners }) => {
    const [[left, top], [right, bottom]] = corners.map(onScreen);
    return left < width && right > 0 && top < height && bottom > 0;
  };
  const pathOf = ({ coordinates }) => `M${coordinates.map((pair) => onScreen(toPlace(pair))).join(' ')}`;
  return [...AREAS, ...LINES]
    .map((kind) => ({ kind, path: (pieces[kind] ??= piecesOf(kind)).filter(isInView).map(pathOf).join('') }))
    .filter(({ path }) => path);
}

/** The same for the whole of the relief, and the size that it is drawn at. */
export function wholeOutline() {
  const [from, to] = RELIEF_CORNERS.map((corner) => project(corner, DRAWING_ZOOM));
  const size = { width: to.x - from.x, height: to.y - from.y };
  const centre = unproject({ x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 }, DRAWING_ZOOM);
  return { size, paths: outlineInView({ ...centre, zoom: DRAWING_ZOOM }, size) };
}

/** The relief's cells are 3 km wide, so close up it is softened: it tells high ground from low, and no more. */
export const reliefOpacity = (zoom) => Math.min(1, Math.max(0.6, (13.5 - zoom) / 5));

/** A border can be 200 m out. Close up it fades, so as to be taken neither for the real line nor for a path. */
export const outlineOpacity = (zoom) => Math.min(1, Math.max(0.3, (14.5 - zoom) / 2));
