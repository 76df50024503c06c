import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { newEmail } from '../support/samples.js';
import { launch, launchSignedIn, restart, setOnline, signIn, tap, type, world } from './support/app';
import { hardware } from './support/hardware';

const expectCount = (count) => waitFor(() => expect(screen.getByTestId('progress-count')).toHaveTextContent(count));

test('an app that iOS starts while the phone is locked is still signed in', async () => {
  await launchSignedIn(['ruy']);
  hardware.locked = true;
  await restart();
  await expectCount('1/39');
});

test('the token that iOS keeps through a reinstall signs nobody in', async () => {
  await launchSignedIn(['ruy']);
  screen.unmount();
  await AsyncStorage.clear();
  await launch();
  expect(screen.getByTestId('email-input')).toBeOnTheScreen();
  await signIn();
  await expectCount('0/39');
});

test('a backup restored without its token asks for sign-in, and the diary returns', async () => {
  const { email } = await launchSignedIn(['ruy']);
  hardware.keychain.clear();
  await restart();
  expect(screen.getByText(/Please sign in again/)).toBeOnTheScreen();
  await signIn(email);
  await expectCount('1/39');
});

test('a token that cannot be stored is an error on the screen, and a new try works', async () => {
  const email = newEmail();
  await launch();
  await type('email-input', email);
  await tap('send-code');
  await screen.findByTestId('code-input');
  hardware.keychainRefusesWrites = true;
  await type('code-input', world.server.mailbox.codeFor(email));
  expect(await screen.findByRole('alert')).toBeOnTheScreen();
  expect(screen.queryByTestId('tab-home')).toBeNull();

  hardware.keychainRefusesWrites = false;
  await signIn();
  await expectCount('0/39');
});

test('a sign-out with no signal keeps the token only until the server has ended it', async () => {
  await launchSignedIn();
  const headers = { authorization: `Bearer ${hardware.keychain.get('token')}` };
  await setOnline(false);
  await tap('tab-settings');
  await tap('sign-out');
  await tap('dialog-confirm');
  await screen.findByTestId('email-input');
  await restart();
  await setOnline(true);
  await waitFor(() => expect(hardware.keychain.size).toBe(0));
  expect((await require('axios').get(`${world.server.url}/climbs`, { headers, validateStatus: null })).status).toBe(
    401,
  );
});
