import { expect, test } from 'vitest';
import { fitCameraToBounds } from './camera';

const padding = { top: 0, right: 0, bottom: 0, left: 0 };
const viewport = { width: 512, height: 512, padding };

test('fits a quarter of the equator into 512 points at zoom 2', () => {
  expect(fitCameraToBounds([0, 0, 90, 1], viewport, 16).zoom).toBeCloseTo(2);
});

test('fits a single position at maxZoom', () => {
  expect(fitCameraToBounds([-119, 37, -119, 37], viewport, 15).zoom).toBe(15);
});

test('moves the center south when the bottom of the viewport is covered', () => {
  const coveredViewport = { ...viewport, padding: { ...padding, bottom: 200 } };

  expect(fitCameraToBounds([-119, 37, -119, 37], coveredViewport, 15).center[1]).toBeLessThan(37);
});
