import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform, Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { writeSharedFile } from './shared_files';

// Android goes by the MIME type. iOS is offered the UTI, but today goes by the name's ending alone.
const UTIS = {
  'image/png': 'public.png',
  'text/csv': 'public.comma-separated-values-text',
  'application/gpx+xml': 'com.topografix.gpx',
};

const shareFile = (uri, mimeType, title) => shareAsync(uri, { mimeType, UTI: UTIS[mimeType], dialogTitle: title });

export function drawImage(view, { width, height }) {
  // Android takes the size in pixels, iOS in points.
  const scale = Platform.select({ ios: PixelRatio.get(), default: 1 });
  return captureRef(view, { format: 'png', result: 'tmpfile', width: width / scale, height: height / scale });
}

/** Resolves whether the hiker shares or cancels. iOS gives the image as a bare path. */
export function shareImage(image, title) {
  return shareFile(image.startsWith('file://') ? image : `file://${image}`, 'image/png', title);
}

/** Resolves whether the hiker shares or cancels. `name` needs the ending of its type. */
export async function shareTextFile({ name, mimeType, text, title }) {
  await shareFile(writeSharedFile(name, text), mimeType, title);
}

/** Resolves to `shared` or `cancelled`, though Android never tells of a cancel. A browser may also answer `copied`. */
export async function shareText(text) {
  const { action } = await Share.share({ message: text });
  return action === Share.dismissedAction ? 'cancelled' : 'shared';
}
