import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { findPeak, PEAKS } from '../../rules/catalogue.js';
import { project, screenPoint, unproject } from '../../rules/map/camera.js';
import { gapTo } from '../../rules/map/labels.js';
import { NOTE_HEIGHT } from '../../rules/map/layout.js';
import { MARKER_RADII, MOST_MARKERS } from '../../rules/map/markers.js';
import { startPlacesOf } from '../../rules/map/places.js';
import { peaksUnderTap } from '../../rules/map/taps.js';
import { headlessMap } from '../support/headless_map.js';
import { spotNear } from '../support/places.js';
import { SOFIA } from '../support/samples.js';

const SEEDED = { seed: 39, numRuns: 200 };
const PHONES = [
  { width: 320, height: 512, language: 'bg' },
  { width: 390, height: 744, language: 'en' },
];
const anyPhone = fc.constantFrom(...PHONES);
const anyPeak = fc.constantFrom(...PEAKS);
const anyZoom = fc.integer({ min: 55, max: 150 }).map((tenths) => tenths / 10);
const ids = (items) => items.map(({ id }) => id);

function drawn(tab) {
  const pointOf = (place) => screenPoint(place, tab.state().camera, tab.size());
  const { markers, names, ...rest } = tab.scene();
  const withBox = (name) => ({
    ...name,
    box: { ...name.box, left: name.box.left + pointOf(name).x, top: name.box.top + pointOf(name).y },
  });
  return {
    ...rest,
    markers: markers.map((marker) => ({ ...marker, ...pointOf(marker), radius: MARKER_RADII[marker.art] })),
    names: names.map(withBox),
  };
}

test('every marker and every part of every name, tapped at five zooms, gives its own peak or a choice', () => {
  let namesTapped = 0;
  for (const phone of PHONES) {
    const tab = headlessMap(phone);
    for (const [peak, zoom] of PEAKS.flatMap((each) => [6, 7.5, 8.9, 11, 13].map((level) => [each, level]))) {
      tab.panTo(peak, zoom);
      const scene = tab.scene();
      for (const marker of scene.markers) assert.ok(ids(peaksUnderTap(scene, marker)).includes(marker.peakIds[0]));
      for (const { box, peakIds, ...name } of scene.names.filter((each) => each.peakIds)) {
        const { x, y } = project(name, zoom);
        for (const share of [0.02, 0.5, 0.98]) {
          const finger = unproject({ x: x + box.left + box.width * share, y: y + box.top + box.height * share }, zoom);
          assert.deepEqual(ids(peaksUnderTap(scene, finger)), peakIds);
        }
        namesTapped += 1;
      }
    }
  }
  assert.ok(namesTapped > 2000);
});

test('a name covers no marker, chip or other name, and is nearer to its own marker than to another', () => {
  const apart = (a, b) =>
    a.left + a.width <= b.left || b.left + b.width <= a.left || a.top + a.height <= b.top || b.top + b.height <= a.top;
  fc.assert(
    fc.property(anyPhone, anyPeak, anyPeak, anyZoom, (phone, selected, centre, zoom) => {
      const tab = headlessMap(phone);
      tab.map.select(selected);
      tab.panTo(centre, zoom);
      const { markers, names } = drawn(tab);
      assert.ok(markers.length <= MOST_MARKERS);
      for (const name of names) {
        assert.ok(apart(name.box, { left: 0, top: 0, width: phone.width, height: 50 }));
        assert.ok(names.every((other) => other === name || apart(name.box, other.box)));
        const [nearest] = markers
          .map((marker) => ({ id: marker.id, gap: gapTo(name.box, marker) - marker.radius }))
          .sort((a, b) => a.gap - b.gap);
        assert.ok(nearest.gap > -0.01 && (!name.isMarker || nearest.id === name.id), name.text);
      }
    }),
    SEEDED,
  );
});

test('a selected peak is named and clear of the chips, with rings and a dotted line from each start in view', () => {
  for (const [phone, peak] of PHONES.flatMap((each) => PEAKS.map((one) => [each, one]))) {
    const tab = headlessMap(phone);
    tab.map.measure({ chipsHeight: 88 });
    tab.map.select(peak);
    const { markers, names, rings, lines } = drawn(tab);
    const starts = startPlacesOf(peak);
    const peakAndStarts = markers.filter(({ peakIds }) => peakIds.includes(peak.id));
    assert.deepEqual(ids(peakAndStarts).sort(), ids([peak, ...starts]).sort());
    assert.ok(
      peakAndStarts.every(({ x, y, radius }) => y - radius > 94 && y < tab.size().height && x > 0 && x < phone.width),
    );
    assert.ok(ids(names).includes(peak.id), peak.id);
    assert.deepEqual([rings.length > 0, lines.length], [true, starts.length]);
  }
});

test('a settlement that is only on the way to a start says so', () => {
  const tab = headlessMap();
  tab.map.select(findPeak('botev'));
  assert.ok(tab.scene().names.some(({ text }) => text === 'via Kalofer'));
});

test('Sofia is named whenever the middle of the map is near it', async () => {
  for (const phone of PHONES) {
    const tab = headlessMap(phone);
    const isNamed = () => tab.scene().names.some(({ text }) => /^(Sofia|София)$/.test(text));
    await tab.watchPosition();
    tab.standAt(SOFIA);
    assert.ok(isNamed());
    tab.map.fit();
    assert.ok(isNamed());
    for (let zoom = 5; zoom <= 15; zoom += 0.25) {
      tab.panTo(SOFIA, zoom);
      assert.ok(isNamed(), `at zoom ${zoom}`);
    }
  }
});

test('starts and villages appear close in, and unclimbed markers lie above climbed ones', () => {
  const tab = headlessMap({ climbed: ['musala', 'kitka'] });
  const kinds = () => tab.scene().markers.map(({ art }) => art);
  assert.deepEqual(kinds(), ['climbed', 'climbed', ...Array(37).fill('unclimbed')]);
  tab.panTo(findPeak('lyubash'), 11);
  assert.ok(tab.scene().names.some(({ text, kind }) => text === 'Rebro' && kind === 'start'));
  tab.panTo(findPeak('ogreyak'), 10.5);
  assert.ok(tab.scene().names.some(({ text, kind }) => text === 'Brestovo' && kind === 'town'));
});

test('on the way up, the hiker never hides the peak’s marker or its name', async () => {
  for (const phone of PHONES) {
    const tab = headlessMap(phone);
    await tab.watchPosition();
    for (const degrees of [0, 90, 180, 225]) {
      tab.standAt(spotNear('vihren', 2000, degrees));
      await tab.map.locate();
      for (const metres of [2000, 1000, 500, 250, 100, 40, 0]) {
        tab.standAt(spotNear('vihren', metres, degrees));
        const { markers, names } = drawn(tab);
        const [me, peak] = ['me', 'vihren'].map((id) => markers.find((marker) => marker.id === id));
        assert.ok(markers.indexOf(me) < markers.indexOf(peak) || Math.hypot(me.x - peak.x, me.y - peak.y) >= 14);
        assert.ok(peak.y - peak.radius > 50 + NOTE_HEIGHT);
        assert.ok(ids(names).includes('vihren'), `${metres} m at ${degrees}°`);
      }
    }
  }
});
