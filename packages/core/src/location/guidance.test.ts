import { expect, test } from 'vitest';
import { buildLine, buildPoint, buildPolygon, buildSquareRing } from '../testing/factories';
import { buildFix, getOffsetPosition } from '../testing/locationFactories';
import { formatTurn, getGuidance } from './guidance';

test('leads to the nearest point of a line', () => {
  const line = buildLine(getOffsetPosition(500, -900), getOffsetPosition(500, 300));

  const { distanceM, trueBearingDeg } = getGuidance(buildFix(), line);

  expect(distanceM).toBeCloseTo(500, 1);
  expect(trueBearingDeg).toBeCloseTo(90, 1);
});

test('leads to the nearest edge from inside a polygon', () => {
  const polygon = buildPolygon(buildSquareRing(getOffsetPosition(-100, -400), 0.01));

  const guidance = getGuidance(buildFix(), polygon);

  expect(guidance).toMatchObject({ isInsideTarget: true, distanceM: expect.closeTo(100, 1) });
});

test.each([
  { distanceM: 9.9, accuracyM: 4, expected: true },
  { distanceM: 10.1, accuracyM: 4, expected: false },
  { distanceM: 2, accuracyM: 300, expected: false },
])(
  'arrival at $distanceM m with ±$accuracyM m is $expected',
  ({ distanceM, accuracyM, expected }) => {
    const target = buildPoint(getOffsetPosition(distanceM));

    expect(getGuidance(buildFix({ accuracyM }), target).hasArrived).toBe(expected);
  },
);

test.each([
  [358, 2, 'Straight ahead'],
  [350, 14, 'Bear right 24°'],
  [10, 280, 'Turn left 90°'],
  [0, 190, 'Turn around'],
])('describes the turn from %d° to %d° as "%s"', (headingDeg, bearingDeg, expected) => {
  expect(formatTurn(headingDeg, bearingDeg)).toBe(expected);
});
