import BottomSheet from '@gorhom/bottom-sheet';
import { createContext, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { DRAWER_MOTION, DrawerHeader, drawerPaper } from './drawer_header';
import { MENDED_DRAGGING } from './mended_dragging';

// The library takes a component, not an element, for the part that drags; the context gives it the current header.
const HeaderContext = createContext(null);

const Handle = () => useContext(HeaderContext);

const Paper = ({ style }) => <View style={[style, styles.paper]} />;

/** The white sheet that slides up. It is dragged by its header, which leaves the content free to scroll. */
export function Drawer({ title, after, onHeaderHeight, ...rest }) {
  const header = <DrawerHeader title={title} after={after} onHeight={onHeaderHeight} />;
  return (
    <HeaderContext value={header}>
      <BottomSheet
        // The library's own role and label would hide the content from screen readers, behind an English name.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        // Leaves the clipping to the parent, which must use CLIP: the library's own kind lets a browser scroll it.
        detached
        animationConfigs={DRAWER_MOTION}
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
  paper: { ...drawerPaper, pointerEvents: 'none' },
});
