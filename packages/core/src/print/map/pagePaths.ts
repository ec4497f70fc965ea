import { clipPolygon, clipPolyline } from 'lineclip';
import simplify from 'simplify-js';
import { projectPosition, type MercatorPoint } from '../../geo/mercator';
import { RADIANS_PER_DEGREE } from '../../geo/sphere';
import type { Position } from '../../model/geometry';
import type { Point } from '../../pdf/affine';
import { sumValues } from '../../sumValues';
import type { Rectangle } from '../pageSetup';
import type { PrintArea } from '../printArea';

/** Less than a dot of a 300 dpi printer. */
const TOLERANCE_PT = 0.2;

export interface LinePoint {
  point: Point;
  /** The line's direction, clockwise from the x axis. */
  angleDeg: number;
}

export function getEdges({
  x,
  y,
  width,
  height,
}: Rectangle): [left: number, top: number, right: number, bottom: number] {
  return [x, y, x + width, y + height];
}

export function convertMercatorPath(path: MercatorPoint[], area: PrintArea): Point[] {
  return simplify(path, TOLERANCE_PT / area.worldSizePt).map(area.toPagePoint);
}

export function projectPath(path: Position[], area: PrintArea): Point[] {
  return convertMercatorPath(path.map(projectPosition), area);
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
  const [left, top, right, bottom] = getEdges(rectangle);
  return `${formatLines([
    [
      [left, top],
      [right, top],
      [right, bottom],
      [left, bottom],
    ],
  ])}Z`;
}

function listSegments(line: Point[]): { start: Point; deltaX: number; deltaY: number }[] {
  return line.slice(1).map((end, index) => {
    const start = line[index] ?? end;
    return { start, deltaX: end[0] - start[0], deltaY: end[1] - start[1] };
  });
}

export function getLineLengthPt(line: Point[]): number {
  return sumValues(listSegments(line).map(({ deltaX, deltaY }) => Math.hypot(deltaX, deltaY)));
}

/** The points along `line` at `offsetPt` from its start and every `spacingPt` after that. */
export function sampleLine(line: Point[], offsetPt: number, spacingPt = Infinity): LinePoint[] {
  const samples: LinePoint[] = [];
  let distancePt = offsetPt;
  for (const { start, deltaX, deltaY } of listSegments(line)) {
    const lengthPt = Math.hypot(deltaX, deltaY);
    for (; distancePt < lengthPt; distancePt += spacingPt) {
      const fraction = distancePt / lengthPt;
      samples.push({
        point: [start[0] + deltaX * fraction, start[1] + deltaY * fraction],
        angleDeg: Math.atan2(deltaY, deltaX) / RADIANS_PER_DEGREE,
      });
    }
    distancePt -= lengthPt;
  }
  return samples;
}
