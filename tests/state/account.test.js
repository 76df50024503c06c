import assert from 'node:assert/strict';
import { test } from 'node:test';
import { headlessPhone, signedInPhone } from '../support/headless_phone.js';
import { diskText, lose } from '../support/hikers_phones.js';
import { startLocalApi } from '../support/local_api.js';
import { manyClimbs, newEmail } from '../support/samples.js';

async function phoneWithDiary(t) {
  const server = await startLocalApi(t);
  const email = newEmail();
  const phone = await signedInPhone(server, email);
  await phone.save({ notes: 'Synced' });
  await phone.sync();
  return { server, email, phone };
}

const endTokens = (server) => server.db.deleteFrom('tokens').execute();

test('after a 401 another account never sees the pending climbs, and they upload on return', async (t) => {
  const { server, email, phone } = await phoneWithDiary(t);
  for (const notes of ['One', 'Two']) await phone.save({ notes });
  await phone.session().diary.keepDraft('peak-ruy', { changes: { notes: 'Private' } });
  await endTokens(server);
  await phone.sync();
  assert.deepEqual(phone.account.store.getState(), { session: null, ended: 'expired', deleting: false });

  const other = await server.signIn();
  await phone.signIn(other.email);
  assert.deepEqual([phone.notes(), phone.diary().drafts.size, phone.diary().unlocks.size], [[], 0, 0]);
  await phone.account.signOut();
  await phone.signIn(email);
  assert.deepEqual((await signedInPhone(server, email)).notes(), ['One', 'Synced', 'Two']);
  assert.deepEqual(await other.pullAll(), []);
});

test('a late 401 for an earlier account does not sign out the next one', async (t) => {
  const { phone } = await phoneWithDiary(t);
  let answer;
  phone.intercept = () => new Promise((resolve) => (answer = resolve));
  const stale = phone.sync();
  while (!answer) await new Promise(setImmediate);
  phone.intercept = null;
  await phone.account.signOut();
  const next = newEmail();
  await phone.signIn(next);
  answer({ status: 401, headers: {}, data: { error: { code: 'unauthorized' } } });
  await stale;
  assert.equal(phone.session().email, next);
});

test('an unreadable token asks for sign-in and loses no row', async (t) => {
  const { email, phone } = await phoneWithDiary(t);
  await phone.save({ notes: 'Pending' });
  const { read } = phone.vault;
  phone.vault.read = () => Promise.reject(new Error('Could not decrypt'));
  await phone.launch();
  assert.deepEqual(phone.account.store.getState(), { session: null, ended: 'expired', deleting: false });
  phone.vault.read = read;
  assert.deepEqual((await phone.signIn(email)).notes(), ['Pending', 'Synced']);
});

test('signing out clears the synced diary, and signing in brings it back', async (t) => {
  const { email, phone } = await phoneWithDiary(t);
  await phone.account.signOut();
  await phone.sync();
  assert.equal(diskText(phone), '');
  await phone.signIn(email);
  assert.deepEqual(phone.notes(), ['Synced']);
  assert.ok(phone.diary().unlocks.has('first-summit'));
});

test('signing out with no connection keeps unsynced climbs, and tells the server later', async (t) => {
  const { server, email, phone } = await phoneWithDiary(t);
  const oldToken = server.hiker({ token: phone.session().token });
  phone.offline = true;
  await phone.save({ notes: 'Unsynced' });
  await phone.account.signOut();
  assert.equal((await oldToken.call('GET', '/climbs')).status, 200);

  phone.offline = false;
  await (await phone.launch()).sync();
  assert.equal((await oldToken.call('GET', '/climbs')).status, 401);
  assert.deepEqual((await phone.signIn(email)).notes(), ['Synced', 'Unsynced']);
});

test('signing out before the first pull has ended keeps what the server may have lost', async (t) => {
  const { server, email, phone } = await phoneWithDiary(t);
  await server.db.deleteFrom('climbs').execute();
  await endTokens(server);
  await phone.sync();
  phone.intercept = (request, send) => (request.method === 'get' ? lose() : send());
  await phone.signIn(email);
  await phone.account.signOut();
  phone.intercept = null;
  await phone.signIn(email);
  assert.deepEqual((await signedInPhone(server, email)).notes(), ['Synced']);
});

test('deleting the account leaves nothing on the phone, and another phone cannot bring it back', async (t) => {
  const { server, email, phone } = await phoneWithDiary(t);
  const other = await signedInPhone(server, email);
  await phone.session().diary.keepDraft('peak-ruy', { changes: { notes: 'Draft' } });
  await phone.account.deleteAccount();
  assert.deepEqual(
    [phone.account.store.getState(), diskText(phone)],
    [{ session: null, ended: 'deleted', deleting: false }, ''],
  );
  await other.save({ notes: 'Too late' });
  await other.sync();
  assert.deepEqual([other.account.store.getState().ended, diskText(other)], ['deleted', '']);
  assert.deepEqual((await other.signIn(email)).notes(), []);
});

test('what a signed-out phone kept of an account that is then deleted is wiped, not uploaded', async (t) => {
  const { server, email, phone } = await phoneWithDiary(t);
  await phone.save({ notes: 'Left behind' });
  await phone.account.signOut();
  await (await signedInPhone(server, email)).account.deleteAccount();
  assert.deepEqual((await phone.signIn(email)).notes(), []);
  assert.doesNotMatch(diskText(phone), /Left behind/);
});

test('signing out frees the rows of a restore that filled the storage, so another account can save', async (t) => {
  const server = await startLocalApi(t);
  const hiker = await server.signIn();
  await hiker.putAll(manyClimbs(1500));
  const phone = await Object.assign(headlessPhone(server), { mostKeys: 1200 }).launch();
  await phone.signIn(hiker.email);
  assert.deepEqual([phone.diary().restoring, phone.session().sync.store.getState().failure], [true, 'storage']);
  await phone.account.signOut();
  await phone.sync();
  assert.equal(diskText(phone), '');
  await (await phone.signIn(newEmail())).save({ notes: 'Room again' });
  assert.deepEqual(phone.notes(), ['Room again']);
});

test('a session of a newer format is left as it is, and nobody can sign in over it', async (t) => {
  const { email, phone } = await phoneWithDiary(t);
  phone.disk.set('session', '{"format":99,"value":{"who":1}}');
  const before = diskText(phone);
  await phone.launch();
  assert.equal(phone.account.store.getState().ended, 'newer_format');
  await assert.rejects(phone.signIn(email), { kind: 'newer_format' });
  assert.equal(diskText(phone), before);
});

test('deleting the account with no connection changes nothing', async (t) => {
  const { phone } = await phoneWithDiary(t);
  const before = diskText(phone);
  phone.offline = true;
  await assert.rejects(phone.account.deleteAccount(), { kind: 'unreachable' });
  assert.equal(diskText(phone), before);
});

test('a delete whose reply is lost still ends in a wipe, after a restart too', async (t) => {
  const { phone } = await phoneWithDiary(t);
  phone.intercept = (request, send) =>
    request.method === 'delete' ? send().then(() => (phone.offline = true) && lose()) : send();
  await assert.rejects(phone.account.deleteAccount());
  await phone.sync();
  assert.equal((await phone.launch()).account.store.getState().deleting, true);
  phone.offline = false;
  await (await phone.launch()).sync();
  assert.equal(diskText(phone), '');
});

test('a delete that never arrived does not turn a later 401 into a wipe', async (t) => {
  const { server, phone } = await phoneWithDiary(t);
  phone.intercept = (request, send) => (request.method === 'delete' ? lose() : send());
  await assert.rejects(phone.account.deleteAccount());
  await phone.sync();
  await endTokens(server);
  await (await phone.launch()).sync();
  assert.equal(phone.session(), null);
  assert.match(diskText(phone), /Synced/);
});

test('a token that had already ended deletes nothing, and does not claim to', async (t) => {
  const { server, phone } = await phoneWithDiary(t);
  await endTokens(server);
  await assert.rejects(phone.account.deleteAccount(), { kind: 'unauthorized' });
  await phone.sync();
  assert.equal(phone.account.store.getState().ended, 'expired');
  assert.match(diskText(phone), /Synced/);
});

test('a signed-in app starts with no network', async (t) => {
  const { server, phone } = await phoneWithDiary(t);
  const restarted = Object.assign(headlessPhone(server, phone.disk), { offline: true });
  assert.deepEqual((await restarted.launch()).notes(), ['Synced']);
});
