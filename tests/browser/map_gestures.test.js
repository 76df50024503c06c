import assert from 'node:assert/strict';
import { findPeak } from '../../rules/catalogue.js';
import { browserTest } from '../support/browser_test.js';
import {
  gapToStrazha,
  guestOnMap,
  markerPoint,
  markerShows,
  middleOf,
  nameOnMap,
  nearLyubash,
  startingAt,
} from '../support/map_browser.js';
import { SOFIA } from '../support/samples.js';

async function edges(phone) {
  await phone.settle();
  const map = await phone.page.locator('.bundled-map').boundingBox();
  const button = await phone.find(/^(sheet-toggle|summary-close)$/).boundingBox();
  return { mapBottom: map.y + map.height, sheetTop: button.y };
}

async function dragSheetTo(phone, y) {
  const { sheetTop } = await edges(phone);
  await phone.page.mouse.move(100, sheetTop + 10);
  await phone.page.mouse.down();
  await phone.page.mouse.move(100, y, { steps: 10 });
  await phone.settle();
  await phone.page.mouse.up();
  return edges(phone);
}

browserTest('a tap on a name opens its own peak', async (world) => {
  const phone = await guestOnMap(world, nearLyubash(8.9));
  for (const peakId of ['golesh', 'ruy', 'mechi-kamak']) {
    await phone.page.reload();
    await phone.find('near-list').waitFor();
    await phone.settle();
    await phone.page.mouse.click(...(await middleOf(nameOnMap(phone.page, peakId))));
    await markerShows(phone, peakId, 'unclimbed_selected');
  }
});

browserTest('a double tap on a marker gives that peak, closer than one tap does', async (world) => {
  const gapAfter = async (tapOn) => {
    const phone = await guestOnMap(world, { position: SOFIA, prepare: startingAt(findPeak('kitka'), 10.2) });
    await phone.page.mouse[tapOn](...(await markerPoint(phone, 'lyubash')));
    await phone.find('peak-summary').waitFor();
    const [x] = await markerPoint(phone, 'lyubash');
    await markerShows(phone, 'lyubash', 'unclimbed_selected');
    assert.ok(Math.abs(x - 195) < 3);
    return gapToStrazha(phone);
  };
  assert.equal(Math.round((await gapAfter('dblclick')) / (await gapAfter('click'))), 2);
});

browserTest('the map keeps in step with a sheet dragged fully down or up, and a tap brings it back', async (world) => {
  const phone = await guestOnMap(world);
  const resting = await edges(phone);
  const lowered = await dragSheetTo(phone, 799);
  assert.ok(lowered.sheetTop > resting.sheetTop + 200 && lowered.sheetTop - lowered.mapBottom < 30);
  await phone.tap('marker-vishegrad');
  assert.equal((await edges(phone)).mapBottom, resting.mapBottom);
  assert.ok(Math.abs((await edges(phone)).sheetTop - resting.sheetTop) < 2);
  assert.ok(Math.abs((await markerPoint(phone, 'vishegrad'))[0] - 195) < 3);

  await phone.tap('summary-close');
  assert.ok((await dragSheetTo(phone, 1)).sheetTop < 100);
  await phone.tap('near-row-musala');
  assert.ok(Math.abs((await edges(phone)).sheetTop - resting.sheetTop) < 2);
});

browserTest('the sheet is where it was after a visit to another tab', async (world) => {
  const phone = await guestOnMap(world);
  for (const y of [799, 420, 1]) {
    const before = await dragSheetTo(phone, y);
    await phone.tap('tab-peaks');
    await phone.settle();
    await phone.tap('tab-map');
    await phone.find('sheet-toggle').waitFor();
    assert.deepEqual(await edges(phone), before);
  }
});

browserTest('under a peak’s card the list keeps its place, and the Tab key goes to the card', async (world) => {
  const phone = await guestOnMap(world, { position: SOFIA });
  const row = phone.find('near-row-ruen');
  await row.focus();
  await phone.settle();
  const before = await row.boundingBox();
  await phone.page.keyboard.press('Enter');
  await phone.find('peak-summary').waitFor();
  assert.equal(await phone.find('near-list').count(), 0);
  await phone.page.keyboard.press('Tab');
  assert.ok(await phone.find('peak-summary').evaluate((card) => card.contains(document.activeElement)));
  await phone.page.keyboard.press('Escape');
  await phone.settle();
  assert.deepEqual(await row.boundingBox(), before);
  assert.ok(await row.evaluate((element) => element === document.activeElement));
});

browserTest('each list of piled peaks opens at its top', async (world) => {
  const phone = await guestOnMap(world, { height: 568 });
  await phone.page.mouse.click(...(await markerPoint(phone, 'strazha')));
  await phone.find('pile-list').evaluate((list) => (list.scrollTop = 150));
  assert.equal(await phone.find('pile-list').evaluate((list) => list.scrollTop), 150);
  await phone.tap('fit-all');
  await phone.page.mouse.click(...(await markerPoint(phone, 'konski-vrah')));
  await phone.settle();
  assert.equal(await phone.find('pile-list').evaluate((list) => list.scrollTop), 0);
});

browserTest('on the smallest phone, with large text, the chips keep off the selected marker', async (world) => {
  const phone = await guestOnMap(world, { width: 320, height: 568, locale: 'bg-BG', textScale: 2 });
  await phone.tap('near-row-sirishtnishka-rudina');
  const [, y] = await markerPoint(phone, 'sirishtnishka-rudina');
  const chip = await phone.find('map-climbed').boundingBox();
  assert.ok(y - 20 > chip.y + chip.height && y + 20 < (await edges(phone)).mapBottom);
});

browserTest('a hidden map draws nothing while the hiker walks and logs', async (world) => {
  const phone = await world.openPhone({ position: SOFIA });
  await phone.signIn();
  await phone.tap('tab-map');
  await phone.find('near-row-golyamo-gradishte').waitFor();
  await phone.tap('tab-home');
  await phone.settle();
  await phone.page.getByTestId('map-screen').evaluate((screen) => {
    window.changes = 0;
    const everything = { attributes: true, characterData: true, childList: true, subtree: true };
    new MutationObserver((records) => (window.changes += records.length)).observe(screen, everything);
  });
  await phone.moveTo(findPeak('ruen'));
  await phone.tap('log-summit');
  await phone.save();
  assert.equal(await phone.page.evaluate(() => window.changes), 0);
  await phone.tap('tab-map');
  await markerShows(phone, 'ruen', 'climbed');
});
