import { getNearestLocation } from '../geo/nearestPoint';
import { getDistanceM } from '../geo/sphere';
import type { Position } from '../model/geometry';
import { applyPlacement, type Draft, type DraftMode } from './draft';
import { getOutlines, getVertex, type Shape } from './shape';

type VertexMode = Extract<DraftMode, { type: 'moveVertex' | 'insertVertex' }>;

/** Picks up the outline where it is nearest to `target`: a vertex within `toleranceM` of there, or a new one. */
export function getVertexMode(shape: Shape, target: Position, toleranceM: number): VertexMode {
  const { position, ...address } = getNearestLocation(getOutlines(shape), target);
  const vertexCount = shape.paths[address.pathIndex]?.vertices.length ?? 0;

  let mode: VertexMode = { type: 'insertVertex', address, origin: position };
  let nearestDistanceM = toleranceM;
  for (const index of [address.vertexIndex - 1, address.vertexIndex]) {
    const endAddress = { ...address, vertexIndex: Math.max(0, index) % vertexCount };
    const origin = getVertex(shape, endAddress);
    if (origin && getDistanceM(origin, position) <= nearestDistanceM) {
      nearestDistanceM = getDistanceM(origin, position);
      mode = { type: 'moveVertex', address: endAddress, origin };
    }
  }
  return mode;
}

/** Continues a line from the end nearest to `target`, or a polygon within its nearest edge. */
export function getExtendMode(shape: Shape, target: Position): DraftMode {
  if (shape.kind === 'polygon') {
    const { pathIndex, vertexIndex } = getNearestLocation(getOutlines(shape), target);
    const vertexCount = shape.paths[pathIndex]?.vertices.length ?? 0;
    const startIndex = vertexIndex || vertexCount;
    return {
      type: 'add',
      address: { pathIndex, vertexIndex: startIndex },
      isBackward: false,
      startIndex,
    };
  }

  // Each path contributes its last vertex, then its first.
  const ends = shape.paths.flatMap(({ vertices }) => [vertices.slice(-1), vertices.slice(0, 1)]);
  const endIndex = getNearestLocation(ends, target).pathIndex;
  const pathIndex = Math.floor(endIndex / 2);
  const isBackward = endIndex % 2 === 1;
  const vertexIndex = isBackward ? 0 : (shape.paths[pathIndex]?.vertices.length ?? 0);
  return { type: 'add', address: { pathIndex, vertexIndex }, isBackward };
}

/** A press on the map picks up the outline where that is possible, and is a placement otherwise. */
export function applyMapPress(draft: Draft, position: Position, toleranceM: number): Draft {
  if (draft.mode.type !== 'add' && draft.mode.type !== 'translate') {
    const mode = getVertexMode(draft.shape, position, toleranceM);
    const canPickUp = draft.mode.type === 'select' || mode.type === 'moveVertex';
    if (canPickUp && getDistanceM(mode.origin, position) <= toleranceM) return { ...draft, mode };
  }
  return applyPlacement(draft, { position, captureMethod: 'drawn' });
}
