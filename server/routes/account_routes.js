import { timestamp } from '../../rules/days.js';
import { KINDS } from '../../rules/records/kinds.js';
import { closeAccount, eraseAccount, wasAccountDeleted, wasTokenDeleted } from '../account_deletion.js';
import { endToken, profileOf, tokenLookup } from '../accounts.js';
import { Refusal } from '../errors.js';
import { groupCommit } from '../group_commit.js';
import { waitAtMost } from '../wait_at_most.js';
import { recordRoutes } from './record_routes.js';

const PROFILE = { querystring: { type: 'object', properties: { earlier: { type: 'string', maxLength: 40 } } } };

// Long enough for an ordinary diary to be gone by the reply.
const ERASE_WAIT = 2000;

const bearerToken = (request) => /^Bearer (\S+)$/i.exec(request.headers.authorization)?.[1] ?? '';

/** The routes that take no body. HTTP clients label an absent one in many ways, so none is read. */
async function leavingRoutes(app, { db }) {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', async () => {});

  const stopped = new AbortController();
  app.addHook('onClose', async () => stopped.abort());
  // Repeats of the request share one transaction, or those for a blocked account would hold every connection.
  const close = groupCommit((userIds) => closeAccount(db, userIds[0]).then(() => userIds));

  app.post('/auth/logout', async (request, reply) => {
    await endToken(db, bearerToken(request));
    return reply.code(204).send();
  });

  app.delete('/account', async ({ userId, log }, reply) => {
    await close(userId, userId);
    // Whatever stops this, the sweeper finishes it.
    const erasing = eraseAccount(db, userId, stopped.signal).catch((error) => log.error(error.stack));
    await waitAtMost(ERASE_WAIT, erasing);
    return reply.code(204).send();
  });
}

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

  app.get('/account', { schema: PROFILE }, async ({ userId, query: { earlier } }) => {
    const profile = await profileOf(db, userId);
    if (!profile) throw new Refusal('account_deleted');
    const earlier_deleted = earlier && (await wasAccountDeleted(db, earlier, profile.email));
    return { user_id: userId, ...profile, server_time: timestamp(now()), earlier_deleted };
  });

  await app.register(leavingRoutes, { db });
  for (const kind of KINDS) await app.register(recordRoutes, { kind, db, now });
}
