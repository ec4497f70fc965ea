import type { Collection } from './collection';
import type { DocumentStore } from './DocumentStore';
import type { WriteBatch } from './WriteBatch';

/** Adds the removal of a collection, or of one partition, to `batch`, and returns its documents. */
export async function takeDocuments<Document>(
  documents: DocumentStore,
  batch: WriteBatch,
  collection: Collection<Document>,
  partition?: string,
): Promise<Document[]> {
  const items = await documents.readDocuments(collection, partition);
  for (const item of items) batch.removeDocument(collection, collection.getId(item));
  return items;
}
