import * as v from 'valibot';
import { expect, test } from 'vitest';
import { getBearingDeg, getDistanceM } from '../geo/sphere';
import type { Position } from '../model/geometry';
import { getProjectedPosition, projectionSchema } from './projection';

type ProjectionInput = v.InferInput<typeof projectionSchema>;

const LOOKOUT: Position = [-119.5145, 37.7369];
const VALID_INPUT: ProjectionInput = {
  bearingDeg: '035',
  northReference: 'true',
  distance: '20',
  distanceUnit: 'ch',
};

function projectInput(overrides: Partial<ProjectionInput>) {
  return getProjectedPosition(
    LOOKOUT,
    v.parse(projectionSchema, { ...VALID_INPUT, ...overrides }),
    Date.UTC(2026, 7, 13),
  );
}

test('projects along a true bearing', () => {
  expect(getBearingDeg(LOOKOUT, projectInput({}))).toBeCloseTo(35);
});

test('adds the 12° east declination of the Sierra Nevada to a magnetic bearing', () => {
  expect(getBearingDeg(LOOKOUT, projectInput({ northReference: 'magnetic' }))).toBeCloseTo(47, 0);
});

test.each([
  ['20', 'ch', 402.336],
  ['1,200', 'ft', 365.76],
  ['.5', 'mi', 804.672],
  ['1,5', 'km', 1500],
  ['0,250', 'km', 250],
] as const)('reads "%s" %s as %d m', (distance, distanceUnit, expectedM) => {
  expect(getDistanceM(LOOKOUT, projectInput({ distance, distanceUnit }))).toBeCloseTo(expectedM);
});

test.each([
  [{ bearingDeg: '361' }, 'Enter a bearing from 0 to 360.'],
  [{ bearingDeg: '' }, 'Enter a bearing from 0 to 360.'],
  [{ distance: '0' }, 'Enter a distance greater than 0.'],
  [{ distance: '-5' }, 'Enter a distance greater than 0.'],
  [{ distance: '101', distanceUnit: 'mi' }, 'The distance can be at most 100 miles (160 km).'],
])('rejects %o', (overrides, message) => {
  expect(v.safeParse(projectionSchema, { ...VALID_INPUT, ...overrides }).issues).toMatchObject([
    { message },
  ]);
});
