// Run after restoring a backup. Every phone must then sign in again, which uploads what the backup lacks.
import { openDatabase } from './database.js';
import { readSettings } from './settings.js';

const db = await openDatabase(readSettings().DATABASE_URL);
await db.deleteFrom('codes').execute();
const { numDeletedRows } = await db.deleteFrom('tokens').executeTakeFirst();
await db.destroy();
console.log(`Sessions ended: ${numDeletedRows}`);
