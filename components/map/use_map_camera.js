import { useRef, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BULGARIA_CORNERS, fitCamera } from '../../rules/map/camera.js';
import { changeSetting, useSettings } from '../../state/settings';
import { BUTTONS_WIDTH, chipsHeight } from './control_layout';

function lastView() {
  const { last_map_region, location_permission } = useSettings.getState();
  return location_permission === 'denied' ? null : last_map_region;
}

/** Where the map is, and where it has been asked to go. */
export function useMapCamera(firstSize) {
  const chips = chipsHeight(useSafeAreaInsets().top);
  const markerMargins = { top: chips + 16, right: BUTTONS_WIDTH + 14, bottom: 36, left: 36 };
  // The country's north and east hold no peaks, so they may lie under the controls.
  const bulgaria = (size) => fitCamera(BULGARIA_CORNERS, size, { top: chips - 8, right: 18, bottom: 16, left: 12 });

  const [goal, setGoal] = useState(() => ({ ...(lastView() ?? bulgaria(firstSize)), serial: 0 }));
  const current = useRef(goal);
  const goTo = ({ lat, lon, zoom }) => setGoal(({ serial }) => ({ lat, lon, zoom, serial: serial + 1 }));

  return {
    goal,
    goTo,
    current: () => current.current,
    fit: (places, size) => goTo(fitCamera(places, size, markerMargins)),
    showBulgaria: (size) => goTo(bulgaria(size)),
    onRest(camera) {
      current.current = camera;
      changeSetting('last_map_region', camera);
    },
  };
}
