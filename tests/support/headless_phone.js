import { randomUUID } from 'node:crypto';
import { create, getAdapter } from 'axios';
import { createAccount } from '../../state/core/account.js';
import { createApiClient } from '../../state/core/api_client.js';
import { memoryStorage, memoryVault } from './memory_disk.js';

const overHttp = getAdapter('http');

/** A clock that moves only when told to, and whose timers wait to be fired. */
export function handClock(time) {
  const clock = {
    time,
    timers: new Set(),
    now: () => clock.time,
    random: () => 1,
    after(delay, fire) {
      const timer = { delay, due: clock.time + delay, fire };
      clock.timers.add(timer);
      return () => clock.timers.delete(timer);
    },
    pass(milliseconds) {
      clock.time += milliseconds;
      return Promise.all(
        [...clock.timers].map((timer) => timer.due <= clock.time && clock.timers.delete(timer) && timer.fire()),
      );
    },
  };
  return clock;
}

/**
 * The app without its screens: the real account, diary and sync against `phone.server`.
 * Set `offline`, `diskFull`, `mostKeys`, or `intercept(request, send)` to stand between it and the server.
 */
export function headlessPhone(server, disk = new Map()) {
  const phone = {
    server,
    disk,
    faults: [],
    clock: handClock(server.clock.time),
    offline: false,
    diskFull: false,
    intercept: null,
  };
  phone.storage = memoryStorage(disk, (key, value) => {
    const isFull = phone.diskFull || (disk.size >= phone.mostKeys && !disk.has(key));
    if (isFull && value) throw new Error('The disk is full');
  });
  phone.vault = memoryVault(phone.storage);

  async function adapter(request) {
    if (phone.offline) throw new Error('No connection');
    const send = () => overHttp({ ...request, baseURL: phone.server.url, proxy: false });
    return phone.intercept ? phone.intercept(request, send) : send();
  }

  return Object.assign(phone, {
    async launch() {
      phone.account?.stop();
      phone.account = createAccount({
        ...phone,
        logFault: (fault) => phone.faults.push(fault),
        api: createApiClient({ sendRequest: create({ adapter }) }),
      });
      await phone.account.resume();
      return phone;
    },
    session: () => phone.account.store.getState().session,
    diary: () => phone.session().diary.store.getState(),
    row: (id) => phone.diary().rows.get(id),
    notes: () =>
      phone
        .diary()
        .climbs.map(({ notes }) => notes)
        .sort(),
    rivals: (id) => (phone.row(id).rival_notes ?? []).map(({ text }) => text),
    sync: () => phone.account.sync(),

    async signIn(email) {
      await phone.account.requestCode({ email });
      await phone.account.signIn({ email, code: phone.server.codeFor(email), language: 'en' });
      await phone.sync();
      return phone;
    },
    async save(changes) {
      const climb = { id: randomUUID(), peak_id: 'musala', climbed_on: '2026-07-01', notes: '', ...changes };
      await phone.act((diary) => diary.addClimbs([climb]));
      return climb.id;
    },
    edit: (id, changes, rest) => phone.act((diary) => diary.editClimb({ id, changes, base: phone.row(id), ...rest })),
    remove: (id) => phone.act((diary) => diary.removeClimbs([id])),

    /** Acts with no signal, so that the test decides when the change is sent. */
    async act(action) {
      const { diary, sync } = phone.session();
      const wasOffline = phone.offline;
      phone.offline = true;
      try {
        await action(diary);
        await sync.run();
      } finally {
        phone.offline = wasOffline;
      }
    },
  });
}

export const signedInPhone = async (server, email) => (await headlessPhone(server).launch()).signIn(email);
