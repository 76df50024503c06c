import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { browserTest } from '../support/browser_test.js';
import { faultsAlong } from '../support/page_faults.js';
import { tour } from '../support/tour.js';

const faultsOnTour = (world, options) => faultsAlong((atStop) => tour(world, options, atStop), options.language);

browserTest('on every screen, axe finds nothing serious and no text is missing', async (world) => {
  // A tall window, as some of axe's rules skip what is scrolled out of view.
  assert.deepEqual(await faultsOnTour(world, { language: 'en', height: 2400 }), []);
});

browserTest(
  'in Bulgarian at 320 points and 200 % text, no screen has English or anything past the edge',
  async (world) => {
    assert.deepEqual(await faultsOnTour(world, { language: 'bg', width: 320, height: 640, textScale: 2 }), []);
  },
);

browserTest('in a wide window the app stays a column', async (world) => {
  const phone = await world.openPhone({ width: 1400 });
  const { x, width } = await phone.find('send-code').boundingBox();
  assert.ok(width < 520 && Math.abs(x + width / 2 - 700) < 10);
});

browserTest('the card shows 3/39 and 7 %, and is downloaded or shared as a PNG 1080 pixels wide', async (world) => {
  const hiker = await world.server.signIn();
  await hiker.putAll(['musala', 'botev', 'ruy'].map((peak_id) => ({ peak_id })));
  const phone = await world.openPhone();
  const { page } = phone;
  await phone.signIn(hiker.email);
  await phone.tap('open-share-card');
  assert.match(await phone.find('share-card').innerText(), /3\/39\s+7 %/);
  const [download] = await Promise.all([page.waitForEvent('download'), phone.tap('share')]);
  const png = readFileSync(await download.path());
  assert.deepEqual([png.toString('ascii', 1, 4), png.readUInt32BE(16), png.readUInt32BE(20)], ['PNG', 1080, 1350]);

  await page.evaluate(() => {
    navigator.canShare = () => true;
    navigator.share = ({ files }) =>
      (window.shared = files[0].type) && Promise.reject(new DOMException('', 'AbortError'));
  });
  await phone.tap('share');
  await page.waitForFunction(() => window.shared === 'image/png');
  assert.equal(await phone.find('toast').count(), 0);

  await page.evaluate(() => void (HTMLCanvasElement.prototype.toBlob = (done) => done(null)));
  await phone.tap('share');
  await phone.sees('Could not create card');
});
