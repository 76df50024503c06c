import { StyleSheet, View } from 'react-native';
import { useHasUsedKeys } from '../../device/keys';

/** While something `covered` it, its content is out of reach of screen readers and the Tab key. */
export function Underlay({ covered, children }) {
  // Going inert restyles and repaints a whole screen, which a hiker who only taps need not wait for.
  const inert = useHasUsedKeys() && covered;
  return (
    <View aria-hidden={covered} inert={inert} collapsable={false} style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}
