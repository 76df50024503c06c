import { SOFIA } from './samples.js';

const CLIMBED = [
  'musala',
  'vihren',
  'botev',
  'cherni-vrah',
  'ruen',
  'ruy',
  'viden',
  'strazha',
  'dupevitsa',
  'vetrushka',
];
const NOTES = {
  en: ['Sunrise above the clouds.', 'Fog from the hut on.', 'Clear all the way to Rila.'],
  bg: ['Изгрев над облаците.', 'Мъгла от хижата нагоре.', 'Ясно чак до Рила.'],
};

/** Walks through every screen, sheet and dialog, and calls `atStop(name, phone)` on each. */
export async function tour(world, { language, ...options }, atStop) {
  const hiker = await world.server.signIn();
  await hiker.putAll(
    CLIMBED.map((peak_id, index) => ({
      peak_id,
      climbed_on: `${2025 + (index % 2)}-0${9 - (index % 6)}-${11 + index}`,
      notes: NOTES[language][index % 3],
    })),
  );
  const phone = await world.openPhone({ locale: language, position: SOFIA, ...options });

  async function stop(name, taps) {
    for (const testId of taps) await phone.tap(testId);
    await phone.settle();
    await atStop(name, phone);
  }

  await phone.find('email-input').waitFor();
  await stop('welcome', []);
  await phone.signIn(hiker.email);
  const stops = {
    home: [],
    peaks: ['tab-peaks'],
    filter: ['filter-range'],
    peak: ['option-kraishte', 'peak-row-ruy'],
    form: ['log-climb'],
    country: ['sheet-close', 'back', 'tab-map'],
    summary: ['near-row-lyubash'],
    planning: ['peaks-near'],
    diary: ['tab-diary'],
    settings: ['tab-settings'],
    delete: ['delete-account'],
    badges: ['dialog-cancel', 'tab-home', 'open-achievements'],
    share: ['back', 'open-share-card'],
    picker: ['back', 'log-climb'],
    unlock: ['climb-peak-vishegrad', 'climb-save-another', 'climb-peak-golyamo-gradishte', 'climb-save'],
  };
  for (const [name, taps] of Object.entries(stops)) await stop(name, taps);
}
