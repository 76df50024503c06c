import { dateOf, isSameDate } from './date_entry.js';

// A draft is `{ changes, at }`, with the `id` of the climb to be or, for an edit, its `base` and what was `dismissed`.

const DRAFT_NAME = /^(?:peak-([^@]+).*|climb-(.+))$/;

export const editDraftName = (climbId) => `climb-${climbId}`;

/** A peak has a second draft, named after its `day`, only when a summit is logged while an older one waits. */
export const peakDraftName = (peakId, day) => (day ? `peak-${peakId}@${day}` : `peak-${peakId}`);

/** What an edit applies to: the stored row or, if that was deleted meanwhile, the row that the edit began from. */
export const editedRow = (row, base) => (row && !row.deleted ? row : (base ?? row));

/** A draft from before dates had a precision holds a day. */
export const changesIn = (draft) => ({ ...draft?.changes, ...(draft?.changes.climbed_on && dateOf(draft.changes)) });

/** Those of `changes` that say something other than `climb` does. */
export function changesTo(climb, { peak_id, notes, ...date }) {
  return {
    ...(peak_id !== undefined && peak_id !== climb.peak_id && { peak_id }),
    ...(notes !== undefined && notes.trim() !== climb.notes && { notes }),
    ...(date.climbed_on !== undefined && !isSameDate(date, climb) && dateOf(date)),
  };
}

/** An app that is killed just after a save leaves a draft behind, with nothing left to say. */
function isWaiting({ draft, peakId, climbId }, rows) {
  if (peakId) return !rows.has(draft.id);
  if (!rows.has(climbId)) return false;
  const row = editedRow(rows.get(climbId), draft.base);
  const settlesRival = row.rival_notes?.some(({ id }) => draft.dismissed?.includes(id));
  return settlesRival || Object.keys(changesTo(row, draft.changes)).length > 0;
}

/** The drafts that wait for the hiker, the latest first: `{ name, draft }` with a `peakId` or a `climbId`. */
export function waitingDrafts({ drafts, rows }) {
  return [...drafts]
    .map(([name, draft]) => {
      const [, peakId, climbId] = DRAFT_NAME.exec(name) ?? [];
      return { name, draft, peakId, climbId };
    })
    .filter((entry) => isWaiting(entry, rows))
    .sort((a, b) => (b.draft.at ?? 0) - (a.draft.at ?? 0));
}
