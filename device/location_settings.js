import * as Linking from 'expo-linking';

/** iOS lets an app open only its own page of Settings, which also shows that location services are off. */
export const locationSettings = { openPermission: Linking.openSettings, openServices: Linking.openSettings };
