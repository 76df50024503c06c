import { PEAKS } from '../../rules/catalogue.js';
import { colours } from '../theme';
import { Path, Svg } from './svg';

const STEP = 10;
const WIDTH = (PEAKS.length + 1) * STEP;
const HEIGHT = PEAKS[0].elevation_m;

const outline = (peaks) =>
  peaks
    .map(
      ({ number, elevation_m }) => `M${(number - 1) * STEP} ${HEIGHT}l${STEP} ${-elevation_m}l${STEP} ${elevation_m}Z`,
    )
    .join('');

/** The 39 by height, each turning green when it is climbed. */
export function Skyline({ climbed, height, width = '100%', unclimbedFill = colours.paleRock }) {
  return (
    <Svg aria-hidden width={width} height={height} viewBox={`0 0 ${WIDTH} ${HEIGHT}`} preserveAspectRatio="none">
      <Path d={outline(PEAKS)} fill={unclimbedFill} />
      {climbed.size > 0 && <Path d={outline(PEAKS.filter(({ id }) => climbed.has(id)))} fill={colours.green} />}
    </Svg>
  );
}
