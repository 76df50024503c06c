import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { httpClient } from '../support/http_client.js';
import { START, startLocalApi } from '../support/local_api.js';
import { climbBody, manyClimbs, newEmail } from '../support/samples.js';
import { createStandIn } from '../support/stand_in.js';

function startStandIn() {
  const clock = { time: START };
  const { answer, codeFor } = createStandIn({ now: () => clock.time });
  return { ...httpClient('', codeFor, { adapter: async (request) => answer(request) }), clock, codeFor };
}

const [EARLY, LATE] = ['2026-07-02T10:05:00.000Z', '2026-07-02T10:10:00.000Z'];

for (const [name, start] of Object.entries({ 'the server': startLocalApi, 'the stand-in': startStandIn })) {
  describe(name, () => {
    test('signs in once with a code, however the address and the code are typed', async (t) => {
      const api = await start(t);
      assert.equal((await api.call('POST', '/auth/code', { email: ' Ana@Example.com ' })).status, 204);
      const code = api.codeFor('ana@example.com').replace(/^.../, '$& ');
      const verify = () => api.call('POST', '/auth/verify', { email: 'ANA@example.com', code });
      const { status, data } = await verify();
      assert.deepEqual([status, Object.keys(data)], [200, ['token', 'user_id']]);
      assert.equal((await verify()).status, 401);
      assert.equal((await api.signIn('ana@example.com')).user_id, data.user_id);
    });

    test('refuses a bad address, a replaced code and an expired one', async (t) => {
      const api = await start(t);
      const email = newEmail();
      assert.equal((await api.call('POST', '/auth/code', { email: 'ana@' })).status, 400);
      const requestCode = () => api.call('POST', '/auth/code', { email }).then(() => api.codeFor(email));
      const [first, second] = [await requestCode(), await requestCode()];
      assert.equal((await api.call('POST', '/auth/verify', { email, code: first })).status, 401);
      api.clock.time += 10 * 60000;
      assert.equal((await api.call('POST', '/auth/verify', { email, code: second })).status, 401);
    });

    test('asks for a token on every account route', async (t) => {
      const stranger = (await start(t)).hiker({ token: 'made-up' });
      for (const route of [
        'GET /climbs',
        `PUT /climbs/${randomUUID()}`,
        'GET /achievements',
        'PUT /achievements/first-summit',
        'POST /auth/logout',
        'DELETE /account',
      ]) {
        const { status, data } = await stranger.call(...route.split(' '));
        assert.deepEqual([status, data.error.code], [401, 'unauthorized'], route);
      }
    });

    test('keeps the newer row; on a tie a delete wins, and otherwise its own', async (t) => {
      const hiker = await (await start(t)).signIn();
      const id = randomUUID();
      const kept = async (changes) => (await hiker.put(id, changes)).data;
      const row = (changes) => ({ id, user_id: hiker.user_id, ...climbBody(changes) });
      const late = row({ notes: 'Late', updated_at: LATE });
      assert.deepEqual(await kept({ notes: ' Late ', updated_at: LATE }), late);
      assert.deepEqual(await kept({ deleted: true, updated_at: EARLY }), late);
      assert.deepEqual(await kept({ notes: 'Tie', updated_at: LATE }), late);
      const gone = row({ notes: '', deleted: true, updated_at: LATE });
      assert.deepEqual(await kept({ deleted: true, updated_at: LATE }), gone);
      assert.deepEqual(await kept({ updated_at: LATE }), gone);
      assert.deepEqual(await hiker.pullAll(), [gone]);
    });

    test('accepts a day that has begun somewhere, and any day on a deleted row', async (t) => {
      const hiker = await (await start(t)).signIn();
      const statusOf = async (changes) => (await hiker.put(randomUUID(), changes)).status;
      assert.equal(await statusOf({ climbed_on: '2026-07-12' }), 200);
      assert.equal(await statusOf({ climbed_on: '2026-07-13' }), 400);
      assert.equal(await statusOf({ climbed_on: '2026-07-14' }), 400);
      assert.equal(await statusOf({ climbed_on: '2026-07-14', deleted: true }), 200);
    });

    test('pages by its own time of change, also within one millisecond and when its clock steps back', async (t) => {
      const api = await start(t);
      const hiker = await api.signIn();
      await hiker.putAll(manyClimbs(1001));
      const first = await hiker.pull();
      const second = await hiker.pull(first.cursor);
      assert.deepEqual([first.climbs.length, first.more, second.climbs.length, second.more], [1000, true, 1, false]);
      assert.deepEqual(await hiker.pull(second.cursor), { climbs: [], cursor: second.cursor, more: false });
      api.clock.time -= 60000;
      await hiker.put(randomUUID(), { notes: 'Old', updated_at: '2001-01-01T00:00:00.000Z' });
      assert.deepEqual(
        (await hiker.pullAll(second.cursor)).map(({ notes }) => notes),
        ['Old'],
      );
    });

    test('keeps accounts apart, even under the same climb id', async (t) => {
      const api = await start(t);
      const [ana, boris] = [await api.signIn(), await api.signIn()];
      const id = randomUUID();
      await Promise.all([ana.put(id, { notes: 'Ana' }), boris.put(id, { notes: 'Boris', updated_at: LATE })]);
      assert.deepEqual(
        (await ana.pullAll()).map(({ notes }) => notes),
        ['Ana'],
      );
    });

    test('keeps the earliest time of an unlock', async (t) => {
      const hiker = await (await start(t)).signIn();
      for (const unlocked_at of [LATE, EARLY, LATE])
        await hiker.call('PUT', '/achievements/first-summit', { unlocked_at });
      const { data } = await hiker.call('GET', '/achievements');
      assert.deepEqual(data.achievements, [
        { achievement_id: 'first-summit', user_id: hiker.user_id, unlocked_at: EARLY },
      ]);
      assert.equal((await hiker.call('PUT', '/achievements/everest', { unlocked_at: LATE })).status, 400);
    });

    test('ends one token on logout, and all of them with the account', async (t) => {
      const api = await start(t);
      const email = newEmail();
      const phones = [await api.signIn(email), await api.signIn(email), await api.signIn(email)];
      const statuses = () => Promise.all(phones.map(async (phone) => (await phone.call('GET', '/climbs')).status));
      await phones[0].put(randomUUID());
      assert.equal((await phones[0].call('POST', '/auth/logout')).status, 204);
      assert.deepEqual(await statuses(), [401, 200, 200]);
      assert.equal((await phones[1].call('DELETE', '/account')).status, 204);
      assert.deepEqual(await statuses(), [401, 401, 401]);
      const again = await api.signIn(email);
      assert.notEqual(again.user_id, phones[0].user_id);
      assert.deepEqual(await again.pullAll(), []);
    });
  });
}
