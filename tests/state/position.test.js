import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as settle } from 'node:timers/promises';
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
  await settle();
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
  await settle();
  assert.deepEqual([state().status, phone.watches.size], ['searching', 1]);
  await clock.pass(9999);
  assert.deepEqual(state(), { status: 'timed_out', fix: lastFix });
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

test('standing still redraws nothing, and walking does', async () => {
  const { report, state } = await watched();
  report();
  const before = state();
  report({ lat: SOFIA.lat + 0.00005 });
  assert.equal(state(), before);
  report({ lat: SOFIA.lat + 0.001 });
  assert.equal(state().fix.lat, SOFIA.lat + 0.001);
});

test('the watch runs only in the foreground, and only while a screen needs it', async () => {
  const { phone, clock, position, release } = await watched();
  position.setInFront(false);
  assert.equal(phone.watches.size, 0);
  position.setInFront(true);
  await settle();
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
    assert.deepEqual([state(), phone.watches.size], [{ status, fix: null }, 0]);
  }
});
