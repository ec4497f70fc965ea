/** Splits `items` into consecutive arrays of at most `maxLength` items. */
export function splitArray<Item>(items: readonly Item[], maxLength: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / maxLength) }, (_, index) =>
    items.slice(index * maxLength, (index + 1) * maxLength),
  );
}
