import { findAchievement } from '../../rules/achievements.js';
import { climbFields, climbProblem, hasClimbShape } from '../../rules/climb.js';
import { isTimestamp, latestDayOnEarth, timestamp } from '../../rules/days.js';
import { supersedes } from '../../rules/merge.js';
import { codeDigits, parseEmail } from '../../rules/sign_in.js';

const reply = (status, data = '') => ({ status, data, headers: {} });
const refuse = (status, code) => reply(status, { error: { code, message: code } });

/** The API's routes in memory, for tests that need thousands of servers. The contract tests hold it to the real one. */
export function createStandIn({ now = Date.now, pageSize = 1000 } = {}) {
  const accounts = new Map();
  const tokens = new Map();
  const codes = new Map();
  let serial = 100000;

  function signIn(path, { email: typed = '', code = '' }) {
    const email = parseEmail(typed);
    if (!email) return refuse(400, 'invalid_email');
    if (path === '/auth/code') {
      codes.set(email, { code: String(++serial), until: now() + 600000 });
      return reply(204);
    }
    const sent = codes.get(email);
    if (sent?.code !== codeDigits(code) || sent.until <= now()) return refuse(401, 'wrong_code');
    codes.delete(email);
    if (!accounts.has(email))
      accounts.set(email, { id: `user-${++serial}`, email, climbs: new Map(), unlocks: new Map(), clock: 0 });
    const token = `token-${++serial}`;
    tokens.set(token, accounts.get(email));
    return reply(200, { token, user_id: accounts.get(email).id });
  }

  function putClimb(account, id, body) {
    if (!hasClimbShape(body) || !isTimestamp(body.updated_at)) return refuse(400, 'invalid_request');
    const row = { id, user_id: account.id, ...climbFields(body) };
    const problem = climbProblem(row, latestDayOnEarth(now()));
    if (problem) return refuse(400, problem);
    const stored = account.climbs.get(id);
    if (stored && !supersedes(row, stored.row)) return reply(200, stored.row);
    account.clock = Math.max(now(), account.clock + 1);
    account.climbs.set(id, { row, changedAt: account.clock });
    return reply(200, row);
  }

  function pull(account, since) {
    const from = since ? Date.parse(since) : 0;
    const changed = [...account.climbs.values()]
      .filter(({ changedAt }) => changedAt > from)
      .sort((a, b) => a.changedAt - b.changedAt);
    const page = changed.slice(0, pageSize);
    return reply(200, {
      climbs: page.map(({ row }) => row),
      cursor: timestamp(page.at(-1)?.changedAt ?? from),
      more: changed.length > pageSize,
    });
  }

  function putUnlock({ unlocks }, achievement_id, { unlocked_at }) {
    if (!findAchievement(achievement_id) || !isTimestamp(unlocked_at)) return refuse(400, 'invalid_request');
    if (!(unlocks.get(achievement_id)?.unlocked_at < unlocked_at))
      unlocks.set(achievement_id, { achievement_id, unlocked_at });
    return reply(200, unlocks.get(achievement_id));
  }

  function endTokens(isEnded) {
    tokens.forEach((owner, token) => isEnded(owner, token) && tokens.delete(token));
    return reply(204);
  }

  /** Answers a request given as axios hands it to an adapter. */
  function answer({ method, url, params, headers, data }) {
    const [path, query] = url.split('?');
    const body = data ? JSON.parse(data) : {};
    if (['/auth/code', '/auth/verify'].includes(path)) return signIn(path, body);

    const token = headers.get('authorization')?.slice('Bearer '.length);
    const account = tokens.get(token);
    if (!account) return refuse(401, 'unauthorized');
    const [, resource, id] = path.split('/');
    const routes = {
      'post auth': () => endTokens((_, other) => other === token),
      'delete account': () => accounts.delete(account.email) && endTokens((owner) => owner === account),
      'put climbs': () => putClimb(account, id, body),
      'get climbs': () => pull(account, params?.since ?? new URLSearchParams(query).get('since')),
      'put achievements': () => putUnlock(account, id, body),
      'get achievements': () => reply(200, { achievements: [...account.unlocks.values()] }),
    };
    return structuredClone(routes[`${method} ${resource}`]());
  }

  return {
    answer,
    codeFor: (email) => codes.get(email).code,
    endAllTokens: () => tokens.clear(),
    rowsOf: (email) => [...accounts.get(email).climbs.values()].map(({ row }) => row),
  };
}
