import { hardware as mockHardware, networkState as mockNetworkState } from './hardware';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@expo/dom-webview', () => ({ WebView: mockViewWith(() => ({ injectJavaScript() {} }), 'web-view') }));
jest.mock('react-native/Libraries/NativeModules/specs/NativeSourceCode', () => ({
  getConstants: () => ({ scriptURL: 'http://localhost:8081/index.bundle' }),
}));
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: mockHardware.language }] }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(async () => '/cache/card.png') }));
jest.mock('expo-linking', () => ({
  openURL: jest.fn(async () => true),
  openSettings: jest.fn(async () => {}),
  sendIntent: jest.fn(async () => {}),
}));

jest.mock('expo-constants', () => ({
  __esModule: true,
  ExecutionEnvironment: { StoreClient: 'storeClient' },
  default: {
    get expoConfig() {
      return { hostUri: mockHardware.hostUri, extra: { hasGoogleMapsKey: mockHardware.mapsKey } };
    },
    get executionEnvironment() {
      return mockHardware.expoGo ? 'storeClient' : 'bare';
    },
  },
}));

// Only its native half, so that the library's own checks of names and values run. It follows SecureStoreModule.swift.
jest.mock('expo-secure-store/build/ExpoSecureStore', () => {
  const [AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, WHEN_UNLOCKED] = [1, 5];
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    async getValueWithKeyAsync(name) {
      if (mockHardware.keychainBroken) throw new Error('Could not decrypt');
      if (mockHardware.locked && mockHardware.hiddenWhenLocked.has(name)) throw new Error('Interaction is not allowed');
      return mockHardware.keychain.get(name) ?? null;
    },
    async setValueWithKeyAsync(value, name, { keychainAccessible = WHEN_UNLOCKED }) {
      if (mockHardware.keychainRefusesWrites) throw new Error('Could not encrypt');
      if (keychainAccessible === WHEN_UNLOCKED) mockHardware.hiddenWhenLocked.add(name);
      mockHardware.keychain.set(name, value);
    },
    deleteValueWithKeyAsync: async (name) => void mockHardware.keychain.delete(name),
  };
});

function mockSubscription(listeners, listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => mockHardware.firstNetworkState ?? mockNetworkState(),
  addNetworkStateListener: (listener) => mockSubscription(mockHardware.networkListeners, listener),
}));

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync: async () => ({ status: mockHardware.permission }),
  async requestForegroundPermissionsAsync() {
    if (mockHardware.permission === 'undetermined') {
      mockHardware.prompts += 1;
      mockHardware.permission = mockHardware.answerToPrompt;
    }
    return { status: mockHardware.permission };
  },
  hasServicesEnabledAsync: async () => mockHardware.locationServices,
  getLastKnownPositionAsync: async () => mockHardware.lastPosition,
  async watchPositionAsync(_, listener) {
    if (mockHardware.position) Promise.resolve(mockHardware.position).then(listener);
    return mockSubscription(mockHardware.watches, listener);
  },
  watchHeadingAsync: async (listener) => mockSubscription(mockHardware.headingWatches, listener),
}));

function mockViewWith(methods, testID) {
  const { createElement, useImperativeHandle } = require('react');
  const { View } = require('react-native');
  return function NativeView({ ref, ...props }) {
    useImperativeHandle(ref, () => methods(props));
    return createElement(View, { testID, ...props });
  };
}

jest.mock('react-native-maps', () => ({
  __esModule: true,
  PROVIDER_GOOGLE: 'google',
  Marker: require('react-native').View,
  default: mockViewWith((props) => ({
    getCamera: async () => mockHardware.camera ?? props.initialCamera,
    animateCamera(camera) {
      mockHardware.camera = camera;
      props.onRegionChangeComplete();
    },
  })),
}));

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default(props) {
    mockHardware.datePicker = props;
    return null;
  },
  DateTimePickerAndroid: { open: (props) => (mockHardware.datePicker = props) },
}));
