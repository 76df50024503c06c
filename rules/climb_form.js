import { dateOf, isSameDate } from './date_entry.js';
import { changesIn, changesTo, editDraftName, editedRow, peakDraftName, waitingDrafts } from './drafts.js';

// What the climb sheet holds, and what it leaves behind as a draft. A form is one of:
// - a new climb, `{ id, peakId, date, name, found, touched }`: `date` is the one it opened with, `found` the draft that
//   was waiting under `name`, and `touched` what the hiker has changed since;
// - an edit, `{ climbId, name, found, touched, base, dismissed }`: `base` is the row that the changes began from.
// `diary` is always the diary's state, `{ rows, drafts }`.

const joinNotes = (...texts) =>
  texts.filter((text) => text?.trim()).reduce((all, text) => (all ? `${all.trimEnd()}\n\n${text}` : text), '');

/** The part of `after` that was typed into `before`, in whole words. */
export function typedInto(before, after) {
  if (before === '') return after;
  if (after.startsWith(before)) return after.slice(before.length).trimStart();
  if (before.startsWith(after)) return '';
  const [old, now] = [before, after].map((text) => text.match(/\s+|\S+/g));
  while (old.length > 0 && old[0] === now[0]) [old, now].forEach((words) => words.shift());
  while (old.length > 0 && old.at(-1) === now.at(-1)) [old, now].forEach((words) => words.pop());
  return now.join('').trim();
}

const draftsOfPeak = (diary, peakId) => waitingDrafts(diary).filter((entry) => peakId && entry.peakId === peakId);

/** Opens a new climb at `date`, or as its draft left it. `onSummit`, only a draft of that same date is this climb's. */
export function newForm(diary, { id, peakId, date, onSummit }) {
  const waiting = draftsOfPeak(diary, peakId);
  const isOfThisClimb = ({ draft: { changes } }) => !onSummit || !changes.climbed_on || isSameDate(changes, date);
  const resumed = waiting.find(isOfThisClimb);
  const name = resumed?.name ?? peakDraftName(peakId, waiting.length > 0 && date.climbed_on);
  return { id: resumed?.draft.id ?? id, peakId, date, onSummit, name, found: resumed?.draft ?? null, touched: {} };
}

export function editForm(diary, climbId) {
  const name = editDraftName(climbId);
  const found = waitingDrafts(diary).find((entry) => entry.name === name)?.draft ?? null;
  const base = found?.base ?? diary.rows.get(climbId);
  return { climbId, name, found, touched: changesIn(found), base, dismissed: found?.dismissed ?? [] };
}

const rowOf = (form, diary) => editedRow(diary.rows.get(form.climbId), form.base);

/** The climb as the form shows it. In an edit, the fields that the hiker has not touched follow the diary. */
export function climbOf(form, diary) {
  const start = form.climbId ? rowOf(form, diary) : { ...form.date, notes: '', ...changesIn(form.found) };
  const { peak_id = form.peakId, notes, ...rest } = { ...start, ...form.touched };
  return { id: form.climbId ?? form.id, peak_id, ...dateOf(rest), notes };
}

export function changeForm(form, diary, changes) {
  const touched = { ...form.touched, ...changes };
  if (!form.climbId) return { ...form, touched };
  const row = rowOf(form, diary);
  const { notes, ...others } = changes;
  // A peak or date that is put back is untouched again. Notes stay as typed, spaces and all.
  if (Object.keys(changesTo(row, others)).length === 0) Object.keys(others).forEach((field) => delete touched[field]);
  return { ...form, touched, base: 'notes' in form.touched ? form.base : row };
}

/** What Save must write for an edit. Notes that read as they did when the hiker began are no change. */
export function editOf(form, diary) {
  const { climbId, touched, base, dismissed } = form;
  const row = rowOf(form, diary);
  // Unless they are a rival that the hiker has chosen to keep.
  const start = dismissed.length > 0 ? row : { ...row, notes: base.notes };
  return { id: climbId, changes: changesTo(start, touched), base, dismissed };
}

/** Moves a new climb to another peak. Only what was typed since the form opened goes along. */
export function moveForm(form, diary, { id, peakId }) {
  const next = newForm(diary, { id, peakId, date: form.date, onSummit: form.onSummit });
  const { notes = '', ...others } = form.touched;
  const typed = typedInto(form.found?.changes.notes ?? '', notes);
  const touched = {
    ...others,
    ...(typed && { notes: joinNotes(next.found?.changes.notes, typed) }),
    ...(form.peakId && { peak_id: peakId }),
  };
  return { ...next, touched };
}

/** The draft that stands for this form, or null if closing it would lose nothing. */
export function draftOf(form, diary, at) {
  if (form.climbId) {
    const { id, ...edit } = editOf(form, diary);
    return Object.keys(edit.changes).length > 0 || edit.dismissed.length > 0 ? { ...edit, at } : null;
  }
  if (Object.keys(form.touched).length === 0) return form.found;
  const { id: formId, peak_id, ...changes } = climbOf(form, diary);
  // Another tab may have saved this draft, and what is typed here is then a climb of its own.
  const id = diary.rows.has(formId) ? undefined : formId;
  if (changes.notes.trim() !== '' || !isSameDate(changes, form.date)) return { id, changes, at };
  // With only its peak chosen, a draft has no day to keep.
  return form.touched.peak_id ? { id, changes: {}, at } : null;
}

/** The notes from another phone that still wait for the hiker's choice. */
export const rivalsOf = (form, diary) =>
  form.climbId ? (rowOf(form, diary).rival_notes ?? []).filter(({ id }) => !form.dismissed.includes(id)) : [];

/** `choice` is `keep` (in place of the notes), `join` or `drop`. Joined notes may be too long, and are never cut. */
export function settleRival(form, diary, rival, choice) {
  const notes = { keep: rival.text, join: joinNotes(climbOf(form, diary).notes, rival.text) }[choice];
  const changed = notes === undefined ? form : changeForm(form, diary, { notes });
  return { ...changed, dismissed: [...form.dismissed, rival.id] };
}

/** Undoes a step that turned the form `before` into `after`, and keeps any notes typed on the way to the draft `now`. */
export function draftAfterUndo({ before, after, now }, diary, at) {
  const typed = typedInto(climbOf(after, diary).notes, now?.changes.notes ?? '');
  const notes = joinNotes(climbOf(before, diary).notes, typed);
  return draftOf(typed ? changeForm(before, diary, { notes }) : before, diary, at);
}
