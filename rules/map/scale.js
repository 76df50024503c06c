import { metresPerPoint } from './camera.js';
import { SCALE_BAR } from './layout.js';

const ROUND_METRES = [1, 10, 100, 1e3, 1e4, 1e5, 1e6].flatMap((power) => [power, 2 * power, 5 * power]);
// A smaller ring would claim more than we know of a summit's position.
const RING_METRES = [250, 500, 1000, 2000, 5000, 10000, 20000];
const SMALLEST_RING = 48;
const MOST_RINGS = 3;

/** The longest round distance that fits the scale bar, and its length in points. */
export function scaleBar(camera) {
  const perPoint = metresPerPoint(camera, camera.zoom);
  const metres = ROUND_METRES.findLast((length) => length / perPoint <= SCALE_BAR.width) ?? ROUND_METRES[0];
  return { metres, width: metres / perPoint };
}

/** Round distances from a summit that are worth a ring at this zoom. Each has its `radius` in points. */
export function ringsRound({ lat, lon }, zoom) {
  return RING_METRES.map((metres) => ({ lat, lon, metres, radius: metres / metresPerPoint({ lat }, zoom) }))
    .filter(({ radius }) => radius >= SMALLEST_RING)
    .slice(0, MOST_RINGS);
}
