import html2canvas from 'html2canvas';

// react-native-view-shot draws with this same library, but at screen size, and then stretches the result into a blur.
export async function drawImage(view, { width, height }) {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  await html2canvas(view, { canvas, scale: width / view.getBoundingClientRect().width, logging: false });
  const image = await new Promise((resolve) => canvas.toBlob(resolve, 'image/png'));
  if (!image) throw new Error('The canvas gave no image');
  return new File([image], '39-peaks.png', { type: 'image/png' });
}

function download(file) {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
  setTimeout(() => URL.revokeObjectURL(href), 60000);
}

export async function shareImage(image, title) {
  const content = { files: [image], title };
  if (!navigator.canShare?.(content)) return download(image);
  await navigator.share(content).catch((error) => error.name === 'AbortError' || download(image));
}

/** Always a download: a file is something to keep, and a desktop's share sheet cannot save one. */
export async function shareTextFile({ name, mimeType, text }) {
  download(new File([text], name, { type: mimeType }));
}

/** Resolves to `shared`, `cancelled` or `copied`, and rejects where the browser allows none of them. */
export async function shareText(text) {
  const copy = () => navigator.clipboard.writeText(text).then(() => 'copied');
  if (!navigator.share) return copy();
  return navigator.share({ text }).then(
    () => 'shared',
    (error) => (error.name === 'AbortError' ? 'cancelled' : copy()),
  );
}
