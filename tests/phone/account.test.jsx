import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { AccessibilityInfo, PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { newEmail } from '../support/samples.js';
import {
  gone,
  launch,
  launchSignedIn,
  leaveAndReturn,
  log,
  openPeak,
  pressBack,
  restart,
  setOnline,
  signIn,
  tap,
  type,
  world,
} from './support/app';
import { hardware } from './support/hardware';

const diaryKeys = async () => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('account/'));
const expectFirstRow = (pattern) =>
  waitFor(() => expect(screen.getAllByTestId('diary-row')[0]).toHaveTextContent(pattern));

test('sign-in explains a bad address, no connection and a wrong code, and takes a pasted code', async () => {
  await launch();
  await type('email-input', 'ana@');
  await tap('send-code');
  expect(screen.getByText('Enter a valid e-mail address')).toBeOnTheScreen();
  const email = newEmail();
  await type('email-input', ` ${email.toUpperCase()} `);
  await setOnline(false);
  await tap('send-code');
  expect(await screen.findByText('Sign-in needs a connection')).toBeOnTheScreen();
  await setOnline(true);
  await tap('send-code');
  expect(await screen.findByTestId('code-input')).toHaveProp('autoComplete', 'one-time-code');
  const code = world.server.mailbox.codeFor(email);
  await type('code-input', code === '000000' ? '111111' : '000000');
  expect(await screen.findByText('That code is wrong or has expired')).toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('That code is wrong or has expired');
  await type('code-input', `${code.slice(0, 3)} ${code.slice(3)}`);
  expect(await screen.findByTestId('progress-count')).toBeOnTheScreen();
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(
    hardware.keychain.get('token'),
  );
});

test('a guest is asked to sign in, stores nothing, and then returns to that peak’s form', async () => {
  await launch();
  await tap('continue-guest');
  await tap('peak-row-vihren');
  await tap('log-climb');
  expect(screen.getByTestId('sign-in-prompt')).toBeOnTheScreen();
  expect(await diaryKeys()).toEqual([]);
  await signIn();
  expect(await screen.findByTestId('climb-change-peak')).toHaveTextContent('Vihren (Pirin)');
  await pressBack();
  expect(screen.getByText('No. 2 of 39 by height')).toBeOnTheScreen();
});

test('sync runs on reconnect, on returning to the app, and on pull-to-refresh', async () => {
  const hiker = await launchSignedIn();
  await tap('tab-diary');
  await setOnline(false);
  await log('ruy');
  await expectFirstRow(/Pending/);
  await setOnline(true);
  await expectFirstRow(/Synced/);

  await hiker.putAll([{ notes: 'From afar' }]);
  await leaveAndReturn();
  expect(await screen.findByText('From afar')).toBeOnTheScreen();
  await hiker.putAll([{ notes: 'Pulled' }]);
  await act(() => screen.getByTestId('diary-list').props.refreshControl.props.onRefresh());
  expect(screen.getByText('Pulled')).toBeOnTheScreen();
});

test('the diary says why the server refused a climb', async () => {
  await launchSignedIn();
  await tap('tab-diary');
  const realNow = Date.now;
  const fastClock = jest.spyOn(Date, 'now').mockImplementation(() => realNow() + 9 * 86400000);
  await log('ruy').finally(() => fastClock.mockRestore());
  await expectFirstRow(/Conflict.*Not synced\. Date cannot be in the future/);
});

test('an unreadable token asks for sign-in, and the diary is still there', async () => {
  const { email } = await launchSignedIn();
  await setOnline(false);
  await log('ruy');
  hardware.keychainBroken = true;
  await restart();
  expect(screen.getByText(/Please sign in again/)).toBeOnTheScreen();
  hardware.keychainBroken = false;
  await setOnline(true);
  await signIn(email);
  expect(screen.getByTestId('progress-count')).toHaveTextContent('1/39');
});

test('sign-out warns of an unsynced climb, and loses none', async () => {
  const hiker = await launchSignedIn();
  await setOnline(false);
  await log('ruy');
  await tap('tab-settings');
  await tap('sign-out');
  expect(screen.getByText(/^1 change is not synced yet/)).toBeOnTheScreen();
  await tap('dialog-confirm');
  await setOnline(true);
  await signIn(hiker.email);
  expect(await hiker.pullAll()).toHaveLength(1);
});

test('deleting the account takes the word in any case, needs a connection, and leaves nothing', async () => {
  const hiker = await launchSignedIn(['ruy']);
  await tap('tab-settings');
  await tap('language-bg');
  await tap('delete-account');
  await type('delete-word', 'изтри');
  expect(screen.getByTestId('dialog-confirm')).toBeDisabled();
  await type('delete-word', ' изтрий ');
  await setOnline(false);
  await tap('dialog-confirm');
  expect(await screen.findByText(/е нужна връзка/)).toBeOnTheScreen();
  await setOnline(true);
  await tap('dialog-confirm');
  await gone('delete-word');
  expect([await diaryKeys(), hardware.keychain.size, (await hiker.call('GET', '/climbs')).status]).toEqual([
    [],
    0,
    401,
  ]);
});

test('the language is the phone’s at first, and then the one chosen', async () => {
  hardware.language = 'bg';
  await launch();
  expect(screen.getByText('Изпрати код')).toBeOnTheScreen();
  await tap('language-en');
  await restart();
  expect(screen.getByText('Send code')).toBeOnTheScreen();
});

test('in Bulgarian the list, the peak’s page and the card are in Bulgarian', async () => {
  await launchSignedIn(['musala']);
  await tap('tab-settings');
  await tap('language-bg');
  await openPeak('musala');
  expect(screen.getByText('Софийска област')).toBeOnTheScreen();
  await pressBack();
  expect(screen.getByTestId('peak-row-musala')).toHaveTextContent(/Мусала.*2925 м.*Труден/);
  await tap('tab-home');
  await tap('open-share-card');
  expect(screen.getByTestId('share-card')).toHaveTextContent(/^[^a-z]*Най-висок връх[^a-z]*Мусала[^a-z]*$/i);
});

test('the card shows 3/39 and 7 %, is drawn 1080 pixels wide and shared; a failure is told', async () => {
  const { email } = await launchSignedIn(['musala', 'botev', 'ruy']);
  await tap('open-share-card');
  expect(screen.getByTestId('share-card')).toHaveTextContent(/3\/397 %.*Musala.*1 of 6/);
  expect(screen.getByTestId('share-card')).not.toHaveTextContent(new RegExp(`Clear sky|${email}`));
  await tap('share');
  expect(captureRef.mock.calls[0][1].width * (Platform.OS === 'ios' ? PixelRatio.get() : 1)).toBe(1080);
  expect(shareAsync).toHaveBeenCalledWith('file:///cache/card.png', expect.objectContaining({ mimeType: 'image/png' }));
  expect(screen.queryByTestId('toast')).toBeNull();
  captureRef.mockRejectedValueOnce(new Error('Out of memory'));
  await tap('share');
  expect(screen.getByTestId('toast')).toHaveTextContent('Could not create card');
});

test('with no signal, signing out asks first', async () => {
  await launchSignedIn();
  await tap('tab-settings');
  await setOnline(false);
  await tap('sign-out');
  expect(screen.getByText(/^Signing in again needs a connection/)).toBeOnTheScreen();
  await tap('dialog-cancel');
  expect(screen.getByTestId('sign-out')).toBeOnTheScreen();
});

test('an account that was deleted elsewhere is wiped, and the phone says so', async () => {
  const hiker = await launchSignedIn(['ruy']);
  await hiker.call('DELETE', '/account');
  await leaveAndReturn();
  expect(await screen.findByText('Your account and diary have been deleted.')).toBeOnTheScreen();
  expect(await diaryKeys()).toEqual([]);
});

test('a diary of a newer format is not shown as empty', async () => {
  const { user_id } = await launchSignedIn(['ruy']);
  await AsyncStorage.setItem(`account/${user_id}/climb/new`, '{"format":99,"value":{}}');
  await restart();
  expect(screen.getByText(/saved by a newer version/)).toBeOnTheScreen();
  expect(screen.queryByText('0/39')).toBeNull();
});
