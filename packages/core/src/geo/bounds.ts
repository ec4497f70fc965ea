import { getPaths, type Bounds, type Geometry, type Position } from '../model/geometry';

// Geometries are immutable, so object identity is a valid cache key.
const boundsCache = new WeakMap<Geometry, Bounds>();

export function getBounds(geometry: Geometry): Bounds {
  const cachedBounds = boundsCache.get(geometry);
  if (cachedBounds) return cachedBounds;

  const bounds: Bounds = [Infinity, Infinity, -Infinity, -Infinity];
  for (const path of getPaths(geometry)) {
    for (const position of path) {
      bounds[0] = Math.min(bounds[0], position[0]);
      bounds[1] = Math.min(bounds[1], position[1]);
      bounds[2] = Math.max(bounds[2], position[0]);
      bounds[3] = Math.max(bounds[3], position[1]);
    }
  }
  boundsCache.set(geometry, bounds);
  return bounds;
}

/** The bounds that contain all of `features`; null when there are none. */
export function getCombinedBounds(features: Iterable<{ geometry: Geometry }>): Bounds | null {
  let combined: Bounds | null = null;
  for (const { geometry } of features) {
    const bounds = getBounds(geometry);
    combined = combined ? mergeBounds(combined, bounds) : bounds;
  }
  return combined;
}

function mergeBounds(a: Bounds, b: Bounds): Bounds {
  return [Math.min(a[0], b[0]), Math.min(a[1], b[1]), Math.max(a[2], b[2]), Math.max(a[3], b[3])];
}

export function getBoundsCenter([west, south, east, north]: Bounds): Position {
  return [(west + east) / 2, (south + north) / 2];
}
