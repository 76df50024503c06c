import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { watchHeading } from '../device/compass';
import { watchForeground } from '../device/foreground';
import { describeApproach } from '../rules/approach.js';
import { useLatestFix } from './position_hooks';

/** Runs `watch` while this screen is the one in view and the app is in front. `watch` returns its own stop. */
function useWatchInView(watch, report) {
  useFocusEffect(
    useCallback(() => {
      let stop = watch(report);
      const unwatch = watchForeground((inFront) => {
        stop?.();
        stop = inFront ? watch(report) : null;
      });
      return () => {
        unwatch();
        stop?.();
      };
    }, [watch, report]),
  );
}

function watchTime(onTime) {
  onTime(Date.now());
  const timer = setInterval(() => onTime(Date.now()), 1000);
  return () => clearInterval(timer);
}

/** The approach to the nearby summit. It follows the clock too, so a fix that stops coming goes stale. */
export function useApproach() {
  const [now, setNow] = useState(Date.now);
  useWatchInView(watchTime, setNow);
  return describeApproach(useLatestFix(), now);
}

/** The phone may have turned while nobody watched, so the last heading is forgotten on stopping. */
function watchHeadingAfresh(onHeading) {
  const stop = watchHeading(onHeading);
  return () => {
    stop();
    onHeading(null);
  };
}

/** Where the phone points, in degrees from true north, or null with no reliable compass. */
export function useHeading() {
  const [heading, setHeading] = useState(null);
  useWatchInView(watchHeadingAfresh, setHeading);
  return heading;
}
