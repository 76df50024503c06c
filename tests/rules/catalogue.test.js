import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ACHIEVEMENTS } from '../../rules/achievements.js';
import { DIFFICULTIES, PEAKS, RANGES, restrictionOf } from '../../rules/catalogue.js';
import { peaksOfRange } from '../../rules/progress.js';
import { START_PLACES, startsOf } from '../../rules/starts.js';

const distinct = (field) => new Set(PEAKS.map((peak) => peak[field])).size;

test('39 peaks, numbered from the highest, fill 6 ranges and 13 achievements', () => {
  assert.deepEqual([distinct('id'), RANGES.length, ACHIEVEMENTS.length], [39, 6, 13]);
  PEAKS.forEach((peak, index) => {
    assert.equal(peak.number, index + 1);
    assert.ok(index === 0 || PEAKS[index - 1].elevation_m > peak.elevation_m);
  });
  for (const range of RANGES)
    assert.deepEqual(
      peaksOfRange(range.id).map(({ id }) => id),
      range.peak_ids,
    );
  assert.deepEqual(new Set(PEAKS.map((peak) => peak.difficulty)), new Set(DIFFICULTIES));
});

test('each peak has a description and a difficulty note of its own, in each language', () => {
  for (const field of ['description_en', 'description_bg', 'difficulty_note_en', 'difficulty_note_bg']) {
    assert.equal(distinct(field), 39, field);
  }
});

test('each field is in its own script, and exists in both languages or in neither', () => {
  for (const record of [...PEAKS, ...RANGES, ...ACHIEVEMENTS, ...PEAKS.flatMap(startsOf), ...START_PLACES]) {
    for (const field of Object.keys(record).filter((name) => name.endsWith('_en'))) {
      const [english, bulgarian] = [record[field], record[field.replace(/en$/, 'bg')]];
      assert.equal(!english, !bulgarian);
      assert.doesNotMatch(english ?? '', /[а-я]/i);
      assert.doesNotMatch(bulgarian ?? '', /[a-z]/i);
    }
  }
});

test('the 2 closed summits and the 13 on a border carry a caution', () => {
  assert.deepEqual(
    PEAKS.filter((peak) => peak.summit_closed && peak.access_en).map(({ id }) => id),
    ['golyam-perelik', 'tichak'],
  );
  const onBorder = PEAKS.filter((peak) => restrictionOf(peak) === 'border');
  assert.equal(onBorder.length, 13);
  for (const peak of onBorder) assert.match(peak.access_en, /Border Police/);
  for (const peak of PEAKS) assert.equal(restrictionOf(peak) === null, peak.access_en === null, peak.id);
});
