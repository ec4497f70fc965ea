import * as v from 'valibot';
import { getDestination } from '../geo/sphere';
import { convertMagneticToTrue, getDeclinationDeg } from '../location/declination';
import type { Position } from '../model/geometry';
import { buildDecimalSchema } from '../units/decimalSchema';
import { METERS_PER_CHAIN, METERS_PER_FOOT, METERS_PER_MILE } from '../units/quantities';

const METERS_PER_UNIT = {
  ft: METERS_PER_FOOT,
  ch: METERS_PER_CHAIN,
  mi: METERS_PER_MILE,
  m: 1,
  km: 1000,
};
const MAX_DISTANCE_M = 100 * METERS_PER_MILE;
const BEARING_MESSAGE = 'Enter a bearing from 0 to 360.';
const DISTANCE_MESSAGE = 'Enter a distance greater than 0.';

/** The form that locates a point by its bearing and distance from a known position. */
export const projectionSchema = v.pipe(
  v.object({
    bearingDeg: v.pipe(buildDecimalSchema(BEARING_MESSAGE), v.maxValue(360, BEARING_MESSAGE)),
    northReference: v.picklist(['true', 'magnetic']),
    distance: v.pipe(buildDecimalSchema(DISTANCE_MESSAGE), v.gtValue(0, DISTANCE_MESSAGE)),
    distanceUnit: v.picklist(['ft', 'ch', 'mi', 'm', 'km']),
  }),
  v.forward(
    v.check(
      ({ distance, distanceUnit }) => distance * METERS_PER_UNIT[distanceUnit] <= MAX_DISTANCE_M,
      'The distance can be at most 100 miles (160 km).',
    ),
    ['distance'],
  ),
);

type Projection = v.InferOutput<typeof projectionSchema>;

/** `timeMs` dates the declination that corrects a magnetic bearing. */
export function getProjectedPosition(
  origin: Position,
  projection: Projection,
  timeMs: number,
): Position {
  const { bearingDeg, northReference, distance, distanceUnit } = projection;
  const trueBearingDeg =
    northReference === 'true'
      ? bearingDeg
      : convertMagneticToTrue(bearingDeg, getDeclinationDeg(origin, timeMs));
  return getDestination(origin, trueBearingDeg, distance * METERS_PER_UNIT[distanceUnit]);
}
