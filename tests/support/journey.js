import assert from 'node:assert/strict';
import { findPeak, PEAKS } from '../../rules/catalogue.js';
import { createWording } from '../../state/core/wording.js';
import { SOFIA } from './samples.js';

const NOTES = { en: 'Fog on top, and no signal.', bg: 'Мъгла на върха и никакъв обхват.' };
const WEEKEND = ['golesh', 'golemi-vrah-ezdimirska'];
const TO_COME = ['ruy', ...WEEKEND];
const OTHERS = PEAKS.filter(({ id }) => !TO_COME.includes(id));
const [NOTEBOOK, LAST] = [OTHERS.slice(0, 30), OTHERS.slice(30)];

/** Logs each peak with a date long past, and resolves to the number of badges that this earned. */
async function copyIn(phone, peaks, { localText, stop }) {
  await phone.tap('log-climb');
  for (const peak of peaks) {
    await phone.find('climb-peak-search').fill(localText(peak, 'mountain'));
    await phone.page.keyboard.press('Enter');
    await phone.find('climb-date').fill(`${1980 + peak.number}-08-15`);
    await phone.tap('climb-save-another');
  }
  await phone.find('climb-peak-search').waitFor();
  await phone.tap('sheet-close');
  await stop(`badges after ${peaks.length}`, phone, 'unlock-close');
  const badges = await phone.find(/^badge-/).count();
  await phone.tap('unlock-close');
  return badges;
}

async function logSummit(phone, { t, language, stop }) {
  await phone.moveTo(findPeak('ruy'));
  await phone.tap('tab-home');
  await stop('on the summit', phone, 'log-summit');
  await phone.tap('log-summit');
  await phone.find('climb-notes').fill(NOTES[language]);
  await stop('summit form', phone, 'climb-save');
  await phone.save();
  await phone.count(31);
  await phone.tap('tab-diary');
  await phone.sees(t('sync.pending'));
  await stop('pending', phone, 'diary-row');
}

async function spendWeekendRoundTran(phone, { stop }) {
  await phone.tap('tab-map');
  await phone.tap('map-unclimbed');
  await stop('what is left', phone, 'near-row-golesh');
  await phone.tap('near-row-golesh');
  await stop('summary', phone, 'peaks-near');
  await phone.tap('peaks-near');
  await stop('round Tran', phone, 'pin-notice');
  assert.match(await phone.find('near-row-golemi-vrah-ezdimirska').innerText(), /\b7[.,]\d /);
  await phone.tap('back-to-me');
  for (const peakId of WEEKEND) {
    await phone.tap(`near-row-${peakId}`);
    await phone.tap('log-climb');
    await phone.save();
    await phone.tap('summary-close');
  }
}

/** One hiker's whole collection, from an old notebook to the 39th peak. Calls `atStop(name, phone)` along the way. */
export async function journey(world, { language, ...screen }, atStop) {
  async function stop(name, phone, testId) {
    await phone.find(testId).first().waitFor();
    await phone.settle();
    await atStop(name, phone);
  }
  const trip = { ...createWording(language), stop };

  const old = await world.openPhone({ locale: language, position: SOFIA, ...screen });
  const email = await old.signIn();
  await old.tap('tab-diary');
  await stop('empty diary', old, 'diary-list');
  await old.context.setOffline(true);
  assert.equal(await copyIn(old, NOTEBOOK, trip), 8);
  await logSummit(old, trip);
  await spendWeekendRoundTran(old, trip);

  await old.tap('tab-diary');
  const pullAfterUploads = old.page.waitForResponse('**/climbs?since=*');
  await old.context.setOffline(false);
  await pullAfterUploads;
  await old.text(trip.t('sync.pending')).waitFor({ state: 'detached' });

  const phone = await world.openPhone({ locale: language, ...screen });
  await phone.signIn(email);
  await phone.count(33);
  await phone.sees(NOTES[language]);
  await stop('new phone', phone, 'latest-climb');

  assert.equal(await copyIn(phone, LAST, trip), 5);
  await phone.count(39);
  await phone.sees(trip.t('home.finished'));
  assert.equal(await phone.find('suggested-peak').count(), 0);
  await stop('all 39', phone, 'progress-count');
  await phone.tap('open-achievements');
  await phone.sees(trip.t('badges.count', { done: 13, total: 13 }));
}
