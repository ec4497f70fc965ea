import { expect, test } from 'vitest';
import { buildCirclePath, mirrorPath, rotatePath, translatePath } from './paths';

test('translates end points and control points', () => {
  expect(translatePath('M0 0C1 -1 2.5 -2 3 0Z', 10, 1)).toBe('M10 1C11 0 12.5 -1 13 1Z');
});

test('rotates clockwise, with the y axis pointing down', () => {
  expect(rotatePath('M0 -10', 90)).toBe('M10 0');
});

test('keeps the original beside its reflection', () => {
  expect(mirrorPath('M1 2L3 4')).toBe('M1 2L3 4M-1 2L-3 4');
});

test('builds a circle from quarter curves', () => {
  expect(buildCirclePath(10)).toMatch(/^M10 0C10 5.52 5.52 10 0 10C.* 10 0Z$/);
});
