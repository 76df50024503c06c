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
 * Set `offline`, `diskFull`, or `intercept(request, send)` to stand between it and the server.
 */
export function headlessPhone(server, disk = new Map()) {
  const phone = { server, disk, clock: handClock(server.clock.time), offline: false, diskFull: false, intercept: null };
  phone.storage = memoryStorage(disk, (_, value) => {
    if (phone.diskFull && value) throw new Error('The disk is full');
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
      phone.account = createAccount({ ...phone, api: createApiClient({ sendRequest: create({ adapter }) }) });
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
    sync: () => phone.account.sync(),

    async signIn(email) {
      await phone.account.requestCode({ email });
      await phone.account.signIn({ email, code: phone.server.codeFor(email), language: 'en' });
      await phone.sync();
      return phone;
    },
    async save(changes) {
      const climb = { id: randomUUID(), peak_id: 'musala', climbed_on: '2026-07-01', notes: '', ...changes };
      await phone.session().diary.save(climb);
      return climb.id;
    },
    remove: (id) => phone.session().diary.remove(id),
  });
}

export const signedInPhone = async (server, email) => (await headlessPhone(server).launch()).signIn(email);
