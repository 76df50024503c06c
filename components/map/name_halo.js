import { colours } from '../palette.js';

export const NAME_HALO = { textShadowColor: colours.white, textShadowRadius: 3 };
