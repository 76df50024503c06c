import Constants from 'expo-constants';

const developmentHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';

export const apiAddress =
  process.env.EXPO_PUBLIC_API_URL || `http://${developmentHost}:${process.env.EXPO_PUBLIC_API_PORT ?? 3000}`;
