import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AfterPaint } from '../components/hooks/after_paint';
import { useSize } from '../components/hooks/use_size';
import { controlBoxes } from '../components/map/control_layout';
import { MapControls } from '../components/map/map_controls';
import { MapSheet } from '../components/map/map_sheet';
import { PeakMap } from '../components/map/peak_map';
import { useMapPlan } from '../components/map/use_map_plan';
import { useRenderer } from '../components/map/use_renderer';
import { useSheetStops } from '../components/map/use_sheet_stops';
import { CLIP, colours } from '../components/theme';
import { findPeak } from '../rules/catalogue.js';
import { useFix, usePositionWatch } from '../state/position_hooks';
import { position } from '../state/services';
import { useSettings } from '../state/settings';

function askOnce() {
  if (useSettings.getState().location_permission === 'unknown') position.ask();
}

function MeasuredMap({ size, isHidden, route, navigation }) {
  const sheet = useSheetStops(size);
  const { renderer, toggle } = useRenderer();
  const plan = useMapPlan({ sheet, renderer });
  const { camera, pin } = plan;
  const statusBar = useSafeAreaInsets().top;
  const buttonCount = toggle ? 3 : 2;
  const covered = useMemo(
    () => controlBoxes(sheet.mapSize, { statusBar, buttonCount }),
    [sheet.mapSize, statusBar, buttonCount],
  );

  const requested = findPeak(route.params?.peak);
  const reveal = useEffectEvent(() => {
    plan.reveal(requested);
    navigation.setParams({ peak: undefined });
  });
  useEffect(() => {
    if (requested) reveal();
  }, [requested]);

  return (
    <>
      <View style={sheet.mapSize}>
        <PeakMap
          renderer={renderer}
          size={sheet.mapSize}
          covered={covered}
          goal={camera.goal}
          peaks={plan.peaks}
          selectedId={plan.selected?.id ?? pin?.id}
          me={useFix()}
          pin={pin?.id ? null : pin}
          onRest={camera.onRest}
          onTap={plan.tap}
          onHold={plan.hold}
        />
        <MapControls plan={plan} renderer={renderer} onSwitch={toggle} />
      </View>
      {/* Once it has measured itself as nothing, the sheet never finds its place again. */}
      {!isHidden && (
        <AfterPaint>
          <MapSheet plan={plan} sheet={sheet} />
        </AfterPaint>
      )}
    </>
  );
}

export function MapScreen(props) {
  const [size, onLayout, isHidden] = useSize();
  usePositionWatch();
  useFocusEffect(useCallback(() => askOnce(), []));
  return (
    <GestureHandlerRootView testID="map-screen" onLayout={onLayout} style={styles.screen}>
      {size && <MeasuredMap size={size} isHidden={isHidden} {...props} />}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: CLIP, backgroundColor: colours.land },
});
