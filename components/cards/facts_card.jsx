import { StyleSheet, View } from 'react-native';
import { mountainOf, rangeOf } from '../../rules/catalogue.js';
import { useFix, useFixIsLive } from '../../state/position_hooks';
import { useWording } from '../../state/use_wording';
import { AppText } from '../controls/app_text';
import { colours, surfaces } from '../theme';
import { DifficultyBadge } from './difficulty_badge';

function Fact({ label, value, isFirst, children }) {
  return (
    <View accessible style={[styles.row, !isFirst && styles.ruled]}>
      <AppText colour="muted" style={styles.label}>
        {label}
      </AppText>
      {children ?? (
        <AppText kind="strong" selectable style={styles.value}>
          {value}
        </AppText>
      )}
    </View>
  );
}

function DistanceFact({ peak }) {
  const { t, distanceAndPoint } = useWording();
  const fix = useFix();
  const isLive = useFixIsLive();
  if (!fix) return null;
  return (
    <Fact label={t(isLive ? 'peak.from_you' : 'peak.from_last_fix')} value={distanceAndPoint(fix, peak).together} />
  );
}

/** A peak's table of facts. */
export function FactsCard({ peak }) {
  const { t, localText, metres, language } = useWording();
  const range = localText(rangeOf(peak), 'name');
  const mountain = mountainOf(peak, language);
  return (
    <View testID="peak-facts" style={styles.card}>
      <Fact isFirst label={t('peak.elevation')} value={metres(peak.elevation_m)} />
      {mountain && mountain !== range && <Fact label={t('peak.mountain')} value={mountain} />}
      <Fact label={t('filters.range')} value={range} />
      <Fact label={t('filters.region')} value={localText(peak, 'region')} />
      <Fact label={t('filters.difficulty')}>
        <DifficultyBadge difficulty={peak.difficulty} />
      </Fact>
      <DistanceFact peak={peak} />
      {/* With decimal points in both languages, as maps apps expect them when pasted. */}
      <Fact label={t('peak.coordinates')} value={`${peak.lat.toFixed(5)}, ${peak.lon.toFixed(5)}`} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: surfaces.row,
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 12,
    paddingHorizontal: 12,
    paddingVertical: 8,
  },
  ruled: { borderTopWidth: 1, borderColor: colours.rule },
  label: { flexGrow: 1, maxWidth: '100%' },
  value: { textAlign: 'right', maxWidth: '100%' },
});
