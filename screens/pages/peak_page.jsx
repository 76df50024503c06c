import { useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useShallow } from 'zustand/react/shallow';
import { ClimbCard } from '../../components/cards/climb_card';
import { EmptyCard } from '../../components/cards/empty_card';
import { Button } from '../../components/controls/button';
import { SectionHeading } from '../../components/layout/headings';
import { Page } from '../../components/layout/page';
import { GUTTER } from '../../components/theme';
import { findPeak } from '../../rules/catalogue.js';
import { useDiary } from '../../state/diary_hooks';
import { usePositionWatch } from '../../state/position_hooks';
import { useWording } from '../../state/use_wording';
import { PeakGuide } from './peak_guide';
import { PeakTop } from './peak_top';

// The rest come after the guide, which a hiker's hundredth climb of a peak must not bury.
const CLIMBS_ON_TOP = 3;
const ROOM_FOR_HEADING = 80;

const PeakClimb = ({ climb, style }) => (
  <ClimbCard testID="peak-climb" climb={climb} style={style} fullNotes underPeak />
);
const renderEarlierClimb = ({ item }) => <PeakClimb climb={item} style={styles.earlier} />;

function LatestClimbs({ climbs, onSeeEarlier }) {
  const { t } = useWording();
  const hasEarlier = climbs.length > CLIMBS_ON_TOP;
  return (
    <>
      <SectionHeading>
        {hasEarlier ? t('peak.latest_climbs', { shown: CLIMBS_ON_TOP, total: climbs.length }) : t('peak.your_climbs')}
      </SectionHeading>
      {climbs.slice(0, CLIMBS_ON_TOP).map((climb) => (
        <PeakClimb key={climb.id} climb={climb} />
      ))}
      {hasEarlier && (
        <Button testID="earlier-climbs" kind="link" label={t('peak.see_earlier')} onPress={onSeeEarlier} />
      )}
    </>
  );
}

function KnownPeakPage({ peak, navigation }) {
  const { t } = useWording();
  const { bottom } = useSafeAreaInsets();
  const climbs = useDiary(useShallow((diary) => diary.climbs.filter((climb) => climb.peak_id === peak.id)));
  const list = useRef(null);
  const headerHeight = useRef(0);
  usePositionWatch();

  const earlier = climbs.slice(CLIMBS_ON_TOP);
  const openMap = () => navigation.popTo('Tabs', { screen: 'Map', params: { peak: peak.id } });
  const seeEarlier = () => list.current.scrollToOffset({ offset: headerHeight.current - ROOM_FOR_HEADING });

  return (
    <FlatList
      ref={list}
      testID="peak-page"
      data={earlier}
      renderItem={renderEarlierClimb}
      initialNumToRender={6}
      windowSize={3}
      // Android would detach the header's map as it scrolls away, and load it again on the way back.
      removeClippedSubviews={false}
      contentContainerStyle={[styles.page, { paddingBottom: GUTTER + bottom }]}
      ListHeaderComponent={
        <View onLayout={({ nativeEvent }) => (headerHeight.current = nativeEvent.layout.height)} style={styles.header}>
          <PeakTop peak={peak} isClimbed={climbs.length > 0} onOpenMap={openMap} />
          {climbs.length > 0 && <LatestClimbs climbs={climbs} onSeeEarlier={seeEarlier} />}
          <PeakGuide peak={peak} onOpenMap={openMap} />
          {earlier.length > 0 && <SectionHeading>{t('peak.earlier_climbs')}</SectionHeading>}
        </View>
      }
    />
  );
}

export function PeakPage({ route, navigation }) {
  const { t } = useWording();
  const peak = findPeak(route.params?.id);
  if (peak) return <KnownPeakPage key={peak.id} peak={peak} navigation={navigation} />;
  return (
    <Page>
      <EmptyCard text={t('peak.unknown')} />
    </Page>
  );
}

const styles = StyleSheet.create({
  page: { padding: GUTTER },
  header: { gap: 12 },
  earlier: { marginTop: 12 },
});
