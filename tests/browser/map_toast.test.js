import assert from 'node:assert/strict';
import { browserTest } from '../support/browser_test.js';

const bottomOf = ({ y, height }) => y + height;

browserTest('a toast keeps off the title of the map’s raised sheet, and follows to another tab', async (world) => {
  const phone = await world.openPhone({ width: 320, height: 568, permissions: ['clipboard-write'] });
  await phone.signIn();
  for (const step of ['tab-map', 'near-row-ruy', 'plan-saturday', 'map-planned', 'sheet-toggle']) await phone.tap(step);
  await phone.settle();
  await phone.tap('send-day');
  const toast = await phone.find('toast').boundingBox();
  assert.ok(toast.y > bottomOf(await phone.page.getByRole('heading', { name: 'Your plan' }).boundingBox()));
  assert.ok(bottomOf(toast) < (await phone.find('tab-map').boundingBox()).y);

  await phone.tap('tab-home');
  await phone.count(0);
  assert.ok((await phone.find('toast').boundingBox()).y < 20);
});
