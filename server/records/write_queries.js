import { preparedQuery } from './prepared_query.js';
import { counterOf, tableOf } from './tables.js';

// Bounds the number of query texts that are kept prepared.
const ROWS_PER_QUERY = 64;

const each = (count, make) => Array.from({ length: count }, (_, index) => make(index));

/** A prepared query over any number of `items`. `build` gets a slot for each item, which reads from that item. */
function queryOverItems(build) {
  const query = preparedQuery((slot, count) =>
    build(each(count, (index) => (read) => slot((items) => read(items[index])))),
  );
  return async (trx, items) => {
    const rows = [];
    for (let start = 0; start < items.length; start += ROWS_PER_QUERY) {
      const some = items.slice(start, start + ROWS_PER_QUERY);
      rows.push(...(await query(trx, some, some.length)));
    }
    return rows;
  };
}

const valuesOf = (slot, columns) => Object.fromEntries(columns.map((column) => [column, slot((row) => row[column])]));

/** The queries of a write. Each takes a transaction and a list of rows, or of as much of them as is known. */
export function writeQueries(db, kind) {
  const tallies = kind.limit ? ['last_change', counterOf(kind)] : ['last_change'];
  const ids = (slots) => slots.map((slot) => slot(({ id }) => id));
  const latest = ({ ref }) => ({ changed_at: ref('excluded.changed_at'), body: ref('excluded.body') });

  return {
    lockAccounts: queryOverItems((slots) =>
      db.locking(
        db
          .selectFrom('accounts')
          .select(['id', ...tallies])
          .where('id', 'in', ids(slots))
          .where('closed', '=', 0),
      ),
    ),

    updateAccount: preparedQuery((slot) =>
      db
        .updateTable('accounts')
        .set(valuesOf(slot, tallies))
        .where(({ and }) => and(valuesOf(slot, ['id']))),
    ),

    /** All of one account. */
    read: queryOverItems((slots) =>
      db
        .selectFrom(tableOf(kind))
        .select(['id', 'changed_at', 'body'])
        .where(({ and }) => and(valuesOf(slots[0], ['user_id'])))
        .where('id', 'in', ids(slots)),
    ),

    write: queryOverItems((slots) =>
      db
        .insertInto(tableOf(kind))
        .values(slots.map((slot) => valuesOf(slot, ['user_id', 'id', 'changed_at', 'body'])))
        .onConflict((conflict) => conflict.columns(['user_id', 'id']).doUpdateSet(latest)),
    ),
  };
}
