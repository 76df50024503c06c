import { act } from '@testing-library/react-native';
import { hardware } from './hardware';

const locationAt = ({ lat, lon, accuracy = 10 }) => ({
  coords: { latitude: lat, longitude: lon, accuracy },
  timestamp: Date.now(),
});

/** Before a launch: location is allowed, and every new watch is told of this spot. */
export const beginAt = (spot) => Object.assign(hardware, { permission: 'granted', position: locationAt(spot) });

export function stepTo(spot) {
  beginAt(spot);
  return act(async () => hardware.watches.forEach((listener) => listener(hardware.position)));
}

export const face = (trueHeading, accuracy = 3) =>
  act(async () => hardware.headingWatches.forEach((listener) => listener({ trueHeading, magHeading: 0, accuracy })));
