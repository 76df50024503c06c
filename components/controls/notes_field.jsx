import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { NOTES_LIMIT, notesLength } from '../../rules/climb.js';
import { useWording } from '../../state/use_wording';
import { FITS_ITS_TEXT, surfaces } from '../theme';
import { AppText } from './app_text';
import { Field, TEXT_INSET, TextBox } from './field';
import { useKeptInView } from './kept_in_view';

/** A box that grows with its text. The form around it scrolls, and follows the caret. */
export function NotesField({ value, invalid, onChange }) {
  const { t } = useWording();
  const [caret, setCaret] = useState(Infinity);
  const [isTyping, setIsTyping] = useState(false);
  const [upToCaret, keepInView] = useKeptInView();
  const counter = (
    <AppText kind="small" colour={invalid ? 'darkRed' : 'muted'}>{`${notesLength(value)}/${NOTES_LIMIT}`}</AppText>
  );

  return (
    <Field label={t('climb.notes')} aside={counter}>
      <View>
        {/* No platform says where the caret is, so an unseen copy of the text ends there. */}
        {isTyping && (
          <View
            ref={upToCaret}
            testID="notes-up-to-caret"
            aria-hidden
            onLayout={() => keepInView(true)}
            style={styles.copy}
          >
            <AppText>{`${value.slice(0, caret)}\u200B`}</AppText>
          </View>
        )}
        <TextBox
          testID="climb-notes"
          aria-label={t('climb.notes')}
          invalid={invalid}
          placeholder={t('climb.notes_hint')}
          multiline
          scrollEnabled={false}
          value={value}
          onChangeText={onChange}
          onSelectionChange={({ nativeEvent }) => setCaret(nativeEvent.selection.end)}
          onFocus={() => setIsTyping(true)}
          onBlur={() => setIsTyping(false)}
          style={styles.box}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { ...FITS_ITS_TEXT, minHeight: 96, textAlignVertical: 'top' },
  copy: {
    ...TEXT_INSET,
    position: 'absolute',
    left: surfaces.field.borderWidth,
    right: surfaces.field.borderWidth,
    opacity: 0,
    pointerEvents: 'none',
  },
});
