import { getLengthM } from '../geo/measurements';
import { getBearingDeg, getDestination, getDistanceM } from '../geo/sphere';
import { getPaths, isClosedRing, type Position } from '../model/geometry';
import {
  buildLineGeometry,
  MIN_VERTEX_COUNTS,
  type Shape,
  type ShapePath,
  type VertexAddress,
} from './shape';
import { splitLine } from './splitLine';

/** Joins a run of new vertices to the ring near `target`, in place of the stretch that it bypasses. */
interface RejoinEdit {
  type: 'rejoin';
  pathIndex: number;
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
  target: Position;
}

/** One undoable step. Edits are plain data, so that a draft can be stored as a list of them. */
export type ShapeEdit =
  | { type: 'insertVertex'; address: VertexAddress; position: Position }
  | { type: 'moveVertex'; address: VertexAddress; position: Position }
  | { type: 'deleteVertex'; address: VertexAddress }
  | { type: 'translate'; from: Position; to: Position }
  | RejoinEdit
  | { type: 'reverse' }
  | { type: 'closeLine' }
  | { type: 'openPolygon' };

function updateVertices(
  shape: Shape,
  pathIndex: number,
  getNewVertices: (vertices: Position[]) => Position[],
): Shape {
  const paths = shape.paths.map((path, index) =>
    index === pathIndex ? { ...path, vertices: getNewVertices(path.vertices) } : path,
  );
  return { ...shape, paths };
}

function spliceVertices(
  shape: Shape,
  { pathIndex, vertexIndex }: VertexAddress,
  deleteCount: number,
  insertedVertices: Position[],
): Shape {
  return updateVertices(shape, pathIndex, (vertices) =>
    vertices
      .slice(0, vertexIndex)
      .concat(insertedVertices, vertices.slice(vertexIndex + deleteCount)),
  );
}

/** The paths that remain without the one at `pathIndex` and its holes. */
function omitPath(paths: ShapePath[], pathIndex: number): ShapePath[] {
  let endIndex = pathIndex + 1;
  if (!paths[pathIndex]?.isHole) {
    while (paths[endIndex]?.isHole) endIndex += 1;
  }
  return [...paths.slice(0, pathIndex), ...paths.slice(endIndex)];
}

/** A part or hole that would be left with too few vertices is removed, unless it is the last part. */
function deleteVertex(shape: Shape, address: VertexAddress): Shape {
  const vertexCount = shape.paths[address.pathIndex]?.vertices.length ?? 0;
  const otherPaths = omitPath(shape.paths, address.pathIndex);
  return vertexCount <= MIN_VERTEX_COUNTS[shape.kind] && otherPaths.length > 0
    ? { ...shape, paths: otherPaths }
    : spliceVertices(shape, address, 1, []);
}

/** Each vertex keeps its distance and bearing from the anchor, which preserves length and area. */
function translateShape(shape: Shape, from: Position, to: Position): Shape {
  const paths = shape.paths.map((path) => ({
    ...path,
    vertices: path.vertices.map((vertex) =>
      getDestination(to, getBearingDeg(from, vertex), getDistanceM(from, vertex)),
    ),
  }));
  return { ...shape, paths };
}

/** Of the two stretches between the ends of the run, the longer one stays. */
function rejoinRing(shape: Shape, { pathIndex, startIndex, endIndex, target }: RejoinEdit): Shape {
  return updateVertices(shape, pathIndex, (vertices) => {
    const run = vertices.slice(startIndex, endIndex);
    const outline = vertices.slice(endIndex).concat(vertices.slice(0, startIndex));
    const split = splitLine(buildLineGeometry([outline]), target);
    if (!split) return vertices;
    return getLengthM(split.head) > getLengthM(split.tail)
      ? getPaths(split.head).flat().concat(run.reverse())
      : getPaths(split.tail).flat().concat(run);
  });
}

function reverseLine(shape: Shape): Shape {
  const paths = shape.paths.map((path) => ({ ...path, vertices: path.vertices.slice().reverse() }));
  return { ...shape, paths: paths.reverse() };
}

/** Concatenates `parts` in order, entering each at the end that is nearer to the previous part. */
function joinParts(parts: Position[][]): Position[] {
  return parts.reduce((joined, part) => {
    const [previous, first, last] = [joined.at(-1), part[0], part.at(-1)];
    const isBackward =
      previous && first && last && getDistanceM(previous, last) < getDistanceM(previous, first);
    return joined.concat(isBackward ? part.slice().reverse() : part);
  }, []);
}

/** Parts that are all loops become a ring each. Otherwise the gaps between them are bridged. */
function closeLine(shape: Shape): Shape {
  const parts = shape.paths.map(({ vertices }) => vertices);
  const paths = (parts.every(isClosedRing) ? parts : [joinParts(parts)]).map((vertices) => ({
    vertices: vertices.length > 1 && isClosedRing(vertices) ? vertices.slice(0, -1) : vertices,
    isHole: false,
  }));
  return { kind: 'polygon', paths };
}

export function applyShapeEdit(shape: Shape, edit: ShapeEdit): Shape {
  switch (edit.type) {
    case 'insertVertex':
      return spliceVertices(shape, edit.address, 0, [edit.position]);
    case 'moveVertex':
      return spliceVertices(shape, edit.address, 1, [edit.position]);
    case 'deleteVertex':
      return deleteVertex(shape, edit.address);
    case 'translate':
      return translateShape(shape, edit.from, edit.to);
    case 'rejoin':
      return rejoinRing(shape, edit);
    case 'reverse':
      return reverseLine(shape);
    case 'closeLine':
      return closeLine(shape);
    case 'openPolygon':
      return { ...shape, kind: 'line' };
  }
}
