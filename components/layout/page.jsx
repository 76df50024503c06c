import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER } from '../theme';

/** A tab has no header, so it keeps clear of the status bar itself. */
export function TabFrame({ children }) {
  return <View style={[styles.frame, { paddingTop: useSafeAreaInsets().top }]}>{children}</View>;
}

/** A scrolling column of cards. Inside a tab, the tab bar already covers the home bar. */
export function Page({ inTab, style, ...rest }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.column, { paddingBottom: GUTTER + (inTab ? 0 : bottom) }, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  column: { padding: GUTTER, gap: 12 },
});
