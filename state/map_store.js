import { createStore } from 'zustand/vanilla';
import { findPeak, PEAKS } from '../rules/catalogue.js';
import { isCamera, isOnBundledMap, isSameView, keepOnBundledMap, zoomInAt } from '../rules/map/camera.js';
import { centreOn, frameAll, frameCountry, frameHiker, frameNeighbours, framePeak } from '../rules/map/framing.js';
import { clearMargins, LOWERED, mapSize, RAISED, RESTING } from '../rules/map/layout.js';
import { restoredOrigin, storedOrigin } from '../rules/map/origin.js';
import { isDoubleTap, peaksUnderTap } from '../rules/map/taps.js';
import { hasStatus } from '../rules/peak_filters.js';

/** The chips' choices. Null is every peak. */
export const STATUSES = [null, 'unclimbed', 'climbed', 'planned'];

const PILE_PEAKS_IN_VIEW = 4;
const POSITION_FAILURES = ['denied', 'services_off', 'timed_out'];
const LIST = { selected: null, pile: null };

/** Planned peaks come in the plan's order. */
const peaksUnderChip = ({ status, climbed, plans }) =>
  status === 'planned' ? plans.map(({ id }) => findPeak(id)) : PEAKS.filter((peak) => hasStatus(peak, status, climbed));
const viewAt = ({ frame, stop, showsTrailsNote }) => ({
  size: mapSize(frame, stop),
  margins: clearMargins(frame, showsTrailsNote),
});

const wholeCountry = (state) => frameCountry(viewAt({ ...state, showsTrailsNote: false }));
const frameChip = (view, state) => (state.peaks.length > 0 ? frameAll(state.peaks, view) : wholeCountry(state));
const needsTrailsNote = (renderer, mapView) => renderer === 'bundled' && !mapView?.knows_no_trails;

function withinReach({ lat, lon, zoom }, { renderer, frame, stop }) {
  return renderer === 'bundled' ? keepOnBundledMap({ lat, lon, zoom }, mapSize(frame, stop)) : { lat, lon, zoom };
}

function openingState(given, { map_view, last_map_region, location_permission }) {
  const status = STATUSES.includes(map_view?.status) ? map_view.status : null;
  const origin = restoredOrigin(map_view?.origin);
  const state = { ...given, ...LIST, stop: RESTING, status, origin, peaks: peaksUnderChip({ ...given, status }) };
  const canReturn = isCamera(last_map_region) && (origin || location_permission !== 'denied');
  const camera = withinReach(canReturn ? last_map_region : wholeCountry(state), state);
  return { ...state, camera: { ...camera, serial: 0 }, showsTrailsNote: needsTrailsNote(given.renderer, map_view) };
}

/**
 * The Map tab: its one camera, the sheet's `stop`, the chip (`status`) and its `peaks`, the `selected` peak or the
 * `pile` to choose from, and the `origin` of distances when that is not the hiker.
 *
 * A renderer goes to `camera` whenever its `serial` changes, and reports each rest with the serial that it has drawn.
 * `announce` is given the key of a text to show.
 */
export function createMapStore({ frame, climbed, plans, position, settings, hasGoogle, isOnline, announce }) {
  let prefersBundled = false;
  let awaitsFix = false;
  let positionStatus = position.store.getState().status;
  let lastTouch = null;
  let lastTap = null;

  const bestRenderer = () => (hasGoogle && !prefersBundled && isOnline() ? 'google' : 'bundled');
  const store = createStore(() =>
    openingState(
      { frame, climbed, plans, hasGoogle, fix: position.store.getState().fix, renderer: bestRenderer() },
      settings.read(),
    ),
  );
  const { getState, setState } = store;
  const remember = (fields) => settings.change('map_view', { ...settings.read().map_view, ...fields });

  /** Every change that the hiker asks for. `aim` gives the camera, from the view and the state after the change. */
  function change(fields, aim) {
    awaitsFix = false;
    const before = getState();
    const next = { ...before, ...fields };
    if (next.status !== before.status) next.peaks = peaksUnderChip(next);
    if (aim) next.camera = { ...withinReach(aim(viewAt(next), next), next), serial: before.camera.serial + 1 };
    setState(next);
    if (next.status !== before.status || next.origin !== before.origin) {
      remember({ status: next.status, origin: storedOrigin(next.origin) });
    }
  }

  /** The plan is not in order of distance, so it gives way to every peak. */
  const listFrom = (origin) => ({
    ...LIST,
    origin,
    stop: RESTING,
    ...(getState().status === 'planned' && { status: null }),
  });

  function select(peak, fields) {
    change({ ...LIST, selected: peak, stop: RESTING, ...fields }, (view, { camera, fix }) =>
      framePeak(peak, view, { zoomNow: camera.zoom, fix }),
    );
  }

  function choose(peaks) {
    if (peaks.length === 0) change(LIST);
    else if (peaks.length === 1) select(peaks[0]);
    else change({ ...LIST, pile: peaks, stop: RESTING }, (view) => frameAll(peaks.slice(0, PILE_PEAKS_IN_VIEW), view));
  }

  /** The second half of a double tap means "closer" to the peak nearest the first half, or else to that spot. */
  function zoomIn({ place, peaks, before }) {
    if (peaks.length === 0) change(before, (_, { camera }) => zoomInAt(place, camera));
    else if (getState().selected !== peaks[0]) select(peaks[0]);
    else change({}, (view, { camera }) => centreOn(peaks[0], camera.zoom + 1, view));
  }

  /** The origin is given up only once there is a position to take its place. */
  function goToHiker(fix) {
    const isBeyond = getState().renderer === 'bundled' && !isOnBundledMap(fix);
    change({ origin: null }, (view, { camera }) =>
      isBeyond ? frameAll(PEAKS, view) : frameHiker(fix, view, camera.zoom),
    );
    if (isBeyond) announce('map.beyond');
  }

  function giveUpOnFix(status) {
    // With an origin of its own, the list does not show the notice that would explain this.
    if (awaitsFix && getState().origin) announce(`location.${status}`);
    awaitsFix = false;
  }

  function onPosition({ status, fix }) {
    const isNews = status !== positionStatus;
    positionStatus = status;
    if (fix !== getState().fix) setState({ fix });
    if (awaitsFix && status === 'live') goToHiker(fix);
    if (!isNews || !POSITION_FAILURES.includes(status)) return;
    giveUpOnFix(status);
    const { selected, pile, origin } = getState();
    if (status === 'denied' && !selected && !pile && !origin) change({}, (_, state) => wholeCountry(state));
  }

  function drawWith(renderer) {
    if (renderer !== getState().renderer) change({ renderer }, (_, { camera }) => camera);
    setState({ showsTrailsNote: needsTrailsNote(renderer, settings.read().map_view) });
    if (getState().showsTrailsNote) remember({ knows_no_trails: true });
  }

  return {
    store,
    select: (peak) => select(peak),
    showList: () => change(LIST),
    filter: (status) => change({ ...LIST, status }, status === 'planned' && getState().plans.length > 0 && frameChip),
    removeOrigin: () => change({ origin: null }),
    fit: () => change({}, frameChip),
    setStop: (stop) => setState({ stop }),
    toggleSheet: () => setState(({ stop }) => ({ stop: stop === RESTING ? RAISED : RESTING })),

    /** The map follows the position only until the result is called. The renderer is chosen now, not mid-gesture. */
    show() {
      drawWith(bestRenderer());
      onPosition(position.store.getState());
      const unsubscribe = position.store.subscribe(onPosition);
      return () => {
        unsubscribe();
        awaitsFix = false;
        setState({ showsTrailsNote: false });
      };
    },

    measure(sizes) {
      const { frame: before } = getState();
      if (Object.keys(sizes).some((name) => sizes[name] !== before[name])) setState({ frame: { ...before, ...sizes } });
    },

    /** `diary` is `{ climbed, plans }`. */
    setDiary(diary) {
      const { status, climbed, plans, peaks } = getState();
      const isAffected = status === 'planned' ? diary.plans !== plans : diary.climbed !== climbed;
      setState({ ...diary, peaks: isAffected ? peaksUnderChip({ ...diary, status }) : peaks });
    },

    switchRenderer() {
      prefersBundled = getState().renderer === 'google';
      drawWith(prefersBundled ? 'bundled' : 'google');
    },

    /** From a peak's page: the peak must show even if the chips were hiding it. */
    reveal: (peak) => select(peak, !getState().peaks.includes(peak) && { status: null }),

    /** From Home: the plan, with one day's peaks in view. */
    showOuting: (peaks) =>
      change({ ...LIST, status: 'planned', stop: RESTING }, (view, state) => frameChip(view, { ...state, peaks })),

    /** From a peak, a town or a start. */
    measureFrom(origin) {
      change(listFrom(origin), (view, { peaks }) => frameNeighbours(origin, peaks, view));
    },

    async locate() {
      const { status, fix } = position.store.getState();
      change({ ...LIST, stop: RESTING });
      if (fix) goToHiker(fix);
      awaitsFix = status !== 'live';
      await position.ask();
      const answer = position.store.getState().status;
      if (POSITION_FAILURES.includes(answer)) giveUpOnFix(answer);
    },

    rest({ serial, ...place }) {
      const { camera } = getState();
      if (serial !== camera.serial) return;
      if (!isSameView(place, camera)) setState({ camera: { ...place, serial } });
      settings.change('last_map_region', place);
    },

    /** A finger or a wheel has taken the map, so a position that comes late must not move it. */
    touch(touch) {
      awaitsFix = false;
      lastTouch = touch;
    },

    /** `place` is `{ lat, lon }`. A tap by keyboard or screen reader comes with no touch before it. */
    tap(place, scene) {
      const [first, touch] = [lastTap, lastTouch];
      lastTouch = null;
      if (first?.touch && touch && isDoubleTap(first.touch, touch)) {
        lastTap = { ...first, touch };
        return zoomIn(first);
      }
      const { selected, pile } = getState();
      lastTap = { touch, place, peaks: peaksUnderTap(scene, place), before: { selected, pile } };
      choose(lastTap.peaks);
    },

    hold({ lat, lon }) {
      // The rising sheet could cover the pin.
      const aim = getState().stop === LOWERED && ((view, { camera }) => centreOn({ lat, lon }, camera.zoom, view));
      change(listFrom({ lat, lon }), aim);
    },
  };
}
