import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { fitCamera, keepOnBundledMap, RELIEF_CORNERS, screenPoint } from '../../rules/map/camera.js';
import { findPeak, PEAKS } from '../../rules/catalogue.js';
import { compassPoint, distanceKm, summitAt } from '../../rules/distance.js';
import { placeLabels } from '../../rules/map/labels.js';
import { peaksUnderTap } from '../../rules/map/taps.js';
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

test('a summit is offered within 500 m, and only to a fix that sure', () => {
  const musala = findPeak('musala');
  const north = (metres, accuracy = 10) => summitAt({ lat: musala.lat + metres / 111195, lon: musala.lon, accuracy });
  assert.deepEqual([north(490), north(510), north(0, 3000)], [musala, undefined, undefined]);
});

test('a fitted camera shows every place inside the margins', () => {
  fc.assert(
    fc.property(fc.subarray(PEAKS, { minLength: 1 }), anySize, (peaks, size) => {
      const camera = fitCamera(peaks, size, { top: 70, right: 40, bottom: 30, left: 20 });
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

test('a tap on a pile names every peak in it, and up close only one', () => {
  const strazha = findPeak('strazha');
  const under = (zoom) => peaksUnderTap(PEAKS, strazha, zoom).map(({ id }) => id);
  assert.deepEqual(under(6.3).slice(0, 2), ['strazha', 'lyubash']);
  assert.deepEqual(under(11), ['strazha']);
  assert.deepEqual(peaksUnderTap(PEAKS, { lat: 43.5, lon: 27 }, 7), []);
});

test('names cover no marker, no control and no other name, and close up every peak in view has one', () => {
  const places = PEAKS.map(({ lat, lon, name_bg }) => ({
    lat,
    lon,
    text: name_bg.replace(' ', '\n'),
    radius: 12,
    isMarker: true,
  }));
  const apart = (a, b) =>
    a.x + a.width <= b.x || b.x + b.width <= a.x || a.y + a.height <= b.y || b.y + b.height <= a.y;
  fc.assert(
    fc.property(anyPeak, between(6, 13), anySize, (centre, zoom, size) => {
      const camera = { ...centre, zoom };
      const boxOf = (place, { left, top, width, height }) => {
        const { x, y } = screenPoint(place, camera, size);
        return { x: x + left, y: y + top, width, height };
      };
      const control = { left: 0, top: 0, width: size.width, height: 50 };
      const labels = placeLabels(places, camera, size, [control]);
      assert.ok(labels.every(({ text, box }) => box.height === (text.includes('\n') ? 30 : 15)));
      const names = labels.map((label) => boxOf(label, label.box));
      const markers = places.map((place) => boxOf(place, { left: -12, top: -12, width: 24, height: 24 }));
      for (const name of names)
        assert.ok(
          [...names, ...markers, { x: 0, y: 0, ...control }].every((other) => other === name || apart(name, other)),
        );
      assert.ok(zoom < 11 || labels.some(({ lat }) => lat === centre.lat));
    }),
    SEEDED,
  );
});
