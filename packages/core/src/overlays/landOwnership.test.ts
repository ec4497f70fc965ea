import { expect, test } from 'vitest';
import { getPublicLandClasses, isInUnitedStates } from './landOwnership';

test.each([
  ['Yosemite', -119.5, 37.7],
  ['Bonners Ferry', -116.3, 48.7],
  ['San Diego', -117.16, 32.72],
  ['the Everglades', -80.9, 25.3],
  ['Cape Hatteras', -75.53, 35.25],
  ['Fairbanks', -147.7, 64.8],
  ['Lahaina', -156.7, 20.9],
])('%s is in the United States', (_name, lon, lat) => {
  expect(isInUnitedStates([lon, lat])).toBe(true);
});

test.each([
  ['Kelowna', -119.5, 49.9],
  ['Victoria', -123.37, 48.43],
  ['Toronto', -79.4, 43.7],
  ['Whitehorse', -135.1, 60.7],
  ['Ensenada', -116.6, 31.9],
])('%s is outside the United States', (_name, lon, lat) => {
  expect(isInUnitedStates([lon, lat])).toBe(false);
});

test.each([
  ['Fairbanks', true, -147.7, 64.8],
  ['Yosemite', false, -119.5, 37.7],
])('the legend at %s lists Native allotments: %s', (_name, expected, lon, lat) => {
  const labels = getPublicLandClasses([lon, lat]).map(({ label }) => label);

  expect(labels.includes('Native allotment')).toBe(expected);
});
