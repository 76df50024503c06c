import { useState } from 'react';
import { RefreshControl, StyleSheet } from 'react-native';
import { ClimbCard } from '../../components/cards/climb_card';
import { DiaryNoticeCard } from '../../components/cards/diary_notice_card';
import { EmptyCard } from '../../components/cards/empty_card';
import { InvitationCard } from '../../components/cards/invitation_card';
import { AddManyButton } from '../../components/controls/add_many_button';
import { ButtonRow } from '../../components/controls/button_row';
import { LogButton } from '../../components/controls/log_button';
import { SearchBox } from '../../components/controls/search_box';
import { RuledHeading, SectionHeading } from '../../components/layout/headings';
import { SearchList } from '../../components/layout/search_list';
import { yearOf } from '../../rules/diary.js';
import { excerptsFor, searchDiary } from '../../rules/diary_search.js';
import { useClimbed, useDiary, useDiaryIsUnknown, useSession } from '../../state/diary_hooks';
import { setDiaryQuery, useDiaryQuery } from '../../state/peak_filters';
import { account } from '../../state/services';
import { useWording } from '../../state/use_wording';

function DiaryHeader({ query, shown, total }) {
  const { t } = useWording();
  const session = useSession();
  const unknown = useDiaryIsUnknown();
  const peakCount = useClimbed().size;
  const counts = { climbs: t('diary.climbs', { count: total }), peaks: t('diary.peaks', { count: peakCount }) };
  const isSearching = query.trim() !== '';
  const line = isSearching ? t('diary.shown', { shown, total }) : t('diary.counts', counts);
  const clear = { label: t('peaks.clear_search'), onPress: () => setDiaryQuery('') };

  return (
    <>
      <RuledHeading title={t('diary.title')} line={total > 0 && line} />
      <DiaryNoticeCard />
      {!session && <InvitationCard />}
      {session && !unknown && total === 0 && <EmptyCard text={t('diary.empty')} />}
      {(total > 0 || query !== '') && (
        <SearchBox testID="diary-search" label={t('diary.search')} value={query} onChangeText={setDiaryQuery} />
      )}
      {/* Results need the little room that the keyboard leaves. */}
      {session && !isSearching && (
        <ButtonRow>
          <LogButton />
          <AddManyButton />
        </ButtonRow>
      )}
      {total > 0 && shown === 0 && <EmptyCard text={t('diary.no_match')} action={clear} />}
    </>
  );
}

function YearHeading({ year }) {
  const { t } = useWording();
  return <SectionHeading style={styles.year}>{year || t('date.unknown')}</SectionHeading>;
}

export function DiaryList() {
  const climbs = useDiary((diary) => diary.climbs);
  const query = useDiaryQuery();
  const found = searchDiary(climbs, query);
  const excerptOf = excerptsFor(query);
  const [refreshing, setRefreshing] = useState(false);

  async function refresh() {
    setRefreshing(true);
    await account.sync();
    setRefreshing(false);
  }

  const renderClimb = (item, index) => (
    <>
      {(index === 0 || yearOf(item) !== yearOf(found[index - 1])) && <YearHeading year={yearOf(item)} />}
      <ClimbCard testID="diary-row" climb={item} underYear excerpt={excerptOf(item.notes)} style={styles.row} />
    </>
  );

  return (
    <SearchList
      testID="diary-list"
      subject={query}
      items={found}
      renderRow={renderClimb}
      leastRowHeight={78}
      refreshControl={<RefreshControl refreshing={refreshing} onRefresh={refresh} />}
      header={<DiaryHeader query={query} shown={found.length} total={climbs.length} />}
    />
  );
}

const styles = StyleSheet.create({
  year: { marginTop: 14 },
  row: { marginTop: 10 },
});
