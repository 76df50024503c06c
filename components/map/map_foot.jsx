import { StyleSheet, Text, View } from 'react-native';
import { SCALE_BAR } from '../../rules/map/layout.js';
import { scaleBar } from '../../rules/map/scale.js';
import { roundDistance } from '../../rules/map/scene.js';
import { useWording } from '../../state/use_wording';
import { colours, fonts } from '../theme';

const PAPER = 'rgba(255, 255, 255, 0.85)';

/** The scale bar, and the credit that the bundled map owes. Google draws its own. */
export function MapFoot({ camera, renderer }) {
  const wording = useWording();
  const { metres, width } = scaleBar(camera);
  return (
    <>
      <View testID="scale-bar" style={[styles.scale, { width, bottom: SCALE_BAR.bottom[renderer] }]}>
        <Text allowFontScaling={false} numberOfLines={1} style={styles.distance}>
          {roundDistance(metres, wording)}
        </Text>
      </View>
      {renderer === 'bundled' && (
        <Text allowFontScaling={false} numberOfLines={1} style={styles.credit}>
          {wording.t('map.credit')}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scale: {
    position: 'absolute',
    left: SCALE_BAR.left,
    height: 16,
    alignItems: 'center',
    borderColor: colours.ink,
    borderWidth: 1.5,
    borderTopWidth: 0,
    backgroundColor: PAPER,
    pointerEvents: 'none',
  },
  distance: {
    minWidth: 48,
    textAlign: 'center',
    fontFamily: fonts.bold,
    fontSize: 11,
    lineHeight: 14,
    color: colours.ink,
  },
  credit: {
    position: 'absolute',
    right: 10,
    bottom: 2,
    paddingHorizontal: 4,
    borderRadius: 4,
    fontFamily: fonts.regular,
    fontSize: 10,
    color: colours.muted,
    backgroundColor: PAPER,
    pointerEvents: 'none',
  },
});
