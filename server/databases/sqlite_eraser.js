// `secure_delete` zeroes a row where it lies. Older copies stay in the log until it is emptied, and now and then
// in the unused part of a page that the row was moved out of, until the file is rebuilt.
import { sql } from 'kysely';

const DELAY = 250;
// A rebuild stops every request, for up to about half a second at this size.
const LARGEST_TO_REBUILD = 32 * 1024 * 1024;
const REST_PER_MS_OF_WORK = 100;

/** Returns a function that asks for a run of `work`, which resolves to false if it must be tried again. */
function background(work, database, rest) {
  let timer = null;
  let nextAt = 0;
  async function run() {
    timer = null;
    const start = performance.now();
    const isDone = await work().catch(() => false);
    nextAt = performance.now() + (performance.now() - start) * rest;
    if (!isDone) schedule();
  }
  function schedule() {
    if (database.open) timer ??= setTimeout(run, Math.max(DELAY, nextAt - performance.now())).unref();
  }
  return schedule;
}

/** Returns a function that soon clears deleted text from the files. */
export function sqliteEraser(db, database) {
  const firstRow = async (query) => (await query.execute(db)).rows[0];

  // Another process, such as a backup, may still be reading the old pages.
  const emptyLog = async () => (await firstRow(sql`pragma wal_checkpoint(truncate)`)).busy === 0;
  const emptyLogSoon = background(emptyLog, database, 0);

  async function rebuild() {
    const { bytes } = await firstRow(sql`select (page_count - freelist_count) * page_size as bytes
      from pragma_page_count, pragma_freelist_count, pragma_page_size`);
    if (bytes > LARGEST_TO_REBUILD) return true;
    await sql`vacuum`.execute(db);
    emptyLogSoon();
    return true;
  }
  const rebuildSoon = background(rebuild, database, REST_PER_MS_OF_WORK);

  return () => {
    emptyLogSoon();
    rebuildSoon();
  };
}
