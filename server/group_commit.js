import { setImmediate as afterPendingRequests } from 'node:timers/promises';

const LARGEST_GROUP = 64;

/**
 * Lets writes that arrive together share one transaction, and so one wait for the disk.
 * `commit` takes the writes and returns a result for each; an Error as a result fails that write alone.
 */
export function groupCommit(commit) {
  const waiting = [];
  let draining = false;

  async function drain() {
    draining = true;
    while (waiting.length > 0) {
      // Gathers for as long as each turn of the event loop brings more, which costs a lone write no real wait.
      for (let seen = 0; seen < Math.min(waiting.length, LARGEST_GROUP); await afterPendingRequests())
        seen = waiting.length;
      const group = waiting.splice(0, LARGEST_GROUP);
      const results = await commit(group.map(({ write }) => write)).catch((error) => group.map(() => error));
      group.forEach(({ resolve, reject }, index) =>
        (results[index] instanceof Error ? reject : resolve)(results[index]),
      );
    }
    draining = false;
  }

  return (write) =>
    new Promise((resolve, reject) => {
      waiting.push({ write, resolve, reject });
      if (!draining) drain();
    });
}
