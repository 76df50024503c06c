import * as Linking from 'expo-linking';

export const openDirections = ({ lat, lon }, name) =>
  Linking.openURL(`https://maps.apple.com/?ll=${lat},${lon}&q=${encodeURIComponent(name)}`);
