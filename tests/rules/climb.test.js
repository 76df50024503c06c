import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { cleanNotes, dayProblem, lastAllowedDay, notesProblem } from '../../rules/climb.js';
import { dayBefore, localDay, localNoon, timestamp } from '../../rules/days.js';
import { changeStamp, supersedes } from '../../rules/records/stamps.js';
import { codeDigits, parseEmail } from '../../rules/sign_in.js';

const SEEDED = { seed: 39 };
const DAY = 86400000;
const anyDay = fc.integer({ min: -25566, max: 25000 }).map((days) => timestamp(days * DAY).slice(0, 10));

test('today is the local day', () => {
  const moment = Date.parse('2025-12-31T22:30:00.000Z');
  process.env.TZ = 'Europe/Sofia';
  assert.equal(localDay(moment), '2026-01-01');
  process.env.TZ = 'America/New_York';
  assert.equal(localDay(moment), '2025-12-31');
});

test('a day passes through the date picker unchanged, and has one day before it, in any time zone', () => {
  fc.assert(
    fc.property(anyDay, fc.constantFrom('Europe/Sofia', 'America/Sao_Paulo', 'Pacific/Auckland'), (day, zone) => {
      process.env.TZ = zone;
      assert.equal(localDay(localNoon(day)), day);
      assert.equal(Date.parse(day) - Date.parse(dayBefore(day)), DAY);
    }),
    SEEDED,
  );
});

test('days from 1900 to today are allowed', () => {
  const problems = [
    '1968-08-15',
    '1900-01-01',
    '2026-07-11',
    '1899-12-31',
    '2026-07-12',
    '2026-02-29',
    '',
    '2026-7-1',
  ].map((day) => dayProblem(day, '2026-07-11'));
  assert.deepEqual(problems, [
    null,
    null,
    null,
    'day_too_early',
    'future_day',
    'invalid_day',
    'invalid_day',
    'invalid_day',
  ]);
});

test('a climb from further east stays editable, unless the server refused it', () => {
  const stored = { climbed_on: '2026-01-01', sync_state: 'synced' };
  assert.equal(lastAllowedDay('2025-12-31', stored), '2026-01-01');
  assert.equal(lastAllowedDay('2025-12-31', { ...stored, sync_state: 'conflict' }), '2025-12-31');
});

test('notes are 2,000 code points after trimming', () => {
  assert.equal(notesProblem(`  ${'🏔'.repeat(2000)}\n`), null);
  assert.equal(notesProblem('я'.repeat(2001)), 'notes_too_long');
});

test('clean notes are well formed, and cleaning them again changes nothing', () => {
  const units = fc.constantFrom('\0', ' ', '\n', 'я', '\uD83C', '\uDFD4');
  fc.assert(
    fc.property(fc.string({ unit: units }), (text) => {
      assert.ok(cleanNotes(text).isWellFormed());
      assert.equal(cleanNotes(cleanNotes(text)), cleanNotes(text));
    }),
    SEEDED,
  );
});

test('of two rows at most one supersedes, and a change supersedes its row under any clock', () => {
  const row = fc.record({ updated_at: fc.nat(3).map(timestamp), deleted: fc.boolean() });
  fc.assert(
    fc.property(row, row, fc.nat(6), (a, b, now) => {
      assert.ok(!(supersedes(a, b) && supersedes(b, a)));
      assert.ok(supersedes({ deleted: false, updated_at: changeStamp(now, a) }, a));
    }),
    SEEDED,
  );
});

test('addresses and codes are read as people type them', () => {
  assert.equal(parseEmail(" Ana.O'Neil+39@Example.BG\n"), "ana.o'neil+39@example.bg");
  assert.equal(parseEmail('ivan@Поща.бг'), 'ivan@поща.бг');
  assert.deepEqual(['', 'ana', 'ana@bg', 'a b@example.com', 'a..b@example.com'].map(parseEmail), Array(5).fill(null));
  assert.equal(codeDigits(' 123 456\n'), '123456');
});
