import { Database } from '@nozbe/watermelondb';
import { buildChunkQueries, type IndexedColumn } from './chunkQueries';
import { ChunkModel, type ChunkRow, type DatabaseDriver } from './schema';

/** Row-level access to the database's one table. */
export class ChunkTable {
  private readonly database: Database;
  private lastWrite: Promise<unknown> = Promise.resolve();

  constructor(private readonly driver: DatabaseDriver) {
    this.database = new Database({ adapter: driver.adapter, modelClasses: [ChunkModel] });
  }

  async readRows(column: IndexedColumn, values: string[]): Promise<ChunkRow[]> {
    // A driver can write in time slices, and a read must not see part of a transaction.
    await this.lastWrite;
    const queries = buildChunkQueries(this.database, column, values);
    // Raw rows bypass WatermelonDB's record cache, which would keep each document's text in memory.
    const results = await Promise.all(queries.map((query) => query.unsafeFetchRaw()));
    return results.flat() as ChunkRow[];
  }

  /** Replaces all rows of `documentKeys` with `rows`, in one transaction. */
  replaceRows(documentKeys: string[], rows: ChunkRow[]): Promise<void> {
    const write = this.driver.replaceRows(this.database, documentKeys, rows);
    this.lastWrite = write.catch(() => undefined);
    return write;
  }
}
