import polylabel from 'polylabel';
import { RADIANS_PER_DEGREE } from '../../geo/sphere';
import type { Point } from '../../pdf/affine';
import { MeasuredLine } from './MeasuredLine';

/** In order of preference: right, below, above, left, then the corners. */
// prettier-ignore
const DIRECTIONS: Point[] = [[1, 0], [0, 1], [0, -1], [-1, 0], [1, -1], [1, 1], [-1, -1], [-1, 1]];
const LINE_FRACTIONS = [0.5, 0.35, 0.65, 0.2, 0.8];
/** Above the line, then below it; farther off where the line bends toward the label. */
const LINE_OFFSETS = [
  { side: -1, extraPt: 1 },
  { side: 1, extraPt: 1 },
  { side: -1, extraPt: 5 },
  { side: 1, extraPt: 5 },
];
const INTERIOR_PRECISION_PT = 10;

export interface LabelSize {
  widthPt: number;
  heightPt: number;
}

export interface Placement {
  center: Point;
  rotationDeg: number;
}

export function movePlacement(
  { center, rotationDeg }: Placement,
  alongPt: number,
  belowPt: number,
): Placement {
  const cosine = Math.cos(rotationDeg * RADIANS_PER_DEGREE);
  const sine = Math.sin(rotationDeg * RADIANS_PER_DEGREE);
  return {
    center: [
      center[0] + alongPt * cosine - belowPt * sine,
      center[1] + alongPt * sine + belowPt * cosine,
    ],
    rotationDeg,
  };
}

export function placeAroundPoints(
  points: Point[],
  clearancePt: number,
  size: LabelSize,
): Placement[] {
  return points.flatMap((point) =>
    DIRECTIONS.map((direction): Placement => ({
      center: [
        point[0] + direction[0] * (clearancePt + size.widthPt / 2),
        point[1] + direction[1] * (clearancePt + size.heightPt / 2),
      ],
      rotationDeg: 0,
    })),
  );
}

/** Centered on the line and parallel to it, but never upside down. */
export function placeOnLine(line: MeasuredLine, { widthPt }: LabelSize): Placement[] {
  return LINE_FRACTIONS.map((fraction) => {
    const angleDeg = line.getAngleDeg(fraction * line.lengthPt, widthPt);
    return {
      center: line.getPoint(fraction * line.lengthPt),
      rotationDeg: Math.abs(angleDeg) > 90 ? angleDeg + 180 : angleDeg,
    };
  });
}

/** Parallel to the longest of `paths` if that is as long as the label, and otherwise level. */
export function placeBesideLines(
  paths: Point[][],
  clearancePt: number,
  size: LabelSize,
): Placement[] {
  const [line] = paths
    .map((path) => new MeasuredLine(path))
    .sort((a, b) => b.lengthPt - a.lengthPt);
  if (!line) return [];

  const anchors = placeOnLine(line, size);
  const levelPlacements = placeAroundPoints(
    anchors.map(({ center }) => center),
    clearancePt,
    size,
  );
  if (line.lengthPt < size.widthPt) return levelPlacements;
  const parallelPlacements = LINE_OFFSETS.flatMap(({ side, extraPt }) =>
    anchors.map((anchor) =>
      movePlacement(anchor, 0, side * (clearancePt + extraPt + size.heightPt / 2)),
    ),
  );
  return [...parallelPlacements, ...levelPlacements];
}

/** Near the point of the longest ring that is farthest from its edge, if the label fits there. */
export function placeInsideRings(rings: Point[][], size: LabelSize): Placement[] {
  const sortedRings = [...rings].sort((a, b) => b.length - a.length);
  const pole = polylabel(sortedRings, INTERIOR_PRECISION_PT);
  if (pole.distance < size.widthPt / 2) return [];

  const center: Point = [pole[0], pole[1]];
  const sparePt = pole.distance - size.widthPt;
  return [
    { center, rotationDeg: 0 },
    ...(sparePt > 0 ? placeAroundPoints([center], sparePt / 2, size) : []),
  ];
}
