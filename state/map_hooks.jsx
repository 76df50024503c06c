import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { createContext, useContext, useEffect, useLayoutEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { hasGoogleMaps } from '../device/google_maps';
import { createWording } from './core/wording.js';
import { useClimbed } from './diary_hooks';
import { createMapStore } from './map_store.js';
import { showToast } from './overlays';
import { usePlans } from './plan_hooks';
import { position, useLaunch } from './services';
import { changeSetting, useSettings } from './settings';

// Until they have been measured.
const USUAL_HEIGHTS = { chipsHeight: 44, headerHeight: 64 };

const MapContext = createContext(null);

const openMap = (screen, diary) =>
  createMapStore({
    frame: { ...USUAL_HEIGHTS, ...screen },
    ...diary,
    position,
    settings: { read: useSettings.getState, change: changeSetting },
    hasGoogle: hasGoogleMaps(),
    isOnline: () => useLaunch.getState().online,
    announce: (key) => showToast(createWording(useSettings.getState().language).t(key)),
  });

/** Holds the map's store, and feeds it only while the map is in view, so that a hidden map does no work. */
export function MapProvider({ width, height, statusBar, children }) {
  const climbed = useClimbed();
  const plans = usePlans();
  const isFocused = useIsFocused();
  const [map] = useState(() => openMap({ width, height, statusBar }, { climbed, plans }));

  useFocusEffect(map.show);
  useLayoutEffect(() => map.measure({ width, height, statusBar }), [map, width, height, statusBar]);
  useEffect(() => {
    if (isFocused) map.setDiary({ climbed, plans });
  }, [map, isFocused, climbed, plans]);

  return <MapContext value={map}>{children}</MapContext>;
}

/** The map's actions. */
export const useMap = () => useContext(MapContext);

/** A part of the map's state. An object or an array counts as changed only when one of its members has. */
export const useMapState = (select) => useStore(useMap().store, useShallow(select));
