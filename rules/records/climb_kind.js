import * as v from 'valibot';
import { findPeak } from '../catalogue.js';
import { cleanNotes, climbProblem, CLIMBS_LIMIT } from '../climb.js';
import { precisionOf, PRECISIONS } from '../climb_date.js';
import { isDay } from '../days.js';
import { editableKind, lastWriteWins } from './editable_kind.js';
import { notesHistory } from './notes_history.js';
import { DayText, Uuid } from './schemas.js';

/**
 * @typedef {object} Climb Also has the fields of an Editable.
 * @property {string} peak_id
 * @property {string} climbed_on A full day, even when less is known.
 * @property {'day' | 'month' | 'year' | 'unknown'} [date_precision] `day` when absent.
 * @property {string} notes
 * @property {{id: string, text: string, at: string}[]} [rival_notes] Texts that lost a merge, until the hiker chooses.
 */
export const climbKind = editableKind({
  name: 'climb',
  collection: 'climbs',
  idField: 'id',
  id: Uuid,
  limit: CLIMBS_LIMIT,
  fields: {
    peak_id: v.string(),
    climbed_on: DayText,
    date_precision: v.optional(v.string()),
    notes: v.pipe(v.string(), v.transform(cleanNotes)),
  },
  rules: { climbed_on: lastWriteWins({ date_precision: 'day' }), notes: notesHistory },
  problem: (_, climb, lastDay) => climbProblem(climb, lastDay),
  isKnown: (_, climb) =>
    Boolean(findPeak(climb.peak_id)) && PRECISIONS.includes(precisionOf(climb)) && isDay(climb.climbed_on),
});
