import { storage } from './storage';

// A browser has no keychain.
export const vault = {
  read: (name) => storage.getItem(`vault/${name}`),
  write: (name, value) => storage.setItem(`vault/${name}`, value),
  remove: (name) => storage.removeItem(`vault/${name}`),
};
