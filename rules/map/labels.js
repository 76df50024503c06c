import { screenPoint } from './camera.js';

export const LINE_HEIGHT = 15;

// A marker's name must be this much nearer to it than to any other marker that has a name.
const OWNERSHIP_GAP = 8;
const FURTHER_OUT = [0, 8, 16, 26, 38];
// Places this far out of view are named too, so that a short drag does not uncover a blank.
const BEYOND_VIEW = 120;
const LONGEST_REACH = 260;
const DIAGONAL = Math.SQRT1_2;

const boxAt = ({ x, y }, { left, top, width, height }) => ({ left: x + left, top: y + top, width, height });

const encloses = ({ width, height }, box) =>
  box.left >= 0 && box.top >= 0 && box.left + box.width <= width && box.top + box.height <= height;

const overlap = (a, b) =>
  a.left < b.left + b.width && b.left < a.left + a.width && a.top < b.top + b.height && b.top < a.top + a.height;

/** How far a point is from a box; 0 inside it. */
export function gapTo({ left, top, width, height }, { x, y }) {
  const across = Math.max(left - x, 0, x - left - width);
  const down = Math.max(top - y, 0, y - top - height);
  return Math.sqrt(across * across + down * down);
}

/** Whether a place is in view, or so near that it may get a name. */
export const isNearView = (place, camera, size) =>
  gapTo({ left: 0, top: 0, ...size }, screenPoint(place, camera, size)) < BEYOND_VIEW;

// An upper bound for the app's font at the labels' 12 points, as neither map can measure text before drawing it.
const widthOf = (text) => Math.ceil(text.length * 6.4 + (text.match(/[A-ZА-Яmwмтшщжфю]/g)?.length ?? 0) * 3 + 2);

function sidesAt(reach, width, height) {
  const [middle, level, corner] = [-width / 2, -height / 2, reach * DIAGONAL];
  return [
    { left: middle, top: reach, align: 'center' },
    { left: reach + 1, top: level, align: 'left' },
    { left: middle, top: -reach - height, align: 'center' },
    { left: -reach - 1 - width, top: level, align: 'right' },
    { left: corner, top: corner, align: 'left' },
    { left: corner, top: -corner - height, align: 'left' },
    { left: -corner - width, top: corner, align: 'right' },
    { left: -corner - width, top: -corner - height, align: 'right' },
  ].map((side) => ({ ...side, width, height }));
}

/** The boxes that a name could take, best first, as offsets from its place. */
function boxesFor({ text, radius, isEssential }) {
  const lines = text.split('\n');
  const [width, height] = [Math.max(...lines.map(widthOf)), lines.length * LINE_HEIGHT];
  if (radius === 0) return [{ left: -width / 2, top: -height / 2, width, height, align: 'center' }];
  return (isEssential ? FURTHER_OUT : [0]).flatMap((further) => sidesAt(radius + further, width, height));
}

/**
 * Gives as many places as possible a name that covers no marker, no other name and no `covered` box, and that cannot
 * be taken for another marker's. Earlier places win.
 *
 * A place is `{ id, lat, lon, text, radius, isMarker, isEssential }`. A marker is drawn even when its name is not, an
 * essential name may stand further off, and with no radius a name lies on its place. Places that share an id are
 * choices for one name. Each result adds `box`, the name's offset from the place. A place in view gets a name that is
 * wholly in view.
 */
export function placeLabels(places, camera, size, covered = []) {
  const view = { left: 0, top: 0, ...size };
  const spots = places.map((place) => ({ place, ...screenPoint(place, camera, size) }));
  const nearby = spots.filter((spot) => gapTo(view, spot) < BEYOND_VIEW);
  const symbols = spots.filter((spot) => spot.place.isMarker && gapTo(view, spot) < BEYOND_VIEW + LONGEST_REACH);
  const rivals = symbols.filter(({ place }) => place.text);
  const taken = [...covered];
  const named = new Set();
  const clearance = (box, spot) => gapTo(box, spot) - spot.place.radius;

  const isFree = (box, spot) =>
    !taken.some((other) => overlap(box, other)) &&
    symbols.every((other) => other === spot || clearance(box, other) >= 0);
  const isOwn = (box, spot) =>
    rivals.every(
      (other) => other.place.id === spot.place.id || clearance(box, other) >= clearance(box, spot) + OWNERSHIP_GAP,
    );

  return nearby.flatMap((spot) => {
    const { id, text, radius, isMarker, isEssential } = spot.place;
    const dot = boxAt(spot, { left: -radius, top: -radius, width: 2 * radius, height: 2 * radius });
    if (!text || named.has(id) || !(isMarker || isEssential || isFree(dot, spot))) return [];
    const isInView = gapTo(view, spot) === 0;
    const box = boxesFor(spot.place).find((offset) => {
      const onScreen = boxAt(spot, offset);
      const isWhole = isInView ? encloses(size, onScreen) : radius > 0 && !overlap(onScreen, view);
      const needsOwner = isMarker || !isEssential;
      return isWhole && isFree(onScreen, spot) && (!needsOwner || isOwn(onScreen, spot));
    });
    if (!box) return [];
    named.add(id);
    taken.push(boxAt(spot, box), ...(isMarker ? [] : [dot]));
    return [{ ...spot.place, box }];
  });
}
