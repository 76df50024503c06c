import assert from 'node:assert/strict';
import { browserTest } from '../support/browser_test.js';

browserTest('over plain HTTP on a home network, the map and the share card work', async ({ server, openPhone }) => {
  // Browsers trust loopback as they do HTTPS, so the server stands in as the proxy for a name of its own.
  const phone = await openPhone({ server: { ...server, url: 'http://peaks.invalid' }, proxy: { server: server.url } });
  assert.equal(await phone.page.evaluate(() => isSecureContext), false);
  const hiker = await server.signIn();
  await hiker.putAll([{ peak_id: 'musala' }]);
  await phone.signIn(hiker.email);
  await phone.tap('tab-map');
  await phone.find('marker-musala').waitFor();
  await phone.tap('tab-home');
  await phone.tap('open-share-card');
  const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.tap('share')]);
  assert.equal(await download.failure(), null);
});

browserTest('a page may call an API at another origin, but runs no injected script', async ({ server, browser }) => {
  const page = await browser.newPage();
  await page.goto(server.url.replace('127.0.0.1', 'localhost'));
  assert.equal(await page.evaluate(async (api) => (await fetch(`${api}/health`)).status, server.url), 200);
  const hasRun = await page.evaluate(() => {
    document.body.append(Object.assign(document.createElement('script'), { text: 'window.hasRun = true' }));
    return window.hasRun;
  });
  assert.equal(hasRun, undefined);
});
