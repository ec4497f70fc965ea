import { getBearingDeg, getDestination, getDistanceM } from '@wildland/core/geo/sphere';
import type { Position } from '@wildland/core/model/geometry';

const MAX_SEGMENT_LENGTH_M = 25;

/** Subdivides `path` by midpoint displacement, to resemble a GPS track. It is deterministic. */
export function roughenPath(path: Position[], roughness: number): Position[] {
  return path.flatMap((from, index): Position[] => {
    const to = path[index + 1];
    const lengthM = to ? getDistanceM(from, to) : 0;
    if (!to || lengthM < MAX_SEGMENT_LENGTH_M) return [from];
    const midpoint: Position = [(from[0] + to[0]) / 2, (from[1] + to[1]) / 2];
    const offsetM = lengthM * roughness * Math.sin(lengthM * 977);
    const displaced = getDestination(midpoint, getBearingDeg(from, to) + 90, offsetM);
    return roughenPath([from, displaced, to], roughness).slice(0, -1);
  });
}
