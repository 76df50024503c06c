import { useState } from 'react';
import { findPeak } from '../../rules/catalogue.js';
import { dayProblem, notesProblem } from '../../rules/climb.js';
import { climbOfEntry } from '../../rules/climb_list/review.js';
import { useFormState } from '../../state/add_many_hooks';
import { closeOverlays } from '../../state/overlays';
import { useToday } from '../../state/use_today';
import { useWording } from '../../state/use_wording';
import { AppText } from '../controls/app_text';
import { Button } from '../controls/button';
import { ClimbDateField } from '../controls/climb_date_field';
import { Problem } from '../controls/field';
import { NotesField } from '../controls/notes_field';
import { PeakField } from '../controls/peak_field';
import { PeakPicker } from '../sheets/peak_picker';
import { Sheet, SheetFields, SheetFooter } from '../sheets/sheet';

// Every change goes straight into the form, so closing a sheet in any way loses nothing.

function DateAndNotes({ climb, onChange, children }) {
  const { t } = useWording();
  const today = useToday();
  const tooLong = notesProblem(climb.notes);
  return (
    <>
      <SheetFields>
        {children}
        <ClimbDateField value={climb} today={today} problem={dayProblem(climb.climbed_on, today)} onChange={onChange} />
        <NotesField value={climb.notes} invalid={Boolean(tooLong)} onChange={(notes) => onChange({ notes })} />
      </SheetFields>
      <SheetFooter>
        {tooLong && <Problem>{t(`problems.${tooLong}`)}</Problem>}
        <Button testID="many-row-done" label={t('common.done')} onPress={closeOverlays} />
      </SheetFooter>
    </>
  );
}

export function TickSheet({ form, peakId }) {
  const { fullName } = useWording();
  const tick = useFormState(form, ({ ticks }) => ticks[peakId]);
  return (
    <Sheet title={fullName(findPeak(peakId))} onClose={closeOverlays}>
      {tick && <DateAndNotes climb={tick} onChange={(changes) => form.changePeak(peakId, changes)} />}
    </Sheet>
  );
}

/** Corrects one row of a pasted list. A row with no peak opens on the picker. */
export function EntrySheet({ form, entry }) {
  const { t } = useWording();
  const order = useFormState(form, (state) => state.order);
  const edit = useFormState(form, ({ edits }) => edits[entry.key]);
  const [changingPeak, setChangingPeak] = useState(false);
  const climb = climbOfEntry(entry, order, edit);
  const isPicking = changingPeak || !climb.peak_id;
  const change = (changes) => form.changeRow(entry.key, changes);

  function choosePeak(peak) {
    change({ peak_id: peak.id });
    setChangingPeak(false);
  }

  return (
    <Sheet
      title={t(isPicking ? 'climb.pick' : 'many.row_title')}
      tall={isPicking}
      onClose={closeOverlays}
      onBack={changingPeak ? () => setChangingPeak(false) : closeOverlays}
    >
      {isPicking ? (
        <PeakPicker onChoose={choosePeak} current={climb.peak_id} />
      ) : (
        <DateAndNotes climb={climb} onChange={change}>
          <AppText kind="small" colour="muted" numberOfLines={3}>
            {t('many.source', { text: entry.source })}
          </AppText>
          <PeakField testID="many-change-peak" peakId={climb.peak_id} onPress={() => setChangingPeak(true)} />
        </DateAndNotes>
      )}
    </Sheet>
  );
}
