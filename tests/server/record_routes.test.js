import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { preparedQuery } from '../../server/records/prepared_query.js';
import { startLocalApi } from '../support/local_api.js';
import { climbBody, manyClimbs } from '../support/samples.js';

const newHiker = async (t) => (await startLocalApi(t)).signIn();
const withIds = (climbs) => climbs.map((climb) => ({ id: randomUUID(), ...climb }));
const atMinute = (minute) => `2026-07-02T10:${minute}:00.000Z`;

test('a batch answers each row in its place, and a bad row costs no other', async (t) => {
  const hiker = await newHiker(t);
  const [good, unknown] = withIds([climbBody(), climbBody({ peak_id: 'kom' })]);
  const again = { ...good, notes: 'Again', updated_at: atMinute(10) };
  const { data } = await hiker.call('POST', '/climbs/batch', { climbs: [good, unknown, null, climbBody(), again] });
  assert.deepEqual(
    data.results.map(({ stored, kept, error }) => stored ?? kept?.notes ?? error.code),
    [true, 'unknown_peak', 'invalid_request', 'invalid_request', 'Again'],
  );
  assert.deepEqual(await hiker.pullAll(), [data.results[4].kept]);
});

test('a batch holds 1,000 rows and 2 MB, and one past either is refused whole', async (t) => {
  const hiker = await newHiker(t);
  const send = async (climbs) => (await hiker.call('POST', '/climbs/batch', { climbs })).data.error?.code;
  assert.equal(await send(withIds(manyClimbs(1001))), 'batch_too_large');
  assert.equal(await send('all of them'), 'invalid_request');
  assert.equal(await send(withIds(manyClimbs(520, { notes: 'я'.repeat(2000) }))), 'too_large');
  assert.deepEqual(await hiker.pullAll(), []);
  assert.equal(await send(withIds(manyClimbs(1000))), undefined);
  assert.equal((await hiker.pullAll()).length, 1000);
});

test('a write that omits the precision keeps it, unless it changes the day', async (t) => {
  const hiker = await newHiker(t);
  const id = randomUUID();
  const put = async (minute, changes) => (await hiker.put(id, { updated_at: atMinute(minute), ...changes })).data;
  assert.equal((await put(10, { date_precision: 'month' })).date_precision, 'month');
  assert.equal((await put(11, { notes: 'Edited' })).date_precision, 'month');
  assert.equal((await put(12, { climbed_on: '2026-07-02' })).date_precision, undefined);
  for (const date_precision of ['year', 'unknown', 'decade'])
    assert.equal((await put(13, { date_precision })).error.code, 'invalid_precision');
});

test('plans have the same routes, and their own checks', async (t) => {
  const hiker = await newHiker(t);
  const { created_at, updated_at } = climbBody();
  const plan = {
    planned_on: '2031-05-03',
    position: 1,
    added_on: '2026-07-01',
    created_at,
    updated_at,
    deleted: false,
  };
  const codeOf = async (id, body) => (await hiker.call('PUT', `/plans/${id}`, body)).data.error?.code;
  assert.equal(await codeOf('kom', plan), 'unknown_peak');
  assert.equal(await codeOf('ruy', { ...plan, planned_on: 'Saturday' }), 'invalid_plan_day');
  assert.equal(await codeOf('ruy', plan), undefined);
  assert.deepEqual((await hiker.call('GET', '/plans')).data.plans, [
    { peak_id: 'ruy', user_id: hiker.user_id, ...plan },
  ]);
});

test('a row cannot name its own owner, nor grow without bound', async (t) => {
  const hiker = await newHiker(t);
  const id = randomUUID();
  const { data } = await hiker.put(id, { id: randomUUID(), user_id: 'another', one: 'x'.repeat(15000) });
  assert.deepEqual([data.id, data.user_id], [id, hiker.user_id]);
  const grown = await hiker.put(id, { updated_at: atMinute(10), two: 'x'.repeat(15000) });
  assert.deepEqual([grown.status, grown.data.error.code], [413, 'record_too_large']);
  assert.deepEqual(
    Object.keys((await hiker.put(id, { updated_at: atMinute(11), deleted: true })).data).includes('one'),
    false,
  );
});

test('no JSON in a row’s history, or under any name, causes a 500', async (t) => {
  const hiker = await newHiker(t);
  const id = randomUUID();
  const names = ['stamps', 'claimed_at', 'notes_version', 'notes_replaced', 'rival_notes', 'toString', 'valueOf', 'x'];
  const junk = fc.dictionary(fc.constantFrom(...names), fc.jsonValue({ maxDepth: 2 }), { maxKeys: 2 });
  await fc.assert(
    fc.asyncProperty(junk, fc.constantFrom('', '?merge=fields'), fc.nat(49), async (extra, query, minute) => {
      const body = climbBody({ ...extra, notes: `${minute}`, updated_at: atMinute(10 + minute) });
      assert.ok([200, 400, 413].includes((await hiker.call('PUT', `/climbs/${id}${query}`, body)).status));
    }),
    { seed: 39, numRuns: 200 },
  );
});

test('only the holder of an address learns that its earlier account was deleted', async (t) => {
  const api = await startLocalApi(t);
  const leaver = await api.signIn();
  await leaver.call('DELETE', '/account');
  assert.equal((await leaver.call('GET', '/climbs')).data.error.code, 'account_deleted');
  const isToldOf = async (hiker) =>
    (await hiker.call('GET', `/account?earlier=${leaver.user_id}`)).data.earlier_deleted;
  assert.deepEqual([await isToldOf(await api.signIn(leaver.email)), await isToldOf(await api.signIn())], [true, false]);
});

test('a prepared query gives each column its own value, in whatever order they are named', async (t) => {
  const api = await startLocalApi(t);
  await api.signIn();
  const update = preparedQuery((slot) =>
    api.db
      .updateTable('accounts')
      .where('language', '=', 'en')
      .set({ climb_count: slot(({ count }) => count), last_change: slot(({ change }) => change) })
      .returning(['last_change', 'climb_count']),
  );
  assert.deepEqual(await update(api.db, { change: 1, count: 2 }), [{ last_change: 1, climb_count: 2 }]);
});
