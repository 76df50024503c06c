import { KeyboardAvoidingView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER } from '../theme';
import { RowList } from './row_list';

// About what the heading, the search box, the controls under it and the tab bar take from the rows.
const CHROME_HEIGHT = 270;

/**
 * A tab that is one `RowList`, with the search box in its `header`. It ends above the keyboard: neither iOS nor
 * edge-to-edge Android shrinks the window for one.
 */
export function SearchList({ header, leastRowHeight, ...rest }) {
  const { top } = useSafeAreaInsets();
  const rowsInView = Math.ceil(Math.max(useWindowDimensions().height - CHROME_HEIGHT, 1) / leastRowHeight);
  return (
    <KeyboardAvoidingView testID="search-list-frame" behavior="padding" style={[styles.frame, { paddingTop: top }]}>
      <RowList
        rowsInView={rowsInView}
        contentContainerStyle={styles.list}
        header={<View style={styles.header}>{header}</View>}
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
