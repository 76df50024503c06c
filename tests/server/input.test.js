import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { startLocalApi } from '../support/local_api.js';
import { climbBody } from '../support/samples.js';

test('bad input gets a 400 that names the field', async (t) => {
  const api = await startLocalApi(t);
  const hiker = await api.signIn();
  const bad = {
    peak_id: ['everest', 7, undefined, '__proto__'],
    climbed_on: ['2026-02-30', '1899-12-31', '01.07.2026', '2026-07-01T00:00:00.000Z', null],
    notes: ['я'.repeat(2001), 5, ['x']],
    created_at: ['yesterday', 1782000000000],
    updated_at: ['2026-02-30T00:00:00.000Z', '+275760-09-13T00:00:00.000Z'],
    deleted: ['true', 1],
  };
  const names = ({ status, data }, field) =>
    assert.deepEqual([status, data.error.message.includes(field)], [400, true], field);
  for (const [field, values] of Object.entries(bad)) {
    for (const value of values) names(await hiker.put(randomUUID(), { [field]: value }), field);
  }
  names(await hiker.put('not-a-uuid'), 'id');
  names(await hiker.call('GET', '/climbs?since=soon'), 'since');
  names(await hiker.call('PUT', '/achievements/first-summit', { unlocked_at: 'now' }), 'unlocked_at');
  names(await api.call('POST', '/auth/code', { email: 'a@example.com', language: 'de' }), 'language');
  names(await api.call('POST', '/auth/verify', { email: 'a@example.com' }), 'code');
  assert.deepEqual(await hiker.pullAll(), []);
});

test('broken JSON, a broken path, a huge body and an unknown route get our error shape', async (t) => {
  const api = await startLocalApi(t);
  const replies = [
    await api.call('POST', '/auth/code', Buffer.from('{"email":')),
    await api.call('POST', '/auth/code'),
    await api.call('PUT', '/climbs/%E0%A4%A'),
    await api.call('POST', '/auth/code', { email: 'x'.repeat(33000) }),
    await api.call('GET', '/nowhere'),
  ];
  assert.deepEqual(
    replies.map(({ status, data }) => [status, Object.keys(data.error).join()]),
    [400, 400, 400, 413, 404].map((status) => [status, 'code,message']),
  );
});

test('no JSON in any field causes a 500', async (t) => {
  const hiker = await (await startLocalApi(t)).signIn();
  const value = fc.oneof(fc.jsonValue(), fc.string({ unit: 'binary' }));
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...Object.keys(climbBody())), value, async (field, junk) => {
      assert.ok([200, 400].includes((await hiker.put(randomUUID(), { [field]: junk })).status));
    }),
    { seed: 39, numRuns: 200 },
  );
});

test('notes stay text, are counted in code points, and lose only what no database can hold', async (t) => {
  const hiker = await (await startLocalApi(t)).signIn();
  const same = ['🏔'.repeat(2000), "'); drop table climbs; --", '<b>Връх</b>\n"две"\\'];
  for (const notes of [...same, 'a\0b\uD83C']) await hiker.put(randomUUID(), { notes });
  assert.deepEqual(
    (await hiker.pullAll()).map(({ notes }) => notes),
    [...same, 'ab\uFFFD'],
  );
});

test('an account stops at 50,000 climbs, and can still edit', async (t) => {
  const api = await startLocalApi(t);
  const hiker = await api.signIn();
  const id = randomUUID();
  await hiker.put(id);
  await api.db.updateTable('accounts').set({ climb_count: 49998 }).execute();
  const replies = await Promise.all([1, 2, 3, 4].map(() => hiker.put(randomUUID())));
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 200, 409, 409]);
  assert.equal((await hiker.put(id, { notes: 'Edit', updated_at: '2026-07-05T00:00:00.000Z' })).data.notes, 'Edit');
});

test('a route that takes no body accepts any label on none, and JSON needs no label', async (t) => {
  const api = await startLocalApi(t);
  for (const type of [undefined, 'application/json', 'application/x-www-form-urlencoded', 'text/plain']) {
    const label = type ? { 'content-type': type } : {};
    for (const [method, path, body] of [
      ['POST', '/auth/logout'],
      ['DELETE', '/account'],
      ['POST', '/auth/code', Buffer.from('{"email":"ana@example.com"}')],
    ]) {
      const headers = { ...label, authorization: `Bearer ${(await api.signIn()).token}` };
      assert.equal((await fetch(api.url + path, { method, headers, body })).status, 204, `${path} as ${type}`);
    }
  }
});
