import { getMetersPerMercatorUnit, projectPosition } from '../geo/mercator';
import { normalizeBearingDeg, RADIANS_PER_DEGREE } from '../geo/sphere';
import type { Position } from '../model/geometry';
import { TILE_LAYERS } from '../tiles/tileLayers';
import type { ElevationSampler } from './ElevationSampler';
import { ELEVATION_TILE_SIZE_PX } from './terrarium';

const ZOOM = TILE_LAYERS.elevation.maxZoom;
const PIXEL_SIZE = 1 / (ELEVATION_TILE_SIZE_PX * 2 ** ZOOM);
/** On gentler ground, noise in the data decides the direction. */
const MIN_SLOPE_PERCENT_FOR_ASPECT = 2;

const NEIGHBORHOOD = [-1, 0, 1].flatMap((south) => [-1, 0, 1].map((east) => ({ east, south })));
const CENTER_INDEX = 4;

export interface PointTerrain {
  elevationM: number;
  slopePercent: number;
  slopeDeg: number;
  /** The true bearing that the slope faces; null on flat ground. */
  aspectDeg: number | null;
}

/** Slope and aspect follow Horn's method, as in GDAL. Null when there is no elevation data. */
export async function samplePointTerrain(
  sampler: ElevationSampler,
  position: Position,
): Promise<PointTerrain | null> {
  const { x, y } = projectPosition(position);
  const points = NEIGHBORHOOD.map(({ east, south }) => ({
    x: x + east * PIXEL_SIZE,
    y: y + south * PIXEL_SIZE,
  }));
  const elevationsM = await sampler.sampleElevations(points, ZOOM);
  if (!elevationsM) return null;

  const pixelSizeM = getMetersPerMercatorUnit(position[1]) * PIXEL_SIZE;
  let eastGradient = 0;
  let southGradient = 0;
  for (const [index, { east, south }] of NEIGHBORHOOD.entries()) {
    const weight = east === 0 || south === 0 ? 2 : 1;
    const term = (weight * (elevationsM[index] ?? 0)) / (8 * pixelSizeM);
    eastGradient += east * term;
    southGradient += south * term;
  }

  const gradient = Math.hypot(eastGradient, southGradient);
  const downhillDeg = Math.atan2(-eastGradient, southGradient) / RADIANS_PER_DEGREE;
  const slopePercent = gradient * 100;
  return {
    elevationM: elevationsM[CENTER_INDEX] ?? 0,
    slopePercent,
    slopeDeg: Math.atan(gradient) / RADIANS_PER_DEGREE,
    aspectDeg:
      slopePercent < MIN_SLOPE_PERCENT_FOR_ASPECT ? null : normalizeBearingDeg(downhillDeg),
  };
}
