import { getPaths, getPolygons, type Geometry, type Position } from '../model/geometry';
import { getSymbolKind, type SymbolKind } from '../symbols/symbolCatalog';

export const MIN_VERTEX_COUNTS: Record<SymbolKind, number> = { point: 1, line: 2, polygon: 3 };

export const SAME_POSITION_TOLERANCE_M = 0.05;

export interface ShapePath {
  /** A ring does not repeat its first vertex. */
  vertices: Position[];
  /** A hole belongs to the last preceding path that is not one. */
  isHole: boolean;
}

/** A geometry in the form that editing needs. It may still have too few vertices to be saved. */
export interface Shape {
  kind: SymbolKind;
  paths: ShapePath[];
}

export interface VertexAddress {
  pathIndex: number;
  vertexIndex: number;
}

export function buildEmptyShape(kind: SymbolKind): Shape {
  return { kind, paths: [{ vertices: [], isHole: false }] };
}

export function convertToShape(geometry: Geometry): Shape {
  const kind = getSymbolKind(geometry);
  if (kind !== 'polygon') {
    return { kind, paths: getPaths(geometry).map((vertices) => ({ vertices, isHole: false })) };
  }
  const paths = getPolygons(geometry).flatMap((rings) =>
    rings.map((ring, index) => ({ vertices: ring.slice(0, -1), isHole: index > 0 })),
  );
  return { kind, paths };
}

function closeRing(vertices: Position[]): Position[] {
  return vertices.concat(vertices.slice(0, 1));
}

/** The vertices of each path as they are drawn, with rings closed. */
export function getOutlines({ kind, paths }: Shape): Position[][] {
  return paths.map(({ vertices }) => (kind === 'polygon' ? closeRing(vertices) : vertices));
}

/** In a ring, `vertexIndex` wraps around. */
export function getVertex(
  shape: Shape,
  { pathIndex, vertexIndex }: VertexAddress,
): Position | undefined {
  const vertices = shape.paths[pathIndex]?.vertices ?? [];
  return shape.kind === 'polygon'
    ? vertices.at(vertexIndex % vertices.length)
    : vertices[vertexIndex];
}

export function countShapeVertices(shape: Shape): number {
  return shape.paths.reduce((vertexCount, { vertices }) => vertexCount + vertices.length, 0);
}

function findOnlyPart<Part>(parts: Part[]): Part | undefined {
  return parts.length === 1 ? parts[0] : undefined;
}

function buildPointGeometry(parts: Position[]): Geometry {
  const coordinates = findOnlyPart(parts);
  return coordinates ? { type: 'Point', coordinates } : { type: 'MultiPoint', coordinates: parts };
}

export function buildLineGeometry(parts: Position[][]): Geometry {
  const coordinates = findOnlyPart(parts);
  return coordinates
    ? { type: 'LineString', coordinates }
    : { type: 'MultiLineString', coordinates: parts };
}

function buildPolygonGeometry(paths: ShapePath[]): Geometry {
  const parts: Position[][][] = [];
  for (const { vertices, isHole } of paths) {
    if (!isHole) parts.push([]);
    parts.at(-1)?.push(closeRing(vertices));
  }
  const coordinates = findOnlyPart(parts);
  return coordinates
    ? { type: 'Polygon', coordinates }
    : { type: 'MultiPolygon', coordinates: parts };
}

/** Null while a path has too few vertices. */
export function convertToGeometry({ kind, paths }: Shape): Geometry | null {
  const vertexLists = paths.map(({ vertices }) => vertices);
  if (vertexLists.some(({ length }) => length < MIN_VERTEX_COUNTS[kind])) return null;
  switch (kind) {
    case 'point':
      return buildPointGeometry(vertexLists.flat());
    case 'line':
      return buildLineGeometry(vertexLists);
    case 'polygon':
      return buildPolygonGeometry(paths);
  }
}

/** Like `convertToGeometry`, but a polygon that has only two vertices is a line. */
export function getPreviewGeometry(shape: Shape): Geometry | null {
  return convertToGeometry(shape) ?? convertToGeometry({ ...shape, kind: 'line' });
}
