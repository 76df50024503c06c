import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import {
  changeForm,
  climbOf,
  draftAfterUndo,
  draftOf,
  editForm,
  editOf,
  moveForm,
  newForm,
  rivalsOf,
  settleRival,
  typedInto,
} from '../../rules/climb_form.js';
import { waitingDrafts } from '../../rules/drafts.js';

const TODAY = { climbed_on: '2026-08-20', date_precision: 'day' };
const IN_1998 = { climbed_on: '1998-01-01', date_precision: 'year' };
const IN_MAY = { climbed_on: '2005-05-24', date_precision: 'day' };
const ROW = { id: 'c', peak_id: 'ruy', climbed_on: '2020-02-02', notes: 'Old', deleted: false };

const diaryWith = ({ drafts = {}, row }) => ({
  drafts: new Map(Object.entries(drafts)),
  rows: new Map(row ? [[row.id, row]] : []),
});
const open = (diary, peakId, options) => newForm(diary, { id: 'new', peakId, date: TODAY, ...options });
const move = (form, diary, peakId) => moveForm(form, diary, { id: 'moved', peakId });
const withBotevDraft = diaryWith({ drafts: { 'peak-botev': { id: 'b', changes: { ...IN_MAY, notes: 'Fog' } } } });

test('an untouched form leaves no draft; notes, a date or a change of peak each leave one', () => {
  const diary = diaryWith({});
  const form = move(open(diary), diary, 'ruy');
  assert.equal(draftOf(form, diary), null);
  assert.equal(draftOf(changeForm(form, diary, { notes: ' \n' }), diary), null);
  assert.deepEqual(draftOf(changeForm(form, diary, { notes: 'Wind' }), diary).changes, { ...TODAY, notes: 'Wind' });
  assert.deepEqual(draftOf(changeForm(form, diary, IN_1998), diary).changes, { ...IN_1998, notes: '' });
  assert.deepEqual(draftOf(move(form, diary, 'viden'), diary).changes, {});
});

test('a change of peak moves only what was just typed', () => {
  const diary = withBotevDraft;
  const botev = open(diary, 'botev');
  const shown = (form) => climbOf(move(form, diary, 'musala'), diary);
  assert.deepEqual(shown(botev), { id: 'moved', peak_id: 'musala', ...TODAY, notes: '' });
  const typed = changeForm(botev, diary, { notes: 'Fog\nSunrise', ...IN_1998 });
  assert.deepEqual(shown(typed), { id: 'moved', peak_id: 'musala', ...IN_1998, notes: 'Sunrise' });
});

test('what is typed joins the next peak’s draft, and leaves it again', () => {
  const diary = withBotevDraft;
  const botev = move(changeForm(open(diary, 'ruy'), diary, { notes: 'Sunrise' }), diary, 'botev');
  assert.deepEqual(climbOf(botev, diary), { id: 'b', peak_id: 'botev', ...IN_MAY, notes: 'Fog\n\nSunrise' });
  assert.equal(climbOf(move(botev, diary, 'ruy'), diary).notes, 'Sunrise');
});

test('words typed anywhere in a draft are told from the draft’s own', () => {
  const words = (...choice) => fc.array(fc.constantFrom(...choice), { minLength: 1, maxLength: 6 });
  const property = fc.property(words('fog', 'мъгла', 'on'), words('sun', 'one', 'f'), fc.nat(6), (old, typed, at) => {
    const after = [...old.slice(0, at), ...typed, ...old.slice(at)].join(' ');
    // "on" followed by "e" is also the word "one".
    fc.pre(at >= old.length || !after.startsWith(old.join(' ')));
    assert.equal(typedInto(old.join(' '), after), typed.join(' '));
  });
  fc.assert(property, { seed: 5, numRuns: 500 });
  assert.equal(typedInto('Botev in fog', 'Bright day'), 'Bright day');
  assert.equal(typedInto('Botev in fog', 'Botev in f'), '');
});

test('a carried date yields to a draft’s own, also to one from before dates had a precision', () => {
  const old = diaryWith({ drafts: { 'peak-botev': { changes: { climbed_on: IN_MAY.climbed_on, notes: 'Fog' } } } });
  for (const diary of [withBotevDraft, old]) {
    const dateAt = (peakId) => {
      const { climbed_on, date_precision } = climbOf(move(open(diary, null, { date: IN_1998 }), diary, peakId), diary);
      return { climbed_on, date_precision };
    };
    assert.deepEqual([dateAt('botev'), dateAt('ruy')], [IN_MAY, IN_1998]);
  }
});

test('on a summit the climb is today’s, and an older draft keeps its place', () => {
  const form = changeForm(open(withBotevDraft, 'botev', { onSummit: true }), withBotevDraft, { notes: 'Top' });
  assert.deepEqual(climbOf(form, withBotevDraft), { id: 'new', peak_id: 'botev', ...TODAY, notes: 'Top' });
  const diary = {
    ...withBotevDraft,
    drafts: new Map(withBotevDraft.drafts).set(form.name, draftOf(form, withBotevDraft, 1)),
  };
  assert.deepEqual(
    waitingDrafts(diary).map(({ peakId, draft }) => [peakId, draft.changes.notes]),
    [
      ['botev', 'Top'],
      ['botev', 'Fog'],
    ],
  );
  assert.equal(climbOf(open(diary, 'botev', { onSummit: true }), diary).notes, 'Top');
});

test('a draft that was saved just before a kill is not offered again', () => {
  const drafts = { 'peak-ruy': { id: 'c', changes: { notes: 'Old' } }, 'climb-c': { changes: { notes: 'Old ' } } };
  assert.deepEqual(waitingDrafts(diaryWith({ drafts, row: ROW })), []);
});

test('untouched fields follow a pull, and an edit holds only the touched ones', () => {
  const before = diaryWith({ row: ROW });
  const pulled = diaryWith({ row: { ...ROW, ...IN_1998, notes: 'Theirs' } });
  const form = editForm(before, 'c');
  assert.deepEqual(climbOf(form, pulled), { id: 'c', peak_id: 'ruy', ...IN_1998, notes: 'Theirs' });
  assert.deepEqual(editOf(form, pulled).changes, {});
  assert.deepEqual(editOf(changeForm(form, before, { notes: 'Old ' }), pulled).changes, {});
  assert.deepEqual(editOf(changeForm(form, before, IN_MAY), pulled).changes, IN_MAY);
  const putBack = changeForm(changeForm(form, before, IN_MAY), before, {
    climbed_on: ROW.climbed_on,
    date_precision: 'day',
  });
  assert.deepEqual(editOf(putBack, pulled).changes, {});
});

test('notes are based on the text that the hiker saw when they began to type', () => {
  const before = diaryWith({ row: ROW });
  const pulled = diaryWith({ row: { ...ROW, notes: 'Theirs' } });
  const dated = changeForm(editForm(before, 'c'), before, IN_MAY);
  const baseWhenFirstTypedIn = (diary) =>
    editOf(changeForm(changeForm(dated, diary, { notes: 'M' }), pulled, { notes: 'Mine' }), pulled).base.notes;
  assert.deepEqual([before, pulled].map(baseWhenFirstTypedIn), ['Old', 'Theirs']);
});

test('a draft of a climb that was deleted meanwhile still shows the whole climb', () => {
  const drafts = { 'climb-c': { changes: IN_MAY, base: ROW } };
  const diary = diaryWith({ drafts, row: { ...ROW, notes: '', deleted: true } });
  assert.deepEqual(climbOf(editForm(diary, 'c'), diary), { id: 'c', peak_id: 'ruy', ...IN_MAY, notes: 'Old' });
});

test('a rival is kept, joined or dropped, and joining cuts nothing', () => {
  const rival = { id: 'r', text: 'я'.repeat(2000) };
  const diary = diaryWith({ row: { ...ROW, rival_notes: [rival, { id: 's', text: 'Third' }] } });
  for (const [choice, notes] of [
    ['keep', rival.text],
    ['join', `Old\n\n${rival.text}`],
    ['drop', undefined],
  ]) {
    const form = settleRival(editForm(diary, 'c'), diary, rival, choice);
    const { changes, dismissed } = draftOf(form, diary);
    assert.deepEqual([changes.notes, dismissed, rivalsOf(form, diary).length], [notes, ['r'], 1]);
  }
});

test('keeping a rival that is the very text the edit began from is a change', () => {
  const before = diaryWith({ row: ROW });
  const rival = { id: 'r', text: 'Old' };
  const pulled = diaryWith({ row: { ...ROW, notes: 'Theirs', rival_notes: [rival] } });
  const form = settleRival(changeForm(editForm(before, 'c'), before, { notes: 'Old!' }), pulled, rival, 'keep');
  assert.deepEqual(editOf(form, pulled).changes, { notes: 'Old' });
});

test('undoing a discard brings the draft back, with whatever was typed since', () => {
  const diary = withBotevDraft;
  const before = changeForm(open(diary, 'botev'), diary, { notes: 'Fog all day' });
  const after = { ...before, found: null, touched: {} };
  const undone = (now) => draftAfterUndo({ before, after, now }, diary).changes;
  assert.deepEqual(undone(undefined), { ...IN_MAY, notes: 'Fog all day' });
  assert.deepEqual(undone({ changes: { notes: 'Oops' } }), { ...IN_MAY, notes: 'Fog all day\n\nOops' });
});
