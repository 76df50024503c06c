import { browserTest } from '../support/browser_test.js';

browserTest("a newcomer's link to a peak opens that peak for a guest, with a way back to the tabs", async (world) => {
  const { tap, find, page } = await world.openPhone({ path: '/peaks/strazha' });
  await tap('continue-guest');
  await page.getByRole('heading', { name: 'Strazha' }).first().waitFor();
  await page.waitForURL('**/peaks/strazha');
  await tap('back');
  await find('tab-peaks').waitFor();
});

browserTest("a newcomer's link opens after signing in, and not again for the next account", async (world) => {
  const { tap, signIn, count, page } = await world.openPhone({ path: '/peaks/strazha' });
  await signIn();
  await page.waitForURL('**/peaks/strazha');
  await tap('back');
  await tap('tab-settings');
  await tap('sign-out');
  await signIn();
  await count(0);
});

for (const path of ['/', '/sign-in', '/welcome']) {
  browserTest(`a newcomer at ${path} goes on as a guest to Peaks`, async (world) => {
    const { tap, find } = await world.openPhone({ path });
    await tap('continue-guest');
    await find('peak-search').waitFor();
  });
}

browserTest('a guest who opens Add many is asked to sign in, and then finds the paste box', async (world) => {
  const { tap, find, signIn } = await world.openPhone({ path: '/add-many' });
  await tap('continue-guest');
  await tap('sign-in');
  await signIn();
  await find('many-text').waitFor();
});
