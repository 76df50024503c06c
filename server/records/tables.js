// Each kind has a table of the same shape. A record is stored as the JSON row that the API returns, in `body`:
// no query looks inside one, and a pull only joins them.

export const tableOf = (kind) => `${kind.name}s`;

/** The column of `accounts` that counts the records of a kind that has a limit. */
export const counterOf = (kind) => `${kind.name}_count`;

export const bodyOf = (kind, { id, userId, record }) =>
  JSON.stringify(Object.assign({ [kind.idField]: id, user_id: userId }, record));
