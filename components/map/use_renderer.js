import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { hasGoogleMaps } from '../../device/google_maps';
import { useLaunch } from '../../state/services';

const bestNow = () => (hasGoogleMaps() && useLaunch.getState().online ? 'google' : 'bundled');

/**
 * Google's map where there is a key and a connection, else the bundled one. It is decided each time the screen
 * opens, and not when the signal comes and goes under the hiker's finger. `toggle` is null where there is no choice.
 */
export function useRenderer() {
  const [renderer, setRenderer] = useState(bestNow);
  const [prefersBundled, setPrefersBundled] = useState(false);
  useFocusEffect(useCallback(() => setRenderer(bestNow()), []));

  const shown = prefersBundled ? 'bundled' : renderer;
  function toggle() {
    setPrefersBundled(shown === 'google');
    setRenderer('google');
  }
  return { renderer: shown, toggle: hasGoogleMaps() ? toggle : null };
}
