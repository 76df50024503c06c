import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { findPeak } from '../../rules/catalogue.js';
import { NOTES_LIMIT } from '../../rules/climb.js';
import { dayBefore } from '../../rules/days.js';
import { useWording } from '../../state/use_wording';
import { NoticeCard } from '../cards/notice_card';
import { Button } from '../controls/button';
import { ButtonRow } from '../controls/button_row';
import { ChipChoice } from '../controls/chip';
import { DayPicker } from '../controls/day_picker';
import { Field, Problem, TextBox } from '../controls/field';
import { PickerButton } from '../controls/picker_button';
import { AppText } from '../controls/app_text';
import { sheetFooter, SheetScroll, useIsCramped } from './sheet';

function DayField({ editor: { climb, today, problems, change } }) {
  const { t } = useWording();
  const shortcuts = [
    { value: today, label: t('climb.today'), testID: 'climb-today' },
    { value: dayBefore(today), label: t('climb.yesterday'), testID: 'climb-yesterday' },
  ];
  const choose = (climbed_on) => change({ climbed_on });
  return (
    <Field label={t('climb.date')} problem={problems.day && t(`problems.${problems.day}`)}>
      <DayPicker testID="climb-date" label={t('climb.date')} value={climb.climbed_on} onChange={choose} />
      <ChipChoice label={t('climb.date')} options={shortcuts} value={climb.climbed_on} onChoose={choose} />
    </Field>
  );
}

export function ClimbForm({ editor, onChangePeak, onSave, onSaveAnother, onDelete }) {
  const { t, fullName } = useWording();
  const { climb, problems, canSave } = editor;
  const isCramped = useIsCramped();
  const scroller = useRef(null);
  const isTyping = useRef(false);
  // The notes come last and scroll inside their own box, so the end of the form always holds the caret.
  const showCaret = () => isTyping.current && scroller.current?.scrollToEnd({ animated: false });
  const trackTyping = (value) => {
    isTyping.current = value;
    if (isCramped) showCaret();
  };

  const counter = (
    <AppText kind="small" colour={problems.notes ? 'darkRed' : 'muted'}>{`${editor.length}/${NOTES_LIMIT}`}</AppText>
  );
  const second = editor.isEdit ? (
    <Button testID="climb-delete" kind="dangerOutline" label={t('climb.delete')} onPress={onDelete} />
  ) : (
    <Button
      testID="climb-save-another"
      kind="outline"
      label={t('climb.save_another')}
      disabled={!canSave}
      onPress={onSaveAnother}
    />
  );
  const save = <Button testID="climb-save" label={t('climb.save')} disabled={!canSave} onPress={onSave} />;

  return (
    <>
      <SheetScroll ref={scroller} testID="climb-fields" contentStyle={styles.fields} onLayout={showCaret}>
        {editor.restored && (
          <NoticeCard text={t('climb.restored')} action={{ label: t('climb.discard'), onPress: editor.discardDraft }} />
        )}
        <Field label={t('climb.peak')}>
          <PickerButton
            testID="climb-change-peak"
            label={t('climb.peak')}
            value={fullName(findPeak(climb.peak_id))}
            icon={faChevronDown}
            onPress={onChangePeak}
          />
        </Field>
        <DayField editor={editor} />
        {editor.isRepeat && <NoticeCard text={t('climb.repeat')} />}
        <Field label={t('climb.notes')} aside={counter}>
          <TextBox
            testID="climb-notes"
            aria-label={t('climb.notes')}
            aria-invalid={Boolean(problems.notes)}
            placeholder={t('climb.notes_hint')}
            multiline
            value={climb.notes}
            onChangeText={(notes) => editor.change({ notes })}
            onFocus={() => trackTyping(true)}
            onBlur={() => trackTyping(false)}
            style={[styles.notes, isCramped && styles.shortNotes]}
          />
        </Field>
      </SheetScroll>
      <View style={sheetFooter}>
        {problems.notes && <Problem>{t(`problems.${problems.notes}`)}</Problem>}
        {editor.failed && <Problem>{t('climb.failed')}</Problem>}
        {isCramped ? (
          <ButtonRow>
            {save}
            {second}
          </ButtonRow>
        ) : (
          <>
            {save}
            {second}
          </>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: 10 },
  notes: { height: 116, textAlignVertical: 'top' },
  shortNotes: { height: 84 },
});
