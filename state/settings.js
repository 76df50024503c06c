import { create } from 'zustand';
import { preferredLanguages } from '../device/language';
import { storage } from '../device/storage';
import { LANGUAGES } from '../rules/sign_in.js';
import { openVersionedStorage } from './core/versioned_storage.js';

const values = openVersionedStorage(storage, 'settings/');

const defaults = () => ({
  language: preferredLanguages().find((code) => LANGUAGES.includes(code)) ?? 'en',
  guest: false,
  last_map_region: null,
  map_view: null,
  pending_sign_in: null,
  location_permission: 'unknown',
});

export const useSettings = create(defaults);

export async function loadSettings() {
  const entries = Object.entries(defaults());
  const stored = await values.readMany(entries.map(([name]) => name)).catch(() => []);
  useSettings.setState(Object.fromEntries(entries.map(([name, value], index) => [name, stored[index] ?? value])));
}

export function changeSetting(name, value) {
  useSettings.setState({ [name]: value });
  // On a full disk the setting still holds until the app closes, which is not worth an error.
  values.write(name, value).catch(() => {});
}
