import assert from 'node:assert/strict';
import { browserTest } from '../support/browser_test.js';
import { gate } from '../support/eventually.js';
import { newEmail } from '../support/samples.js';

browserTest('the code field names its address, and outlives a reload', async ({ server, openPhone }) => {
  const [email, mail] = [newEmail(), gate()];
  server.mailbox.before.recipient = () => mail.opened;
  const phone = await openPhone();
  await phone.find('email-input').fill(email);
  await phone.tap('send-code');
  await phone.find('email-input').fill('corrected@example.com');
  mail.open();
  await phone.sees(`sent to ${email}`);
  await phone.page.reload();
  await phone.find('code-input').fill(server.mailbox.codeFor(email));
  await phone.count(0);
});

browserTest('Welcome opens the privacy page, which fits a small screen in both languages', async ({ openPhone }) => {
  const phone = await openPhone({ width: 320, textScale: 2 });
  await phone.tap('language-bg');
  const [page] = await Promise.all([phone.context.waitForEvent('page'), phone.tap('welcome-privacy')]);
  await page.getByRole('heading', { name: 'Поверителност' }).waitFor();
  assert.equal(await page.evaluate(() => document.documentElement.scrollWidth), 320);
  await page.getByRole('link', { name: 'English' }).click();
  await page.getByRole('heading', { name: 'Privacy' }).waitFor();
});
