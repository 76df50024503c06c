import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findPeak, PEAKS } from '../../rules/catalogue.js';
import { nearestVillageOf, START_PLACES, startsOf } from '../../rules/starts.js';
import { directionsCaveat, siteOf, startFigures } from '../../state/core/start_wording.js';
import { createWording } from '../../state/core/wording.js';
import { referenceKm } from '../support/reference_distance.js';

const [en, bg] = ['en', 'bg'].map(createWording);
const startOf = (peakId, index = 0) => startsOf(findPeak(peakId))[index];
const figuresOf = (start, wording) => startFigures(start, wording).map(([, words]) => words);

test('32 peaks have a start, and each of the others only a nearest village', () => {
  assert.equal(PEAKS.filter((peak) => startsOf(peak).length > 0).length, 32);
  for (const peak of PEAKS) assert.equal(Boolean(nearestVillageOf(peak)), startsOf(peak).length === 0, peak.id);
});

test('every place lies within a day’s walk of the peaks that it serves', () => {
  assert.equal(new Set(START_PLACES.map(({ id }) => id)).size, START_PLACES.length);
  for (const place of START_PLACES) {
    assert.ok(place.peak_ids.length > 0, place.id);
    for (const id of place.peak_ids) assert.ok(referenceKm(place, findPeak(id)) < 13, `${place.id} for ${id}`);
  }
  for (const start of PEAKS.flatMap(startsOf)) assert.equal(start.place?.id, start.place_id);
});

test('every start has a source, and every length and time says how much of the walk it covers', () => {
  for (const start of PEAKS.flatMap(startsOf)) {
    assert.match(siteOf(start.source), /^[a-z0-9.-]+\.[a-z]+$/);
    const { length, time } = Object.fromEntries(startFigures(start, en));
    for (const words of [length, time].filter(Boolean))
      assert.match(words, /\d \w+ (one way|up|there and back|for the loop)$/);
    assert.doesNotMatch([...figuresOf(start, bg), directionsCaveat(start, bg)].join(), /[a-z]/i);
  }
});

test('figures are written in the hiker’s language, and unknown ones are left out', () => {
  assert.deepEqual(figuresOf(startOf('vihren'), en), ['3.3 km one way', '946 m of ascent', '3–4 h up', 'Waymarked']);
  assert.deepEqual(figuresOf(startOf('ruen'), bg), ['3,5–4 ч нагоре', 'С маркировка']);
  assert.deepEqual(figuresOf(startOf('golyam-perelik'), en), ['45 min up']);
  assert.equal(figuresOf(startOf('tumba', 1), en).at(-1), '4 h 40 min there and back');
  assert.deepEqual(figuresOf(startOf('konski-vrah'), en), []);
});

test('directions say where they lead, unless that is the start itself', () => {
  const caveat = (peakId) => directionsCaveat(startOf(peakId), en);
  assert.deepEqual([caveat('vihren'), caveat('musala')], [null, null]);
  assert.match(caveat('lyubash'), /village centre of Rebro/);
  assert.match(caveat('vetrushka'), /town centre of Pernik/);
  assert.match(caveat('botev'), /only to the centre of Kalofer, on the way/);
  assert.match(caveat('dupevitsa'), /no position/);
});

test('no text denies a start or waymarks that the starts give', () => {
  for (const peak of PEAKS.filter((each) => startsOf(each).length > 0)) {
    const text = `${peak.description_en} ${peak.difficulty_note_en}`;
    const waymarks = startsOf(peak).map((start) => start.waymarks);
    assert.doesNotMatch(text, /no (route|start)/i, peak.id);
    if (waymarks[0] === 'marked') assert.doesNotMatch(text, /unmarked|no (marked|waymarks)/i, peak.id);
    if (waymarks[0] === 'unmarked') assert.match(text, /unmarked/i, peak.id);
  }
});

test('a peak whose usual start has no trusted time is given none in its texts', () => {
  for (const peak of ['botev', 'tichak', 'dupevitsa'].map(findPeak)) {
    assert.doesNotMatch(peak.description_en + peak.difficulty_note_en, /hour/);
    assert.doesNotMatch(peak.description_bg + peak.difficulty_note_bg, /час/);
  }
});
