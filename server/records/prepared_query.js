import { sql } from 'kysely';

class Slot {
  constructor(read) {
    this.read = read;
  }
}

/**
 * Building a Kysely query costs several times what running it does, so the busiest ones are built once for each
 * number of rows. `build(slot, count)` puts `slot(read)` where a value goes; each run calls `read(input)` for it.
 */
export function preparedQuery(build) {
  const byCount = new Map();
  const slot = (read) => sql.val(new Slot(read));
  return async (executor, input, count = 1) => {
    if (!byCount.has(count)) byCount.set(count, build(slot, count).compile());
    const query = byCount.get(count);
    const parameters = query.parameters.map((value) => (value instanceof Slot ? value.read(input) : value));
    return (await executor.executeQuery({ ...query, parameters })).rows;
  };
}
