import type { Collection } from './collection';
import type { DocumentWrite } from './WriteBatch';

/** An in-memory copy of a collection, or of one partition, that each commit keeps current. */
export class LiveQuery<Document> {
  private readonly documentsById: Map<string, Document>;
  private readonly listeners = new Set<() => void>();
  private snapshot: Document[] | null;

  constructor(
    readonly collection: Collection<Document>,
    private readonly partition: string | undefined,
    documents: Document[],
  ) {
    this.documentsById = new Map(documents.map((item) => [collection.getId(item), item]));
    this.snapshot = documents;
  }

  /** In no particular order. The array keeps its identity until a document changes. */
  getDocuments = (): Document[] => (this.snapshot ??= [...this.documentsById.values()]);

  getDocument(id: string): Document | undefined {
    return this.documentsById.get(id);
  }

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  /** Returns whether any of `writes` changed the result. */
  applyWrites(writes: DocumentWrite[]): boolean {
    let hasChanged = false;
    for (const write of writes) {
      if (write.collectionName !== this.collection.name) continue;
      const document = write.document as Document | undefined;
      if (document !== undefined && this.isInPartition(document)) {
        this.documentsById.set(write.id, document);
        hasChanged = true;
      } else if (this.documentsById.delete(write.id)) {
        hasChanged = true;
      }
    }
    if (hasChanged) this.snapshot = null;
    return hasChanged;
  }

  notifyListeners(): void {
    for (const listener of this.listeners) listener();
  }

  private isInPartition(document: Document): boolean {
    return (
      this.partition === undefined || this.collection.getPartition?.(document) === this.partition
    );
  }
}
