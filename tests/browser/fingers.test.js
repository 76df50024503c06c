import assert from 'node:assert/strict';
import { browserTest } from '../support/browser_test.js';
import { perform, sendTouch, touch, TOUCH_SCREEN } from '../support/fingers.js';
import { gapToStrazha, guestOnMap, markerPoint, markerShows, middleOf, nearLyubash } from '../support/map_browser.js';

const spot = ([x, y]) => ({ x, y });
const touchOn = async (phone, testId) => touch(phone, spot(await middleOf(phone.find(testId))));
const flick = (phone, { x, y }, down) => perform(phone, (share) => [{ x, y: y + down * share }], 5);

async function overLyubash(world) {
  const phone = await guestOnMap(world, { ...TOUCH_SCREEN, ...nearLyubash(10.2) });
  await phone.settle();
  return phone;
}

async function flickSheet(phone, headerButton, down) {
  const [, y] = await middleOf(phone.find(headerButton));
  await flick(phone, { x: 60, y }, down);
  return y;
}

browserTest('a flick raises the map’s sheet, and the tap that follows is heard', async (world) => {
  const phone = await overLyubash(world);
  const before = await flickSheet(phone, 'sheet-toggle', -300);
  await phone.settle();
  assert.ok((await middleOf(phone.find('sheet-toggle')))[1] < before - 200);
  await touchOn(phone, 'tab-peaks');
  await phone.find('peak-search').waitFor();
});

browserTest('a flick closes a sheet, and the tap that follows is heard', async (world) => {
  const phone = await overLyubash(world);
  await touchOn(phone, 'near-place');
  await phone.find('place-search').waitFor();
  await phone.settle();
  await flickSheet(phone, 'sheet-close', 400);
  await phone.find('place-search').waitFor({ state: 'detached' });
  await touchOn(phone, 'tab-peaks');
  await phone.find('peak-search').waitFor();
});

browserTest('a flick from a marker moves the map and chooses nothing, and the next tap is heard', async (world) => {
  const phone = await overLyubash(world);
  const from = spot(await markerPoint(phone, 'lyubash'));
  await flick(phone, from, 200);
  assert.ok((await middleOf(phone.find('marker-lyubash')))[1] > from.y + 100);
  assert.equal(await phone.find('peak-summary').count(), 0);
  await touchOn(phone, 'tab-peaks');
  await phone.find('peak-search').waitFor();
});

browserTest('a tap that slips a little still counts, on a marker and in a sheet’s header', async (world) => {
  const phone = await overLyubash(world);
  await flick(phone, spot(await markerPoint(phone, 'lyubash')), 5);
  await markerShows(phone, 'lyubash', 'unclimbed_selected');
  await phone.settle();
  await flick(phone, spot(await middleOf(phone.find('summary-close'))), 5);
  await phone.find('near-list').waitFor();
});

browserTest('a pinch enlarges the map, and not the page', async (world) => {
  const phone = await overLyubash(world);
  const before = await gapToStrazha(phone);
  const [x, y] = await markerPoint(phone, 'lyubash');
  await perform(phone, (share) => [-1, 1].map((side) => ({ x: x + side * 50 * (1 + share), y })), 10);
  assert.equal(Math.round((await gapToStrazha(phone)) / before), 2);
  assert.equal(await phone.page.evaluate(() => visualViewport.scale), 1);
});

browserTest('a finger held on a marker drops a pin, and chooses nothing as it lifts', async (world) => {
  const phone = await overLyubash(world);
  await sendTouch(phone, 'touchStart', [spot(await markerPoint(phone, 'lyubash'))]);
  await phone.find('pin-notice').waitFor();
  await sendTouch(phone, 'touchEnd', []);
  await phone.settle();
  assert.equal(await phone.find('peak-summary').count(), 0);
});
