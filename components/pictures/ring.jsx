import { StyleSheet, View } from 'react-native';
import { colours, scalable } from '../theme';
import { Circle, Svg } from './svg';

const CIRCLE = { cx: 50, cy: 50, r: 45, fill: 'none', strokeWidth: 9 };
const LENGTH = 2 * Math.PI * CIRCLE.r;

/** Grows with the text inside it. */
export function Ring({ share, children, ...rest }) {
  return (
    <View style={styles.ring} {...rest}>
      <Svg aria-hidden width="100%" height="100%" viewBox="0 0 100 100" style={styles.drawing}>
        <Circle {...CIRCLE} stroke={colours.rule} />
        {share > 0 && (
          <Circle
            {...CIRCLE}
            stroke={share === 1 ? colours.green : colours.teal}
            strokeLinecap="round"
            strokeDasharray={`${share * LENGTH} ${LENGTH}`}
            transform="rotate(-90 50 50)"
          />
        )}
      </Svg>
      <View style={styles.middle}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { minWidth: 112, aspectRatio: 1, alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute' },
  middle: { alignItems: 'center', marginHorizontal: scalable(16) },
});
