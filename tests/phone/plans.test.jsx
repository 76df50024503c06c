import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { findPeak } from '../../rules/catalogue.js';
import { localNoon } from '../../rules/days.js';
import { readGpx } from '../support/read_gpx.js';
import {
  gone,
  launch,
  launchSignedIn,
  layOut,
  leaveAndReturn,
  openPeak,
  restart,
  save,
  setOnline,
  signIn,
  tap,
} from './support/app';
import { onFullDisk } from './support/full_disk';
import { hardware } from './support/hardware';

const HIDDEN_TOO = { includeHiddenElements: true };
const [WEDNESDAY, SATURDAY, SUNDAY] = ['2025-07-16', '2025-07-19', '2025-07-20'];

const realNow = Date.now;
function setDay(day) {
  const ahead = localNoon(day) - realNow();
  Date.now = () => realNow() + ahead;
}
const wakeOn = (day) => leaveAndReturn(() => setDay(day));

beforeEach(async () => {
  setDay(WEDNESDAY);
  await setOnline(true);
});
afterEach(() => void (Date.now = realNow));

// Required late, as the app reads the server's address when it loads.
const syncNow = () => act(() => require('../../state/services').account.store.getState().session.sync.run());
const checked = (testId) => waitFor(() => expect(screen.getByTestId(testId)).toBeChecked());
const planOrder = () => screen.getAllByTestId(/^plan-row-/).map(({ props }) => props.testID.replace('plan-row-', ''));
const markerArt = (peakId) => /(\w+)\.png/.exec(screen.getByTestId(`marker-${peakId}`).props.image.testUri)[1];
const markerSlots = () =>
  screen
    .getByTestId('google-map')
    .findAll(({ type, props }) => type === 'View' && props.anchor)
    .map(({ props }) => props.zIndex);

async function pickIn(testId, day) {
  await tap(testId);
  await act(async () => hardware.datePicker.onValueChange({}, localNoon(day)));
}

async function planOnMap(peakIds) {
  await tap('tab-map');
  await act(async () => layOut(screen.getByTestId('map-screen'), 390, 700));
  await act(async () => fireEvent(screen.getByTestId('google-map'), 'mapReady'));
  for (const id of peakIds) {
    await tap(`near-row-${id}`);
    await tap('plan-saturday');
    await checked('plan-toggle');
    await tap('summary-close');
  }
}

test('with no signal a day is planned, ordered, sent and exported, and Google’s markers keep their slots', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  await launchSignedIn(['strazha']);
  await planOnMap([]);
  const slots = markerSlots();
  await setOnline(false);
  await planOnMap(['ruy', 'strazha']);
  expect(['ruy', 'strazha', 'golesh'].map(markerArt)).toEqual(['planned', 'climbed', 'unclimbed']);

  await tap('map-planned');
  await tap('plan-down-ruy');
  await waitFor(() => expect(planOrder()).toEqual(['strazha', 'ruy']));
  expect(['ruy', 'strazha'].map(markerArt)).toEqual(['numbered', 'numbered']);
  expect(await screen.findByTestId('number-ruy', HIDDEN_TOO)).toHaveTextContent('2');
  expect(markerSlots()).toEqual(slots);
  expect(screen.getByTestId('plan-caution-ruy')).toHaveTextContent(findPeak('ruy').access_en);
  expect(screen.getByTestId('plan-row-ruy')).toHaveTextContent(/Start: Zabel \(village centre\)/);

  await tap('send-day');
  expect(share.mock.lastCall[0].message).toMatch(/^Plan for Saturday, 19 July 2025[^]*2\. Ruy[^]*Border Police/);
  await tap('export-gpx');
  const [uri, options] = shareAsync.mock.lastCall;
  expect(options).toMatchObject({ mimeType: 'application/gpx+xml', UTI: 'com.topografix.gpx' });
  const { summits } = readGpx(Buffer.from(new File(uri).bytesSync()).toString());
  expect(summits.map(({ name }) => name)).toEqual(['Strazha', 'Ruy']);

  await restart();
  expect(await screen.findByTestId('next-outing')).toHaveTextContent(/^Saturday, 19 July1Strazha.*2Ruy.*Border Police/);
});

test('a passed day logs only what was reached, on its date, and says so when it cannot', async () => {
  const hiker = await launchSignedIn();
  await planOnMap(['ruy', 'strazha']);
  await tap('tab-home');
  await wakeOn(SATURDAY);
  expect([screen.queryByText('Planned for today') !== null, screen.queryByTestId('passed-day')]).toEqual([true, null]);
  await wakeOn(SUNDAY);
  await tap('log-outing');
  expect(screen.getByTestId('outing-date')).toHaveTextContent('19 July 2025');
  await tap('reached-strazha');

  await onFullDisk(async () => {
    await tap('outing-save');
    expect(await screen.findByText(/^Nothing was logged/)).toBeOnTheScreen();
  });
  await tap('outing-save');
  await tap('unlock-close');
  await gone('passed-day');
  await waitFor(async () => expect(await hiker.pullAll()).toMatchObject([{ peak_id: 'ruy', climbed_on: SATURDAY }]));
  await tap('tab-map');
  await tap('map-planned');
  expect(screen.getByTestId('outing-undated')).toHaveTextContent(/Strazha/);
  expect(planOrder()).toEqual(['strazha']);
});

test('a passed day can be kept for later, and its peaks given another day together', async () => {
  const hiker = await launchSignedIn();
  await planOnMap(['ruy', 'strazha']);
  await tap('map-planned');
  await wakeOn(SUNDAY);
  await tap('keep-outing');
  await tap('undated-saturday');
  expect(await screen.findByTestId('outing-2025-07-26')).toHaveTextContent(/1Ruy.*2Strazha/);
  expect(await hiker.pullAll()).toEqual([]);
});

test('a peak’s days follow midnight, a past one is refused, and a climb takes it off the plan', async () => {
  setDay(SATURDAY);
  await launchSignedIn();
  await openPeak('musala');
  expect(await screen.findByTestId('plan-saturday')).toHaveTextContent('todaySaturday');
  await tap('plan-sunday');
  await checked('plan-sunday');
  await wakeOn(SUNDAY);
  expect(screen.getByTestId('plan-sunday')).toHaveTextContent('todaySunday');
  expect(screen.getByTestId('plan-saturday')).toHaveTextContent('26 JulSaturday');

  await tap('plan-other-day');
  await pickIn('plan-date', SATURDAY);
  expect(screen.getByTestId('plan-date-save')).toBeDisabled();
  await act(async () => hardware.datePicker.onValueChange({}, localNoon('2025-08-15')));
  await tap('plan-date-save');
  await waitFor(() => expect(screen.getByTestId('plan-other-day')).toHaveTextContent('15 Aug'));

  await tap('log-climb');
  await save();
  expect(screen.getByTestId('plan-toggle')).not.toBeChecked();
  await tap('plan-toggle');
  await checked('plan-toggle');
});

test('a plan that could not be stored is not shown as made', async () => {
  await launchSignedIn();
  await openPeak('musala');
  await screen.findByTestId('plan-toggle');
  await setOnline(false);
  await onFullDisk(async () => {
    await tap('plan-toggle');
    expect(await screen.findByText(/^Could not save the plan/)).toBeOnTheScreen();
  });
  expect(screen.getByTestId('plan-toggle')).not.toBeChecked();
});

test('a guest who plans a peak that their account once planned and climbed does not get its old day back', async () => {
  const { email } = await launchSignedIn();
  await planOnMap(['ruy']);
  await wakeOn(SUNDAY);
  for (const step of ['tab-home', 'log-outing', 'outing-save', 'unlock-close']) await tap(step);
  await syncNow();

  screen.unmount();
  await AsyncStorage.clear();
  hardware.keychain.clear();
  await launch();
  await tap('continue-guest');
  await openPeak('ruy');
  await tap('plan-toggle');
  await signIn(email);
  await checked('plan-toggle');
  await syncNow();
  expect(screen.getByTestId('plan-other-day')).toHaveTextContent('Other day');
});

test('a guest who plans a peak signs in, and finds it planned', async () => {
  hardware.language = 'bg';
  await launch();
  await tap('continue-guest');
  await openPeak('musala');
  await tap('plan-toggle');
  expect(await screen.findByTestId('sign-in-prompt')).toHaveTextContent(/^Влезте, за да планирате/);
  await signIn();
  await checked('plan-toggle');
});
