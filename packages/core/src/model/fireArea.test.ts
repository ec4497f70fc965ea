import { expect, test } from 'vitest';
import { getAreaM2 } from '../geo/measurements';
import { buildPolygon, buildSquareRing } from '../testing/factories';
import { getFireAreaM2, PERIMETER_SYMBOL_CODE } from './fireArea';
import type { Position } from './geometry';

function buildPerimeter(southwest: Position, sizeDeg: number) {
  return {
    symbolCode: PERIMETER_SYMBOL_CODE,
    geometry: buildPolygon(buildSquareRing(southwest, sizeDeg)),
  };
}

const mainFire = buildPerimeter([0, 0], 0.02);

test.each([
  ['an earlier perimeter inside it', buildPerimeter([0.005, 0.005], 0.01), 1],
  ['a separate spot fire', buildPerimeter([0.05, 0.05], 0.01), 1.25],
  ['a slopover that overlaps it', buildPerimeter([0.01, 0.01], 0.02), 1.75],
])('measures a fire together with %s', (_name, otherPerimeter, expectedRatio) => {
  const areaM2 = getFireAreaM2([mainFire, otherPerimeter]) ?? 0;

  expect(areaM2 / getAreaM2(mainFire.geometry)).toBeCloseTo(expectedRatio, 5);
});

test('a polygon that is not a fire perimeter gives no fire area', () => {
  expect(getFireAreaM2([{ ...mainFire, symbolCode: 'hazard-area' }])).toBeNull();
});
