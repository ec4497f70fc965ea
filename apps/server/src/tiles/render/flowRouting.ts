import FlatQueue from 'flatqueue';
import type { ElevationGrid } from './elevationGrid';

export const NO_CELL = -1;

export interface FlowNetwork {
  /** The cell into which each cell drains; `NO_CELL` on the grid's edge. */
  receivers: Int32Array;
  /** The neighbor that drains the most into each cell; `NO_CELL` on a ridge. */
  mainDonors: Int32Array;
  /** The number of cells that drain through each cell, itself included. */
  catchmentSizes: Int32Array;
}

/**
 * Routes water by a least-cost search inward from the grid's edge, lowest cell first. Unlike
 * steepest descent alone, this leads out of the pits that every elevation model has.
 */
export function routeFlow({ size, elevationsM }: ElevationGrid): FlowNetwork {
  const cellCount = size * size;
  const neighborOffsets = [-1, 1, -size, size, -size - 1, -size + 1, size - 1, size + 1];
  const receivers = new Int32Array(cellCount).fill(NO_CELL);
  const isQueued = new Uint8Array(cellCount);
  const queue = new FlatQueue<number>();

  function enqueueCell(cell: number, receiver: number): void {
    if (cell < 0 || cell >= cellCount || isQueued[cell]) return;
    isQueued[cell] = 1;
    receivers[cell] = receiver;
    queue.push(cell, elevationsM[cell] ?? 0);
  }

  for (let step = 0; step < size; step++) {
    for (const cell of [step, cellCount - 1 - step, step * size, step * size + size - 1]) {
      enqueueCell(cell, NO_CELL);
    }
  }
  const visitOrder: number[] = [];
  for (let cell = queue.pop(); cell !== undefined; cell = queue.pop()) {
    visitOrder.push(cell);
    for (const offset of neighborOffsets) enqueueCell(cell + offset, cell);
  }
  return accumulateFlow(receivers, visitOrder.reverse());
}

function accumulateFlow(receivers: Int32Array, upstreamFirstCells: number[]): FlowNetwork {
  const catchmentSizes = new Int32Array(receivers.length).fill(1);
  const mainDonors = new Int32Array(receivers.length).fill(NO_CELL);
  const mainDonorSizes = new Int32Array(receivers.length);
  for (const cell of upstreamFirstCells) {
    const receiver = receivers[cell] ?? NO_CELL;
    if (receiver === NO_CELL) continue;
    const catchmentSize = catchmentSizes[cell] ?? 0;
    catchmentSizes[receiver] = (catchmentSizes[receiver] ?? 0) + catchmentSize;
    if (catchmentSize > (mainDonorSizes[receiver] ?? 0)) {
      mainDonors[receiver] = cell;
      mainDonorSizes[receiver] = catchmentSize;
    }
  }
  return { receivers, mainDonors, catchmentSizes };
}
