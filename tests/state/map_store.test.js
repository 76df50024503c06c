import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findPeak } from '../../rules/catalogue.js';
import { isSameView, screenPoint } from '../../rules/map/camera.js';
import { searchPlaces } from '../../rules/map/places.js';
import { headlessMap } from '../support/headless_map.js';
import { BANSKO } from '../support/places.js';
import { SOFIA } from '../support/samples.js';

const [LYUBASH, STRAZHA, MUSALA] = ['lyubash', 'strazha', 'musala'].map(findPeak);

function tapAt(tab, place, touch) {
  tab.map.touch({ x: 100, y: 100, ...touch });
  tab.map.tap(place, tab.scene());
}

test('a late report of an earlier view does not undo a move', () => {
  const { map, state, settings } = headlessMap();
  const country = state().camera;
  map.reveal(MUSALA);
  const goal = state().camera;
  map.rest(country);
  assert.deepEqual([state().camera, settings.last_map_region], [goal, undefined]);
});

test('a double tap on a marker brings that peak closer, whatever has moved under the finger', () => {
  const tab = headlessMap();
  tab.panTo(LYUBASH, 10);
  tapAt(tab, LYUBASH, { at: 0 });
  const { zoom } = tab.state().camera;
  tapAt(tab, STRAZHA, { at: 200, x: 110 });
  assert.deepEqual([tab.state().selected, tab.state().camera.zoom], [LYUBASH, zoom + 1]);
  tapAt(tab, STRAZHA, { at: 900 });
  assert.equal(tab.state().selected, STRAZHA);
  tapAt(tab, LYUBASH, { at: 1000, x: 200 });
  assert.equal(tab.state().selected, LYUBASH);
});

test('a double tap on a marker in a pile chooses that marker', () => {
  const tab = headlessMap();
  tab.panTo(LYUBASH, 8.9);
  tapAt(tab, LYUBASH, { at: 0 });
  assert.deepEqual(tab.state().pile, [LYUBASH, STRAZHA]);
  tapAt(tab, STRAZHA, { at: 200 });
  assert.deepEqual([tab.state().selected, tab.state().camera.zoom > 11], [LYUBASH, true]);
});

test('a tap on open ground closes the summary, and a double tap there zooms in and keeps it', () => {
  const tab = headlessMap();
  tab.map.select(MUSALA);
  const ground = { lat: MUSALA.lat - 0.02, lon: MUSALA.lon - 0.05 };
  const [before, { zoom }] = [screenPoint(ground, tab.state().camera, tab.size()), tab.state().camera];
  tapAt(tab, ground, { at: 0 });
  assert.equal(tab.state().selected, null);
  tapAt(tab, ground, { at: 150 });
  const after = screenPoint(ground, tab.state().camera, tab.size());
  assert.deepEqual([tab.state().selected, tab.state().camera.zoom], [MUSALA, zoom + 1]);
  assert.ok(Math.hypot(after.x - before.x, after.y - before.y) < 0.01);
});

for (const [what, giveUp, moves] of [
  ['while the hiker waits moves the map', () => {}, true],
  ['after the search has failed does not', ({ clock }) => clock.pass(9000), false],
  ['after the hiker has taken the map does not', ({ map }) => map.touch({ x: 0, y: 0, at: 0 }), false],
  ['after a peak was chosen does not', ({ map }) => map.select(MUSALA), false],
]) {
  test(`a position that comes ${what}`, async () => {
    const tab = headlessMap();
    await tab.watchPosition();
    await tab.map.locate();
    giveUp(tab);
    const { camera } = tab.state();
    tab.standAt(SOFIA);
    assert.deepEqual([tab.state().camera !== camera, tab.state().fix.lat], [moves, SOFIA.lat]);
  });
}

test('My location keeps a pin, and says why, until there is a position to take its place', async () => {
  const denied = headlessMap({ answer: 'denied' });
  denied.map.hold(BANSKO);
  await denied.map.locate();
  await denied.map.locate();
  assert.deepEqual([denied.state().origin, denied.announced], [BANSKO, ['location.denied', 'location.denied']]);

  const slow = headlessMap();
  await slow.watchPosition();
  slow.map.hold(BANSKO);
  await slow.map.locate();
  assert.deepEqual(slow.state().origin, BANSKO);
  slow.standAt(SOFIA);
  assert.equal(slow.state().origin, null);
});

test('Fit fits what the chips show, and the country when they show nothing', () => {
  const tab = headlessMap({ climbed: ['lyubash', 'kitka'] });
  tab.map.filter('climbed');
  tab.map.fit();
  assert.ok(tab.state().camera.zoom > 10);
  tab.map.setDiary({ climbed: new Set(), plans: [] });
  tab.map.fit();
  assert.ok(isSameView(tab.state().camera, headlessMap().state().camera));
});

test('the chip, the view and every kind of origin survive a restart, even with location off', () => {
  for (const origin of [LYUBASH, searchPlaces('Bansko')[0], searchPlaces('Rebro')[0], BANSKO]) {
    const first = headlessMap({ settings: { location_permission: 'denied' } });
    first.map.filter('unclimbed');
    first.map.measureFrom(origin);
    first.map.rest(first.state().camera);
    const second = headlessMap({ settings: first.settings }).state();
    assert.deepEqual([second.status, second.origin], ['unclimbed', origin]);
    assert.ok(isSameView(second.camera, first.state().camera));
  }
});

test('a view stored on its own opens, and settings that make no sense are passed over', () => {
  const view = { ...BANSKO, zoom: 10 };
  assert.ok(isSameView(headlessMap({ settings: { last_map_region: view } }).state().camera, view));
  for (const last_map_region of [{ lat: 'north' }, BANSKO, { lat: null, lon: null, zoom: null }]) {
    const { status, origin, camera } = headlessMap({
      settings: { last_map_region, map_view: { status: 7, origin: 'x' } },
    }).state();
    assert.deepEqual([status, origin, camera], [null, null, headlessMap().state().camera]);
  }
});

test('the map says on its first visit only that it has no trails', () => {
  const tab = headlessMap();
  assert.equal(tab.state().showsTrailsNote, true);
  tab.hide();
  tab.map.show();
  tab.map.filter('climbed');
  assert.deepEqual(
    [tab.state().showsTrailsNote, headlessMap({ settings: tab.settings }).state().showsTrailsNote],
    [false, false],
  );
});

test('a hidden map does not follow the hiker, and catches up when it is shown', async () => {
  const tab = headlessMap();
  await tab.watchPosition();
  tab.hide();
  const hidden = tab.state();
  tab.standAt(SOFIA);
  assert.equal(tab.state(), hidden);
  tab.map.show();
  assert.equal(tab.state().fix.lat, SOFIA.lat);
});
