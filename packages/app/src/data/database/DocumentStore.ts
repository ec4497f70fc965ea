import type { IndexedColumn } from './chunkQueries';
import { decodeDocuments } from './chunks';
import { ChunkTable } from './ChunkTable';
import { getStorageKey, type Collection } from './collection';
import { LiveQuery } from './LiveQuery';
import type { DatabaseDriver } from './schema';
import { WriteBatch } from './WriteBatch';

type UntypedLiveQuery = Pick<LiveQuery<unknown>, 'applyWrites' | 'notifyListeners'>;

function getQueryKey(collection: { name: string }, partition: string | undefined): string {
  return partition === undefined ? collection.name : getStorageKey(collection, partition);
}

/** The device's database: immutable JSON documents of any size, with atomic writes. */
export class DocumentStore {
  private readonly table: ChunkTable;
  private readonly liveQueriesByKey = new Map<string, UntypedLiveQuery>();
  private queueTail: Promise<unknown> = Promise.resolve();

  constructor(private readonly driver: DatabaseDriver) {
    this.table = new ChunkTable(driver);
  }

  /** Reads a collection, or one partition of it, in no particular order. */
  readDocuments<Document>(
    collection: Collection<Document>,
    partition?: string,
  ): Promise<Document[]> {
    const column = partition === undefined ? 'collection_name' : 'partition_key';
    return this.queryDocuments(column, [getQueryKey(collection, partition)]);
  }

  /** A document that a live query holds is not read and parsed again. */
  async readDocumentsById<Document>(
    collection: Collection<Document>,
    ids: string[],
  ): Promise<Map<string, Document>> {
    const documentsById = new Map<string, Document>();
    const liveQueries = this.listLiveQueries(collection);
    const missingKeys: string[] = [];
    for (const id of ids) {
      const document = liveQueries.find((query) => query.getDocument(id))?.getDocument(id);
      if (document === undefined) missingKeys.push(getStorageKey(collection, id));
      else documentsById.set(id, document);
    }
    for (const document of await this.queryDocuments<Document>('document_key', missingKeys)) {
      documentsById.set(collection.getId(document), document);
    }
    return documentsById;
  }

  async readDocument<Document>(
    collection: Collection<Document>,
    id: string,
  ): Promise<Document | undefined> {
    return (await this.readDocumentsById(collection, [id])).get(id);
  }

  /**
   * Runs `fillBatch` while no other write runs, then commits the batch durably. `fillBatch` may
   * read documents, but awaiting `writeBatch` or `openLiveQuery` inside it would deadlock.
   */
  writeBatch<Value>(fillBatch: (batch: WriteBatch) => Value | Promise<Value>): Promise<Value> {
    return this.enqueueTask(async () => {
      const batch = new WriteBatch();
      const value = await fillBatch(batch);
      if (batch.writesByKey.size > 0) await this.commitBatch(batch);
      return value;
    });
  }

  /** Loads the query on first use. It then stays in memory, shared by all callers. */
  openLiveQuery<Document>(
    collection: Collection<Document>,
    partition?: string,
  ): Promise<LiveQuery<Document>> {
    return this.enqueueTask(async () => {
      const query =
        this.findLiveQuery(collection, partition) ??
        new LiveQuery(collection, partition, await this.readDocuments(collection, partition));
      this.liveQueriesByKey.set(getQueryKey(collection, partition), query);
      return query;
    });
  }

  findLiveQuery<Document>(
    collection: Collection<Document>,
    partition?: string,
  ): LiveQuery<Document> | undefined {
    const query = this.liveQueriesByKey.get(getQueryKey(collection, partition));
    return query as LiveQuery<Document> | undefined;
  }

  private listLiveQueries<Document>({ name }: Collection<Document>): LiveQuery<Document>[] {
    const queries = [...this.liveQueriesByKey.values()] as LiveQuery<Document>[];
    return queries.filter((query) => query.collection.name === name);
  }

  private async queryDocuments<Document>(
    column: IndexedColumn,
    values: string[],
  ): Promise<Document[]> {
    return decodeDocuments(await this.table.readRows(column, values)) as Document[];
  }

  private async commitBatch({ writesByKey }: WriteBatch): Promise<void> {
    const writes = [...writesByKey.values()];
    const rows = writes.flatMap((write) => write.rows);
    await this.table.replaceRows([...writesByKey.keys()], rows);
    try {
      await this.driver.flushWrites?.();
    } finally {
      // The adapter holds the rows even when the flush fails, and live queries must match it.
      const changedQueries = [...this.liveQueriesByKey.values()].filter((query) =>
        query.applyWrites(writes),
      );
      for (const query of changedQueries) query.notifyListeners();
    }
  }

  // WatermelonDB's own queue advances on a timer, and Android suspends timers in the background.
  private enqueueTask<Value>(runTask: () => Promise<Value>): Promise<Value> {
    const result = this.queueTail.then(runTask);
    this.queueTail = result.catch(() => undefined);
    return result;
  }
}
