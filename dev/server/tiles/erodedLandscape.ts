import FlatQueue from 'flatqueue';
import {
  generateNoise,
  getCellIndex,
  hashToUnitInterval,
  resizeField,
  type PeriodicField,
} from './periodicField';

const PERIOD_M = 15_500;
const INITIAL_SIZE = 32;
const FINAL_SIZE = 256;
const WARP_WAVELENGTH_CELLS = 4;
const NEIGHBOR_STEPS = [-1, 0, 1]
  .flatMap((row) => [-1, 0, 1].map((column) => ({ column, row, length: Math.hypot(column, row) })))
  .filter(({ length }) => length > 0);

/** Below this catchment, ground is a hillside of constant slope rather than a channel. */
const HILLSIDE_AREA_M2 = 110_000;
/** The exponent by which a channel flattens as its catchment grows. */
const CONCAVITY = 0.6;

interface DrainageTree {
  /** Each cell comes after the cell into which it drains. */
  downstreamFirstCells: number[];
  receivers: Int32Array;
  stepLengths: Float32Array;
}

/** Drains every cell toward cell 0, down a slope that is steep but partly random. */
function buildDrainageTree({ size, values }: PeriodicField, seed: number): DrainageTree {
  const downstreamFirstCells: number[] = [];
  const receivers = new Int32Array(values.length);
  const stepLengths = new Float32Array(values.length);
  const isQueued = new Uint8Array(values.length).fill(1, 0, 1);
  const isDrained = new Uint8Array(values.length);
  const queue = new FlatQueue<number>();

  for (let cell: number | undefined = 0; cell !== undefined; cell = queue.pop()) {
    let steepestSlope = -Infinity;
    for (const { column, row, length } of NEIGHBOR_STEPS) {
      const neighbor = getCellIndex(size, cell + column, Math.floor(cell / size) + row);
      if (isDrained[neighbor]) {
        const drop = (values[cell] ?? 0) - (values[neighbor] ?? 0);
        const slope = (drop / length) * (0.5 + hashToUnitInterval(seed + cell, neighbor));
        if (slope <= steepestSlope) continue;
        steepestSlope = slope;
        receivers[cell] = neighbor;
        stepLengths[cell] = length;
      } else if (!isQueued[neighbor]) {
        isQueued[neighbor] = 1;
        queue.push(neighbor, values[neighbor] ?? 0);
      }
    }
    isDrained[cell] = 1;
    downstreamFirstCells.push(cell);
  }
  return { downstreamFirstCells, receivers, stepLengths };
}

/** The heights at which erosion by the stream power law balances uplift along `tree`. */
function solveHeights(tree: DrainageTree, hillsideSlopes: PeriodicField): PeriodicField {
  const { size, values: slopes } = hillsideSlopes;
  const cellSizeM = PERIOD_M / size;
  const areasM2 = new Float32Array(slopes.length).fill(cellSizeM ** 2);
  for (const cell of tree.downstreamFirstCells.toReversed()) {
    const receiver = tree.receivers[cell] ?? 0;
    areasM2[receiver] = (areasM2[receiver] ?? 0) + (areasM2[cell] ?? 0);
  }

  const heightsM = new Float32Array(slopes.length);
  for (const cell of tree.downstreamFirstCells) {
    const slope = (slopes[cell] ?? 0) * (1 + (areasM2[cell] ?? 0) / HILLSIDE_AREA_M2) ** -CONCAVITY;
    const riseM = slope * (tree.stepLengths[cell] ?? 0) * cellSizeM;
    heightsM[cell] = (heightsM[tree.receivers[cell] ?? 0] ?? 0) + riseM;
  }
  return { size, values: heightsM };
}

/** Rock of varying strength, which gives gentle benches in some places and bluffs in others. */
function generateHillsideSlopes(seed: number, size: number): PeriodicField {
  const regional = generateNoise(seed + 1, 8, size).values;
  const local = generateNoise(seed + 2, 32, size).values;
  const values = regional.map((value, cell) => 0.4 * 6 ** (value + (local[cell] ?? 0) - 1));
  return { size, values };
}

/** Displaces the ground sideways, so that valleys wind instead of following the grid's axes. */
function warpField({ size, values }: PeriodicField, seed: number): PeriodicField {
  const columnNoise = generateNoise(seed + 3, size / WARP_WAVELENGTH_CELLS, size).values;
  const rowNoise = generateNoise(seed + 4, size / WARP_WAVELENGTH_CELLS, size).values;
  const warpedValues = values.map((_, cell) => {
    const columnShift = Math.round((columnNoise[cell] ?? 0) * WARP_WAVELENGTH_CELLS);
    const rowShift = Math.round((rowNoise[cell] ?? 0) * WARP_WAVELENGTH_CELLS);
    return values[getCellIndex(size, cell + columnShift, Math.floor(cell / size) + rowShift)] ?? 0;
  });
  return { size, values: warpedValues };
}

/**
 * Heights in meters of a mountain range with branching ridges and valleys. Eroding a coarse grid
 * first lays out the main rivers, and each doubling of the grid adds their tributaries.
 */
export function generateErodedLandscape(seed: number): PeriodicField {
  let landscape = generateNoise(seed, 8, INITIAL_SIZE);
  for (let size = INITIAL_SIZE; size <= FINAL_SIZE; size *= 2) {
    const hillsideSlopes = generateHillsideSlopes(seed, size);
    landscape = resizeField(warpField(landscape, seed), size);
    const iterationCount = Math.min(12, (4 * FINAL_SIZE) / size);
    for (let iteration = 0; iteration < iterationCount; iteration++) {
      landscape = solveHeights(buildDrainageTree(landscape, seed), hillsideSlopes);
    }
  }
  return resizeField(landscape, 2 * FINAL_SIZE);
}
