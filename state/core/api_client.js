import { hasClimbShape } from '../../rules/climb.js';

const TIMEOUT = 15000;
// A page can hold megabytes of notes, and the limit covers the whole download.
const PULL_TIMEOUT = 90000;

const KINDS = { 400: 'refused', 409: 'refused', 413: 'refused', 401: 'unauthorized', 429: 'throttled' };

/**
 * `kind` is `unreachable` (no reply, or one that is not our API's, such as a Wi-Fi login page), `unauthorized`,
 * `refused` (sending it again cannot help), `throttled` or `failed`.
 */
class ApiFailure extends Error {
  constructor(kind, { code, retryAfterMs = 0 } = {}) {
    super(code ?? kind);
    Object.assign(this, { kind, code, retryAfterMs });
  }
}

const isClimb = (row) => typeof row?.id === 'string' && hasClimbShape(row);
const isUnlock = (row) => typeof row?.achievement_id === 'string' && typeof row.unlocked_at === 'string';
const isListOf = (check, list) => Array.isArray(list) && list.every(check);
const isEmpty = (_, status) => status === 204;

/** `sendRequest` takes and returns what axios's `request` does. */
export function createApiClient({ baseURL, sendRequest }) {
  async function call(method, url, { token, ...options }, isExpected) {
    const headers = token ? { Authorization: `Bearer ${token}` } : {};
    const request = { baseURL, method, url, headers, timeout: TIMEOUT, validateStatus: null, ...options };
    const reply = await sendRequest(request).catch(() => null);
    if (reply?.status < 300 && isExpected(reply.data, reply.status)) return reply.data;

    const code = reply?.data?.error?.code;
    if (typeof code !== 'string') throw new ApiFailure('unreachable');
    const retryAfterMs = Number(reply.headers['retry-after']) * 1000 || 0;
    throw new ApiFailure(KINDS[reply.status] ?? 'failed', { code, retryAfterMs });
  }

  return {
    requestCode: (data) => call('post', '/auth/code', { data }, isEmpty),
    verifyCode: (data) =>
      call(
        'post',
        '/auth/verify',
        { data },
        (body) => typeof body?.token === 'string' && typeof body.user_id === 'string',
      ),

    withToken: (token) => ({
      logout: () => call('post', '/auth/logout', { token }, isEmpty),
      deleteAccount: () => call('delete', '/account', { token }, isEmpty),
      putClimb: (id, data) => call('put', `/climbs/${id}`, { token, data }, (body) => isClimb(body) && body.id === id),
      pullClimbs: (since) =>
        call(
          'get',
          '/climbs',
          { token, params: { since }, timeout: PULL_TIMEOUT },
          (body) => isListOf(isClimb, body?.climbs) && typeof body.cursor === 'string',
        ),
      putUnlock: (id, data) => call('put', `/achievements/${id}`, { token, data }, isUnlock),
      pullUnlocks: () => call('get', '/achievements', { token }, (body) => isListOf(isUnlock, body?.achievements)),
    }),
  };
}
