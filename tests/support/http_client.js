import { randomUUID } from 'node:crypto';
import { create } from 'axios';
import { climbBody, newEmail } from './samples.js';

/** Calls an API as any program would. `codeFor` gives the last code that an address was sent. */
export function httpClient(baseURL, codeFor, options) {
  const http = create({ baseURL, validateStatus: null, proxy: false, ...options });
  const call = (method, url, data, headers) => http.request({ method, url, data, headers });

  async function signIn(email = newEmail()) {
    await call('POST', '/auth/code', { email });
    const { data } = await call('POST', '/auth/verify', { email, code: codeFor(email) });
    return hiker({ email, ...data });
  }

  function hiker(session) {
    const callSignedIn = (method, url, data) => call(method, url, data, { authorization: `Bearer ${session.token}` });
    const put = (id, changes) => callSignedIn('PUT', `/climbs/${id}`, climbBody(changes));
    const pull = async (since) => (await callSignedIn('GET', since ? `/climbs?since=${since}` : '/climbs')).data;

    async function putAll(bodies) {
      for (let start = 0; start < bodies.length; start += 250) {
        const climbs = bodies.slice(start, start + 250).map((body) => ({ id: randomUUID(), ...climbBody(body) }));
        await callSignedIn('POST', '/climbs/batch', { climbs });
      }
    }

    async function pullAll(since) {
      const page = await pull(since);
      return page.more ? [...page.climbs, ...(await pullAll(page.cursor))] : page.climbs;
    }
    return { ...session, call: callSignedIn, put, putAll, pull, pullAll };
  }

  return { url: baseURL, call, signIn, hiker };
}
