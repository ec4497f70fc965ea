import * as v from 'valibot';
import { expect, test } from 'vitest';
import { addRadius, formatRadius, getDefaultRadii, radiusFormSchema } from './ringRadius';

test.each([
  ['1,500', 'ft', 1500],
  ['1,5', 'km', 1.5],
  ['0,250', 'km', 0.25],
  [' .75 ', 'mi', 0.75],
])('reads "%s" %s as %d', (amount, unit, expected) => {
  expect(v.parse(radiusFormSchema, { amount, unit }).amount).toBe(expected);
});

test.each(['', '0', '-2', 'far', '1.2.3', '101', 'Infinity'])('refuses "%s" miles', (amount) => {
  expect(v.safeParse(radiusFormSchema, { amount, unit: 'mi' }).success).toBe(false);
});

test('sorts a new ring in by its size', () => {
  const radii = addRadius(getDefaultRadii('us'), { amount: 2000, unit: 'ft' });

  expect(radii.map(formatRadius)).toEqual(['0.25 mi', '2,000 ft', '0.5 mi', '1 mi']);
});

test('replaces a ring of the same size in another unit', () => {
  const radii = addRadius(getDefaultRadii('us'), { amount: 40, unit: 'ch' });

  expect(radii.map(formatRadius)).toEqual(['0.25 mi', '40 ch', '1 mi']);
});
