import { useDeferredValue } from 'react';
import { FlatList, KeyboardAvoidingView, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER } from '../theme';

// About what the heading, the search box, the controls under it and the tab bar take from the rows.
const CHROME_HEIGHT = 270;

/**
 * A tab that is one list of `data` found for `query`, with the search box in its header. It ends above the keyboard:
 * neither iOS nor edge-to-edge Android shrinks the window for one.
 */
export function SearchList({ query, data, leastRowHeight, ...rest }) {
  const { top } = useSafeAreaInsets();
  const rowsInView = Math.ceil(Math.max(useWindowDimensions().height - CHROME_HEIGHT, 1) / leastRowHeight);
  // A keystroke waits only for the rows in view. Those below follow in small batches, between keystrokes.
  const isTyping = useDeferredValue(query) !== query;
  return (
    <KeyboardAvoidingView testID="search-list-frame" behavior="padding" style={[styles.frame, { paddingTop: top }]}>
      <FlatList
        data={isTyping ? data.slice(0, rowsInView) : data}
        initialNumToRender={rowsInView}
        maxToRenderPerBatch={4}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListHeaderComponentStyle={styles.header}
        {...rest}
      />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  list: { padding: GUTTER },
  header: { gap: 8 },
});
