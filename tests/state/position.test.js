import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { createPosition } from '../../state/core/position.js';
import { handClock } from '../support/headless_phone.js';
import { SOFIA } from '../support/samples.js';

const HOUR = 3600000;

async function watched(changes) {
  const clock = handClock(100 * HOUR);
  const phone = { answer: 'granted', servicesOn: true, lastFix: null, watches: new Set(), prompts: 0, ...changes };
  let remembered = 'unknown';
  const position = createPosition({
    clock,
    permission: { remembered: () => remembered, remember: (answer) => (remembered = answer) },
    locator: {
      permission: async () => phone.answer,
      ask: async () => ++phone.prompts && phone.answer,
      servicesOn: async () => phone.servicesOn,
      lastFix: async () => phone.lastFix,
      watch: (watch) => phone.watches.add(watch) && (() => phone.watches.delete(watch)),
    },
  });
  const release = position.need();
  await nextTurn();
  const report = (fix) =>
    phone.watches.forEach(({ onFix }) => onFix({ ...SOFIA, accuracy: 10, at: clock.time, ...fix }));
  return { phone, clock, position, release, report, state: position.store.getState };
}

test('needing the position never prompts', async () => {
  const { phone, state } = await watched({ answer: 'unknown' });
  assert.deepEqual([state().status, phone.prompts, phone.watches.size], ['not_asked', 0, 0]);
});

test('two screens share one watch, which gives up within 10 s, keeps the last fix, and can retry', async () => {
  const lastFix = { ...SOFIA, accuracy: 10, at: 90 * HOUR };
  const { phone, clock, position, report, state } = await watched({ lastFix });
  position.need();
  await nextTurn();
  assert.deepEqual([state().status, phone.watches.size], ['searching', 1]);
  await clock.pass(9999);
  assert.deepEqual(state(), { status: 'timed_out', fix: lastFix, latestFix: lastFix });
  await position.ask();
  assert.deepEqual([state().status, phone.watches.size], ['searching', 1]);
  report();
  assert.equal(state().status, 'live');
});

test('a cached fix is not live, and a live one grows old', async () => {
  const { clock, report, state } = await watched();
  report({ at: 99 * HOUR });
  assert.deepEqual([state().status, state().fix.at], ['searching', 99 * HOUR]);
  report();
  await clock.pass(HOUR);
  assert.deepEqual([state().status, state().fix.at], ['timed_out', 100 * HOUR]);
});

test('the fix for lists waits for a step of 20 m, while the latest fix follows every report', async () => {
  const { clock, report, state } = await watched();
  report();
  const before = state().fix;
  await clock.pass(5000);
  report({ lat: SOFIA.lat + 0.00005, accuracy: 80 });
  assert.equal(state().fix, before);
  assert.deepEqual(state().latestFix, { ...SOFIA, lat: SOFIA.lat + 0.00005, accuracy: 80, at: clock.time });
  report({ lat: SOFIA.lat + 0.001 });
  assert.equal(state().fix.lat, SOFIA.lat + 0.001);
});

test('a fix stamped ahead of the phone’s clock ages from the moment that it came', async () => {
  const { clock, report, state } = await watched();
  report({ at: clock.time + HOUR });
  assert.equal(state().latestFix.at, clock.time);
});

test('a cached fix never replaces a newer one', async () => {
  const { clock, position, report, state } = await watched();
  report();
  position.setInFront(false);
  position.setInFront(true);
  await nextTurn();
  report({ at: clock.time - HOUR, lat: 0 });
  assert.deepEqual([state().status, state().latestFix.lat], ['searching', SOFIA.lat]);
});

test('the watch runs only in the foreground, and only while a screen needs it', async () => {
  const { phone, clock, position, release } = await watched();
  position.setInFront(false);
  assert.equal(phone.watches.size, 0);
  position.setInFront(true);
  await nextTurn();
  assert.equal(phone.watches.size, 1);
  release();
  await clock.pass(1000);
  assert.equal(phone.watches.size, 0);
});

test('a permission or service that is taken away hides the position', async () => {
  for (const [change, status] of [
    [{ answer: 'denied' }, 'denied'],
    [{ servicesOn: false }, 'services_off'],
  ]) {
    const { phone, position, report, state } = await watched();
    report();
    Object.assign(phone, change);
    await position.refresh();
    assert.deepEqual([state(), phone.watches.size], [{ status, fix: null, latestFix: null }, 0]);
  }
});

test('an app that has stopped leaves no timer running, whether its screens close before or after', async () => {
  const [early, late] = [await watched(), await watched()];
  early.release();
  early.position.setInFront(false);
  late.position.setInFront(false);
  late.release();
  assert.deepEqual([early.clock.timers.size, late.clock.timers.size], [0, 0]);
});
