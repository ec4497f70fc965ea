import { expect, test } from 'vitest';
import { buildLine, buildPolygon } from '../testing/factories';
import {
  applyEdit,
  applyPlacement,
  getCaptureMethod,
  getPendingNeighbors,
  redoEdit,
  restoreDraft,
  undoEdit,
  type Draft,
} from './draft';
import { convertToGeometry } from './shape';
import { drawDraft, parsePath, placePositions } from './testing/draftFactories';

const lineDraft = drawDraft('line', ...parsePath('0 0, 1 0, 1 1'));

function getVertices(draft: Draft) {
  return draft.shape.paths[0]?.vertices;
}

test('draws a line in the order of its placements', () => {
  expect(convertToGeometry(lineDraft.shape)).toEqual(buildLine(...parsePath('0 0, 1 0, 1 1')));
});

test('closes the ring of a drawn polygon', () => {
  const { shape } = drawDraft('polygon', ...parsePath('0 0, 1 0, 1 1'));

  expect(convertToGeometry(shape)).toEqual(buildPolygon(parsePath('0 0, 1 0, 1 1, 0 0')));
});

test.each([
  ['line', '0 0'],
  ['polygon', '0 0, 1 0'],
] as const)('a %s through %s has no geometry yet', (kind, path) => {
  expect(convertToGeometry(drawDraft(kind, ...parsePath(path)).shape)).toBeNull();
});

test('ignores a placement that repeats the last vertex', () => {
  expect(placePositions(lineDraft, [1, 1])).toBe(lineDraft);
});

test('continues from the previous vertex after an undo', () => {
  const draft = placePositions(undoEdit(undoEdit(lineDraft)), [5, 5], [6, 6]);

  expect(getVertices(draft)).toEqual(parsePath('0 0, 5 5, 6 6'));
});

test('redo reverses undo', () => {
  expect(redoEdit(redoEdit(undoEdit(undoEdit(lineDraft))))).toEqual(lineDraft);
});

test('a new edit discards the undone steps', () => {
  expect(placePositions(undoEdit(lineDraft), [5, 5]).undoneSteps).toEqual([]);
});

test('keeps adding vertices after a line is closed', () => {
  const { shape } = placePositions(applyEdit(lineDraft, { type: 'closeLine' }), [0, 1]);

  expect(convertToGeometry(shape)).toEqual(buildPolygon(parsePath('0 0, 1 0, 1 1, 0 1, 0 0')));
});

test('restores a draft and its redo steps from serialized progress', () => {
  const { initialShape, shape, ...progress } = undoEdit(lineDraft);

  const draft = restoreDraft(initialShape, JSON.parse(JSON.stringify(progress)));

  expect(redoEdit(draft)).toEqual(lineDraft);
});

test('connects the next vertex of a polygon to its last and first', () => {
  const draft = drawDraft('polygon', ...parsePath('0 0, 1 0, 1 1'));

  expect(getPendingNeighbors(draft)).toEqual(parsePath('1 1, 0 0'));
});

test('connects the next vertex of a line to its last only', () => {
  expect(getPendingNeighbors(lineDraft)).toEqual([[1, 1]]);
});

test.each([
  ['gps', 'gps'],
  ['typed', 'drawn'],
] as const)(
  'a GPS vertex and a %s vertex give the capture method %s',
  (captureMethod, expected) => {
    const draft = applyPlacement(drawDraft('line'), { position: [0, 0], captureMethod: 'gps' });

    expect(getCaptureMethod(applyPlacement(draft, { position: [1, 0], captureMethod }))).toBe(
      expected,
    );
  },
);
