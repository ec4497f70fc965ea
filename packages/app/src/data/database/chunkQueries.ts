import { Q, type Database, type Query } from '@nozbe/watermelondb';
import { splitArray } from '@wildland/core/splitArray';
import { CHUNK_TABLE, type ChunkModel } from './schema';

// WatermelonDB inlines the values, and Android limits a statement to 1 MB.
const MAX_VALUES_PER_QUERY = 2000;

export type IndexedColumn = 'document_key' | 'collection_name' | 'partition_key';

/** Queries that together select each row whose `column` is one of `values`. */
export function buildChunkQueries(
  database: Database,
  column: IndexedColumn,
  values: string[],
): Query<ChunkModel>[] {
  return splitArray(values, MAX_VALUES_PER_QUERY).map((group) =>
    database.get<ChunkModel>(CHUNK_TABLE).query(Q.where(column, Q.oneOf(group))),
  );
}
