/**
 * Building a Kysely query costs several times what running it does, so the busiest ones are built once.
 * `build(count)` gives the query for `count` rows, with any values; the result runs it with the real ones, in order.
 */
export function compiledQuery(build) {
  const byCount = new Map();
  return async (executor, parameters, count = 1) => {
    if (!byCount.has(count)) byCount.set(count, build(count).compile());
    return (await executor.executeQuery({ ...byCount.get(count), parameters })).rows;
  };
}
