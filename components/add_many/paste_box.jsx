import { Keyboard, StyleSheet, View } from 'react-native';
import { LONGEST_KEPT_TEXT } from '../../state/add_many_form.js';
import { useFormState } from '../../state/add_many_hooks';
import { showToast } from '../../state/overlays';
import { useWording } from '../../state/use_wording';
import { NoticeCard } from '../cards/notice_card';
import { Button } from '../controls/button';
import { ButtonRow } from '../controls/button_row';
import { TextField } from '../controls/field';
import { useTextWidth } from '../hooks/use_text_width';
import { insertAtOnce } from './insert_at_once';

const BOX_HEIGHT = 100;

export function PasteBox({ form }) {
  const { t } = useWording();
  const text = useFormState(form, (state) => state.text);
  const reading = useFormState(form, (state) => state.reading);
  const height = useTextWidth(BOX_HEIGHT);
  const problem = reading?.entries.length === 0 && t(reading.isTooLong ? 'many.too_long' : 'many.nothing_read');

  function read() {
    Keyboard.dismiss();
    form.read();
  }
  const clear = () => showToast(t('many.cleared'), { action: { label: t('climb.undo'), onPress: form.clearList() } });

  return (
    <View style={styles.column}>
      <TextField
        ref={insertAtOnce}
        testID="many-text"
        label={t('many.paste')}
        placeholder={t('many.example')}
        problem={problem}
        multiline
        autoCorrect={false}
        spellCheck={false}
        value={text}
        onChangeText={form.setText}
        style={[styles.box, { height }]}
      />
      <ButtonRow>
        <Button
          testID="many-read"
          kind={text && !reading ? 'primary' : 'outline'}
          label={t('many.read')}
          onPress={read}
        />
        {text !== '' && <Button testID="many-clear" kind="outline" label={t('many.clear')} onPress={clear} />}
      </ButtonRow>
      {text.length > LONGEST_KEPT_TEXT && !reading?.isTooLong && <NoticeCard text={t('many.not_kept')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: 8 },
  box: { textAlignVertical: 'top' },
});
