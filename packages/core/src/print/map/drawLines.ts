import { containsPoint } from '../../geo/rectangles';
import type { Point } from '../../pdf/affine';
import type { LineMarker, LineStroke } from '../../symbols/drawings/lineStyles';
import { strokePath, type Shape } from '../../symbols/drawings/shapes';
import { WHITE } from '../../symbols/drawings/symbolColors';
import type { PdfCanvas } from '../canvas/PdfCanvas';
import type { Rectangle } from '../pageSetup';
import type { ScaledLineStyle } from './featureStyles';
import { MeasuredLine } from './MeasuredLine';
import { formatLines, getEdges } from './pagePaths';

const CASING_WIDTH_PT = 0.6;
const PATTERN_CASING_OPACITY = 0.55;
/** A marker follows the line over at most this length, so that GPS jitter does not turn it. */
const MAX_MARKER_SPAN_PT = 10;

function buildStroke(path: string, { color, widthPt, dashesPt }: LineStroke, scale: number): Shape {
  return {
    ...strokePath(path, color, widthPt * scale),
    dashes: dashesPt?.map((lengthPt) => lengthPt * scale),
  };
}

/** White beneath a black line keeps it legible on imagery. */
export function drawCasing(canvas: PdfCanvas, lines: Point[][], style: ScaledLineStyle): void {
  const { strokes, marker, scale } = style;
  const path = formatLines(lines);
  if (strokes[0]) {
    const widthPt = strokes[0].widthPt + 2 * CASING_WIDTH_PT;
    canvas.drawShapes(buildStroke(path, { ...strokes[0], color: WHITE, widthPt }, scale));
  } else if (marker) {
    canvas.beginGroup({ opacity: PATTERN_CASING_OPACITY });
    canvas.drawShapes(strokePath(path, WHITE, marker.drawing.height * scale));
    canvas.endGroup();
  }
}

function drawMarkers(
  canvas: PdfCanvas,
  line: MeasuredLine,
  marker: LineMarker,
  scale: number,
): void {
  const { drawing, shiftPt = 0, isUpright } = marker;
  const spacingPt = marker.spacingPt * scale;
  // Even a short line gets one marker, which is all that some styles consist of.
  const firstPt = Math.min(spacingPt / 2 + shiftPt * scale, line.lengthPt / 2);
  const spanPt = Math.min(spacingPt, MAX_MARKER_SPAN_PT);
  for (const distancePt of line.listDistancesPt(firstPt, spacingPt)) {
    const rotationDeg = isUpright ? 0 : line.getAngleDeg(distancePt, spanPt);
    canvas.drawSymbol(drawing, line.getPoint(distancePt), { rotationDeg, scale });
  }
}

export function drawLines(canvas: PdfCanvas, lines: Point[][], style: ScaledLineStyle): void {
  const { strokes, marker, scale } = style;
  const path = formatLines(lines);
  canvas.drawShapes(...strokes.map((stroke) => buildStroke(path, stroke, scale)));
  if (!marker) return;
  for (const line of lines) drawMarkers(canvas, new MeasuredLine(line), marker, scale);
}

/** `lines` are not clipped, because a line does not end where it leaves the frame. */
export function drawEndMarkers(
  canvas: PdfCanvas,
  frame: Rectangle,
  lines: Point[][],
  { endMarker, scale }: ScaledLineStyle,
): void {
  if (!endMarker) return;
  for (const end of lines.flatMap((line) => [...line.slice(0, 1), ...line.slice(-1)])) {
    if (containsPoint(getEdges(frame), end)) canvas.drawSymbol(endMarker, end, { scale });
  }
}
