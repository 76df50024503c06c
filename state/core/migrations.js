import { newVersionId } from '../../rules/records/notes_history.js';

// What a phone stores carries its format, and is brought up to date each time it is read. So an upgrade needs no
// free space and cannot be cut short. A released step is never edited: add the next one.

const FROM_FORMAT_1 = {
  climb({ sync_state, refusal, ...record }) {
    if (!sync_state) return {};
    if (sync_state === 'synced') return { record, sync_state };
    // What these notes replaced was not stored, so the server's text will be kept beside them.
    const history = record.deleted ? {} : { notes_version: newVersionId(record.notes, record.updated_at) };
    const guess = { at: Date.parse(record.updated_at), offset: 0 };
    return { record: { ...record, ...history }, sync_state, refusal, guess };
  },
  unlock: ({ unlocked_at, synced }) => ({ record: { unlocked_at }, sync_state: synced ? 'synced' : 'pending' }),
  draft: (changes) => ({ changes, needsBase: true }),
  // With no cursors, the next pull starts over and learns what the server holds.
  cursor: () => ({ restored: true }),
};

/** Step n takes a value of format n + 1 to the next. `folder` is the first part of its name. */
const STEPS = [(folder, value) => FROM_FORMAT_1[folder]?.(value) ?? value];

export const FORMAT = STEPS.length + 1;

export function migrate(name, { format, value }) {
  return STEPS.slice(format - 1).reduce((older, step) => step(name.split('/')[0], older), value);
}
