import * as Linking from 'expo-linking';

export const locationSettings = {
  openPermission: Linking.openSettings,
  openServices: () => Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS'),
};
