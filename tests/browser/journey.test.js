import assert from 'node:assert/strict';
import { browserTest } from '../support/browser_test.js';
import { journey } from '../support/journey.js';
import { faultsAlong } from '../support/page_faults.js';

const [SMALL, USUAL] = [
  { width: 320, height: 568 },
  { width: 390, height: 800 },
];

// Every pair of language, width and text size.
const SETUPS = [
  { language: 'en', ...SMALL, textScale: 1 },
  { language: 'en', ...USUAL, textScale: 2 },
  { language: 'bg', ...SMALL, textScale: 2 },
  { language: 'bg', ...USUAL, textScale: 1 },
];

for (const setup of SETUPS) {
  const { language, width, textScale } = setup;
  browserTest(`from an old notebook to all 39 (${language}, ${width} points, text × ${textScale})`, async (world) => {
    assert.deepEqual(await faultsAlong((atStop) => journey(world, setup, atStop), language), []);
  });
}
