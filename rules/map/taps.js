import { findPeak } from '../catalogue.js';
import { project } from './camera.js';
import { gapTo } from './labels.js';

const FINGER_RADIUS = 24;
// A name is a line of small text, so a finger may be this far outside it.
const NAME_SLACK = 8;
const DOUBLE_TAP = { ms: 350, points: 32 };

/**
 * Every peak that a tap on the scene could have meant, likeliest first. More than one is a pile, and the hiker
 * chooses. A name is part of its marker, and a tap right on it is never in doubt.
 */
export function peaksUnderTap({ markers, names, zoom }, place) {
  const finger = project(place, zoom);
  const fingerFrom = (item) => {
    const { x, y } = project(item, zoom);
    return { x: finger.x - x, y: finger.y - y };
  };
  const tappable = (items, measure) =>
    items.filter(({ peakIds }) => peakIds).map((item) => ({ ...item, gap: measure(item, fingerFrom(item)) }));

  const byName = tappable(names, ({ box }, point) => gapTo(box, point));
  const byMarker = tappable(markers, (_, { x, y }) => Math.hypot(x, y));
  const named = byName.find(({ gap }) => gap === 0);
  const near = [...byMarker, ...byName.map((name) => ({ ...name, gap: name.gap + FINGER_RADIUS - NAME_SLACK }))];
  const hits = named ? [named] : near.filter(({ gap }) => gap <= FINGER_RADIUS).sort((a, b) => a.gap - b.gap);
  return [...new Set(hits.flatMap(({ peakIds }) => peakIds))].map(findPeak);
}

/** Touches are `{ x, y, at }` on the screen, since the first tap may have moved the map under the second. */
export const isDoubleTap = (first, second) =>
  second.at - first.at <= DOUBLE_TAP.ms && Math.hypot(second.x - first.x, second.y - first.y) <= DOUBLE_TAP.points;
