import {
  resampleGrid,
  type ElevationGrid,
  type PixelWindow,
} from '@wildland/server/tiles/render/elevationGrid';

/** A square of values that repeats in both directions. `size` is a power of two. */
export interface PeriodicField {
  size: number;
  values: Float32Array;
}

export function getCellIndex(size: number, column: number, row: number): number {
  return (row & (size - 1)) * size + (column & (size - 1));
}

/** The pixels of zoom `z` that `resampleGrid` needs to produce `window`. */
export function getCoveringWindow(window: PixelWindow, z: number): PixelWindow {
  const scale = 2 ** (z - window.z);
  return {
    z,
    left: Math.floor(window.left * scale) - 2,
    top: Math.floor(window.top * scale) - 2,
    size: Math.ceil(window.size * scale) + 6,
  };
}

export function createLevelGrid(window: PixelWindow, elevationM: number): ElevationGrid {
  return { ...window, elevationsM: new Float32Array(window.size ** 2).fill(elevationM) };
}

/** Adds one cell of `field`, times `amplitude`, to each pixel of `grid`. */
export function addField(grid: ElevationGrid, field: PeriodicField, amplitude: number): void {
  const { left, top, size, elevationsM } = grid;
  for (let row = 0, index = 0; row < size; row++) {
    for (let column = 0; column < size; column++, index++) {
      const value = field.values[getCellIndex(field.size, left + column, top + row)] ?? 0;
      elevationsM[index] = (elevationsM[index] ?? 0) + amplitude * value;
    }
  }
}

export function resizeField(field: PeriodicField, size: number): PeriodicField {
  const window = { z: Math.log2(size), left: 0, top: 0, size };
  const source = createLevelGrid(getCoveringWindow(window, Math.log2(field.size)), 0);
  addField(source, field, 1);
  return { size, values: resampleGrid(source, window).elevationsM };
}

/** A reproducible pseudorandom number in [0, 1). */
export function hashToUnitInterval(seed: number, index: number): number {
  let hash = Math.imul(index + 1, 0x9e3779b1) ^ Math.imul(seed + 1, 0x7feb352d);
  hash = Math.imul(hash ^ (hash >>> 16), 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
}

/** Smooth noise in [0, 1) with `frequency` random values along each side. */
export function generateNoise(seed: number, frequency: number, size: number): PeriodicField {
  const values = new Float32Array(frequency ** 2).map((_, cell) => hashToUnitInterval(seed, cell));
  return resizeField({ size: frequency, values }, size);
}
