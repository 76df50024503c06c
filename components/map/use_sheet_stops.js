import { useMemo, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { chipsHeight } from './control_layout';

const [LOWERED, RESTING, RAISED] = [0, 1, 2];

/**
 * The three heights of the map's sheet. The map ends where the sheet begins, so its centre is always in sight,
 * and so is its credit line.
 */
export function useSheetStops({ width, height }) {
  const { top } = useSafeAreaInsets();
  const [index, setIndex] = useState(RESTING);
  const [headerHeight, setHeaderHeight] = useState(64);
  const stops = useMemo(() => {
    const raised = height - chipsHeight(top);
    return [headerHeight, Math.max(height * 0.45, Math.min(headerHeight + 190, height * 0.6)), raised].map(Math.round);
  }, [height, top, headerHeight]);
  const mapSizes = useMemo(() => stops.map((stop) => ({ width, height: height - stop })), [stops, width, height]);

  return {
    stops,
    index,
    setIndex,
    headerHeight,
    setHeaderHeight,
    screenHeight: height,
    isLowered: index === LOWERED,
    isRaised: index === RAISED,
    mapSize: mapSizes[Math.min(index, RESTING)],
    restingMapSize: mapSizes[RESTING],
    rest: () => setIndex(RESTING),
    toggle: () => setIndex(index === RESTING ? RAISED : RESTING),
  };
}
