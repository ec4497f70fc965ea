import { RADIANS_PER_DEGREE } from '../../geo/sphere';
import type { Point } from '../../pdf/affine';

const NO_POINT: Point = [NaN, NaN];

/** A line on the page, addressed by the distance from its start. */
export class MeasuredLine {
  readonly lengthPt: number;
  private readonly vertexDistancesPt: number[];

  constructor(private readonly vertices: Point[]) {
    let distancePt = 0;
    this.vertexDistancesPt = vertices.map((vertex, index) => {
      const previous = vertices[index - 1] ?? vertex;
      distancePt += Math.hypot(vertex[0] - previous[0], vertex[1] - previous[1]);
      return distancePt;
    });
    this.lengthPt = distancePt;
  }

  /** A distance beyond either end gives that end. */
  getPoint(distancePt: number): Point {
    const index = this.findSegmentIndex(distancePt);
    const start = this.vertices[index] ?? NO_POINT;
    const end = this.vertices[index + 1];
    if (!end || distancePt <= 0) return start;

    const [deltaX, deltaY] = [end[0] - start[0], end[1] - start[1]];
    const fraction =
      (distancePt - (this.vertexDistancesPt[index] ?? 0)) / Math.hypot(deltaX, deltaY);
    return [start[0] + deltaX * fraction, start[1] + deltaY * fraction];
  }

  /** The direction over `spanPt` of the line around `distancePt`, clockwise from the x axis. */
  getAngleDeg(distancePt: number, spanPt: number): number {
    const start = this.getPoint(distancePt - spanPt / 2);
    const end = this.getPoint(distancePt + spanPt / 2);
    return Math.atan2(end[1] - start[1], end[0] - start[0]) / RADIANS_PER_DEGREE;
  }

  listDistancesPt(firstPt: number, spacingPt: number): number[] {
    const count = Math.ceil((this.lengthPt - firstPt) / spacingPt);
    return Array.from({ length: count }, (_, index) => firstPt + index * spacingPt);
  }

  /** The index of the last vertex at or before `distancePt`. */
  private findSegmentIndex(distancePt: number): number {
    let low = 0;
    let high = this.vertices.length - 1;
    while (low < high) {
      const middle = (low + high + 1) >> 1;
      if ((this.vertexDistancesPt[middle] ?? Infinity) <= distancePt) low = middle;
      else high = middle - 1;
    }
    return low;
  }
}
