import { expect, test } from 'vitest';
import type { Position } from '../model/geometry';
import { buildLine } from '../testing/factories';
import { convertToShape } from './shape';
import { getHandlePositions } from './vertexHandles';

/** 1,001 vertices that are 1 point apart at zoom 10. */
const vertices = Array.from({ length: 1001 }, (_, index): Position => [(index * 360) / 2 ** 19, 0]);
const shape = convertToShape(buildLine(...vertices));

test('thins the handles of a dense path, and keeps both ends', () => {
  const handles = getHandlePositions(shape, { center: [0, 0], zoom: 10, bearingDeg: 0 }, 2000);

  expect(handles).toEqual(vertices.filter((_, index) => index % 45 === 0 || index === 1000));
});

test('gives every vertex within the radius a handle when zoomed in', () => {
  const handles = getHandlePositions(shape, { center: [0, 0], zoom: 16, bearingDeg: 0 }, 200);

  expect(handles).toEqual(vertices.slice(0, 4));
});
