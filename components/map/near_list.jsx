import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { StyleSheet, View } from 'react-native';
import { byDistance } from '../../rules/distance.js';
import { isPeak } from '../../rules/map/origin.js';
import { useMap, useMapState } from '../../state/map_hooks';
import { useWording } from '../../state/use_wording';
import { EmptyCard } from '../cards/empty_card';
import { NoticeCard } from '../cards/notice_card';
import { PeakRow } from '../cards/peak_row';
import { SummitApproachCard } from '../cards/summit_approach_card';
import { RowList } from '../layout/row_list';
import { ExportGpxFoot } from '../plans/export_gpx';
import { GUTTER } from '../theme';
import { LocationNotice } from './location_notice';
import { useHeldStill } from './use_held_still';
import { WhileInView } from './while_in_view';

const ROWS_IN_VIEW = 6;

function OriginNotice({ origin }) {
  const { t, fullName, localText } = useWording();
  const map = useMap();
  const hasFix = useMapState(({ fix }) => Boolean(fix));
  const place = isPeak(origin) ? fullName(origin) : localText(origin, 'name');
  return (
    <NoticeCard
      testID="pin-notice"
      icon={faLocationDot}
      text={place ? t('map.from_place', { place }) : t('map.from_pin')}
      action={{
        label: t(hasFix ? 'map.back_to_me' : 'map.clear_origin'),
        onPress: map.removeOrigin,
        testID: 'back-to-me',
      }}
    />
  );
}

/** The summary has a card of its own, and Android serves one compass watch at a time. */
function Approach() {
  return useMapState(({ selected }) => !selected) && <SummitApproachCard compact />;
}

export function NearList() {
  const { t } = useWording();
  const map = useMap();
  const [peaks, status, origin, climbed, plans] = useMapState((state) => [
    state.peaks,
    state.status,
    state.origin,
    state.climbed,
    state.plans,
  ]);
  const [fix, touchHandlers] = useHeldStill(useMapState((state) => state.fix));
  const from = origin ?? fix;
  const others = peaks.filter((peak) => peak !== origin);
  const rows = from ? byDistance(others, from) : others;

  const notices = (
    <View style={styles.notices}>
      {origin && <OriginNotice origin={origin} />}
      <WhileInView>
        {!origin && <LocationNotice />}
        <Approach />
      </WhileInView>
      {rows.length === 0 && (
        <EmptyCard
          text={t(peaks.length === 0 ? `map.no_${status}` : `map.no_other_${status}`)}
          action={{ label: t('map.show_all'), onPress: () => map.filter(null), testID: 'near-show-all' }}
        />
      )}
      <View />
    </View>
  );
  const renderPeak = (peak) => (
    <PeakRow
      testID={`near-row-${peak.id}`}
      peak={peak}
      climbed={climbed.has(peak.id)}
      origin={from}
      note={plans.some(({ id }) => id === peak.id) && t('plans.planned')}
      onChoose={map.select}
    />
  );

  return (
    <RowList
      testID="near-list"
      subject={`${status} ${origin?.lat} ${origin?.lon}`}
      items={rows}
      renderRow={renderPeak}
      rowsInView={ROWS_IN_VIEW}
      header={notices}
      footer={peaks.length > 0 && <ExportGpxFoot count={peaks.length} />}
      tabIndex={0}
      contentContainerStyle={styles.list}
      {...touchHandlers}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: GUTTER, paddingVertical: 2 },
  // With the empty view at its end, the gap also parts the last notice from the rows.
  notices: { gap: 6 },
});
