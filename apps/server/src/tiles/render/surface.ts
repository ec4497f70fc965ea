import { getTileWidthM, type Tile } from '@wildland/core/tiles/tileCoordinates';
import { getTileWindow, resampleGrid, type ElevationGrid } from './elevationGrid';

/** Twice the size at which a tile is drawn, for high-density screens. */
export const IMAGE_SIZE_PX = 512;

/** The ground at each pixel of a tile's image. Gradients are in meters of rise per pixel. */
export interface Surface {
  tile: Tile;
  elevationsM: Float32Array;
  eastGradients: Float32Array;
  southGradients: Float32Array;
}

export function getPixelSizeM(tile: Tile, row: number): number {
  return getTileWidthM(tile.z, tile.y + (row + 0.5) / IMAGE_SIZE_PX) / IMAGE_SIZE_PX;
}

export function buildSurface(tile: Tile, source: ElevationGrid): Surface {
  const { size, elevationsM: padded } = resampleGrid(source, getTileWindow(tile, tile.z + 1, 1));
  const elevationsM = new Float32Array(IMAGE_SIZE_PX ** 2);
  const eastGradients = new Float32Array(IMAGE_SIZE_PX ** 2);
  const southGradients = new Float32Array(IMAGE_SIZE_PX ** 2);
  for (let row = 0, index = 0; row < IMAGE_SIZE_PX; row++) {
    for (let column = 0; column < IMAGE_SIZE_PX; column++, index++) {
      const center = (row + 1) * size + column + 1;
      elevationsM[index] = padded[center] ?? 0;
      eastGradients[index] = ((padded[center + 1] ?? 0) - (padded[center - 1] ?? 0)) / 2;
      southGradients[index] = ((padded[center + size] ?? 0) - (padded[center - size] ?? 0)) / 2;
    }
  }
  return { tile, elevationsM, eastGradients, southGradients };
}

/**
 * The light on each pixel from the northwest, 45 degrees high, relative to level ground:
 * -1 in full shadow, 0 on level ground, and up to 0.41 facing the light.
 */
export function computeIllumination({
  tile,
  eastGradients,
  southGradients,
}: Surface): Float32Array {
  // Coarse pixels average slopes away, so small scales need vertical exaggeration.
  const exaggeration = 1.5 ** Math.max(0, 12 - tile.z);
  const illumination = new Float32Array(IMAGE_SIZE_PX ** 2);
  for (let row = 0, index = 0; row < IMAGE_SIZE_PX; row++) {
    const scale = exaggeration / getPixelSizeM(tile, row);
    for (let column = 0; column < IMAGE_SIZE_PX; column++, index++) {
      const east = (eastGradients[index] ?? 0) * scale;
      const south = (southGradients[index] ?? 0) * scale;
      const light =
        (1 + (east + south) * Math.SQRT1_2) / Math.sqrt(1 + east * east + south * south);
      illumination[index] = Math.max(0, light) - 1;
    }
  }
  return illumination;
}
