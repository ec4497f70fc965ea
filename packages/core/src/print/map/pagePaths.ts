import { clipPolygon, clipPolyline } from 'lineclip';
import simplify from 'simplify-js';
import { projectPosition, type MercatorPoint } from '../../geo/mercator';
import type { Position } from '../../model/geometry';
import type { Point } from '../../pdf/affine';
import { getBoxCorners } from '../../pdf/pageGeometry';
import type { Rectangle } from '../pageSetup';
import type { PrintArea } from '../printArea';

/** Less than a dot of a 300 dpi printer. */
const TOLERANCE_PT = 0.2;

export function getEdges({
  x,
  y,
  width,
  height,
}: Rectangle): [left: number, top: number, right: number, bottom: number] {
  return [x, y, x + width, y + height];
}

export function convertMercatorPath(
  path: MercatorPoint[],
  area: PrintArea,
  tolerancePt = TOLERANCE_PT,
): Point[] {
  return simplify(path, tolerancePt / area.worldSizePt).map(area.toPagePoint);
}

export function projectPath(path: Position[], area: PrintArea, tolerancePt?: number): Point[] {
  return convertMercatorPath(path.map(projectPosition), area, tolerancePt);
}

export function clipLines(lines: Point[][], rectangle: Rectangle): Point[][] {
  return lines.flatMap((line) => clipPolyline(line, getEdges(rectangle)));
}

export function clipRings(rings: Point[][], rectangle: Rectangle): Point[][] {
  return rings
    .map((ring) => clipPolygon(ring, getEdges(rectangle)))
    .filter((ring) => ring.length > 2);
}

/** Path data for a `Shape`. */
export function formatLines(lines: Point[][]): string {
  return lines
    .map(
      (line) =>
        `M${line.map((point) => `${point[0].toFixed(2)} ${point[1].toFixed(2)}`).join('L')}`,
    )
    .join('');
}

export function formatRectangle(rectangle: Rectangle): string {
  return `${formatLines([getBoxCorners(getEdges(rectangle))])}Z`;
}
