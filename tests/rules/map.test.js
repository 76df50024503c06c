import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { fitCamera, keepOnBundledMap, pointsBetween, RELIEF_CORNERS, screenPoint } from '../../rules/map/camera.js';
import { PEAKS } from '../../rules/catalogue.js';
import { compassPoint, distanceKm } from '../../rules/distance.js';
import { searchPlaces } from '../../rules/map/places.js';
import { ringsRound, scaleBar } from '../../rules/map/scale.js';
import { spotNear } from '../support/places.js';
import { referenceBearing, referenceKm } from '../support/reference_distance.js';

const SEEDED = { seed: 39, numRuns: 300 };
const between = (min, max) => fc.integer({ min: min * 1e5, max: max * 1e5 }).map((value) => value / 1e5);
const anywhere = fc.record({ lat: between(-80, 80), lon: between(-180, 180) });
const anyPeak = fc.constantFrom(...PEAKS);
const anySize = fc.record({ width: between(320, 520), height: between(200, 900) });

test('distances and directions agree with an independent library, from anywhere on Earth', () => {
  fc.assert(
    fc.property(anywhere, anyPeak, (from, peak) => {
      assert.ok(Math.abs(distanceKm(from, peak) - referenceKm(from, peak)) < 1e-6);
      assert.equal(
        compassPoint(from, peak),
        'n ne e se s sw w nw n'.split(' ')[Math.round(referenceBearing(from, peak) / 45)],
      );
    }),
    SEEDED,
  );
});

test('a fitted camera shows every place inside the margins', () => {
  fc.assert(
    fc.property(fc.subarray(PEAKS, { minLength: 1 }), anySize, (peaks, size) => {
      const camera = fitCamera(peaks, size, { top: 70, right: 40, bottom: 30, left: 20 }, 11);
      for (const { x, y } of peaks.map((peak) => screenPoint(peak, camera, size))) {
        assert.ok(x > 19.9 && x < size.width - 39.9 && y > 69.9 && y < size.height - 29.9);
      }
    }),
    SEEDED,
  );
});

test('the bundled map always fills the view', () => {
  fc.assert(
    fc.property(anywhere, between(0, 20), anySize, (place, zoom, size) => {
      const camera = keepOnBundledMap({ ...place, zoom }, size);
      const [first, last] = RELIEF_CORNERS.map((corner) => screenPoint(corner, camera, size));
      assert.ok(first.x < 0.1 && first.y < 0.1 && last.x > size.width - 0.1 && last.y > size.height - 0.1);
    }),
    SEEDED,
  );
});

test('the scale bar and the rings are as long as they say, by an independent library', () => {
  fc.assert(
    fc.property(anyPeak, between(6, 20), between(0, 360), (peak, zoom, degrees) => {
      const drawn = (metres, towards) => pointsBetween(peak, spotNear(peak.id, metres, towards), zoom);
      const { metres, width } = scaleBar({ ...peak, zoom });
      assert.ok(width > 30 && width <= 84 && Math.abs(drawn(metres, 90) - width) < 0.5);
      for (const ring of ringsRound(peak, zoom))
        assert.ok(Math.abs(drawn(ring.metres, degrees) / ring.radius - 1) < 0.005);
      assert.ok(zoom < 9 || ringsRound(peak, zoom).length > 0);
    }),
    SEEDED,
  );
});

test('towns, villages and huts are found as people type them, each once', () => {
  const found = (text) => searchPlaces(text).map(({ name_en }) => name_en);
  const firsts = [' БАНСКО ', 'sofiya', 'гр. Трън', 'с. Ребро', 'tarnovo', 'алеко', 'Pernik'].map(
    (text) => found(text)[0],
  );
  assert.deepEqual(firsts, ['Bansko', 'Sofia', 'Tran', 'Rebro', 'Veliko Tarnovo', 'Aleko hut', 'Pernik']);
  assert.deepEqual([found('Калофер'), found('lomnitsa')], [['Kalofer'], ['Lomnitsa', 'Lomnitsa']]);
  assert.deepEqual([found('?!'), found('x'.repeat(100000)), found('')[0]], [[], [], 'Sofia']);
});
