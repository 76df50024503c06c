import { Pressable, StyleSheet } from 'react-native';
import { TOUCH } from '../theme';

/** Anything that can be tapped: a thumb-sized button that dims while pressed. */
export function Tappable({ style, disabled, onPress, ...rest }) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  // A browser would otherwise put a caret there, and look for its place through every hidden screen at each frame.
  target: { minHeight: TOUCH, minWidth: TOUCH, userSelect: 'none' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
