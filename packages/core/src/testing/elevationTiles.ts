import sharp from 'sharp';
import { unprojectPoint } from '../geo/mercator';
import { METERS_PER_DEGREE, RADIANS_PER_DEGREE } from '../geo/sphere';
import type { Position } from '../model/geometry';
import { ELEVATION_TILE_SIZE_PX as SIZE, encodeTerrarium } from '../terrain/terrarium';
import type { Tile } from '../tiles/tileCoordinates';

export type ElevationFunction = (position: Position) => number;

/** A plane through `origin` at 2,000 m. A grade of 0.3 rises 30 m in 100 m. */
export function buildPlane(origin: Position, { eastGrade = 0, northGrade = 0 }): ElevationFunction {
  const metersPerLonDegree = METERS_PER_DEGREE * Math.cos(origin[1] * RADIANS_PER_DEGREE);
  return ([lon, lat]) =>
    2000 +
    eastGrade * (lon - origin[0]) * metersPerLonDegree +
    northGrade * (lat - origin[1]) * METERS_PER_DEGREE;
}

/** The Terrarium PNG of `tile`. */
export function buildElevationTile({ z, x, y }: Tile, getElevationM: ElevationFunction) {
  const elevationsM = new Float32Array(SIZE * SIZE).map((_, index) =>
    getElevationM(
      unprojectPoint({
        x: (x + ((index % SIZE) + 0.5) / SIZE) / 2 ** z,
        y: (y + (Math.floor(index / SIZE) + 0.5) / SIZE) / 2 ** z,
      }),
    ),
  );
  return sharp(encodeTerrarium(elevationsM), { raw: { width: SIZE, height: SIZE, channels: 3 } })
    .png({ compressionLevel: 1 })
    .toBuffer();
}
