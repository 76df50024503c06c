import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { launchSignedIn, log, restart, setOnline, tap } from './support/app';
import { hardware, networkState } from './support/hardware';

const reportNetwork = (state) => act(async () => hardware.networkListeners.forEach((listener) => listener(state)));
const reportAppState = (state) =>
  act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)));

// The app reads the API's address as it loads, which must wait for the server to start.
const services = () => require('../../state/services');

async function syncsDuring(happen) {
  const sync = jest.spyOn(services().account, 'sync');
  await happen();
  const count = sync.mock.calls.length;
  sync.mockRestore();
  return count;
}

test('a climb logged before the app was killed offline is sent when the signal returns', async () => {
  const hiker = await launchSignedIn();
  await setOnline(false);
  await log('ruy');
  await restart();
  await tap('tab-diary');
  expect(await screen.findByTestId('diary-row')).toHaveTextContent(/Pending/);
  await setOnline(true);
  await waitFor(() => expect(screen.getByTestId('diary-row')).toHaveTextContent(/Synced/));
  expect(await hiker.pullAll()).toMatchObject([{ peak_id: 'ruy' }]);
});

test('Android’s reports of one network start a sync only when it begins to reach the internet', async () => {
  await launchSignedIn();
  const loginPage = { type: 'WIFI', isConnected: true, isInternetReachable: false };
  const counts = [];
  for (const state of [networkState(true), loginPage, networkState(true), networkState(true)])
    counts.push(await syncsDuring(() => reportNetwork(state)));
  expect(counts).toEqual([0, 0, 1, 0]);
});

test('a late first answer about the network does not undo a newer report', async () => {
  let answer;
  hardware.firstNetworkState = new Promise((resolve) => (answer = resolve));
  await launchSignedIn();
  await setOnline(true);
  await act(async () => answer(networkState(false)));
  expect(services().useLaunch.getState().online).toBe(true);
});

test('sync runs on coming back, and not on leaving or under a system prompt', async () => {
  await launchSignedIn();
  const counts = [];
  for (const state of ['inactive', 'background', 'active']) counts.push(await syncsDuring(() => reportAppState(state)));
  expect(counts).toEqual([0, 0, 1]);
});

test('in development the API is looked for on the computer that serves the app', () => {
  const settings = jest.replaceProperty(process, 'env', { EXPO_PUBLIC_API_PORT: '3456' });
  hardware.hostUri = '192.168.1.20:8081';
  let address;
  jest.isolateModules(() => {
    address = require('../../device/api_address').apiAddress;
  });
  settings.restore();
  expect(address).toBe('http://192.168.1.20:3456');
});
