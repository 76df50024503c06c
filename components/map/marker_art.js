// The drawing of every marker, as SVG. The bundled map uses it as it is; `npm run pictures` makes Google's PNGs from it.
import { colours } from '../palette.js';

const { white, green, rock, navy, amber } = colours;

const tick = `<circle r="11" fill="${green}" stroke="${white}" stroke-width="2"/>
  <path d="M-5 0.5l3.5 3.5l6.5 -7.5" fill="none" stroke="${white}" stroke-width="2.5" stroke-linecap="round" stroke-linejoin="round"/>`;
const summit = `<path d="M0 -11L11 8.5H-11Z" fill="${rock}" stroke="${white}" stroke-width="2" stroke-linejoin="round"/>
  <path d="M0 -7L3.5 -0.8L1.2 -1.8L0 0L-1.2 -1.8L-3.5 -0.8Z" fill="${white}"/>`;
const halo = `<circle r="18" fill="${amber}" fill-opacity="0.85" stroke="${navy}" stroke-width="2"/>`;

function art(radius, shapes) {
  const size = 2 * radius;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${-radius} ${-radius} ${size} ${size}">${shapes}</svg>`;
  return { radius, svg };
}

/** Each is centred on its place. The bundled map draws later ones over earlier ones. */
export const MARKER_ART = {
  unclimbed: art(12, summit),
  climbed: art(12, tick),
  me: art(
    16,
    `<circle r="16" fill="${navy}" fill-opacity="0.2"/><circle r="7" fill="#1565d8" stroke="${white}" stroke-width="2.5"/>`,
  ),
  pin: art(
    14,
    `<circle r="9" fill="${white}" fill-opacity="0.8" stroke="${colours.darkRed}" stroke-width="3"/>
    <path d="M0 -14v9M0 14v-9M-14 0h9M14 0h-9" stroke="${colours.darkRed}" stroke-width="2.5"/>`,
  ),
  unclimbed_selected: art(20, `${halo}<g transform="translate(0 -1.5) scale(1.1)">${summit}</g>`),
  climbed_selected: art(20, `${halo}<g transform="scale(1.15)">${tick}</g>`),
};
