import { useFocusEffect } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSize } from '../components/hooks/use_size';
import { MapControls } from '../components/map/map_controls';
import { MapSheet } from '../components/map/map_sheet';
import { PeakMap } from '../components/map/peak_map';
import { CLIP, colours } from '../components/theme';
import { findPeak } from '../rules/catalogue.js';
import { peaksOn } from '../rules/plans.js';
import { MapProvider, useMap } from '../state/map_hooks';
import { usePlans } from '../state/plan_hooks';
import { usePositionWatch } from '../state/position_hooks';
import { position } from '../state/services';
import { useSettings } from '../state/settings';

function askOnce() {
  if (useSettings.getState().location_permission === 'unknown') position.ask();
}

/** Shows the peak that "Open on map" asks for, once. */
function RequestedPeak({ peak, navigation }) {
  const map = useMap();
  useLayoutEffect(() => {
    if (!peak) return;
    map.reveal(peak);
    navigation.setParams({ peak: undefined });
  }, [map, peak, navigation]);
  return null;
}

/** Shows the planned day that Home asks for, once. The store may not have heard of its peaks yet. */
function RequestedDay({ day, navigation }) {
  const map = useMap();
  const plans = usePlans();
  useLayoutEffect(() => {
    map.showOuting(peaksOn(plans, day));
    navigation.setParams({ day: undefined });
  }, [map, plans, day, navigation]);
  return null;
}

export function MapScreen({ route, navigation }) {
  const [size, onLayout] = useSize();
  const { top } = useSafeAreaInsets();
  usePositionWatch();
  useFocusEffect(askOnce);
  return (
    <GestureHandlerRootView testID="map-screen" onLayout={onLayout} style={styles.screen}>
      {size && (
        <MapProvider {...size} statusBar={top}>
          <RequestedPeak peak={findPeak(route.params?.peak)} navigation={navigation} />
          {route.params?.day && <RequestedDay day={route.params.day} navigation={navigation} />}
          <PeakMap>
            <MapControls />
          </PeakMap>
          <MapSheet />
        </MapProvider>
      )}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: CLIP, backgroundColor: colours.land },
});
