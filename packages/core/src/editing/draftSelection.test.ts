import { expect, test } from 'vitest';
import type { Geometry, Position } from '../model/geometry';
import { buildLine, buildPolygon, buildSquareRing } from '../testing/factories';
import { applyMapPress, getExtendMode } from './draftSelection';
import { buildLineGeometry, convertToGeometry } from './shape';
import { openDraft, parsePath, placePositions } from './testing/draftFactories';

const TOLERANCE_M = 5000;
const line = buildLine(...parsePath('0 0, 1 0, 2 0'));
const square = buildPolygon(buildSquareRing([0, 0], 4));

function pressPositions(geometry: Geometry, path: string) {
  const { shape } = parsePath(path).reduce(
    (draft, position) => applyMapPress(draft, position, TOLERANCE_M),
    openDraft(geometry),
  );
  return convertToGeometry(shape);
}

function extendGeometry(geometry: Geometry, target: Position, path: string) {
  const draft = openDraft(geometry);
  const mode = getExtendMode(draft.shape, target);
  return convertToGeometry(placePositions({ ...draft, mode }, ...parsePath(path)).shape);
}

test('a press near a vertex and a press elsewhere move the vertex', () => {
  expect(pressPositions(line, '1.01 0.01, 1 1')).toEqual(buildLine(...parsePath('0 0, 1 1, 2 0')));
});

test('a press on a segment and a press elsewhere insert a vertex', () => {
  expect(pressPositions(line, '1.5 0, 1.5 1')).toEqual(
    buildLine(...parsePath('0 0, 1 0, 1.5 1, 2 0')),
  );
});

test('a press on a second vertex picks it up instead of moving the first', () => {
  expect(pressPositions(line, '1 0, 2 0, 3 3')).toEqual(buildLine(...parsePath('0 0, 1 0, 3 3')));
});

test('presses away from the outline change nothing', () => {
  expect(pressPositions(line, '1 1, 2 2')).toEqual(line);
});

test('moving the first vertex of a ring keeps the ring closed', () => {
  expect(pressPositions(square, '0 0.01, -1 -1')).toEqual(
    buildPolygon(parsePath('-1 -1, 4 0, 4 4, 0 4, -1 -1')),
  );
});

test('inserts a vertex into the closing segment of a ring', () => {
  expect(pressPositions(square, '0 2, -1 2')).toEqual(
    buildPolygon(parsePath('0 0, 4 0, 4 4, 0 4, -1 2, 0 0')),
  );
});

test('extends a line from its last vertex', () => {
  expect(extendGeometry(line, [3, 0], '3 0, 4 0')).toEqual(
    buildLine(...parsePath('0 0, 1 0, 2 0, 3 0, 4 0')),
  );
});

test('extends a line from its first vertex without reversing it', () => {
  expect(extendGeometry(line, [-1, 0], '-1 0, -2 0')).toEqual(
    buildLine(...parsePath('-2 0, -1 0, 0 0, 1 0, 2 0')),
  );
});

test('extends the nearest part of a multi-part line', () => {
  const multiLine = buildLineGeometry(['0 0, 1 0', '5 0, 6 0'].map(parsePath));

  expect(extendGeometry(multiLine, [7, 0], '7 0')).toEqual(
    buildLineGeometry(['0 0, 1 0', '5 0, 6 0, 7 0'].map(parsePath)),
  );
});

test('extends a polygon within its nearest edge', () => {
  expect(extendGeometry(square, [5, 2], '5 1, 5 3')).toEqual(
    buildPolygon(parsePath('0 0, 4 0, 5 1, 5 3, 4 4, 0 4, 0 0')),
  );
});
