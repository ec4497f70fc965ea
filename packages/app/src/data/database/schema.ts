import {
  appSchema,
  Model,
  tableSchema,
  type Database,
  type DatabaseAdapter,
} from '@nozbe/watermelondb';

export const CHUNK_TABLE = 'document_chunks';

/**
 * WatermelonDB erases a database whose schema version it cannot migrate from, so this schema never
 * changes. Documents have a version of their own; see formatVersion.ts.
 */
export const databaseSchema = appSchema({
  version: 1,
  tables: [
    tableSchema({
      name: CHUNK_TABLE,
      columns: [
        { name: 'document_key', type: 'string', isIndexed: true },
        { name: 'collection_name', type: 'string', isIndexed: true },
        { name: 'partition_key', type: 'string', isIndexed: true },
        { name: 'chunk_index', type: 'number' },
        { name: 'content', type: 'string' },
      ],
    }),
  ],
});

/** One part of a document's JSON text. */
export interface ChunkRow {
  id: string;
  _status: 'synced';
  _changed: '';
  document_key: string;
  collection_name: string;
  partition_key: string;
  chunk_index: number;
  content: string;
}

export class ChunkModel extends Model {
  static override table = CHUNK_TABLE;
}

export interface DatabaseDriver {
  /** An adapter created with `databaseSchema`. */
  adapter: DatabaseAdapter;
  /** Replaces all rows of `documentKeys` with `rows`, atomically. */
  replaceRows: (database: Database, documentKeys: string[], rows: ChunkRow[]) => Promise<void>;
  /** Resolves once earlier writes would survive a restart. Omitted where each commit does. */
  flushWrites?: () => Promise<void>;
}
