import { create } from 'zustand';
import { apiAddress } from '../device/api_address';
import { clock } from '../device/clock';
import { watchConnection } from '../device/connection';
import { watchForeground } from '../device/foreground';
import { sendRequest } from '../device/http';
import { locator } from '../device/locator';
import { onOutsideWrite, storage } from '../device/storage';
import { vault } from '../device/vault';
import { createAccount } from './core/account.js';
import { createApiClient } from './core/api_client.js';
import { createPosition } from './core/position.js';
import { closeOverlays } from './overlays';
import { changeSetting, loadSettings, useSettings } from './settings';

const api = createApiClient({ baseURL: apiAddress, sendRequest });

export const account = createAccount({ storage, vault, clock, api });

const remembered = () => useSettings.getState().location_permission;
const remember = (answer) => answer !== remembered() && changeSetting('location_permission', answer);

export const position = createPosition({ locator, clock, permission: { remembered, remember } });

export const useLaunch = create(() => ({ ready: false, online: true }));

function onConnection(online) {
  // Android also reports every change in a network's capabilities, which must not cut a backoff short.
  if (online === useLaunch.getState().online) return;
  useLaunch.setState({ online });
  if (online) account.sync();
}

function onForeground(inFront) {
  position.setInFront(inFront);
  if (inFront) account.sync();
}

function onAccountChange({ session }, before) {
  if (session === before.session) return;
  closeOverlays();
  if (session && useSettings.getState().guest) changeSetting('guest', false);
}

/** Reads the disk, and never waits for the network. Returns a function that stops it all. */
export function launch() {
  const stops = [
    account.store.subscribe(onAccountChange),
    watchConnection(onConnection),
    watchForeground(onForeground),
    locator.onPermissionChange(position.refresh),
    onOutsideWrite(account.resume),
    account.stop,
    () => position.setInFront(false),
  ];
  position.setInFront(true);
  Promise.all([loadSettings(), account.resume()]).then(() => useLaunch.setState({ ready: true }));
  return () => stops.forEach((stop) => stop());
}
