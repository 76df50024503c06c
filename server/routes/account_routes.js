import { findAchievement } from '../../rules/achievements.js';
import { climbFields, climbProblem } from '../../rules/climb.js';
import { latestDayOnEarth } from '../../rules/days.js';
import { deleteAccount, endToken, tokenLookup } from '../accounts.js';
import { climbsChangedSince, climbWriter } from '../climbs.js';
import { Refusal } from '../errors.js';
import { keepUnlock, unlocksOf } from '../unlocks.js';

const TEXT = { type: 'string' };
const TIME = { type: 'string', format: 'utc-milliseconds' };
const UUID = { type: 'string', pattern: '^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$' };

const allOf = (properties) => ({ type: 'object', properties, required: Object.keys(properties) });

const CLIMB = {
  params: allOf({ id: UUID }),
  body: allOf({
    peak_id: TEXT,
    climbed_on: TEXT,
    notes: TEXT,
    created_at: TIME,
    updated_at: TIME,
    deleted: { type: 'boolean' },
  }),
};
const PULL = { querystring: { type: 'object', properties: { since: { anyOf: [TIME, { const: '' }] } } } };
const UNLOCK = { body: allOf({ unlocked_at: TIME }) };

const bearerToken = (request) => /^Bearer (\S+)$/i.exec(request.headers.authorization)?.[1] ?? '';

export async function accountRoutes(app, { db, now }) {
  const accountOf = tokenLookup(db);
  const writeClimb = climbWriter(db, now);

  app.decorateRequest('userId', null);
  app.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    request.userId = await accountOf(bearerToken(request));
    if (!request.userId) throw new Refusal('unauthorized');
  });

  app.post('/auth/logout', async (request, reply) => {
    await endToken(db, bearerToken(request));
    return reply.code(204).send();
  });

  app.delete('/account', async ({ userId }, reply) => {
    await deleteAccount(db, userId);
    return reply.code(204).send();
  });

  app.put('/climbs/:id', { schema: CLIMB }, ({ userId, params, body }) => {
    const climb = { id: params.id.toLowerCase(), user_id: userId, ...climbFields(body) };
    const problem = climbProblem(climb, latestDayOnEarth(now()));
    if (problem) throw new Refusal(problem);
    return writeClimb(climb);
  });

  app.get('/climbs', { schema: PULL }, async ({ userId, query }, reply) => {
    const page = await climbsChangedSince(db, userId, query.since ? Date.parse(query.since) : 0);
    return reply.type('application/json').send(page);
  });

  app.put('/achievements/:id', { schema: UNLOCK }, async ({ userId, params, body }) => {
    if (!findAchievement(params.id)) throw new Refusal('unknown_achievement');
    const kept = await keepUnlock(db, userId, { achievement_id: params.id, unlocked_at: body.unlocked_at });
    if (!kept) throw new Refusal('unauthorized');
    return kept;
  });

  app.get('/achievements', async ({ userId }) => ({ achievements: await unlocksOf(db, userId) }));
}
