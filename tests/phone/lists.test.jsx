import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { DeviceEventEmitter, Platform } from 'react-native';
import { REMEMBERED_CLIMBS } from '../support/remembered_climbs.js';
import { manyClimbs } from '../support/samples.js';
import { gone, launch, launchSignedIn, layOut, pressBack, setOnline, signIn, tap, type, world } from './support/app';
import { hardware } from './support/hardware';

// Loaded late, as the app is: it reads the server's address on import.
const account = () => require('../../state/services').account;
const rows = (testId) => screen.queryAllByTestId(testId);
const peaksListed = () => rows(/^peak-row-/).map(({ props }) => props.testID.replace('peak-row-', ''));
const shows = (testId, text) => waitFor(() => expect(screen.getByTestId(testId)).toHaveTextContent(text));

async function launchWith(climbs, language = 'en') {
  hardware.language = language;
  const hiker = await world.server.signIn();
  await hiker.putAll(climbs);
  await launch();
  await signIn(hiker.email);
}

async function filterBy(name, value) {
  await tap(`filter-${name}`);
  await tap(`option-${value}`);
  await gone(`option-${value}`);
}

test.each([
  ['en', /2020AUG15Musala.*AUG2020Botev.*2019YEAR2019Vihren.*Date unknownDATE\?Ruy/],
  ['bg', /2020АВГ15Мусала.*АВГ2020Ботев.*2019ГОД\.2019Вихрен.*Неизвестна датаДАТА\?Руй/],
])('the diary shows only what is known of each date, with unknown ones last (%s)', async (language, inOrder) => {
  await launchWith(REMEMBERED_CLIMBS, language);
  await tap('tab-diary');
  await shows('diary-list', inOrder);
  expect(screen.getByTestId('diary-list')).not.toHaveTextContent(/1900|JAN|ЯНУ/);
  expect(screen.getByTestId('add-many')).toBeOnTheScreen();
});

test.each([
  ['en', 'ivan', 'Showing 2 of 4', 'Clear the search'],
  ['bg', 'ИВАН', 'Показани: 2 от 4', 'Изчисти търсенето'],
])(
  'the diary is searched in either script, and shows the line that matched (%s)',
  async (language, query, count, clear) => {
    await launchWith(REMEMBERED_CLIMBS, language);
    await tap('tab-diary');
    await type('diary-search', query);
    expect(screen.getByText(count)).toBeOnTheScreen();
    const [musala, ruy] = rows('diary-row');
    expect(musala).toHaveTextContent(/С Иван и Мария$/);
    expect(musala).not.toHaveTextContent(/Ясно небе/);
    expect(within(ruy).getByTestId('matched-word')).toHaveTextContent('Иван');

    await type('diary-search', 'вр. Ботев');
    expect(rows('diary-row')).toHaveLength(1);
    await type('diary-search', 'Everest');
    expect(rows('diary-row')).toHaveLength(0);
    expect(screen.getByText(clear)).toBeOnTheScreen();
  },
);

test.each([
  ['en', 'Elevation', 'Best match', /guesses/],
  ['bg', 'По височина', 'По съвпадение', /Може би/],
])('Peaks names its order, and labels guesses (%s)', async (language, elevation, bestMatch, guesses) => {
  await launchWith([], language);
  await tap('tab-peaks');
  await shows('sort', elevation);
  await type('peak-search', 'Рила планина');
  await shows('sort', bestMatch);
  expect([peaksListed(), rows('peak-guesses')]).toEqual([['musala'], []]);

  await type('peak-search', 'Btoev');
  await shows('peak-guesses', guesses);
  expect(peaksListed()).toEqual(['botev']);

  await type('peak-search', 'ko');
  expect(peaksListed()[0]).toBe('konski-vrah');
  await tap('sort');
  await tap('option-elevation');
  await shows('sort', elevation);
  expect(peaksListed()[0]).toBe('viden');
});

test('a finished range says so, and offers its peaks', async () => {
  await launchSignedIn(['vishegrad', 'golyamo-gradishte']);
  await tap('tab-peaks');
  await filterBy('range', 'sakar-strandzha');
  await filterBy('status', 'unclimbed');
  expect(screen.getByText(/^Sakar and Strandzha is finished/)).toBeOnTheScreen();
  await tap('show-climbed');
  expect(peaksListed()).toEqual(['vishegrad', 'golyamo-gradishte']);
});

test("searches and filters reach neither Home's tiles nor the next account", async () => {
  async function narrowBoth() {
    await tap('tab-diary');
    await type('diary-search', 'ivan');
    await tap('tab-peaks');
    await type('peak-search', 'pernik');
    await filterBy('difficulty', 'easy');
  }
  async function expectWhole(openPeaks, openDiary) {
    await tap('tab-home');
    await tap(openPeaks);
    expect(await screen.findByText('1 climbed, 38 to go')).toBeOnTheScreen();
    await tap('tab-home');
    await tap(openDiary);
    expect(await screen.findByTestId('diary-search')).toHaveDisplayValue('');
  }
  await launchSignedIn(['ruy']);
  await narrowBoth();
  await expectWhole('open-peaks', 'open-diary');

  await narrowBoth();
  const next = await world.server.signIn();
  await next.putAll([{ peak_id: 'botev' }]);
  await act(() => account().signOut());
  await signIn(next.email);
  await expectWhole('tab-peaks', 'tab-diary');
});

test.each(['peaks', 'diary'])('the %s list ends where the keyboard begins', async (tab) => {
  await launchSignedIn(['ruy']);
  await tap(`tab-${tab}`);
  const frame = await screen.findByTestId('search-list-frame');
  const moment = Platform.OS === 'ios' ? 'Will' : 'Did';
  const keyboard = (change) =>
    act(async () =>
      DeviceEventEmitter.emit(`keyboard${moment}${change}`, {
        endCoordinates: { screenX: 0, screenY: 500, width: 390, height: 344 },
      }),
    );
  await act(async () => frame.props.onLayout({ persist() {}, nativeEvent: { layout: { y: 0, height: 754 } } }));
  await keyboard('Show');
  expect(frame).toHaveStyle({ paddingBottom: 254 });
  await keyboard('Hide');
  expect(frame).toHaveStyle({ paddingBottom: 0 });
});

test('each badge says how it is earned, and each medal has its number', async () => {
  await launchSignedIn(['ruy']);
  await tap('open-achievements');
  await shows('badge-peaks-10', /Climb 10 different peaks1\/10 peaks/);
  await shows('badge-hard-peak', /Climb a hard or very hard peak/);
  await shows('badge-range-kraishte', /Climb every peak of this range1\/18/);
  await shows('badge-range-stara-planina', /Climb this range’s one peak/);
  const medals = screen.getAllByTestId('medal-count', { includeHiddenElements: true });
  expect(medals.map(({ props }) => props.children)).toEqual([5, 10, 20, 30]);
});

test.each([
  [REMEMBERED_CLIMBS.slice(2, 3), /Latest summit · 2019Vihren/],
  [REMEMBERED_CLIMBS.slice(2), /Latest summit with a date · 2019Vihren/],
  [REMEMBERED_CLIMBS, /One of the latest summits · 15 August 2020Musala/],
  [REMEMBERED_CLIMBS.slice(3), /Latest summitDate unknown/],
])('the share card claims no more of the latest summit than is known (%#)', async (climbs, claim) => {
  await launchWith(climbs);
  await tap('open-share-card');
  await shows('share-card', claim);
});

test('until the first pull ends there is no total to show or share, even with some climbs at hand', async () => {
  const hiker = await world.server.signIn();
  await hiker.putAll(REMEMBERED_CLIMBS);
  await launch();
  await type('email-input', hiker.email);
  await tap('send-code');
  await screen.findByTestId('code-input');
  const stop = account().store.subscribe(() => world.signal.setOnline(false));
  await type('code-input', world.server.mailbox.codeFor(hiker.email));
  await screen.findByTestId('restoring');
  stop();
  const { diary } = account().store.getState().session;
  await act(() => diary.addClimbs([{ id: crypto.randomUUID(), peak_id: 'bilo', climbed_on: '2021-05-01', notes: '' }]));
  await tap('unlock-close');

  await tap('open-achievements');
  await shows('badge-peaks-5', /Not known yet$/);
  expect(screen.queryByText(/of 13 unlocked/)).toBeNull();
  await pressBack();
  await tap('open-share-card');
  await shows('share-card', /–\/39Not known yet/);
  expect(screen.getByTestId('share-card')).not.toHaveTextContent(/Bilo|of 6/);
  await tap('share');
  expect(shareAsync).not.toHaveBeenCalled();

  await setOnline(true);
  await shows('share-card', /5\/39/);
  expect(screen.getByTestId('share')).toBeEnabled();
});

test('a long diary draws more rows as it is scrolled, and gives up those far behind', async () => {
  const hiker = await world.server.signIn();
  await hiker.putAll(manyClimbs(300));
  await launch();
  await signIn(hiker.email);
  await tap('tab-diary');
  const list = screen.getByTestId('diary-list');
  const newest = rows('diary-row')[0];
  const blockHeight = 1200;

  for (let block = 1; block <= 7; block++) {
    await waitFor(() => expect(rows('diary-row').length).toBeGreaterThanOrEqual(15 * (block + 2)));
    expect(newest).toBeOnTheScreen();
    layOut(rows('diary-row')[15 * (block - 1)], 390, blockHeight);
    fireEvent.scroll(list, { nativeEvent: { contentOffset: { y: block * blockHeight } } });
  }
  expect(newest).not.toBeOnTheScreen();
  expect(rows('diary-row').length).toBeLessThan(150);
});
