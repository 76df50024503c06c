import { useRef, useState } from 'react';
import { BULGARIA_CORNERS, fitCamera } from '../../rules/camera.js';
import { changeSetting, useSettings } from '../../state/settings';

/** Room for the chips above and the buttons at the side. */
const MARGINS = { top: 72, right: 40, bottom: 36, left: 36 };
const COUNTRY_MARGINS = { top: 48, right: 8, bottom: 16, left: 12 };

const bulgaria = (size) => fitCamera(BULGARIA_CORNERS, size, COUNTRY_MARGINS);

function firstView(size) {
  const { last_map_region, location_permission } = useSettings.getState();
  return (location_permission !== 'denied' && last_map_region) || bulgaria(size);
}

/** Where the map is, and where it has been asked to go. */
export function useMapCamera(firstSize) {
  const [goal, setGoal] = useState(() => ({ ...firstView(firstSize), serial: 0 }));
  const current = useRef(goal);
  const goTo = ({ lat, lon, zoom }) => setGoal(({ serial }) => ({ lat, lon, zoom, serial: serial + 1 }));

  return {
    goal,
    goTo,
    current: () => current.current,
    fit: (places, size) => goTo(fitCamera(places, size, MARGINS)),
    showBulgaria: (size) => goTo(bulgaria(size)),
    onRest(camera) {
      current.current = camera;
      changeSetting('last_map_region', camera);
    },
  };
}
