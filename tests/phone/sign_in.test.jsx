import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { gate } from '../support/eventually.js';
import { answering } from '../support/mailbox.js';
import { newEmail } from '../support/samples.js';
import { gone, launch, launchSignedIn, restart, setOnline, tap, type, world } from './support/app';

afterEach(() => (world.server.mailbox.before = {}));

const codeFor = (email) => world.server.mailbox.codeFor(email);
const idle = () => waitFor(() => expect(screen.getByTestId('send-code')).not.toBeBusy());

async function send(email) {
  await type('email-input', email);
  await tap('send-code');
}

async function enterCodeOf(email) {
  await type('code-input', codeFor(email));
  await gone('email-input');
}

async function killAndRestart() {
  const { useSettings } = require('../../state/settings');
  useSettings.setState({ pending_sign_in: null });
  await restart();
}

test('the code field outlives a restart, and goes once the code is used', async () => {
  await launch();
  const email = newEmail();
  await send(email);
  await screen.findByTestId('code-input');
  await killAndRestart();
  expect(screen.getByTestId('email-input')).toHaveDisplayValue(email);
  await enterCodeOf(email);
  await tap('tab-settings');
  await tap('sign-out');
  await screen.findByTestId('email-input');
  expect(screen.queryByTestId('code-input')).toBeNull();
});

test('the code field is there after a restart that came between the letter and the reply', async () => {
  const [email, receipt] = [newEmail(), gate()];
  world.server.mailbox.before.receipt = () => receipt.opened;
  await launch();
  await send(email);
  await waitFor(() => codeFor(email));
  await killAndRestart();
  await enterCodeOf(email);
  receipt.open();
});

test('a guest who asked for a code comes back to its field, unless they went on as a guest', async () => {
  await launch();
  await tap('continue-guest');
  await tap('tab-diary');
  await tap('sign-in');
  await send(newEmail());
  await screen.findByTestId('code-input');
  await killAndRestart();
  await screen.findByTestId('code-input');
  await tap('continue-guest');
  await killAndRestart();
  await screen.findByTestId('peak-search');
  expect(screen.queryByTestId('code-input')).toBeNull();
});

test('a restart brings back no field for a code that has expired, or was never sent', async () => {
  await launch();
  await setOnline(false);
  await send(newEmail());
  await screen.findByText('Sign-in needs a connection');
  await setOnline(true);
  await killAndRestart();
  expect(screen.queryByTestId('code-input')).toBeNull();

  await send(newEmail());
  await screen.findByTestId('code-input');
  const realNow = Date.now;
  const clockAhead = jest.spyOn(Date, 'now').mockImplementation(() => realNow() + 11 * 60000);
  await killAndRestart().finally(() => clockAhead.mockRestore());
  expect(screen.queryByTestId('code-input')).toBeNull();
});

test('the screen names where the code went when the address is corrected meanwhile', async () => {
  const [mistyped, meant, mail] = [newEmail(), newEmail(), gate()];
  world.server.mailbox.before.recipient = () => mail.opened;
  await launch();
  await send(mistyped);
  await type('email-input', meant);
  mail.open();
  expect(await screen.findByTestId('code-sent-to')).toHaveTextContent(mistyped, { exact: false });
  await idle();
  expect(screen.getByTestId('send-code')).toHaveTextContent('Send code');
  await tap('send-code');
  await waitFor(() => expect(screen.getByTestId('code-sent-to')).toHaveTextContent(meant, { exact: false }));
  await enterCodeOf(meant);
});

test('an address in punycode is shown as people write it', async () => {
  await launch();
  await send('Ivan@xn--e1afmkfd.xn--90ae');
  expect(await screen.findByTestId('code-sent-to')).toHaveTextContent(/ivan@пример\.бг/);
  await enterCodeOf('ivan@пример.бг');
});

test('a refused letter points at the address', async () => {
  world.server.mailbox.before.recipient = answering(550, 'No such user');
  await launch();
  await send(newEmail());
  expect(await screen.findByText(/Mail to this address was refused/)).toBeOnTheScreen();
  expect(screen.queryByTestId('code-input')).toBeNull();
});

test('the right code after too many wrong ones says to ask for a new one, which works', async () => {
  await launch();
  const email = newEmail();
  await send(email);
  await screen.findByTestId('code-input');
  for (let count = 0; count < 5; count++) {
    await type('code-input', codeFor(email) === '000000' ? '111111' : '000000');
    await screen.findByText('That code is wrong or has expired');
  }
  await type('code-input', codeFor(email));
  await screen.findByText('Too many wrong tries. Ask for a new code.');
  await tap('send-code');
  await screen.findByText('A new code is on its way');
  await enterCodeOf(email);
});

test('past the limit of codes it says how long to wait, and still takes the last one', async () => {
  const email = newEmail();
  for (let count = 0; count < 5; count++) await world.server.call('POST', '/auth/code', { email });
  await launch();
  await send(email);
  await screen.findByText('Too many codes. Use the last one, or ask again in 60 minutes.');
  await enterCodeOf(email);
});

test('Welcome and About open the privacy page in the app’s language', async () => {
  Linking.openURL.mockResolvedValue(true);
  await launch();
  await tap('welcome-privacy');
  expect(Linking.openURL).toHaveBeenLastCalledWith(`${world.signal.url}/privacy?language=en`);
  screen.unmount();
  await launchSignedIn();
  await tap('tab-settings');
  await tap('language-bg');
  await tap('about-privacy');
  expect(Linking.openURL).toHaveBeenLastCalledWith(`${world.signal.url}/privacy?language=bg`);
});
