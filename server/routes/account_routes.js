import { timestamp } from '../../rules/days.js';
import { KINDS } from '../../rules/records/kinds.js';
import { deleteAccount, wasAccountDeleted, wasTokenDeleted } from '../account_deletion.js';
import { endToken, profileOf, tokenLookup } from '../accounts.js';
import { Refusal } from '../errors.js';
import { recordRoutes } from './record_routes.js';

const PROFILE = { querystring: { type: 'object', properties: { earlier: { type: 'string', maxLength: 40 } } } };

const bearerToken = (request) => /^Bearer (\S+)$/i.exec(request.headers.authorization)?.[1] ?? '';

/** Every route that needs a token. */
export async function accountRoutes(app, { db, now }) {
  const accountOf = tokenLookup(db);

  app.decorateRequest('userId', null);
  app.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    const token = bearerToken(request);
    request.userId = await accountOf(token);
    if (!request.userId) throw new Refusal((await wasTokenDeleted(db, token)) ? 'account_deleted' : 'unauthorized');
  });

  app.post('/auth/logout', async (request, reply) => {
    await endToken(db, bearerToken(request));
    return reply.code(204).send();
  });

  app.get('/account', { schema: PROFILE }, async ({ userId, query: { earlier } }) => {
    const profile = await profileOf(db, userId);
    if (!profile) throw new Refusal('account_deleted');
    const earlier_deleted = earlier && (await wasAccountDeleted(db, earlier, profile.email));
    return { user_id: userId, ...profile, server_time: timestamp(now()), earlier_deleted };
  });

  app.delete('/account', async ({ userId }, reply) => {
    await deleteAccount(db, userId);
    return reply.code(204).send();
  });

  for (const kind of KINDS) await app.register(recordRoutes, { kind, db, now });
}
