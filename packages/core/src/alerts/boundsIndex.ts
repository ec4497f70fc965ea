import Flatbush from 'flatbush';
import type { Bounds } from '../model/geometry';

export interface BoundsIndex<Item> {
  findIntersecting: (bounds: Bounds) => Item[];
}

/** A static R-tree over `items`. */
export function createBoundsIndex<Item extends object>(
  items: Item[],
  getItemBounds: (item: Item) => Bounds,
): BoundsIndex<Item> {
  // Flatbush rejects an item count of 0.
  if (items.length === 0) return { findIntersecting: () => [] };

  const tree = new Flatbush(items.length);
  for (const item of items) tree.add(...getItemBounds(item));
  tree.finish();
  return {
    findIntersecting: (bounds) => tree.search(...bounds).flatMap((index) => items[index] ?? []),
  };
}
