import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { mountainOf } from '../../rules/catalogue.js';
import { useWording } from '../../state/use_wording';
import { Tappable } from '../controls/tappable';
import { AppText } from '../controls/app_text';
import { StatusMark } from '../pictures/status_mark';
import { colours } from '../theme';

/** A peak in a sheet's list. With an `origin` it also tells how far the peak is, and which way. */
export const PeakRow = memo(function PeakRow({ peak, climbed, origin, note, onChoose, testID }) {
  const { localText, metres, distanceAndPoint, language } = useWording();
  const name = localText(peak, 'name');
  const facts = [mountainOf(peak, language), metres(peak.elevation_m), note].filter(Boolean).join(' · ');
  const route = origin && distanceAndPoint(origin, peak);

  return (
    <Tappable testID={testID} onPress={() => onChoose(peak)} style={styles.row}>
      <StatusMark climbed={climbed} />
      <View style={styles.lines}>
        <View style={styles.line}>
          <AppText kind="name" style={styles.shrinking}>
            {name}
          </AppText>
          {route && (
            <AppText kind="strong" style={styles.end}>
              {route.distance}
            </AppText>
          )}
        </View>
        <View style={styles.line}>
          <AppText kind="small" colour="muted" style={styles.shrinking}>
            {facts}
          </AppText>
          {route && (
            <AppText kind="small" colour="muted" style={styles.end}>
              {route.point}
            </AppText>
          )}
        </View>
      </View>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 7,
    borderTopWidth: 1,
    borderColor: colours.rule,
  },
  lines: { flex: 1 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 8 },
  end: { marginLeft: 'auto' },
  shrinking: { flexShrink: 1 },
});
