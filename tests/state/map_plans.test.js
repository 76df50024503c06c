import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findPeak } from '../../rules/catalogue.js';
import { screenPoint } from '../../rules/map/camera.js';
import { headlessMap } from '../support/headless_map.js';

const PLANS = [
  { id: 'ruy', planned_on: '2026-07-18' },
  { id: 'strazha', planned_on: '2026-07-18' },
  { id: 'musala', planned_on: '2026-07-19' },
  { id: 'botev' },
];

const marks = (tab) =>
  Object.fromEntries(
    tab
      .scene()
      .markers.filter(({ kind }) => kind === 'peak')
      .map(({ id, art, number }) => [id, number ?? art]),
  );
const legs = (tab) => tab.scene().lines.flatMap(({ id, style }) => (style === 'leg' ? id : []));

function peaksInView(tab) {
  const { width, height } = tab.size();
  const isInView = ({ x, y }) => x > 0 && x < width && y > 50 && y < height;
  return tab
    .state()
    .peaks.flatMap((peak) => (isInView(screenPoint(peak, tab.state().camera, tab.size())) ? peak.id : []));
}

test('the Planned chip frames the plan, and numbers and joins each day by itself', () => {
  const tab = headlessMap({ plans: PLANS, climbed: ['musala'] });
  assert.deepEqual([marks(tab).ruy, marks(tab).musala, legs(tab)], ['planned', 'climbed', []]);
  tab.panTo(findPeak('vihren'), 12);
  tab.map.filter('planned');
  assert.deepEqual([marks(tab), legs(tab)], [{ ruy: 1, strazha: 2, musala: 1, botev: 'planned' }, ['ruy-strazha']]);
  assert.deepEqual(peaksInView(tab), ['ruy', 'strazha', 'musala', 'botev']);
  assert.deepEqual(marks(headlessMap({ plans: PLANS, settings: tab.settings })), marks(tab));
  tab.map.showOuting(['ruy', 'strazha'].map(findPeak));
  assert.deepEqual(peaksInView(tab), ['ruy', 'strazha']);
});

test('a peak that is taken off the plan keeps its marker while it is selected', () => {
  const tab = headlessMap({ plans: PLANS });
  tab.map.filter('planned');
  tab.map.select(findPeak('ruy'));
  tab.map.setDiary({ climbed: new Set(), plans: PLANS.slice(1) });
  assert.deepEqual([marks(tab).ruy, marks(tab).strazha, legs(tab)], ['unclimbed_selected', 1, []]);
  tab.map.showList();
  assert.equal(marks(tab).ruy, undefined);
});

test('measuring from a planned peak lists every peak', () => {
  const tab = headlessMap({ plans: PLANS });
  tab.map.filter('planned');
  tab.map.measureFrom(findPeak('ruy'));
  assert.deepEqual([tab.state().status, tab.state().peaks.length], [null, 39]);
});
