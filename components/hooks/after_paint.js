import { startTransition, useEffect, useState } from 'react';

/** Runs `task` once the next frame is on screen, between frames so that it holds none up. Returns its cancel. */
export function afterPaint(task) {
  let timer;
  const frame = requestAnimationFrame(() => (timer = setTimeout(task)));
  return () => {
    cancelAnimationFrame(frame);
    clearTimeout(timer);
  };
}

/** Draws its children once the rest of the screen has been painted, in a render that gives way to taps. */
export function AfterPaint({ children }) {
  const [isPainted, setIsPainted] = useState(false);
  useEffect(() => afterPaint(() => startTransition(() => setIsPainted(true))), []);
  return isPainted ? children : null;
}
