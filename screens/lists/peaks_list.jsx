import { StyleSheet } from 'react-native';
import { EmptyCard } from '../../components/cards/empty_card';
import { PeakCard } from '../../components/cards/peak_card';
import { FilterChips } from '../../components/controls/filter_chips';
import { GuessNote } from '../../components/controls/guess_note';
import { SearchBox } from '../../components/controls/search_box';
import { RuledHeading } from '../../components/layout/headings';
import { SearchList } from '../../components/layout/search_list';
import { LocationNotice } from '../../components/map/location_notice';
import { PEAKS, RANGES } from '../../rules/catalogue.js';
import { listPeaks, whatIsFinished } from '../../rules/peak_filters.js';
import { useClimbed, useDiary, useDiaryIsPartial } from '../../state/diary_hooks';
import { changeFilters, showOnly, useFilters } from '../../state/peak_filters';
import { usePosition, usePositionWatch } from '../../state/position_hooks';
import { useWording } from '../../state/use_wording';

const setQuery = (query) => changeFilters({ query });

function NothingListed({ filters }) {
  const { t, localText } = useWording();
  const finished = whatIsFinished(filters, useClimbed());
  const hasNoPlans = useDiary(({ plans }) => filters.status === 'planned' && plans.length === 0);
  if (!finished) {
    return (
      <EmptyCard
        text={t(hasNoPlans ? 'plans.empty' : 'peaks.no_match')}
        action={{ label: t('peaks.show_all'), onPress: () => showOnly({}) }}
      />
    );
  }
  const range = RANGES.find(({ id }) => id === filters.range);
  return (
    <EmptyCard
      text={t(`peaks.finished_${finished}`, { range: range && localText(range, 'name') })}
      action={{
        testID: 'show-climbed',
        label: t('peaks.show_climbed'),
        onPress: () => changeFilters({ status: null }),
      }}
    />
  );
}

function PeaksHeader({ filters, shown }) {
  const { t } = useWording();
  const done = useClimbed().size;
  const counts = useDiaryIsPartial() ? t('diary.not_known') : t('peaks.counts', { done, left: PEAKS.length - done });
  return (
    <>
      <RuledHeading title={t('peaks.title')} line={shown < PEAKS.length ? t('peaks.shown', { shown }) : counts} />
      <SearchBox testID="peak-search" value={filters.query} onChangeText={setQuery} />
      <FilterChips />
      {filters.sort === 'distance' && <LocationNotice />}
      {shown > 0 ? <GuessNote query={filters.query} /> : <NothingListed filters={filters} />}
    </>
  );
}

export function PeaksList() {
  const { distanceAndPoint, language } = useWording();
  const filters = useFilters();
  const climbed = useClimbed();
  const plans = useDiary((diary) => (filters.status === 'planned' ? diary.plans : null));
  const byDistance = filters.sort === 'distance';
  const position = usePosition(({ fix }) => (byDistance ? fix : null));
  usePositionWatch(byDistance);
  const peaks = listPeaks(filters, { climbed, plans, language, position });

  const renderPeak = (item) => (
    <PeakCard
      testID={`peak-row-${item.id}`}
      peak={item}
      climbed={climbed.has(item.id)}
      distance={position && distanceAndPoint(position, item).distance}
      style={styles.row}
    />
  );

  return (
    <SearchList
      testID="peak-list"
      subject={filters}
      items={peaks}
      renderRow={renderPeak}
      leastRowHeight={94}
      header={<PeaksHeader filters={filters} shown={peaks.length} />}
    />
  );
}

const styles = StyleSheet.create({
  row: { marginTop: 10 },
});
