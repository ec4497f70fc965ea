import { expect, test } from 'vitest';
import { getNextName } from './featureNames';

test('starts at 1 when no name has the prefix', () => {
  expect(getNextName('Waypoint ', ['DP-20', 'Waypoint north'])).toBe('Waypoint 1');
});

test('continues after the highest number', () => {
  expect(getNextName('DP-', ['DP-20', 'DP-3'])).toBe('DP-21');
});
