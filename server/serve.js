import { fileURLToPath } from 'node:url';
import { buildApi } from './api.js';
import { openDatabase } from './database.js';
import { startSweeper } from './sweeper.js';

/** Starts the API. `stop` lets the requests under way finish, then closes the database. */
export async function serve(settings, sendCode) {
  const db = await openDatabase(settings.DATABASE_URL);
  const webRoot = fileURLToPath(new URL('../dist', import.meta.url));
  const { TRUST_PROXY: trustProxy, OPERATOR_CONTACT: operatorContact } = settings;
  const app = await buildApi({ db, sendCode, webRoot, trustProxy, operatorContact });
  await app.listen({ port: settings.PORT, host: settings.HOST });
  const stopSweeper = startSweeper(db, app.log);

  return {
    port: app.server.address().port,
    async stop() {
      // Node closes the connections that are idle now, but would keep alive those that are still being answered.
      app.server.keepAliveTimeout = 1;
      await Promise.all([app.close(), stopSweeper()]);
      await db.destroy();
    },
  };
}
