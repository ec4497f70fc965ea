import { expect, test } from 'vitest';
import { MeasuredLine } from './MeasuredLine';

// prettier-ignore
const CORNER = new MeasuredLine([[0, 0], [10, 0], [10, 0], [10, 10]]);

test.each([
  [-5, [0, 0]],
  [4, [4, 0]],
  [10, [10, 0]],
  [15, [10, 5]],
  [25, [10, 10]],
])('the point at %d pt is %j', (distancePt, expectedPoint) => {
  expect(CORNER.getPoint(distancePt)).toEqual(expectedPoint);
});

test('the direction at a corner is between those of its sides', () => {
  expect(CORNER.getAngleDeg(10, 8)).toBeCloseTo(45);
});

test('spaced distances stop before the end', () => {
  expect(CORNER.listDistancesPt(4, 8)).toEqual([4, 12]);
});
