import { expect, test } from 'vitest';
import {
  fitCameraToBounds,
  getCenterForOffset,
  getPositionAtOffset,
  getScreenOffset,
  type Camera,
} from './camera';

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

const rotatedCamera: Camera = { center: [-119.5, 37.7], zoom: 14, bearingDeg: 35 };

function expectOffset(x: number, y: number) {
  return { x: expect.closeTo(x, 3), y: expect.closeTo(y, 3) };
}

test('draws 90° of longitude 128 points wide at zoom 0', () => {
  const camera: Camera = { center: [0, 0], zoom: 0, bearingDeg: 0 };

  expect(getScreenOffset(camera, [90, 0])).toEqual(expectOffset(128, 0));
});

test('draws east at the top when the bearing is 90°', () => {
  const camera: Camera = { center: [0, 0], zoom: 0, bearingDeg: 90 };

  expect(getScreenOffset(camera, [90, 0])).toEqual(expectOffset(0, -128));
});

test('converts an offset to a position and back under a rotated camera', () => {
  const position = getPositionAtOffset(rotatedCamera, { x: 40, y: -90 });

  expect(getScreenOffset(rotatedCamera, position)).toEqual(expectOffset(40, -90));
});

test('wraps the longitude of an offset beyond the antimeridian', () => {
  const camera: Camera = { center: [170, 0], zoom: 0, bearingDeg: 0 };

  expect(getPositionAtOffset(camera, { x: 128, y: 0 })[0]).toBeCloseTo(-100);
});

test('finds the center that draws a position at an offset', () => {
  const center = getCenterForOffset(rotatedCamera, [-119.4, 37.8], { x: 0, y: -100 });

  expect(getScreenOffset({ ...rotatedCamera, center }, [-119.4, 37.8])).toEqual(
    expectOffset(0, -100),
  );
});
