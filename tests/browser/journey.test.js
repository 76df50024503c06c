import assert from 'node:assert/strict';
import { PEAKS } from '../../rules/catalogue.js';
import { browserTest } from '../support/browser_test.js';

async function copyIn(phone, peaks, language) {
  await phone.tap('log-climb');
  for (const peak of peaks) {
    await phone.find('climb-peak-search').fill(peak[`mountain_${language}`]);
    await phone.page.keyboard.press('Enter');
    await phone.find('climb-date').fill(`${1980 + peak.number}-08-15`);
    await phone.find('climb-save-another').press('Enter');
  }
  await phone.find('climb-peak-search').waitFor();
  await phone.tap('sheet-close');
  await phone.find('unlock-close').waitFor();
  const badges = await phone.find(/^badge-/).count();
  await phone.tap('unlock-close');
  return badges;
}

browserTest(
  'check 6: a notebook of 30 climbs is copied in with no signal, and a new phone finishes all 39',
  async (world) => {
    const old = await world.openPhone({ locale: 'bg', width: 320, height: 568 });
    const email = await old.signIn();
    await old.tap('tab-diary');
    await old.find('diary-list').waitFor();
    await old.context.setOffline(true);
    assert.equal(await copyIn(old, PEAKS.slice(0, 30), 'bg'), 8);
    const pullAfterUploads = old.page.waitForResponse('**/climbs?since=*');
    await old.context.setOffline(false);
    await pullAfterUploads;

    const phone = await world.openPhone();
    await phone.signIn(email);
    await phone.count(30);
    assert.equal(await copyIn(phone, PEAKS.slice(30), 'en'), 5);
    await phone.count(39);
    await phone.sees('All 39 climbed');
    assert.equal(await phone.find('suggested-peak').count(), 0);
    await phone.tap('open-achievements');
    await phone.sees('13 of 13 unlocked');
  },
);
