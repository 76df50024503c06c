import { useState } from 'react';
import { findPeak } from '../../rules/catalogue.js';
import { closeOverlays, closerOfOpenSheet, openDialog, openSheet, showToast } from '../../state/overlays';
import { useClimbEditor } from '../../state/use_climb_editor';
import { useWording } from '../../state/use_wording';
import { ClimbForm } from './climb_form';
import { PeakPicker } from './peak_picker';
import { Sheet } from './sheet';

/**
 * Edits the climb `climbId`, or logs a new one: of `peakId`, or of a peak that the hiker picks first. A climb logged
 * `onSummit` is today's, whatever draft the peak has.
 */
export function ClimbSheet({ peakId, climbId, onSummit }) {
  const { t, fullName, climbDate } = useWording();
  const editor = useClimbEditor({ peakId, climbId, onSummit });
  const { climb, stored } = editor;
  const [changingPeak, setChangingPeak] = useState(false);
  const isPicking = changingPeak || !climb.peak_id;
  const peakOf = ({ peak_id }) => fullName(findPeak(peak_id));

  const saveThen = (next) =>
    editor.save(() => {
      showToast(editor.isUnchanged ? t('climb.unchanged') : t('climb.saved', { peak: peakOf(climb) }));
      next();
    });

  const removeThen = (next) =>
    editor.remove(() => {
      showToast(t('climb.deleted'));
      next();
    });

  const askToDelete = () =>
    openDialog('confirm', {
      title: t('climb.delete_title'),
      subject: `${peakOf(stored)} · ${climbDate(stored)}`,
      text: t('climb.delete_text'),
      label: t('climb.delete'),
      onConfirm: () => removeThen(closerOfOpenSheet()),
    });

  /** The toast outlives the sheet, so Undo opens the form again. */
  function offerUndo(text, undo) {
    function onPress() {
      undo();
      openSheet('climb', { peakId: climb.peak_id, climbId });
    }
    showToast(text, { action: { label: t('climb.undo'), onPress } });
  }

  function choosePeak(peak) {
    editor.choosePeak(peak.id);
    setChangingPeak(false);
  }

  return (
    <Sheet
      title={t(isPicking ? 'climb.pick' : editor.isEdit ? 'climb.edit' : 'climb.log')}
      tall={isPicking}
      onClose={closeOverlays}
      onBack={changingPeak ? () => setChangingPeak(false) : closeOverlays}
    >
      {isPicking ? (
        <PeakPicker onChoose={choosePeak} marksDrafts={!editor.isEdit} current={climb.peak_id} />
      ) : (
        <ClimbForm
          editor={editor}
          onChangePeak={() => setChangingPeak(true)}
          onDiscard={() => offerUndo(t('climb.discarded'), editor.discardDraft())}
          onSettleRival={(rival, choice) => offerUndo(t(`rival.after_${choice}`), editor.settleRival(rival, choice))}
          onSave={() => saveThen(closerOfOpenSheet())}
          onSaveAnother={() => saveThen(editor.startAnother)}
          onDelete={askToDelete}
        />
      )}
    </Sheet>
  );
}
