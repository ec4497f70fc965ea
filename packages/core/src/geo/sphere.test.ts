import { expect, test } from 'vitest';
import { getBearingDeg, getDestination, getDistanceM } from './sphere';

test('one degree of latitude is 111,195 m', () => {
  expect(getDistanceM([-119, 37], [-119, 38])).toBeCloseTo(111_195.07, 1);
});

test('distance takes the short way across the antimeridian', () => {
  expect(getDistanceM([179.5, 0], [-179.5, 0])).toBeCloseTo(111_195.07, 1);
});

test('the bearing to a position due west on the equator is 270°', () => {
  expect(getBearingDeg([0, 0], [-1, 0])).toBeCloseTo(270);
});

test('a destination lies at the given bearing and distance from its origin', () => {
  const destination = getDestination([-119.5, 37.7], 35, 2000);

  expect(getBearingDeg([-119.5, 37.7], destination)).toBeCloseTo(35, 6);
  expect(getDistanceM([-119.5, 37.7], destination)).toBeCloseTo(2000, 4);
});
