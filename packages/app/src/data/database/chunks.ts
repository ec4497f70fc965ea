import { getStorageKey, type Collection } from './collection';
import type { ChunkRow } from './schema';

// Android cannot read a row over 2 MB. At up to 3 UTF-8 bytes per code unit, a chunk is under 1 MB.
const MAX_CHUNK_LENGTH = 300_000;
const MAX_SINGLE_UNIT_CODE_POINT = 0xffff;

function splitText(text: string): string[] {
  const chunks: string[] = [];
  for (let start = 0; start < text.length;) {
    let end = start + MAX_CHUNK_LENGTH;
    // SQLite would replace each half of a split surrogate pair.
    if ((text.codePointAt(end - 1) ?? 0) > MAX_SINGLE_UNIT_CODE_POINT) end -= 1;
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

export function encodeDocument<Document>(
  collection: Collection<Document>,
  document: Document,
): ChunkRow[] {
  const documentKey = getStorageKey(collection, collection.getId(document));
  return splitText(JSON.stringify(document)).map((content, chunkIndex) => ({
    id: `${documentKey}#${chunkIndex}`,
    _status: 'synced',
    _changed: '',
    document_key: documentKey,
    collection_name: collection.name,
    partition_key: getStorageKey(collection, collection.getPartition?.(document) ?? ''),
    chunk_index: chunkIndex,
    content,
  }));
}

export function decodeDocuments(rows: ChunkRow[]): unknown[] {
  const chunksByKey = new Map<string, string[]>();
  for (const row of rows) {
    const chunks = chunksByKey.get(row.document_key) ?? [];
    chunks[row.chunk_index] = row.content;
    chunksByKey.set(row.document_key, chunks);
  }
  return Array.from(chunksByKey.values(), (chunks): unknown => JSON.parse(chunks.join('')));
}
