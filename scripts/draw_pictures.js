// Draws the app's icons, its splash image and the PNG markers for Google's map.
import { markerSvg } from '../components/map/marker_art.js';
import { colours } from '../components/palette.js';
import { MARKER_RADII } from '../rules/map/markers.js';
import { launchChromium } from './chromium.js';

const { navy, teal, green, white, amber } = colours;

const EMBLEM = `
  <path d="M-46 30L-22 -8L2 30Z" fill="${teal}"/>
  <path d="M-26 30L9 -24L46 30Z" fill="${green}"/>
  <path d="M9 -24L46 30H20Z" fill="#007a2c"/>
  <path d="M9 -24L20 -8L13 -11L9 -4L4 -11L-1.4 -8Z" fill="${white}"/>
  <path d="M9 -23V-42" stroke="${white}" stroke-width="2" stroke-linecap="round"/>
  <path d="M10 -42L26 -37L10 -32Z" fill="${amber}"/>`;

const emblem = (scale, ground = '') =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-50 -50 100 100">${ground}<g transform="scale(${scale}) translate(0 4)">${EMBLEM}</g></svg>`;
const square = (radius) => `<rect x="-50" y="-50" width="100" height="100" rx="${radius}" fill="${navy}"/>`;

const pictures = [
  ['assets/images/icon', 1024, emblem(0.85, square(0))],
  // Android shows only the middle two thirds of these, cut to a circle.
  ['assets/images/adaptive_icon', 1024, emblem(0.52)],
  ['assets/images/splash', 1024, emblem(0.8)],
  ['assets/images/favicon', 64, emblem(0.95, square(20))],
  // The browser build's home-screen icons. A launcher may cut the maskable one to a circle four fifths as wide.
  ...[192, 512].map((size) => [`public/icons/icon_${size}`, size, emblem(0.85, square(20))]),
  ['public/icons/maskable_512', 512, emblem(0.66, square(0))],
  ['public/icons/apple_180', 180, emblem(0.85, square(0))],
  ...Object.entries(MARKER_RADII).flatMap(([art, radius]) =>
    [1, 2, 3].map((density) => [
      `assets/images/markers/${art}${density > 1 ? `@${density}x` : ''}`,
      2 * radius * density,
      markerSvg(art),
    ]),
  ),
];

const browser = await launchChromium();
const page = await browser.newPage();
for (const [name, size, svg] of pictures) {
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(`<style>body{margin:0}svg{display:block;width:100vw;height:100vh}</style>${svg}`);
  await page.screenshot({ path: `${name}.png`, omitBackground: name !== 'assets/images/icon' });
}
await browser.close();
