import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { findPeak } from '../../rules/catalogue.js';
import { browserTest } from '../support/browser_test.js';
import { guestOnMap, markerShows } from '../support/map_browser.js';
import { faultsAlong } from '../support/page_faults.js';
import { readGpx } from '../support/read_gpx.js';
import { referenceKm } from '../support/reference_distance.js';
import { SOFIA } from '../support/samples.js';

const [WEDNESDAY, SATURDAY, SUNDAY] = ['2025-07-16', '2025-07-19', '2025-07-20'];
const NEAR_TRAN = ['golesh', 'ruy', 'strazha'];
const WORDS = {
  en: { saturday: 'Saturday, 19 July', straight: 'in a straight line' },
  bg: { saturday: 'Събота, 19 юли', straight: 'по права линия' },
};

const noonOn = (day) => new Date(`${day}T12:00:00+03:00`);
const on = (day) => (context) => context.clock.setSystemTime(noonOn(day));
const planOrder = (phone) =>
  phone.find(/^plan-row-/).evaluateAll((rows) => rows.map((row) => row.dataset.testid.replace('plan-row-', '')));

async function exportGpx({ page, tap }) {
  const [download] = await Promise.all([page.waitForEvent('download'), tap('export-gpx')]);
  return { file: download.suggestedFilename(), ...readGpx(await readFile(await download.path(), 'utf8')) };
}

/** Signed in on a Wednesday, and on the map with these peaks planned for Saturday. */
async function withOuting(world, peakIds, options) {
  const phone = await world.openPhone({ prepare: on(WEDNESDAY), ...options });
  await phone.signIn();
  await phone.tap('tab-map');
  for (const id of peakIds)
    for (const step of [`near-row-${id}`, 'plan-saturday', 'summary-close']) await phone.tap(step);
  return phone;
}

for (const [locale, width, height] of [
  ['bg', 320, 568],
  ['en', 390, 800],
]) {
  browserTest(
    `from Sofia, offline and in 15 taps, three peaks near Tran go on Saturday; another phone exports and logs them (${locale}, ${width})`,
    async (world) => {
      const options = { locale, width, height, position: SOFIA, prepare: on(WEDNESDAY) };
      const phone = await world.openPhone(options);
      const email = await phone.signIn();
      await phone.page.evaluate(() => navigator.serviceWorker.ready);
      await phone.context.setOffline(true);
      await phone.page.evaluate(() => {
        window.taps = 0;
        document.addEventListener('pointerdown', () => (window.taps += 1), true);
      });
      for (const step of ['tab-map', 'map-unclimbed', 'near-place', 'place-search']) await phone.tap(step);
      await phone.page.keyboard.type('Tran');
      await phone.tap('place-row');
      for (const id of NEAR_TRAN) {
        await phone.tap(`near-row-${id}`);
        await phone.tap('plan-saturday');
        await markerShows(phone, id, 'planned_selected');
        await phone.tap(id === NEAR_TRAN.at(-1) ? 'map-planned' : 'summary-close');
      }
      await phone.sees(WORDS[locale].saturday);
      assert.deepEqual([await phone.page.evaluate(() => window.taps), await planOrder(phone)], [14, NEAR_TRAN]);

      const hiker = await world.server.signIn(email);
      await Promise.all([phone.page.waitForResponse(/\/plans/), phone.context.setOffline(false)]);
      const other = await world.openPhone(options);
      await other.signIn(email);
      assert.equal(await other.find(/^next-outing-caution-/).count(), 2);
      await other.tap('next-outing');
      await other.find('plan-row-strazha').waitFor();
      const { file, summits } = await exportGpx(other);
      assert.deepEqual(
        [file, ...summits.map(({ lat }) => lat)],
        ['39-peaks-planned.gpx', ...NEAR_TRAN.map((id) => findPeak(id).lat)],
      );

      await on(SUNDAY)(other.context);
      await other.tap('tab-home');
      await other.tap('log-outing');
      assert.equal(await other.find('outing-date').inputValue(), SATURDAY);
      assert.deepEqual(await hiker.pullAll(), []);
      await Promise.all([other.page.waitForResponse(/\/climbs\/./), other.find('outing-save').dblclick()]);
      await other.tap('unlock-close');
      await other.count(3);
      assert.equal(await other.find(/^(passed-day|next-outing)$/).count(), 0);
      assert.deepEqual(
        (await hiker.pullAll()).map(({ peak_id, climbed_on }) => `${peak_id} ${climbed_on}`).sort(),
        NEAR_TRAN.map((id) => `${id} ${SATURDAY}`),
      );
    },
  );
}

for (const [locale, width, height, textScale] of [
  ['bg', 320, 568, 2],
  ['en', 320, 568, 1],
  ['bg', 390, 800, 1],
]) {
  browserTest(`planning fits and can be reached (${locale}, ${width} points, text ×${textScale})`, async (world) => {
    const phone = await withOuting(world, ['ruy', 'golemi-vrah-ezdimirska'], { locale, width, height, textScale });
    async function walk(atStop) {
      const stop = async (name, ...steps) => {
        for (const step of steps) await phone.tap(step);
        await phone.settle();
        await atStop(name, phone);
      };
      await stop('summary', 'near-row-dupevitsa', 'plan-toggle');
      const boxOf = (id) => phone.find(id).boundingBox();
      const [first, last, marker] = await Promise.all(['map-all', 'map-planned', 'marker-dupevitsa'].map(boxOf));
      assert.deepEqual([last.y, last.x + last.width <= width, last.y + last.height < marker.y], [first.y, true, true]);
      await stop('plan', 'map-planned', 'sheet-toggle');
      assert.match(await phone.find('plan-leg-golemi-vrah-ezdimirska').innerText(), RegExp(WORDS[locale].straight));
      await stop('day', 'move-day');
      await stop('home', 'sheet-close', 'tab-home');
      await on(SUNDAY)(phone.context);
      await phone.find('passed-day').waitFor();
      await stop('question');
      await stop('log', 'log-outing');
    }
    assert.deepEqual(await faultsAlong(walk, locale), []);
  });
}

browserTest('a day is reordered, numbered and joined on the map, copied as text, and moved', async (world) => {
  const phone = await withOuting(world, NEAR_TRAN, { permissions: ['clipboard-read', 'clipboard-write'] });
  assert.equal(await phone.page.locator('.map-leg').count(), 0);
  await phone.tap('map-planned');
  await phone.find('plan-up-strazha').dblclick();
  await phone.find('marker-strazha').filter({ hasText: '2' }).waitFor();
  await phone.settle();
  assert.deepEqual(await planOrder(phone), ['golesh', 'strazha', 'ruy']);
  assert.equal(await phone.page.locator('.map-leg').count(), 2);
  const leg = `${referenceKm(findPeak('strazha'), findPeak('ruy')).toFixed(1)} km in a straight line from Strazha`;
  await phone.sees(leg);

  await phone.tap('send-day');
  await phone.sees('The day is copied');
  const text = await phone.page.evaluate(() => navigator.clipboard.readText());
  assert.match(text, /^Plan for Saturday, 19 July 2025\n\n1\. Golesh[^]*2\. Strazha[^]*3\. Ruy[^]*Border Police/);

  await phone.tap('move-day');
  await phone.find('plan-date').fill('2025-07-15');
  await phone.sees('Choose today or a later day');
  assert.equal(await phone.find('plan-date-save').isDisabled(), true);
  await phone.find('plan-date').fill('2026-05-02');
  await phone.tap('plan-date-save');
  await phone.sees('Saturday, 2 May 2026');
  await phone.page.reload();
  await phone.find('plan-row-ruy').waitFor();
  assert.deepEqual(await planOrder(phone), ['golesh', 'strazha', 'ruy']);
});

browserTest('a double tap plans a peak once, and the Peaks filter lists it', async (world) => {
  const phone = await world.openPhone();
  await phone.signIn();
  for (const step of ['tab-peaks', 'filter-status', 'option-planned']) await phone.tap(step);
  await phone.sees('Nothing is planned yet');
  for (const step of ['filter-status', 'peak-row-musala']) await phone.tap(step);
  await phone.find('plan-toggle').dblclick({ delay: 60 });
  await phone.settle();
  assert.equal(await phone.find('plan-toggle').isChecked(), true);
  await phone.page.goBack();
  for (const step of ['filter-status', 'option-planned']) await phone.tap(step);
  await phone.find('peak-row-vihren').waitFor({ state: 'detached' });
  assert.equal(await phone.find(/^peak-row-/).count(), 1);
});

browserTest('a guest exports the map, is asked to sign in to plan, and then has the plan', async (world) => {
  const phone = await guestOnMap(world, { prepare: on(WEDNESDAY) });
  const { file, summits } = await exportGpx(phone);
  assert.deepEqual([file, summits.length], ['39-peaks-all.gpx', 39]);
  await phone.tap('near-row-ruy');
  await phone.tap('plan-sunday');
  await phone.sees('Sign in to plan a peak');
  await phone.signIn();
  await markerShows(phone, 'ruy', 'planned_selected');
  assert.equal(await phone.find('plan-sunday').isChecked(), true);
});
