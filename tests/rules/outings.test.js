import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { findPeak, PEAKS } from '../../rules/catalogue.js';
import { writeGpx } from '../../rules/gpx.js';
import { movedUp, outingsOf, stopsOf, weekendDays } from '../../rules/plans.js';
import { START_PLACES, startsOf } from '../../rules/starts.js';
import { outingText, peaksGpx } from '../../state/core/outing_texts.js';
import { dayName, nearness } from '../../state/core/plan_wording.js';
import { createWording } from '../../state/core/wording.js';
import { readGpx } from '../support/read_gpx.js';
import { referenceKm } from '../support/reference_distance.js';

const SEEDED = { seed: 39, numRuns: 300 };
const DAY_MS = 86400000;
const [en, bg] = ['en', 'bg'].map(createWording);
const outing = (...ids) => ({ day: '2026-07-18', peaks: ids.map(findPeak) });
const gpxOf = (peaks, wording = en, plans = []) => readGpx(peaksGpx({ title: 'Peaks', peaks, plans }, wording));

test('on a Saturday the weekend is today and tomorrow, and on a Sunday today and six days on', () => {
  const weekend = (today) => weekendDays(today).map(({ name, day }) => `${name} ${day}`);
  assert.deepEqual(weekend('2026-07-17'), ['saturday 2026-07-18', 'sunday 2026-07-19']);
  assert.deepEqual(weekend('2026-07-18'), ['saturday 2026-07-18', 'sunday 2026-07-19']);
  assert.deepEqual(weekend('2026-07-19'), ['sunday 2026-07-19', 'saturday 2026-07-25']);
  assert.deepEqual(weekend('2026-12-28'), ['saturday 2027-01-02', 'sunday 2027-01-03']);
});

test('each weekend day is that weekday, within a week and never past, through changes of the clocks', (t) => {
  const TZ = process.env.TZ;
  t.after(() => (TZ ? (process.env.TZ = TZ) : delete process.env.TZ));
  const zones = fc.constantFrom('Europe/Sofia', 'America/Santiago', 'Pacific/Kiritimati');
  const check = (days, zone) => {
    process.env.TZ = zone;
    for (const { name, day } of weekendDays(new Date(days * DAY_MS).toISOString().slice(0, 10))) {
      const ahead = Date.parse(day) / DAY_MS - days;
      assert.deepEqual([new Date(day).getUTCDay(), ahead >= 0 && ahead < 7], [{ saturday: 6, sunday: 0 }[name], true]);
    }
  };
  fc.assert(fc.property(fc.integer({ min: 20000, max: 24000 }), zones, check), SEEDED);
});

test('peaks that share a day are one numbered outing, and those with no day have no order', () => {
  const plans = [
    { id: 'botev', planned_on: '2026-07-13' },
    { id: 'ruy', planned_on: '2026-07-18' },
    { id: 'strazha', planned_on: '2026-07-18' },
    { id: 'vihren', planned_on: null },
    { id: 'musala' },
  ];
  const described = outingsOf(plans).map((each) =>
    stopsOf(each).map(({ peak, number, previous }) => [number, peak.id, previous?.id].filter(Boolean).join(' ')),
  );
  assert.deepEqual(described, [['1 botev'], ['1 ruy', '2 strazha ruy'], ['vihren', 'musala']]);
  assert.deepEqual(movedUp(['a', 'b', 'c'], 2), ['a', 'c', 'b']);
});

test('a day names its year only when that is another, and says when it is near', () => {
  const named = (day, wording) => [dayName(day, '2026-12-31', wording), nearness(day, '2026-12-31', wording)];
  assert.deepEqual(named('2026-12-31', en), ['Thursday, 31 December', 'today']);
  assert.deepEqual(named('2027-01-01', en), ['Friday, 1 January 2027', 'tomorrow']);
  assert.deepEqual(named('2026-12-30', bg), ['сряда, 30 декември', 'вчера']);
  assert.deepEqual(named('2026-12-26', bg), ['събота, 26 декември', null]);
});

test('a sent day gives heights, coordinates, straight-line distances, starts and cautions', () => {
  const [ruy, golesh] = ['ruy', 'golesh'].map(findPeak);
  assert.deepEqual(outingText(outing('ruy', 'golesh'), en).split('\n').slice(0, -2), [
    'Plan for Saturday, 18 July 2026',
    '',
    '1. Ruy, 1706 m',
    'Summit: 42.86290, 22.57570',
    'Start: Zabel (village centre) – 42.83210, 22.58480',
    'Start: Lomnitsa (village centre) – 42.87030, 22.63190',
    `CAUTION. ${ruy.access_en}`,
    '',
    '2. Golesh (Greben), 1157 m',
    'Summit: 42.87871, 22.69567',
    `${referenceKm(ruy, golesh).toFixed(1)} km in a straight line from Ruy`,
    'No known start. Nearest village: Vrabcha (its centre; there may be no path) – 42.86740, 22.70740',
    `CAUTION. ${golesh.access_en}`,
  ]);
});

test('a start says what its position is, and one with none is given none', () => {
  const startLine = (id) => /^Start.*/m.exec(outingText(outing(id), en))[0];
  assert.equal(startLine('dupevitsa'), 'Start: Bonsovi Polyani, above Gorna Banya (position unknown)');
  assert.match(startLine('botev'), /only the centre of Kalofer, on the way\) – 42\.61300, 24\.96750$/);
  assert.match(startLine('vetrushka'), /railway station\) \(the position is the centre of Pernik\)/);
  assert.equal(startLine('musala'), 'Start: Yastrebets (lift from Borovets) – 42.22690, 23.58080');
  const names = (id) => gpxOf([findPeak(id)]).waypoints.map(({ name }) => name);
  assert.deepEqual(names('dupevitsa'), ['Dupevitsa (Lyulin)']);
  assert.deepEqual(names('golesh'), ['Golesh (Greben)']);
  assert.deepEqual(names('botev'), ['Botev (Stara Planina)', 'Via Kalofer (centre)']);
  assert.deepEqual(names('kitka').slice(1), ['Start: Zavala (village centre)']);
});

for (const wording of [en, bg]) {
  test(`every caution is in the text, and on its summit and its starts in the GPX (${wording.language})`, () => {
    const text = outingText({ day: '2026-07-18', peaks: PEAKS }, wording);
    const { waypoints } = gpxOf(PEAKS, wording);
    const at = ({ lat, lon }) => waypoints.find((point) => point.lat === lat && point.lon === lon);
    const restricted = PEAKS.filter(({ access_en }) => access_en);
    assert.ok(restricted.length > 10);
    for (const peak of restricted) {
      const points = [peak, ...startsOf(peak).flatMap(({ place }) => place ?? [])].map(at);
      for (const words of [text, ...points.flatMap(({ cmt, desc }) => [cmt, desc])])
        assert.ok(words.includes(wording.localText(peak, 'access')), peak.id);
    }
    assert.doesNotMatch(text, wording === bg ? /[a-z]/i : /missing|undefined|[а-я]/i);
  });
}

test('the GPX is version 1.1, with each summit and each start once, in the schema’s order, and no track', () => {
  const { root, waypoints, summits } = gpxOf(PEAKS);
  assert.deepEqual([root.name, root.uri, root.attributes.version], ['gpx', 'http://www.topografix.com/GPX/1/1', '1.1']);
  assert.match(root.children.map(({ name }) => name).join(' '), /^metadata( wpt)+$/);
  for (const { children } of root.children.slice(1))
    assert.match(children.map(({ name }) => name).join(' '), /^(ele )?name cmt desc sym type$/);
  assert.deepEqual(
    summits.map(({ lat, lon, ele }) => [lat, lon, Number(ele)]),
    PEAKS.map(({ lat, lon, elevation_m }) => [lat, lon, elevation_m]),
  );
  assert.equal(new Set(summits.map(({ name }) => name)).size, 39);
  const starts = START_PLACES.filter((place) => PEAKS.flatMap(startsOf).some((start) => start.place === place));
  const spots = (places) => places.map(({ lat, lon }) => `${lat} ${lon}`).sort();
  assert.deepEqual(spots(waypoints.slice(39)), spots(starts));
});

test('a planned summit carries its day and its number', () => {
  const plans = [{ id: 'strazha', planned_on: '2026-07-18' }, { id: 'ruy', planned_on: '2026-07-18' }, { id: 'botev' }];
  const { summits } = gpxOf(['ruy', 'botev'].map(findPeak), en, plans);
  assert.deepEqual(
    summits.map(({ desc }) => /^Plan.*/m.exec(desc)?.[0]),
    ['Plan: no. 2 on Saturday, 18 July 2026', undefined],
  );
});

test('a name stays text, whatever it holds', () => {
  const piece = fc.constantFrom(
    '<',
    '>',
    '&',
    '"',
    "'",
    ']]>',
    '&amp;',
    '</name>',
    '<!--',
    '$&',
    'Руй',
    '🏔',
    ' ',
    '007',
  );
  const check = (name) => {
    const waypoints = [{ kind: 'summit', lat: 42, lon: 23, name, text: name }];
    const [read] = readGpx(writeGpx({ name, text: name, waypoints })).waypoints;
    assert.deepEqual([read.name, read.desc], [name, name]);
  };
  fc.assert(fc.property(fc.string({ unit: piece, minLength: 1 }), check), SEEDED);
});
