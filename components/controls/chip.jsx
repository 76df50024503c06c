import { StyleSheet, View } from 'react-native';
import { colours } from '../theme';
import { Icon } from './icon';
import { Tappable } from './tappable';
import { AppText } from './app_text';

/** Chips that are `snug` share their row's width, down to a narrow margin round each label. */
export function Chip({ label, active, icon, maxScale, snug, ...rest }) {
  const ink = active ? 'white' : 'navy';
  return (
    <Tappable aria-label={label} style={[styles.target, snug && styles.snugTarget]} {...rest}>
      <View style={[styles.pill, snug && styles.snugPill, active && styles.active]}>
        <AppText kind={active ? 'smallStrong' : 'small'} colour={ink} maxScale={maxScale} style={styles.label}>
          {label}
        </AppText>
        {icon && <Icon shape={icon} size={13} colour={ink} />}
      </View>
    </Tappable>
  );
}

export function ChipRow({ style, ...rest }) {
  return <View style={[styles.row, style]} {...rest} />;
}

/** One choice among `options`, each `{ value, label, testID }`. */
export function ChipChoice({ label, options, value, onChoose, maxScale, snug, style }) {
  return (
    <ChipRow role="radiogroup" aria-label={label} style={style}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          aria-checked={option.value === value}
          active={option.value === value}
          label={option.label}
          maxScale={maxScale}
          snug={snug}
          testID={option.testID}
          onPress={() => onChoose(option.value)}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, pointerEvents: 'box-none' },
  target: { justifyContent: 'center', maxWidth: '100%', paddingVertical: 4 },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 10,
    borderRadius: 18,
    borderWidth: 1.5,
    borderColor: colours.teal,
    backgroundColor: colours.white,
  },
  snugTarget: { flexGrow: 1 },
  snugPill: { justifyContent: 'center', paddingHorizontal: 4 },
  active: { backgroundColor: colours.navy, borderColor: colours.navy },
  label: { flexShrink: 1 },
});
