import { StyleSheet, View } from 'react-native';
import { OUT_OF_SIGHT } from '../theme';

/** Fills its parent. While it is not shown, it keeps its layout and its scroll position. */
export function Pane({ isShown, children }) {
  return (
    <View aria-hidden={!isShown} collapsable={false} style={[StyleSheet.absoluteFill, !isShown && styles.hidden]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: OUT_OF_SIGHT,
});
