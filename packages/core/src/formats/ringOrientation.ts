import type { Position } from '../model/geometry';

export function isClockwise(ring: Position[]): boolean {
  let doubledArea = 0;
  let previous = ring.at(-1);
  for (const position of ring) {
    if (previous) doubledArea += (position[0] - previous[0]) * (position[1] + previous[1]);
    previous = position;
  }
  return doubledArea > 0;
}
