import { BATCH_BYTES, BATCH_RECORDS, SINGLE_BYTES } from '../../rules/records/kinds.js';

// No character of JSON text takes more than three bytes.
const BATCH_CHARACTERS = Math.floor(BATCH_BYTES / 3) - 100;
const SINGLE_CHARACTERS = Math.floor(SINGLE_BYTES / 3);
// Beyond this the fault is the server's, not a row's, and more requests would only add to it.
const FAILED_ROWS_PER_PUSH = 3;

const FEWEST_FOR_WEAK_SIGNAL = 32;

const lengthOf = (item) => JSON.stringify(item).length + 20;

/** As many of the first items as fit in one request, and at least one. */
function firstThatFit(items) {
  let length = 0;
  return items.filter((item, index) => (length += lengthOf(item)) <= BATCH_CHARACTERS || index === 0);
}

/** Moves the records of any kind between a replica and the API. */
export function createTransfers({ api, replica }) {
  // Shrinks when a request fails, so that neither a weak signal nor one bad row holds back the rest.
  let batchSize = BATCH_RECORDS;
  const failuresByRow = new Map();
  const failuresOf = (id) => failuresByRow.get(id) ?? 0;

  async function request(kind, items) {
    const isSingle = items.length === 1 && lengthOf(items[0]) <= SINGLE_CHARACTERS;
    try {
      return isSingle ? [await api.put(kind, items[0])] : await api.putBatch(kind, items);
    } catch (failure) {
      if (failure.kind === 'refused' && items.length === 1) return [{ refusal: failure.code }];
      batchSize = Math.max(Math.ceil(items.length / 4), failure.kind === 'unreachable' ? FEWEST_FOR_WEAK_SIGNAL : 1);
      throw failure;
    }
  }

  /** Resolves to the failure, if the server answered with one. */
  async function send(kind, items) {
    try {
      const answers = await request(kind, items);
      await replica.acceptAnswers(
        kind,
        items.map(({ id, record }, index) => ({ id, sent: record, ...answers[index] })),
      );
      batchSize = Math.min(BATCH_RECORDS, batchSize * 2);
    } catch (failure) {
      if (failure.kind === 'failed' || failure.kind === 'refused') return failure;
      throw failure;
    }
  }

  async function pullToEnd(kind) {
    let page = { cursor: await replica.cursorOf(kind), more: true };
    while (page.more) {
      page = await api.pull(kind, page.cursor);
      await replica.acceptPage(kind, page);
    }
    return page.digest;
  }

  return {
    /** Resolves to the failure of the server, if any, that left a row pending. */
    async push(kind) {
      const ids = replica.pendingIds(kind).sort((a, b) => failuresOf(a) - failuresOf(b));
      const failures = [];
      for (let next = 0; next < ids.length && failures.length < FAILED_ROWS_PER_PUSH;) {
        const offered = ids.slice(next, next + batchSize);
        const ready = await replica.readyToSend(kind, offered);
        const items = firstThatFit(ready);
        const failure = items.length > 0 && (await send(kind, items));
        if (failure && items.length > 1) continue;
        if (failure) {
          failures.push(failure);
          failuresByRow.set(items[0].id, failuresOf(items[0].id) + 1);
        }
        next += items.length < ready.length ? offered.indexOf(ready[items.length].id) : offered.length;
      }
      await replica.show();
      if (ids.length > 0 && failures.length === 0) batchSize = BATCH_RECORDS;
      return failures[0];
    },

    /** A digest that differs means that one side has lost rows: to a restored backup, or to a damaged disk. */
    async pull(kind) {
      if ((await pullToEnd(kind)) !== replica.digest(kind)) {
        await replica.doubtServer(kind);
        await pullToEnd(kind);
      }
      await replica.requeueUnlisted(kind);
    },
  };
}
