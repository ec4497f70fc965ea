import { isClosedRing } from '../model/geometry';
import type { AffineMatrix } from './affine';
import type { PageBox, PagePoint } from './pdfMap';

export function getBoxCorners([left, bottom, right, top]: PageBox): PagePoint[] {
  return [
    [left, bottom],
    [left, top],
    [right, top],
    [right, bottom],
  ];
}

export function getOutlineBox(outline: PagePoint[]): PageBox {
  const xValues = outline.map(([x]) => x);
  const yValues = outline.map(([, y]) => y);
  return [Math.min(...xValues), Math.min(...yValues), Math.max(...xValues), Math.max(...yValues)];
}

export function getBoxArea([left, bottom, right, top]: PageBox): number {
  return Math.max(0, right - left) * Math.max(0, top - bottom);
}

export function intersectBoxes(a: PageBox, b: PageBox): PageBox {
  return [Math.max(a[0], b[0]), Math.max(a[1], b[1]), Math.min(a[2], b[2]), Math.min(a[3], b[3])];
}

/** The matrix with which a box, whose y axis points up, fills a canvas. */
export function getBoxToCanvas(
  [left, bottom, right, top]: PageBox,
  widthPx: number,
  heightPx: number,
): AffineMatrix {
  const scaleX = widthPx / (right - left);
  const scaleY = heightPx / (top - bottom);
  return [scaleX, 0, 0, -scaleY, -left * scaleX, top * scaleY];
}

export function removeClosingPoint(ring: PagePoint[]): PagePoint[] {
  return isClosedRing(ring) ? ring.slice(0, -1) : ring;
}

/** Splits each edge of `outline` into `segmentCount` equal segments. */
export function densifyOutline(outline: PagePoint[], segmentCount: number): PagePoint[] {
  return outline.flatMap((start, index) => {
    const end = outline[(index + 1) % outline.length] ?? start;
    return Array.from({ length: segmentCount }, (_, step): PagePoint => [
      start[0] + ((end[0] - start[0]) * step) / segmentCount,
      start[1] + ((end[1] - start[1]) * step) / segmentCount,
    ]);
  });
}
