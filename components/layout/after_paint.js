import { startTransition, useEffect, useState } from 'react';

/** Runs `task` once the next frame is on screen. Returns a function that cancels it. */
export function afterPaint(task) {
  let frame = requestAnimationFrame(() => (frame = requestAnimationFrame(() => task())));
  return () => cancelAnimationFrame(frame);
}

/** Draws its children only once the rest of the screen has been painted, and gives way to taps while it does. */
export function AfterPaint({ children }) {
  const [isDue, setIsDue] = useState(false);
  useEffect(() => afterPaint(() => startTransition(() => setIsDue(true))), []);
  return isDue ? children : null;
}
