import { getDestination } from '../geo/sphere';
import type { LocationFix } from '../location/locationFix';
import type { Position } from '../model/geometry';

export const ORIGIN: Position = [-119.5145, 37.7369];

/** The position `eastM` east and `northM` north of `ORIGIN`. */
export function getOffsetPosition(eastM: number, northM = 0): Position {
  return getDestination(getDestination(ORIGIN, 90, eastM), 0, northM);
}

export function buildFix(overrides: Partial<LocationFix> = {}): LocationFix {
  return { position: ORIGIN, accuracyM: 4, courseDeg: null, timeMs: 0, ...overrides };
}
