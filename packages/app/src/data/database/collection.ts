/** A named set of JSON documents. A partition is a subset that can be read by itself. */
export interface Collection<Document> {
  name: string;
  getId: (document: Document) => string;
  getPartition?: (document: Document) => string;
}

/** Qualifies a document id or a partition with the collection's name. */
export function getStorageKey(collection: { name: string }, key: string): string {
  return `${collection.name}/${key}`;
}
