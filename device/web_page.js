// Not expo-linking, which in a browser replaces this page instead of opening a tab.
import { Linking } from 'react-native';

/** `address` is written as people read it, and may hold Cyrillic. */
export const openWebPage = (address) => Linking.openURL(encodeURI(address));
