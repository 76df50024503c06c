import { fileURLToPath } from 'node:url';
import { buildApi } from './api.js';
import { openDatabase } from './database.js';

const SWEEP_INTERVAL = 10 * 60 * 1000;

// Addresses that asked for a code and never signed in should not be kept.
async function sweepExpired(db) {
  for (const table of ['codes', 'rate_limits'])
    await db.deleteFrom(table).where('expires_at', '<', Date.now()).execute();
}

/** Starts the API. `stop` lets the requests under way finish, then closes the database. */
export async function serve(settings, sendCode) {
  const db = await openDatabase(settings.DATABASE_URL);
  const webRoot = fileURLToPath(new URL('../dist', import.meta.url));
  const app = await buildApi({ db, sendCode, webRoot, trustProxy: settings.TRUST_PROXY });
  await app.listen({ port: settings.PORT, host: settings.HOST });
  const sweeper = setInterval(() => sweepExpired(db).catch((error) => app.log.error(error.stack)), SWEEP_INTERVAL);

  return {
    port: app.server.address().port,
    async stop() {
      clearInterval(sweeper);
      // Node closes the connections that are idle now, but would keep alive those that are still being answered.
      app.server.keepAliveTimeout = 1;
      await app.close();
      await db.destroy();
    },
  };
}
