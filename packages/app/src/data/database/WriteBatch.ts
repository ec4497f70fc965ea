import { encodeDocument } from './chunks';
import { getStorageKey, type Collection } from './collection';
import type { ChunkRow } from './schema';

export interface DocumentWrite {
  collectionName: string;
  id: string;
  /** Undefined for a removal. */
  document: unknown;
  rows: ChunkRow[];
}

/** Writes that are committed together or not at all. The last write to an id wins. */
export class WriteBatch {
  readonly writesByKey = new Map<string, DocumentWrite>();

  putDocument<Document>(collection: Collection<Document>, document: NoInfer<Document>): void {
    const id = collection.getId(document);
    this.writesByKey.set(getStorageKey(collection, id), {
      collectionName: collection.name,
      id,
      document,
      rows: encodeDocument(collection, document),
    });
  }

  removeDocument<Document>(collection: Collection<Document>, id: string): void {
    this.writesByKey.set(getStorageKey(collection, id), {
      collectionName: collection.name,
      id,
      document: undefined,
      rows: [],
    });
  }
}
