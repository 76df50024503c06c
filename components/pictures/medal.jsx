import { StyleSheet, Text, View } from 'react-native';
import { colours, fonts } from '../theme';
import { Circle, Path, Svg } from './svg';

const SIZE = 64;
const RIBBONS = { 5: colours.green, 10: colours.teal, 20: colours.navy, 30: colours.darkRed };

/** A medal struck with its number of peaks, on a ribbon of its own colour once it is won. */
export function Medal({ count, isWon }) {
  return (
    <View aria-hidden>
      <Svg width={SIZE} height={SIZE} viewBox={`0 0 ${SIZE} ${SIZE}`}>
        <Path d="M8 0H25L32 13L39 0H56L42 26H22Z" fill={isWon ? RIBBONS[count] : colours.rock} />
        <Circle cx={32} cy={41} r={23} fill={isWon ? colours.amber : colours.rule} />
      </Svg>
      <Text testID="medal-count" allowFontScaling={false} style={[styles.count, !isWon && styles.locked]}>
        {count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  count: {
    position: 'absolute',
    top: 26,
    width: SIZE,
    lineHeight: 30,
    textAlign: 'center',
    fontFamily: fonts.bold,
    fontSize: 24,
    color: colours.ink,
  },
  locked: { color: colours.muted },
});
