import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

/** Buttons side by side while their labels fit, and one under another when they don't. If `led`, the first takes the slack. */
export function ButtonRow({ led, children }) {
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (button, index) => button && <View style={[styles.cell, led && index === 0 && styles.leader]}>{button}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  cell: { flexGrow: 1, maxWidth: '100%' },
  leader: { flexGrow: 8 },
});
