import Flatbush from 'flatbush';
import { METERS_PER_DEGREE, RADIANS_PER_DEGREE } from '../geo/sphere';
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

/** Bounds that contain every position within `distanceM` of the given bounds. */
export function expandBounds([west, south, east, north]: Bounds, distanceM: number): Bounds {
  const latPadding = distanceM / METERS_PER_DEGREE;
  const polewardLat = Math.min(90, Math.max(-south, north) + latPadding);
  const lonPadding = latPadding / Math.cos(polewardLat * RADIANS_PER_DEGREE);
  const crossesAntimeridian = west - lonPadding < -180 || east + lonPadding > 180;
  return crossesAntimeridian
    ? [-180, south - latPadding, 180, north + latPadding]
    : [west - lonPadding, south - latPadding, east + lonPadding, north + latPadding];
}
