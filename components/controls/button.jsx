import { ActivityIndicator, StyleSheet } from 'react-native';
import { colours } from '../theme';
import { Icon } from './icon';
import { Tappable } from './tappable';
import { AppText } from './app_text';

const INKS = { primary: 'white', outline: 'navy', danger: 'white', dangerOutline: 'darkRed', link: 'navy' };

export function Button({ label, icon, kind = 'primary', busy, maxScale, style, ...rest }) {
  return (
    <Tappable aria-label={label} aria-busy={busy} style={[styles.button, styles[kind], style]} {...rest}>
      {busy && <ActivityIndicator aria-hidden color={colours[INKS[kind]]} />}
      {icon && <Icon shape={icon} size={17} colour={INKS[kind]} />}
      <AppText kind="strong" colour={INKS[kind]} centred maxScale={maxScale} style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  );
}

export function IconButton({ label, icon, colour = 'navy', style, ...rest }) {
  return (
    <Tappable aria-label={label} style={[styles.icon, style]} {...rest}>
      <Icon shape={icon} size={22} colour={colour} />
    </Tappable>
  );
}

const box = { minHeight: 48, borderRadius: 10, paddingHorizontal: 12, paddingVertical: 6 };

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  primary: { ...box, backgroundColor: colours.navy },
  danger: { ...box, backgroundColor: colours.darkRed },
  outline: { ...box, backgroundColor: colours.white, borderColor: colours.teal, borderWidth: 1.5 },
  dangerOutline: { ...box, backgroundColor: colours.white, borderColor: colours.darkRed, borderWidth: 1.5 },
  link: { paddingHorizontal: 6 },
  label: { flexShrink: 1 },
  icon: { alignItems: 'center', justifyContent: 'center' },
});
