import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { allowsDoubleTap, useTaps } from './taps';

export { allowsDoubleTap };

/** Wider than a finger strays in a double tap, and short of the middle of the next row. */
const REACH = 24;
const SHIELD_MS = 300;

const useShield = create(() => ({ spot: null }));
let lastTouch = null;

const noteTouch = (spot) => (lastTouch = spot);
const lower = () => useShield.setState({ spot: null });

/** For an area that `allowsDoubleTap`, when a tap on it brings something else under the finger after all. */
export const shieldLastTap = () => useShield.setState({ spot: lastTouch && { ...lastTouch } });

function Shield() {
  const spot = useShield((shield) => shield.spot);
  useEffect(() => {
    if (!spot) return;
    let timer;
    // Counted from the frame that answers the tap, which a slow phone draws late.
    const frame = requestAnimationFrame(() => (timer = setTimeout(lower, SHIELD_MS)));
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [spot]);

  if (!spot) return null;
  return (
    <View
      testID="tap-shield"
      aria-hidden
      collapsable={false}
      // Or a browser would take the focus from a field, and close the keyboard.
      onMouseDown={(event) => event.preventDefault()}
      {...allowsDoubleTap}
      style={[styles.shield, { left: spot.x - REACH, top: spot.y - REACH }]}
    />
  );
}

/**
 * Wraps the whole app. After each tap it covers the spot under the finger for a moment, so that the second half of a
 * double tap cannot land on whatever the first half brought there. Every other spot stays live.
 */
export function TapShield({ style, children }) {
  return (
    <View testID="tap-surface" style={style} {...useTaps(noteTouch, shieldLastTap)}>
      {children}
      <Shield />
    </View>
  );
}

const styles = StyleSheet.create({
  shield: { position: 'absolute', width: 2 * REACH, height: 2 * REACH, userSelect: 'none' },
});
