import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, TextInput, View } from 'react-native';
import { colours, surfaces, typeScale } from '../theme';
import { AppText } from './app_text';

export const TEXT_INSET = { paddingHorizontal: 12, paddingVertical: 10 };

export function Problem({ maxScale, children }) {
  // Only a browser speaks an alert by itself.
  useEffect(() => void AccessibilityInfo.announceForAccessibility(children), [children]);
  return (
    <AppText role="alert" kind="smallStrong" colour="darkRed" maxScale={maxScale}>
      {children}
    </AppText>
  );
}

/** A label over a control, and under it what is wrong. */
export function Field({ label, aside, problem, style, children }) {
  return (
    <View style={[styles.field, style]}>
      <View style={styles.heading}>
        <AppText kind="smallStrong" colour="muted" style={styles.label}>
          {label}
        </AppText>
        {aside}
      </View>
      {children}
      {problem && <Problem>{problem}</Problem>}
    </View>
  );
}

export function TextBox({ invalid, style, ...rest }) {
  return (
    <TextInput
      placeholderTextColor={colours.muted}
      aria-invalid={invalid}
      style={[styles.input, style, invalid && surfaces.invalid]}
      {...rest}
    />
  );
}

export function TextField({ label, aside, problem, ...rest }) {
  return (
    <Field label={label} aside={aside} problem={problem}>
      <TextBox aria-label={label} invalid={Boolean(problem)} {...rest} />
    </Field>
  );
}

const styles = StyleSheet.create({
  field: { gap: 4 },
  heading: { flexDirection: 'row', alignItems: 'baseline', gap: 8 },
  label: { flex: 1 },
  input: { ...surfaces.field, ...typeScale.body, ...TEXT_INSET, color: colours.ink },
});
