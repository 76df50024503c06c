import { StyleSheet, Text } from 'react-native';
import { capped, colours, typeScale } from '../theme';

/**
 * All the app's text. `kind` is a key of the type scale, and `colour` a key of the palette. It follows the hiker's
 * text size, up to `maxScale` where it cannot scroll.
 */
export function AppText({ kind = 'body', colour = 'ink', centred, maxScale, style, ...rest }) {
  const limit = maxScale && { fontSize: capped(typeScale[kind].fontSize, maxScale) };
  return (
    <Text
      maxFontSizeMultiplier={maxScale}
      style={[kinds[kind], inks[colour], centred && styles.centred, limit, style]}
      {...rest}
    />
  );
}

// Made once: a browser turns these into classes, where a plain object is worked out again for every text.
const kinds = StyleSheet.create(typeScale);
const inks = StyleSheet.create(Object.fromEntries(Object.entries(colours).map(([name, color]) => [name, { color }])));
const styles = StyleSheet.create({ centred: { textAlign: 'center' } });
