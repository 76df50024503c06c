import { screenPoint } from './camera.js';

export const LINE_HEIGHT = 15;

const boxAt = ({ x, y }, { left, top, width, height }) => ({ left: x + left, top: y + top, width, height });

const encloses = ({ width, height }, box) =>
  box.left >= 0 && box.top >= 0 && box.left + box.width <= width && box.top + box.height <= height;

const overlap = (a, b) =>
  a.left < b.left + b.width && b.left < a.left + a.width && a.top < b.top + b.height && b.top < a.top + a.height;

// An upper bound for the app's font at the labels' 12 points, as neither map can measure text before drawing it.
const widthOf = (text) => Math.ceil(text.length * 6.4 + (text.match(/[A-ZА-Яmwмтшщжфю]/g)?.length ?? 0) * 3 + 2);

function sidesOf({ text, radius }) {
  const lines = text.split('\n');
  const [width, height] = [Math.max(...lines.map(widthOf)), lines.length * LINE_HEIGHT];
  const [middle, level] = [-width / 2, -height / 2];
  return [
    { left: middle, top: radius, align: 'center' },
    { left: radius + 1, top: level, align: 'left' },
    { left: middle, top: -radius - height, align: 'center' },
    { left: -radius - 1 - width, top: level, align: 'right' },
  ].map((side) => ({ ...side, width, height }));
}

const symbolBox = ({ radius }, point) =>
  boxAt(point, { left: -radius, top: -radius, width: 2 * radius, height: 2 * radius });

/**
 * Gives as many places as possible a name that covers no marker, no other name and no `covered` box. Earlier places win.
 * A place is `{ lat, lon, text, radius, isMarker }`; a marker is drawn even when its name is not.
 * Each result adds `box`, the name's offset from the place. A place in view gets a name that is wholly in view.
 */
export function placeLabels(places, camera, size, covered = []) {
  const points = places.map((place) => screenPoint(place, camera, size));
  const taken = places.flatMap((place, index) => (place.isMarker ? [symbolBox(place, points[index])] : []));
  taken.push(...covered);
  const isFree = (box) => !taken.some((other) => overlap(box, other));

  return places.flatMap((place, index) => {
    const point = points[index];
    if (!place.text || !(place.isMarker || isFree(symbolBox(place, point)))) return [];
    const isInView = encloses(size, { left: point.x, top: point.y, width: 0, height: 0 });
    const fits = (box) => isFree(box) && (isInView ? encloses(size, box) : !overlap(box, { left: 0, top: 0, ...size }));
    // A hair's gap, so that rounding never makes a name collide with its own marker.
    const box = sidesOf({ ...place, radius: place.radius + 0.01 }).find((side) => fits(boxAt(point, side)));
    if (!box) return [];
    taken.push(boxAt(point, box), symbolBox(place, point));
    return [{ ...place, box }];
  });
}
