// How every renderer paints a scene's names, its lines and the ground under them.
import { colours } from '../palette.js';

export const NAME_SIZE = 12;

export const NAME_STYLES = {
  peak: { font: 'bold', colour: colours.ink },
  start: { font: 'bold', colour: colours.navy },
  spot: { font: 'bold', colour: colours.darkRed },
  ring: { font: 'regular', colour: colours.navy },
  town: { font: 'regular', colour: colours.muted, hasDot: true },
  country: { font: 'regular', colour: colours.frontier },
};

/** `dashes` is an SVG dash array. Round dots, far apart, are a sign that no map uses for a path. */
export const STROKES = {
  beeline: { colour: colours.navy, width: 3.5, dashes: '0.1 7' },
  leg: { colour: colours.teal, width: 4.5, dashes: '0.1 8' },
  ring: { colour: colours.navy, width: 1, opacity: 0.4 },
  sea: { fill: colours.sea },
  lake: { fill: colours.river },
  river: { colour: colours.river, width: 1.2 },
  border: { colour: colours.rock, width: 1, opacity: 0.7 },
  country: { colour: colours.frontier, width: 1.5 },
};

export function svgPaint(style) {
  const { colour = 'none', width = 0, opacity = 1, dashes, fill = 'none' } = STROKES[style];
  return {
    fill,
    fillRule: 'evenodd',
    stroke: colour,
    strokeWidth: width,
    strokeOpacity: opacity,
    ...(dashes && { strokeDasharray: dashes }),
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  };
}

/** A path's props as markup. */
export function svgPath(props) {
  const attribute = ([name, value]) => `${name.replace(/[A-Z]/g, '-$&').toLowerCase()}="${value}"`;
  return `<path ${Object.entries(props).map(attribute).join(' ')}/>`;
}
