import { FlatList, KeyboardAvoidingView, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER } from '../theme';

const LEAST_HEADER_HEIGHT = 170;

/**
 * A tab that is one list, with a search box in its header. It draws little more than is in view, judging by
 * `leastRowHeight`. It ends above the keyboard: neither iOS nor edge-to-edge Android shrinks the window for one.
 */
export function SearchList({ leastRowHeight, ...rest }) {
  const { top } = useSafeAreaInsets();
  const rowsInView = Math.ceil((useWindowDimensions().height - LEAST_HEADER_HEIGHT) / leastRowHeight);
  return (
    <KeyboardAvoidingView testID="search-list-frame" behavior="padding" style={[styles.frame, { paddingTop: top }]}>
      <FlatList
        initialNumToRender={Math.max(1, rowsInView)}
        maxToRenderPerBatch={4}
        windowSize={3}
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
