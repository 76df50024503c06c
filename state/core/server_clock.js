/** The phone's best guess at the server's time, which is the one that stamps are compared in. */
export function createServerClock(now) {
  let offset = 0;
  return {
    read: () => ({ now: now() + offset, offset }),

    /** The server read `serverTime` at some moment since `askedAt`. The guess moves no further than that demands. */
    learn(serverTime, askedAt) {
      offset = Math.min(Math.max(offset, serverTime - now()), serverTime - askedAt);
    },
  };
}
