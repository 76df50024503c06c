import { useRef, useState } from 'react';
import { findPeak } from '../../rules/catalogue.js';
import { closeOverlays, openDialog, openSheet, showToast } from '../../state/overlays';
import { useClimbEditor } from '../../state/use_climb_editor';
import { useWording } from '../../state/use_wording';
import { ClimbForm } from './climb_form';
import { PeakPicker } from './peak_picker';
import { Sheet } from './sheet';

/** Edits the climb `climbId`, or logs a new one: of `peakId`, or of a peak that the hiker picks first. */
export function ClimbSheet({ peakId, climbId }) {
  const { t, fullName } = useWording();
  const editor = useClimbEditor({ peakId, climbId });
  const [changingPeak, setChangingPeak] = useState(false);
  const earned = useRef([]);
  const isPicking = changingPeak || !editor.climb.peak_id;

  const finish = () => (earned.current.length > 0 ? openSheet('unlock', { ids: earned.current }) : closeOverlays());

  const saveThen = (next) =>
    editor.save((unlocked) => {
      earned.current.push(...unlocked);
      showToast(t('climb.saved', { peak: fullName(findPeak(editor.climb.peak_id)) }));
      next();
    });

  const askToDelete = () =>
    openDialog('confirm', {
      title: t('climb.delete_title'),
      text: t('climb.delete_text'),
      label: t('climb.delete'),
      onConfirm: () =>
        editor.remove(() => {
          showToast(t('climb.deleted'));
          finish();
        }),
    });

  function choosePeak(peak) {
    editor.choosePeak(peak.id);
    setChangingPeak(false);
  }

  return (
    <Sheet
      title={t(isPicking ? 'climb.pick' : editor.isEdit ? 'climb.edit' : 'climb.log')}
      tall={isPicking}
      onClose={finish}
    >
      {isPicking ? (
        <PeakPicker onChoose={choosePeak} />
      ) : (
        <ClimbForm
          editor={editor}
          onChangePeak={() => setChangingPeak(true)}
          onSave={() => saveThen(finish)}
          onSaveAnother={() => saveThen(editor.startAnother)}
          onDelete={askToDelete}
        />
      )}
    </Sheet>
  );
}
