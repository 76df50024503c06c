import { useMemo, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const [LOWERED, RESTING, RAISED] = [0, 1, 2];
const CHIPS_HEIGHT = 56;

/**
 * The three heights of the map's sheet. The map ends where the sheet begins, so its centre is always in sight,
 * and so is its credit line.
 */
export function useSheetStops({ width, height }) {
  const { top } = useSafeAreaInsets();
  const [index, setIndex] = useState(RESTING);
  const [headerHeight, setHeaderHeight] = useState(64);
  const stops = useMemo(() => {
    const raised = height - top - CHIPS_HEIGHT;
    return [headerHeight, Math.max(height * 0.45, Math.min(headerHeight + 190, height * 0.6)), raised].map(Math.round);
  }, [height, top, headerHeight]);
  const mapSizeAt = (stop) => ({ width, height: height - stops[stop] });

  return {
    stops,
    index,
    setIndex,
    headerHeight,
    setHeaderHeight,
    screenHeight: height,
    isLowered: index === LOWERED,
    isRaised: index === RAISED,
    mapSize: mapSizeAt(Math.min(index, RESTING)),
    restingMapSize: mapSizeAt(RESTING),
    rest: () => setIndex(RESTING),
    toggle: () => setIndex(index === RESTING ? RAISED : RESTING),
  };
}
