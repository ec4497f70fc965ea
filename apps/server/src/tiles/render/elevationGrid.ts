import { ELEVATION_TILE_SIZE_PX } from '@wildland/core/terrain/terrarium';
import type { Tile } from '@wildland/core/tiles/tileCoordinates';
import { TILE_LAYERS } from '@wildland/core/tiles/tileLayers';

/** A square of pixels in the world image that the 256-pixel tiles of zoom `z` form. */
export interface PixelWindow {
  z: number;
  left: number;
  top: number;
  size: number;
}

export interface ElevationGrid extends PixelWindow {
  /** Row by row from the northwest. */
  elevationsM: Float32Array;
}

// Two pixels for the cubic kernel, and two for the gradient at a tile's edge.
const SOURCE_MARGIN_PX = 4;

/** The pixels of zoom `z` that `tile` covers, with `marginPx` more on each side. */
export function getTileWindow(tile: Tile, z: number, marginPx: number): PixelWindow {
  const tileSizePx = ELEVATION_TILE_SIZE_PX * 2 ** (z - tile.z);
  return {
    z,
    left: tile.x * tileSizePx - marginPx,
    top: tile.y * tileSizePx - marginPx,
    size: tileSizePx + 2 * marginPx,
  };
}

/** The elevation pixels from which `tile` is derived. */
export function getSourceWindow(tile: Tile): PixelWindow {
  return getTileWindow(tile, Math.min(tile.z, TILE_LAYERS.elevation.maxZoom), SOURCE_MARGIN_PX);
}

/** The source pixel before a target pixel's center, and the weights of the four around it. */
interface Kernel {
  index: number;
  weight0: number;
  weight1: number;
  weight2: number;
  weight3: number;
}

function buildKernels(source: PixelWindow, target: PixelWindow, edge: 'left' | 'top'): Kernel[] {
  const step = 2 ** (source.z - target.z);
  return Array.from({ length: target.size }, (_, pixel) => {
    const position = (target[edge] + pixel + 0.5) * step - 0.5 - source[edge];
    const index = Math.floor(position);
    const fraction = position - index;
    const weight0 = (1 - fraction) ** 3 / 6;
    const weight1 = (3 * fraction ** 3 - 6 * fraction ** 2 + 4) / 6;
    const weight3 = fraction ** 3 / 6;
    return { index, weight0, weight1, weight2: 1 - weight0 - weight1 - weight3, weight3 };
  });
}

function applyKernel(values: Float32Array, offset: number, stride: number, kernel: Kernel): number {
  const index = offset + kernel.index * stride;
  return (
    kernel.weight0 * (values[index - stride] ?? 0) +
    kernel.weight1 * (values[index] ?? 0) +
    kernel.weight2 * (values[index + stride] ?? 0) +
    kernel.weight3 * (values[index + 2 * stride] ?? 0)
  );
}

/**
 * Resamples with a cubic B-spline, whose continuous curvature keeps the source pixels from showing
 * in shading. `source` must extend two of its pixels beyond `target` on each side.
 */
export function resampleGrid(source: ElevationGrid, target: PixelWindow): ElevationGrid {
  const columnKernels = buildKernels(source, target, 'left');
  const resampledRows = new Float32Array(source.size * target.size);
  for (let row = 0, index = 0; row < source.size; row++) {
    for (const kernel of columnKernels) {
      resampledRows[index++] = applyKernel(source.elevationsM, row * source.size, 1, kernel);
    }
  }

  const elevationsM = new Float32Array(target.size ** 2);
  for (const [row, kernel] of buildKernels(source, target, 'top').entries()) {
    for (let column = 0; column < target.size; column++) {
      elevationsM[row * target.size + column] = applyKernel(
        resampledRows,
        column,
        target.size,
        kernel,
      );
    }
  }
  return { ...target, elevationsM };
}
