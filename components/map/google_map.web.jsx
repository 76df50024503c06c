// Importing react-native-maps crashes a page, and a browser never chooses this renderer.
export const GoogleMap = null;
