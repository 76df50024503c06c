import { useMemo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ClimbCard } from '../../components/cards/climb_card';
import { EmptyCard } from '../../components/cards/empty_card';
import { PeakGuide } from './peak_guide';
import { SectionHeading } from '../../components/layout/headings';
import { GUTTER } from '../../components/theme';
import { findPeak } from '../../rules/catalogue.js';
import { useDiary } from '../../state/diary_hooks';
import { usePositionWatch } from '../../state/position_hooks';
import { useWording } from '../../state/use_wording';

const renderClimb = ({ item }) => (
  <View style={styles.row}>
    <ClimbCard testID="peak-climb" climb={item} underPeak />
  </View>
);

export function PeakPage({ route }) {
  const { t } = useWording();
  const { bottom } = useSafeAreaInsets();
  const peak = findPeak(route.params?.id);
  const diary = useDiary((state) => state.climbs);
  const climbs = useMemo(() => diary.filter((climb) => climb.peak_id === peak?.id), [diary, peak]);
  usePositionWatch();

  return (
    <FlatList
      data={climbs}
      renderItem={renderClimb}
      initialNumToRender={3}
      windowSize={5}
      // Android would detach the header's map as it scrolls away, and load it again on the way back.
      removeClippedSubviews={false}
      contentContainerStyle={[styles.page, { paddingBottom: GUTTER + bottom }]}
      ListHeaderComponent={
        <View style={styles.header}>
          {peak ? <PeakGuide peak={peak} /> : <EmptyCard text={t('peak.unknown')} />}
          {climbs.length > 0 && <SectionHeading>{t('peak.your_climbs')}</SectionHeading>}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  page: { padding: GUTTER },
  header: { gap: 12 },
  row: { paddingTop: 10 },
});
