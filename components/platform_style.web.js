/** In rem, so that text follows the browser's font size setting. */
export const scalable = (points) => `${points / 16}rem`;

/** A `scalable` size that stops growing at `maxScale` times its usual size. */
export const capped = (fontSize, maxScale) => `min(${fontSize}, ${parseFloat(fontSize) * 16 * maxScale}px)`;

/** A browser scrolls a "hidden" box to reach a focused field, which would leave a sliding sheet out of place. */
export const CLIP = 'clip';

export const FITS_ITS_TEXT = { fieldSizing: 'content' };

/** Hidden, but with its layout kept, as on a phone. After "display: none" a list would measure every row again. */
export const OUT_OF_VIEW = { contentVisibility: 'hidden' };

/** The one kind of page under which the navigator does not set "display: none". Ours are opaque all the same. */
export const PAGE_PRESENTATION = 'transparentModal';

/** Otherwise the whole page is painted again for each frame of a slide. */
export const MOVES_WHOLE = { willChange: 'transform' };
