import { setImmediate as afterPendingRequests } from 'node:timers/promises';
import { isTimeOut } from './database.js';

const LARGEST_GROUP = 64;

/**
 * Lets writes that arrive together share one transaction, and so one wait for the disk.
 * `commit` takes the writes and returns a result for each; an Error as a result fails that write alone.
 * Writes queue by the `lock` that they need, so that one that is held up stalls no other.
 */
export function groupCommit(commit) {
  const queues = new Map();

  async function drain(lock, waiting) {
    while (waiting.length > 0) {
      // Gathers for as long as each turn of the event loop brings more, which costs a lone write no real wait.
      for (let seen = 0; seen < Math.min(waiting.length, LARGEST_GROUP); await afterPendingRequests())
        seen = waiting.length;
      const group = waiting.splice(0, LARGEST_GROUP);
      const results = await commit(group.map(({ write }) => write)).catch((error) => {
        // Those behind have been waiting for the same lock.
        if (isTimeOut(error)) waiting.splice(0).forEach(({ reject }) => reject(error));
        return group.map(() => error);
      });
      group.forEach(({ resolve, reject }, index) =>
        (results[index] instanceof Error ? reject : resolve)(results[index]),
      );
    }
    queues.delete(lock);
  }

  return (write, lock) =>
    new Promise((resolve, reject) => {
      const queued = { write, resolve, reject };
      if (queues.has(lock)) queues.get(lock).push(queued);
      else drain(lock, queues.set(lock, [queued]).get(lock));
    });
}
