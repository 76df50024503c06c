import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppState, BackHandler } from 'react-native';
import { localNoon } from '../../../rules/days.js';
import { newEmail } from '../../support/samples.js';
import { startServer } from '../../support/server_process.js';
import { hardware, resetHardware } from './hardware';
import { signal } from './signal';

configure({ asyncUtilTimeout: 15000 });

// Only to list the app's stores, so that a launch can empty them as a new process would.
jest.mock('zustand/vanilla', () => {
  const made = [];
  function createStore(initialise) {
    made.push(jest.requireActual('zustand/vanilla').createStore(initialise));
    return made.at(-1);
  }
  return { createStore, made };
});
let appStores;

/** The real server, and the phone's signal to it. */
export const world = { signal };

const appStateListeners = new Set();
const backHandlers = new Set();
const listenWith = (listeners) => (_, listener) =>
  listeners.add(listener) && { remove: () => listeners.delete(listener) };

beforeAll(async () => {
  world.server = await startServer();
  signal.serverUrl = world.server.url;
  jest.spyOn(AppState, 'addEventListener').mockImplementation(listenWith(appStateListeners));
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation(listenWith(backHandlers));
  // Replies from a real server arrive when they will, not inside act().
  const { error } = console;
  jest
    .spyOn(console, 'error')
    .mockImplementation((text, ...rest) => /not wrapped in act/.test(text) || error(text, ...rest));
  require('../../../App');
  appStores = [...require('zustand/vanilla').made];
}, 300000);

beforeEach(async () => {
  resetHardware();
  jest.clearAllMocks();
  await AsyncStorage.clear();
});

afterAll(async () => {
  signal.close();
  await world.server.stop();
});

/** Starts the app with nothing but what the phone has stored. */
export async function launch() {
  const { default: App } = require('../../../App');
  for (const store of appStores) store.setState(store.getInitialState(), true);
  render(<App />);
  await screen.findAllByTestId(/^(tab-home|email-input|unlock-close)$/);
}

export async function restart() {
  screen.unmount();
  await launch();
}

export async function tap(testId) {
  const [target] = await screen.findAllByTestId(testId);
  await act(async () => fireEvent.press(target));
}

export async function type(testId, text) {
  const field = await screen.findByTestId(testId);
  await act(async () => fireEvent.changeText(field, text));
}

export const gone = (testId) => waitFor(() => expect(screen.queryAllByTestId(testId).length).toBe(0));
export const layOut = (view, width, height) =>
  fireEvent(view, 'layout', { nativeEvent: { layout: { x: 0, y: 0, width, height } } });
export const pressBack = () => act(async () => [...backHandlers].reverse().some((handler) => handler()));
export const setOnline = (online) => act(async () => signal.setOnline(online));

export async function leaveAndReturn(meanwhile = () => {}) {
  await act(async () => appStateListeners.forEach((listener) => listener('background')));
  meanwhile();
  await act(async () => appStateListeners.forEach((listener) => listener('active')));
}

export async function signIn(email = newEmail()) {
  await type('email-input', email);
  await tap('send-code');
  await screen.findByTestId('code-input');
  await type('code-input', world.server.mailbox.codeFor(email));
  await gone('email-input');
  await gone('restoring');
}

/** A signed-in app whose account already holds climbs of these peaks. Resolves to that account, for API calls. */
export async function launchSignedIn(peakIds = []) {
  const hiker = await world.server.signIn();
  await hiker.putAll(peakIds.map((peak_id) => ({ peak_id })));
  await launch();
  await signIn(hiker.email);
  return hiker;
}

export async function pickDay(day) {
  await tap('climb-date');
  await act(async () => hardware.datePicker.onValueChange({}, localNoon(day)));
}

export async function openForm(peakId) {
  await tap('log-climb');
  await type('climb-peak-search', peakId.replaceAll('-', ' '));
  await tap(`climb-peak-${peakId}`);
}

export async function save() {
  await tap('climb-save');
  await gone('climb-save');
  if (screen.queryByTestId('unlock-close')) await tap('unlock-close');
}

export async function log(peakId, notes = '') {
  await openForm(peakId);
  await type('climb-notes', notes);
  await save();
}

export async function openPeak(peakId) {
  await tap('tab-peaks');
  await type('peak-search', peakId.replaceAll('-', ' '));
  await tap(`peak-row-${peakId}`);
  await screen.findByTestId('peak-facts');
}
