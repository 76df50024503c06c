import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { faChevronUp } from '@fortawesome/free-solid-svg-icons/faChevronUp';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { captureBack } from '../../device/back_button';
import { RAISED, sheetHeights } from '../../rules/map/layout.js';
import { useMap, useMapState } from '../../state/map_hooks';
import { useWording } from '../../state/use_wording';
import { IconButton } from '../controls/button';
import { AfterPaint } from '../hooks/after_paint';
import { Pane } from '../layout/pane';
import { ExportGpxButton } from '../plans/export_gpx';
import { PlanList } from '../plans/plan_list';
import { DrawerHeader } from '../sheets/drawer_header';
import { LowToastSlot } from '../sheets/toast';
import { MapDrawer } from './map_drawer';
import { NearList } from './near_list';
import { PeakSummary } from './peak_summary';
import { PileList } from './pile_list';
import { NearPlaceButton } from './place_search';

function headingOf({ selected, pile, origin, planCount }, { t, localText, whereabouts }) {
  if (selected) return { title: localText(selected, 'name'), line: whereabouts(selected) };
  if (pile) return { title: t('map.pile'), line: t('map.pile_line', { count: pile.length }) };
  if (planCount !== null)
    return { title: t('plans.title'), line: planCount > 0 && t('plans.count', { count: planCount }) };
  if (origin?.id) return { title: t('map.near_place', { place: localText(origin, 'name') }) };
  return { title: t(origin ? 'map.near_pin' : 'map.near_me'), line: t('map.hold_hint') };
}

function ListButtons({ planCount }) {
  const { t } = useWording();
  const map = useMap();
  const isRaised = useMapState(({ stop }) => stop === RAISED);
  return (
    <>
      {planCount > 0 ? <ExportGpxButton /> : <NearPlaceButton onChoose={map.measureFrom} />}
      <IconButton
        testID="sheet-toggle"
        label={t(isRaised ? 'map.show_map' : 'map.show_list')}
        icon={isRaised ? faChevronDown : faChevronUp}
        onPress={map.toggleSheet}
      />
    </>
  );
}

/** While it is there, Back does the same. */
function CloseButton() {
  const { t } = useWording();
  const { showList } = useMap();
  const isFocused = useIsFocused();
  useEffect(() => (isFocused ? captureBack(showList) : undefined), [isFocused, showList]);
  return <IconButton testID="summary-close" label={t('common.close')} icon={faXmark} onPress={showList} />;
}

/** The sheet under the map: the list by distance or the plan, a pile to choose from, or the selected peak. */
export function MapSheet() {
  const wording = useWording();
  const map = useMap();
  const [selected, pile, origin, stop] = useMapState((state) => [state.selected, state.pile, state.origin, state.stop]);
  const heights = useMapState(({ frame }) => sheetHeights(frame));
  const planCount = useMapState(({ status, plans }) => (status === 'planned' ? plans.length : null));
  const isFocused = useIsFocused();
  const showsList = !selected && !pile;
  const header = (
    <DrawerHeader
      {...headingOf({ selected, pile, origin, planCount }, wording)}
      after={showsList ? <ListButtons planCount={planCount} /> : <CloseButton />}
      onHeight={(headerHeight) => map.measure({ headerHeight })}
    />
  );

  return (
    <MapDrawer heights={heights} stop={stop} onStop={map.setStop} header={header}>
      <View style={styles.body}>
        <Pane isShown={showsList}>
          <AfterPaint>{planCount === null ? <NearList /> : <PlanList />}</AfterPaint>
        </Pane>
        {selected && <PeakSummary key={selected.id} peak={selected} />}
        {pile && <PileList key={pile.map(({ id }) => id).join()} pile={pile} />}
      </View>
      {stop === RAISED && isFocused && <LowToastSlot />}
    </MapDrawer>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
});
