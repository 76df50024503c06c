/** In rem, so that text follows the browser's font size setting. */
export const scalable = (points) => `${points / 16}rem`;

/** A browser scrolls a "hidden" box to reach a focused field, which would leave a sliding sheet out of place. */
export const CLIP = 'clip';
