import { project } from './camera.js';

const FINGER_RADIUS = 24;

/** Every peak that a tap could have meant, nearest first. More than one is a pile, and the hiker chooses. */
export function peaksUnderTap(peaks, tap, zoom) {
  const finger = project(tap, zoom);
  return peaks
    .map((peak) => {
      const { x, y } = project(peak, zoom);
      return { peak, gap: Math.hypot(x - finger.x, y - finger.y) };
    })
    .filter(({ gap }) => gap <= FINGER_RADIUS)
    .sort((a, b) => a.gap - b.gap)
    .map(({ peak }) => peak);
}
