import { useSyncExternalStore } from 'react';
import { watchForeground } from '../device/foreground';
import { localDay } from '../rules/days.js';

// Polled, because a timer set for midnight would miss a change of clock or time zone.
function subscribe(onChange) {
  const timer = setInterval(onChange, 1000);
  const unwatch = watchForeground(onChange);
  return () => {
    clearInterval(timer);
    unwatch();
  };
}

export const useToday = () => useSyncExternalStore(subscribe, () => localDay(Date.now()));
