import { useCallback, useLayoutEffect, useRef } from 'react';

/** One function that always calls the latest `handler`, so that memoised rows are not redrawn for a new closure. */
export function useStableHandler(handler) {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback((...inputs) => latest.current(...inputs), []);
}
