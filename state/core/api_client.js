import { recordIn } from '../../rules/records/kinds.js';

const TIMEOUT = 15000;
// A page or a batch can hold megabytes of notes, and the limit covers the whole transfer.
const BULK_TIMEOUT = 90000;

const FAILURE_KINDS = { 400: 'refused', 409: 'refused', 413: 'refused', 401: 'unauthorized', 429: 'throttled' };

/**
 * `kind` is `unreachable` (no reply, or one that is not our API's, such as a Wi-Fi login page), `unauthorized`,
 * `refused` (sending it again cannot help), `throttled` or `failed`.
 */
class ApiFailure extends Error {
  constructor(kind, { code, details, retryAfterMs = 0 } = {}) {
    super(code ?? kind);
    Object.assign(this, { kind, code, details, retryAfterMs });
  }
}

const WITH_HISTORY = { merge: 'fields' };

// A row is ours if it has an id. What else it holds may be a later version's, and is kept all the same.
const isRow = (kind, row) => typeof row?.[kind.idField] === 'string';
const isResult = (kind, result) =>
  result?.stored === true || isRow(kind, result?.kept) || typeof result?.error?.code === 'string';
const isListOf = (length, check, list) => Array.isArray(list) && list.length === length && list.every(check);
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
    throw new ApiFailure(FAILURE_KINDS[reply.status] ?? 'failed', { code, details: reply.data.error, retryAfterMs });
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

      /** With `earlier`, the id of an account that this address once had, it also says whether that was deleted. */
      profile: (earlier) =>
        call('get', '/account', { token, params: { earlier } }, (body) => Date.parse(body?.server_time) > 0),

      /** Resolves to `{kept}`. */
      async put(kind, { id, record }) {
        const options = { token, params: WITH_HISTORY, data: record };
        const url = `/${kind.collection}/${encodeURIComponent(id)}`;
        return { kept: recordIn(kind, await call('put', url, options, (row) => row?.[kind.idField] === id)) };
      },

      /** Resolves to `{kept}` or `{refusal}` for each item. */
      async putBatch(kind, items) {
        const data = { [kind.collection]: items.map(({ id, record }) => ({ ...record, [kind.idField]: id })) };
        const options = { token, params: WITH_HISTORY, data, timeout: BULK_TIMEOUT };
        const { results } = await call('post', `/${kind.collection}/batch`, options, (body) =>
          isListOf(items.length, (result) => isResult(kind, result), body?.results),
        );
        return results.map(({ kept, error }, index) =>
          error ? { refusal: error.code } : { kept: kept ? recordIn(kind, kept) : items[index].record },
        );
      },

      async pull(kind, since) {
        const options = { token, params: { since, verify: true }, timeout: BULK_TIMEOUT };
        const isPage = (body) =>
          typeof body?.cursor === 'string' &&
          isListOf(body.changed_at?.length, (row) => isRow(kind, row), body[kind.collection]);
        const {
          [kind.collection]: rows,
          changed_at,
          ...page
        } = await call('get', `/${kind.collection}`, options, isPage);
        const itemOf = (row, index) => ({
          id: row[kind.idField],
          record: recordIn(kind, row),
          held_at: changed_at[index],
        });
        return { ...page, rows: rows.map(itemOf) };
      },
    }),
  };
}
