import {
  resampleGrid,
  type ElevationGrid,
  type PixelWindow,
} from '@wildland/server/tiles/render/elevationGrid';
import { generateErodedLandscape } from './erodedLandscape';
import { addField, createLevelGrid, getCoveringWindow, type PeriodicField } from './periodicField';

const SEED = 1;
const MEAN_ELEVATION_M = 2380;

/**
 * Copies of one landscape, finest first, each with one cell for a pixel of its zoom. The copy at
 * zoom 12 is at true scale; the larger ones hide its repetition and give overview maps relief.
 */
const OCTAVES = [
  { zoom: 14, amplitude: 0.035 },
  { zoom: 12, amplitude: 1 },
  { zoom: 9, amplitude: 0.8 },
  { zoom: 6, amplitude: 0.9 },
  { zoom: 3, amplitude: 1 },
  { zoom: 0, amplitude: 0.1 },
];
/** An octave is left out of grids that are more than this many zoom levels coarser. */
const MAX_MINIFICATION_LEVELS = 1;

function subtractMean({ size, values }: PeriodicField): PeriodicField {
  const mean = values.reduce((sum, value) => sum + value, 0) / values.length;
  return { size, values: values.map((value) => value - mean) };
}

const landscape = subtractMean(generateErodedLandscape(SEED));

function sumOctaves(
  window: PixelWindow,
  [octave, ...coarserOctaves]: typeof OCTAVES,
): ElevationGrid {
  if (!octave) return createLevelGrid(window, MEAN_ELEVATION_M);
  const grid = sumOctaves(getCoveringWindow(window, octave.zoom), coarserOctaves);
  addField(grid, landscape, octave.amplitude);
  return resampleGrid(grid, window);
}

/** Seeded mountains that cover the whole Earth at every zoom. */
export function generateElevationGrid(window: PixelWindow): ElevationGrid {
  return sumOctaves(
    window,
    OCTAVES.filter(({ zoom }) => zoom <= window.z + MAX_MINIFICATION_LEVELS),
  );
}
