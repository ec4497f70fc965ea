import type { Database } from '@nozbe/watermelondb';
import type { BatchOperation } from '@nozbe/watermelondb/adapters/type';
import { buildChunkQueries } from './chunkQueries';
import { CHUNK_TABLE, type ChunkRow } from './schema';

/** `DatabaseDriver.replaceRows` for the LokiJS adapter. */
export async function replaceLokiRows(
  database: Database,
  documentKeys: string[],
  rows: ChunkRow[],
): Promise<void> {
  const queries = buildChunkQueries(database, 'document_key', documentKeys);
  const obsoleteIds = new Set((await Promise.all(queries.map((query) => query.fetchIds()))).flat());
  const operations = rows.map((row): BatchOperation => {
    const isStored = obsoleteIds.delete(row.id);
    return [isStored ? 'update' : 'create', CHUNK_TABLE, row];
  });
  for (const id of obsoleteIds) operations.push(['destroyPermanently', CHUNK_TABLE, id]);
  await database.adapter.batch(operations);
}
