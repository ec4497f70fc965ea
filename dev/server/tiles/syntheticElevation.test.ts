import { getTileWindow } from '@wildland/server/tiles/render/elevationGrid';
import { expect, test } from 'vitest';
import { generateElevationGrid } from './syntheticElevation';

test.each([
  { z: 0, x: 0, y: 0 },
  { z: 7, x: 127, y: 127 },
  { z: 14, x: 0, y: 0 },
  { z: 14, x: 2752, y: 6335 },
])('has mountains in tile %o', (tile) => {
  const elevationsM = generateElevationGrid(getTileWindow(tile, tile.z, 0)).elevationsM.sort();

  const [lowestM, highestM] = [elevationsM[0], elevationsM[elevationsM.length - 1]];
  expect(lowestM).toBeGreaterThan(0);
  expect(highestM).toBeGreaterThan(lowestM + 50);
  expect(highestM).toBeLessThan(6000);
});

test('overlapping windows agree', () => {
  const large = generateElevationGrid({ z: 14, left: 1000, top: 2000, size: 8 });
  const small = generateElevationGrid({ z: 14, left: 1007, top: 2007, size: 1 });

  expect(small.elevationsM[0]).toBe(large.elevationsM.at(-1));
});
