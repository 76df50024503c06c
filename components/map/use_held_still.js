import { useEffect, useRef, useState } from 'react';

const SETTLE_MS = 800;

/** `value`, except that it stays as it was while a finger is on the list that gets the returned handlers. */
export function useHeldStill(value) {
  const [held, setHeld] = useState(null);
  const finger = useRef({ down: false, timer: null });
  useEffect(() => () => clearTimeout(finger.current.timer), []);

  function touch(down) {
    finger.current.down = down;
    clearTimeout(finger.current.timer);
    setHeld((before) => before ?? { value });
    if (!down) finger.current.timer = setTimeout(() => setHeld(null), SETTLE_MS);
  }

  const [press, lift] = [() => touch(true), () => touch(false)];
  const handlers = {
    onTouchStart: press,
    onTouchEnd: lift,
    // Android cancels the touch when a scroll takes it over, and reports the drag instead.
    onTouchCancel: lift,
    onScrollBeginDrag: press,
    onScrollEndDrag: lift,
    onMouseDown: press,
    onMouseUp: lift,
    onMouseLeave: () => finger.current.down && lift(),
    onScroll: () => finger.current.down || lift(),
  };
  return [held ? held.value : value, handlers];
}
