import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { climbProblem } from '../../rules/climb.js';
import { knownDate, PRECISIONS } from '../../rules/climb_date.js';
import { dateFromParts, enteredParts, nearestDay, withPrecision } from '../../rules/date_entry.js';
import { isDay } from '../../rules/days.js';

const today = '2026-08-20';

/** Each step is a precision, or a year that is typed. */
function enter(start, steps) {
  let [date, earlier] = [start, enteredParts(start)];
  for (const step of steps) {
    if (!PRECISIONS.includes(step)) date = dateFromParts([step, enteredParts(date)[1], ''], date.date_precision);
    else ({ date, parts: earlier } = withPrecision(date, step, { earlier, today }));
  }
  return date;
}
const day = (climbed_on) => ({ climbed_on, date_precision: 'day' });

test('a slip to a coarser date and back costs nothing', () => {
  for (const start of [day('2003-08-15'), day(today)])
    for (const slip of [['month'], ['year'], ['unknown'], ['unknown', 'year', 'month']])
      assert.deepEqual(enter(start, [...slip, 'day']), start);
});

test('another year takes no day or month along from the old one', () => {
  assert.deepEqual(enteredParts(enter(day('2003-08-15'), ['year', '1998', 'day'])), ['1998', '', '']);
  assert.deepEqual(enteredParts(enter(day('2003-08-15'), ['year', '1998', 'month'])), ['1998', '', '']);
  assert.deepEqual(enteredParts(enter(day(today), ['month', '1998'])), ['1998', '', '']);
});

test('a month survives while its year is retyped', () => {
  const date = enter(day('2003-08-15'), ['month', '', '19', '1998']);
  assert.deepEqual(date, { climbed_on: '1998-08-01', date_precision: 'month' });
});

test('no switching of precision makes a date that says more than the hiker gave', () => {
  const starts = fc.constantFrom(
    day('2003-08-15'),
    { climbed_on: '2003-08-01', date_precision: 'month' },
    { climbed_on: '2003-01-01', date_precision: 'year' },
    { climbed_on: '1900-01-01', date_precision: 'unknown' },
  );
  const property = fc.property(starts, fc.array(fc.constantFrom(...PRECISIONS)), (start, steps) => {
    const date = enter(start, steps);
    const problem = climbProblem({ peak_id: 'ruy', notes: '', ...date }, today);
    assert.equal(problem, isDay(date.climbed_on) ? null : 'invalid_day');
    assert.ok(knownDate(start).startsWith(enteredParts(date).filter(Boolean).join('-')));
  });
  fc.assert(property, { seed: 11, numRuns: 500 });
});

test('a calendar opens as near as is known', () => {
  const opened = [
    ['2003', '08', ''],
    ['2003', '', ''],
    ['', '', ''],
  ].map((parts) => nearestDay(parts, today));
  assert.deepEqual(opened, ['2003-08-01', '2003-01-01', today]);
});
