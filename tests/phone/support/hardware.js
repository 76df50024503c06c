/** The state behind the mocked native modules, which tests set and read. */
export const hardware = {};

/** As expo-network reports it. */
export const networkState = (online = hardware.online) => ({
  type: online ? 'CELLULAR' : 'NONE',
  isConnected: online,
  isInternetReachable: online,
});

export function resetHardware() {
  Object.assign(hardware, {
    language: 'en',
    keychain: new Map(),
    keychainBroken: false,
    keychainRefusesWrites: false,
    hiddenWhenLocked: new Set(),
    locked: false,
    online: true,
    firstNetworkState: null,
    networkListeners: new Set(),
    mapsKey: true,
    expoGo: false,
    hostUri: undefined,
    permission: 'undetermined',
    answerToPrompt: 'denied',
    prompts: 0,
    locationServices: true,
    position: null,
    lastPosition: null,
    watches: new Set(),
    headingWatches: new Set(),
    camera: null,
    datePicker: null,
  });
}

resetHardware();
