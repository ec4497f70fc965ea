import { replaceLokiRows } from '@wildland/app/src/data/database/replaceLokiRows';
import type { ChunkRow, DatabaseDriver } from '@wildland/app/src/data/database/schema';
import { splitArray } from '@wildland/core/splitArray';

// LokiJS runs on the main thread, and scans each of its indexes for every row that it changes.
const DOCUMENTS_PER_SLICE = 100;

/** Unlike a timer, a message is not throttled in a hidden tab. */
function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => {
      port1.close();
      resolve();
    };
    port2.postMessage(null);
  });
}

/** The slices change only memory. The flush that follows stores them in one transaction. */
export const replaceRowsInSlices: DatabaseDriver['replaceRows'] = async (
  database,
  documentKeys,
  rows,
) => {
  const rowsByKey = new Map(documentKeys.map((key): [string, ChunkRow[]] => [key, []]));
  for (const row of rows) rowsByKey.get(row.document_key)?.push(row);

  for (const keys of splitArray(documentKeys, DOCUMENTS_PER_SLICE)) {
    if (documentKeys.length > DOCUMENTS_PER_SLICE) await yieldToEventLoop();
    const sliceRows = keys.flatMap((key) => rowsByKey.get(key) ?? []);
    await replaceLokiRows(database, keys, sliceRows);
  }
};
