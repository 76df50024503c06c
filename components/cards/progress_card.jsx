import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useWording } from '../../state/use_wording';
import { AppText } from '../controls/app_text';
import { Ring } from '../pictures/ring';
import { Skyline } from '../pictures/skyline';
import { colours, surfaces } from '../theme';
import { DifficultyBadge } from './difficulty_badge';

/** While the diary is `unknown`, zeros would look like a lost diary, so no count is shown. */
export function ProgressCard({ summary, climbed, unknown }) {
  const { t } = useWording();
  const { done, total, percent, difficulties } = summary;
  return (
    <View style={styles.card}>
      <View style={styles.figures}>
        {unknown ? (
          <Ring share={0}>
            <ActivityIndicator aria-label={t('common.loading')} size="large" color={colours.teal} />
          </Ring>
        ) : (
          <Ring share={done / total} accessible role="img" aria-label={t('home.progress', { done, total, percent })}>
            <AppText testID="progress-count" kind="display">{`${done}/${total}`}</AppText>
            <AppText colour="muted">{t('units.percent', { value: percent })}</AppText>
          </Ring>
        )}
        <View style={styles.levels}>
          {difficulties.map((level) => (
            <View key={level.difficulty} accessible style={styles.level}>
              <DifficultyBadge difficulty={level.difficulty} />
              <AppText>{unknown ? '–' : `${level.done}/${level.total}`}</AppText>
            </View>
          ))}
        </View>
      </View>
      <Skyline climbed={climbed} height={52} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...surfaces.tile, gap: 10 },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    rowGap: 10,
    columnGap: '4%',
  },
  levels: { flexGrow: 1, maxWidth: '100%', gap: 8 },
  level: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 4 },
});
