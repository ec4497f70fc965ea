import type { Position } from '../model/geometry';
import { getOffsetPosition } from './locationFactories';

/** A closed ring centered `eastM` east of `ORIGIN`. */
export function buildRectangleRing(widthM: number, heightM: number, eastM = 0): Position[] {
  const getCorner = (x: number, y: number) =>
    getOffsetPosition(eastM + (x * widthM) / 2, (y * heightM) / 2);
  return [
    getCorner(-1, -1),
    getCorner(1, -1),
    getCorner(1, 1),
    getCorner(-1, 1),
    getCorner(-1, -1),
  ];
}
