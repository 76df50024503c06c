import { useRef, useState } from 'react';
import { newId } from '../device/ids';
import { dayProblem, lastAllowedDay, notesProblem } from '../rules/climb.js';
import {
  changeForm,
  climbOf,
  draftAfterUndo,
  draftOf,
  editForm,
  editOf,
  moveForm,
  newForm,
  rivalsOf,
  settleRival,
} from '../rules/climb_form.js';
import { dateOf } from '../rules/date_entry.js';
import { isRepeat } from '../rules/diary.js';
import { useDiary, useSession } from './diary_hooks';
import { useToday } from './use_today';

const keepDraftOf = (diary, form) => diary.keepDraft(form.name, draftOf(form, diary.store.getState(), Date.now()));

function undoStep(diary, before, after) {
  const state = diary.store.getState();
  const now = state.drafts.get(before.name);
  diary.keepDraft(before.name, draftAfterUndo({ before, after, now }, state, Date.now()));
}

function write(diary, form) {
  const state = diary.store.getState();
  if (form.climbId) return diary.editClimb(editOf(form, state));
  // Another tab may have saved the same draft, and a stored id is skipped.
  return diary.addClimbs([{ ...climbOf(form, state), id: state.rows.has(form.id) ? newId() : form.id }]);
}

/** The form behind the climb sheet, whose rules are in `rules/climb_form.js`. Every change is kept as a draft. */
export function useClimbEditor({ peakId, climbId, onSummit }) {
  const { diary } = useSession();
  const current = diary.store.getState;
  const today = useToday();
  const rows = useDiary((state) => state.rows);
  const busy = useRef(false);
  const [failed, setFailed] = useState(false);

  const [form, setForm] = useState(() =>
    climbId
      ? editForm(current(), climbId)
      : newForm(current(), { id: newId(), peakId, onSummit, date: dateOf({ climbed_on: today }) }),
  );
  const climb = climbOf(form, { rows });
  const stored = rows.get(climbId);
  const problems = {
    day: dayProblem(climb.climbed_on, lastAllowedDay(today, stored)),
    notes: notesProblem(climb.notes),
  };
  const repeats = useDiary(({ climbs }) => !problems.day && isRepeat(climbs, climb));

  function show(next) {
    // What is being saved stands still, or the form would show text that the save does not hold.
    if (busy.current) return;
    keepDraftOf(diary, next);
    setForm(next);
  }

  /** Returns a function that puts the draft back as it was. */
  function showUndoably(next) {
    show(next);
    return () => undoStep(diary, form, next);
  }

  const change = (changes) => show(changeForm(form, current(), changes));

  function choosePeak(peak_id) {
    if (climbId) return change({ peak_id });
    if (peak_id === form.peakId || busy.current) return;
    show(moveForm(form, current(), { id: newId(), peakId: peak_id }));
    // Second, so that a kill between the two writes leaves the notes twice rather than nowhere.
    if (form.peakId) diary.keepDraft(form.name, form.found);
  }

  function discardDraft() {
    const blank = { ...form, found: null, touched: {} };
    return showUndoably(climbId ? { ...blank, dismissed: [] } : blank);
  }

  /** Runs one write at a time. Calls `onDone` only once it is on disk; otherwise the form stays, and says so. */
  async function commit(task, onDone) {
    if (busy.current) return;
    busy.current = true;
    const isWritten = await task().then(
      () => true,
      () => false,
    );
    busy.current = false;
    setFailed(!isWritten);
    if (!isWritten) return;
    diary.keepDraft(form.name, null);
    onDone();
  }

  return {
    climb,
    stored,
    today,
    problems,
    failed,
    repeats,
    isEdit: Boolean(climbId),
    restored: Boolean(form.found),
    canDiscard: Boolean(form.found) || form.dismissed?.length > 0,
    isUnchanged: Boolean(climbId) && stored?.sync_state !== 'conflict' && !draftOf(form, { rows }),
    rivals: rivalsOf(form, { rows }),
    canSave: !problems.day && !problems.notes,
    change,
    choosePeak,
    discardDraft,
    settleRival: (rival, choice) => showUndoably(settleRival(form, current(), rival, choice)),
    save: (onSaved) => commit(() => write(diary, form), onSaved),
    remove: (onRemoved) => commit(() => diary.removeClimbs([climbId]), onRemoved),
    startAnother: () => setForm(newForm(current(), { id: newId(), date: dateOf(climb) })),
  };
}
