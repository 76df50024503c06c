import { StyleSheet } from 'react-native';
import { PEAKS } from '../../rules/catalogue.js';
import { colours } from '../theme';
import { Path, Svg } from './svg';

const SIZE = 84;

/** A mountain drawn to scale with Musala. Low ones are broad, and the highest wear snow. */
export function MountainPicture({ peak, climbed }) {
  const height = (peak.elevation_m / PEAKS[0].elevation_m) * 70;
  const [x, y] = [44 + (peak.number % 4) * 2, SIZE - height];
  const fill = climbed ? colours.green : colours.rock;
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={`0 0 ${SIZE} ${SIZE}`}
      preserveAspectRatio="none"
      style={styles.picture}
    >
      <Path d={`M-8 ${SIZE}L18 ${SIZE - height * 0.55}L52 ${SIZE}Z`} fill={fill} opacity={0.35} />
      <Path d={`M4 ${SIZE}L${x} ${y}L90 ${SIZE}Z`} fill={fill} opacity={climbed ? 1 : 0.75} />
      {peak.elevation_m > 2300 && <Path d={`M${x} ${y}l9 15l-6-3l-3 5l-4-5l-5 3Z`} fill={colours.white} />}
      <Path d={`M${x} ${y}L90 ${SIZE}H${x + 12}Z`} fill={colours.night} opacity={0.2} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  picture: { position: 'absolute' },
});
