import { StyleSheet, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { Easing } from 'react-native-reanimated';
import { AppText } from '../controls/app_text';
import { claimDrags } from '../controls/drags';
import { colours, GUTTER, PINNED_SCALE, surfaces, TAP_SLIP, TOUCH } from '../theme';

export const DRAWER_MOTION = { duration: 220, easing: Easing.out(Easing.cubic) };

/** A flick counts for as far as it would carry the sheet in this time. */
export const THROW_S = 0.2;

export const verticalDrag = () => Gesture.Pan().activeOffsetY([-TAP_SLIP, TAP_SLIP]);

export const drawerPaper = {
  ...surfaces.floating,
  backgroundColor: colours.white,
  borderTopLeftRadius: 20,
  borderTopRightRadius: 20,
};

/** The part of a sheet that is dragged: its grip, its title with a `line` under it, and the buttons `after` them. */
export function DrawerHeader({ title, line, after, onHeight }) {
  return (
    <View
      ref={claimDrags}
      style={styles.handle}
      onLayout={onHeight && (({ nativeEvent: { layout } }) => layout.height && onHeight(layout.height))}
    >
      <View style={styles.grip} />
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText role="heading" aria-level={2} kind="title" maxScale={PINNED_SCALE}>
            {title}
          </AppText>
          {line && (
            <AppText kind="small" colour="muted" maxScale={PINNED_SCALE}>
              {line}
            </AppText>
          )}
        </View>
        {after}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  handle: { paddingTop: 8, paddingBottom: 4 },
  grip: { alignSelf: 'center', width: 40, height: 4, borderRadius: 2, backgroundColor: colours.rock },
  header: { minHeight: TOUCH, flexDirection: 'row', alignItems: 'center', paddingLeft: GUTTER, paddingRight: 4 },
  titles: { flex: 1 },
});
