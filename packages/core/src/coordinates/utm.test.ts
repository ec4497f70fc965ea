import { expect, test } from 'vitest';
import { convertFromUtm, convertToUtm, getUtmZone } from './utm';

test('converts a position to UTM', () => {
  expect(convertToUtm([-119.5332, 37.7459])).toEqual({
    zone: 11,
    hemisphere: 'N',
    eastingM: expect.closeTo(276808.202, 2),
    northingM: expect.closeTo(4180644.197, 2),
  });
});

test('converts a southern position back from UTM', () => {
  expect(convertFromUtm(convertToUtm([151.2, -33.9]))).toEqual([
    expect.closeTo(151.2, 8),
    expect.closeTo(-33.9, 8),
  ]);
});

test('assigns a zone boundary to the zone east of it', () => {
  expect([getUtmZone([-120.000001, 47]).zone, getUtmZone([-120, 47]).zone]).toEqual([10, 11]);
});

test('continues a given zone past its edge', () => {
  const utm = convertToUtm([-119.9, 38], { zone: 10, hemisphere: 'N' });

  expect(utm.eastingM).toBeGreaterThan(770_000);
});
