import { constants } from 'node:zlib';
import compress from '@fastify/compress';
import { BATCH_BYTES, BATCH_RECORDS } from '../../rules/records/kinds.js';
import { readWrite, termsOf } from '../../rules/records/writes.js';
import { Refusal } from '../errors.js';
import { changesSince } from '../records/changes.js';
import { recordWriter } from '../records/writer.js';

const query = (properties) => ({ querystring: { type: 'object', properties } });

const WRITE = query({ merge: { const: 'fields' } });
const PULL = query({
  since: { anyOf: [{ type: 'string', format: 'utc-milliseconds' }, { const: '' }] },
  verify: { const: 'true' },
});

// The quickest settings. An ordinary page takes about a millisecond, less than handing it to a thread would.
const COMPRESSION = {
  globalDecompression: false,
  syncThreshold: 512 * 1024,
  zlibOptions: { level: 1 },
  brotliOptions: { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
};

const malformed = (field) => new Refusal('invalid_request', { message: `${field} is missing or malformed` });

/** A new row that was stored as it came is not sent back, which spares a backlog a second trip. */
function resultText(result) {
  if (result instanceof Refusal) return JSON.stringify({ error: { code: result.code, message: result.message } });
  return result.isAsSent ? '{"stored":true}' : `{"kept":${result.body}}`;
}

/** The routes of one kind of record: a write, a batch of writes, and a pull. */
export async function recordRoutes(app, { kind, db, now }) {
  const { collection, idField } = kind;
  const writeBatch = recordWriter(db, kind, now);

  /** For each row, the writer's result, or a Refusal. */
  async function write({ userId, query: { merge } }, rows) {
    const terms = termsOf(now(), merge);
    const read = rows.map((row) => readWrite(kind, row, terms));
    const writes = read.filter(({ problem }) => !problem);
    const results = (
      writes.length > 0 ? await writeBatch({ userId, writes, hasHistory: terms.hasHistory }) : []
    ).values();
    return read.map(({ problem, field }) =>
      field ? malformed(field) : problem ? new Refusal(problem) : results.next().value,
    );
  }

  app.put(`/${collection}/:id`, { schema: WRITE }, async (request, reply) => {
    const [kept] = await write(request, [Object.assign({}, request.body, { [idField]: request.params.id })]);
    if (kept instanceof Refusal) throw kept;
    return reply.type('application/json').send(kept.body);
  });

  app.post(`/${collection}/batch`, { schema: WRITE, bodyLimit: BATCH_BYTES }, async (request, reply) => {
    const rows = request.body?.[collection];
    if (!Array.isArray(rows)) throw malformed(collection);
    if (rows.length > BATCH_RECORDS) throw new Refusal('batch_too_large');
    const results = (await write(request, rows)).map(resultText);
    return reply.type('application/json').send(`{"results":[${results.join()}]}`);
  });

  // Its hooks reach only the routes that follow, which keeps them off the writes.
  await app.register(compress, COMPRESSION);
  app.get(`/${collection}`, { schema: PULL }, async ({ userId, query: { since, verify } }, reply) => {
    const page = await changesSince(db, kind, { userId, since: since ? Date.parse(since) : 0, verify });
    return reply.type('application/json').send(page);
  });
}
