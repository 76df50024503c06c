import { FlatList, StyleSheet, View } from 'react-native';
import { EmptyCard } from '../../components/cards/empty_card';
import { PeakCard } from '../../components/cards/peak_card';
import { FilterChips } from '../../components/controls/filter_chips';
import { SearchBox } from '../../components/controls/search_box';
import { RuledHeading } from '../../components/layout/headings';
import { TabFrame } from '../../components/layout/page';
import { LocationNotice } from '../../components/map/location_notice';
import { GUTTER } from '../../components/theme';
import { PEAKS } from '../../rules/catalogue.js';
import { listPeaks } from '../../rules/peak_filters.js';
import { useClimbed } from '../../state/diary_hooks';
import { changeFilters, showOnly, useFilters } from '../../state/peak_filters';
import { usePosition, usePositionWatch } from '../../state/position_hooks';
import { useWording } from '../../state/use_wording';

export function PeaksList() {
  const { t, distanceAndPoint, language } = useWording();
  const filters = useFilters();
  const climbed = useClimbed();
  const byDistance = filters.sort === 'distance';
  const position = usePosition(({ fix }) => (byDistance ? fix : null));
  usePositionWatch(byDistance);
  const peaks = listPeaks(filters, { climbed, language, position });

  const line =
    peaks.length < PEAKS.length
      ? t('peaks.shown', { shown: peaks.length })
      : t('peaks.counts', { done: climbed.size, left: PEAKS.length - climbed.size });

  return (
    <TabFrame>
      <FlatList
        data={peaks}
        initialNumToRender={6}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <View style={styles.header}>
            <RuledHeading title={t('peaks.title')} line={line} />
            <SearchBox testID="peak-search" value={filters.query} onChangeText={(query) => changeFilters({ query })} />
            <FilterChips />
            {byDistance && <LocationNotice />}
          </View>
        }
        ListEmptyComponent={
          <EmptyCard text={t('peaks.no_match')} action={{ label: t('peaks.show_all'), onPress: () => showOnly({}) }} />
        }
        renderItem={({ item }) => (
          <View style={styles.row}>
            <PeakCard
              testID={`peak-row-${item.id}`}
              peak={item}
              climbed={climbed.has(item.id)}
              distance={position && distanceAndPoint(position, item).distance}
            />
          </View>
        )}
      />
    </TabFrame>
  );
}

const styles = StyleSheet.create({
  list: { padding: GUTTER },
  header: { gap: 8, paddingBottom: 8 },
  row: { paddingBottom: 10 },
});
