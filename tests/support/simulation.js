import assert from 'node:assert/strict';
import { setImmediate as settle } from 'node:timers/promises';
import { create } from 'axios';
import { PEAKS } from '../../rules/catalogue.js';
import { climbFields } from '../../rules/climb.js';
import { createAccount } from '../../state/core/account.js';
import { createApiClient } from '../../state/core/api_client.js';
import { handClock } from './headless_phone.js';
import { memoryStorage, memoryVault } from './memory_disk.js';
import { createStandIn } from './stand_in.js';

const EMAIL = 'hiker@example.com';
const START = Date.parse('2026-07-11T09:00:00.000Z');
const never = new Promise(() => {});
const pick = (list, number) => list[number % list.length];

/** Requests and replies wait here until a step of the history decides their fate. */
function createNetwork(server) {
  const network = { packets: [], reliable: true };
  network.adapter = async (request) =>
    network.reliable || request.url.startsWith('/auth/code') || request.url.startsWith('/auth/verify')
      ? server.answer(request)
      : new Promise((resolve, reject) => network.packets.push({ request, resolve, reject }));

  network.move = (number, fate) => {
    if (network.packets.length === 0) return;
    const [packet] = network.packets.splice(number % network.packets.length, 1);
    const ghost = { request: packet.request, resolve() {}, reject() {} };
    if (fate === 'repeat' || fate === 'time out') network.packets.push(ghost);
    if (fate === 'drop' || fate === 'time out') return packet.reject(new Error('Lost'));
    const reply = packet.reply ?? server.answer(packet.request);
    if (fate === 'delay reply') network.packets.push({ ...packet, reply });
    else if (fate === 'drop reply') packet.reject(new Error('Lost'));
    else packet.resolve(reply);
  };
  return network;
}

function createPhone({ skew, network, server, written }) {
  const phone = { disk: new Map(), clock: handClock(START + skew), process: null };

  phone.launch = async () => {
    if (phone.process) phone.process.writesLeft = 0;
    phone.account?.stop();
    const process = (phone.process = { writesLeft: Infinity, dead: false });
    const storage = memoryStorage(phone.disk, (key, value) => {
      // A killed app's write never returns.
      if ((process.dead ||= process.writesLeft-- <= 0)) return never;
      if (value && key.includes('/climb/'))
        written.push({ id: key.split('/').at(-1), ...climbFields(JSON.parse(value).value) });
    });
    const adapter = (request) => (process === phone.process && !process.dead ? network.adapter(request) : never);
    const api = createApiClient({ sendRequest: create({ adapter }) });
    phone.account = createAccount({ storage, vault: memoryVault(storage), api, clock: phone.clock });
    await phone.account.resume();
    phone.account.sync();
  };
  phone.session = () => phone.account.store.getState().session;
  phone.signIn = async () => {
    await phone.account.requestCode({ email: EMAIL });
    await phone.account.signIn({ email: EMAIL, code: server.codeFor(EMAIL) });
  };
  return phone;
}

/** Plays one history on three phones, heals the network, and checks what they end up with. */
export async function playHistory({ skews, steps }) {
  const serverClock = handClock(START);
  const server = createStandIn({ now: serverClock.now, pageSize: 2 });
  const network = createNetwork(server);
  const written = [];
  const toasted = [];
  const badges = new Set();
  const phones = skews.map((skew) => createPhone({ skew, network, server, written }));
  for (const phone of phones) await phone.launch().then(phone.signIn);
  await settle();
  network.reliable = false;

  function change({ diary, sync }, kind, number, label) {
    const seen = kind === 'log' ? undefined : pick(diary.store.getState().climbs, number);
    const id = seen?.id ?? label;
    const climb = { id, peak_id: pick(PEAKS, number).id, climbed_on: '2020-01-01', notes: label };
    (seen && kind === 'delete' ? diary.remove(id) : diary.save(climb)).then((unlocked = []) => {
      toasted.push({ id, seen, ...climbFields(diary.store.getState().rows.get(id)) });
      unlocked.forEach((badge) => badges.add(badge));
      sync.run();
    });
  }

  for (const [index, { kind, who, number, fates, wait }] of steps.entries()) {
    const phone = phones[who];
    for (const clock of [serverClock, ...phones.map((each) => each.clock)]) clock.pass(wait);
    if (phone.process.dead || kind === 'restart') await phone.launch();
    if (!phone.session()) phone.signIn();
    else if (kind === 'kill') phone.process.writesLeft = number % 5;
    else if (kind === 'sign out') phone.account.signOut();
    else if (kind === 'end tokens') server.endAllTokens();
    else if (kind === 'sync' || kind === 'restart') phone.account.sync();
    else change(phone.session(), kind, number, `step-${index}`);
    await settle();
    for (const [choice, fate] of fates) {
      network.move(choice, fate);
      await settle();
    }
  }

  network.reliable = true;
  while (network.packets.length > 0) network.move(0, 'deliver');
  await settle();
  for (const phone of phones) {
    await phone.launch();
    await phone.account.sync();
    if (!phone.session()) await phone.signIn();
    await phone.account.sync();
  }
  for (const phone of [...phones, ...phones]) await phone.account.sync();

  checkOutcome({ phones, kept: server.rowsOf(EMAIL), written, toasted, badges });
  return toasted.length;
}

function checkOutcome({ phones, kept, written, toasted, badges }) {
  const byId = (rows) => new Map(rows.map((row) => [row.id, { id: row.id, ...climbFields(row) }]));
  const final = byId(kept);
  const diaries = phones.map((phone) => phone.session().diary.store.getState());

  for (const { rows, unlocks } of diaries) {
    assert.deepEqual(byId([...rows.values()]), final, 'every phone holds what the server holds');
    assert.ok(
      [...rows.values()].every((row) => row.sync_state === 'synced'),
      'nothing is left pending',
    );
    assert.deepEqual(unlocks, diaries[0].unlocks, 'every phone has the same badges');
    assert.ok(
      [...badges].every((id) => unlocks.has(id)),
      'no badge that was shown is lost',
    );
  }
  for (const row of final.values()) {
    assert.ok(
      written.some((version) => JSON.stringify(version) === JSON.stringify(row)),
      'no row is invented',
    );
  }
  for (const save of toasted) {
    const winner = final.get(save.id);
    assert.ok(winner?.updated_at >= save.updated_at, 'a save is lost only to one at least as new');
    assert.ok(winner.updated_at > save.updated_at || winner.deleted || !save.deleted, 'a delete wins a tie');
    assert.ok(!save.seen || save.updated_at > save.seen.updated_at, 'a change outranks the version it was made to');
  }
}
