import { createRequire } from 'node:module';
import { replaceSqliteRows } from '../../packages/app/src/data/database/replaceSqliteRows';
import { databaseSchema, type DatabaseDriver } from '../../packages/app/src/data/database/schema';
import { openDataLayer, type DataLayer } from '../../packages/app/src/data/dataLayer';
import { createDataServices } from '../../packages/app/src/data/testing/dataServices';

// Node and vitest disagree about the default import of this CommonJS module.
const SQLiteAdapter = createRequire(import.meta.url)('@nozbe/watermelondb/adapters/sqlite').default;

/** `databasePath` must end in `.db`. */
export function createSqliteAdapter(databasePath: string) {
  return new SQLiteAdapter({ schema: databaseSchema, dbName: databasePath });
}

/** The production data layer on a SQLite file, as on a phone. */
export function openSqliteDevice(
  apiUrl: string,
  adapter: DatabaseDriver['adapter'],
): Promise<DataLayer> {
  return openDataLayer({
    ...createDataServices(apiUrl),
    openDatabaseDriver: async () => ({ adapter, replaceRows: replaceSqliteRows }),
  });
}
