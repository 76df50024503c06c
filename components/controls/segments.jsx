import { StyleSheet, View } from 'react-native';
import { colours } from '../theme';
import { AppText } from './app_text';
import { Tappable } from './tappable';

/** One choice among `options`, each `{ value, label, spoken, testID }`, in a bar that wraps when they don't fit. */
export function Segments({ label, options, value, onChoose, segmentStyle }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.bar}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tappable
            key={option.value}
            testID={option.testID}
            role="radio"
            aria-checked={chosen}
            aria-label={option.spoken ?? option.label}
            onPress={() => onChoose(option.value)}
            style={[styles.segment, segmentStyle, chosen && styles.chosen]}
          >
            <AppText kind={chosen ? 'smallStrong' : 'small'} colour={chosen ? 'white' : 'navy'} centred>
              {option.label}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: 10, backgroundColor: colours.sky },
  segment: { flexGrow: 1, maxWidth: '100%', justifyContent: 'center', paddingHorizontal: 8, borderRadius: 10 },
  chosen: { backgroundColor: colours.navy },
});
