import { useRef, useState } from 'react';
import { newId } from '../device/ids';
import { dayProblem, lastAllowedDay, notesLength, notesProblem } from '../rules/climb.js';
import { isRepeat } from '../rules/diary.js';
import { useDiary, useSession } from './diary_hooks';
import { useToday } from './use_today';

export const peakDraftName = (peakId) => `peak-${peakId}`;

/** A form whose `climbed_on` is null follows today, also past midnight. */
const blankForm = (climbed_on = null) => ({ id: newId(), peak_id: null, climbed_on, notes: '', restored: false });

/** The form behind the climb sheet. Every change is kept as a draft: one per edited climb, or per peak for a new one. */
export function useClimbEditor({ peakId, climbId }) {
  const { diary, sync } = useSession();
  const today = useToday();
  const climbs = useDiary((state) => state.climbs);
  const [original] = useState(() => diary.store.getState().rows.get(climbId));
  const busy = useRef(false);
  const [failed, setFailed] = useState(false);

  const draftName = (peak) => (original ? `climb-${climbId}` : peakDraftName(peak));
  const draftFor = (peak) => diary.store.getState().drafts.get(draftName(peak));
  const untouched = (peak_id) => (original ? { ...original, restored: false } : { ...blankForm(), peak_id });

  const [form, setForm] = useState(() => {
    const draft = draftFor(peakId);
    return { ...untouched(peakId), ...draft, restored: Boolean(draft) };
  });

  const climbIn = ({ id, peak_id, climbed_on, notes }) => ({ id, peak_id, climbed_on: climbed_on ?? today, notes });

  function change(changes) {
    const next = { ...form, ...changes };
    const { id, ...draft } = climbIn(next);
    const isWorthKeeping = next.notes.trim() !== (original?.notes ?? '');
    diary.keepDraft(draftName(next.peak_id), isWorthKeeping ? draft : null);
    setForm(next);
  }

  function choosePeak(peak_id) {
    if (original || peak_id === form.peak_id) return change({ peak_id });
    const waiting = draftFor(peak_id);
    // Notes typed under the wrong peak move along, and join any that were left under the right one.
    change({
      peak_id,
      climbed_on: form.climbed_on ?? waiting?.climbed_on ?? null,
      notes: [waiting?.notes, form.notes].filter(Boolean).join('\n'),
      restored: Boolean(waiting),
    });
    diary.keepDraft(draftName(form.peak_id), null);
  }

  function discardDraft() {
    diary.keepDraft(draftName(form.peak_id), null);
    setForm(untouched(form.peak_id));
  }

  /** Runs one write at a time. Calls `onDone` only once it is on disk; otherwise the form stays, and says so. */
  async function commit(write, onDone) {
    if (busy.current) return;
    busy.current = true;
    try {
      const result = await write();
      await diary.keepDraft(draftName(form.peak_id), null);
      setFailed(false);
      onDone(result);
      sync.run();
    } catch {
      setFailed(true);
    }
    busy.current = false;
  }

  const climb = climbIn(form);
  const problems = {
    day: dayProblem(climb.climbed_on, lastAllowedDay(today, original)),
    notes: notesProblem(climb.notes),
  };

  return {
    climb,
    today,
    problems,
    failed,
    isEdit: Boolean(original),
    restored: form.restored,
    length: notesLength(climb.notes),
    isRepeat: isRepeat(climbs, climb),
    canSave: !problems.day && !problems.notes,
    change,
    choosePeak,
    discardDraft,
    save: (onSaved) => commit(() => diary.save(climb), onSaved),
    remove: (onRemoved) => commit(() => diary.remove(climbId), onRemoved),
    startAnother: () => setForm(blankForm(form.climbed_on)),
  };
}
