import { sql } from 'kysely';
import { KINDS } from '../../rules/records/kinds.js';
import { LOCK_WAIT } from '../database.js';
import { Refusal } from '../errors.js';
import { groupCommit } from '../group_commit.js';
import { tableOf } from '../records/tables.js';

/** Commits a real change, and asks for the right to write each table that hikers do. */
function tryWriting(db) {
  return db.transaction().execute(async (trx) => {
    await trx
      .updateTable('health')
      .set({ checks: sql`checks + 1` })
      .execute();
    for (const table of ['accounts', ...KINDS.map(tableOf)])
      await trx.deleteFrom(table).where(sql.lit(false)).execute();
  });
}

export async function healthRoutes(app, { db }) {
  // Anyone may call this, so checks that come together share one write.
  const check = groupCommit((checks) => tryWriting(db).then(() => checks));

  app.get('/health', { handlerTimeout: LOCK_WAIT + 1000 }, async (request, reply) => {
    reply.header('cache-control', 'no-store');
    await check().catch((error) => {
      request.log.error(error.stack);
      throw new Refusal('database_unavailable');
    });
    return { status: 'ok' };
  });
}
