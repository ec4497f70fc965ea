import { containsPosition, getNearestPoint } from '../geo/nearestPoint';
import { getBearingDeg, getDistanceM, normalizeSignedDeg } from '../geo/sphere';
import type { Geometry, Position } from '../model/geometry';
import type { LocationFix } from './locationFix';

const ARRIVAL_DISTANCE_M = 10;
/** A less accurate fix can land on the target by chance, and arrival is announced only once. */
const MAX_ARRIVAL_ACCURACY_M = 50;

export interface Guidance {
  /** The nearest point of the target; for a polygon, on its edge. */
  destination: Position;
  distanceM: number;
  trueBearingDeg: number;
  isInsideTarget: boolean;
  hasArrived: boolean;
}

export function getGuidance(fix: LocationFix, target: Geometry): Guidance {
  const destination = getNearestPoint(target, fix.position);
  const distanceM = getDistanceM(fix.position, destination);
  return {
    destination,
    distanceM,
    trueBearingDeg: getBearingDeg(fix.position, destination),
    isInsideTarget: containsPosition(target, fix.position),
    hasArrived: distanceM <= ARRIVAL_DISTANCE_M && fix.accuracyM <= MAX_ARRIVAL_ACCURACY_M,
  };
}

/** Describes the turn from `headingDeg` to `bearingDeg`: "Bear right 24°". */
export function formatTurn(headingDeg: number, bearingDeg: number): string {
  const turnDeg = Math.round(normalizeSignedDeg(bearingDeg - headingDeg));
  const angleDeg = Math.abs(turnDeg);
  if (angleDeg <= 5) return 'Straight ahead';
  if (angleDeg >= 150) return 'Turn around';
  return `${angleDeg <= 45 ? 'Bear' : 'Turn'} ${turnDeg > 0 ? 'right' : 'left'} ${angleDeg}°`;
}
