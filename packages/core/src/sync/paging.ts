import { countVertices, getPaths } from '../model/geometry';
import type { Change } from './protocol';

export const MAX_PAGE_LENGTH = 2000;
const MAX_PAGE_BYTES = 1024 * 1024;

const BYTES_PER_CHANGE = 450;
const BYTES_PER_ID = 40;
const BYTES_PER_VERTEX = 30;

/** About the size of `change` as JSON, without the cost of serializing its geometry. */
export function estimateByteCount(change: Change): number {
  if (change.type === 'incident') return BYTES_PER_CHANGE;
  const { geometry, notes = '', attributes = {} } = change.fields;
  return (
    BYTES_PER_CHANGE +
    BYTES_PER_ID * change.baseChangeIds.length +
    BYTES_PER_VERTEX * (geometry ? countVertices(getPaths(geometry)) : 0) +
    notes.length +
    JSON.stringify(attributes).length
  );
}

/** The longest prefix of `items` that fits in one page. An oversized first item is a page by itself. */
export function takePage<Item>(items: Item[], getByteCount: (item: Item) => number): Item[] {
  const page: Item[] = [];
  let byteCount = 0;
  for (const item of items.slice(0, MAX_PAGE_LENGTH)) {
    const itemByteCount = getByteCount(item);
    byteCount += itemByteCount;
    if (itemByteCount > 0 && byteCount > MAX_PAGE_BYTES && page.length > 0) break;
    page.push(item);
  }
  return page;
}
