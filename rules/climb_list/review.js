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

function asRow(entry, order, edit, today) {
  const { key, remark } = entry;
  const climb = climbOfEntry(entry, order, edit);
  const problem = problemOf(entry, climb, today);
  // A row's section goes by the reading alone, so that it does not move when it is corrected.
  const asRead = edit ? problemOf(entry, climbOfEntry(entry, order), today) : problem;
  const needsLook = remark || (asRead && asRead !== 'which_order');
  const section = asRead === 'no_peak' ? 'left_out' : needsLook ? 'to_check' : 'read';
  const isCorrected = remark && edit?.changes?.[CORRECTED_BY[remark.code] ?? 'climbed_on'] !== undefined;
  return { key, entry, climb, problem, section, remark: isCorrected ? undefined : remark };
}

/** Tells whether the diary has a climb. Unless `exactly`, "2003" and "15 August 2003" are taken for the same one. */
function diaryLookUp(climbs, exactly) {
  if (climbs.length === 0) return () => false;
  const keyOf = (climb, length) => `${climb.peak_id} ${knownDate(climb).slice(0, length)}`;
  const whole = new Set(climbs.map((climb) => keyOf(climb)));
  if (exactly) return (climb) => whole.has(keyOf(climb));
  const vaguer = new Set(climbs.flatMap((climb) => [0, 4, 7].map((length) => keyOf(climb, length))));
  return (climb) => vaguer.has(keyOf(climb)) || [4, 7, 10].some((length) => whole.has(keyOf(climb, length)));
}

/** Remembers the last answer for each first argument, for as long as the other arguments stay the same. */
function lastAnswer(compute) {
  const answers = new WeakMap();
  return (subject, ...inputs) => {
    const last = answers.get(subject);
    if (last?.inputs.every((input, at) => input === inputs[at])) return last.answer;
    const answer = compute(subject, ...inputs);
    answers.set(subject, { inputs, answer });
    return answer;
  };
}

// A tap changes one row of up to 5,000. The others keep their identity, and so are neither judged nor drawn again.
const lookUpFor = lastAnswer(diaryLookUp);
const judge = lastAnswer((entry, order, edit, today, isExport, isInDiary) => {
  const row = asRow(entry, order, edit, today);
  const { climb } = row;
  if (row.problem) return { row };
  if (entry.isUnclimbed) return { row, reason: 'unclimbed' };
  if (isInDiary(climb)) return { row, reason: 'in_diary' };
  // A diary may well hold two climbs that look alike, or one that was cut short. Its export must bring all back.
  if (isExport) return { row };
  if (TURNED_BACK.test(climb.notes)) return { row, reason: 'turned_back' };
  return { row, likeness: `${climb.peak_id} ${knownDate(climb)} ${climb.notes}` };
});
const withTick = lastAnswer((row, reason, chosen) => ({
  reason,
  isTicked: !row.problem && (chosen ?? !reason),
  ...row,
}));

/** The rows of a list that has been read, with the hiker's answers. */
export function reviewList({ entries, isExport }, { order, edits }, climbs, today) {
  const isInDiary = lookUpFor(climbs, isExport);
  const editsByKey = new Map(Object.entries(edits));
  const seen = new Set();
  return entries.map((entry) => {
    const edit = editsByKey.get(entry.key);
    const { row, reason, likeness } = judge(entry, order, edit, today, isExport, isInDiary);
    const isRepeat = likeness && seen.has(likeness);
    seen.add(likeness);
    return withTick(row, isRepeat ? 'repeated' : reason, edit?.isTicked);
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
