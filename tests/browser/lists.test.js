import assert from 'node:assert/strict';
import { browserTest } from '../support/browser_test.js';
import { faultsAlong } from '../support/page_faults.js';
import { REMEMBERED_CLIMBS } from '../support/remembered_climbs.js';
import { manyClimbs } from '../support/samples.js';

const WORDS = {
  en: { unknown: 'Date unknown', bestMatch: 'Best match', finished: 'Stara Planina is finished' },
  bg: { unknown: 'Неизвестна дата', bestMatch: 'По съвпадение', finished: 'Стара планина: изкачили сте всички' },
};

async function openWith(world, climbs, { language = 'en', ...options } = {}) {
  const hiker = await world.server.signIn();
  await hiker.putAll(climbs);
  const phone = await world.openPhone(options);
  await phone.tap(`language-${language}`);
  await phone.signIn(hiker.email);
  return phone;
}

async function walkLists(world, options, atStop) {
  const words = WORDS[options.language];
  const phone = await openWith(world, REMEMBERED_CLIMBS, options);
  const { find, tap, sees } = phone;

  await tap('tab-diary');
  await sees(words.unknown);
  assert.doesNotMatch(await find('diary-list').innerText(), /1900/);
  await atStop('diary', phone);
  await find('diary-search').pressSequentially('ivan');
  assert.deepEqual(await find('matched-word').allInnerTexts(), ['Иван', 'Иван']);
  await atStop('diary search', phone);

  await tap('tab-peaks');
  await find('peak-search').pressSequentially('Kikta');
  await find('peak-guesses').waitFor();
  await find('peak-row-kitka').waitFor();
  await sees(words.bestMatch);
  await atStop('guesses', phone);

  await find('peak-search').fill('');
  for (const control of ['filter-range', 'option-stara-planina', 'filter-status', 'option-unclimbed']) {
    await tap(control);
    await phone.settle();
  }
  await sees(words.finished);
  await atStop('finished range', phone);
}

for (const options of [{ language: 'en' }, { language: 'bg', width: 320, height: 568, textScale: 2 }]) {
  browserTest(`both lists are searched, with nothing cut off or out of reach (${options.language})`, async (world) => {
    assert.deepEqual(await faultsAlong((atStop) => walkLists(world, options, atStop), options.language), []);
  });
}

browserTest('a long diary draws few rows, keeps the caret while typing, and finds its oldest climb', async (world) => {
  const oldest = { peak_id: 'ruy', climbed_on: '1970-05-01', notes: 'Дъжд\nС Жоро' };
  const { find, tap, sees } = await openWith(world, [...manyClimbs(1000), oldest]);
  await tap('tab-diary');
  await find('diary-search').pressSequentially('wind hizha');
  await sees('Showing 1000 of 1001');
  assert.ok((await find('diary-row').count()) < 60);
  await find('diary-search').fill('joro');
  await sees('Showing 1 of 1001');
  assert.match(await find('diary-row').innerText(), /Ruy.*С Жоро$/s);
});

browserTest('climbs logged on top of a long diary do not set it drawing every row', async (world) => {
  const phone = await openWith(world, manyClimbs(1000));
  await phone.tap('tab-diary');
  await phone.settle();
  await phone.tap('tab-home');
  for (const peakId of ['ruen', 'musala']) await phone.log(peakId);
  await phone.tap('tab-diary');
  await phone.sees('1002 climbs');
  await phone.settle();
  assert.ok((await phone.find('diary-row').count()) < 60);
});

browserTest('a long diary scrolls to its end and back, and keeps only the rows near the view', async (world) => {
  const oldest = { peak_id: 'ruy', climbed_on: '1970-05-01', notes: 'The oldest' };
  const newest = { peak_id: 'ruy', climbed_on: '2026-05-01', notes: 'The newest' };
  const { find, tap, text, sees, settle } = await openWith(world, [newest, ...manyClimbs(400), oldest]);
  await tap('tab-diary');
  const scrollTo = (top) =>
    find('diary-list')
      .evaluate((list, y) => (list.scrollTop = y), top)
      .then(settle);
  const height = () => find('diary-list').evaluate((list) => list.scrollHeight);

  for (let pull = 0; pull < 20; pull++) await scrollTo(await height());
  await sees('The oldest');
  assert.equal(await text('The newest').count(), 0);
  assert.ok((await find('diary-row').count()) < 200);

  const whole = await height();
  await scrollTo(0);
  await sees('The newest');
  assert.equal(await text('The oldest').count(), 0);
  assert.ok(Math.abs((await height()) - whole) < 30);
});

browserTest('all 39 peaks come back after a search, and a range from Home opens at the top', async (world) => {
  const { page, find, tap } = await openWith(world, []);
  await tap('tab-peaks');
  await find('peak-search').fill('Rila mountains');
  await find('peak-row-vihren').waitFor({ state: 'detached' });
  await find('peak-search').fill('');
  await find('peak-row-golyamo-gradishte').waitFor();
  assert.equal(await page.getByTestId(/^peak-row-/).count(), 39);

  await find('peak-row-golyamo-gradishte').scrollIntoViewIfNeeded();
  await tap('tab-home');
  await tap('range-kraishte');
  await find('peak-row-mechi-kamak').waitFor({ state: 'detached' });
  assert.ok((await find('peak-search').boundingBox()).y > 0);
});

browserTest('badges wait for the first pull, and one from a newer version is not counted', async (world) => {
  const hiker = await world.server.signIn();
  await hiker.putAll([{ peak_id: 'ruy' }]);
  let letThrough;
  const signal = new Promise((resolve) => (letThrough = resolve));
  const { page, find, tap, sees } = await world.openPhone({
    prepare: (context) =>
      context.route(
        ({ pathname }) => pathname === '/achievements',
        async (route) => {
          await signal;
          const json = await (await route.fetch()).json();
          json.achievements.push({ achievement_id: 'winter-ascent', unlocked_at: '2026-01-01T10:00:00.000Z' });
          json.changed_at.push('2026-01-01T10:00:00.000Z');
          await route.fulfill({ json });
        },
      ),
  });
  await find('email-input').fill(hiker.email);
  await tap('send-code');
  await find('code-input').waitFor();
  await find('code-input').fill(world.server.mailbox.codeFor(hiker.email));

  await tap('open-share-card');
  assert.match(await find('share-card').innerText(), /Not known yet/);
  assert.ok(await find('share').isDisabled());
  await tap('back');
  await tap('open-achievements');
  await page.getByRole('heading', { name: 'Not known yet' }).waitFor();
  letThrough();
  await sees('1 of 13 unlocked');
});

browserTest('a hidden list keeps its search but no caret, and can be typed in again', async (world) => {
  const { page, find, tap, signIn, settle } = await world.openPhone();
  await signIn();
  await tap('tab-peaks');
  await tap('peak-search');
  await page.keyboard.type('mus');
  await tap('tab-settings');
  await settle();
  assert.equal(await page.evaluate(() => getSelection().type), 'None');

  await tap('tab-peaks');
  await tap('peak-search');
  await page.keyboard.type('ala');
  assert.equal(await find('peak-search').inputValue(), 'musala');
});
