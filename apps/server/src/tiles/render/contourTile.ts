import { fromGeojsonVt, type Feature } from '@maplibre/vt-pbf';
import {
  CONTOUR_SOURCE_LAYER,
  CONTOURS_PER_INDEX_CONTOUR,
  getContourInterval,
} from '@wildland/core/terrain/contourIntervals';
import { ELEVATION_TILE_SIZE_PX } from '@wildland/core/terrain/terrarium';
import type { Tile } from '@wildland/core/tiles/tileCoordinates';
import {
  formatQuantity,
  getShortDistanceQuantity,
  METERS_PER_FOOT,
  type UnitSystem,
} from '@wildland/core/units/quantities';
import maplibreContour from 'maplibre-contour';
import { getTileWindow, resampleGrid, type ElevationGrid } from './elevationGrid';

export const VECTOR_TILE_EXTENT = 4096;

function pairCoordinates(values: number[]): [number, number][] {
  return Array.from({ length: values.length / 2 }, (_, index) => [
    values[index * 2] ?? 0,
    values[index * 2 + 1] ?? 0,
  ]);
}

/** One feature for each contour level, with the properties `label` and `isIndex`. */
export function traceContours(tile: Tile, grid: ElevationGrid, unitSystem: UnitSystem): Feature[] {
  const metersPerUnit = unitSystem === 'us' ? METERS_PER_FOOT : 1;
  // The half pixel puts samples on pixel corners, so that adjacent tiles share those on their edge.
  const { size, elevationsM } = resampleGrid(grid, getTileWindow(tile, tile.z, 1.5));
  const heightTile = new maplibreContour.HeightTile(
    ELEVATION_TILE_SIZE_PX + 1,
    ELEVATION_TILE_SIZE_PX + 1,
    (column, row) => (elevationsM[(row + 1) * size + column + 1] ?? NaN) / metersPerUnit,
  );

  const interval = getContourInterval(tile.z, unitSystem);
  const linesByLevel = maplibreContour.generateIsolines(
    interval,
    heightTile,
    VECTOR_TILE_EXTENT,
    0,
  );
  return Object.entries(linesByLevel).map(([level, lines]) => ({
    type: 2,
    geometry: lines.map(pairCoordinates),
    tags: {
      label: formatQuantity(getShortDistanceQuantity(Number(level) * metersPerUnit, unitSystem)),
      isIndex: Number(level) % (interval * CONTOURS_PER_INDEX_CONTOUR) === 0,
    },
  }));
}

export function encodeVectorTile(layers: Record<string, { features: Feature[] }>): Uint8Array {
  return fromGeojsonVt(layers, { version: 2, extent: VECTOR_TILE_EXTENT });
}

export function renderContourTile(
  tile: Tile,
  grid: ElevationGrid,
  unitSystem: UnitSystem,
): Uint8Array {
  return encodeVectorTile({
    [CONTOUR_SOURCE_LAYER]: { features: traceContours(tile, grid, unitSystem) },
  });
}
