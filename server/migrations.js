import { createTables } from './migrations/0001_tables.js';
import { storeKindsAlike } from './migrations/0002_records.js';
import { prepareSignIn } from './migrations/0003_sign_in.js';

// A released migration is never edited: add the next one. Kysely runs SQLite's outside a transaction,
// so each must be safe to repeat.
export const migrations = {
  '0001_tables': { up: createTables },
  '0002_records': { up: storeKindsAlike },
  '0003_sign_in': { up: prepareSignIn },
};
