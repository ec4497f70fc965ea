import { Database, Q, type Query } from '@nozbe/watermelondb';
import type { BatchOperation } from '@nozbe/watermelondb/adapters/type';
import { CHUNK_TABLE, ChunkModel, type ChunkRow, type DatabaseDriver } from './schema';

// WatermelonDB inlines the values, and Android limits a statement to 1 MB.
const MAX_VALUES_PER_QUERY = 2000;

export type IndexedColumn = 'document_key' | 'collection_name' | 'partition_key';

/** Row-level access to the database's one table. */
export class ChunkTable {
  private readonly database: Database;

  constructor({ adapter }: DatabaseDriver) {
    this.database = new Database({ adapter, modelClasses: [ChunkModel] });
  }

  async readRows(column: IndexedColumn, values: string[]): Promise<ChunkRow[]> {
    // Raw rows bypass WatermelonDB's record cache, which would keep each document's text in memory.
    const results = this.buildQueries(column, values).map((query) => query.unsafeFetchRaw());
    return (await Promise.all(results)).flat() as ChunkRow[];
  }

  /** Replaces all rows of `documentKeys` with `rows`, in one transaction. */
  async replaceRows(documentKeys: string[], rows: ChunkRow[]): Promise<void> {
    const results = this.buildQueries('document_key', documentKeys).map((query) =>
      query.fetchIds(),
    );
    const obsoleteIds = new Set((await Promise.all(results)).flat());
    const operations = rows.map((row): BatchOperation => {
      const isStored = obsoleteIds.delete(row.id);
      return [isStored ? 'update' : 'create', CHUNK_TABLE, row];
    });
    for (const id of obsoleteIds) operations.push(['destroyPermanently', CHUNK_TABLE, id]);
    await this.database.adapter.batch(operations);
  }

  private buildQueries(column: IndexedColumn, values: string[]): Query<ChunkModel>[] {
    const queries: Query<ChunkModel>[] = [];
    for (let start = 0; start < values.length; start += MAX_VALUES_PER_QUERY) {
      const condition = Q.where(column, Q.oneOf(values.slice(start, start + MAX_VALUES_PER_QUERY)));
      queries.push(this.database.get<ChunkModel>(CHUNK_TABLE).query(condition));
    }
    return queries;
  }
}
