/** A phone scales text by the system's setting on its own. */
export const scalable = (points) => points;

/** A phone caps it by the `maxFontSizeMultiplier` prop, not by a style. */
export const capped = (fontSize) => fontSize;

export const CLIP = 'hidden';

/** A phone's text box grows with its lines unasked. */
export const FITS_ITS_TEXT = {};

/** A phone moves a view without drawing it again. */
export const MOVES_WHOLE = {};

/** Hides a view, but keeps its layout and its scroll position. */
export const OUT_OF_SIGHT = { opacity: 0, pointerEvents: 'none' };
