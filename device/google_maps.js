import Constants, { ExecutionEnvironment } from 'expo-constants';

/** Google's map crashes a build that has no key, and Expo Go is such a build whatever the config says. */
export const hasGoogleMaps = () =>
  Boolean(Constants.expoConfig?.extra?.hasGoogleMapsKey) &&
  Constants.executionEnvironment !== ExecutionEnvironment.StoreClient;
