import { expect, test } from 'vitest';
import { formatBearing, formatCompassPoint, getBearingQuantity } from './bearings';

test('pads a bearing to three digits and names its north reference', () => {
  expect([formatBearing(35.2, 'true'), formatBearing(7, 'magnetic')]).toEqual(['035° T', '007° M']);
});

test('rounds a bearing just west of north to 000°', () => {
  expect(getBearingQuantity(359.6, 'magnetic')).toEqual({ value: '000°', unit: 'mag' });
});

test.each([
  [22, 'N'],
  [23, 'NE'],
  [180, 'S'],
  [337, 'NW'],
  [338, 'N'],
  [-90, 'W'],
])('names a bearing of %d° %s', (bearingDeg, expected) => {
  expect(formatCompassPoint(bearingDeg)).toBe(expected);
});
