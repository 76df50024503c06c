import { useMemo, useState } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { ClimbCard } from '../../components/cards/climb_card';
import { DiaryNoticeCard } from '../../components/cards/diary_notice_card';
import { EmptyCard } from '../../components/cards/empty_card';
import { InvitationCard } from '../../components/cards/invitation_card';
import { LogButton } from '../../components/controls/log_button';
import { RuledHeading, SectionHeading } from '../../components/layout/headings';
import { TabFrame } from '../../components/layout/page';
import { GUTTER } from '../../components/theme';
import { groupByYear } from '../../rules/diary.js';
import { useClimbed, useDiary, useDiaryIsUnknown, useSession } from '../../state/diary_hooks';
import { account } from '../../state/services';
import { useWording } from '../../state/use_wording';

const renderYear = ({ section }) => <SectionHeading style={styles.year}>{section.year}</SectionHeading>;
const renderClimb = ({ item }) => (
  <View style={styles.row}>
    <ClimbCard testID="diary-row" climb={item} underYear />
  </View>
);

export function DiaryList() {
  const { t } = useWording();
  const session = useSession();
  const climbs = useDiary((diary) => diary.climbs);
  const peakCount = useClimbed().size;
  const unknown = useDiaryIsUnknown();
  const sections = useMemo(() => groupByYear(climbs).map((section) => ({ ...section, key: section.year })), [climbs]);
  const [refreshing, setRefreshing] = useState(false);

  async function refresh() {
    setRefreshing(true);
    await account.sync();
    setRefreshing(false);
  }

  const counts = { climbs: t('diary.climbs', { count: climbs.length }), peaks: t('diary.peaks', { count: peakCount }) };

  return (
    <TabFrame>
      <SectionList
        testID="diary-list"
        sections={sections}
        renderSectionHeader={renderYear}
        renderItem={renderClimb}
        stickySectionHeadersEnabled={false}
        initialNumToRender={12}
        windowSize={5}
        refreshing={refreshing}
        onRefresh={refresh}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <View style={styles.header}>
            <RuledHeading title={t('diary.title')} line={climbs.length > 0 && t('diary.counts', counts)} />
            <DiaryNoticeCard />
            {!session && <InvitationCard />}
            {session && !unknown && climbs.length === 0 && <EmptyCard text={t('diary.empty')} />}
            {session && <LogButton />}
          </View>
        }
      />
    </TabFrame>
  );
}

const styles = StyleSheet.create({
  list: { padding: GUTTER },
  header: { gap: 12 },
  year: { marginTop: 0, paddingTop: 14 },
  row: { paddingTop: 10 },
});
