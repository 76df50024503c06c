import { randomUUID } from 'node:crypto';
import { spotNear } from './places.js';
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
const TYPED = {
  en: {
    list: 'My peaks\nMusala - 15.08.2003 - with Ivan\nRuy, 2019\nGolemi Vrah 2012\nKom 2010\nKitka 03/04/2019\nRuen',
    search: 'fog',
    town: 'Tran',
    peak: 'Kitka',
  },
  bg: {
    list: 'Моите върхове\nМусала – 15.08.2003 г. – с Иван\nРуй, 2019\nГолеми връх 2012\nКом 2010\nКитка 03/04/2019\nРуен',
    search: 'мъгла',
    town: 'Трън',
    peak: 'Китка',
  },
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
  const disputedId = randomUUID();
  const putDisputed = (notes) =>
    hiker.put(disputedId, { peak_id: 'kitka', climbed_on: '2026-08-22', notes, updated_at: new Date().toISOString() });
  await putDisputed('');
  const phone = await world.openPhone({ locale: language, position: SOFIA, ...options });

  const fill = (testId, text) => () => phone.find(testId).fill(text);
  const scrollTo = (testId) => () => phone.find(testId).scrollIntoViewIfNeeded();
  const openClimb = () => phone.find('diary-row').filter({ hasText: typed.peak }).click();
  const typed = TYPED[language];

  async function writeNotesOnTwoPhones() {
    await phone.find('climb-notes').fill(NOTES[language][0]);
    await putDisputed(NOTES[language][2]);
    await phone.save();
  }

  /** A step is a test id to tap, or a function to call. */
  async function stop(name, steps) {
    for (const step of steps) await (typeof step === 'string' ? phone.tap(step) : step());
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
    towns: ['near-place', fill('place-search', typed.town)],
    town: ['place-row'],
    planned: ['near-row-golesh', 'plan-saturday', 'summary-close', 'near-row-ruy', 'plan-saturday'],
    plans: ['map-planned'],
    diary: ['tab-diary'],
    search: [fill('diary-search', typed.search)],
    many: [fill('diary-search', ''), 'add-many'],
    list: [fill('many-text', typed.list), 'many-read', scrollTo('many-order')],
    row: ['many-row-edit'],
    settings: ['many-row-done', 'back', 'tab-settings'],
    delete: ['delete-account'],
    badges: ['dialog-cancel', 'tab-home', 'open-achievements'],
    share: ['back', 'open-share-card'],
    picker: ['back', 'log-climb'],
    unlock: ['climb-peak-vishegrad', 'climb-save-another', 'climb-peak-golyamo-gradishte', 'climb-save'],
    summit: ['unlock-close', () => phone.moveTo(spotNear('beli-kamak', 300)), scrollTo('summit-approach')],
    rival: ['tab-diary', openClimb, writeNotesOnTwoPhones, openClimb, scrollTo('rival-notes')],
  };
  for (const [name, steps] of Object.entries(stops)) await stop(name, steps);
}
