import { toFix } from './fix';

// Not expo-location: in a browser it reports positions under the wrong watch id after the first watch,
// and its permission request never ends while the position is unavailable.

const ANSWERS = { granted: 'granted', denied: 'denied', prompt: 'unknown' };

const permissionStatus = () => navigator.permissions.query({ name: 'geolocation' });
const permission = async () => ANSWERS[(await permissionStatus()).state];

export const locator = {
  permission,
  /** A browser prompts on the first use, so the watch does the asking and reports a refusal. */
  ask: async () => ((await permission()) === 'denied' ? 'denied' : 'granted'),
  servicesOn: async () => true,
  lastFix: async () => null,
  watch({ onFix, onDenied }) {
    const id = navigator.geolocation.watchPosition(
      (position) => onFix({ ...toFix(position), at: Date.now() }),
      (error) => error.code === error.PERMISSION_DENIED && onDenied(),
      { enableHighAccuracy: true, maximumAge: 0 },
    );
    return () => navigator.geolocation.clearWatch(id);
  },
  onPermissionChange(listener) {
    const watching = permissionStatus().then((status) => Object.assign(status, { onchange: listener }));
    return () => watching.then((status) => Object.assign(status, { onchange: null }));
  },
};
