import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { timestamp } from '../../rules/days.js';
import { climbKind } from '../../rules/records/climb_kind.js';
import { changeStamp, correcting } from '../../rules/records/stamps.js';
import { climbBody } from '../support/samples.js';

const SEEDED = { seed: 39, numRuns: 300 };
const START = Date.parse(climbBody().updated_at);
const { merge, edit, saysTheSame } = climbKind;

const change = fc.record(
  { notes: fc.constantFrom('', 'Wind', 'Sun', 'Мъгла'), climbed_on: fc.constantFrom('2001-01-01', '2002-02-02') },
  { requiredKeys: [] },
);
const edits = fc.array(fc.tuple(change, fc.integer({ min: 1, max: 20 })), { maxLength: 4 });

/** One phone's copy after its own edits. Each phone has its own milliseconds, as ties are left to the server. */
function copyAfter(list, phone) {
  let now = START + phone;
  return list.reduce(
    (record, [changes, wait]) => edit(record, { changes, stamp: timestamp((now += wait * 10)) }),
    climbBody(),
  );
}

const textsOf = ({ notes, rival_notes = [] }) => [notes, ...rival_notes.map(({ text }) => text)].filter(Boolean);
const contentOf = (record) => [record.climbed_on, record.updated_at, textsOf(record)];

test('copies merge to the same climb in any order, and merging again changes nothing', () => {
  fc.assert(
    fc.property(edits, edits, edits, (...lists) => {
      const [a, b, c] = lists.map(copyAfter);
      const merged = merge(merge(a, b), c);
      assert.deepEqual(contentOf(merge(c, merge(b, a))), contentOf(merged));
      assert.deepEqual(contentOf(merge(merge(c, a), b)), contentOf(merged));
      for (const copy of [a, b, c, merged]) assert.ok(saysTheSame(merge(merged, copy), merged));
    }),
    SEEDED,
  );
});

test('every text that a phone wrote last survives a merge, once', () => {
  fc.assert(
    fc.property(edits, edits, (...lists) => {
      const copies = lists.map(copyAfter);
      const written = copies.filter((copy) => copy.notes_version).flatMap(textsOf);
      const kept = textsOf(merge(...copies)).filter((text) => text !== climbBody().notes);
      assert.deepEqual(kept.sort(), [...new Set(written)].sort());
    }),
    SEEDED,
  );
});

test('a climb that is rewritten for ever stays small, and shows no rival', () => {
  let kept = climbBody();
  for (let count = 0; count < 1000; count++)
    kept = merge(kept, edit(kept, { changes: { notes: `${count}` }, stamp: changeStamp(START, kept) }));
  assert.deepEqual([textsOf(kept), JSON.stringify(kept).length < 3000], [['999'], true]);
});

test('a corrected stamp is after the version that it changed, and otherwise not in the future', () => {
  const time = fc.integer({ min: -1e11, max: 1e11 }).map((distance) => START + distance);
  const lately = fc.integer({ min: -1e8, max: 1e7 }).map((distance) => START + distance);
  fc.assert(
    fc.property(lately, time, time, (before, at, clock) => {
      const after = timestamp(before);
      const correct = correcting({ after, at, offset: 0 }, { now: START, offset: START - clock });
      const stamp = Date.parse(correct(changeStamp(at, { updated_at: after })));
      assert.ok(stamp > before && stamp <= Math.max(START, before + 1));
      assert.equal(correct(after), after);
    }),
    SEEDED,
  );
});
