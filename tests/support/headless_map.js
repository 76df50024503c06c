import { setImmediate as nextTurn } from 'node:timers/promises';
import { sceneInputs, tabScene } from '../../rules/map/tab_scene.js';
import { createPosition } from '../../state/core/position.js';
import { createWording } from '../../state/core/wording.js';
import { createMapStore } from '../../state/map_store.js';
import { handClock } from './headless_phone.js';

const WORDINGS = { en: createWording('en'), bg: createWording('bg') };

/** The Map tab with nothing drawn: its real store and the real position, over a phone's stand-in hardware. */
export function headlessMap({
  width = 390,
  height = 744,
  language = 'en',
  climbed = [],
  plans = [],
  answer = 'granted',
  settings = {},
} = {}) {
  const clock = handClock(1e9);
  const watches = new Set();
  const announced = [];
  const position = createPosition({
    clock,
    permission: {
      remembered: () => settings.location_permission,
      remember: (value) => (settings.location_permission = value),
    },
    locator: {
      permission: async () => answer,
      ask: async () => answer,
      servicesOn: async () => true,
      lastFix: async () => null,
      watch: (watch) => watches.add(watch) && (() => watches.delete(watch)),
    },
  });
  const map = createMapStore({
    frame: { width, height, statusBar: 0, chipsHeight: 44, headerHeight: 64 },
    climbed: new Set(climbed),
    plans,
    position,
    settings: { read: () => settings, change: (name, value) => (settings[name] = JSON.parse(JSON.stringify(value))) },
    hasGoogle: false,
    isOnline: () => true,
    announce: (key) => announced.push(key),
  });
  const state = map.store.getState;

  return {
    map,
    state,
    settings,
    clock,
    announced,
    hide: map.show(),
    size: () => ({ width, height: sceneInputs(state()).height }),
    scene: () => tabScene(sceneInputs(state()), WORDINGS[language]),
    panTo: ({ lat, lon }, zoom) => map.rest({ lat, lon, zoom, serial: state().camera.serial }),
    async watchPosition() {
      position.need();
      await nextTurn();
    },
    standAt: ({ lat, lon }) => watches.forEach(({ onFix }) => onFix({ lat, lon, accuracy: 10, at: clock.time })),
  };
}
