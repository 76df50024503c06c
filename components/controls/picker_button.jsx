import { StyleSheet } from 'react-native';
import { surfaces } from '../theme';
import { Icon } from './icon';
import { Tappable } from './tappable';
import { AppText } from './app_text';

/** A field whose value is chosen elsewhere. */
export function PickerButton({ label, value, icon, invalid, ...rest }) {
  return (
    <Tappable aria-label={`${label}: ${value}`} style={[styles.button, invalid && surfaces.invalid]} {...rest}>
      <AppText style={styles.value}>{value}</AppText>
      <Icon shape={icon} size={18} colour="navy" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { ...surfaces.field, flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: 12 },
  value: { flex: 1 },
});
