import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import { replaceSqliteRows } from '@wildland/app/src/data/database/replaceSqliteRows';
import { databaseSchema, type DatabaseDriver } from '@wildland/app/src/data/database/schema';

export async function openSqliteDriver(): Promise<DatabaseDriver> {
  // JSI mode needs native changes on Android that no working config plugin makes.
  const adapter = new SQLiteAdapter({ dbName: 'wildland', schema: databaseSchema, jsi: false });
  await adapter.initializingPromise;
  return { adapter, replaceRows: replaceSqliteRows };
}
