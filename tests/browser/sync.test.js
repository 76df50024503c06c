import assert from 'node:assert/strict';
import { browserTest } from '../support/browser_test.js';
import { manyClimbs } from '../support/samples.js';

browserTest('a climb logged offline is pending, then synced, then on a second phone', async (world) => {
  const first = await world.openPhone();
  const email = await first.signIn();
  await first.tap('tab-diary');
  await first.sees('Your diary is empty.');
  await first.context.setOffline(true);
  await first.log('botev', { notes: 'No signal' });
  assert.match(await first.find('diary-row').innerText(), /Pending/);
  await first.context.setOffline(false);
  await first.find('diary-row').getByText('Synced').waitFor();

  const second = await world.openPhone();
  await second.signIn(email);
  await second.count(1);
  await second.sees('No signal');
  assert.equal(await second.find('unlock-close').count(), 0);
});

browserTest('a new phone says that it is restoring, not 0/39', async (world) => {
  const hiker = await world.server.signIn();
  await hiker.putAll(manyClimbs(5));
  const phone = await world.openPhone();
  const heldPull = new Promise((hold) => phone.context.route('**/climbs?*', hold, { times: 1 }));
  const signingIn = phone.signIn(hiker.email);
  await phone.sees('Restoring your diary');
  assert.doesNotMatch(await phone.page.innerText('body'), /0\/39|No summits/);
  await (await heldPull).continue();
  await signingIn;
  await phone.count(5);
});

browserTest('two tabs keep each other’s climbs, and sign out together', async (world) => {
  // With this climb the next two earn no badge, whose sheet could open in either tab.
  const hiker = await world.server.signIn();
  await hiker.putAll([{ peak_id: 'vihren' }]);
  const first = await world.openPhone();
  await first.signIn(hiker.email);
  const second = await world.openTab(first.context);
  await second.count(1);
  await first.context.route('**/climbs/*', (route) => route.abort());
  await Promise.all([first.log('musala'), second.log('ruy')]);
  await Promise.all([first.count(3), second.count(3)]);
  await first.page.reload();
  await first.count(3);
  await second.tap('tab-settings');
  await second.tap('sign-out');
  await second.sees('2 changes are not synced yet');
  await second.tap('dialog-confirm');
  await first.find('email-input').waitFor();
});

browserTest('after a sign-out and a new sign-in the diary is back, and after a delete nothing is', async (world) => {
  const phone = await world.openPhone();
  const email = await phone.signIn();
  await phone.log('musala');
  await phone.sees('Synced');
  await phone.tap('tab-settings');
  await phone.tap('sign-out');
  await phone.signIn(email);
  await phone.count(1);
  await phone.tap('tab-settings');
  await phone.tap('delete-account');
  await phone.find('delete-word').fill(' Delete ');
  await phone.tap('dialog-confirm');
  await phone.sees('Your account and diary have been deleted.');
  const keys = await phone.page.evaluate(() => Object.keys(localStorage));
  assert.deepEqual(
    keys.filter((key) => !key.startsWith('settings/')),
    [],
  );
});

browserTest(
  'a 401 while the form is open asks for sign-in, and the typed notes are still there after it',
  async (world) => {
    const phone = await world.openPhone();
    const email = await phone.signIn();
    await phone.tap('log-climb');
    await phone.pickPeak('ruy');
    await phone.find('climb-notes').fill('Mid-sentence');
    const token = await phone.page.evaluate(() => localStorage.getItem('vault/token'));
    await world.server.hiker({ token }).call('POST', '/auth/logout');
    await phone.page.evaluate(() => dispatchEvent(new Event('focus')));
    await phone.sees('Please sign in again');
    await phone.signIn(email);
    await phone.tap('log-climb');
    await phone.pickPeak('ruy');
    assert.equal(await phone.find('climb-notes').inputValue(), 'Mid-sentence');
  },
);

browserTest('the rest of the app is fetched again if the first try fails', async (world) => {
  const asked = new Set();
  const failFirstTries = (route) => {
    const isFirstScript = asked.size === 0;
    const isRetry = asked.has(route.request().url());
    asked.add(route.request().url());
    return isFirstScript || isRetry ? route.continue() : route.abort();
  };
  const phone = await world.openPhone({
    serviceWorkers: 'block',
    prepare: (context) => context.route('**/*.js', failFirstTries),
  });
  await phone.tap('continue-guest');
  await phone.tap('peak-row-musala');
  await phone.tap('log-climb');
  await phone.signIn();
  assert.ok(asked.size > 1);
});

async function confirmDeletion(phone) {
  await phone.tap('tab-settings');
  await phone.tap('delete-account');
  await phone.find('delete-word').fill('delete');
  await phone.tap('dialog-confirm');
}

browserTest('a deletion under way cannot be cancelled, and a lost reply is not called a result', async (world) => {
  const [phone, other] = [await world.openPhone(), await world.openPhone()];
  await other.signIn(await phone.signIn());
  await other.log('ruy', { notes: 'Private' });
  const isDeletion = (route) => route.request().method() === 'DELETE';
  const held = new Promise((hold) =>
    phone.context.route('**/account', (route) => (isDeletion(route) ? hold(route) : route.continue())),
  );
  await confirmDeletion(phone);
  const deletion = await held;
  assert.equal(await phone.find('dialog-cancel').isDisabled(), true);
  await phone.page.keyboard.press('Escape');
  assert.equal(await phone.find('delete-word').count(), 1);

  await deletion.fetch();
  await phone.context.route('**/account', (route) => route.abort());
  await deletion.abort();
  await phone.sees('it is not known yet whether your account was deleted');
  await phone.context.unrouteAll();
  for (const each of [phone, other]) {
    await each.page.evaluate(() => dispatchEvent(new Event('focus')));
    await each.sees('Your account and diary have been deleted.');
    assert.doesNotMatch(await each.page.evaluate(() => JSON.stringify(localStorage)), /Private|account\//);
  }
});

browserTest(
  'after a restore that really fills the storage, signing out makes room for another account',
  async (world) => {
    const hiker = await world.server.signIn();
    await hiker.putAll(manyClimbs(2600, { notes: 'я'.repeat(2000) }));
    const phone = await world.openPhone();
    await phone.signIn(hiker.email);
    await phone.sees('Free some space');
    await phone.tap('tab-settings');
    await phone.tap('sign-out');
    await phone.signIn();
    await phone.log('ruy', { notes: 'я'.repeat(2000) });
    await phone.count(1);
  },
);

browserTest('with no signal, signing out asks first', async (world) => {
  const phone = await world.openPhone({ locale: 'bg-BG', width: 320, height: 568 });
  await phone.signIn();
  await phone.tap('tab-settings');
  await phone.find('sign-out').waitFor();
  await phone.context.setOffline(true);
  await phone.tap('sign-out');
  await phone.sees('За нов вход е нужна връзка');
  await phone.tap('dialog-cancel');
  await phone.tap('tab-home');
  await phone.count(0);
});
