/** In rem, so that text follows the browser's font size setting. */
export const scalable = (points) => `${points / 16}rem`;

/** A `scalable` size that stops growing at `maxScale` times its usual size. */
export const capped = (fontSize, maxScale) => `min(${fontSize}, ${parseFloat(fontSize) * 16 * maxScale}px)`;

/** A browser scrolls a "hidden" box to reach a focused field, which would leave a sliding sheet out of place. */
export const CLIP = 'clip';

export const FITS_ITS_TEXT = { fieldSizing: 'content' };

/** Otherwise the whole page is painted again for each frame of a slide. */
export const MOVES_WHOLE = { willChange: 'transform' };

/** Unlike transparency, this also keeps the keyboard's focus out. */
export const OUT_OF_SIGHT = { contentVisibility: 'hidden', zIndex: -1 };
