import type { Position } from '../model/geometry';

export type Segment = [from: Position, to: Position];

/** Positive when `position` is left of the segment, negative when it is right, 0 when collinear. */
function getOrientation([from, to]: Segment, position: Position): number {
  return (to[0] - from[0]) * (position[1] - from[1]) - (to[1] - from[1]) * (position[0] - from[0]);
}

/** True when the segments cross at a point interior to both; touching does not count. */
export function doSegmentsCross(a: Segment, b: Segment): boolean {
  return (
    getOrientation(a, b[0]) * getOrientation(a, b[1]) < 0 &&
    getOrientation(b, a[0]) * getOrientation(b, a[1]) < 0
  );
}
