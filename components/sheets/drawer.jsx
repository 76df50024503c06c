import BottomSheet from '@gorhom/bottom-sheet';
import { createContext, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../controls/app_text';
import { colours, GUTTER, PINNED_SCALE, surfaces, TOUCH } from '../theme';
import { MENDED_DRAGGING } from './mended_dragging';

const MOTION = { duration: 220 };

// The library takes a component, not an element, for the part that drags; the context gives it the current header.
const HeaderContext = createContext(null);

const Handle = () => useContext(HeaderContext);

const Paper = ({ style }) => <View style={[style, styles.paper]} />;

/** The white sheet that slides up. It is dragged by its header, which leaves the content free to scroll. */
export function Drawer({ title, line, after, onHeaderHeight, ...rest }) {
  const header = (
    <View
      style={styles.handle}
      onLayout={({ nativeEvent: { layout } }) => layout.height && onHeaderHeight(layout.height)}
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
  return (
    <HeaderContext value={header}>
      <BottomSheet
        // The library's own role and label would hide the content from screen readers, behind an English name.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        // Leaves the clipping to the parent, which must use CLIP: the library's own kind lets a browser scroll it.
        detached
        animationConfigs={MOTION}
        backgroundComponent={Paper}
        handleComponent={Handle}
        enableContentPanningGesture={false}
        enableOverDrag={false}
        {...MENDED_DRAGGING}
        {...rest}
      />
    </HeaderContext>
  );
}

const styles = StyleSheet.create({
  paper: {
    ...surfaces.floating,
    backgroundColor: colours.white,
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
    pointerEvents: 'none',
  },
  handle: { paddingTop: 8, paddingBottom: 4 },
  grip: { alignSelf: 'center', width: 40, height: 4, borderRadius: 2, backgroundColor: colours.rock },
  header: { minHeight: TOUCH, flexDirection: 'row', alignItems: 'center', paddingLeft: GUTTER, paddingRight: 4 },
  titles: { flex: 1 },
});
