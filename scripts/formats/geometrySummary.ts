import { getCombinedBounds } from '@wildland/core/geo/bounds';
import { getLengthM, sumRingAreasM2 } from '@wildland/core/geo/measurements';
import { getPaths, getPolygons, type Geometry } from '@wildland/core/model/geometry';
import { getSymbolKind } from '@wildland/core/symbols/symbolCatalog';

export interface GeometrySummary {
  pointCount: number;
  lineCount: number;
  polygonCount: number;
  holeCount: number;
  totalLengthM: number;
  totalAreaM2: number;
  bbox: number[];
}

/** Counts every part of a multi-part geometry separately, without merging overlaps. */
export function summarizeGeometries(features: { geometry: Geometry }[]): GeometrySummary {
  const geometries = features.map(({ geometry }) => geometry);
  const points = geometries.filter((geometry) => getSymbolKind(geometry) === 'point');
  const lines = geometries.filter((geometry) => getSymbolKind(geometry) === 'line');
  const polygons = geometries.flatMap(getPolygons);
  return {
    pointCount: points.flatMap(getPaths).length,
    lineCount: lines.flatMap(getPaths).length,
    polygonCount: polygons.length,
    holeCount: polygons.flat().length - polygons.length,
    totalLengthM: lines.reduce((sum, line) => sum + getLengthM(line), 0),
    totalAreaM2: sumRingAreasM2(polygons),
    bbox: getCombinedBounds(features) ?? [],
  };
}
