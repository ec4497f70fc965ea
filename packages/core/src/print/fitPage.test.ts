import { describe, expect, test } from 'vitest';
import type { Bounds, Geometry } from '../model/geometry';
import { buildLine, buildPoint } from '../testing/factories';
import { fitPageToView } from './fitPage';

const FRAME = { x: 0, y: 0, width: 500, height: 500 };
const PAGE_BOUNDS: Bounds = [-0.01, -0.01, 0.01, 0.01];
const VIEW_BOUNDS: Bounds = [-0.01, -0.02, 0.01, 0.02];

function fitGeometry(geometry: Geometry) {
  return fitPageToView(FRAME, PAGE_BOUNDS, VIEW_BOUNDS, [{ geometry }]);
}

describe('fitPageToView', () => {
  test.each([
    ['on the page', buildPoint([0.005, 0.005])],
    ['out of view', buildPoint([0, 0.5])],
  ])('keeps the page for a feature that is %s', (_title, geometry) => {
    expect(fitGeometry(geometry)).toBe(PAGE_BOUNDS);
  });

  test('grows the page around a fire that is longer than it', () => {
    const [, south, , north] = fitGeometry(buildLine([0, -0.015], [0, 0.015]));

    expect([south, north]).toEqual([expect.closeTo(-0.018, 3), expect.closeTo(0.018, 3)]);
  });

  test('ignores the part of a feature that is out of view', () => {
    expect(fitGeometry(buildLine([0, 0], [0, 1]))[3]).toBeLessThan(0.03);
  });
});
