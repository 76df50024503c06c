import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PEAKS } from '../../rules/catalogue.js';
import { listPeaks } from '../../rules/peak_filters.js';
import { searchPeaks } from '../../rules/search.js';
import { SOFIA } from '../support/samples.js';

const found = (query) => searchPeaks(query).map(({ id }) => id);
const firstHits = (queries) => queries.map((query) => found(query)[0]);

test('either script, mountains, aliases and typos', () => {
  assert.deepEqual(firstHits(['rui', 'връх Ботев', 'Рила', 'Кадийца', 'musalla']), [
    'ruy',
    'botev',
    'musala',
    'ogreyak',
    'musala',
  ]);
  assert.deepEqual(firstHits(['vihern', 'мусла', '  CHERNI   vruh ', 'Ploča', 'cherni vrah vitosha']), [
    'vihren',
    'musala',
    'cherni-vrah',
    'plocha',
    'cherni-vrah',
  ]);
});

test('both Golemi Vrah come first, and the mountain picks one', () => {
  assert.deepEqual(found('големи връх').slice(0, 2), ['golemi-vrah-erulska', 'golemi-vrah-ezdimirska']);
  assert.equal(found('големи връх ездимирска')[0], 'golemi-vrah-ezdimirska');
});

test('every peak is found first by its name, behind any word for "peak", and by its mountain', () => {
  for (const peak of PEAKS) {
    for (const word of ['', 'връх ', 'вр. ', 'вр.', 'в. ', 'Peak ', 'Mt. ', 'mount ', 'vrah ', 'vr ']) {
      for (const name of [peak.name_en, peak.name_bg])
        assert.equal(searchPeaks(word + name)[0]?.name_en, peak.name_en, word + name);
    }
    assert.deepEqual(firstHits([peak.mountain_en, peak.mountain_bg]), [peak.id, peak.id]);
    for (const alias of peak.aliases) assert.ok(found(alias).includes(peak.id), alias);
  }
});

test('blank finds all, and nonsense none', () => {
  assert.deepEqual(
    ['  ', 'qqqqq', '(*', 'x'.repeat(100000)].map((query) => found(query).length),
    [39, 0, 0, 0],
  );
});

test('filters combine, and each order is right in its language', () => {
  const list = (filters, language = 'en') =>
    listPeaks({ query: '', ...filters }, { climbed: new Set(['musala']), language, position: SOFIA }).map(
      ({ id }) => id,
    );
  assert.deepEqual(list({ range: 'rila-rhodope', difficulty: 'hard', status: 'unclimbed' }), ['gotsev-vrah']);
  assert.deepEqual(list({ region: 'Sofia Province', status: 'climbed' }), ['musala']);
  assert.deepEqual([list({ sort: 'name' }).at(-1), list({ sort: 'name' }, 'bg').at(-1)], ['vrashnik', 'chiplakbair']);
  assert.deepEqual([list({ sort: 'distance' })[0], list({ sort: 'elevation' })[0]], ['dupevitsa', 'musala']);
});
