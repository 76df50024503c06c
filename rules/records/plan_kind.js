import * as v from 'valibot';
import { findPeak } from '../catalogue.js';
import { isDay } from '../days.js';
import { editableKind, lastWriteWins } from './editable_kind.js';
import { DayText, Uuid } from './schemas.js';

function planProblem(peakId, { added_on, planned_on }) {
  if (!findPeak(peakId)) return 'unknown_peak';
  return isDay(added_on) && isDay(planned_on ?? added_on) ? null : 'invalid_plan_day';
}

/**
 * @typedef {object} Plan A peak that the hiker means to climb. Its id is the peak's. Also has the fields of an Editable.
 * @property {string | null} [planned_on]
 * @property {number} position Its place among the peaks of that day.
 * @property {string} added_on The day on which the peak was put on the plan.
 * @property {string[]} [earlier_climbs] Climbs of that day or later that were logged before it, and so do not fulfil it.
 */
export const planKind = editableKind({
  name: 'plan',
  collection: 'plans',
  idField: 'peak_id',
  id: v.string(),
  fields: {
    planned_on: v.nullish(DayText),
    position: v.pipe(v.number(), v.finite()),
    added_on: DayText,
    earlier_climbs: v.optional(v.array(Uuid)),
  },
  rules: { added_on: lastWriteWins({ earlier_climbs: [] }) },
  problem: planProblem,
  isKnown: (peakId, plan) => !planProblem(peakId, plan),
});
