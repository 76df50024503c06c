import * as Linking from 'expo-linking';

/** A geo link lets the hiker choose any maps app, offline ones included. */
export const openDirections = ({ lat, lon }, name) =>
  Linking.openURL(`geo:${lat},${lon}?q=${lat},${lon}(${encodeURIComponent(name)})`);
