import { Linking } from 'react-native';

// Not expo-linking, which in a browser replaces this page instead of opening a tab.
export const openDirections = ({ lat, lon }) =>
  Linking.openURL(`https://www.google.com/maps/dir/?api=1&destination=${lat},${lon}`);
