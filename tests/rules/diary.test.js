import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { PRECISIONS, standInDay } from '../../rules/climb_date.js';
import { byDiaryOrder, isRepeat, latestSummit, yearOf } from '../../rules/diary.js';

/** A climb on `2010-08-15`, in `2010-08`, in `2010`, or of an unknown date. */
function climb(peak_id, known, changes) {
  const date_precision = { 10: 'day', 7: 'month', 4: 'year', 0: 'unknown' }[known.length];
  const climbed_on = standInDay(known, date_precision);
  return { id: `${peak_id} ${known}`, peak_id, climbed_on, date_precision, created_at: '1', ...changes };
}

test('the diary runs by date and then by creation, newest first, with unknown dates last', () => {
  const rows = [
    climb('undated', '', { created_at: '9' }),
    climb('oldest', '1900-01-01'),
    climb('year', '2010'),
    climb('morning', '2010-08-15'),
    climb('evening', '2010-08-15', { created_at: '2', date_precision: undefined }),
    climb('month', '2010-08'),
  ];
  assert.deepEqual(
    rows.toSorted(byDiaryOrder).map((row) => `${yearOf(row)} ${row.peak_id}`),
    ['2010 evening', '2010 morning', '2010 month', '2010 year', '1900 oldest', ' undated'],
  );
});

test('a repeat says the same peak and the same date, to the same precision', () => {
  const dates = ['2010-01-01', '2010-01', '2010', '1900-01-01', ''];
  for (const logged of dates) {
    const climbs = [climb('ruy', logged, { id: 'logged' })];
    assert.deepEqual(
      dates.filter((date) => isRepeat(climbs, climb('ruy', date))),
      [logged],
    );
    assert.equal(isRepeat(climbs, climb('botev', logged)), false);
    assert.equal(isRepeat(climbs, climbs[0]), false);
  }
});

test('the latest summit is claimed only as far as the dates allow', () => {
  const claim = (...climbs) => latestSummit(climbs.toSorted(byDiaryOrder))?.claim;
  assert.deepEqual(
    [
      claim(),
      claim(climb('ruy', '')),
      claim(climb('ruy', '2010'), climb('botev', '2009-12-31')),
      claim(climb('ruy', '2010-08-15'), climb('ruy', '2010'), climb('ruy', ''), climb('botev', '2010-07')),
      claim(climb('ruy', '2010-08-15'), climb('botev', '')),
      claim(climb('ruy', '2010-08-15'), climb('botev', '2010')),
      claim(climb('ruy', '2010'), climb('botev', '2010')),
    ],
    [undefined, undefined, 'latest', 'latest', 'latest_dated', 'among_latest', 'among_latest'],
  );
});

test('whatever the forgotten days were, no other peak was climbed after the one called latest', () => {
  const memory = fc.record({
    peak_id: fc.constantFrom('ruy', 'botev', 'musala'),
    day: fc.constantFrom('2009-12-31', '2010-01-01', '2010-01-20', '2010-08-01', '2010-08-15', '2011-01-01'),
    date_precision: fc.constantFrom(...PRECISIONS),
  });
  fc.assert(
    fc.property(fc.array(memory, { maxLength: 4 }), (memories) => {
      const rows = memories.map((row, id) => ({ ...row, id, climbed_on: standInDay(row.day, row.date_precision) }));
      const latest = latestSummit(rows.toSorted(byDiaryOrder));
      if (latest?.claim !== 'latest') return true;
      return rows.every(({ peak_id, day }) => peak_id === latest.climb.peak_id || day <= latest.climb.day);
    }),
    { seed: 39, numRuns: 2000 },
  );
});
