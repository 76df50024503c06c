import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { screenPoint } from '../../rules/map/camera.js';
import { BULGARIA_CORNERS } from '../../rules/map/framing.js';
import { findPeak, PEAKS } from '../../rules/catalogue.js';
import { referenceKm, referenceOrder } from '../support/reference_distance.js';
import { SOFIA } from '../support/samples.js';
import {
  gone,
  launchSignedIn,
  layOut,
  leaveAndReturn,
  openPeak,
  pressBack,
  restart,
  save,
  setOnline,
  tap,
  type,
} from './support/app';
import { hardware } from './support/hardware';

const HIDDEN_TOO = { includeHiddenElements: true };
const TRAN = { lat: 42.835, lon: 22.652 };

const coordinate = ({ lat, lon }) => ({ latitude: lat, longitude: lon });
const locationAt = (place, { accuracy = 10, age = 0 } = {}) => ({
  coords: { ...coordinate(place), accuracy },
  timestamp: Date.now() - age,
});
const standAt = (place, options) =>
  Object.assign(hardware, { permission: 'granted', position: locationAt(place, options) });
const walkTo = (place) => act(async () => hardware.watches.forEach((listener) => listener(locationAt(place))));
const nearIds = () => screen.getAllByTestId(/^near-row-/).map(({ props }) => props.testID.replace('near-row-', ''));
/** A list's foot follows its last row. */
const wholeList = () => screen.findByTestId('export-gpx', HIDDEN_TOO);
const markerArt = (peakId) => /(\w+)\.png/.exec(screen.getByTestId(`marker-${peakId}`).props.image.testUri)[1];
const googleMarkers = () =>
  screen.getByTestId('google-map').findAll(({ type, props }) => type === 'View' && props.anchor);
const webViewProps = () => screen.getByTestId('web-view').props.injectedJavaScriptObject.initialProps.props;
const onMap = (event, nativeEvent) =>
  act(async () => fireEvent(screen.getByTestId('google-map'), event, { nativeEvent }));

async function openMap(height = 700) {
  await tap('tab-map');
  await act(async () => layOut(screen.getByTestId('map-screen'), 390, height));
  if (screen.queryByTestId('google-map')) await onMap('mapReady');
  await screen.findByTestId('near-list', HIDDEN_TOO);
}

async function moveMapTo(place, zoom) {
  hardware.camera = { center: coordinate(place), zoom };
  await onMap('regionChangeComplete');
}

function pointOnMap(place, size) {
  const { center, zoom } = hardware.camera;
  return screenPoint(place, { lat: center.latitude, lon: center.longitude, zoom }, size);
}

function expectBulgariaInView() {
  const size = { width: 390, height: 385 };
  const [first, last] = BULGARIA_CORNERS.map((corner) => pointOnMap(corner, size));
  expect([first.x > 0, first.x < 30, first.y > 0, last.x < size.width, last.y < size.height]).not.toContain(false);
}

test('with location denied the map shows Bulgaria and a banner; granted in settings, distances appear', async () => {
  await launchSignedIn();
  expect(hardware.prompts).toBe(0);
  await openMap();
  expect(await screen.findByText('Location off — distances hidden')).toBeOnTheScreen();
  expect([hardware.prompts, screen.queryAllByText(/\.\d km/).length]).toEqual([1, 0]);
  await moveMapTo(TRAN, 11);
  await restart();
  await openMap();
  expectBulgariaInView();

  await tap('tab-peaks');
  await tap('sort');
  expect(screen.getByTestId('option-distance')).toBeDisabled();
  await pressBack();
  await tap('tab-map');
  await tap('location-settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  await leaveAndReturn(() => standAt(SOFIA));
  await waitFor(() => expect(screen.getByTestId('near-row-dupevitsa')).toHaveTextContent(/13\.4 km.*W$/));
});

test('Near me matches an independent haversine, and so do Home and Peaks', async () => {
  standAt(SOFIA);
  await launchSignedIn(['dupevitsa']);
  await waitFor(() => expect(screen.getByTestId('suggested-peak')).toHaveTextContent(/Cherni Vrah/));
  await openMap();
  await wholeList();
  expect(nearIds()).toEqual(referenceOrder(PEAKS, SOFIA).map(({ id }) => id));
  for (const peak of PEAKS) {
    expect(screen.getByTestId(`near-row-${peak.id}`)).toHaveTextContent(`${referenceKm(SOFIA, peak).toFixed(1)} km`, {
      exact: false,
    });
  }
  await tap('tab-peaks');
  await tap('sort');
  await tap('option-distance');
  expect(screen.getAllByTestId(/^peak-row-/)[0]).toHaveTextContent(/Dupevitsa.*13\.4 km/);
});

test('the list follows the hiker, but not under a finger', async () => {
  standAt(SOFIA);
  await launchSignedIn();
  await openMap();
  fireEvent(screen.getByTestId('near-list'), 'touchStart');
  await walkTo(TRAN);
  expect(nearIds()[0]).toBe('dupevitsa');
  fireEvent(screen.getByTestId('near-list'), 'touchEnd');
  await waitFor(() => expect(nearIds()[0]).toBe('golemi-vrah-ezdimirska'));
});

test('with no position the map works at once, on one watch, and offers the last fix and Retry', async () => {
  Object.assign(hardware, { permission: 'granted', lastPosition: locationAt(SOFIA, { age: 3600000 }) });
  await launchSignedIn();
  await openMap();
  expect([screen.getAllByTestId(/^marker-/).length, hardware.watches.size]).toEqual([39, 1]);
  expect(await screen.findByTestId('location-ask')).toHaveTextContent('Retry');
  expect(screen.getByTestId('location-notice')).toHaveTextContent(/from your last known position/);
  expect(nearIds()[0]).toBe('dupevitsa');
});

test('services that are off, and an approximate fix, have their own words and way out', async () => {
  Object.assign(hardware, { permission: 'granted', locationServices: false });
  await launchSignedIn();
  await openMap();
  expect(screen.getByTestId('location-notice')).toHaveTextContent(/location services are switched off/);
  await tap('location-settings');
  expect(Platform.OS === 'android' ? Linking.sendIntent : Linking.openSettings).toHaveBeenCalled();
  await leaveAndReturn(() => Object.assign(standAt(findPeak('ruy'), { accuracy: 2000 }), { locationServices: true }));
  expect(await screen.findByText('Your position is approximate, within 2.0 km.')).toBeOnTheScreen();
  expect(screen.queryByTestId('log-summit')).toBeNull();
});

test('a marker turns green on a save and grey on a delete, among 39', async () => {
  await launchSignedIn();
  await openMap();
  await openPeak('musala');
  await tap('log-climb');
  await save();
  await pressBack();
  await tap('tab-map');
  expect(markerArt('musala')).toBe('climbed');
  await tap('tab-diary');
  await tap('diary-row');
  await tap('climb-delete');
  await tap('dialog-confirm');
  await gone('climb-delete');
  await tap('tab-map');
  expect([markerArt('musala'), screen.getAllByTestId(/^marker-/).length]).toEqual(['unclimbed', 39]);
});

test.each(['strazha', 'lyubash'])('from the whole country, %s is two taps away', async (peakId) => {
  await launchSignedIn();
  await openMap();
  await tap('marker-strazha');
  expect([screen.queryByTestId('peak-summary'), hardware.camera.zoom > 9]).toEqual([null, true]);
  await tap(`pile-row-${peakId}`);
  expect(markerArt(peakId)).toBe('unclimbed_selected');
  expect(pointOnMap(findPeak(peakId), { width: 390, height: 385 }).x).toBeCloseTo(195);
});

test('with no permission, a held spot or a peak becomes the origin, and the chips filter map and list alike', async () => {
  await launchSignedIn(['golemi-vrah-ezdimirska']);
  await openMap();
  await tap('map-unclimbed');
  await onMap('longPress', { coordinate: coordinate(TRAN) });
  await wholeList();
  expect([nearIds()[0], nearIds().length, screen.getAllByTestId(/^marker-/).length]).toEqual(['golesh', 38, 38]);
  expect(screen.queryByTestId('location-notice')).toBeNull();
  await tap('near-row-ruy');
  expect(screen.getByTestId('peak-summary')).toHaveTextContent(/NW of the pin.*Border Police/);
  await tap('peaks-near');
  expect(screen.getByTestId('pin-notice')).toHaveTextContent(/Distances are from Ruy/);
  await tap('back-to-me');
  expect(screen.getByTestId('location-notice')).toBeOnTheScreen();
});

test('Google’s markers are never inserted, removed or restacked, which its Android view cannot follow', async () => {
  hardware.permission = 'granted';
  await launchSignedIn(['ruy']);
  await openMap();
  const first = googleMarkers();
  const shown = () => googleMarkers().flatMap(({ props }) => (props.opacity === 1 ? [props.testID] : []));
  expect([shown().length, shown()[0]]).toEqual([39, 'marker-ruy']);

  await walkTo(SOFIA);
  await onMap('longPress', { coordinate: coordinate(TRAN) });
  await tap('map-climbed');
  await tap('near-row-ruy');
  expect(googleMarkers().map((marker, index) => [marker === first[index], marker.props.zIndex])).toEqual(
    first.map((_, index) => [true, index]),
  );
  expect(shown().join(' ')).toMatch(/^start-\S+ start-\S+ spot-pin marker-ruy spot-me$/);
});

test('Google’s markers are redrawn only for a moment after their picture changes', async () => {
  const tracked = () => googleMarkers().flatMap(({ props }) => (props.tracksViewChanges ? [props.testID] : []));
  await launchSignedIn();
  await openMap();
  await waitFor(() => expect(tracked()).toEqual([]));
  await tap('near-row-ogreyak');
  expect(tracked()).toEqual(['marker-ogreyak']);
  await waitFor(() => expect(tracked()).toEqual([]));
});

test('over Google’s map lie a scale bar and, while it rests, the names and the rings’ distances', async () => {
  const overlay = () => screen.queryByTestId('google-overlay', HIDDEN_TOO);
  await launchSignedIn();
  await openMap();
  await tap('near-row-lyubash');
  expect(overlay()).toHaveTextContent(/Lyubash.*Rebro.*2 km/);
  expect(screen.getByTestId('scale-bar')).toHaveTextContent('2 km');
  await onMap('regionChangeStart');
  expect(overlay()).toBeNull();
  await moveMapTo(findPeak('lyubash'), 17);
  expect([Boolean(overlay()), screen.queryByTestId('no-trails')]).toEqual([true, null]);
  expect(screen.getByTestId('scale-bar')).toHaveTextContent('50 m');
});

test('on Google’s map a double tap keeps the peak that its first half chose', async () => {
  await launchSignedIn();
  await openMap();
  await moveMapTo(findPeak('lyubash'), 11);
  for (const [timestamp, peakId] of [
    [1000, 'lyubash'],
    [1200, 'strazha'],
  ]) {
    await onMap('touchStart', { pageX: 100, pageY: 200, timestamp });
    await tap(`marker-${peakId}`);
  }
  expect([markerArt('lyubash'), hardware.camera.zoom > 12]).toEqual(['unclimbed_selected', true]);
});

test('the only climbed peak has no neighbours under the Climbed chip, and the list says why', async () => {
  await launchSignedIn(['ruy']);
  await openMap();
  await tap('map-climbed');
  await tap('near-row-ruy');
  await tap('peaks-near');
  expect(screen.getByText('This is the only peak that you have climbed so far.')).toBeOnTheScreen();
  await tap('near-show-all');
  await wholeList();
  expect(nearIds()).toHaveLength(38);
});

test('Near a town measures from the choice through My location and a restart, and rows warn of borders', async () => {
  await launchSignedIn();
  await openMap();
  await tap('near-place');
  await type('place-search', 'земен');
  await tap('place-row');
  await tap('my-location');
  expect(await screen.findByTestId('toast')).toHaveTextContent(/Location off/);
  await restart();
  await openMap();
  expect(screen.getByTestId('pin-notice')).toHaveTextContent('Distances are from Zemen.Clear');
  await wholeList();
  expect(screen.getByTestId('near-row-tichak')).toHaveTextContent(/(Moderate|Hard).* km.*Closed summit/);
  expect(screen.getByTestId('near-row-ruy')).toHaveTextContent(/Border summit/);
});

test.each(['renderProcessGone', 'contentProcessDidTerminate'])(
  'after %s a new web view opens on the same view',
  async (event) => {
    hardware.mapsKey = false;
    await launchSignedIn();
    await openMap();
    await tap('near-row-ruy');
    const dead = screen.getByTestId('web-view');
    await act(async () => fireEvent(dead, event));
    expect(screen.getByTestId('web-view') === dead).toBe(false);
    expect(webViewProps().camera.lon).toBeCloseTo(findPeak('ruy').lon);
  },
);

test('the map ends at a sheet that was dragged fully down, and a chosen peak brings the sheet back', async () => {
  hardware.mapsKey = false;
  await launchSignedIn();
  await openMap();
  const drag = [
    { state: State.BEGAN },
    { state: State.ACTIVE },
    { translationY: 900 },
    { state: State.END, velocityY: 0 },
  ];
  await act(async () => fireGestureHandler(getByGestureTestId('map-drawer'), drag));
  await waitFor(() => expect(screen.getByTestId('map-view')).toHaveStyle({ height: 700 - 64 }));
  await tap('near-row-ruy');
  expect(screen.getByTestId('map-view')).toHaveStyle({ height: 385 });
});

test('fitting all 39 keeps them clear of a tall status bar, the chips and the buttons', async () => {
  const insets = jest.mocked(useSafeAreaInsets);
  const usual = insets.getMockImplementation();
  insets.mockImplementation(() => ({ top: 59, right: 0, bottom: 34, left: 0 }));
  await launchSignedIn();
  await openMap(500);
  await tap('fit-all');
  insets.mockImplementation(usual);
  const aboveSheet = { width: 390, height: 246 };
  const points = PEAKS.map((peak) => pointOnMap(peak, aboveSheet));
  expect(points.filter(({ x, y }) => y < 59 + 50 + 12 || x > 390 - 54 - 12)).toEqual([]);
});

test('on a summit, Home and the map offer to log it, once', async () => {
  standAt(findPeak('botev'));
  await launchSignedIn();
  expect(await screen.findByText(/at or very near the top/)).toBeOnTheScreen();
  await openMap();
  await tap('log-summit');
  await save();
  expect([markerArt('botev'), screen.queryByTestId('log-summit')]).toEqual(['climbed', null]);
});

test('one button switches the renderer and keeps the view, which also outlives a restart', async () => {
  standAt(SOFIA);
  await launchSignedIn();
  await openMap();
  expect(screen.getByTestId('google-map').props).toMatchObject({ provider: 'google', mapType: 'terrain' });
  await moveMapTo(TRAN, 10);
  await tap('switch-map');
  expect(webViewProps().camera).toMatchObject({
    lat: expect.closeTo(TRAN.lat),
    lon: expect.closeTo(TRAN.lon),
    zoom: 10,
  });
  await restart();
  await openMap();
  expect(hardware.camera).toMatchObject({ center: coordinate(TRAN), zoom: 10 });
});

test.each([
  ['no key', () => (hardware.mapsKey = false), false],
  ['Expo Go', () => (hardware.expoGo = true), false],
  ['no connection', () => setOnline(false), true],
])('with %s the bundled map opens, not Google’s', async (_, arrange, canSwitch) => {
  await launchSignedIn();
  await arrange();
  await openMap();
  expect(webViewProps().scene.markers).toHaveLength(39);
  expect([screen.queryByTestId('google-map'), Boolean(screen.queryByTestId('switch-map'))]).toEqual([null, canSwitch]);
});

test('a peak’s page needs no map view of its own, and opens the peak on the map even under a chip that hides it', async () => {
  await launchSignedIn();
  await openMap();
  await tap('map-climbed');
  await openPeak('tichak');
  expect(screen.getByTestId('small-map-picture', HIDDEN_TOO)).toHaveTextContent(/Tichak/);
  expect(screen.getAllByTestId(/^(google-map|web-view)$/, HIDDEN_TOO)).toHaveLength(1);
  await tap('open-on-map');
  expect(markerArt('tichak')).toBe('unclimbed_selected');
});

test('a crash in a screen shows a way back', async () => {
  await launchSignedIn();
  console.error.mockImplementationOnce(() => {});
  Object.defineProperty(hardware, 'mapsKey', {
    configurable: true,
    get() {
      throw new Error('A native module failed');
    },
  });
  await tap('tab-map');
  await act(async () => layOut(screen.getByTestId('map-screen'), 390, 700));
  delete hardware.mapsKey;
  fireEvent.press(screen.getByText('Go back'));
  expect(await screen.findByTestId('progress-count')).toBeOnTheScreen();
});
