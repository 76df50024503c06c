import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { mountainOf } from '../../rules/catalogue.js';
import { useWording } from '../../state/use_wording';
import { Tappable } from '../controls/tappable';
import { Words } from '../controls/words';
import { StatusMark } from '../pictures/status_mark';
import { colours } from '../theme';

/** A peak in a sheet's list. With an `origin` it also tells how far the peak is, and which way. */
export const PeakRow = memo(function PeakRow({ peak, climbed, origin, note, onChoose, testID }) {
  const { own, metres, way, language } = useWording();
  const name = own(peak, 'name');
  const facts = [mountainOf(peak, language), metres(peak.elevation_m), note].filter(Boolean).join(' · ');
  const route = origin && way(origin, peak);

  return (
    <Tappable testID={testID} onPress={() => onChoose(peak)} style={styles.row}>
      <StatusMark climbed={climbed} />
      <View style={styles.lines}>
        <View style={styles.line}>
          <Words kind="name" style={styles.shrinking}>
            {name}
          </Words>
          {route && (
            <Words kind="strong" style={styles.end}>
              {route.distance}
            </Words>
          )}
        </View>
        <View style={styles.line}>
          <Words kind="small" colour="muted" style={styles.shrinking}>
            {facts}
          </Words>
          {route && (
            <Words kind="small" colour="muted" style={styles.end}>
              {route.point}
            </Words>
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
