import { useEffect, useState } from 'react';
import { Marker } from 'react-native-maps';
import { MOST_MARKERS, MOST_STARTS, testIdOf } from '../../rules/map/markers.js';

const IMAGES = {
  start: require('../../assets/images/markers/start.png'),
  me: require('../../assets/images/markers/me.png'),
  me_around: require('../../assets/images/markers/me_around.png'),
  pin: require('../../assets/images/markers/pin.png'),
  climbed: require('../../assets/images/markers/climbed.png'),
  unclimbed: require('../../assets/images/markers/unclimbed.png'),
  climbed_selected: require('../../assets/images/markers/climbed_selected.png'),
  unclimbed_selected: require('../../assets/images/markers/unclimbed_selected.png'),
  planned: require('../../assets/images/markers/planned.png'),
  numbered: require('../../assets/images/markers/numbered.png'),
  planned_selected: require('../../assets/images/markers/planned_selected.png'),
  numbered_selected: require('../../assets/images/markers/numbered_selected.png'),
};
const CENTRED = { x: 0.5, y: 0.5 };
const UNUSED = { lat: 0, lon: 0, art: 'start' };
const IMAGE_LOAD_MS = 1500;

export const toCoordinate = ({ lat, lon }) => ({ latitude: lat, longitude: lon });

function Slot({ index, lat, lon, art, testID, isUsed, timesReady, onPress }) {
  // iOS redraws a tracked marker at every frame, and an untracked one never. It does not say when an image has loaded.
  const look = `${art} ${timesReady}`;
  const [drawnLook, setDrawnLook] = useState(null);
  useEffect(() => {
    const timer = setTimeout(setDrawnLook, IMAGE_LOAD_MS, look);
    return () => {
      clearTimeout(timer);
      setDrawnLook(null);
    };
  }, [look]);

  return (
    <Marker
      testID={testID}
      coordinate={toCoordinate({ lat, lon })}
      image={IMAGES[art]}
      opacity={isUsed ? 1 : 0}
      anchor={CENTRED}
      zIndex={index}
      tracksViewChanges={drawnLook !== look}
      onPress={() => onPress({ lat, lon })}
    />
  );
}

/** Starts take the lowest slots, so that as they come and go the peaks keep theirs. */
function slotsOf(markers) {
  const [starts, others] = [true, false].map((isStart) => markers.filter(({ kind }) => (kind === 'start') === isStart));
  const slots = [...Array.from({ length: MOST_STARTS }, (_, index) => starts[index]), ...others];
  return Array.from({ length: MOST_MARKERS }, (_, index) => slots[index]);
}

/**
 * On Android, react-native-maps 1.27 loses track of its markers when one is inserted among the others or changes its
 * zIndex. So there is a fixed stack of slots, which the scene's markers fill from the bottom.
 */
export function GoogleMarkers({ markers, timesReady, onPress }) {
  return slotsOf(markers).map((marker, index) => {
    const { lat, lon, art } = marker ?? UNUSED;
    const testID = marker && testIdOf(marker);
    return <Slot key={index} {...{ index, lat, lon, art, testID, timesReady, onPress }} isUsed={Boolean(marker)} />;
  });
}
