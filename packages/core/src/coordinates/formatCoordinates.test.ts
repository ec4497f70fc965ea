import { expect, test } from 'vitest';
import { formatCoordinates, formatCoordinatesForDisplay } from './formatCoordinates';

test.each([
  ['dd', '37.74590, -119.53320'],
  ['ddm', 'N 37° 44.754′ W 119° 31.992′'],
  ['utm', '11S 276808E 4180644N'],
  ['usng', '11S KB 76808 80644'],
] as const)('formats a position as %s', (format, expected) => {
  expect(formatCoordinates([-119.5332, 37.7459], format)).toBe(expected);
});

test('displayed coordinates can wrap only between the latitude and the longitude', () => {
  expect(formatCoordinatesForDisplay([-119.5332, 37.7459], 'ddm').split(' ')).toEqual([
    'N\u00A037°\u00A044.754′',
    'W\u00A0119°\u00A031.992′',
  ]);
});

test('writes a one-digit zone without padding', () => {
  expect(formatCoordinates([-155.5, 19.5], 'usng')).toMatch(/^5Q KB \d{5} \d{5}$/);
});

test('never writes negative zero', () => {
  expect(formatCoordinates([-0.000001, 0], 'dd')).toBe('0.00000, 0.00000');
});

test('uses degrees and minutes where the grid is undefined', () => {
  expect(formatCoordinates([-100, 85], 'utm')).toBe('N 85° 00.000′ W 100° 00.000′');
});
