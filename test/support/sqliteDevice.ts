import { createRequire } from 'node:module';
import { replaceSqliteRows } from '../../packages/app/src/data/database/replaceSqliteRows';
import { databaseSchema } from '../../packages/app/src/data/database/schema';
import { openDataLayer, type DataLayer } from '../../packages/app/src/data/dataLayer';
import { createDataServices } from '../../packages/app/src/data/testing/dataServices';

// Node and vitest disagree about the default import of this CommonJS module.
const SQLiteAdapter = createRequire(import.meta.url)('@nozbe/watermelondb/adapters/sqlite').default;

/** The production data layer on a SQLite file, as on a phone. `databasePath` must end in `.db`. */
export function openSqliteDevice(apiUrl: string, databasePath: string): Promise<DataLayer> {
  const adapter = new SQLiteAdapter({ schema: databaseSchema, dbName: databasePath });
  return openDataLayer({
    ...createDataServices(apiUrl),
    openDatabaseDriver: async () => ({ adapter, replaceRows: replaceSqliteRows }),
  });
}
