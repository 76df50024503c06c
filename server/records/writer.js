import { RECORD_CHARACTERS, recordIn } from '../../rules/records/kinds.js';
import { applyWrite, withBelievableStamps } from '../../rules/records/writes.js';
import { Refusal } from '../errors.js';
import { groupCommit } from '../group_commit.js';
import { bodyOf, counterOf } from './tables.js';
import { writeQueries } from './write_queries.js';

/** Applies writes in memory to an `account` and its `stored` rows. Those that must go to disk gather in `changed`. */
function accountWriter({ kind, now }, account, stored) {
  const counter = counterOf(kind);
  const rows = new Map(stored.map((row) => [row.id, row]));
  const changed = new Map();

  function write({ id, record: written }, hasHistory) {
    const row = rows.get(id);
    if (!row && account[counter] >= kind.limit) return new Refusal(`${kind.name}_limit`);
    const kept = row && withBelievableStamps(kind, recordIn(kind, JSON.parse(row.body)), Math.min(row.changed_at, now));
    const record = applyWrite(kind, kept, written, { now, hasHistory });
    const body = bodyOf(kind, { id, userId: account.id, record });
    const result = { body, isAsSent: record === written };
    if (body === row?.body) return result;
    if (body.length > RECORD_CHARACTERS) return new Refusal('record_too_large');

    if (!row && kind.limit) account[counter] += 1;
    account.last_change = Math.max(now, account.last_change + 1);
    const next = { user_id: account.id, id, changed_at: account.last_change, body };
    rows.set(id, next);
    changed.set(id, next);
    return result;
  }

  return { write, changed };
}

/**
 * Returns a function that takes a batch, `{userId, writes, hasHistory}`. Once that is on disk it resolves to a result
 * for each write: the `body` of the row that was kept and whether that `isAsSent`, or a Refusal.
 */
export function recordWriter(db, kind, now) {
  const queries = writeQueries(db, kind);

  // An account's row stays locked until the commit. So changes become visible in the order of their `changed_at`,
  // and a pull can never step past one that is still being written.
  // Only SQLite, which has a single lock, puts several accounts in one group. So their order cannot deadlock.
  async function writeGroup(trx, batches) {
    const accounts = await queries.lockAccounts(
      trx,
      batches.map(({ userId }) => ({ id: userId })),
    );
    const results = new Map();
    const changedRows = [];
    for (const account of accounts) {
      const ofAccount = batches.filter(({ userId }) => userId === account.id);
      const keys = ofAccount.flatMap(({ writes }) => writes.map(({ id }) => ({ user_id: account.id, id })));
      const { write, changed } = accountWriter({ kind, now: now() }, account, await queries.read(trx, keys));
      for (const batch of ofAccount)
        results.set(
          batch,
          batch.writes.map((each) => write(each, batch.hasHistory)),
        );
      if (changed.size > 0) await queries.updateAccount(trx, account);
      changed.forEach((row) => changedRows.push(row));
    }
    await queries.write(trx, changedRows);
    return batches.map((batch) => results.get(batch) ?? new Refusal('account_deleted'));
  }

  const enqueue = groupCommit(async (batches) => {
    const results = await db.transaction().execute((trx) => writeGroup(trx, batches));
    if (batches.some(({ writes }) => writes.some(({ record }) => record.deleted))) db.eraseDeletedText();
    return results;
  });
  return (batch) => enqueue(batch, db.lockOf(batch.userId));
}
