/** The state behind the mocked native modules, which tests set and read. */
export const hardware = {};

export function resetHardware() {
  Object.assign(hardware, {
    language: 'en',
    keychain: new Map(),
    keychainBroken: false,
    online: true,
    networkListeners: new Set(),
    mapsKey: true,
    expoGo: false,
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
