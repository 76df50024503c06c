import assert from 'node:assert/strict';
import { browserTest } from '../support/browser_test.js';

async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Touches a spot, and resolves to what a second touch would hit `gap` milliseconds later and a little astray. */
async function secondHitAfterTap(phone, { x, y }, gap) {
  // Found in the page, as a busy machine can deliver the driver's second touch late.
  await phone.page.evaluate(
    ([x, y, gap]) => {
      const hit = () => document.elementFromPoint(x, y).closest('[data-testid]').dataset.testid;
      window.secondHit = new Promise((resolve) =>
        addEventListener('click', () => setTimeout(() => resolve(hit()), gap), { capture: true, once: true }),
      );
    },
    [x + 8, y - 8, gap],
  );
  await phone.page.touchscreen.tap(x, y);
  const hit = await phone.page.evaluate(() => window.secondHit);
  await phone.settle();
  return hit;
}

for (const locale of ['en-GB', 'bg-BG']) {
  browserTest(`a second tap reaches nothing that the first brought under the finger (${locale})`, async (world) => {
    const phone = await world.openPhone({ locale, hasTouch: true });
    await phone.signIn();
    const twice = async (testId, gap = 150) => {
      await phone.find(testId).first().scrollIntoViewIfNeeded();
      await phone.settle();
      assert.equal(
        await secondHitAfterTap(phone, await centreOf(phone.find(testId).first()), gap),
        'tap-shield',
        testId,
      );
    };
    await twice('log-climb');
    await twice('climb-peak-ruen', 80);
    await twice('climb-notes');
    await twice('climb-save', 250);
    await twice('unlock-close');
    await twice('tab-peaks');
    await twice('peak-row-ruen');
    await twice('peak-climb');
    await twice('climb-delete');
    await twice('dialog-cancel');
    await twice('sheet-close');
    await twice('back');
  });
}

browserTest('a double click on the picker’s lowest row opens the form, and saves nothing', async (world) => {
  const phone = await world.openPhone();
  const { page } = phone;
  await phone.signIn();
  await phone.tap('log-climb');
  await phone.pickPeak('musala');
  await phone.settle();
  const save = await centreOf(phone.find('climb-save'));
  await phone.tap('climb-change-peak');
  await phone.settle();
  await page.mouse.dblclick(save.x, save.y);
  await phone.settle();
  await phone.tap('sheet-close');
  await phone.count(0);
});

browserTest('the next row, a key and a word in a field all answer at once', async (world) => {
  const phone = await world.openPhone();
  const { page } = phone;
  await phone.signIn();
  await phone.tap('log-climb');
  await phone.pickPeak('musala');
  await phone.tap('climb-precision-month');
  await phone.find('climb-year').fill('2010');
  await phone.tap('climb-month-2');
  await phone.settle();
  const months = await Promise.all([1, 7].map((month) => centreOf(phone.find(`climb-month-${month}`))));
  for (const { x, y } of months) await page.mouse.click(x, y);
  assert.equal(await phone.find('climb-month-7').getAttribute('aria-checked'), 'true');

  await phone.find('climb-notes').fill('Sunrise above');
  await phone.settle();
  await phone.find('climb-notes').dblclick({ position: { x: 30, y: 20 } });
  assert.equal(await page.evaluate(() => getSelection().toString().trim()), 'Sunrise');

  await phone.find('sheet-close').press('Enter');
  await phone.find('draft-offer').waitFor();
  assert.equal(await page.getByTestId('tap-shield').count(), 0);
});
