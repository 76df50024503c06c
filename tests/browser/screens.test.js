import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import axe from 'axe-core';
import { browserTest } from '../support/browser_test.js';
import { tour } from '../support/tour.js';

const OWN_NAMES =
  /English|OpenStreetMap|ODbL|GeoNames|CC BY|Natural Earth|Font Awesome Free|Sofia Sans|OFL|\S+@example\.com/g;

async function seriousFaults(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 300)}`);
}

const wordsOn = (page) =>
  page.evaluate(() =>
    [
      document.title,
      document.body.innerText,
      ...[...document.querySelectorAll('[aria-label], [placeholder]')].flatMap((element) => [
        element.ariaLabel,
        element.placeholder,
      ]),
    ].join(' '),
  );

const textPastTheEdge = (page) =>
  page.evaluate(() =>
    [...document.querySelectorAll('div[dir=auto]')]
      .filter(
        (text) =>
          text.checkVisibility() &&
          (text.getBoundingClientRect().right > innerWidth + 1 || text.getBoundingClientRect().left < -1),
      )
      .map((text) => text.textContent),
  );

async function faultsOnTour(world, options, findFaults) {
  const faults = [];
  await tour(world, options, async (name, { page }) =>
    faults.push(...(await findFaults(page)).map((fault) => `${name}: ${fault}`)),
  );
  return faults;
}

browserTest('axe finds nothing serious on any screen, and no text is missing', async (world) => {
  const faults = async (page) => [
    ...(await seriousFaults(page)),
    ...((await wordsOn(page)).match(/\[missing[^\]]*/g) ?? []),
  ];
  assert.deepEqual(await faultsOnTour(world, { language: 'en' }, faults), []);
});

browserTest(
  'check 10: in Bulgarian, at 320 points and 200 % text, no screen shows English or runs off the edge',
  async (world) => {
    const prepare = (context) =>
      context.addInitScript(() =>
        addEventListener('DOMContentLoaded', () => (document.documentElement.style.fontSize = '200%')),
      );
    const faults = async (page) => [
      ...((await wordsOn(page)).replace(OWN_NAMES, '').match(/[a-z]+/gi) ?? []),
      ...(await textPastTheEdge(page)),
    ];
    assert.deepEqual(await faultsOnTour(world, { language: 'bg', width: 320, height: 640, prepare }, faults), []);
  },
);

browserTest('in a wide window the app stays a column', async (world) => {
  const phone = await world.openPhone({ width: 1400 });
  const { x, width } = await phone.find('send-code').boundingBox();
  assert.ok(width < 520 && Math.abs(x + width / 2 - 700) < 10);
});

browserTest(
  'check 11: the card shows 3/39 and 7 %, and is downloaded or shared as a PNG 1080 pixels wide',
  async (world) => {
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
  },
);
