import { climbProblem } from '../climb.js';
import { knownDate } from '../climb_date.js';
import { NO_DATE } from './written_dates.js';

// A row is a climb to be, with its `problem` if it can't be saved yet, and the `reason` why it starts unticked.

const UNFINISHED_DATE = { climbed_on: '', date_precision: 'day' };

const TURNED_BACK =
  /did(?: not|n['’]t) (?:summit|reach|make it)|turned back|failed attempt|неуспешен опит|не (?:го )?(?:стигнах|(?:из)?качих)/i;

/** A new tick in the list of 39. */
export const UNDATED_CLIMB = { ...NO_DATE, notes: '' };

/** In the order in which they are shown. */
export const SECTIONS = ['to_check', 'left_out', 'read'];

const CORRECTED_BY = { mountain: 'peak_id', other_peak: 'notes' };

/** An entry's climb, given the `order` of day and month and the hiker's `edit` of it. */
export function climbOfEntry({ peakId, date, readings, impossibleDate, notes }, order, edit) {
  return {
    peak_id: peakId,
    ...(readings || impossibleDate ? (readings?.[order] ?? UNFINISHED_DATE) : date),
    notes,
    ...edit?.changes,
  };
}

function problemOf({ choices, readings, impossibleDate }, climb, today) {
  if (!climb.peak_id) return choices.length > 0 ? 'which_peak' : 'no_peak';
  if (climb.climbed_on === '' && (readings || impossibleDate)) return readings ? 'which_order' : 'no_such_day';
  return climbProblem(climb, today);
}

function asRow(entry, { order, edits }, today) {
  const { key, remark } = entry;
  const climb = climbOfEntry(entry, order, edits[key]);
  const problem = problemOf(entry, climb, today);
  // A row's section goes by the reading alone, so that it does not move when it is corrected.
  const asRead = edits[key] ? problemOf(entry, climbOfEntry(entry, order), today) : problem;
  const needsLook = remark || (asRead && asRead !== 'which_order');
  const section = asRead === 'no_peak' ? 'left_out' : needsLook ? 'to_check' : 'read';
  const isCorrected = remark && edits[key]?.changes?.[CORRECTED_BY[remark.code] ?? 'climbed_on'] !== undefined;
  return { key, entry, climb, problem, section, remark: isCorrected ? undefined : remark };
}

/** Tells whether the diary has a climb. Unless `exactly`, "2003" and "15 August 2003" are taken for the same one. */
function diaryLookUp(climbs, exactly) {
  const keyOf = (climb, length) => `${climb.peak_id} ${knownDate(climb).slice(0, length)}`;
  const whole = new Set(climbs.map((climb) => keyOf(climb)));
  if (exactly) return (climb) => whole.has(keyOf(climb));
  const vaguer = new Set(climbs.flatMap((climb) => [0, 4, 7].map((length) => keyOf(climb, length))));
  return (climb) => vaguer.has(keyOf(climb)) || [4, 7, 10].some((length) => whole.has(keyOf(climb, length)));
}

/** The rows of a list that has been read, with the hiker's `answers`: `{ order, edits }`. */
export function reviewList({ entries, isExport }, answers, climbs, today) {
  const isInDiary = diaryLookUp(entries.length > 0 ? climbs : [], isExport);
  const seen = new Set();
  function reasonFor({ entry, climb }) {
    if (entry.isUnclimbed) return 'unclimbed';
    if (isInDiary(climb)) return 'in_diary';
    if (!isExport && TURNED_BACK.test(climb.notes)) return 'turned_back';
    // A diary may well hold two climbs that look alike, and its export must bring both back.
    const likeness = `${climb.peak_id} ${knownDate(climb)} ${climb.notes}`;
    if (seen.has(likeness) && !isExport) return 'repeated';
    seen.add(likeness);
  }
  return entries.map((entry) => {
    const row = asRow(entry, answers, today);
    const reason = row.problem ? undefined : reasonFor(row);
    return { ...row, reason, isTicked: !row.problem && (answers.edits[row.key]?.isTicked ?? !reason) };
  });
}

/** The rows of `ticks`, which holds a date and notes by peak id. */
export function reviewTicks(ticks, today) {
  return Object.entries(ticks).map(([peak_id, fields]) => {
    const climb = { peak_id, ...fields };
    const problem = climbProblem(climb, today);
    return { key: peak_id, climb, problem, isTicked: !problem };
  });
}

export const awaitsAnswer = ({ problem }) => Boolean(problem) && problem !== 'no_peak';
