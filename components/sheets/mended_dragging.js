import { useBottomSheetInternal, useGestureEventsHandlersDefault } from '@gorhom/bottom-sheet';

const HAIR = 0.01;

/**
 * The sheet library's drag handlers, mended. It notes a new stop only at the end of an animation, and plays none for a
 * sheet let go exactly at a stop, as one dragged fully up or down always is. So the sheet is let go a hair off.
 */
function useDragHandlers() {
  const { handleOnEnd, ...handlers } = useGestureEventsHandlersDefault();
  const { animatedPosition } = useBottomSheetInternal();
  const letGo = (source, event) => {
    'worklet';
    animatedPosition.set(animatedPosition.get() + HAIR);
    handleOnEnd(source, event);
  };
  return { ...handlers, handleOnEnd: letGo };
}

/** Props for a sheet. */
export const MENDED_DRAGGING = { gestureEventsHandlersHook: useDragHandlers };
