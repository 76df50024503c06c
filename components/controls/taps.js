import { useRef } from 'react';
import { TextInput } from 'react-native';

/** A finger that travels further is dragging. */
const TAP_TRAVEL = 16;

/** Props for a view where a second tap has a meaning of its own, such as the map. */
export const allowsDoubleTap = { onTouchEnd: (event) => event.stopPropagation() };

const spotOf = ({ nativeEvent }) => ({ x: nativeEvent.pageX, y: nativeEvent.pageY });

/** Props for the root view. `onTouch` hears where each touch begins, and `onTap` when one has ended as a lone tap. */
export function useTaps(onTouch, onTap) {
  const start = useRef(null);
  return {
    onTouchStart(event) {
      // In the field that has the keyboard, a double tap selects a word.
      start.current = event.target === TextInput.State.currentlyFocusedInput() ? null : spotOf(event);
      onTouch(spotOf(event));
    },
    onTouchEnd(event) {
      const { x, y } = spotOf(event);
      if (start.current && Math.hypot(x - start.current.x, y - start.current.y) <= TAP_TRAVEL) onTap();
    },
  };
}
