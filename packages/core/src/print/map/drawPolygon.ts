import type { Point } from '../../pdf/affine';
import { POLYGON_OUTLINE_WIDTH_PT, type PolygonStyle } from '../../symbols/drawings/polygonStyles';
import { strokePath } from '../../symbols/drawings/shapes';
import type { PdfCanvas } from '../canvas/PdfCanvas';
import type { Rectangle } from '../pageSetup';
import { clipLines, clipRings, formatLines, formatRectangle } from './pagePaths';

export function drawPolygon(
  canvas: PdfCanvas,
  frame: Rectangle,
  rings: Point[][],
  style: PolygonStyle,
): void {
  const visibleRings = clipRings(rings, frame);
  if (visibleRings.length === 0) return;

  const { fill, hatch, outlineColor } = style;
  const path = formatRectangle(frame);
  canvas.beginGroup({ clipPath: formatLines(visibleRings) });
  if (fill) canvas.drawShapes({ path, fill: fill.color, fillOpacity: fill.opacity });
  if (hatch) canvas.drawHatch(hatch, path);
  canvas.endGroup();
  canvas.drawShapes(
    strokePath(formatLines(clipLines(rings, frame)), outlineColor, POLYGON_OUTLINE_WIDTH_PT),
  );
}
