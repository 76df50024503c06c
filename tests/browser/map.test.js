import assert from 'node:assert/strict';
import { findPeak, PEAKS } from '../../rules/catalogue.js';
import { browserTest } from '../support/browser_test.js';
import { firstNear, guestOnMap, markerPoint, markerShows, nameOnMap } from '../support/map_browser.js';
import { spotNear } from '../support/places.js';
import { referenceKm, referenceOrder } from '../support/reference_distance.js';
import { SOFIA } from '../support/samples.js';

browserTest('with location denied the map shows Bulgaria and a banner, and granted later, distances', async (world) => {
  const phone = await guestOnMap(world, { permissions: [] });
  await phone.sees('Location off — distances hidden');
  assert.doesNotMatch(await phone.find('near-list').innerText(), /\d km/);
  const countryView = await markerPoint(phone, 'botev');
  await phone.tap('near-row-musala');
  await markerPoint(phone, 'botev');
  await phone.page.reload();
  assert.deepEqual(await markerPoint(phone, 'botev'), countryView);
  await phone.tap('tab-peaks');
  await phone.tap('sort');
  assert.equal(await phone.find('option-distance').isDisabled(), true);
  await phone.tap('sheet-close');
  await phone.tap('tab-map');
  await phone.moveTo(SOFIA);
  await phone.context.grantPermissions(['geolocation']);
  await firstNear(phone, 'Dupevitsa');
});

browserTest(
  'Near me matches an independent haversine, follows the hiker, and sends the position nowhere',
  async (world) => {
    const sent = [];
    const prepare = (context) => context.on('request', (request) => sent.push(request.url(), request.postData()));
    const phone = await world.openPhone({ position: SOFIA, prepare });
    await phone.signIn();
    await phone.tap('tab-map');
    await firstNear(phone, 'Dupevitsa');
    await phone.find('near-row-golyamo-gradishte').waitFor();
    const rows = await phone
      .find(/^near-row-/)
      .evaluateAll((all) => all.map((row) => [row.dataset.testid, /[\d.]+ km/.exec(row.innerText)[0]]));
    assert.deepEqual(
      rows,
      referenceOrder(PEAKS, SOFIA).map((peak) => [`near-row-${peak.id}`, `${referenceKm(SOFIA, peak).toFixed(1)} km`]),
    );
    await phone.moveTo(findPeak('ruen'));
    await firstNear(phone, 'Ruen');
    assert.match(await phone.find('near-row-ruen').innerText(), /0\.0 km[^]*Border summit$/);
    await phone.tap('log-summit');
    await phone.save();
    await markerShows(phone, 'ruen', 'climbed');
    assert.doesNotMatch(sent.join(), /42\.(69|15)|23\.32|22\.51/);
  },
);

browserTest('a position that never comes blocks nothing, is asked for once, and ends in Retry', async (world) => {
  const prepare = (context) =>
    context.addInitScript(() => {
      window.requests = 0;
      navigator.geolocation.watchPosition = navigator.geolocation.getCurrentPosition = () => ++window.requests;
    });
  const phone = await world.openPhone({ position: SOFIA, prepare });
  await phone.signIn();
  await phone.tap('tab-map');
  await phone.sees('Finding your position');
  assert.equal(await phone.find(/^marker-/).count(), 39);
  await phone.find('location-ask').waitFor();
  assert.equal(await phone.page.evaluate(() => window.requests), 1);
});

browserTest('Musala turns green, then grey, among 39 markers', async (world) => {
  const phone = await world.openPhone();
  await phone.signIn();
  await phone.tap('tab-map');
  await phone.tap('near-row-musala');
  await phone.tap('peak-details');
  await phone.tap('log-climb');
  await phone.save();
  await phone.tap('back');
  await markerShows(phone, 'musala', 'climbed_selected');
  await phone.tap('peak-details');
  await phone.tap('peak-climb');
  await phone.tap('climb-delete');
  await phone.tap('dialog-confirm');
  await phone.tap('open-on-map');
  await markerShows(phone, 'musala', 'unclimbed_selected');
  assert.equal(await phone.page.getByTestId(/^marker-/).count(), 39);
});

browserTest('either of an overlapping pair is two taps away, by the list or by its marker', async (world) => {
  const phone = await guestOnMap(world);
  for (const [peakId, control] of [
    ['strazha', 'pile-row'],
    ['lyubash', 'pile-row'],
    ['lyubash', 'marker'],
  ]) {
    await phone.tap('fit-all');
    await phone.page.mouse.click(...(await markerPoint(phone, 'strazha')));
    await phone.sees('Which peak?');
    await markerPoint(phone, peakId);
    await phone.tap(`${control}-${peakId}`);
    await markerShows(phone, peakId, 'unclimbed_selected');
    const [, y] = await markerPoint(phone, peakId);
    assert.ok(
      y > 60 && y < (await phone.find('summary-close').boundingBox()).y - 40,
      'clear of the chips and the sheet',
    );
  }
});

browserTest('holding the map measures from there, and one tap returns to me', async (world) => {
  const phone = await guestOnMap(world, { position: SOFIA });
  await phone.tap('map-unclimbed');
  await phone.page.mouse.click(...(await markerPoint(phone, 'ruy')), { delay: 700 });
  await phone.sees('Distances are from your pin.');
  await firstNear(phone, 'Ruy');
  await phone.tap('back-to-me');
  await firstNear(phone, 'Dupevitsa');
});

browserTest('Near a town measures from the choice, which outlives a reload with the chip', async (world) => {
  const phone = await guestOnMap(world, { permissions: [] });
  await phone.tap('map-unclimbed');
  await phone.tap('near-place');
  await phone.find('place-search').fill('банско');
  await phone.tap('place-row');
  await firstNear(phone, 'Vihren');
  await phone.find('no-trails').waitFor();
  await phone.settle();
  await phone.page.reload();
  await phone.sees('Distances are from Bansko.');
  await firstNear(phone, 'Vihren');
  await nameOnMap(phone.page, 'town-Bansko').waitFor();
  assert.deepEqual([await phone.find('map-unclimbed').isChecked(), await phone.find('no-trails').count()], [true, 0]);
});

browserTest('the last view comes back, and from abroad the list still measures from the hiker', async (world) => {
  const london = { lat: 51.5, lon: -0.12 };
  const phone = await guestOnMap(world, { position: london });
  await firstNear(phone, referenceOrder(PEAKS, london)[0].name_en);
  await phone.tap('near-row-ruy');
  const before = await markerPoint(phone, 'ruy');
  await phone.page.reload();
  const after = await markerPoint(phone, 'ruy');
  assert.ok(Math.hypot(after[0] - before[0], after[1] - before[1]) < 3);
  await phone.tap('my-location');
  await phone.sees('You are beyond this map');
  const [x] = await markerPoint(phone, 'golyamo-gradishte');
  assert.ok(x < 390);
});

for (const locale of ['en-GB', 'bg-BG']) {
  browserTest(`with the connection off the map opens whole, and no names overlap (${locale})`, async (world) => {
    const phone = await world.openPhone({ locale, position: SOFIA });
    await phone.tap('continue-guest');
    await phone.find('peak-search').waitFor();
    await phone.page.waitForLoadState('networkidle');
    await phone.context.setOffline(true);
    await phone.tap('tab-map');
    await phone.page.waitForFunction(() => document.querySelector('img.leaflet-image-layer')?.naturalWidth > 0);

    for (const step of ['fit-all', 'near-row-lyubash', 'peaks-near']) {
      await phone.tap(step);
      await markerPoint(phone, 'lyubash');
      const names = await phone.page
        .locator('.map-label span')
        .filter({ visible: true })
        .evaluateAll((spans) =>
          spans.map((span) => ({
            ...span.getBoundingClientRect().toJSON(),
            text: span.textContent,
            spills: span.scrollWidth > span.clientWidth,
          })),
        );
      assert.ok(names.length > 5);
      const collide = (a, b) =>
        a !== b && a.left + 1 < b.right && b.left + 1 < a.right && a.top + 1 < b.bottom && b.top + 1 < a.bottom;
      assert.deepEqual(
        names.filter((name) => name.spills || names.some((other) => collide(name, other))).map(({ text }) => text),
        [],
      );
    }
  });
}

browserTest(
  'on a walk to the top with no signal, the map keeps the peak, its name, rings and relief',
  async (world) => {
    const phone = await guestOnMap(world, { position: spotNear('vihren', 2000, 140) });
    await phone.page.waitForLoadState('networkidle');
    await phone.context.setOffline(true);
    await phone.tap('near-row-vihren');
    await phone.find('summary-start').filter({ hasText: 'Vihren hut' }).waitFor();
    for (const metres of [900, 400, 40]) {
      await phone.moveTo(spotNear('vihren', metres, 140));
      await phone
        .find('summit-distance')
        .filter({ hasText: `${metres} m` })
        .waitFor();
      await phone.tap('my-location');
      await phone.settle();
      await nameOnMap(phone.page, 'vihren').waitFor();
      assert.ok((await phone.page.locator('path.map-ring').count()) > 0);
      assert.ok((await phone.page.locator('img.leaflet-image-layer').evaluate(({ style }) => style.opacity)) > 0.5);
    }
    assert.equal(await phone.find('scale-bar').innerText(), '200 m');
  },
);

browserTest('a peak’s small map lets the page scroll', async (world) => {
  const phone = await guestOnMap(world, { height: 600 });
  await phone.page.goto(`${world.server.url}/peaks/ruy`);
  await phone.find('small-map').hover();
  await phone
    .find('small-map-picture')
    .filter({ hasText: /Ruy.*Zabel/ })
    .waitFor();
  await phone.page.mouse.wheel(0, 600);
  await phone.page.waitForFunction(
    () => document.querySelector('[data-testid=small-map]').getBoundingClientRect().top < 0,
  );
});

browserTest('a marker that is chosen by keyboard keeps the focus, and grows round its summit', async (world) => {
  const phone = await guestOnMap(world, { permissions: [] });
  const marker = phone.find('marker-botev');
  await marker.press('Enter');
  await markerShows(phone, 'botev', 'unclimbed_selected');
  await phone.settle();
  assert.equal(await phone.page.evaluate(() => document.activeElement.dataset.testid), 'marker-botev');
  assert.deepEqual(await marker.locator('svg').boundingBox(), await marker.boundingBox());
});

browserTest(
  'a new list of near peaks opens at its top, though a summary hid the last one in mid-scroll',
  async (world) => {
    const phone = await guestOnMap(world, { position: SOFIA });
    const list = phone.find('near-list');
    for (const button of ['peaks-near', 'map-unclimbed']) {
      await phone.settle();
      await list
        .locator('[data-testid^=near-row-]')
        .last()
        .evaluate(async (row) => {
          row.scrollIntoView({ block: 'nearest' });
          await new Promise(requestAnimationFrame);
          row.click();
        });
      await phone.find('peak-summary').waitFor();
      await phone.settle();
      await phone.tap(button);
      await list.waitFor();
      await phone.settle();
      assert.equal(await list.evaluate(({ scrollTop }) => scrollTop), 0, button);
    }
  },
);
