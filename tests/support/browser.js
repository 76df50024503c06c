import { launchChromium } from '../../scripts/chromium.js';
import { newEmail } from './samples.js';
import { startServer } from './server_process.js';

const geolocationOf = ({ lat, lon, accuracy = 10 }) => ({ latitude: lat, longitude: lon, accuracy });

const enlargeText = (scale) =>
  addEventListener('DOMContentLoaded', () => (document.documentElement.style.fontSize = `${scale * 100}%`));

/** Runs in the page. Resolves once taps are let through again, and several frames in a row have changed nothing. */
async function comeToRest(stillFrames) {
  let still = 0;
  const watcher = new MutationObserver(() => (still = 0));
  watcher.observe(document.body, { attributes: true, characterData: true, childList: true, subtree: true });
  const willEnd = ({ playState, effect }) => playState === 'running' && effect.getTiming().iterations < Infinity;
  const isBusy = () => document.querySelector('[data-testid=tap-shield]') || document.getAnimations().some(willEnd);
  while (still < stillFrames) {
    await new Promise(requestAnimationFrame);
    still = isBusy() ? 0 : still + 1;
  }
  watcher.disconnect();
  return true;
}

/** One tab of the app, driven as a hiker would. It keeps every console complaint and every request to another host. */
async function openTab({ server, complaints }, context, path = '/') {
  const page = await context.newPage();
  page.setDefaultTimeout(15000);
  page.on('pageerror', (error) => complaints.push(error.stack));
  page.on('console', (message) => {
    // Chromium itself reports each request that fails or is refused, and Playwright a blocked worker. Tests cause both.
    const isComplaint =
      ['error', 'warning'].includes(message.type()) &&
      !/^(Failed to load resource|Service Worker registration blocked)/.test(message.text());
    if (isComplaint) complaints.push(message.text());
  });
  page.on('request', (request) => {
    if (/^http/.test(request.url()) && !request.url().startsWith(server.url))
      complaints.push(`Left for ${request.url()}`);
  });

  const find = (testId) => page.getByTestId(testId).filter({ visible: true });
  const text = (words) => page.getByText(words).filter({ visible: true }).first();
  const tap = (testId) => find(testId).first().click();

  const tab = {
    page,
    context,
    find,
    text,
    tap,
    sees: (words) => text(words).waitFor(),
    count: (expected) =>
      find('progress-count')
        .filter({ hasText: new RegExp(`^${expected}/39$`) })
        .waitFor(),
    /** Sheets and the map go on moving for a moment after a tap. */
    settle: () => page.waitForFunction(comeToRest, 6),
    moveTo: (place) => context.setGeolocation(geolocationOf(place)),

    async signIn(email = newEmail()) {
      await find('email-input').fill(email);
      await tap('send-code');
      await find('code-input').waitFor();
      await find('code-input').fill(server.mailbox.codeFor(email));
      await find('email-input').waitFor({ state: 'detached' });
      await find('restoring').waitFor({ state: 'detached' });
      return email;
    },

    async pickPeak(peakId) {
      await tap(`climb-peak-${peakId}`);
      await find('climb-notes').waitFor();
    },

    /** Logs from Home or the diary, and closes the unlock sheet if one opens. */
    async log(peakId, { day, notes } = {}) {
      await tap('log-climb');
      await tab.pickPeak(peakId);
      if (day) await find('climb-date').fill(day);
      if (notes) await find('climb-notes').fill(notes);
      await tab.save();
    },

    async save() {
      await tap('climb-save');
      await find('climb-save').waitFor({ state: 'detached' });
      if (await page.getByTestId('unlock-close').count()) await tap('unlock-close');
    },
  };
  await page.goto(server.url + path);
  return tab;
}

/** The real server with the browser build, and Chromium. Each `openPhone` is a browser profile of its own. */
export async function startBrowserWorld() {
  const [server, browser] = await Promise.all([startServer(), launchChromium()]);
  const complaints = [];
  return {
    server,
    browser,
    complaints,
    openTab: (context, path, site = server) => openTab({ server: site, complaints }, context, path),

    async openPhone({
      server: site = server,
      width = 390,
      height = 800,
      textScale,
      position,
      path,
      prepare,
      ...options
    } = {}) {
      const context = await browser.newContext({
        viewport: { width, height },
        locale: 'en-GB',
        timezoneId: 'Europe/Sofia',
        ...(position && { permissions: ['geolocation'], geolocation: geolocationOf(position) }),
        ...options,
      });
      if (textScale) await context.addInitScript(enlargeText, textScale);
      await prepare?.(context);
      return openTab({ server: site, complaints }, context, path);
    },

    async stop() {
      await browser.close();
      await server.stop();
    },
  };
}
