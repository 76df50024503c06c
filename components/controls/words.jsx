import { Text } from 'react-native';
import { colours, typeScale } from '../theme';

/** All the app's text. `kind` is a key of the type scale, and `colour` a key of the palette. */
export function Words({ kind = 'body', colour = 'ink', centred, style, ...rest }) {
  return (
    <Text style={[typeScale[kind], { color: colours[colour] }, centred && { textAlign: 'center' }, style]} {...rest} />
  );
}
