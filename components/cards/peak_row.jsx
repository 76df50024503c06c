import { faBan } from '@fortawesome/free-solid-svg-icons/faBan';
import { faIdCard } from '@fortawesome/free-solid-svg-icons/faIdCard';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { mountainOf, restrictionOf } from '../../rules/catalogue.js';
import { useWording } from '../../state/use_wording';
import { AppText } from '../controls/app_text';
import { Icon } from '../controls/icon';
import { Tappable } from '../controls/tappable';
import { StatusMark } from '../pictures/status_mark';
import { colours } from '../theme';
import { DifficultyBadge } from './difficulty_badge';

const RESTRICTIONS = { closed: { icon: faBan, colour: 'darkRed' }, border: { icon: faIdCard, colour: 'amberInk' } };

function RestrictionMark({ restriction }) {
  const { t } = useWording();
  const { icon, colour } = RESTRICTIONS[restriction];
  return (
    <View style={styles.mark}>
      <Icon shape={icon} size={14} colour={colour} />
      <AppText kind="tinyStrong" colour={colour} style={styles.shrinking}>
        {t(`peak.${restriction}_summit`)}
      </AppText>
    </View>
  );
}

/** A peak in a sheet's list. With an `origin` it also tells how far the peak is, and which way. */
export const PeakRow = memo(function PeakRow({ peak, climbed, origin, note, onChoose, testID }) {
  const { localText, metres, distanceAndPoint, language } = useWording();
  const facts = [mountainOf(peak, language), metres(peak.elevation_m), note].filter(Boolean).join(' · ');
  const course = origin && distanceAndPoint(origin, peak);
  const restriction = restrictionOf(peak);

  return (
    <Tappable testID={testID} onPress={() => onChoose(peak)} style={styles.row}>
      <StatusMark climbed={climbed} />
      <View style={styles.lines}>
        <View style={styles.line}>
          <AppText kind="name" style={styles.shrinking}>
            {localText(peak, 'name')}
          </AppText>
          <DifficultyBadge difficulty={peak.difficulty} />
          {course && (
            <AppText kind="strong" style={styles.end}>
              {course.distance}
            </AppText>
          )}
        </View>
        <View style={styles.line}>
          <AppText kind="small" colour="muted" style={styles.shrinking}>
            {facts}
          </AppText>
          {restriction && <RestrictionMark restriction={restriction} />}
          {Boolean(course?.point) && (
            <AppText kind="small" colour="muted" style={styles.end}>
              {course.point}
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
  lines: { flex: 1, gap: 1 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8, rowGap: 2 },
  mark: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 4 },
  end: { marginLeft: 'auto' },
  shrinking: { flexShrink: 1 },
});
