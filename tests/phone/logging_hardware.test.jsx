// The climb sheet against the phone itself. The date picker's and the keyboard's own JavaScript runs here, and only
// what lies under it is mocked.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform, ScrollView, StyleSheet, TextInput, View } from 'react-native';
import { localDay, localNoon } from '../../rules/days.js';
import { createWording } from '../../state/core/wording.js';
import {
  gone,
  launchSignedIn,
  layOut,
  openForm,
  openPeak,
  pressBack,
  restart,
  setOnline,
  tap,
  type,
} from './support/app';
import { hardware } from './support/hardware';

const PICKER = '@react-native-community/datetimepicker';
jest.mock('@react-native-community/datetimepicker', () => jest.requireActual('@react-native-community/datetimepicker'));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({ open: jest.fn() }));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/DateTimePickerNativeComponent', () => 'RNDateTimePicker');

const HIDDEN_TOO = { includeHiddenElements: true };
const styleOf = (view) => StyleSheet.flatten(view.props.style);

/** Opens the platform's picker and answers with `day`, or backs out. Resolves to what the native side was given. */
const askPicker = Platform.select({
  async android(day) {
    const { open } = require(`${PICKER}/src/specs/NativeModuleDatePicker`);
    const reply = day && { action: 'dateSetAction', timestamp: localNoon(day).getTime(), utcOffset: 120 };
    open.mockResolvedValueOnce(reply ?? { action: 'dismissedAction' });
    await tap('climb-date');
    const [{ value, minimumDate, maximumDate }] = open.mock.lastCall;
    return { opensAt: localDay(value), first: localDay(minimumDate), last: maximumDate };
  },
  async ios(day) {
    await tap('climb-date');
    const { date, minimumDate, maximumDate, onChange } = screen.UNSAFE_getByType('RNDateTimePicker').props;
    if (day) await act(async () => onChange({ nativeEvent: { timestamp: localNoon(day).getTime(), utcOffset: 120 } }));
    await tap('climb-date');
    return { opensAt: localDay(date), first: localDay(minimumDate), last: maximumDate };
  },
});

test.each(['en', 'bg'])(
  'the native picker reaches back to 1900, and backing out invents no day (%s)',
  async (language) => {
    const { t, day } = createWording(language);
    const shown = () => screen.getByTestId('climb-date');
    hardware.language = language;
    await launchSignedIn();
    await openForm('musala');
    expect(await askPicker('1968-08-15')).toEqual({
      opensAt: localDay(Date.now()),
      first: '1900-01-01',
      last: undefined,
    });
    expect(shown()).toHaveTextContent(day('1968-08-15'));

    await tap('climb-precision-year');
    await type('climb-year', '1998');
    await tap('climb-precision-day');
    expect((await askPicker()).opensAt).toBe('1998-01-01');
    expect(shown()).toHaveTextContent(t('climb.choose_day'));

    // The day that the picker opens at can be chosen too.
    if (Platform.OS === 'android') await askPicker('1998-01-01');
    else for (const button of ['climb-date', 'accept-day']) await tap(button);
    expect(shown()).toHaveTextContent(day('1998-01-01'));
  },
);

test('Back closes one thing at a time: a dialog, the picker, the form, and only then the page', async () => {
  await launchSignedIn(['ruy']);
  await openPeak('ruy');
  await tap('peak-climb');
  await type('climb-notes', 'Half a thought');
  for (const [opener, opened] of [
    ['climb-delete', 'dialog-confirm'],
    ['climb-change-peak', 'climb-peak-search'],
  ]) {
    await tap(opener);
    expect(screen.getByTestId(opened)).toBeOnTheScreen();
    await pressBack();
    expect(screen.queryByTestId(opened)).toBeNull();
    expect(screen.getByTestId('climb-notes')).toHaveDisplayValue('Half a thought');
  }
  await pressBack();
  await tap('peak-climb');
  expect(screen.getByTestId('climb-notes')).toHaveDisplayValue('Half a thought');
  await pressBack();
  await pressBack();
  await gone('peak-climb');
});

test('the sheet gives way to the keyboard, follows the caret, and keeps Save outside the scroll', async () => {
  const [NOTES_TOP, LINE, FIELDS_HEIGHT] = [260, 20, 170];
  await launchSignedIn();
  await openForm('musala');
  const layer = () => screen.getByLabelText('Log climb');
  const notes = screen.getByTestId('climb-notes');
  const text = 'Line\n'.repeat(30);
  await type('climb-notes', text);
  expect([styleOf(notes).height, styleOf(notes).maxHeight]).toEqual([undefined, undefined]);

  const upToCaret = () => screen.getByTestId('notes-up-to-caret', HIDDEN_TOO);
  const linesUpToCaret = () => within(upToCaret()).getByText(/Line/, HIDDEN_TOO).props.children.split('\n').length;
  View.prototype.measureLayout.mockImplementation((_, answer) => answer(0, NOTES_TOP, 288, linesUpToCaret() * LINE));
  function expectInView(line) {
    const [{ y }] = ScrollView.prototype.scrollTo.mock.lastCall;
    expect(NOTES_TOP + (line - 1) * LINE).toBeGreaterThanOrEqual(y);
    expect(NOTES_TOP + line * LINE).toBeLessThanOrEqual(y + FIELDS_HEIGHT);
    fireEvent.scroll(screen.getByTestId('climb-fields'), { nativeEvent: { contentOffset: { y } } });
  }

  fireEvent(notes, 'focus');
  layOut(upToCaret(), 288, 31 * LINE);
  await act(async () => {
    layer().props.onLayout({ persist() {}, nativeEvent: { layout: { x: 0, y: 0, width: 320, height: 568 } } });
    const endCoordinates = { screenX: 0, screenY: 308, width: 320, height: 260 };
    DeviceEventEmitter.emit(Platform.select({ ios: 'keyboardWillShow', android: 'keyboardDidShow' }), {
      endCoordinates,
    });
  });
  expect(styleOf(layer()).paddingBottom).toBe(260);
  layOut(screen.getByTestId('climb-fields'), 320, FIELDS_HEIGHT);
  expectInView(31);

  fireEvent(notes, 'selectionChange', { nativeEvent: { selection: { start: 7, end: 7 } } });
  layOut(upToCaret(), 288, 2 * LINE);
  expectInView(2);
  expect(within(screen.getByTestId('climb-fields')).queryByTestId('climb-save')).toBeNull();
  View.prototype.measureLayout.mockReset();
});

test('a toast goes above a short sheet, and to the foot of a tall one', async () => {
  await launchSignedIn(['ruy']);
  await openForm('viden');
  await tap('climb-save-another');
  await screen.findByTestId('climb-peak-search');
  const place = () => styleOf(within(screen.getByTestId('sheet-room')).getByTestId('toast-slot'));
  expect(screen.getByTestId('toast')).toHaveTextContent(/^Saved: Viden/);
  expect(place().top).toBeUndefined();
  await tap('climb-peak-musala');
  layOut(screen.getByTestId('sheet-body'), 320, 300);
  expect(place().top).toBe(0);
});

test('a save that waits for a slow disk does not close the sheet that was opened next', async () => {
  await launchSignedIn(['ruy']);
  await setOnline(false);
  await openForm('viden');
  const write = AsyncStorage.multiSet.getMockImplementation();
  let finish;
  const disk = new Promise((resolve) => (finish = resolve));
  AsyncStorage.multiSet.mockImplementationOnce((pairs) => disk.then(() => write(pairs)));
  // Not `tap`, which would wait for the save.
  fireEvent.press(screen.getByTestId('climb-save'));
  await tap('sheet-close');
  await openForm('musala');
  finish();
  expect(await screen.findByTestId('toast')).toHaveTextContent(/^Saved: Viden/);
  expect(screen.getByTestId('climb-change-peak')).toHaveTextContent(/^Musala/);
});

test('an Undo does not outlive its account', async () => {
  await launchSignedIn();
  await openForm('musala');
  await type('climb-notes', 'Private');
  for (const button of ['sheet-close', 'draft-continue', 'climb-discard', 'sheet-close', 'tab-settings'])
    await tap(button);
  expect(screen.getByTestId('toast-action')).toBeOnTheScreen();
  await tap('sign-out');
  await screen.findByTestId('email-input');
  expect(screen.queryByTestId('toast-action')).toBeNull();
});

describe('a killed app', () => {
  test('offers its draft on Home', async () => {
    await launchSignedIn();
    await openForm('musala');
    await type('climb-notes', 'Half a thought');
    await restart();
    await tap('draft-continue');
    expect(screen.getByTestId('climb-notes')).toHaveDisplayValue('Half a thought');
  });

  test('shows the badges that it owed, once', async () => {
    await launchSignedIn();
    await openForm('viden');
    await tap('climb-save-another');
    await screen.findByTestId('climb-peak-search');
    await restart();
    expect(await screen.findByTestId('badge-first-summit')).toBeOnTheScreen();
    await tap('unlock-close');
    await restart();
    await screen.findByTestId('latest-climb');
    expect(screen.queryByTestId('unlock-close')).toBeNull();
  });

  test('does not offer a draft whose climb was stored just before', async () => {
    await launchSignedIn(['ruy']);
    await setOnline(false);
    await openForm('viden');
    await type('climb-notes', 'Stored');
    const [key] = (await AsyncStorage.getAllKeys()).filter((name) => name.includes('/draft/'));
    const draft = await AsyncStorage.getItem(key);
    await tap('climb-save');
    await waitFor(async () => expect(await AsyncStorage.getItem(key)).toBeNull());
    await AsyncStorage.setItem(key, draft);
    await restart();
    expect(await screen.findAllByTestId('latest-climb')).toHaveLength(2);
    expect(screen.queryByTestId('draft-offer')).toBeNull();
  });
});

describe('the spot under a finger', () => {
  const shield = () => screen.queryByTestId('tap-shield', HIDDEN_TOO);

  function touch({ from, to = from, target = {} }) {
    const surface = screen.getByTestId('tap-surface');
    fireEvent(surface, 'touchStart', { target, nativeEvent: { pageX: from[0], pageY: from[1] } });
    fireEvent(surface, 'touchEnd', { target, nativeEvent: { pageX: to[0], pageY: to[1] } });
  }

  test('is covered for a moment after a tap, and the middle of the next row is not', async () => {
    await launchSignedIn();
    touch({ from: [100, 500] });
    const { left, top, width, height } = styleOf(shield());
    const covers = ([x, y]) => x >= left && x <= left + width && y >= top && y <= top + height;
    expect(
      [
        [100, 500],
        [115, 485],
        [100, 544],
      ].map(covers),
    ).toEqual([true, true, false]);
    await waitFor(() => expect(shield()).toBeNull());
  });

  test('stays live after a drag, and in the field that has the keyboard', async () => {
    await launchSignedIn();
    touch({ from: [100, 500], to: [100, 300] });
    expect(shield()).toBeNull();
    const field = {};
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce(field);
    touch({ from: [100, 500], target: field });
    expect(shield()).toBeNull();
  });
});
