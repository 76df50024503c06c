import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWording } from '../../state/use_wording';
import { Tappable } from '../controls/tappable';
import { AppText } from '../controls/app_text';
import { useTextWidth } from '../hooks/use_text_width';
import { MountainPicture } from '../pictures/mountain_picture';
import { StatusMark } from '../pictures/status_mark';
import { CARD_NAME_SCALE, colours, surfaces } from '../theme';
import { DifficultyBadge } from './difficulty_badge';

export const PeakCard = memo(function PeakCard({ peak, climbed, distance, style, testID }) {
  const { localText, metres, whereabouts } = useWording();
  const navigation = useNavigation();
  const flexBasis = useTextWidth(110);
  const [name, place, height] = [localText(peak, 'name'), whereabouts(peak), metres(peak.elevation_m)];

  return (
    <Tappable testID={testID} onPress={() => navigation.navigate('Peak', { id: peak.id })} style={[styles.card, style]}>
      <View style={styles.picture}>
        <MountainPicture peak={peak} climbed={climbed} />
        <AppText kind="tinyStrong" colour="navy" style={styles.number}>
          {peak.number}
        </AppText>
      </View>
      <View style={[styles.facts, { flexBasis }]}>
        <AppText kind="name" maxScale={CARD_NAME_SCALE}>
          {name}
        </AppText>
        <AppText kind="small" colour="muted">
          {place}
        </AppText>
        <View style={styles.figures}>
          <AppText kind="smallStrong">{height}</AppText>
          <DifficultyBadge difficulty={peak.difficulty} />
          {distance && <AppText kind="small">{distance}</AppText>}
        </View>
      </View>
      {climbed && <StatusMark climbed testID="climbed-tick" style={styles.tick} />}
    </Tappable>
  );
});

const styles = StyleSheet.create({
  card: { ...surfaces.row, flexDirection: 'row', minHeight: 84 },
  // With large text the picture gives way first.
  picture: { width: 80, minWidth: 40, flexShrink: 100, backgroundColor: colours.sky },
  number: { margin: 6 },
  facts: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    gap: 2,
    paddingVertical: 8,
    paddingLeft: 12,
    paddingRight: 6,
  },
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  tick: { justifyContent: 'center', paddingRight: 10 },
});
