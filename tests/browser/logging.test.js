import assert from 'node:assert/strict';
import { browserTest } from '../support/browser_test.js';
import { manyClimbs } from '../support/samples.js';

async function centreOf(locator) {
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  return [x + width / 2, y + height / 2];
}

browserTest('a guest signs in from a peak, logs it, and keeps it over a reload', async (world) => {
  const phone = await world.openPhone();
  await phone.tap('continue-guest');
  await phone.tap('peak-row-musala');
  await phone.tap('log-climb');
  await phone.find('sign-in-prompt').waitFor();
  await phone.signIn();
  await phone.tap('climb-save');
  await phone.sees('First summit');
  await phone.tap('unlock-close');
  await phone.page.reload();
  await phone.find('peak-climb').waitFor();
  await phone.tap('back');
  await phone.tap('tab-home');
  await phone.count(1);
});

browserTest('dates are checked, and a climb is edited and deleted', async (world) => {
  const phone = await world.openPhone();
  await phone.signIn();
  await phone.sees('No summits yet — pick your first peak.');
  await phone.log('ruy', { day: '1968-08-15' });
  await phone.log('ruy');
  await phone.count(1);
  await phone.tap('tab-diary');
  await phone.tap('diary-row');
  for (const [day, why] of [
    ['2999-01-01', 'Date cannot be in the future'],
    ['1899-12-31', 'Date cannot be before 1900'],
    ['', 'Enter a full date'],
  ]) {
    await phone.find('climb-date').fill(day);
    await phone.sees(why);
    assert.equal(await phone.find('climb-save').isDisabled(), true);
  }
  await phone.tap('climb-yesterday');
  await phone.find('climb-notes').fill('<b>Bold?</b> %{count}\nSecond line');
  await phone.save();
  assert.match(await phone.find('diary-row').first().innerText(), /<b>Bold\?<\/b> %\{count\}$/);
  await phone.tap('diary-row');
  await phone.tap('climb-delete');
  await phone.tap('dialog-confirm');
  await phone.sees('1 climb of 1 peak');
});

browserTest('a form keeps its day past midnight, and the next is 1 January in Sofia and in New York', async (world) => {
  const at = (time) => (context) => context.clock.install({ time: new Date(time) });
  const sofia = await world.openPhone({ prepare: at('2025-12-31T21:58:00Z') });
  const email = await sofia.signIn();
  await sofia.tap('log-climb');
  await sofia.pickPeak('musala');
  assert.equal(await sofia.find('climb-date').inputValue(), '2025-12-31');
  await sofia.page.clock.fastForward('32:00');
  await sofia.page.locator('[data-testid=climb-yesterday][aria-checked=true]').waitFor();
  await sofia.save();
  await sofia.log('vihren');
  await sofia.sees('Synced');

  const newYork = await world.openPhone({ timezoneId: 'America/New_York', prepare: at('2025-12-31T22:40:00Z') });
  await newYork.signIn(email);
  for (const phone of [sofia, newYork]) {
    await phone.tap('tab-diary');
    await phone.find('diary-row').nth(1).waitFor();
    assert.match(await phone.find('diary-list').innerText(), /2026\s+JAN\s+1\s+Vihren[^]*2025\s+DEC\s+31\s+Musala/);
  }
});

browserTest('a double tap on Save makes one climb, and leaves the unlock sheet open', async (world) => {
  const phone = await world.openPhone();
  await phone.signIn();
  await phone.tap('log-climb');
  await phone.pickPeak('musala');
  await phone.find('climb-save').dblclick();
  await phone.tap('unlock-close');
  assert.equal(await phone.find('latest-climb').count(), 1);
});

browserTest('notes survive a swipe, a tap outside, the Back button and a reload', async (world) => {
  const phone = await world.openPhone();
  const { page } = phone;
  await phone.signIn();
  await phone.tap('tab-peaks');
  await phone.tap('peak-row-vihren');
  await phone.tap('log-climb');
  await phone.find('climb-notes').fill('Half a thought');

  async function swipe(distance) {
    const [x, y] = await centreOf(page.getByRole('heading', { name: 'Log climb' }));
    await page.mouse.down();
    await page.mouse.move(x, y + distance, { steps: 10 });
    await page.mouse.up();
  }
  // Part of the way, and past the end of the sheet's travel.
  const swipes = [350, 700].map((distance) => () => swipe(distance));
  const tapOutside = () => phone.settle().then(() => page.mouse.click(195, 80));
  for (const leave of [...swipes, tapOutside, () => page.keyboard.press('Escape'), () => page.reload()]) {
    await leave();
    await page.getByTestId('climb-notes').waitFor({ state: 'detached' });
    await phone.tap('log-climb');
    assert.equal(await phone.find('climb-notes').inputValue(), 'Half a thought');
  }
  await page.goBack({ waitUntil: 'commit', timeout: 1000 }).catch(() => {});
  await page.getByTestId('climb-notes').waitFor({ state: 'detached' });
});

browserTest('600 long climbs load after a restart with no server, and the diary draws only some', async (world) => {
  const hiker = await world.server.signIn();
  await hiker.putAll(manyClimbs(600, { notes: 'я'.repeat(2000) }));
  const phone = await world.openPhone();
  await phone.signIn(hiker.email);
  await phone.context.route(/\/(climbs|achievements)/, (route) => route.abort());
  await phone.page.reload();
  await phone.tap('tab-diary');
  await phone.sees('600 climbs of 30 peaks');
  assert.ok((await phone.find('diary-row').count()) < 100);
});

browserTest('with storage really full, Save says so and keeps the form', async (world) => {
  const phone = await world.openPhone();
  await phone.signIn();
  await phone.page.evaluate(() => {
    for (let [size, filler] = [2 ** 23, '']; size >= 1; size /= 2) {
      try {
        localStorage.setItem('filler', filler + 'x'.repeat(size));
        filler += 'x'.repeat(size);
      } catch {}
    }
  });
  await phone.tap('log-climb');
  await phone.pickPeak('musala');
  await phone.find('climb-notes').fill('Precious');
  await phone.tap('climb-save');
  await phone.sees('Could not save');
  await phone.page.evaluate(() => localStorage.removeItem('filler'));
  await phone.save();
  await phone.sees('Precious');
});

browserTest('search works in the list and in the picker', async (world) => {
  const phone = await world.openPhone();
  await phone.signIn();
  await phone.tap('tab-peaks');
  await phone.find('peak-search').fill('големи връх');
  assert.match(
    (await phone.find(/^peak-row-/).allInnerTexts()).join(),
    /^19\sGolemi Vrah\sErulska[^,]*,28\sGolemi Vrah\sEzdimirska/,
  );
  await phone.tap('tab-home');
  await phone.tap('log-climb');
  await phone.find('climb-peak-search').fill('Кадийца');
  await phone.page.keyboard.press('Enter');
  await phone.sees('Ogreyak (Vlahina)');
});
