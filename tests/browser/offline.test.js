import assert from 'node:assert/strict';
import { readFileSync, writeFileSync } from 'node:fs';
import { afterEach } from 'node:test';
import { browserTest } from '../support/browser_test.js';
import { startDeployment } from '../support/deployment.js';

const cleanUps = [];
afterEach(() => Promise.all(cleanUps.splice(0).map((cleanUp) => cleanUp())));

const whenKept = ({ page }) => page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
const versionsIn = ({ page }) => page.evaluate(() => [...new Set(window.scriptVersions)]);
const whenRunning = ({ page }, version) => page.waitForFunction((v) => window.scriptVersions?.[0] === v, version);

/** Leaves the worker's copy as the only one. */
async function emptyHttpCache({ context, page }) {
  await (await context.newCDPSession(page)).send('Network.clearBrowserCache');
}

// A headless page is never hidden.
const setHidden = ({ page }, hidden) =>
  page.evaluate((value) => {
    Object.defineProperty(document, 'hidden', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, hidden);

/** Comes back to the app, which then looks for a new version. Resolves once one has taken over. */
async function returnAndUpdate(tab) {
  await tab.page.evaluate(() => {
    window.takenOver = new Promise((resolve) => (navigator.serviceWorker.oncontrollerchange = () => resolve()));
  });
  await setHidden(tab, false);
  await tab.page.evaluate(() => window.takenOver);
  await whenKept(tab);
}

/** A signed-in hiker's first visit to a server of their own. */
async function firstVisit(world, options) {
  const site = await startDeployment({ after: (cleanUp) => cleanUps.push(cleanUp) });
  const phone = await world.openPhone({ server: site.server, ...options });
  await phone.signIn();
  await whenKept(phone);
  return { site, phone, openTab: (path) => world.openTab(phone.context, path, site.server) };
}

browserTest('after one visit, every address opens with no signal, and a climb can be logged', async (world) => {
  const { site, phone, openTab } = await firstVisit(world);
  site.takeDown();
  await emptyHttpCache(phone);
  await phone.context.setOffline(true);
  const failed = [];
  phone.context.on('requestfailed', (request) => request.resourceType() !== 'xhr' && failed.push(request.url()));

  const landmarks = {
    '/peaks': 'peak-row-musala',
    '/peaks/strazha?from=a-friend': 'log-climb',
    '/map': 'marker-musala',
    '/diary/': 'add-many',
    '/add-many': 'many-text',
    '/settings': 'language-bg',
    '/share': 'share-card',
    '/': 'progress-count',
  };
  for (const [path, testId] of Object.entries(landmarks)) {
    const tab = await openTab(path);
    await tab.find(testId).first().waitFor();
    await tab.page.waitForLoadState('networkidle');
    await tab.page.close();
  }
  await phone.page.reload();
  await phone.log('ruy');
  await phone.count(1);
  assert.deepEqual(failed, []);
});

browserTest('the API and the server’s own pages are never answered from the cache', async (world) => {
  const { site, phone } = await firstVisit(world);
  await phone.log('ruy');
  const paths = ['/health', '/privacy', '/privacy?language=bg', '/climbs', '/achievements'];
  const tab = await phone.context.newPage();
  for (const path of paths) assert.equal((await tab.goto(site.server.url + path)).fromServiceWorker(), false, path);

  const kept = await phone.page.evaluate(async () => {
    const stores = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    return (await Promise.all(stores.map((store) => store.keys()))).flat().map(({ url }) => new URL(url).pathname);
  });
  assert.deepEqual(kept.filter((path) => !/^\/(_expo|assets|icons)\//.test(path)).sort(), [
    '/favicon.ico',
    '/index.html',
    '/manifest.webmanifest',
  ]);
});

browserTest('a new version waits while notes are being typed, and moves in once the tab is left', async (world) => {
  const { site, phone, openTab } = await firstVisit(world);
  await phone.tap('log-climb');
  await phone.pickPeak('ruy');
  await phone.find('climb-notes').fill('Mid-sentence');
  await site.deploy(2);
  await returnAndUpdate(phone);
  await Promise.all([phone.page.waitForResponse('**/index.html'), setHidden(phone, true)]);

  const second = await openTab('/map');
  await second.find('marker-musala').waitFor();
  assert.deepEqual([await versionsIn(phone), await versionsIn(second)], [[1], [2]]);
  assert.equal(await phone.find('climb-notes').inputValue(), 'Mid-sentence');

  await setHidden(phone, false);
  await phone.tap('sheet-close');
  await phone.find('climb-notes').waitFor({ state: 'detached' });
  await phone.context.setOffline(true);
  await setHidden(phone, true);
  await whenRunning(phone, 2);
  await phone.tap('log-climb');
  await phone.pickPeak('ruy');
  assert.equal(await phone.find('climb-notes').inputValue(), 'Mid-sentence');
  assert.deepEqual(await versionsIn(phone), [2]);
});

browserTest('a tab that has only its first script gets the rest of its own version', async (world) => {
  const { site, phone, openTab } = await firstVisit(world);
  // A tab that is opened in the background gets no frames, and so fetches nothing more.
  await phone.context.addInitScript(() => {
    const nextFrame = window.requestAnimationFrame;
    const shown = new Promise((resolve) => (window.show = resolve));
    window.requestAnimationFrame = (task) => void shown.then(() => nextFrame(task));
  });
  const late = await openTab('/peaks');
  await site.deploy(2);
  await returnAndUpdate(phone);
  await emptyHttpCache(phone);
  assert.deepEqual(await late.page.evaluate(() => window.scriptVersions), [1]);

  await late.page.evaluate(() => window.show());
  await late.find('peak-row-musala').waitFor();
  assert.deepEqual(await versionsIn(late), [1]);
});

browserTest('a first visit whose version is replaced half-way starts again with the new one', async (world) => {
  const site = await startDeployment({ after: (cleanUp) => cleanUps.push(cleanUp) });
  const goLive = await site.stage(2);
  function deployFirst(route) {
    goLive();
    return route.continue();
  }
  const prepare = (context) => context.route('**/deferred_parts-*', deployFirst, { times: 1 });
  const phone = await world.openPhone({ server: site.server, prepare });
  await phone.tap('continue-guest');
  await phone.find('peak-row-musala').waitFor();
  assert.deepEqual(await versionsIn(phone), [2]);
  // Chromium's own words for a script that is gone.
  for (const complaint of world.complaints.splice(0)) assert.match(complaint, /^Refused to execute script/);
});

browserTest(
  'an update that does not arrive whole leaves the old version working, and is tried again',
  async (world) => {
    const { site, phone } = await firstVisit(world);
    await site.deploy(2);
    const page = readFileSync(site.file('index.html'));
    writeFileSync(site.file('index.html'), '<h1>Down for maintenance</h1>');
    await phone.page.evaluate(async () => {
      const { installing } = await (await navigator.serviceWorker.ready).update();
      await new Promise((resolve) => (installing.onstatechange = resolve));
    });
    await phone.context.setOffline(true);
    await phone.page.reload();
    await phone.tap('tab-map');
    await phone.find('marker-musala').waitFor();
    assert.deepEqual(await versionsIn(phone), [1]);

    writeFileSync(site.file('index.html'), page);
    await setHidden(phone, true);
    await phone.context.setOffline(false);
    await whenRunning(phone, 2);
  },
);

browserTest('it asks for persistent storage, and starts its worker only after the first screen', async (world) => {
  const noteRequests = () => {
    window.asked = [];
    const note = (api, method) => {
      const call = api[method].bind(api);
      api[method] = (...args) => {
        window.asked.push([method, Boolean(document.querySelector('[data-testid=email-input]'))]);
        return call(...args);
      };
    };
    note(navigator.storage, 'persist');
    note(navigator.serviceWorker, 'register');
  };
  const phone = await world.openPhone({ prepare: (context) => context.addInitScript(noteRequests) });
  await whenKept(phone);
  assert.deepEqual(await phone.page.evaluate(() => window.asked), [
    ['persist', true],
    ['register', true],
  ]);
});

browserTest('it can be installed, under the app’s names and with icons of the stated sizes', async (world) => {
  const phone = await world.openPhone();
  const devtools = await phone.context.newCDPSession(phone.page);
  const { installabilityErrors } = await devtools.send('Page.getInstallabilityErrors');
  assert.deepEqual(
    installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito'),
    [],
  );

  const manifest = JSON.parse((await devtools.send('Page.getAppManifest')).data);
  const [en, bg] = ['en', 'bg'].map((language) => JSON.parse(readFileSync(`locales/${language}/system.json`)).app);
  assert.deepEqual(
    [manifest.name, manifest.short_name, manifest.name_localized.bg, manifest.short_name_localized.bg],
    [en.name, en.short_name, bg.name, bg.short_name],
  );
  for (const { src, sizes } of manifest.icons) {
    const png = await (await phone.page.request.get(world.server.url + src)).body();
    assert.equal(`${png.readUInt32BE(16)}x${png.readUInt32BE(20)}`, sizes);
  }
});
