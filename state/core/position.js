import { createStore } from 'zustand/vanilla';
import { distanceKm, isApproximate } from '../../rules/distance.js';

const SEARCH_MS = 8000;
const FRESH_MS = 5 * 60 * 1000;
// Bridges the moment between one screen's leaving and the next one's arrival.
const LINGER_MS = 1000;
const STEP_KM = 0.02;

const UNKNOWN_POSITION = {
  /** not_asked, denied, services_off, searching, timed_out or live. Unless it is live, `fix` is an old one. */
  status: 'not_asked',
  /** `{ lat, lon, accuracy, at }`, or null. It lives in memory only. */
  latestFix: null,
  /** The same, but it waits for a step of 20 m, so that lists are not redrawn for every fix. */
  fix: null,
};

/** The one source of the hiker's position. It watches only while a screen needs it and the app is in front. */
export function createPosition({ locator, clock, permission }) {
  const store = createStore(() => UNKNOWN_POSITION);
  let users = 0;
  let inFront = true;
  let watch = null;
  let cancelLinger = () => {};

  function stopWatching() {
    cancelLinger();
    watch?.end();
    watch = null;
    if (store.getState().status === 'live') store.setState({ status: 'searching' });
  }

  function block(status) {
    stopWatching();
    store.setState({ status, fix: null, latestFix: null });
  }

  function deny() {
    permission.remember('denied');
    block('denied');
  }

  function startWatching() {
    let cancelTimeout = () => {};
    const whileCurrent = (handle) => (value) => watch === thisWatch && handle(value);
    // Satellite time can be ahead of the phone's clock, and a fix from the future would not grow old.
    const receiving = (handle) => whileCurrent((fix) => fix && handle({ ...fix, at: Math.min(fix.at, clock.now()) }));
    const timeOutAfter = (delay) => {
      cancelTimeout();
      cancelTimeout = clock.after(delay, () =>
        store.setState(({ latestFix }) => ({ status: 'timed_out', fix: latestFix })),
      );
    };

    const onOldFix = receiving((fix) => {
      const { status, latestFix } = store.getState();
      if (status === 'live' || fix.at <= latestFix?.at) return;
      store.setState({ fix, latestFix: fix });
    });
    const onFix = receiving((fix) => {
      // A phone may open a watch with a position that it cached long ago.
      if (clock.now() - fix.at > FRESH_MS) return onOldFix(fix);
      timeOutAfter(FRESH_MS);
      const { fix: shown } = store.getState();
      const isSame = shown && distanceKm(shown, fix) < STEP_KM && isApproximate(shown) === isApproximate(fix);
      store.setState({ status: 'live', fix: isSame ? shown : fix, latestFix: fix });
    });

    const unwatch = locator.watch({ onFix, onDenied: whileCurrent(deny) });
    const thisWatch = {
      end() {
        cancelTimeout();
        unwatch();
      },
    };
    watch = thisWatch;
    store.setState({ status: 'searching' });
    timeOutAfter(SEARCH_MS);
    locator.lastFix().then(onOldFix, () => {});
  }

  /** Reads the permission afresh, as it may have changed in the system's settings, and never prompts. */
  async function check() {
    const [answer, servicesOn] = await Promise.all([locator.permission(), locator.servicesOn()]);
    if (answer === 'unknown') {
      // Some browsers go on saying "ask" after either answer; a running watch or our own note knows better.
      if (watch) return;
      return block(permission.remembered() === 'denied' ? 'denied' : 'not_asked');
    }
    // With the system's switch off, iOS reports every app as denied.
    if (!servicesOn) return block('services_off');
    if (answer === 'denied') return deny();
    granted();
  }

  function granted() {
    permission.remember('granted');
    if (users > 0 && inFront && !watch) startWatching();
  }

  const unavailable = () => block('timed_out');
  const refresh = () => check().catch(unavailable);

  return {
    store,
    refresh,

    /** Call while a screen needs the position, and call the result when it no longer does. */
    need() {
      users += 1;
      cancelLinger();
      refresh();
      return () => {
        users -= 1;
        if (users === 0 && watch) cancelLinger = clock.after(LINGER_MS, stopWatching);
      };
    },

    /** Prompts if the system still allows it, and searches again if the last search gave up. */
    async ask() {
      try {
        const answer = await locator.ask();
        if (!(await locator.servicesOn())) return block('services_off');
        if (answer !== 'granted') return deny();
        if (store.getState().status === 'timed_out') stopWatching();
        granted();
      } catch {
        unavailable();
      }
    },

    setInFront(value) {
      inFront = value;
      if (!inFront) stopWatching();
      else if (users > 0) refresh();
    },
  };
}
