import cors from '@fastify/cors';
import Fastify from 'fastify';
import { isTimestamp } from '../rules/days.js';
import { SINGLE_BYTES } from '../rules/records/kinds.js';
import { replyWithError } from './errors.js';
import { accountRoutes } from './routes/account_routes.js';
import { healthRoutes } from './routes/health_routes.js';
import { signInRoutes } from './routes/sign_in_routes.js';
import { webRoutes } from './routes/web_routes.js';

// "true" would make Fastify believe every hop, the client's own claim included.
function proxiesToTrust(setting) {
  const hops = setting === 'true' ? 1 : setting === 'false' ? 0 : Number(setting);
  return Number.isInteger(hops) ? hops > 0 && ((_, hop) => hop < hops) : setting;
}

export async function buildApi({ db, sendCode, now = Date.now, trustProxy = 'false', webRoot, operatorContact }) {
  const app = Fastify({
    logger: { level: 'warn' },
    // Only failures are logged, so a logger per request would be wasted work.
    childLoggerFactory: (logger) => logger,
    bodyLimit: SINGLE_BYTES,
    requestTimeout: 30000,
    trustProxy: proxiesToTrust(trustProxy),
    frameworkErrors: replyWithError,
    // A request that slips in while the server drains is answered, not met with an error in another shape.
    return503OnClosing: false,
    ajv: { customOptions: { coerceTypes: false, formats: { 'utc-milliseconds': isTimestamp } } },
  });
  app.setErrorHandler(replyWithError);

  // A body is JSON whatever its label says: `curl --data`, for one, calls it a form.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'string' }, app.getDefaultJsonParser('error', 'error'));

  // Any origin is safe here: the credential is a bearer token, never a cookie.
  await app.register(cors, { methods: 'GET,POST,PUT,DELETE', exposedHeaders: 'retry-after', maxAge: 7200 });
  await app.register(signInRoutes, { db, now, sendCode });
  await app.register(accountRoutes, { db, now });
  await app.register(healthRoutes, { db });
  await app.register(webRoutes, { webRoot, operatorContact });
  return app;
}
