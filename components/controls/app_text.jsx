import { Text } from 'react-native';
import { capped, colours, typeScale } from '../theme';

/**
 * All the app's text. `kind` is a key of the type scale, and `colour` a key of the palette. It follows the hiker's
 * text size, up to `maxScale` where it cannot scroll.
 */
export function AppText({ kind = 'body', colour = 'ink', centred, maxScale, style, ...rest }) {
  const type = typeScale[kind];
  const limit = maxScale && { fontSize: capped(type.fontSize, maxScale) };
  return (
    <Text
      maxFontSizeMultiplier={maxScale}
      style={[type, limit, { color: colours[colour] }, centred && { textAlign: 'center' }, style]}
      {...rest}
    />
  );
}
