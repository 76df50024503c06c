import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { excerptsFor, searchDiary } from '../../rules/diary_search.js';
import { LATIN_SPELLINGS } from '../../rules/folding.js';

const finds = (query, notes, peak_id = 'ruy') => searchDiary([{ peak_id, notes }], query).length === 1;
const marked = (query, notes) =>
  excerptsFor(query)(notes)
    ?.map((piece, index) => (index % 2 ? `[${piece}]` : piece))
    .join('');

test('a word is found in either script, however it is transliterated', () => {
  const pairs = [
    ['ivan', 'С Иван и децата'],
    ['ИВАН', 'with Ivan'],
    ['maria', 'с Мария'],
    ['mariya', 'с Мария'],
    ['Мария', 'with Maria'],
    ['hizha', 'Хижата беше пълна'],
    ['hija', 'Хижата беше пълна'],
    ['magla', 'Мъгла'],
    ['mugla', 'Мъгла'],
    ['sniag', 'сняг'],
    ['alex', 'с Александър'],
    ['Жоро', 'Joro'],
    ['otshelnik', 'отшелник'],
    ['cafe', 'the café'],
    ['=1+1', 'sum: =1+1'],
    ['„Иван“,', '(Иван)'],
    ['🐻', 'saw a🐻'],
  ];
  assert.deepEqual(
    pairs.filter(([query, notes]) => !finds(query, notes)),
    [],
  );
});

test('only the starts of words match, and signs are just text', () => {
  const pairs = [
    ['ivan', 'почиване на дивана'],
    ['bad', 'a bud'],
    ['.*', 'anything'],
    ['[a-z]', 'anything'],
  ];
  assert.deepEqual(
    pairs.filter(([query, notes]) => finds(query, notes)),
    [],
  );
});

test('every word must be in the notes or name the peak', () => {
  const asked = (query) => finds(query, 'Fog\nwith Ivan', 'botev');
  const hits = ['ботев', 'вр. Ботев иван', 'Mt Botev', 'stara planina', 'Юмрукчал', 'ivan fog', '  '];
  assert.deepEqual([...hits, 'musala ivan', 'botev maria', 'ivan group'].filter(asked), hits);
});

test('a Cyrillic word is found at every letter of any of its Latin spellings, and finds them', () => {
  const letters = Object.entries(LATIN_SPELLINGS).flatMap(([cyrillic, latins]) => latins.map((l) => [cyrillic, l]));
  const syllable = fc.tuple(fc.constantFrom(...letters), fc.constantFrom(['о', 'o'], ['е', 'e']));
  fc.assert(
    fc.property(fc.array(syllable, { minLength: 1, maxLength: 4 }), (syllables) => {
      const [cyrillic, latin] = [0, 1].map((script) =>
        syllables
          .flat()
          .map((pair) => pair[script])
          .join(''),
      );
      assert.ok(marked(cyrillic, latin), `${cyrillic} in ${latin}`);
      for (let length = 1; length <= latin.length; length++)
        assert.ok(marked(latin.slice(0, length), cyrillic), `${latin.slice(0, length)} in ${cyrillic}`);
    }),
    { seed: 39, numRuns: 150 },
  );
});

test('any text finds itself', () => {
  const texts = fc.oneof(fc.string({ unit: 'grapheme' }), fc.string({ unit: fc.constantFrom(...'shtziaцИя \\]^-İ') }));
  fc.assert(
    fc.property(texts, (text) => finds(text, `Before ${text} after`)),
    { seed: 39, numRuns: 400 },
  );
});

test('the excerpt is the line with most of the words, and marks each', () => {
  assert.equal(marked('ivan maria', 'Иван закъсня\r\nНа върха с Иван и Мария\nДъжд'), 'На върха с [Иван] и [Мария]');
  assert.equal(marked('musala', 'Fog'), undefined);
  assert.equal(marked('', 'Fog'), undefined);
});

test('a long line is cut around the match, between words and never inside a character', () => {
  const filler = 'over the ridge '.repeat(20);
  assert.match(marked('ivan', `${filler}Иван ${filler}`), /^…(\w+ ){3,6}\[Иван\]( \w+)+…$/);
  const bears = '🐻'.repeat(200);
  assert.ok(marked('ivan', `${bears}.Иван${bears}`).isWellFormed());
});
