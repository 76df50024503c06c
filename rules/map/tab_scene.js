// The Map tab's scene, from the state of its store.
import { controlBoxes, footBoxes, mapSize, topControlsHeight } from './layout.js';
import { isPeak } from './origin.js';
import { sceneOf } from './scene.js';

/** Only what the scene depends on, and flat, so that a change to anything else redraws nothing. */
export function sceneInputs({ camera, peaks, climbed, selected, origin, fix, renderer, frame, stop, ...state }) {
  const originIsShown = isPeak(origin) && peaks.includes(origin);
  return {
    camera,
    peaks,
    climbed,
    plans: state.plans,
    showsPlan: state.status === 'planned',
    fix,
    renderer,
    highlighted: selected ?? (originIsShown ? origin : null),
    pin: originIsShown ? null : origin,
    ...mapSize(frame, stop),
    controlsHeight: topControlsHeight(frame, state.showsTrailsNote),
    buttonCount: state.hasGoogle ? 3 : 2,
  };
}

export function tabScene({ width, height, controlsHeight, buttonCount, renderer, ...subject }, wording) {
  const size = { width, height };
  const covered = [...controlBoxes(size, controlsHeight, buttonCount), ...footBoxes(size, renderer)];
  return sceneOf({ ...subject, size, covered, withGeography: renderer === 'bundled' }, wording);
}
