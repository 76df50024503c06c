import { StyleSheet, View } from 'react-native';
import { AppText } from '../controls/app_text';
import { colours, surfaces } from '../theme';

/** A table of `[label, value]` rows; a row with no value is left out. */
export function FactsCard({ facts }) {
  return (
    <View style={styles.card}>
      {facts
        .filter(([, value]) => value)
        .map(([label, value], index) => (
          <View key={label} accessible style={[styles.row, index > 0 && styles.ruled]}>
            <AppText colour="muted">{label}</AppText>
            <View style={styles.value}>
              {typeof value === 'string' ? (
                <AppText kind="strong" selectable style={styles.text}>
                  {value}
                </AppText>
              ) : (
                value
              )}
            </View>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: surfaces.row,
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
    paddingHorizontal: 12,
    paddingVertical: 8,
  },
  ruled: { borderTopWidth: 1, borderColor: colours.rule },
  value: { flexGrow: 1, maxWidth: '100%', alignItems: 'flex-end' },
  text: { textAlign: 'right', maxWidth: '100%' },
});
