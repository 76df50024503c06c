import assert from 'node:assert/strict';
import { browserTest } from '../support/browser_test.js';
import { faultsAlong } from '../support/page_faults.js';
import { BANSKO, spotNear } from '../support/places.js';
import { manyClimbs } from '../support/samples.js';

const WORDS = {
  en: {
    locale: 'en-GB',
    far: /900 m north/,
    offer: /490 m north/,
    top: /at or very near the top/,
    hint: /trig point/,
    closed: /Closed summit/,
  },
  bg: {
    locale: 'bg-BG',
    far: /900 м на\sсевер/,
    offer: /490 м на\sсевер/,
    top: /На върха сте или съвсем близо/,
    hint: /триангулачната/,
    closed: /Затворен връх/,
  },
};

const cardWith = (phone, words) => phone.find('summit-approach').filter({ hasText: words });
const topOf = async (phone, testId) => (await phone.find(testId).first().boundingBox()).y;

for (const [language, words] of Object.entries(WORDS)) {
  for (const tab of ['home', 'map']) {
    browserTest(`an offline walk from 2 km out to the top, on ${tab}, in ${language}`, async (world) => {
      const { locale } = words;
      const phone = await world.openPhone({ width: 320, height: 568, locale, position: spotNear('beli-kamak', 2000) });
      await phone.signIn();
      await phone.tap('tab-map');
      await phone.find('near-row-beli-kamak').waitFor();
      await phone.tap(`tab-${tab}`);
      await phone.context.setOffline(true);
      assert.equal(await phone.find('summit-approach').count(), 0);

      async function reach(spot, expected) {
        await phone.moveTo(spot);
        await cardWith(phone, expected).waitFor();
        return [await phone.find('log-summit').count(), await cardWith(phone, words.top).count()];
      }
      assert.deepEqual(await reach(spotNear('beli-kamak', 900), words.far), [0, 0]);
      await cardWith(phone, words.hint).waitFor();
      assert.deepEqual(await reach(spotNear('beli-kamak', 490), words.offer), [1, 0]);
      assert.deepEqual(await reach({ ...spotNear('beli-kamak', 30), accuracy: 500 }, /±500/), [1, 0]);
      assert.deepEqual(await reach(spotNear('beli-kamak', 30), words.top), [1, 1]);
      assert.deepEqual(await reach(spotNear('tichak', 60), words.closed), [1, 0]);
      assert.match(await phone.find('summit-distance').innerText(), /^60 .$/);

      await phone.tap('log-summit');
      await phone.save();
      await phone.find('log-summit').waitFor({ state: 'detached' });
    });
  }

  browserTest(`the approach and the starts fit a small phone at 200 % text, in ${language}`, async (world) => {
    const position = spotNear('sirishtnishka-rudina', 300, 225);
    const phone = await world.openPhone({ width: 320, height: 568, textScale: 2, locale: words.locale, position });
    await phone.signIn();
    const faults = await faultsAlong(async (atStop) => {
      await phone.find('summit-approach').waitFor();
      await atStop('approach', phone);
      for (const peakId of ['tumba', 'vihren', 'golesh']) {
        await phone.page.goto(`${world.server.url}/peaks/${peakId}`);
        await phone.find('directions').waitFor();
        await atStop(peakId, phone);
      }
    }, language);
    assert.deepEqual(faults, []);
  });
}

browserTest('with no new fix, the claim of the top runs out by itself', async (world) => {
  const prepare = (context) => context.clock.install();
  const phone = await world.openPhone({ position: spotNear('musala', 30), prepare });
  await phone.signIn();
  await cardWith(phone, WORDS.en.top).waitFor();
  await phone.context.clock.fastForward('02:00');
  await cardWith(phone, /last known position.*2 min ago/).waitFor();
  assert.equal(await cardWith(phone, WORDS.en.top).count(), 0);
});

browserTest('Home gives a beginner an easy peak too, and its ranges before its tiles', async (world) => {
  const phone = await world.openPhone({ position: BANSKO });
  await phone.signIn();
  await phone.find('suggested-easy-peak').filter({ hasText: 'Manastirishte' }).waitFor();
  assert.match(await phone.find('suggested-peak').innerText(), /Vihren/);
  assert.equal(await phone.find('add-many').count(), 1);
  assert.ok((await topOf(phone, 'range-sakar-strandzha')) < (await topOf(phone, 'open-peaks')));

  await phone.moveTo(spotNear('ruy', 3000));
  await phone.find('suggestion-caution').filter({ hasText: 'Border Police' }).waitFor();

  await phone.tap('range-stara-planina');
  await phone.find('peak-row-botev').waitFor();
  assert.equal(await phone.find('peak-row-musala').count(), 0);
  await phone.tap('tab-home');
  await phone.tap('open-peaks');
  await phone.find('peak-row-musala').waitFor();
});

browserTest(
  'a peak’s page shows notes in the first screenful, and routes to the start and the summit',
  async (world) => {
    const hiker = await world.server.signIn();
    await hiker.putAll(manyClimbs(300, { peak_id: 'botev', notes: 'Up at dawn.\nDown in the dark.' }));
    // Notes the address in place of opening it, as no other host may be called.
    const prepare = (context) => context.addInitScript(() => (window.open = (url) => (window.opened = url)));
    const phone = await world.openPhone({ prepare });
    await phone.signIn(hiker.email);
    await phone.tap('tab-peaks');
    await phone.tap('peak-row-botev');
    await phone.sees('Show earlier climbs (297)');
    assert.match(await phone.find('peak-climb').first().innerText(), /Up at dawn\.\nDown in the dark\./);
    assert.ok((await topOf(phone, 'peak-climb')) < 500 && (await topOf(phone, 'peak-facts')) < 800);

    assert.match(
      await phone.find('start-card').innerText(),
      /15 km one way.*only to the centre of Kalofer.*pelitko\.com/s,
    );
    assert.ok((await topOf(phone, 'directions-start')) < (await topOf(phone, 'directions')));
    for (const [button, position] of [
      ['directions-start', '42.613,24.9675'],
      ['directions', '42.71754,24.91655'],
    ]) {
      await phone.tap(button);
      assert.equal(
        await phone.page.evaluate(() => window.opened),
        `https://www.google.com/maps/dir/?api=1&destination=${position}`,
      );
    }
  },
);
