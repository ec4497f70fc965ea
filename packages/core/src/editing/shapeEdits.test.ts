import { expect, test } from 'vitest';
import { getAreaM2 } from '../geo/measurements';
import { getPaths, type Geometry } from '../model/geometry';
import { buildLine, buildPoint, buildPolygon, buildSquareRing } from '../testing/factories';
import { buildLineGeometry, convertToGeometry, convertToShape } from './shape';
import { applyShapeEdit, type ShapeEdit } from './shapeEdits';
import { parsePath } from './testing/draftFactories';

const outerRing = parsePath('0 0, 9 0, 0 9, 0 0');
const hole = parsePath('1 1, 2 1, 1 2, 1 1');
const secondRing = buildSquareRing([20, 0], 1);
const multiPolygon: Geometry = {
  type: 'MultiPolygon',
  coordinates: [[outerRing, hole], [secondRing]],
};
const multiLine = buildLineGeometry(['0 0, 1 0', '0 1, 1 1'].map(parsePath));

function editGeometry(geometry: Geometry, edit: ShapeEdit) {
  return convertToGeometry(applyShapeEdit(convertToShape(geometry), edit));
}

function deleteFirstVertex(geometry: Geometry, pathIndex: number) {
  return editGeometry(geometry, { type: 'deleteVertex', address: { pathIndex, vertexIndex: 0 } });
}

test.each<Geometry>([
  buildPoint(),
  { type: 'MultiPoint', coordinates: parsePath('0 0, 1 1') },
  buildLine(...parsePath('0 0 1200, 1 1 1300')),
  multiLine,
  buildPolygon(outerRing, hole),
  multiPolygon,
])('converts a $type to a shape and back unchanged', (geometry) => {
  expect(convertToGeometry(convertToShape(geometry))).toEqual(geometry);
});

test('moves a vertex of a hole and leaves the other rings alone', () => {
  const edit: ShapeEdit = {
    type: 'moveVertex',
    address: { pathIndex: 1, vertexIndex: 1 },
    position: [3, 1],
  };

  expect(editGeometry(multiPolygon, edit)?.coordinates).toEqual([
    [outerRing, parsePath('1 1, 3 1, 1 2, 1 1')],
    [secondRing],
  ]);
});

test('deleting the first vertex of a ring closes it on the next', () => {
  expect(deleteFirstVertex(buildPolygon(secondRing), 0)).toEqual(
    buildPolygon(parsePath('21 0, 21 1, 20 1, 21 0')),
  );
});

test('deleting a vertex of a triangular hole removes the hole', () => {
  expect(deleteFirstVertex(multiPolygon, 1)?.coordinates).toEqual([[outerRing], [secondRing]]);
});

test('deleting a vertex of a triangular part removes the part with its hole', () => {
  expect(deleteFirstVertex(multiPolygon, 0)).toEqual(buildPolygon(secondRing));
});

test('deleting a vertex of the only triangle leaves a shape that cannot be saved', () => {
  expect(deleteFirstVertex(buildPolygon(outerRing, hole), 0)).toBeNull();
});

test('translation carries the anchor to the destination', () => {
  const moved = editGeometry(multiLine, { type: 'translate', from: [0, 0], to: [10, 40] });

  expect(moved && getPaths(moved)[0]?.[0]).toEqual([expect.closeTo(10), expect.closeTo(40)]);
});

test('translation to another latitude preserves the area', () => {
  const polygon = buildPolygon(buildSquareRing([0, 0], 0.01));

  const moved = editGeometry(polygon, { type: 'translate', from: [0, 0], to: [10, 60] });

  expect(moved && getAreaM2(moved)).toBeCloseTo(getAreaM2(polygon), 0);
});

test('reverses the order of both parts and vertices', () => {
  expect(editGeometry(multiLine, { type: 'reverse' })?.coordinates).toEqual(
    ['1 1, 0 1', '1 0, 0 0'].map(parsePath),
  );
});

test('closing a line that ends at its start adds no vertex', () => {
  expect(editGeometry(buildLine(...outerRing), { type: 'closeLine' })).toEqual(
    buildPolygon(outerRing),
  );
});

test('closing a multi-part line joins the nearer ends into one ring', () => {
  expect(editGeometry(multiLine, { type: 'closeLine' })).toEqual(
    buildPolygon(buildSquareRing([0, 0], 1)),
  );
});

test('closing separate loops gives a part for each', () => {
  const loops = buildLineGeometry([outerRing, secondRing]);

  expect(editGeometry(loops, { type: 'closeLine' })?.coordinates).toEqual([
    [outerRing],
    [secondRing],
  ]);
});

test.each([
  ['ahead of', [5, 2], '4 2, 4 4, 0 4, 0 0, 1 -1, 3 -2, 4 2'],
  ['behind', [-1, 2], '4 0, 4 4, 0 4, 0 2, 3 -2, 1 -1, 4 0'],
] as const)(
  'rejoining a ring %s the start of a run drops the shorter stretch',
  (_name, [lon, lat], expected) => {
    const extendedSquare = buildPolygon(parsePath('0 0, 1 -1, 3 -2, 4 0, 4 4, 0 4, 0 0'));
    const edit: ShapeEdit = {
      type: 'rejoin',
      pathIndex: 0,
      startIndex: 1,
      endIndex: 3,
      target: [lon, lat],
    };

    expect(editGeometry(extendedSquare, edit)).toEqual(buildPolygon(parsePath(expected)));
  },
);
