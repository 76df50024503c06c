// Programs outside this project drive the browser build by these ids, with plain clicks.
import assert from 'node:assert/strict';
import { PEAKS } from '../../rules/catalogue.js';
import { browserTest } from '../support/browser_test.js';
import { SOFIA } from '../support/samples.js';

const LISTS = {
  'peak-row': ['tab-peaks'],
  'climb-peak': ['log-climb'],
  'many-peak': ['tab-diary', 'add-many'],
  'near-row': ['tab-map'],
};

for (const [row, taps] of Object.entries(LISTS)) {
  browserTest(`each of the 39 has one ${row} that can be clicked without a search`, async (world) => {
    const phone = await world.openPhone({ position: SOFIA });
    await phone.signIn();
    for (const testId of taps) await phone.tap(testId);
    for (const { id } of PEAKS.toReversed()) await phone.page.getByTestId(`${row}-${id}`).click({ trial: true });
    assert.equal(await phone.find(RegExp(`^${row}-(?!search)`)).count(), 39);
  });
}

browserTest('a hiker’s main steps each have an id with one visible match', async (world) => {
  const { page, find, signIn } = await world.openPhone({ position: SOFIA });
  async function click(...testIds) {
    for (const testId of testIds) await find(testId).click();
  }
  await click('language-bg', 'language-en');
  await signIn();
  await click('log-climb', 'climb-peak-search', 'climb-peak-musala', 'climb-notes');
  await find('climb-date').fill('2020-08-15');
  await click('climb-save', 'unlock-close', 'progress-count', 'open-share-card', 'share-card', 'back');
  await click('tab-peaks', 'peak-search', 'peak-row-botev', 'plan-toggle');
  await find('directions-start').click({ trial: true });
  await click('back', 'tab-diary', 'diary-search', 'diary-row', 'sheet-close', 'add-many');
  await find('many-text').fill('Ruy 2019');
  await click('many-read', 'many-peak-ruen', 'many-save');
  await page.getByText('2 climbs added').waitFor();
  await click('tab-map', 'my-location', 'fit-all', 'marker-vihren', 'summary-close', 'near-place');
  await find('place-search').fill('Bansko');
  await find('place-row').first().click();
  await click('map-planned', 'export-gpx', 'plan-row-botev', 'tab-settings', 'export-diary', 'tab-home');
  assert.equal(await find('progress-count').innerText(), '3/39');
});
