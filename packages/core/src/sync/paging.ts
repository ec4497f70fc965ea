export const MAX_PAGE_LENGTH = 2000;
const MAX_PAGE_BYTES = 1024 * 1024;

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
