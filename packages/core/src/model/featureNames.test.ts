import { expect, test } from 'vitest';
import { buildFeature, buildLine, buildPoint } from '../testing/factories';
import {
  generateFeatureName,
  getFeatureTitle,
  getNameAfterChange,
  getNextName,
} from './featureNames';

test('starts at 1 when no name has the prefix', () => {
  expect(getNextName('Waypoint ', ['DP-20', 'Waypoint north'])).toBe('Waypoint 1');
});

test('continues after the highest number', () => {
  expect(getNextName('DP-', ['DP-20', 'DP-3'])).toBe('DP-21');
});

test.each(['dp 20', 'DP20', 'DP-020', 'DP-20 east turnout'])('counts "%s" as DP-20', (name) => {
  expect(getNextName('DP-', [name])).toBe('DP-21');
});

test.each([
  ['helispot', 'H-4'],
  ['hot-spot-spot-fire', 'Spot 3'],
  [null, 'Waypoint 1'],
])('names a new point with the symbol %s "%s"', (symbolCode, expected) => {
  const existingFeatures = ['H-3', 'Hazard 9', 'Spot 2'].map((name) => ({ name }));

  expect(generateFeatureName({ geometry: buildPoint(), symbolCode }, existingFeatures)).toBe(
    expected,
  );
});

test.each([
  ['Waypoint 3', 'DP-21'],
  ['Big turnout', 'Big turnout'],
])('a waypoint named "%s" that becomes a drop point is named "%s"', (name, expected) => {
  const waypoint = buildFeature({ name });

  expect(
    getNameAfterChange(waypoint, { ...waypoint, symbolCode: 'drop-point' }, [{ name: 'DP-20' }]),
  ).toBe(expected);
});

test('a planned line keeps its number when it is completed', () => {
  const line = buildFeature({
    name: 'Hand Line 2',
    symbolCode: 'planned-hand-line',
    geometry: buildLine([0, 0], [1, 1]),
  });

  expect(getNameAfterChange(line, { ...line, symbolCode: 'completed-hand-line' }, [line])).toBe(
    'Hand Line 2',
  );
});

test('an unnamed feature is titled by its category', () => {
  expect(getFeatureTitle(buildFeature({ name: '', symbolCode: 'helispot' }))).toBe('Helispot');
});
