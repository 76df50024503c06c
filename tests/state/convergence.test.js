import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { playHistory } from '../support/simulation/history.js';

const HISTORIES = Number(process.env.HISTORIES ?? 150);
const YEAR = 365 * 24 * 3600 * 1000;

const weighted = (weights) =>
  fc.oneof(...Object.entries(weights).map(([value, weight]) => ({ arbitrary: fc.constant(value), weight })));

const fate = weighted({ deliver: 30, drop: 1, 'drop reply': 1, 'delay reply': 3, repeat: 1, 'time out': 1 });

const BY_HIKERS = { log: 4, 'add many': 1, rewrite: 10, sheet: 6, redate: 4, settle: 3, delete: 2 };
const OF_PLANS = { plan: 3, reorder: 1, unplan: 1 };
const OF_PHONES = { sync: 8, kill: 3, restart: 1, 'set clock': 1, 'sign out': 1 };
const OF_THE_SERVER = { 'end tokens': 1, 'back up': 3, restore: 2 };

const step = fc.record({
  kind: weighted({ ...BY_HIKERS, ...OF_PLANS, ...OF_PHONES, ...OF_THE_SERVER }),
  who: fc.nat(2),
  number: fc.nat(38),
  wait: fc.constantFrom(0, 1, 5000, 600000),
  fates: fc.array(fc.tuple(fc.nat(5), fate), { maxLength: 16, size: 'max' }),
});

const history = fc.record({
  skews: fc.array(fc.constantFrom(0, 1, -60000, 3600000, YEAR, -YEAR), { minLength: 3, maxLength: 3 }),
  steps: fc.array(step, { minLength: 5, maxLength: 60, size: 'max' }),
});

test('three phones converge and lose no text, whatever the network, clocks, crashes and backups do', async (t) => {
  const fates = {};
  await fc.assert(
    fc.asyncProperty(history, async (played) => {
      for (const [fate, count] of Object.entries(await playHistory(played))) fates[fate] = (fates[fate] ?? 0) + count;
    }),
    { numRuns: HISTORIES, seed: 39, endOnFailure: true },
  );
  for (const fate of ['kept', 'rivals', 'replaced', 'deleted'])
    assert.ok(fates[fate] > HISTORIES / 10, `few are ${fate}`);
  t.diagnostic(`${HISTORIES} histories; saved texts: ${JSON.stringify(fates)}`);
});
