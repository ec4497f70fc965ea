import { expect, test } from 'vitest';
import type { Point } from '../../pdf/affine';
import { getBoxCorners } from '../../pdf/pageGeometry';
import { LabelLayer, type Label } from './LabelLayer';
import { placeAroundPoints, placeBesideLines, placeInsideRings } from './labelPlacements';

const CENTER: Point = [100, 100];
// prettier-ignore
const DIAGONAL: Point[] = [[180, 20], [20, 180]];

function createLayer() {
  const rows: { text: string; x: number; y: number; rotationDeg: number }[] = [];
  const layer = new LabelLayer(
    { drawText: (text, [x, y], { rotationDeg }) => void rows.push({ text, x, y, rotationDeg }) },
    { x: 0, y: 0, width: 200, height: 200 },
  );
  return { layer, rows };
}

/** By default its only placement is at `CENTER`. */
function buildLabel(overrides: Partial<Label> = {}): Label {
  return {
    text: 'DP-10',
    style: { sizePt: 8 },
    listPlacements: () => [{ center: CENTER, rotationDeg: 0 }],
    ...overrides,
  };
}

function buildPointLabel(point: Point): Label {
  return buildLabel({ listPlacements: (size) => placeAroundPoints([point], 8, size) });
}

test('a label does not cover another', () => {
  const { layer } = createLayer();
  layer.drawLabel(buildLabel());

  expect(layer.drawLabel(buildLabel())).toBe(false);
});

test('a rotated label does not cover a symbol', () => {
  const { layer } = createLayer();
  layer.reserveSymbol([100, 125], 10);
  const listPlacements = () => [{ center: CENTER, rotationDeg: 90 }];

  expect(layer.drawLabel(buildLabel({ text: 'Sunrise Creek line', listPlacements }))).toBe(false);
});

test('a label stays within the frame', () => {
  const { layer, rows } = createLayer();

  layer.drawLabel(buildPointLabel([198, 100]));

  expect(rows[0].x).toBeLessThan(190);
});

test('a label moves off a line', () => {
  const { layer, rows } = createLayer();
  layer.reserveLine([CENTER, [200, 100]], 6);

  layer.drawLabel(buildPointLabel(CENTER));

  expect(rows[0].y).toBeGreaterThan(110);
});

test.each([
  ['a name crosses', false, true],
  ['an optional label does not cross', true, false],
])('%s a line when it has no other room', (_title, isOptional, expectedResult) => {
  const { layer } = createLayer();
  layer.reserveLine(DIAGONAL, 6);

  expect(layer.drawLabel(buildLabel({ isOptional }))).toBe(expectedResult);
});

test('a long name is wrapped', () => {
  const { layer, rows } = createLayer();

  layer.drawLabel(buildLabel({ text: 'Snag patch along the trail below the dome, flagged' }));

  expect(rows).toHaveLength(2);
});

test('the name of a line follows it, right side up', () => {
  const { layer, rows } = createLayer();

  layer.drawLabel(buildLabel({ listPlacements: (size) => placeBesideLines([DIAGONAL], 3, size) }));

  expect(rows[0].rotationDeg).toBeCloseTo(315);
});

test('the name of a polygon is inside it only if it fits', () => {
  const rings = [getBoxCorners([80, 80, 120, 120])];
  const centers = [30, 50].map(
    (widthPt) => placeInsideRings(rings, { widthPt, heightPt: 10 })[0]?.center,
  );

  expect(centers).toEqual([CENTER, undefined]);
});
