// Every marker, as SVG paths centred on its place. `npm run pictures` makes Google's PNGs from them.
import { MARKER_RADII } from '../../rules/map/markers.js';
import { colours } from '../palette.js';
import { svgPath } from './scene_styles.js';

const { white, green, rock, navy, amber, darkRed } = colours;
const BLUE = '#1565d8';

const circle = (r) => `M${-r} 0a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;
const filled = (d, fill, rest) => ({ d, fill, ...rest });
const edge = (stroke, strokeWidth) => ({ stroke, strokeWidth, strokeLinecap: 'round', strokeLinejoin: 'round' });
const enlarged = (paths, transform) => paths.map((path) => ({ ...path, transform }));

const tick = [filled(circle(11), green, edge(white, 2)), filled('M-5 0.5l3.5 3.5l6.5 -7.5', 'none', edge(white, 2.5))];
const summit = [
  filled('M0 -11L11 8.5H-11Z', rock, edge(white, 2)),
  filled('M0 -7L3.5 -0.8L1.2 -1.8L0 0L-1.2 -1.8L-3.5 -0.8Z', white),
];
const diamond = filled('M0 -13.5L13.5 0L0 13.5L-13.5 0Z', navy, edge(white, 2));
const bookmark = filled('M-3 -4.5h6v9.5l-3 -2.5l-3 2.5Z', white);
const halo = filled(circle(18), amber, { fillOpacity: 0.85, ...edge(navy, 2) });

export const MARKER_ART = {
  start: [
    filled('M-5 -9h10a4 4 0 0 1 4 4v10a4 4 0 0 1 -4 4h-10a4 4 0 0 1 -4 -4v-10a4 4 0 0 1 4 -4Z', navy, edge(white, 1.5)),
    filled('M-3 5V-4.5L4 -2L-3 0.5', white, edge(white, 1.4)),
  ],
  me_around: [
    filled(circle(26), BLUE, { fillOpacity: 0.25, ...edge(white, 6) }),
    filled(circle(26), 'none', edge(BLUE, 3.5)),
  ],
  climbed: tick,
  unclimbed: summit,
  planned: [diamond, bookmark],
  numbered: [diamond],
  pin: [
    filled(circle(9), white, { fillOpacity: 0.8, ...edge(darkRed, 3) }),
    filled('M0 -12.5v7M0 12.5v-7M-12.5 0h7M12.5 0h-7', 'none', edge(darkRed, 2.5)),
  ],
  climbed_selected: [halo, ...enlarged(tick, 'scale(1.15)')],
  unclimbed_selected: [halo, ...enlarged(summit, 'translate(0 -1.5) scale(1.1)')],
  planned_selected: [halo, diamond, bookmark],
  numbered_selected: [halo, diamond],
  me: [filled(circle(13), BLUE, { fillOpacity: 0.2 }), filled(circle(7), BLUE, edge(white, 2.5))],
};

export function markerSvg(art) {
  const [radius, size] = [MARKER_RADII[art], 2 * MARKER_RADII[art]];
  const paths = MARKER_ART[art].map(svgPath).join('');
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${-radius} ${-radius} ${size} ${size}">${paths}</svg>`;
}
