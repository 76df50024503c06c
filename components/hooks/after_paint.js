import { startTransition, useEffect, useState } from 'react';

/** Runs `task` once the next frame is on screen, between frames so that it holds none up. Returns its cancel. */
export function afterPaint(task) {
  let timer;
  let frame = requestAnimationFrame(() => (frame = requestAnimationFrame(() => (timer = setTimeout(task)))));
  return () => {
    cancelAnimationFrame(frame);
    clearTimeout(timer);
  };
}

/** Turns true once the component has been painted, in a render that gives way to taps. */
export function useIsPainted() {
  const [isPainted, setIsPainted] = useState(false);
  useEffect(() => afterPaint(() => startTransition(() => setIsPainted(true))), []);
  return isPainted;
}

/** Draws its children only once the rest of the screen has been painted. */
export function AfterPaint({ children }) {
  return useIsPainted() ? children : null;
}
