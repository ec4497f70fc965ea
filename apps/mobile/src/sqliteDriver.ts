import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import type { ResultCallback } from '@nozbe/watermelondb/utils/fp/Result';
import { replaceSqliteRows } from '@wildland/app/src/data/database/replaceSqliteRows';
import { databaseSchema, type DatabaseDriver } from '@wildland/app/src/data/database/schema';
import { File, Paths } from 'expo-file-system';

const DATABASE_NAME = 'wildland';

/**
 * On iOS, WatermelonDB takes a failed read of the schema version, as on a full disk, for version 0,
 * and its setup then deletes the file. The library has no option that prevents this.
 */
class NonErasingAdapter extends SQLiteAdapter {
  override _setUpWithSchema(callback: ResultCallback<void>): void {
    const iosFile = new File(Paths.document, `${DATABASE_NAME}.db`);
    if (iosFile.size > 0) {
      callback({ error: new Error(`Reading the schema version of ${iosFile.name} failed`) });
    } else {
      super._setUpWithSchema(callback);
    }
  }
}

export async function openSqliteDriver(): Promise<DatabaseDriver> {
  const adapter = new NonErasingAdapter({
    dbName: DATABASE_NAME,
    schema: databaseSchema,
    // JSI mode needs native changes on Android that no working config plugin makes.
    jsi: false,
  });
  await adapter.initializingPromise;
  return { adapter, replaceRows: replaceSqliteRows };
}
