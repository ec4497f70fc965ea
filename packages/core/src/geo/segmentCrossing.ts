import type { Position } from '../model/geometry';
import { getCrossProduct } from './ringCrossings';

export type Segment = [from: Position, to: Position];

/** True when the segments cross at a point interior to both; touching does not count. */
export function doSegmentsCross(a: Segment, b: Segment): boolean {
  return (
    getCrossProduct(...a, b[0]) * getCrossProduct(...a, b[1]) < 0 &&
    getCrossProduct(...b, a[0]) * getCrossProduct(...b, a[1]) < 0
  );
}
