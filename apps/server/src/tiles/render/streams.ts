import type { Tile } from '@wildland/core/tiles/tileCoordinates';
import { getTileWindow, type ElevationGrid, type PixelWindow } from './elevationGrid';
import { NO_CELL, routeFlow, type FlowNetwork } from './flowRouting';
import { IMAGE_SIZE_PX } from './surface';

const MAX_DRAINAGE_ZOOM = 12;
// Wide enough to hold the catchment of a stream's source, so that adjacent tiles agree on it.
const DRAINAGE_MARGIN_CELLS = 64;
const MIN_CATCHMENT_CELLS = 250;
const FULL_WIDTH_CATCHMENT_CELLS = 2000;
const MIN_WIDTH_PX = 0.7;
const MAX_WIDTH_PX = 2.6;

type Point = [x: number, y: number];

/** The quadratic Bézier curve of a stream through one cell, in image pixels. */
interface StreamCurve {
  points: [start: Point, control: Point, end: Point];
  widthPx: number;
}

/** The elevation pixels over which water is routed for `tile`. */
export function getDrainageWindow(tile: Tile): PixelWindow {
  const z = Math.max(0, Math.min(tile.z - 2, MAX_DRAINAGE_ZOOM));
  return getTileWindow(tile, z, DRAINAGE_MARGIN_CELLS);
}

function getStreamWidthPx(catchmentSize: number): number {
  const growth =
    Math.log(catchmentSize / MIN_CATCHMENT_CELLS) /
    Math.log(FULL_WIDTH_CATCHMENT_CELLS / MIN_CATCHMENT_CELLS);
  return MIN_WIDTH_PX + (MAX_WIDTH_PX - MIN_WIDTH_PX) * Math.min(1, growth);
}

function drawDisk(coverage: Float32Array, [centerX, centerY]: Point, diameterPx: number): void {
  const radiusPx = diameterPx / 2 + 0.5;
  const endX = Math.min(IMAGE_SIZE_PX, centerX + radiusPx);
  const endY = Math.min(IMAGE_SIZE_PX, centerY + radiusPx);
  for (let y = Math.max(0, Math.floor(centerY - radiusPx)); y < endY; y++) {
    for (let x = Math.max(0, Math.floor(centerX - radiusPx)); x < endX; x++) {
      const distance = Math.sqrt((x + 0.5 - centerX) ** 2 + (y + 0.5 - centerY) ** 2);
      const index = y * IMAGE_SIZE_PX + x;
      coverage[index] = Math.max(coverage[index] ?? 0, Math.min(1, radiusPx - distance));
    }
  }
}

function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  return [from[0] + (to[0] - from[0]) * fraction, from[1] + (to[1] - from[1]) * fraction];
}

function drawCurve(coverage: Float32Array, { points, widthPx }: StreamCurve): void {
  const [start, control, end] = points;
  const stepCount = Math.ceil(3 * Math.hypot(end[0] - start[0], end[1] - start[1])) + 1;
  for (let step = 0; step <= stepCount; step++) {
    const fraction = step / stepCount;
    const from = interpolatePoint(start, control, fraction);
    const to = interpolatePoint(control, end, fraction);
    drawDisk(coverage, interpolatePoint(from, to, fraction), widthPx);
  }
}

/** The mean of a stream cell and its two neighbors along the stream, which hides the grid. */
function getSmoothedCell(network: FlowNetwork, size: number, cell: number): Point {
  const cells = [network.mainDonors[cell], cell, network.receivers[cell]].map(
    (neighbor = NO_CELL) => (neighbor === NO_CELL ? cell : neighbor),
  );
  return [
    cells.reduce((sum, index) => sum + (index % size), 0) / cells.length,
    cells.reduce((sum, index) => sum + Math.floor(index / size), 0) / cells.length,
  ];
}

/** Across a level surface, such as a lake, the route that water takes is arbitrary. */
function isLevelAround({ size, elevationsM }: ElevationGrid, cell: number): boolean {
  return [-3, 3, -3 * size, 3 * size].every(
    (offset) => elevationsM[cell + offset] === elevationsM[cell],
  );
}

/** The drainage lines of the tile whose `getDrainageWindow` is `grid`. */
export function traceStreams(grid: ElevationGrid): StreamCurve[] {
  const { size } = grid;
  const network = routeFlow(grid);
  const cellSizePx = IMAGE_SIZE_PX / (size - 2 * DRAINAGE_MARGIN_CELLS);
  const curves: StreamCurve[] = [];

  function getImagePoint(cell: number): Point {
    const [column, row] = getSmoothedCell(network, size, cell);
    const offset = 0.5 - DRAINAGE_MARGIN_CELLS;
    return [(column + offset) * cellSizePx, (row + offset) * cellSizePx];
  }

  // A smoothed curve reaches up to three cells from the cell to which it belongs.
  const firstIndex = DRAINAGE_MARGIN_CELLS - 3;
  for (let row = firstIndex; row < size - firstIndex; row++) {
    for (let column = firstIndex; column < size - firstIndex; column++) {
      const cell = row * size + column;
      const catchmentSize = network.catchmentSizes[cell] ?? 0;
      if (catchmentSize < MIN_CATCHMENT_CELLS || isLevelAround(grid, cell)) continue;

      const receiver = network.receivers[cell] ?? cell;
      const point = getImagePoint(cell);
      const start = interpolatePoint(point, getImagePoint(network.mainDonors[cell] ?? cell), 0.5);
      const isTributaryMouth = network.mainDonors[receiver] !== cell;
      const end = interpolatePoint(point, getImagePoint(receiver), isTributaryMouth ? 1 : 0.5);
      curves.push({ points: [start, point, end], widthPx: getStreamWidthPx(catchmentSize) });
    }
  }
  return curves;
}

/** How much of each image pixel a drainage line covers. */
export function computeStreamCoverage(drainageGrid: ElevationGrid): Float32Array {
  const coverage = new Float32Array(IMAGE_SIZE_PX ** 2);
  for (const curve of traceStreams(drainageGrid)) drawCurve(coverage, curve);
  return coverage;
}
