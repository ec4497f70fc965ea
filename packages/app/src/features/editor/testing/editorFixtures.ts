import { getDestination } from '@wildland/core/geo/sphere';
import type { Position } from '@wildland/core/model/geometry';
import { buildLine } from '@wildland/core/testing/factories';
import { METERS_PER_CHAIN } from '@wildland/core/units/quantities';

export const ORIGIN: Position = [-119.5145, 37.7369];

/** The position `eastM` and `northM` from `ORIGIN`. */
export function buildPosition(eastM: number, northM: number): Position {
  return getDestination(getDestination(ORIGIN, 90, eastM), 0, northM);
}

/** Matches `position` within about 0.5 m. */
export function matchPosition(position: Position) {
  return position.map((angleDeg) => expect.closeTo(angleDeg, 5));
}

export const TEN_CHAINS_M = 10 * METERS_PER_CHAIN;
export const EAST = buildPosition(TEN_CHAINS_M, 0);
export const NORTH = buildPosition(0, TEN_CHAINS_M);
export const NORTHEAST = buildPosition(TEN_CHAINS_M, TEN_CHAINS_M);
/** Encloses 5 acres. */
export const TRIANGLE = [ORIGIN, EAST, NORTHEAST];
export const plannedLine = {
  name: 'Hand Line 1',
  symbolCode: 'planned-hand-line',
  geometry: buildLine(...TRIANGLE),
};

export function matchLine(...positions: Position[]) {
  return { geometry: { type: 'LineString', coordinates: positions.map(matchPosition) } };
}
