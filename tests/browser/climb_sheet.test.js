import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { findPeak } from '../../rules/catalogue.js';
import { createWording } from '../../state/core/wording.js';
import { browserTest } from '../support/browser_test.js';
import { faultsAlong } from '../support/page_faults.js';

const SMALL = { width: 320, height: 568 };

const valueOf = (phone, testId) => phone.find(testId).inputValue();
const overlap = (a, b) => a.y < b.y + b.height && b.y < a.y + a.height;

/** Whether a tap on the element's last line would reach it. */
const isInView = (locator) =>
  locator.evaluate((element) => {
    const { left, bottom } = element.getBoundingClientRect();
    return element.contains(document.elementFromPoint(left + 20, bottom - 4));
  });

async function openForm(phone, peakId) {
  await phone.tap('log-climb');
  await phone.pickPeak(peakId);
}

async function leaveDraft(phone, peakId, notes, day) {
  await openForm(phone, peakId);
  await phone.find('climb-date').fill(day);
  await phone.find('climb-notes').fill(notes);
  await phone.tap('sheet-close');
}

for (const language of ['en', 'bg']) {
  const { t, climbDate, fullName } = createWording(language);

  function sheetTest(name, options, run) {
    browserTest(`${name} (${language})`, async (world) => {
      const hiker = await world.server.signIn();
      const id = randomUUID();
      const putClimb = (changes) => hiker.put(id, { peak_id: 'ruy', notes: 'Старо', ...changes });
      await putClimb();
      const phone = await world.openPhone({ locale: language, ...options });
      await phone.signIn(hiker.email);
      await run(phone, (changes) => putClimb({ updated_at: new Date().toISOString(), ...changes }));
    });
  }

  sheetTest('a date is a month, a year or unknown, and its stand-in day is never shown', SMALL, async (phone) => {
    await openForm(phone, 'musala');
    await phone.tap('climb-precision-month');
    await phone.find('climb-year').fill('2010');
    await phone.tap('climb-month-8');
    await phone.save();
    const august = phone.find('latest-climb').filter({ hasText: '2010' });
    await august.click();
    await phone.tap('climb-precision-day');
    assert.equal(await valueOf(phone, 'climb-date'), '');
    await phone.settle();
    assert.ok(await isInView(phone.text(t('problems.invalid_day'))));
    assert.equal(await phone.find('climb-save').isDisabled(), true);
    await phone.tap('climb-precision-year');
    assert.equal(await valueOf(phone, 'climb-year'), '2010');
    await phone.tap('climb-precision-unknown');
    await phone.save();
    await phone.find('latest-climb').last().click();
    await phone.tap('climb-delete');
    await phone.sees(`${fullName(findPeak('musala'))} · ${climbDate({ date_precision: 'unknown' })}`);
    assert.doesNotMatch(await phone.page.innerText('body'), /1900/);
  });

  sheetTest('the notes grow with their text, and the form follows the caret under a keyboard', SMALL, async (phone) => {
    const { page } = phone;
    await openForm(phone, 'musala');
    const notes = phone.find('climb-notes');
    await notes.fill(`${'Ред\n'.repeat(40)}Край`);
    assert.ok(await notes.evaluate((box) => box.clientHeight > 700 && box.scrollHeight <= box.clientHeight + 1));
    await page.setViewportSize({ width: 320, height: 310 });
    await phone.settle();
    assert.deepEqual([await isInView(notes), await isInView(phone.find('climb-save'))], [true, true]);
    await page.keyboard.press('Control+Home');
    await phone.settle();
    const [box, fields] = [await notes.boundingBox(), await phone.find('climb-fields').boundingBox()];
    assert.ok(box.y + 12 >= fields.y && box.y + 32 <= fields.y + fields.height);
    await notes.fill('я'.repeat(2001));
    await phone.settle();
    assert.ok(await isInView(phone.text(t('problems.notes_too_long'))));
  });

  sheetTest('a toast covers neither the title nor Save, and Discard is far from the X', SMALL, async (phone) => {
    async function expectClear(title, ...others) {
      await phone.settle();
      const toast = await phone.find('toast').boundingBox();
      for (const part of [phone.page.getByRole('heading', { name: title }), ...others])
        assert.equal(overlap(toast, await part.boundingBox()), false);
    }
    await leaveDraft(phone, 'musala', 'Я', '2005-05-24');
    await phone.tap('draft-continue');
    await phone.find('climb-notes').fill('Цяла страница\n'.repeat(20));
    await phone.settle();
    const [x, discard] = [
      await phone.find('sheet-close').boundingBox(),
      await phone.find('climb-discard').boundingBox(),
    ];
    assert.ok(x.x - (discard.x + discard.width) > 44 && discard.y - x.y > 200);
    await phone.tap('climb-discard');
    await expectClear(t('climb.log'), phone.find('climb-save'));
    await phone.tap('toast-action');
    assert.equal(await valueOf(phone, 'climb-notes'), 'Цяла страница\n'.repeat(20));
    await phone.tap('climb-save-another');
    await phone.find('climb-peak-search').waitFor();
    await expectClear(t('climb.pick'), phone.find('climb-peak-search'));
  });

  const onBotev = { position: findPeak('botev') };
  sheetTest('a draft stays with its peak and its date, and "Log it" is today’s', onBotev, async (phone) => {
    await leaveDraft(phone, 'botev', 'Мъгла', '2005-05-24');
    await openForm(phone, 'botev');
    await phone.tap('climb-change-peak');
    await phone.tap('sheet-close');
    await phone.tap('climb-change-peak');
    await phone.pickPeak('musala');
    assert.equal(await valueOf(phone, 'climb-notes'), '');
    await phone.tap('climb-save-another');
    await phone.find('climb-peak-search').waitFor();
    await phone.page.reload();
    await phone.tap('unlock-close');
    await phone.tap('log-summit');
    assert.equal(await phone.find('climb-today').getAttribute('aria-checked'), 'true');
    await phone.save();
    await phone.page.reload();
    await phone.tap('draft-continue');
    assert.deepEqual(
      [await valueOf(phone, 'climb-notes'), await valueOf(phone, 'climb-date')],
      ['Мъгла', '2005-05-24'],
    );
  });

  const largeText = { ...SMALL, textScale: 2 };
  sheetTest('a pull moves what is untouched, and rival notes are joined', largeText, async (phone, changeElsewhere) => {
    const faults = await faultsAlong(async (check) => {
      await phone.tap('latest-climb');
      await phone.find('climb-notes').fill('Мое');
      await changeElsewhere({ notes: 'Тяхно', climbed_on: '2010-08-01', date_precision: 'month' });
      await phone.context.setOffline(true);
      await phone.context.setOffline(false);
      assert.equal(await valueOf(phone, 'climb-year'), '2010');
      await phone.save();
      await phone.tap('latest-climb');
      await phone.find('rival-notes').filter({ hasText: 'Тяхно' }).waitFor();
      await phone.settle();
      await check('rival', phone);
      await phone.tap('rival-join');
      await phone.settle();
      await check('joined', phone);
    }, language);
    assert.deepEqual(faults, []);
    await phone.save();
    await phone.tap('latest-climb');
    assert.equal(await valueOf(phone, 'climb-notes'), 'Мое\n\nТяхно');
    assert.equal(await phone.find('rival-notes').count(), 0);
  });
}

browserTest('keys cannot reach what a sheet covers, even when a tap opened it', async (world) => {
  const phone = await world.openPhone();
  const { page } = phone;
  await phone.signIn();
  const focusIsCovered = () => page.evaluate(() => Boolean(document.activeElement.closest('[aria-hidden=true]')));
  await phone.tap('log-climb');
  await phone.find('climb-peak-musala').waitFor();
  assert.equal(await focusIsCovered(), false);

  for (const key of ['Tab', 'Tab', 'Shift+Tab', 'Shift+Tab', 'Shift+Tab', 'Shift+Tab']) {
    await page.keyboard.press(key);
    assert.equal(await focusIsCovered(), false);
  }
  await page.keyboard.press('Escape');
  await page.locator('[data-testid=log-climb]:focus').waitFor();
});
