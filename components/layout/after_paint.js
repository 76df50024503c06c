import { startTransition, useEffect, useState } from 'react';

/** Draws its children only once the rest of the screen has been painted, and gives way to taps while it does. */
export function AfterPaint({ children }) {
  const [isDue, setIsDue] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => startTransition(() => setIsDue(true)));
    return () => cancelAnimationFrame(frame);
  }, []);
  return isDue ? children : null;
}
