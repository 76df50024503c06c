import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { signedInPhone } from '../support/headless_phone.js';
import { diskText, MINUTE, twoPhonesWithClimb } from '../support/hikers_phones.js';
import { startLocalApi } from '../support/local_api.js';
import { newEmail } from '../support/samples.js';
import { scratchFolder } from '../support/scratch.js';

/** Returns a function that starts a server on the backup, an hour later, and points these phones at it. */
async function backUp(t, server) {
  const folder = scratchFolder();
  t.after(folder.remove);
  const databaseUrl = folder.file();
  await sql`vacuum into ${databaseUrl}`.execute(server.db);
  return async (...phones) => {
    const restored = await startLocalApi(t, { databaseUrl });
    restored.clock.time = server.clock.time + 60 * MINUTE;
    for (const phone of phones) [phone.server, phone.clock.time] = [restored, restored.clock.time];
    return restored;
  };
}

test('phones refill a restored backup by themselves, even after another phone has written to it', async (t) => {
  const { server, email, a, b, id } = await twoPhonesWithClimb(t);
  const doomed = await a.save({ notes: 'Deleted since' });
  await a.sync();
  const restore = await backUp(t, server);
  await a.save({ peak_id: 'botev', notes: 'Today' });
  await a.edit(id, { notes: 'Edited since' });
  await a.remove(doomed);
  await a.act((diary) => diary.planPeaks(['ruy'], '2026-08-01'));
  await a.sync();

  const restored = await restore(a, b);
  await b.edit(id, { climbed_on: '2026-07-02' });
  await b.save({ notes: 'Written after' });
  await b.sync();
  await a.sync();
  const fresh = await signedInPhone(restored, email);
  assert.deepEqual(fresh.notes(), ['Edited since', 'Today', 'Written after']);
  assert.deepEqual([fresh.row(id).climbed_on, fresh.rivals(id)], ['2026-07-02', []]);
  assert.deepEqual([fresh.diary().plans[0].id, fresh.diary().unlocks], ['ruy', a.diary().unlocks]);
});

test('a write that was acknowledged, and then lost before any pull, is sent again', async (t) => {
  const { server, email, a, id } = await twoPhonesWithClimb(t);
  const restore = await backUp(t, server);
  await a.edit(id, { notes: 'Acknowledged' });
  a.intercept = (request, send) => send().finally(() => (a.offline = request.method === 'put'));
  await a.sync();
  assert.equal(a.row(id).sync_state, 'synced');
  Object.assign(a, { intercept: null, offline: false });
  const restored = await restore(a);
  await (await a.launch()).sync();
  assert.deepEqual((await signedInPhone(restored, email)).notes(), ['Acknowledged']);
});

test('an account that is newer than the backup is refilled at its next sign-in, drafts kept', async (t) => {
  const server = await startLocalApi(t);
  const restore = await backUp(t, server);
  const email = newEmail();
  const phone = await signedInPhone(server, email);
  const firstId = phone.session().userId;
  await phone.save({ notes: 'Newcomer' });
  await phone.session().diary.keepDraft('peak-ruy', { changes: { notes: 'Draft' } });
  await phone.sync();

  const restored = await restore(phone);
  const stranger = await restored.signIn();
  await stranger.call('DELETE', '/account');
  await phone.sync();
  assert.equal(phone.account.store.getState().ended, 'expired');
  await phone.signIn(email);
  assert.deepEqual((await signedInPhone(restored, email)).notes(), ['Newcomer']);
  assert.equal(phone.diary().drafts.get('peak-ruy').changes.notes, 'Draft');
  assert.ok(!diskText(phone).includes(firstId));
});

test('the diary of an account that was deleted and made again since the backup uploads', async (t) => {
  const { server, email, a } = await twoPhonesWithClimb(t);
  const restore = await backUp(t, server);
  await a.account.deleteAccount();
  await a.signIn(email);
  await a.save({ notes: 'Second life' });
  await a.sync();

  const restored = await restore(a);
  await a.sync();
  await a.signIn(email);
  assert.ok((await signedInPhone(restored, email)).notes().includes('Second life'));
});

test('a server that has lost nothing is never pulled twice', async (t) => {
  const { a, b, id, syncAll } = await twoPhonesWithClimb(t);
  const fromStart = [];
  a.intercept = (request, send) => {
    if (request.params?.verify && !request.params.since) fromStart.push(request.url);
    return send();
  };
  await a.edit(id, { notes: 'Mine' });
  await b.edit(id, { notes: 'Theirs' });
  await a.save();
  await syncAll(b, a);
  await (await a.launch()).sync();
  assert.deepEqual(fromStart, []);
});
