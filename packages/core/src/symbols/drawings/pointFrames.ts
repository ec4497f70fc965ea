import { buildCirclePath, buildRectanglePath, buildRoundedSquarePath } from './paths';
import { addHalo, type Shape } from './shapes';
import { BLACK, GRAY, NAVY, REPAIR_GREEN, WHITE, YELLOW } from './symbolColors';

export const POINT_HALO_WIDTH = 4;

function buildFrame(path: string, fill: string, stroke: string, strokeWidth: number): Shape[] {
  return addHalo({ path, fill, stroke, strokeWidth }, POINT_HALO_WIDTH);
}

/** The ring is painted last, so `contents` can run under it. */
export function buildRing(color: string, ...contents: Shape[]): Shape[] {
  const path = buildCirclePath(41.5);
  return [
    ...buildFrame(path, WHITE, color, 7),
    ...contents,
    { path, stroke: color, strokeWidth: 7 },
  ];
}

export function buildSquare(color: string, ...contents: Shape[]): Shape[] {
  return [...buildFrame(buildRectanglePath(76), color, color, 6), ...contents];
}

export function buildTriangle(borderColor: string, ...contents: Shape[]): Shape[] {
  return [...buildFrame('M0 -43L43 41L-43 41Z', YELLOW, borderColor, 5.5), ...contents];
}

export function buildDiamond(...contents: Shape[]): Shape[] {
  return [...buildFrame('M0 -43L43 0L0 43L-43 0Z', NAVY, NAVY, 6), ...contents];
}

export function buildHexagon(...contents: Shape[]): Shape[] {
  return [...buildFrame('M-44 0L-22 -39L22 -39L44 0L22 39L-22 39Z', GRAY, GRAY, 2), ...contents];
}

export function buildPentagon(...contents: Shape[]): Shape[] {
  return [
    ...buildFrame('M0 -44L44 -11L27 42L-27 42L-44 -11Z', REPAIR_GREEN, BLACK, 2.5),
    ...contents,
  ];
}

export function buildRoundedSquare(...contents: Shape[]): Shape[] {
  return [...buildFrame(buildRoundedSquarePath(82), WHITE, NAVY, 4.5), ...contents];
}
