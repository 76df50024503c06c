// Retakes the README's pictures from the browser build.
import { startBrowserWorld } from '../tests/support/browser.js';
import { tour } from '../tests/support/tour.js';

const WANTED = { en: ['home', 'plans', 'form'], bg: ['peaks'] };

const world = await startBrowserWorld();
for (const [language, names] of Object.entries(WANTED)) {
  await tour(
    world,
    { language, deviceScaleFactor: 1.5 },
    (name, { page }) => names.includes(name) && page.screenshot({ path: `docs/screenshots/${name}.png` }),
  );
}
await world.stop();
