/** The two sign-in calls, as they reach the API through its proxy from the network address `ip`. */
export function clientAt(api, ip) {
  const post = (path, body) => api.call('POST', path, body, { 'x-forwarded-for': ip });
  return {
    ask: (email) => post('/auth/code', { email }),
    enter: (email, code) => post('/auth/verify', { email, code }),
  };
}

export const times = (count, request) => Promise.all(Array.from({ length: count }, (_, index) => request(index)));

/** How many of the replies have each status. */
export const statusesOf = (replies) =>
  replies.reduce((counts, { status }) => ({ ...counts, [status]: (counts[status] ?? 0) + 1 }), {});
