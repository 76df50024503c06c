import { useEffect, useEffectEvent } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet } from 'react-native';
import { captureBack } from '../../device/back_button';
import { colours } from '../theme';

/** Dims the screens under a sheet or dialog, and shrinks to the room that the keyboard leaves. */
export function Layer({ label, onClose, onBack = onClose, children }) {
  const goBack = useEffectEvent(onBack);
  useEffect(() => captureBack(() => goBack()), []);

  return (
    <KeyboardAvoidingView role="dialog" aria-modal aria-label={label} behavior="padding" style={styles.layer}>
      <Pressable aria-hidden tabIndex={-1} onPress={() => onClose()} style={styles.scrim} />
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, justifyContent: 'center' },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colours.scrim, cursor: 'auto' },
});
