import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { faChevronUp } from '@fortawesome/free-solid-svg-icons/faChevronUp';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { captureBack } from '../../device/back_button';
import { useClimbed } from '../../state/diary_hooks';
import { useFix } from '../../state/position_hooks';
import { useWording } from '../../state/use_wording';
import { PeakRow } from '../cards/peak_row';
import { IconButton } from '../controls/button';
import { useStableHandler } from '../hooks/use_stable_handler';
import { Drawer } from '../sheets/drawer';
import { SheetScroll } from '../sheets/sheet';
import { NearList } from './near_list';
import { PeakSummary } from './peak_summary';

function PileList({ pile, pin, onChoose }) {
  const climbed = useClimbed();
  const fix = useFix();
  return (
    <SheetScroll>
      {pile.map((peak) => (
        <PeakRow
          key={peak.id}
          testID={`pile-row-${peak.id}`}
          peak={peak}
          climbed={climbed.has(peak.id)}
          origin={pin ?? fix}
          onChoose={onChoose}
        />
      ))}
    </SheetScroll>
  );
}

function headingOf({ selected, pile, pin }, { t, localText, whereabouts }) {
  if (selected) return { title: localText(selected, 'name'), line: whereabouts(selected) };
  if (pile) return { title: t('map.pile'), line: t('map.pile_line', { count: pile.length }) };
  const title = !pin
    ? t('map.near_me')
    : pin.id
      ? t('map.near_peak', { peak: localText(pin, 'name') })
      : t('map.near_pin');
  return { title, line: t('map.hold_hint') };
}

/** The sheet under the map: the list by distance, a pile to choose from, or the selected peak. */
export function MapSheet({ plan, sheet }) {
  const wording = useWording();
  const { t } = wording;
  const navigation = useNavigation();
  const { selected, pile, pin } = plan;
  const { screenHeight, headerHeight } = sheet;
  const showsList = !selected && !pile;
  const select = useStableHandler(plan.select);
  const showList = useStableHandler(plan.showList);
  useFocusEffect(useCallback(() => (showsList ? undefined : captureBack(showList)), [showsList, showList]));

  // The content is as tall as its visible part, so that every row can be scrolled to at any height of the sheet.
  const top = useSharedValue(screenHeight - sheet.stops[sheet.index]);
  const visiblePart = useAnimatedStyle(() => ({ height: Math.max(0, screenHeight - headerHeight - top.get()) }));

  const button = showsList ? (
    <IconButton
      testID="sheet-toggle"
      label={t(sheet.isRaised ? 'map.show_map' : 'map.show_list')}
      icon={sheet.isRaised ? faChevronDown : faChevronUp}
      onPress={sheet.toggle}
    />
  ) : (
    <IconButton testID="summary-close" label={t('common.close')} icon={faXmark} onPress={showList} />
  );

  return (
    <Drawer
      {...headingOf(plan, wording)}
      after={button}
      onHeaderHeight={sheet.setHeaderHeight}
      snapPoints={sheet.stops}
      index={sheet.index}
      onChange={(index) => index >= 0 && navigation.isFocused() && sheet.setIndex(index)}
      animatedPosition={top}
      animateOnMount={false}
      enableDynamicSizing={false}
    >
      <Animated.View style={visiblePart}>
        {selected && <PeakSummary key={selected.id} peak={selected} pin={pin} onMeasureFrom={plan.measureFrom} />}
        {pile && <PileList pile={pile} pin={pin} onChoose={select} />}
        <View style={showsList ? styles.list : styles.hidden}>
          <NearList peaks={plan.peaks} status={plan.status} pin={pin} onChoose={select} onRemovePin={plan.removePin} />
        </View>
      </Animated.View>
    </Drawer>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  hidden: { display: 'none' },
});
