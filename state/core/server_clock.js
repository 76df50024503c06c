/** The phone's best guess at the server's time, which is the one that stamps are compared in. */
export function createServerClock(now) {
  let offset = 0;
  let lastHeard = -Infinity;
  return {
    read() {
      const time = now();
      // The phone's clock can be set back at any moment, but the server's time cannot be before what it last said.
      offset = Math.max(offset, lastHeard - time);
      return { now: time + offset, offset };
    },

    /** The server read `serverTime` at some moment since `askedAt`. The guess moves no further than that demands. */
    learn(serverTime, askedAt) {
      lastHeard = serverTime;
      offset = Math.min(offset, serverTime - askedAt);
    },
  };
}
