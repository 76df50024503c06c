import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import Papa from 'papaparse';
import { PEAKS } from '../../rules/catalogue.js';
import { cleanNotes } from '../../rules/climb.js';
import { PRECISIONS, standInDay } from '../../rules/climb_date.js';
import { readList } from '../../rules/climb_list/read_list.js';
import { reviewList } from '../../rules/climb_list/review.js';
import { diaryCsv } from '../../rules/climb_list/write_csv.js';
import { createWording } from '../../state/core/wording.js';
import { gist } from '../support/pasted_lists.js';

const TODAY = '2027-01-06';
const WORDINGS = { en: createWording('en'), bg: createWording('bg') };

const HOSTILE = [
  ...["'", '=1+1', '+', '-15°', '@x', '"', '""', '\t', '\n', '\n\n', ',', ';', '|', ' ', '\u2028', '\ufeff', '🏔'],
  ...['007', '1/2', 'May 5', 'TRUE', 'Вихрен', 'Botev 2010', '03/04/2019', 'Peak', 'to do', '✓', 'с децата', 'sep=;'],
];
const notes = fc
  .oneof(
    fc.array(fc.constantFrom(...HOSTILE), { maxLength: 6 }).map((bits) => bits.join('')),
    fc.string({ unit: 'grapheme' }),
  )
  .map(cleanNotes);
const days = fc.oneof(
  fc
    .date({ min: new Date('1900-01-01'), max: new Date(TODAY), noInvalidDate: true })
    .map((date) => date.toISOString().slice(0, 10)),
  fc.constant('1932-01-01'),
);
const climbs = fc
  .record({ peak: fc.constantFrom(...PEAKS), day: days, date_precision: fc.constantFrom(...PRECISIONS), notes })
  .map(({ peak, day, ...rest }) => ({ peak_id: peak.id, climbed_on: standInDay(day, rest.date_precision), ...rest }));
// With twins, as a diary may hold two climbs that look alike.
const diaries = fc.array(climbs, { minLength: 1, maxLength: 12 }).map((diary) => [...diary, diary[0]]);

const cellsOf = (csv) => Papa.parse(csv, { skipEmptyLines: true, newline: '\r\n', delimitersToGuess: [',', ';'] }).data;

/** Spreadsheets copy tab-separated cells, and quote only those that hold a tab or a line break. */
const copied = (rows) =>
  rows
    .map((cells) => cells.map((cell) => (/[\t\n]/.test(cell) ? `"${cell.replaceAll('"', '""')}"` : cell)).join('\t'))
    .join('\r\n');

function pasted(text, order = null) {
  const rows = reviewList(readList(text, TODAY), { order, edits: {} }, [], TODAY);
  return rows.filter(({ isTicked }) => isTicked).map(({ climb }) => gist(climb));
}

for (const [language, wording] of Object.entries(WORDINGS)) {
  test(`an export in ${language} gives the same diary, pasted whole or copied out of a spreadsheet`, () => {
    const check = (diary) => {
      const csv = diaryCsv(diary, wording);
      assert.deepEqual(pasted(csv), diary.map(gist));
      assert.deepEqual(pasted(copied(cellsOf(csv))), diary.map(gist));
    };
    fc.assert(fc.property(diaries, check), { seed: 39, numRuns: 400 });
  });
}

const SAMPLE = [
  { peak_id: 'musala', climbed_on: '2003-08-05', notes: '=1+1' },
  { peak_id: 'botev', climbed_on: '2010-08-01', date_precision: 'month', notes: '007' },
  { peak_id: 'ogreyak', climbed_on: '1932-01-01', date_precision: 'year', notes: '2 hours' },
  { peak_id: 'strazha', climbed_on: '1900-01-01', date_precision: 'unknown', notes: 'с децата; мъгла' },
];

test('the file is marked as UTF-8, says only what is known of a date, and keeps notes as text', () => {
  assert.deepEqual(diaryCsv(SAMPLE, WORDINGS.bg).split('\r\n'), [
    '\ufeffВръх;Планина;Височина (м);Дата;Точност на датата;Бележки',
    "Мусала;Рила;2925;2003-08-05;ден;'=1+1",
    "Ботев;Стара планина;2376;2010-08;месец;'007",
    'Огреяк;Влахина;1932;1932;година;2 hours',
    'Стража;Стража;1389;;неизвестна;"с децата; мъгла"',
    '',
  ]);
});

test('dates that a spreadsheet has rewritten come back no more exact than they were', () => {
  const rewritings = [
    ['05.08.2003 г.', 'авг.10'],
    ['05/08/2003', '01/08/2010', 'day_first'],
    ['8/5/2003', '8/1/2010', 'month_first'],
    ['5-Aug-03', 'Aug-10'],
    ['37838', '40391'],
  ];
  for (const [day, month, order] of rewritings) {
    const text = copied(cellsOf(diaryCsv(SAMPLE, WORDINGS.en)))
      .replace('2003-08-05', day)
      .replace('2010-08', month);
    assert.deepEqual(pasted(text, order), SAMPLE.map(gist));
  }
});

test("another phone's notes are exported too, and come back under the climb's own", () => {
  const rival_notes = [{ text: '=fog' }, { text: 'wind' }];
  const csv = diaryCsv([{ ...SAMPLE[0], notes: 'sun', rival_notes }, SAMPLE[1]], WORDINGS.en);
  assert.equal(cellsOf(csv)[1].at(-1), "'=fog\n\nwind");
  assert.deepEqual(pasted(csv), [['musala', '2003-08-05', 'sun\n=fog\n\nwind'], gist(SAMPLE[1])]);
});
