// The bundled map as phones run it: the page from `npm run test:bundles`, with the map's real store as its host.
// The messages between them are those of Expo's web view wrapper, and each takes its time.
import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { parse } from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { findPeak } from '../../rules/catalogue.js';
import { isSameView, screenPoint } from '../../rules/map/camera.js';
import { browserTest } from '../support/browser_test.js';
import { headlessMap } from '../support/headless_map.js';
import { markerShows, middleOf, nameOnMap } from '../support/map_browser.js';

const BUNDLE = new URL('../../.expo/phones/www.bundle/', import.meta.url);
const [LYUBASH, MUSALA] = ['lyubash', 'musala'].map(findPeak);

/** Delivers in order, each `lag` ms after it was sent. */
function slowLine(lag) {
  let last = Promise.resolve();
  return (deliver) => (last = Promise.all([last, delay(lag)]).then(deliver));
}

async function openWebView(world, tab, { lag, onceMounted }) {
  const context = await world.browser.newContext({ viewport: tab.size(), hasTouch: true });
  const page = await context.newPage();
  page.setDefaultTimeout(15000);
  page.on('pageerror', (error) => world.complaints.push(error.stack));
  const { rest, touch, hold, tap, store } = tab.map;
  const actions = { onRest: rest, onTouch: touch, onHold: hold, onTap: (place) => tap(place, tab.scene()) };
  const props = () => ({
    names: Object.keys(actions),
    props: { camera: tab.state().camera, scene: tab.scene(), label: 'Map', language: 'en' },
  });
  const [toPage, toHost] = [slowLine(lag), slowLine(lag)];
  const dispatch = (detail) => window.dispatchEvent(new CustomEvent('$$dom_event', { detail }));
  function sendProps() {
    const data = props();
    // As on a phone, what is sent while the page loads or after it has gone is lost.
    toPage(() => page.evaluate(dispatch, { type: '$$props', data }).catch(() => {}));
  }

  const reports = [];
  await page.exposeFunction('postToHost', (message) => {
    const { type, data } = JSON.parse(message);
    toHost(() => {
      if (type === '$$dom_ready') return sendProps();
      actions[data.actionId](...data.args);
      if (data.actionId === 'onRest') reports.push(data.args[0]);
    });
  });
  await page.addInitScript(
    (json) => (window.ReactNativeWebView = { postMessage: window.postToHost, injectedObjectJson: () => json }),
    JSON.stringify({ EXPO_DOM_HOST_OS: 'android', initialProps: props() }),
  );
  store.subscribe(sendProps);
  onceMounted?.();
  // An export keeps pictures and fonts apart, named by hash alone. A phone has them beside the page.
  await page.route(/\.(jpg|ttf)$/, (route) =>
    route.fulfill({ path: fileURLToPath(new URL(`../assets/${parse(route.request().url()).name}`, BUNDLE)) }),
  );
  const html = (await readdir(BUNDLE)).find((name) => name.endsWith('.html'));
  await page.goto(new URL(html, BUNDLE).href);

  async function arrival() {
    const hasArrived = () =>
      reports.at(-1)?.serial === tab.state().camera.serial && isSameView(reports.at(-1), tab.state().camera);
    while (!hasArrived()) await page.evaluate(() => new Promise(requestAnimationFrame));
  }
  return { page, reports, arrival };
}

async function assertDrawn({ page }, peak, camera, size) {
  const [x, y] = await middleOf(page.getByTestId(`marker-${peak.id}`));
  const wanted = screenPoint(peak, camera, size);
  assert.ok(Math.hypot(x - wanted.x, y - wanted.y) < 3, `${peak.id} is at ${x}, ${y}`);
}

for (const lag of [0, 40, 250]) {
  browserTest(`a peak asked for while the web view loads is shown, with ${lag} ms between them`, async (world) => {
    const tab = headlessMap();
    let goal;
    function onceMounted() {
      tab.map.reveal(MUSALA);
      goal = tab.state().camera;
    }
    const view = await openWebView(world, tab, { lag, onceMounted });
    await view.arrival();
    await nameOnMap(view.page, 'musala').waitFor();
    await assertDrawn(view, MUSALA, goal, tab.size());
    assert.deepEqual([view.reports[0].serial, view.reports[0].zoom < 7], [0, true]);
    await view.page.waitForFunction(() => document.querySelector('img.leaflet-image-layer').naturalWidth > 0);
    await view.page.waitForFunction(() => [...document.fonts].some(({ status }) => status === 'loaded'));
  });
}

browserTest('behind a slow host a name opens its peak, and the last of several quick moves wins', async (world) => {
  const tab = headlessMap({ settings: { last_map_region: { ...LYUBASH, zoom: 8.9 } } });
  const view = await openWebView(world, tab, { lag: 120 });
  await view.arrival();
  await view.page.touchscreen.tap(...(await middleOf(nameOnMap(view.page, 'golesh'))));
  await markerShows(view, 'golesh', 'unclimbed_selected');

  tab.map.fit();
  tab.map.select(MUSALA);
  tab.map.measureFrom(LYUBASH);
  const goal = tab.state().camera;
  await view.arrival();
  await assertDrawn(view, LYUBASH, goal, tab.size());
});
