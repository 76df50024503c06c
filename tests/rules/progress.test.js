import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { achievementsMet } from '../../rules/achievements.js';
import { findPeak, PEAKS, RANGES } from '../../rules/catalogue.js';
import { suggestPeak, summarise } from '../../rules/progress.js';
import { SOFIA } from '../support/samples.js';

const IDS = PEAKS.map(({ id }) => id);
const allBut = (...left) => new Set(IDS.filter((id) => !left.includes(id)));

test('the percentage is rounded down', () => {
  assert.deepEqual(
    [0, 1, 3, 38, 39].map((count) => summarise(new Set(IDS.slice(0, count))).percent),
    [0, 2, 7, 97, 100],
  );
});

test('for any set of peaks, the counts add up and exactly the right achievements are met', () => {
  const someSet = fc.oneof(fc.subarray(IDS), fc.subarray(IDS, { minLength: 37 }));
  fc.assert(
    fc.property(someSet, (ids) => {
      const { ranges, difficulties } = summarise(new Set(ids));
      for (const parts of [ranges, difficulties])
        assert.equal(
          parts.reduce((sum, { done }) => sum + done, 0),
          ids.length,
        );

      const expected = [
        ids.length >= 1 && 'first-summit',
        ...[5, 10, 20, 30].map((tier) => ids.length >= tier && `peaks-${tier}`),
        ids.some((id) => findPeak(id).difficulty.endsWith('hard')) && 'hard-peak',
        ...RANGES.map((range) => range.peak_ids.every((id) => ids.includes(id)) && `range-${range.id}`),
        ids.length === 39 && 'all-peaks',
      ];
      assert.deepEqual(
        achievementsMet(new Set(ids)).map(({ id }) => id),
        expected.filter(Boolean),
      );
    }),
    { seed: 39, numRuns: 300 },
  );
});

test('the suggestion is the nearest, or else the gentlest, and a closed summit only at the end', () => {
  assert.equal(suggestPeak(new Set(), SOFIA).id, 'dupevitsa');
  assert.equal(suggestPeak(new Set(), null).id, 'golyamo-gradishte');
  assert.equal(suggestPeak(allBut('tichak', 'vihren'), null).id, 'vihren');
  assert.equal(suggestPeak(allBut('tichak', 'vihren'), findPeak('tichak')).id, 'vihren');
  assert.equal(suggestPeak(allBut('tichak'), SOFIA).id, 'tichak');
  assert.equal(suggestPeak(allBut(), SOFIA), undefined);
});
