import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { PEAKS, RANGES } from '../../rules/catalogue.js';
import { fold } from '../../rules/folding.js';
import { listPeaks, orderOf, whatIsFinished } from '../../rules/peak_filters.js';
import { exactPeaks, isGuess, matchPeaks, searchPeaks } from '../../rules/search.js';
import { SOFIA } from '../support/samples.js';

const found = (query) => searchPeaks(query).map(({ id }) => id);
const matches = (query) => matchPeaks(query).map(({ peak, match }) => `${peak.id} ${match}`);
const idsOf = (peaks) => peaks.map(({ id }) => id);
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

test('both scripts and the usual transliterations fold to one spelling', () => {
  const alike = [
    ['София', 'Sofia', 'SOFIYA'],
    ['Плоча', 'Ploča', 'plocha'],
    ['Кадийца', 'Kadiytsa', 'Kadiica', 'Кадийца'.normalize('NFD')],
    [' Вихрен, Пирин! ', 'Vikhren  Pirin', 'Wihren-Pirin'],
  ];
  assert.deepEqual(
    alike.map((spellings) => [...new Set(spellings.map(fold))]),
    [['sofia'], ['plocha'], ['kaditsa'], ['vihren pirin']],
  );
});

test('words said around a name leave the match exact, for every peak', () => {
  for (const peak of PEAKS) {
    const { name_en, name_bg, mountain_en, mountain_bg, elevation_m, region_bg } = peak;
    const queries = [
      `${mountain_bg} планина`,
      `${mountain_en} mountains`,
      `the ${mountain_en} Mountain`,
      `${name_bg} ${elevation_m}`,
      `вр. ${name_bg} (${mountain_bg}), ${elevation_m}м, България`,
      `${name_en} peak in ${mountain_en}, Bulgaria`,
      `${name_bg}, ${mountain_bg}, област ${region_bg}`,
    ];
    for (const query of queries) assert.deepEqual(matches(query), [`${peak.id} exact`], query);
  }
});

test('an exact lookup says what named the peak, and takes nothing less than a whole name', () => {
  const by = (text) => exactPeaks(text).map(({ peak, by }) => `${peak.id} ${by}`);
  assert.deepEqual(['Мусала, България', 'Рила', 'Юмрукчал'].flatMap(by), [
    'musala name',
    'musala mountain',
    'botev alias',
  ]);
  assert.deepEqual(
    ['', 'връх', 'Mus', '2925', 'Pernik', 'Rila-Rhodope', 'Musala 2019', 'Малка Мусала'].flatMap(by),
    [],
  );
});

test('a peak stays among the sure matches at every letter of its name', () => {
  for (const peak of PEAKS) {
    for (const name of [peak.name_en, peak.name_bg, `${peak.mountain_bg} планина`, `${peak.name_en}, Bulgaria`]) {
      for (let length = 1; length <= name.length; length++) {
        const typed = name.slice(0, length);
        assert.ok(found(typed).includes(peak.id) && !isGuess(typed), typed);
      }
    }
  }
});

test('any two neighbouring letters of a name may be swapped', () => {
  for (const peak of PEAKS) {
    for (const name of [peak.name_en, peak.name_bg]) {
      for (let at = 0; at < name.length - 1; at++) {
        const swapped = name.slice(0, at) + name[at + 1] + name[at] + name.slice(at + 2);
        if (name[at] !== ' ' && name[at + 1] !== ' ')
          assert.equal(searchPeaks(swapped)[0]?.name_en, peak.name_en, swapped);
      }
    }
  }
});

test('a letter dropped from or doubled in a longer name still finds it among the first three', () => {
  const slips = fc.record({
    peak: fc.constantFrom(...PEAKS.filter(({ name_bg }) => name_bg.length > 5)),
    field: fc.constantFrom('name_en', 'name_bg'),
    place: fc.nat(),
    times: fc.constantFrom(0, 2),
  });
  fc.assert(
    fc.property(slips, ({ peak, field, place, times }) => {
      const name = peak[field];
      const at = place % name.length;
      const typed = name.slice(0, at) + name[at].repeat(times) + name.slice(at + 1);
      assert.ok(found(typed).slice(0, 3).includes(peak.id), typed);
    }),
    { seed: 39, numRuns: 400 },
  );
});

test('a range or a province lists its peaks, in either language', () => {
  for (const language of ['en', 'bg']) {
    for (const range of RANGES)
      assert.deepEqual(found(range[`name_${language}`]), idsOf(PEAKS.filter(({ range_id }) => range_id === range.id)));
    for (const region of new Set(PEAKS.map((peak) => peak[`region_${language}`])))
      assert.deepEqual(found(region), idsOf(PEAKS.filter((peak) => peak[`region_${language}`] === region)));
  }
  assert.deepEqual(found('област Перник'), found('pernik'));
  assert.deepEqual(matches('Burgas'), ['golyamo-gradishte area']);
});

test('a summit outside the 39, a typo or an unknown word gives only guesses', () => {
  for (const query of ['Kom', 'Shipka', 'Btoev', 'Малка Мусала', 'Голям Купен', 'musala hike with kids'])
    assert.deepEqual([...new Set(matchPeaks(query).map(({ match }) => match))], ['guess'], query);
  assert.deepEqual(['Mus', 'Kraishte', 'Musala 2019', 'Everest', ''].filter(isGuess), []);
});

test('any text is searched without a crash, and lists no peak twice', () => {
  const texts = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: fc.constantFrom(...'ab cвръх.-(\\2') }));
  fc.assert(
    fc.property(texts, (text) => new Set(found(text)).size === found(text).length),
    { seed: 39, numRuns: 200 },
  );
});

test('the order is named for what it is, and a search can still be sorted by elevation', () => {
  const order = (query, sort, mayLocate) => orderOf({ query, sort }, mayLocate);
  assert.deepEqual(
    [order(' ', 'match'), order('v', 'match'), order('v', 'distance', false), order('v', 'distance', true)],
    ['elevation', 'match', 'match', 'distance'],
  );
  const first = (sort) => listPeaks({ query: 'ru', sort }, { climbed: new Set() }).map(({ id }) => id);
  assert.deepEqual(first('match').slice(0, 2), ['ruen', 'ruy']);
  assert.deepEqual(idsOf(listPeaks({ query: 'ko', sort: 'elevation' }, { climbed: new Set() })), [
    'viden',
    'beli-kamak',
    'konski-vrah',
  ]);
});

test('an empty list is put down to a finished range only when the range is finished', () => {
  const finished = (filters, ids) => whatIsFinished({ query: '', status: 'unclimbed', ...filters }, new Set(ids));
  const range = 'sakar-strandzha';
  assert.deepEqual(
    [
      finished({ range }, ['vishegrad', 'golyamo-gradishte']),
      finished({ range, region: 'Haskovo' }, ['vishegrad']),
      finished({}, idsOf(PEAKS)),
      finished({ range, query: 'musala' }, ['vishegrad', 'golyamo-gradishte']),
      finished({ range, status: 'climbed' }, []),
    ],
    ['range', 'selection', 'all', null, null],
  );
});
