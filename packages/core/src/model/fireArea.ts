import { getCoveredAreaM2 } from '../geo/coveredArea';
import { getAreaM2 } from '../geo/measurements';
import { findRingCrossings } from '../geo/ringCrossings';
import type { NewFeature } from './feature';
import { countVertices, getPolygons, type Geometry } from './geometry';

export const PERIMETER_SYMBOL_CODE = 'wildfire-daily-fire-perimeter';

/** With more vertices than this, bands are so thin that crossings no longer affect the area. */
const MAX_VERTEX_COUNT_FOR_CROSSINGS = 20_000;

// Keyed by the first perimeter, so that an edit to any other feature does not repeat the union.
const unionCache = new WeakMap<Geometry, { perimeters: Geometry[]; areaM2: number }>();

function getUnionAreaM2(perimeters: Geometry[]): number {
  const polygons = perimeters.flatMap(getPolygons);
  const rings = polygons.flat();
  const vertexCount = countVertices(rings);
  return getCoveredAreaM2(
    polygons,
    vertexCount > MAX_VERTEX_COUNT_FOR_CROSSINGS ? [] : findRingCrossings(rings).latitudes,
  );
}

/**
 * The area of the union of all fire perimeters: successive days count once, and spot fires add.
 * Null when there is no perimeter.
 */
export function getFireAreaM2(features: NewFeature[]): number | null {
  const perimeters = features
    .filter(({ symbolCode }) => symbolCode === PERIMETER_SYMBOL_CODE)
    .map(({ geometry }) => geometry);
  const [firstPerimeter] = perimeters;
  if (!firstPerimeter) return null;
  if (perimeters.length === 1) return getAreaM2(firstPerimeter);

  const cached = unionCache.get(firstPerimeter);
  if (
    cached?.perimeters.length === perimeters.length &&
    cached.perimeters.every((geometry, index) => geometry === perimeters[index])
  ) {
    return cached.areaM2;
  }
  const areaM2 = getUnionAreaM2(perimeters);
  unionCache.set(firstPerimeter, { perimeters, areaM2 });
  return areaM2;
}
