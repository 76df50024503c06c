import { StyleSheet, View } from 'react-native';

/** While something `covered` it, its content is out of reach of screen readers and the Tab key. */
export function Underlay({ covered, children }) {
  return (
    <View aria-hidden={covered} inert={covered} collapsable={false} style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}
