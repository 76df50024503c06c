import { RECORD_CHARACTERS, recordIn } from '../../rules/records/kinds.js';
import { applyWrite, withBelievableStamps } from '../../rules/records/writes.js';
import { Refusal } from '../errors.js';
import { groupCommit } from '../group_commit.js';
import { preparedQuery } from './prepared_query.js';
import { bodyOf, counterOf, tableOf } from './tables.js';

// Bounds the number of query texts that are kept prepared.
const ROWS_PER_QUERY = 64;

async function inChunks(rows, run) {
  const results = [];
  for (let start = 0; start < rows.length; start += ROWS_PER_QUERY)
    results.push(...(await run(rows.slice(start, start + ROWS_PER_QUERY))));
  return results;
}

function writeQueries(db, kind) {
  const tallies = kind.limit ? ['last_change', counterOf(kind)] : ['last_change'];
  const owner = (slot) => slot(({ userId }) => userId);
  const each = (count, make) => Array.from({ length: count }, (_, index) => make(index));
  const latest = ({ ref }) => ({ changed_at: ref('excluded.changed_at'), body: ref('excluded.body') });

  return {
    lockAccount: preparedQuery((slot) =>
      db.locking(db.selectFrom('accounts').select(tallies).where('id', '=', owner(slot)).where('closed', '=', 0)),
    ),
    updateAccount: preparedQuery((slot) =>
      db
        .updateTable('accounts')
        .set(Object.fromEntries(tallies.map((column) => [column, slot(({ account }) => account[column])])))
        .where('id', '=', owner(slot)),
    ),
    read: preparedQuery((slot, count) =>
      db
        .selectFrom(tableOf(kind))
        .select(['id', 'changed_at', 'body'])
        .where('user_id', '=', owner(slot))
        .where(
          'id',
          'in',
          each(count, (index) => slot(({ ids }) => ids[index])),
        ),
    ),
    write: preparedQuery((slot, count) => {
      const columns = ['user_id', 'id', 'changed_at', 'body'];
      const row = (index) => Object.fromEntries(columns.map((column) => [column, slot((rows) => rows[index][column])]));
      return db
        .insertInto(tableOf(kind))
        .values(each(count, row))
        .onConflict((conflict) => conflict.columns(['user_id', 'id']).doUpdateSet(latest));
    }),
  };
}

// The account's row stays locked until the commit. So changes become visible in the order of their `changed_at`,
// and a pull can never step past one that is still being written.
async function writeToAccount({ kind, trx, queries, now }, userId, batches) {
  const [account] = await queries.lockAccount(trx, { userId });
  if (!account) return batches.map(() => new Refusal('account_deleted'));

  const ids = batches.flatMap(({ writes }) => writes.map(({ id }) => id));
  const stored = await inChunks(ids, (some) => queries.read(trx, { userId, ids: some }, some.length));
  const rows = new Map(stored.map((row) => [row.id, row]));
  const changed = new Map();

  function write({ id, record: written }, hasHistory) {
    const row = rows.get(id);
    if (!row && account[counterOf(kind)] >= kind.limit) return new Refusal(`${kind.name}_limit`);
    const kept = row && withBelievableStamps(kind, recordIn(kind, JSON.parse(row.body)), Math.min(row.changed_at, now));
    const record = applyWrite(kind, kept, written, { now, hasHistory });
    const body = bodyOf(kind, { id, userId, record });
    const result = { body, isAsSent: record === written };
    if (body === row?.body) return result;
    if (body.length > RECORD_CHARACTERS) return new Refusal('record_too_large');

    if (!row && kind.limit) account[counterOf(kind)] += 1;
    account.last_change = Math.max(now, account.last_change + 1);
    const next = { user_id: userId, id, changed_at: account.last_change, body };
    rows.set(id, next);
    changed.set(id, next);
    return result;
  }

  const results = batches.map(({ writes, hasHistory }) => writes.map((each) => write(each, hasHistory)));
  if (changed.size > 0) {
    await inChunks([...changed.values()], (some) => queries.write(trx, some, some.length));
    await queries.updateAccount(trx, { userId, account });
  }
  return results;
}

/**
 * Returns a function that takes a batch, `{userId, writes, hasHistory}`. Once that is on disk it resolves to a result
 * for each write: the `body` of the row that was kept and whether that `isAsSent`, or a Refusal.
 */
export function recordWriter(db, kind, now) {
  const queries = writeQueries(db, kind);

  // Only SQLite, which has a single lock, puts several accounts in one group. So their order cannot deadlock.
  async function writeGroup(trx, batches) {
    const results = new Map();
    for (const userId of new Set(batches.map((batch) => batch.userId))) {
      const ofAccount = batches.filter((batch) => batch.userId === userId);
      const outcomes = await writeToAccount({ kind, trx, queries, now: now() }, userId, ofAccount);
      ofAccount.forEach((batch, index) => results.set(batch, outcomes[index]));
    }
    return batches.map((batch) => results.get(batch));
  }

  const enqueue = groupCommit(async (batches) => {
    const results = await db.transaction().execute((trx) => writeGroup(trx, batches));
    if (batches.some(({ writes }) => writes.some(({ record }) => record.deleted))) db.eraseDeletedText();
    return results;
  });
  return (batch) => enqueue(batch, db.lockOf(batch.userId));
}
