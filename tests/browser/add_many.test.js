import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { PEAKS } from '../../rules/catalogue.js';
import { browserTest } from '../support/browser_test.js';
import { longList } from '../support/pasted_lists.js';

const LANGUAGES = {
  'en-GB': {
    added: '22 climbs added',
    april: '3 April 2019',
    unknown: 'Date unknown',
    tooLong: 'more than 5,000 rows',
  },
  'bg-BG': {
    added: 'Добавени: 22',
    april: '3 април 2019',
    unknown: 'Неизвестна дата',
    tooLong: 'над 5000 реда',
  },
};

const LIST = `Моите върхове
Мусала – 15.08.2003 г. – =1+1
Ruy, 2019
вр. Ботев;август 2010
Големи връх 2012
Kom 2010
Kitka 03/04/2019
Руен`;

async function openSignedIn(world, options) {
  const phone = await world.openPhone(options);
  await phone.signIn();
  await phone.count(0);
  return phone;
}

async function paste({ tap, find }, text) {
  await tap('add-many');
  await find('many-text').fill(text);
  await tap('many-read');
}

async function exportDiary({ tap, page }) {
  await tap('tab-settings');
  const [download] = await Promise.all([page.waitForEvent('download'), tap('export-diary')]);
  assert.match(download.suggestedFilename(), /^39-peaks-diary-\d{4}-\d\d-\d\d\.csv$/);
  return readFileSync(await download.path(), 'utf8');
}

for (const [locale, words] of Object.entries(LANGUAGES)) {
  browserTest(
    `22 remembered peaks go in within 25 taps, and Undo waits behind the badges (${locale})`,
    async (world) => {
      const { tap, find, count, sees, page } = await openSignedIn(world, { locale, width: 320, height: 568 });
      await page.evaluate(() => addEventListener('pointerdown', () => (window.taps = (window.taps ?? 0) + 1), true));
      await tap('add-many');
      for (const { id } of PEAKS.slice(0, 22)) await tap(`many-peak-${id}`);
      await tap('many-save');
      await tap('unlock-close');
      await count(22);
      assert.equal(await page.evaluate(() => window.taps), 25);

      await sees(words.added);
      await tap('toast-action');
      await count(0);
      await tap('add-many');
      assert.equal(await find('many-peak-musala').getAttribute('aria-checked'), 'true');
    },
  );

  browserTest(
    `a pasted list is answered, exported offline, and gives a new account the same diary (${locale})`,
    async (world) => {
      const phone = await openSignedIn(world, { locale });
      const { tap, find, count, sees, page } = phone;
      await paste(phone, LIST);
      await tap('many-choice-golemi-vrah-ezdimirska');
      await tap('many-day-first');
      await find('many-row').filter({ hasText: words.april }).waitFor();
      assert.equal(await find('many-left-out').count(), 2);

      await page.reload();
      await find('many-row').filter({ hasText: words.april }).waitFor();
      await sees(words.unknown);
      await find('many-save').dblclick();
      await tap('unlock-close');
      await count(6);

      await phone.context.setOffline(true);
      const csv = await exportDiary(phone);
      assert.equal(csv.trim().split('\r\n').length, 7);
      assert.match(csv, /^\ufeff.*2003-08-15.*'=1\+1/s);

      const other = await openSignedIn(world, { locale });
      await paste(other, csv);
      await other.tap('many-save');
      await other.tap('unlock-close');
      assert.equal(await exportDiary(other), csv);
    },
  );

  browserTest(
    `5,000 rows are saved from a list that draws few of them, and 5,001 are refused (${locale})`,
    async (world) => {
      const phone = await openSignedIn(world, { locale });
      const { tap, find, count, sees } = phone;
      await paste(phone, longList(5001));
      await sees(words.tooLong);
      assert.ok(await find('many-save').isDisabled());

      await find('many-text').fill(longList(5000));
      await tap('many-read');
      await find('many-save').filter({ hasText: '5000' }).waitFor();
      assert.ok((await find('many-row').count()) < 150);
      await tap('many-save');
      await tap('unlock-close');
      await count(39);
    },
  );
}
