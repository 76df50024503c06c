import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { DRAWER_MOTION, drawerPaper, THROW_S, verticalDrag } from '../sheets/drawer_header';

/** A sheet that stands at `heights[stop]`, and is dragged between those heights by its `header`. */
export function MapDrawer({ heights, stop, onStop, header, children }) {
  const target = heights[stop];
  const height = useSharedValue(target);
  const heightWhenGrabbed = useSharedValue(target);
  const size = useAnimatedStyle(() => ({ height: height.get() }));
  useEffect(() => height.set(withTiming(target, DRAWER_MOTION)), [height, target]);

  const drag = verticalDrag()
    .withTestId('map-drawer')
    .onStart(() => {
      'worklet';
      heightWhenGrabbed.set(height.get());
    })
    .onUpdate(({ translationY }) => {
      'worklet';
      height.set(clamp(heightWhenGrabbed.get() - translationY, heights[0], heights[heights.length - 1]));
    })
    .onEnd(({ velocityY }) => {
      'worklet';
      const thrownTo = height.get() - velocityY * THROW_S;
      let nearest = 0;
      for (let each = 1; each < heights.length; each++) {
        if (Math.abs(heights[each] - thrownTo) < Math.abs(heights[nearest] - thrownTo)) nearest = each;
      }
      height.set(withTiming(heights[nearest], DRAWER_MOTION));
      scheduleOnRN(onStop, nearest);
    });

  return (
    <Animated.View style={[styles.paper, size]}>
      <GestureDetector gesture={drag}>
        <View collapsable={false}>{header}</View>
      </GestureDetector>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  paper: { ...drawerPaper, position: 'absolute', left: 0, right: 0, bottom: 0 },
});
