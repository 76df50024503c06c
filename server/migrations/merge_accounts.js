import { climbKind } from '../../rules/records/climb_kind.js';
import { recordIn } from '../../rules/records/kinds.js';
import { planKind } from '../../rules/records/plan_kind.js';
import { unlockKind } from '../../rules/records/unlock_kind.js';
import { withBelievableStamps } from '../../rules/records/writes.js';
import { bodyOf, tableOf } from '../records/tables.js';

async function mergedRecords(db, kind, userIds) {
  const records = new Map();
  const rows = db.selectFrom(tableOf(kind)).selectAll().where('user_id', 'in', userIds).orderBy('changed_at');
  for (const { id, body, changed_at } of await rows.execute()) {
    const record = withBelievableStamps(kind, recordIn(kind, JSON.parse(body)), changed_at);
    records.set(id, records.has(id) ? kind.merge(records.get(id), record) : record);
  }
  return records;
}

/** Every record gets a time of change later than either account's, so that the phones of both pull them all. */
export async function mergeAccounts(db, { keptId, goneId }) {
  const userIds = [keptId, goneId];
  const accounts = await db.selectFrom('accounts').select('last_change').where('id', 'in', userIds).execute();
  const tallies = { last_change: Math.max(...accounts.map(({ last_change }) => last_change)) };

  // The kinds that there were at this migration: a later one has no table yet.
  for (const kind of [unlockKind, climbKind, planKind]) {
    const records = await mergedRecords(db, kind, userIds);
    await db.deleteFrom(tableOf(kind)).where('user_id', 'in', userIds).execute();
    for (const [id, record] of records) {
      const body = bodyOf(kind, { id, userId: keptId, record });
      await db
        .insertInto(tableOf(kind))
        .values({ user_id: keptId, id, changed_at: ++tallies.last_change, body })
        .execute();
    }
    if (kind === climbKind) tallies.climb_count = records.size;
  }

  await db.updateTable('tokens').set({ user_id: keptId }).where('user_id', '=', goneId).execute();
  await db.updateTable('accounts').set(tallies).where('id', '=', keptId).execute();
  await db.deleteFrom('accounts').where('id', '=', goneId).execute();
}
