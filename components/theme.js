import { colours } from './palette.js';
import { capped, CLIP, FITS_ITS_TEXT, MOVES_WHOLE, OUT_OF_SIGHT, scalable } from './platform_style';

export { capped, CLIP, colours, FITS_ITS_TEXT, MOVES_WHOLE, OUT_OF_SIGHT, scalable };

export const difficultyColours = {
  easy: { fill: colours.paleGreen, ink: colours.greenInk },
  moderate: { fill: colours.paleAmber, ink: colours.amberInk },
  hard: { fill: colours.paleRed, ink: colours.darkRed },
  very_hard: { fill: colours.darkRed, ink: colours.white },
};

export const fonts = { regular: 'SofiaSans-Regular', bold: 'SofiaSans-Bold' };

const type = (size, fontFamily = fonts.regular) => ({ fontSize: scalable(size), fontFamily });

export const typeScale = {
  display: type(28, fonts.bold),
  title: type(22, fonts.bold),
  tile: type(20),
  name: type(18, fonts.bold),
  strong: type(16, fonts.bold),
  body: type(16),
  paragraph: { ...type(16), lineHeight: scalable(22) },
  small: type(14),
  smallStrong: type(14, fonts.bold),
  tiny: type(12),
  tinyStrong: type(12, fonts.bold),
};

export const PAGE_TITLE = { fontFamily: fonts.bold, fontSize: 20, fontWeight: 'normal' };

/** Beside a picture on a small phone, the longest peak name fits its line up to this size. */
export const CARD_NAME_SCALE = 1.6;

/** Text that does not scroll away stops at this size, or it would leave the rest of a small screen no room. */
export const PINNED_SCALE = 1.3;

export const GUTTER = 16;
export const TOUCH = 44;
/** A finger that moves further has begun a drag. */
export const TAP_SLIP = 6;
export const COLUMN_WIDTH = 520;

const outlined = { backgroundColor: colours.white, borderColor: colours.teal, borderWidth: 1.5 };

export const surfaces = {
  row: { ...outlined, borderRadius: 10, overflow: 'hidden' },
  tile: { ...outlined, borderRadius: 20, padding: GUTTER },
  field: { backgroundColor: colours.white, borderColor: colours.rock, borderWidth: 1, borderRadius: 10, minHeight: 48 },
  invalid: { borderColor: colours.darkRed },
  floating: { boxShadow: '0 1px 6px rgba(13, 34, 51, 0.25)' },
};
