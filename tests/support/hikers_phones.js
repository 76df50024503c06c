import { signedInPhone } from './headless_phone.js';
import { startLocalApi } from './local_api.js';
import { newEmail } from './samples.js';

export const MINUTE = 60000;
export const DAY = 24 * 60 * MINUTE;

/** One hiker's two phones, `a` and `b`, on a real server. `pass` moves every clock; `syncAll` brings all in step. */
export async function twoPhones(t) {
  const server = await startLocalApi(t);
  const email = newEmail();
  const [a, b] = [await signedInPhone(server, email), await signedInPhone(server, email)];
  return {
    server,
    email,
    a,
    b,
    pass: (time) => [server, a, b].forEach(({ clock }) => (clock.time += time)),
    async syncAll(...order) {
      const phones = order.length > 0 ? order : [a, b];
      for (const phone of [...phones, phones[0]]) await phone.sync();
    },
  };
}

/** The same, with a climb that both phones hold. */
export async function twoPhonesWithClimb(t) {
  const world = await twoPhones(t);
  const id = await world.a.save({ notes: 'First' });
  await world.syncAll();
  world.pass(MINUTE);
  return { ...world, id };
}

export const diskText = (phone) => [...phone.disk].join('\n');
export const lose = () => Promise.reject(new Error('Lost'));
export const ourError = (status, code, headers = {}) => ({ status, headers, data: { error: { code, message: code } } });
export const isClimbUpload = ({ method, url }) => method !== 'get' && url.startsWith('/climbs');
