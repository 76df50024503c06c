import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { achievementsMet } from '../../rules/achievements.js';
import { findPeak, PEAKS, RANGES } from '../../rules/catalogue.js';
import { suggestPeaks, summarise } from '../../rules/progress.js';
import { referenceOrder } from '../support/reference_distance.js';
import { BANSKO } from '../support/places.js';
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

const suggested = (climbed, position) => suggestPeaks(climbed, position).peak?.id;

test('the suggestion is the nearest unclimbed peak, and a closed summit only at the end', () => {
  assert.equal(suggested(new Set(), SOFIA), 'dupevitsa');
  assert.equal(suggested(allBut('tichak', 'vihren'), null), 'vihren');
  assert.equal(suggested(allBut('tichak', 'vihren'), findPeak('tichak')), 'vihren');
  assert.equal(suggested(allBut('tichak'), SOFIA), 'tichak');
  assert.equal(suggested(allBut(), SOFIA), undefined);
});

test('with no position it is the easiest, then the one with no access rule, then the lowest', () => {
  assert.equal(suggested(new Set(), null), 'vishegrad');
  assert.equal(suggested(allBut('golyamo-gradishte', 'viden'), null), 'viden');
  assert.equal(suggested(allBut('golyamo-gradishte', 'strazha'), null), 'golyamo-gradishte');
});

test('only a hiker with no climbs who is sent up a hard peak also gets the nearest easy, unrestricted one', () => {
  assert.equal(suggested(new Set(), BANSKO), 'vihren');
  const easy = PEAKS.filter((peak) => peak.difficulty === 'easy' && !peak.access_en);
  const between = (min, max) => fc.double({ min, max, noNaN: true });
  const anywhere = fc.record({ lat: between(41, 44), lon: between(22, 28) });
  fc.assert(
    fc.property(anywhere, fc.subarray(IDS, { maxLength: 1 }), (place, ids) => {
      const { peak, easier } = suggestPeaks(new Set(ids), place);
      const isDue = ids.length === 0 && peak.difficulty.endsWith('hard');
      assert.equal(easier, isDue ? referenceOrder(easy, place)[0] : undefined);
    }),
    { seed: 39, numRuns: 300, examples: [[BANSKO, []]] },
  );
});
