import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { playHistory } from '../support/simulation.js';

const HISTORIES = Number(process.env.HISTORIES ?? 150);
const YEAR = 365 * 24 * 3600 * 1000;

const weighted = (weights) =>
  fc.oneof(...Object.entries(weights).map(([value, weight]) => ({ arbitrary: fc.constant(value), weight })));

const fate = weighted({ deliver: 12, drop: 1, 'drop reply': 1, 'delay reply': 3, repeat: 1, 'time out': 1 });

const step = fc.record({
  kind: weighted({ log: 5, edit: 8, delete: 3, sync: 5, kill: 3, restart: 1, 'sign out': 1, 'end tokens': 1 }),
  who: fc.nat(2),
  number: fc.nat(38),
  wait: fc.constantFrom(0, 1, 5000, 600000),
  fates: fc.array(fc.tuple(fc.nat(5), fate), { maxLength: 8 }),
});

const history = fc.record({
  skews: fc.array(fc.constantFrom(0, 1, -60000, 3600000, YEAR, -YEAR), { minLength: 3, maxLength: 3 }),
  steps: fc.array(step, { minLength: 5, maxLength: 50, size: 'max' }),
});

test('three phones converge, and lose no save, whatever the network, their clocks and their crashes do', async (t) => {
  let saves = 0;
  await fc.assert(
    fc.asyncProperty(history, async (played) => {
      saves += await playHistory(played);
    }),
    { numRuns: HISTORIES, seed: 39 },
  );
  assert.ok(saves > HISTORIES * 3, 'the histories really do save');
  t.diagnostic(`${HISTORIES} histories, ${saves} saves and deletes`);
});
