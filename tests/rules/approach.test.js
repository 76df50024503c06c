import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { describeApproach } from '../../rules/approach.js';
import { findPeak, PEAKS } from '../../rules/catalogue.js';
import { compassPoint, distanceKm } from '../../rules/distance.js';
import { spotNear } from '../support/places.js';
import { referenceBearing, referenceKm } from '../support/reference_distance.js';

const NOW = Date.UTC(2026, 7, 1, 10);
const MINUTE = 60000;

const approachFrom = (peakId, metres, { side, accuracy = 10, age = 0 } = {}) =>
  describeApproach({ ...spotNear(peakId, metres, side), accuracy, at: NOW - age }, NOW);

test('the approach begins at 1 km, the offer at 500 m and the top at 100 m', () => {
  const stages = [1001, 999, 501, 499, 101, 99, 0].map((metres) => {
    const approach = approachFrom('vihren', metres);
    return approach && [approach.offersLog, approach.isAtTop];
  });
  const [near, offered, atTop] = [
    [false, false],
    [true, false],
    [true, true],
  ];
  assert.deepEqual(stages, [null, near, near, offered, offered, atTop, atTop]);
});

test('a fix of unknown accuracy never puts the hiker on the top, and a very rough one says nothing', () => {
  assert.equal(approachFrom('vihren', 5, { accuracy: null }).isAtTop, false);
  assert.equal(approachFrom('vihren', 5, { accuracy: 501 }), null);
  assert.equal(describeApproach(null, NOW), null);
});

test('as a fix ages it loses the top, then the offer, and after an hour says nothing', () => {
  const stages = [0.9, 1.1, 5.1, 61].map((minutes) => {
    const approach = approachFrom('botev', 40, { age: minutes * MINUTE });
    return approach && [approach.isAtTop, approach.offersLog];
  });
  assert.deepEqual(stages, [[true, true], [false, true], [false, false], null]);
});

test('from any spot near any summit, nothing is claimed that the fix cannot bear', () => {
  const fixes = fc.record({
    peak: fc.constantFrom(...PEAKS),
    metres: fc.oneof(fc.integer({ min: 0, max: 150 }), fc.integer({ min: 0, max: 999 })).map((whole) => whole + 0.5),
    side: fc.integer({ min: 0, max: 359 }),
    accuracy: fc.oneof(fc.nat(60), fc.nat(500)),
    age: fc.nat(2 * MINUTE),
  });
  fc.assert(
    fc.property(fixes, ({ peak, metres, ...fix }) => {
      const approach = approachFrom(peak.id, metres, fix);
      const isOpen = !['tichak', 'golyam-perelik'].includes(peak.id);
      assert.equal(approach.peak, peak);
      assert.ok(Math.abs(approach.metres - metres) < 0.01);
      assert.equal(approach.isAtTop, isOpen && metres < 100 && fix.accuracy <= 50 && fix.age <= MINUTE);
      assert.equal(approach.direction !== null, isOpen && metres > fix.accuracy && metres > 20);
      if (!approach.direction) return;
      const expected = referenceBearing(spotNear(peak.id, metres, fix.side), peak);
      assert.ok(Math.abs(((approach.direction.degrees - expected + 540) % 360) - 180) < 0.01);
    }),
    { seed: 39, numRuns: 1000 },
  );
});

test('no spot is within 1 km of two summits', () => {
  for (const peak of PEAKS) assert.equal(PEAKS.filter((other) => referenceKm(peak, other) <= 2).length, 1, peak.id);
});

test('a list gives a direction exactly when its distance does not read 0.0', () => {
  for (const metres of [0, 10, 49, 51, 100]) {
    const [from, to] = [spotNear('ruy', metres), findPeak('ruy')];
    assert.equal(compassPoint(from, to), distanceKm(from, to).toFixed(1) === '0.0' ? null : 'n');
  }
});
