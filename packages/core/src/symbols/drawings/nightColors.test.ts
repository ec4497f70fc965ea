import { expect, test } from 'vitest';
import { convertToNightColor } from './nightColors';

test.each([
  ['black', '#000000', '#ff0000'],
  ['white', '#FFFFFF', '#000000'],
  ['red', '#FF0000', '#ff0000'],
  ['yellow', '#FFFF00', '#310000'],
])('converts %s to a red of the opposite brightness', (_name, color, expected) => {
  expect(convertToNightColor(color)).toBe(expected);
});
