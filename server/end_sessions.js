// Signs everybody out, as after a leak. A phone keeps its diary, and shows it once its hiker has signed in again.
import { openDatabase } from './database.js';
import { readSettings } from './settings.js';

const db = await openDatabase(readSettings().DATABASE_URL);
await db.deleteFrom('sign_in_codes').execute();
const { numDeletedRows } = await db.deleteFrom('tokens').executeTakeFirst();
await db.destroy();
console.log(`Sessions ended: ${numDeletedRows}`);
