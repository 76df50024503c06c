import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { StyleSheet } from 'react-native';
import { useWording } from '../../state/use_wording';
import { NoticeCard } from '../cards/notice_card';
import { RivalNotesCard } from '../cards/rival_notes_card';
import { Button } from '../controls/button';
import { ButtonRow } from '../controls/button_row';
import { ClimbDateField, dateProblemKey } from '../controls/climb_date_field';
import { Problem } from '../controls/field';
import { NotesField } from '../controls/notes_field';
import { PeakField } from '../controls/peak_field';
import { PINNED_SCALE } from '../theme';
import { SheetFields, SheetFooter } from './sheet';

/** Save, with the reason why it is disabled or has failed. Neither scrolls out of view. */
function Actions({ editor, onSave, onSaveAnother, onDelete }) {
  const { t } = useWording();
  const { climb, problems, canSave } = editor;
  const reasons = [
    problems.day && dateProblemKey(problems.day, climb),
    problems.notes && `problems.${problems.notes}`,
    editor.failed && 'climb.failed',
  ];
  const saving = { disabled: !canSave, maxScale: PINNED_SCALE };
  return (
    <SheetFooter>
      {reasons.filter(Boolean).map((key) => (
        <Problem key={key} maxScale={PINNED_SCALE}>
          {t(key)}
        </Problem>
      ))}
      <ButtonRow led>
        <Button testID="climb-save" label={t('climb.save')} onPress={onSave} {...saving} />
        {!editor.isEdit && (
          <Button
            testID="climb-save-another"
            kind="outline"
            label={t('climb.save_another')}
            onPress={onSaveAnother}
            {...saving}
          />
        )}
        {editor.stored?.deleted === false && (
          <Button
            testID="climb-delete"
            kind="dangerOutline"
            label={t('climb.delete')}
            maxScale={PINNED_SCALE}
            onPress={onDelete}
          />
        )}
      </ButtonRow>
    </SheetFooter>
  );
}

export function ClimbForm({ editor, onChangePeak, onDiscard, onSettleRival, ...actions }) {
  const { t } = useWording();
  const { climb, today, problems, rivals } = editor;
  return (
    <>
      <SheetFields testID="climb-fields">
        {editor.stored?.deleted && <NoticeCard tone="caution" text={t('climb.deleted_elsewhere')} />}
        {editor.restored && <NoticeCard text={t('climb.restored')} />}
        {rivals.length > 0 && <NoticeCard tone="caution" text={t('rival.notice')} />}
        <PeakField testID="climb-change-peak" peakId={climb.peak_id} onPress={onChangePeak} />
        <ClimbDateField value={climb} today={today} invalid={Boolean(problems.day)} onChange={editor.change} />
        {editor.repeats && <NoticeCard testID="climb-repeat" text={t(`repeat.${climb.date_precision}`)} />}
        <NotesField
          value={climb.notes}
          invalid={Boolean(problems.notes)}
          onChange={(notes) => editor.change({ notes })}
        />
        {rivals.map((rival) => (
          <RivalNotesCard
            key={rival.id}
            rival={rival}
            today={today}
            onChoose={(choice) => onSettleRival(rival, choice)}
          />
        ))}
        {editor.canDiscard && (
          <Button
            testID="climb-discard"
            kind="link"
            icon={faTrashCan}
            label={t('climb.discard')}
            onPress={onDiscard}
            style={styles.discard}
          />
        )}
      </SheetFields>
      <Actions editor={editor} {...actions} />
    </>
  );
}

const styles = StyleSheet.create({
  // Last and on the left, so that no scroll brings it under the X.
  discard: { alignSelf: 'flex-start' },
});
