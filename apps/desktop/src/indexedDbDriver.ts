import LokiJSAdapter from '@nozbe/watermelondb/adapters/lokijs';
import { databaseSchema, type DatabaseDriver } from '@wildland/app/src/data/database/schema';
import { replaceRowsInSlices } from './replaceRowsInSlices';

interface LokiDatabase {
  saveDatabase: (callback: (error?: unknown) => void) => void;
}

function saveDatabase(loki: LokiDatabase): Promise<void> {
  return new Promise((resolve, reject) => {
    loki.saveDatabase((error) => {
      if (error) reject(new Error('Saving to IndexedDB failed', { cause: error }));
      else resolve();
    });
  });
}

export async function openIndexedDbDriver(storageName: string): Promise<DatabaseDriver> {
  // Rejects when the browser blocks IndexedDB, where the adapter would silently use memory instead.
  await indexedDB.databases();

  return new Promise((resolve, reject) => {
    const adapter = new LokiJSAdapter({
      dbName: storageName,
      schema: databaseSchema,
      useWebWorker: false,
      useIncrementalIndexedDB: true,
      // Autosave runs every 500 ms, and would lose a write that a reload follows at once.
      extraLokiOptions: { autosave: false },
      onSetUpError: reject,
    });
    adapter.unsafeExecute(
      {
        loki: (loki: LokiDatabase) =>
          resolve({
            adapter,
            replaceRows: replaceRowsInSlices,
            flushWrites: () => saveDatabase(loki),
          }),
      },
      (result) => {
        if ('error' in result) reject(result.error);
      },
    );
  });
}
