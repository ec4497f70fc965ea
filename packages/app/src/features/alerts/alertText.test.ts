import {
  buildLine,
  buildPoint,
  buildPolygon,
  buildSquareRing,
} from '@wildland/core/testing/factories';
import { getOffsetPosition, ORIGIN } from '@wildland/core/testing/locationFactories';
import { expect, test } from 'vitest';
import { formatHazardLocation } from './alertText';

test('gives the distance and direction to the nearest part of a line', () => {
  const line = buildLine(getOffsetPosition(-500, 60), getOffsetPosition(500, 60));

  expect(formatHazardLocation(line, ORIGIN, 'metric')).toBe('60 m N of you');
});

test('says that the user is inside a polygon', () => {
  const polygon = buildPolygon(buildSquareRing(ORIGIN, 0.01));

  expect(formatHazardLocation(polygon, getOffsetPosition(50, 50), 'us')).toBe('You’re inside it');
});

test('gives no direction to a feature at the user’s position', () => {
  expect(formatHazardLocation(buildPoint(ORIGIN), ORIGIN, 'us')).toBe('Right where you are');
});
