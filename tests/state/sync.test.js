import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { retryDelay } from '../../state/core/sync.js';
import { headlessPhone, signedInPhone } from '../support/headless_phone.js';
import { DAY, isClimbUpload, lose, MINUTE, ourError, twoPhones } from '../support/hikers_phones.js';
import { startLocalApi } from '../support/local_api.js';
import { manyClimbs } from '../support/samples.js';

test('a climb logged offline reaches a phone that pulled in the meantime', async (t) => {
  const { server, a, b } = await twoPhones(t);
  await a.save({ notes: 'Saturday' });
  [server.clock.time, b.clock.time] = [server.clock.time + DAY, b.clock.time + DAY];
  await b.save({ notes: 'Sunday' });
  await b.sync();
  server.clock.time += DAY;
  await a.sync();
  await b.sync();
  assert.deepEqual(b.notes(), ['Saturday', 'Sunday']);
});

test('a delete beats an older offline edit everywhere, and the badge stays', async (t) => {
  const { server, email, a, b } = await twoPhones(t);
  const id = await a.save({ notes: 'First' });
  await a.sync();
  await b.sync();
  b.clock.time += 5 * MINUTE;
  await b.edit(id, { notes: 'Edited' });
  a.clock.time += 10 * MINUTE;
  await a.remove(id);
  await a.sync();
  await b.sync();
  for (const phone of [a, b, await signedInPhone(server, email)]) {
    assert.deepEqual(phone.notes(), []);
    assert.ok(phone.diary().unlocks.has('first-summit'));
  }
});

test('an edit made during an upload outlives the reply, and is sent', async (t) => {
  const { a, b } = await twoPhones(t);
  const id = await a.save({ notes: 'v1' });
  a.intercept = async (request, send) => {
    const reply = await send();
    if (!isClimbUpload(request)) return reply;
    a.offline = true;
    await a.session().diary.editClimb({ id, changes: { notes: 'v2' } });
    return reply;
  };
  await a.sync();
  assert.deepEqual([a.row(id).notes, a.row(id).sync_state], ['v2', 'pending']);
  Object.assign(a, { intercept: null, offline: false });
  await a.sync();
  await b.sync();
  assert.deepEqual(b.notes(), ['v2']);
});

test('a clock that is a year fast freezes no row and blocks no pull', async (t) => {
  const { a, b } = await twoPhones(t);
  a.clock.time += 365 * DAY;
  const id = await a.save({ notes: 'From the future' });
  await a.sync();
  await b.sync();
  await b.edit(id, { notes: 'Corrected' });
  await b.save({ notes: 'Another' });
  await b.sync();
  await a.sync();
  assert.deepEqual(a.notes(), ['Another', 'Corrected']);
});

test('a refused climb is marked with the reason, holds up no other, and an edit sends it again', async (t) => {
  const { a } = await twoPhones(t);
  a.clock.time += 30 * DAY;
  const refused = await a.save({ climbed_on: '2026-08-01' });
  const fine = await a.save();
  await a.sync();
  await a.launch();
  assert.deepEqual([a.row(refused).sync_state, a.row(refused).refusal], ['conflict', 'future_day']);
  assert.equal(a.row(fine).sync_state, 'synced');

  await a.edit(refused, { climbed_on: '2026-07-02' });
  assert.equal(a.row(refused).sync_state, 'pending');
  await a.sync();
  assert.equal(a.row(refused).sync_state, 'synced');
});

test('a climb that the server keeps failing on holds up no other', async (t) => {
  const { a } = await twoPhones(t);
  const ids = [];
  for (const notes of ['bad', 'bad', 'bad', 'good']) ids.push(await a.save({ notes }));
  a.intercept = (request, send) => (request.data?.includes('"bad"') ? ourError(500, 'server_error') : send());
  await a.sync();
  await a.clock.pass(5 * MINUTE);
  assert.deepEqual(
    ids.map((id) => a.row(id).sync_state),
    ['pending', 'pending', 'pending', 'synced'],
  );
});

const loginPage = (status) => ({ status, headers: {}, data: '<html>Welcome to the hut</html>' });
const PASSING_TROUBLES = {
  408: ourError(408, 'timeout'),
  429: ourError(429, 'rate_limited'),
  503: ourError(503, 'unavailable'),
  'a login page': loginPage(200),
  'a login page that says 400': loginPage(400),
  'a login page that says 401': loginPage(401),
  'JSON that is not ours': { status: 200, headers: {}, data: { ok: true } },
};

for (const [trouble, reply] of Object.entries(PASSING_TROUBLES)) {
  test(`${trouble} leaves a climb pending, and the retry sends it`, async (t) => {
    const { a } = await twoPhones(t);
    const id = await a.save();
    a.intercept = () => reply;
    await a.sync();
    assert.equal(a.row(id).sync_state, 'pending');
    a.intercept = null;
    await a.clock.pass(5 * MINUTE);
    assert.equal(a.row(id).sync_state, 'synced');
  });
}

test('retries back off to a cap, with jitter, and respect Retry-After', async (t) => {
  const { a } = await twoPhones(t);
  const nextDelay = () => [...a.clock.timers].map(({ delay }) => delay / 1000);
  a.offline = true;
  const delays = [];
  for (await a.sync(); delays.length < 10; await a.clock.pass(DAY)) delays.push(...nextDelay());
  assert.deepEqual(delays, [2, 4, 8, 16, 32, 64, 128, 256, 300, 300]);
  assert.equal(retryDelay(3, 0), 4000);

  Object.assign(a, { offline: false, intercept: () => ourError(429, 'rate_limited', { 'retry-after': '900' }) });
  await a.sync();
  assert.deepEqual(nextDelay(), [900]);
});

test('runs never overlap, and a backlog is sent once', async (t) => {
  const { a } = await twoPhones(t);
  await a.save();
  await a.save();
  let [open, most, uploads] = [0, 0, 0];
  a.intercept = (request, send) => {
    most = Math.max(most, ++open);
    uploads += isClimbUpload(request);
    return send().finally(() => open--);
  };
  await Promise.all([a.sync(), a.sync(), a.sync()]);
  assert.deepEqual({ most, uploads }, { most: 1, uploads: 1 });
});

test('a restore that breaks off says so, allows logging, and finishes later', async (t) => {
  const server = await startLocalApi(t);
  const hiker = await server.signIn();
  await hiker.putAll(manyClimbs(1200));
  const phone = await headlessPhone(server).launch();
  phone.intercept = (request, send) => (request.params?.since ? Promise.reject(new Error('Lost')) : send());
  await phone.signIn(hiker.email);
  assert.deepEqual([phone.diary().restoring, phone.diary().climbs.length], [true, 1000]);

  await phone.save();
  phone.intercept = null;
  await phone.launch();
  await phone.sync();
  assert.deepEqual([phone.diary().restoring, phone.diary().climbs.length], [false, 1201]);
  assert.equal((await hiker.pullAll()).length, 1201);
});

test('the cursor does not move past rows that could not be stored', async (t) => {
  const { a, b } = await twoPhones(t);
  await a.save({ notes: 'Wanted' });
  await a.sync();
  const write = b.storage.multiSet;
  b.storage.multiSet = (pairs) => (pairs[0][0].includes('/climb/') ? Promise.reject(new Error('Full')) : write(pairs));
  await b.sync();
  assert.equal(b.session().sync.store.getState().failure, 'storage');
  b.storage.multiSet = write;
  await b.launch();
  await b.sync();
  assert.deepEqual(b.notes(), ['Wanted']);
});

test('a reply in one browser tab does not overwrite an edit made in another', async (t) => {
  const { server, a: first } = await twoPhones(t);
  const id = await first.save({ notes: 'First tab' });
  const second = await headlessPhone(server, first.disk).launch();
  await second.edit(id, { notes: 'Second tab' });
  await first.sync();
  assert.deepEqual((await second.launch()).notes(), ['Second tab']);
});

test('a refusal that comes after a newer edit does not mark that edit', async (t) => {
  const { a, b } = await twoPhones(t);
  a.clock.time += 30 * DAY;
  const id = await a.save({ climbed_on: '2026-08-01' });
  a.intercept = async (request, send) => {
    const reply = await send();
    if (reply.status !== 400) return reply;
    a.offline = true;
    await a.session().diary.editClimb({ id, changes: { climbed_on: '2026-07-02' } });
    return reply;
  };
  await a.sync();
  assert.equal(a.row(id).sync_state, 'pending');
  a.offline = false;
  await a.sync();
  await b.sync();
  assert.equal(b.row(id).climbed_on, '2026-07-02');
});

test('saving a refused climb as it is offers it again', async (t) => {
  const { server, a } = await twoPhones(t);
  a.clock.time += 30 * DAY;
  const id = await a.save({ climbed_on: '2026-08-01' });
  await a.sync();
  server.clock.time += 30 * DAY;
  await a.edit(id, {});
  await a.sync();
  assert.equal(a.row(id).sync_state, 'synced');
});

async function backlog(phone, count, changes) {
  const climbs = manyClimbs(count, changes).map((climb) => ({ ...climb, id: randomUUID() }));
  await phone.act((diary) => diary.addClimbs(climbs));
}

for (const [length, notes] of Object.entries({ short: 'Windy', 'the longest': 'я'.repeat(2000) })) {
  test(`1,000 pending climbs with ${length} notes are synced in at most 10 requests`, async (t) => {
    const { a, b } = await twoPhones(t);
    await backlog(a, 1000, { notes });
    let requests = 0;
    a.intercept = (_, send) => ++requests && send();
    await a.sync();
    assert.ok(requests <= 10, `${requests} requests`);
    await b.sync();
    assert.deepEqual([b.diary().climbs.length, b.diary().climbs], [1000, a.diary().climbs]);
  });
}

test('one climb goes by the spec’s own route, and a save starts the sync by itself', async (t) => {
  const { a } = await twoPhones(t);
  const id = randomUUID();
  const upload = new Promise((resolve) => {
    a.intercept = (request, send) => send().finally(() => isClimbUpload(request) && resolve(request));
  });
  await a.session().diary.addClimbs([{ id, peak_id: 'ruy', climbed_on: '2026-07-01', notes: '' }]);
  a.clock.pass(1000);
  const { method, url } = await upload;
  assert.deepEqual([method, url], ['put', `/climbs/${id}`]);
  await a.sync();
});

test('a signal too weak for a whole backlog still gets it through, in smaller parts', async (t) => {
  const { a } = await twoPhones(t);
  await backlog(a, 200);
  a.intercept = (request, send) => (request.data?.length > 16000 ? lose() : send());
  for (let retries = 0; retries < 12; retries++) await a.clock.pass(5 * MINUTE);
  assert.equal(a.session().diary.unsyncedCount(), 0);
});

test('a fault of our own is logged, and is not blamed on the disk or the signal', async (t) => {
  const { a } = await twoPhones(t);
  a.session().replica.finishRestoring = () => null.length;
  await a.sync();
  assert.equal(a.session().sync.store.getState().failure, 'fault');
  assert.deepEqual(
    a.faults.map(({ name }) => name),
    ['TypeError'],
  );
});
