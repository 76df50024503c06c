import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { PEAKS } from '../../rules/catalogue.js';
import { knownDate } from '../../rules/climb_date.js';
import { readList, ROWS_LIMIT } from '../../rules/climb_list/read_list.js';
import { reviewList } from '../../rules/climb_list/review.js';
import { longList } from '../support/pasted_lists.js';

const TODAY = '2027-01-06';

const review = (text, { climbs = [], ...answers } = {}) =>
  reviewList(readList(text, TODAY), { order: null, edits: {}, ...answers }, climbs, TODAY);

/** A row in a few words. One that a save would leave out starts with why, and a remark comes last. */
function summary({ entry, climb, problem, reason, remark }) {
  if (problem === 'no_peak') return `no_peak: ${entry.name}`;
  if (problem === 'which_peak') return `which_peak: ${entry.choices.join(' or ')}`;
  const why = problem ?? reason;
  const parts = [climb.peak_id, knownDate(climb), climb.notes && `<${climb.notes}>`, remark && `!${remark.code}`];
  return [why && `${why}:`, ...parts].filter(Boolean).join(' ');
}

const reads = (text, ...expected) => assert.deepEqual(review(text).map(summary), expected, text);
const readsEach = (cases) => Object.entries(cases).forEach(([text, rows]) => reads(text, ...[rows].flat()));
const table = (delimiter, ...rows) => rows.map((cells) => cells.join(delimiter)).join('\n');

test('lines from a notes app are read alone and together, in either language', () => {
  const lines = {
    'Мусала – 15.08.2003 г. – с децата': 'musala 2003-08-15 <с децата>',
    'Ruy, 2019': 'ruy 2019',
    'вр. Ботев;август 2010': 'botev 2010-08',
    'Lyubash 12 May 2021': 'lyubash 2021-05-12',
    'Изкачих Вихрен на 15.08.2003 с Иван': 'vihren 2003-08-15 <с Иван>',
    'Climbed Kitka on 12th May 2021 in fog': 'kitka 2021-05-12 <in fog>',
    'Saturday, 16 August 2003 - Ruen': 'ruen 2003-08-16',
    'Cherni Vrah, Vitosha, 2290, Jan 5, 2020, -15°C, wind': 'cherni-vrah 2020-01-05 <-15°C, wind>',
    'Tumba (2003, with kids)': 'tumba 2003 <with kids>',
    'Kadiytsa, 2015, with kids': 'ogreyak 2015 <with kids>',
    'Sun 13/06/21: Mt. Musala, 8h': 'musala 2021-06-13 <8h>',
    'Мусала-2006-с Иван': 'musala 2006 <с Иван>',
    'Виден – 2004 – =1+1': 'viden 2004 <=1+1>',
    'Виден 2005 :)': 'viden 2005 <:)>',
    'Голеш, не помня': 'golesh',
  };
  readsEach(lines);
  reads(Object.keys(lines).join('\r\n\r\n'), ...Object.values(lines));
});

test('a date is read however it is written, and only as exactly as it is written', () => {
  const spellings = {
    '2003-08-15': `15.08.2003|15,08,2003|15.8.03|15. 08. 2003|15.08.2003г.|15.VIII.2003|15 VІІІ 2003|15/08/2003|8/15/2003|15-08-2003|
      2003-08-15|2003/8/15|20030815|2003-08-15T00:00:00Z|15-Aug-03|Aug. 15th, 2003|15 avgust 2003|15-ти авг. 2003 година`,
    '2010-08': "август 2010|Aug '10|August, 2010|08.2010|8/2010|2010-08|VIII.2010|м. август 2010 г.|2010 August",
    1998: "1998|1998 г.|'98|през 1998",
  };
  for (const [known, texts] of Object.entries(spellings)) {
    for (const text of texts.split(/\|\s*/))
      readsEach({
        [`Ботев ${text}`]: `botev ${known}`,
        [`${text} – Botev`]: `botev ${known}`,
        [`Botev\t${text}`]: `botev ${known}`,
      });
  }
});

test('a range or a rough date keeps what is certain, and its words stay in the notes', () => {
  readsEach({
    'Musala 12-14.08.2019': 'musala 2019-08 <12-14.08.2019> !date_range',
    'Musala August 12–14, 2019': 'musala 2019-08 <August 12–14, 2019> !date_range',
    'Musala 30 July - 2 August 2019': 'musala 2019 <30 July - 2 August 2019> !date_range',
    'Musala 31.12-02.01.2019': 'musala <31.12-02.01.2019> !date_range',
    'Мусала 2003 или 2004': 'musala <2003 или 2004> !date_range',
    'Мусала – лятото на 2003': 'musala 2003 <лятото на 2003>',
    'Musala ~2005': 'musala 2005 <~2005>',
    'Руен 03г.': 'ruen 2003 !loose_date',
    'Botev 08/10': 'botev <08/10> !unread_date',
    'Musala Aug-10': 'musala 2010-08 !loose_date',
    'Мусала 15 август': 'musala <15 август> !unread_date',
  });
});

test('a date that cannot be, and notes that are too long, wait for the hiker', () => {
  readsEach({
    'Ботев 31.02.2019': 'no_such_day: botev',
    'Ботев 7.01.2027': 'future_day: botev 2027-01-07',
    'Ботев 2028': 'future_day: botev 2028',
    'Ботев 1.1.1899': 'day_too_early: botev 1899-01-01',
  });
  const notes = 'дълъг ден '.repeat(300).trim();
  reads(`Ботев, 2010, ${notes}`, `notes_too_long: botev 2010 <${notes}>`);
});

test("no peak's height is taken for a year, in a line or in a column", () => {
  for (const { id, name_bg, mountain_bg, elevation_m } of PEAKS) {
    for (const height of [elevation_m, `${elevation_m} м`, `(${elevation_m}m)`]) {
      for (const gap of [' ', ' - ', '\t']) {
        reads([`${name_bg} ${mountain_bg}`, height, 2015].join(gap), `${id} 2015`);
        assert.equal(review([`${name_bg} ${mountain_bg}`, height].join(gap))[0].climb.date_precision, 'unknown');
      }
    }
  }
  readsEach({
    'Огреяк 1932': 'ogreyak !height_not_year',
    'Огреяк 1924': 'ogreyak !height_not_year',
    'Огреяк 1932 г.': 'ogreyak 1932',
    'Огреяк 1932, 1932': 'ogreyak 1932',
    'Връх;Дата\nОгреяк;1932': 'ogreyak 1932',
    'Огреяк\t1,932\t2015\nРуен\t2251.0\t2016\nМусала\t2\u00a0925\t2017': ['ogreyak 2015', 'ruen 2016', 'musala 2017'],
    'Радомир 2021': 'radomir 2021',
    'Musala, 2003, 2000 m of ascent': 'musala 2003 <2000 m of ascent>',
  });
});

test('a peak or a year that the notes mention is not the climb', () => {
  readsEach({
    'Musala - 15.08.2003 - saw Vihren, like in 1998': 'musala 2003-08-15 <saw Vihren, like in 1998>',
    'Musala - hut rebuilt in 1998': 'musala <hut rebuilt in 1998> !unread_date',
    'Musala, first time since 1998': 'musala <first time since 1998> !unread_date',
    'Vihren, 2005, with Ivan, Radomir': 'vihren 2005 <with Ivan, Radomir> !other_peak',
    'Мусала с децата през 2003': 'musala 2003 <с децата през 2003> !loose_date',
    'Peak,Date,Notes\nMusala,,Botev 2010': 'musala <Botev 2010>',
  });
});

test('a name that may mean another summit is never taken without asking', () => {
  readsEach({
    'Големи връх 2019': 'which_peak: golemi-vrah-erulska or golemi-vrah-ezdimirska or strazha',
    'Големи връх (Ерулска), 2019': 'golemi-vrah-erulska 2019',
    'Големи връх\t1219\t2019': 'golemi-vrah-ezdimirska 2019',
    'Kom 2010': 'no_peak: Kom',
    'Шипка, 3 март 2015': 'no_peak: Шипка',
    'Musalla 2003': 'no_peak: Musalla',
    'Малка Мусала 2010': 'no_peak: Малка Мусала',
    'Musala hut 2010': 'which_peak: musala',
    'Рила – Мальовица – 2010': 'which_peak: musala',
    'Rodopi, Snezhanka, 2010': 'which_peak: golyam-perelik',
    'Мальовица, 2010, Богдан': 'which_peak: bogdan',
    'Черни връх (Родопи) 2011': 'which_peak: cherni-vrah',
    'Връх;Височина\nЧерни връх;1500': 'which_peak: cherni-vrah',
    'Peak\tDate\tNotes\n\t2010\tBotev': 'which_peak: botev',
    'Верила 2019': 'golyam-debelets 2019 !mountain',
    'Рила\nМусала 2003': ['no_peak: Рила', 'musala 2003'],
  });
});

test('a line may hold several climbs', () => {
  readsEach({
    'Мусала 2003, 2010 и 2015': ['musala 2003', 'musala 2010', 'musala 2015'],
    'Musala 2003 with kids, Vihren 2005': ['musala 2003 <with kids>', 'vihren 2005'],
    'Руй и Любаш - 12.05.2019': ['ruy 2019-05-12', 'lyubash 2019-05-12'],
    'Musala, Vihren, Botev': ['musala', 'vihren', 'botev'],
  });
});

test('bullets and numbering are dropped, and a peak that the list does not tick starts unticked', () => {
  for (const lead of ['• ', '- ', '* ', '🏔 ', '7. ', '7) ', '7.', '7 - ', '№7 ', '7.\t', '- [x] ', '✅ '])
    readsEach({ [`${lead}Musala 2003`]: 'musala 2003' });
  readsEach({
    '3. август 2010 Ботев': 'botev 2010-08',
    '3 август 2010 Ботев': 'botev 2010-08-03',
    '1. 15.08.2003 Мусала': 'musala 2003-08-15',
    'Vihren 2017 - turned back': 'turned_back: vihren 2017 <turned back>',
    '☐ Ботев': 'unclimbed: botev',
    'Мусала ✓\nВихрен\nБотев 2010': ['musala', 'unclimbed: vihren', 'botev 2010'],
    'Musala\nTo do:\nBotev': ['musala', 'no_peak: To do', 'unclimbed: botev'],
    'Връх;Изкачен\nМусала;да\nВихрен;не\nРуй;': ['musala', 'unclimbed: vihren', 'unclimbed: ruy'],
  });
});

test('a year above dates the lines under it, and a date or an indented note below belongs to the line above', () => {
  readsEach({
    '2018\nМусала 15.08\nБотев\n2019 г.:\nРуй 12 май\nКитка 2020': [
      'musala 2018-08-15',
      'botev 2018',
      'ruy 2019-05-12',
      'kitka 2020',
    ],
    '2018\nMusala\nTrips in 2019\nVihren': ['musala 2018', 'no_peak: Trips', 'vihren'],
    'Musala\n15.08.2003\nVihren\n2005': ['musala 2003-08-15', 'vihren 2005'],
    'Вихрен 2005\n  много вятър': 'vihren 2005 <много вятър>',
    'Peak\tDate\nMusala\t2003\n\t2011\nRuy\t': ['musala 2003', 'no_peak: ', 'ruy'],
  });
});

test('columns are found in any order, with or without a header, a title, numbering and empty rows', () => {
  const header = ['№', 'Планина', 'Връх', 'Височина', 'Дата', 'Бележки'];
  const rows = [
    ['1', 'Рила', 'Мусала', '2925', '15.08.2003', 'с децата'],
    ['2', 'Рила', 'Мальовица', '2729', '2004', 'видяхме Мусала'],
    ['3', 'Влахина', 'Огреяк', '1932', '2015', ''],
    ['4', 'Ерулска', 'Големи връх', '1481', 'август 2010', 'както през 1998'],
  ];
  const expected = [
    'musala 2003-08-15 <с децата>',
    'no_peak: Мальовица',
    'ogreyak 2015',
    'golemi-vrah-erulska 2010-08 <както през 1998>',
  ];
  const layouts = fc.record({
    order: fc.shuffledSubarray([1, 2, 3, 4, 5], { minLength: 5 }),
    delimiter: fc.constantFrom('\t', ';', ',', '|'),
    isNumbered: fc.boolean(),
    hasHeader: fc.boolean(),
    hasTitle: fc.boolean(),
    lineEnd: fc.constantFrom('\n', '\r\n', '\r', '\n\n'),
  });
  const check = ({ order, delimiter, isNumbered, hasHeader, hasTitle, lineEnd }) => {
    const lines = [...(hasHeader ? [header] : []), ...rows].map((cells) =>
      [...(isNumbered ? [0] : []), ...order].map((at) => cells[at]).join(delimiter),
    );
    const title = hasTitle ? ['Моите първенци'] : [];
    reads([...title, ...lines].join(lineEnd), ...title.map((text) => `no_peak: ${text}`), ...expected);
  };
  fc.assert(fc.property(layouts, check), { seed: 39, numRuns: 150 });
});

test('quoted cells keep their lines, a stray quote swallows nothing, and extra columns join the notes', () => {
  readsEach({
    'Date,Notes,Peak\n2003-08-15,"kids, ""fog""\nBotev 2010",Musala': 'musala 2003-08-15 <kids, "fog"\nBotev 2010>',
    'Musala\t2003\t"Wow" he said\nRuy\t2019\t"two\nlines"': ['musala 2003 <"Wow" he said>', 'ruy 2019 <two\nlines>'],
    'Peak, Date, Notes\nMusala, May 12, 2021, kids, fog': 'musala 2021-05-12 <kids, fog>',
    'Връх;Дата;С кого;Бележки\nМусала;2003;Иван;мъгла': 'musala 2003 <мъгла\nС кого: Иван>',
    'Peak,Elevation gain,Number of people\nMusala,1600,4': 'musala <Elevation gain: 1600\nNumber of people: 4>',
    '2019-08-15 07:12\tMusala\n2020-08-15 09:30\tRuy': ['musala 2019-08-15 <07:12>', 'ruy 2020-08-15 <09:30>'],
    'Peak;Year;Month;Day\nMusala;2003;8;5\nBotev;2010;August;': ['musala 2003-08-05', 'botev 2010-08'],
    'Peak\tDate\nMusala\t37848\nRuy\tlong ago': ['musala 2003-08-15 !loose_date', 'ruy <long ago> !unread_date'],
    '| Peak | Date |\n|---|---|\n| Musala | 2003 |': 'musala 2003',
  });
});

test('03/04/2019 waits for one answer, unless another row shows the order', () => {
  const list = table(' ', ['Ruy', '03/04/2019'], ['Kitka', '05/06/2020'], ['Tumba', '03.04.2019']);
  reads(list, 'which_order: ruy', 'which_order: kitka', 'tumba 2019-04-03');
  const dates = (text, order) => review(text, { order }).map(({ climb }) => climb.climbed_on);
  assert.deepEqual(dates(list, 'month_first'), ['2019-03-04', '2020-05-06', '2019-04-03']);
  assert.deepEqual(dates(`${list}\nBotev 15/08/2003`).slice(0, 2), ['2019-04-03', '2020-06-05']);
  assert.deepEqual(dates(`${list}\nBotev 08/15/2003`).slice(0, 2), ['2019-03-04', '2020-05-06']);
  assert.equal(review(`${list}\nBotev 08/15/2003\nRuen 15/08/2003`)[0].problem, 'which_order');
});

test('a climb that the diary has, or that the list repeats, starts unticked and can be ticked', () => {
  const climbs = [{ peak_id: 'musala', climbed_on: '2003-08-15' }];
  const list = 'Musala 15.08.2003\nMusala 2003\nMusala\nMusala 16.08.2003\nRuy 2019\nRuy 2019';
  const rows = review(list, { climbs });
  assert.deepEqual(
    rows.map(({ reason }) => reason),
    ['in_diary', 'in_diary', 'in_diary', undefined, undefined, 'repeated'],
  );
  const edits = { [rows[5].key]: { isTicked: true } };
  assert.deepEqual(
    review(list, { climbs, edits }).map(({ isTicked }) => isTicked),
    [false, false, false, true, true, true],
  );
});

test('5,000 rows are read under a title, though their numbers look like years, and one more is refused', () => {
  const { entries } = readList(`My climbs\n${longList(ROWS_LIMIT)}`, TODAY);
  const isWhole = ({ peakId, date, remark }) => peakId && date.date_precision === 'day' && !remark;
  assert.deepEqual(
    entries.filter((entry) => !isWhole(entry)).map(({ source }) => source),
    ['My climbs'],
  );
  assert.equal(entries.length, ROWS_LIMIT + 1);
  assert.ok(readList(longList(ROWS_LIMIT + 1), TODAY).isTooLong);
  assert.ok(readList(`Musala ${'2003, '.repeat(300)}\n`.repeat(ROWS_LIMIT), TODAY).isTooLong);
  assert.ok(readList('Musala\n'.repeat(200000), TODAY).isTooLong);
});

test('whatever is pasted, no word vanishes: each is in the notes or on a row that is left out', () => {
  const bits = ['Musala', 'Руй', 'Рила', '2003', '15.08.2003', '3/4/19', 'май', '1932', '12', '2925 m', '✓', 'и', 'on'];
  const gaps = [' ', ' ', ', ', ';', ',', '\t', ' - ', '\n', '\n  ', '"', ' (', ') ', ': ', '/', '. '];
  const texts = fc
    .array(fc.tuple(fc.constantFrom(...bits, null, null, null), fc.constantFrom(...gaps)), { maxLength: 14 })
    .map((pairs) => pairs.map(([bit, gap], at) => (bit ?? `zz${String.fromCharCode(97 + at)}`) + gap).join(''));
  const check = (text) => {
    const shown = review(text).map(({ entry, climb }) => (climb.peak_id ? climb.notes : entry.source));
    for (const word of text.match(/zz\w/g) ?? []) assert.ok(shown.join().includes(word), word);
  };
  fc.assert(fc.property(texts, check), { seed: 39, numRuns: 1500 });
});
