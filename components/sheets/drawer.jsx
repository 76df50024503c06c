import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MOVES_WHOLE } from '../theme';
import { DRAWER_MOTION, drawerPaper, THROW_S, verticalDrag } from './drawer_header';

const RISE = 240;
const PULL_TO_CLOSE = 160;

/** The white sheet that slides up. It is dragged away by its `header`, which leaves the content free to scroll. */
export function Drawer({ header, tall, onClose, onLayout, style, children }) {
  const drop = useSharedValue(RISE);
  const place = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));
  useEffect(() => drop.set(withTiming(0, DRAWER_MOTION)), [drop]);

  const drag = verticalDrag()
    .withTestId('sheet-drawer')
    .onUpdate(({ translationY }) => {
      'worklet';
      drop.set(Math.max(0, translationY));
    })
    .onEnd(({ velocityY }, wasLetGo) => {
      'worklet';
      if (wasLetGo && drop.get() + velocityY * THROW_S > PULL_TO_CLOSE) scheduleOnRN(onClose);
      drop.set(withTiming(0, DRAWER_MOTION));
    });

  const height = tall ? styles.tall : styles.fitted;
  return (
    <GestureHandlerRootView testID="sheet-body" onLayout={onLayout} style={height}>
      <Animated.View style={[styles.paper, height, style, place]}>
        <GestureDetector gesture={drag}>
          <View collapsable={false}>{header}</View>
        </GestureDetector>
        {children}
      </Animated.View>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  paper: { ...drawerPaper, ...MOVES_WHOLE },
  tall: { flex: 1 },
  fitted: { flexShrink: 1 },
});
