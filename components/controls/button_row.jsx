import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

/** Buttons side by side while their labels fit, and one under another when they don't. */
export function ButtonRow({ children }) {
  return (
    <View style={styles.row}>
      {Children.map(children, (button) => button && <View style={styles.cell}>{button}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  cell: { flexGrow: 1, maxWidth: '100%' },
});
