import assert from 'node:assert/strict';
import { setImmediate as settle } from 'node:timers/promises';
import { climbKind } from '../../../rules/records/climb_kind.js';
import { KINDS } from '../../../rules/records/kinds.js';
import { unlockKind } from '../../../rules/records/unlock_kind.js';
import { handClock } from '../headless_phone.js';
import { createStandIn } from '../stand_in.js';
import { hikerActions } from './hiker.js';
import { createLedger } from './ledger.js';
import { createNetwork } from './network.js';
import { createPhone, EMAIL } from './phone.js';

const START = Date.parse('2026-07-11T09:00:00.000Z');
const RESTORE_MS = 60000;

function checkConvergence(phones, server) {
  for (const phone of phones) {
    for (const kind of KINDS) {
      const folder = `account/${phone.session().userId}/${kind.name}/`;
      const stored = [...phone.disk].filter(([key]) => key.startsWith(folder));
      const entries = stored.map(([key, text]) => [key.slice(folder.length), JSON.parse(text).value]);
      const records = new Map(entries.map(([id, { record }]) => [id, record]));
      assert.deepEqual(records, server.recordsOf(EMAIL, kind), 'every phone holds what the server holds');
      assert.deepEqual(
        entries.filter(([, { sync_state }]) => sync_state !== 'synced'),
        [],
      );
    }
    const shown = ({ climbs, plans }) => ({ climbs, plans });
    assert.deepEqual(shown(phone.diary()), shown(phones[0].diary()), 'every phone shows the same');
  }
}

/** Plays one history on three phones, heals the network, and checks what they end up with. */
export async function playHistory({ skews, steps }) {
  const serverClock = handClock(START);
  const server = createStandIn({ now: serverClock.now, pageSize: 3 });
  const network = createNetwork(server);
  const ledger = createLedger();
  const phones = skews.map((skew) => createPhone({ clock: handClock(START + skew), network, server, ledger }));
  const pass = (time) => [serverClock, ...phones.map(({ clock }) => clock)].forEach((clock) => clock.pass(time));
  // The first backup is older than the account.
  let backup = server.backUp();
  for (const phone of phones) await phone.launch().then(phone.signIn);
  await settle();
  network.reliable = false;

  const events = (phone, number) => ({
    sync: phone.account.sync,
    restart: phone.account.sync,
    kill: () => (phone.process.writesLeft = number % 8),
    'set clock': () => (phone.clock.time = serverClock.time + skews[number % skews.length]),
    'sign out': () => ledger.noteSignOut() && phone.account.signOut(),
    'end tokens': server.endAllTokens,
    'back up': () => (backup = server.backUp()),
    restore() {
      const before = server.recordsOf(EMAIL, climbKind);
      server.restore(backup);
      ledger.noteRestore(before, server.recordsOf(EMAIL, climbKind));
      pass(RESTORE_MS);
    },
  });

  for (const [index, { kind, who, number, fates, wait }] of steps.entries()) {
    const phone = phones[who];
    pass(wait);
    if (phone.process.dead || kind === 'restart') await phone.launch();
    const act = phone.session()
      ? { ...events(phone, number), ...hikerActions({ phone, ledger, index, number }) }[kind]
      : phone.signIn;
    Promise.resolve(act()).catch(ledger.noteFault);
    await settle();
    // Mostly, the sync that follows a change has begun before the network moves.
    if (number % 4 > 0) pass(200);
    await settle();
    for (const [choice, fate] of fates) {
      network.move(choice, fate);
      await settle();
    }
  }

  network.reliable = true;
  while (network.packets.length > 0) network.move(0, 'deliver');
  await settle();
  // Long enough for a list that a killed app left half written to be cleared away.
  pass(2 * RESTORE_MS);
  for (const phone of phones) {
    await phone.launch();
    await phone.account.sync();
    if (!phone.session()) await phone.signIn();
    await phone.account.sync();
  }
  for (const phone of [...phones, ...phones]) await phone.account.sync();

  checkConvergence(phones, server);
  return ledger.check({ climbs: server.recordsOf(EMAIL, climbKind), unlocks: server.recordsOf(EMAIL, unlockKind) });
}
