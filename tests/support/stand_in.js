import { timestamp } from '../../rules/days.js';
import { digestOf, KINDS } from '../../rules/records/kinds.js';
import { applyWrite, readWrite, termsOf } from '../../rules/records/writes.js';
import { codeDigits, parseEmail } from '../../rules/sign_in.js';

const reply = (status, data = '') => ({ status, data, headers: {} });
const errorOf = (code) => ({ error: { code, message: code } });
const refuse = (status, code) => reply(status, errorOf(code));

/** The API's routes in memory, for tests that need thousands of servers. The contract tests hold it to the real one. */
export function createStandIn({ now = Date.now, pageSize = 1000 } = {}) {
  let database = { accounts: new Map(), tokens: new Map(), codes: new Map(), deletions: new Set() };
  let serial = 100000;

  function newAccount(email) {
    const tables = Object.fromEntries(KINDS.map(({ name }) => [name, new Map()]));
    return { id: `user-${++serial}`, email, tables, lastChange: 0 };
  }

  function signIn(path, { email: typed = '', code = '' }) {
    const { accounts, tokens, codes } = database;
    const email = parseEmail(typed);
    if (!email) return refuse(400, 'invalid_email');
    if (path === '/auth/code') {
      codes.set(email, { code: String(++serial), until: now() + 600000 });
      return reply(204);
    }
    const sent = codes.get(email);
    if (sent?.code !== codeDigits(code) || sent.until <= now()) return refuse(401, 'wrong_code');
    codes.delete(email);
    if (!accounts.has(email)) accounts.set(email, newAccount(email));
    const token = `token-${++serial}`;
    tokens.set(token, email);
    return reply(200, { token, user_id: accounts.get(email).id });
  }

  const rowOf = (account, kind, id, record) => ({ [kind.idField]: id, user_id: account.id, ...record });

  function write(account, kind, row, { merge }) {
    const terms = termsOf(now(), merge);
    const { problem, id, record: written } = readWrite(kind, row, terms);
    if (problem) return errorOf(problem);
    const table = account.tables[kind.name];
    const record = applyWrite(kind, table.get(id)?.record, written, terms);
    if (record !== table.get(id)?.record) {
      account.lastChange = Math.max(now(), account.lastChange + 1);
      table.set(id, { id, record, changedAt: account.lastChange });
    }
    return { kept: rowOf(account, kind, id, record), isAsSent: record === written };
  }

  function pull(account, kind, { since, verify }) {
    const from = since ? Date.parse(since) : 0;
    const all = [...account.tables[kind.name].values()];
    const changed = all.filter(({ changedAt }) => changedAt > from).sort((a, b) => a.changedAt - b.changedAt);
    const page = changed.slice(0, pageSize);
    const timesOf = (rows) => rows.map(({ changedAt }) => changedAt);
    const more = changed.length > pageSize;
    return reply(200, {
      [kind.collection]: page.map(({ id, record }) => rowOf(account, kind, id, record)),
      cursor: timestamp(page.at(-1)?.changedAt ?? from),
      more,
      ...(verify && { changed_at: timesOf(page), digest: more ? undefined : digestOf(timesOf(all)) }),
    });
  }

  function deleteAccount({ id, email }) {
    const { accounts, tokens, deletions } = database;
    accounts.delete(email);
    deletions.add(id);
    tokens.forEach((owner, token) => owner === email && tokens.delete(token) && deletions.add(token));
  }

  function route({ method, url, params, headers, data }) {
    const [path, search] = url.split('?');
    const query = { ...Object.fromEntries(new URLSearchParams(search)), ...params };
    const body = data ? JSON.parse(data) : {};
    if (['/auth/code', '/auth/verify'].includes(path)) return signIn(path, body);

    const { accounts, tokens, deletions } = database;
    const token = headers.get('authorization')?.slice('Bearer '.length);
    const account = accounts.get(tokens.get(token));
    if (!account) return refuse(401, deletions.has(token) ? 'account_deleted' : 'unauthorized');
    const [, resource, id] = path.split('/');
    const kind = KINDS.find(({ collection }) => collection === resource);

    const routes = {
      'post auth': () => reply(204, void tokens.delete(token)),
      'delete account': () => reply(204, deleteAccount(account)),
      'get account': () =>
        reply(200, { server_time: timestamp(now()), earlier_deleted: query.earlier && deletions.has(query.earlier) }),
      'get records': () => pull(account, kind, query),
      'post records': () =>
        reply(200, {
          results: body[resource]
            .map((row) => write(account, kind, row, query))
            .map(({ isAsSent, ...result }) => (isAsSent ? { stored: true } : result)),
        }),
      'put records'() {
        const result = write(account, kind, { ...body, [kind.idField]: id }, query);
        return result.kept ? reply(200, result.kept) : reply(400, result);
      },
    };
    return routes[`${method} ${kind ? 'records' : resource}`]();
  }

  return {
    /** Answers a request given as axios hands it to an adapter. */
    answer: (request) => JSON.parse(JSON.stringify(route(request))),
    codeFor: (email) => database.codes.get(email)?.code,
    endAllTokens: () => database.tokens.clear(),
    backUp: () => structuredClone(database),
    restore: (backup) => (database = structuredClone(backup)),
    recordsOf: (email, kind) =>
      new Map(Array.from(database.accounts.get(email)?.tables[kind.name] ?? [], ([id, { record }]) => [id, record])),
  };
}
