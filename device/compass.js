import * as Location from 'expo-location';

// On a scale of 0 to 3. Below this the needle can be 35° out, or more.
const MEDIUM_CALIBRATION = 2;

/**
 * Reports where the phone's top points, in degrees clockwise from true north, or null while that is unreliable.
 * A phone with no compass reports nothing. Android serves one watch at a time. Returns a function that stops it.
 */
export function watchHeading(onHeading) {
  const starting = Location.watchHeadingAsync(({ trueHeading, accuracy }) =>
    // Both systems give a negative heading while they cannot tell true north.
    onHeading(trueHeading >= 0 && accuracy >= MEDIUM_CALIBRATION ? trueHeading : null),
  ).catch(() => null);
  return () => void starting.then((subscription) => subscription?.remove());
}
