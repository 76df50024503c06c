import * as Linking from 'expo-linking';

/** In Apple's map links, `daddr` alone asks for a route from here; `ll` would only drop a pin. */
export const openDirections = ({ lat, lon }) => Linking.openURL(`https://maps.apple.com/?daddr=${lat},${lon}`);
