import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

export function drawImage(view, { width, height }) {
  // Android takes the size in pixels, iOS in points.
  const scale = Platform.select({ ios: PixelRatio.get(), default: 1 });
  return captureRef(view, { format: 'png', result: 'tmpfile', width: width / scale, height: height / scale });
}

/** Resolves whether the hiker shares or cancels. iOS gives the image as a bare path. */
export function shareImage(image, title) {
  const uri = image.startsWith('file://') ? image : `file://${image}`;
  return shareAsync(uri, { mimeType: 'image/png', UTI: 'public.png', dialogTitle: title });
}
