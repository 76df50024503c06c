import * as Location from 'expo-location';
import { toFix } from './fix';

const WATCH = {
  // Anything less leans on cell towers and Wi-Fi, which a summit lacks.
  accuracy: Location.Accuracy.High,
  timeInterval: 5000,
  // A hiker at rest must keep getting fixes, or the position would look old.
  distanceInterval: 0,
  mayShowUserSettingsDialog: false,
};

const answerOf = ({ status }) => (status === 'undetermined' ? 'unknown' : status);

export const locator = {
  permission: async () => answerOf(await Location.getForegroundPermissionsAsync()),
  ask: async () => answerOf(await Location.requestForegroundPermissionsAsync()),
  servicesOn: () => Location.hasServicesEnabledAsync(),
  async lastFix() {
    const location = await Location.getLastKnownPositionAsync();
    return location && toFix(location);
  },
  watch({ onFix }) {
    // A watch that cannot start reports no fix, and so ends in the same Retry as one that finds none.
    const starting = Location.watchPositionAsync(WATCH, (location) => onFix(toFix(location))).catch(() => null);
    return () => starting.then((subscription) => subscription?.remove());
  },
  /** On a phone it can change only while the app is away, and coming back checks it. */
  onPermissionChange: () => () => {},
};
