import type { FeatureFields } from '../../model/feature';
import { containsPoint } from '../../geo/rectangles';
import { getPaths, getPolygons } from '../../model/geometry';
import type { Point } from '../../pdf/affine';
import type { LineStyle } from '../../symbols/drawings/lineStyles';
import { POLYGON_OUTLINE_WIDTH_PT, type PolygonStyle } from '../../symbols/drawings/polygonStyles';
import { strokePath } from '../../symbols/drawings/shapes';
import { WHITE } from '../../symbols/drawings/symbolColors';
import { mapItems, type Task } from '../../time/task';
import type { PdfCanvas } from '../canvas/PdfCanvas';
import type { Rectangle } from '../pageSetup';
import type { PrintArea } from '../printArea';
import { createStyleLookup, type FeatureStyle } from './featureStyles';
import {
  clipLines,
  clipRings,
  formatLines,
  formatRectangle,
  getEdges,
  getLineLengthPt,
  projectPath,
  sampleLine,
} from './pagePaths';

/** A white edge keeps a black line legible on imagery. */
const CASING_WIDTH_PT = 0.6;

export interface DrawnFeature {
  feature: FeatureFields;
  style: FeatureStyle;
  /** The parts within the frame. A point is a path of one vertex. */
  paths: Point[][];
}

/** Returns the rings as far as they are within `frame`. */
export function drawPolygon(
  canvas: PdfCanvas,
  frame: Rectangle,
  rings: Point[][],
  style: PolygonStyle,
): Point[][] {
  const visibleRings = clipRings(rings, frame);
  if (visibleRings.length === 0) return [];

  const { fill, hatch, outlineColor } = style;
  const path = formatRectangle(frame);
  canvas.beginGroup({ clipPath: formatLines(visibleRings) });
  if (fill) canvas.drawShapes({ path, fill: fill.color, fillOpacity: fill.opacity });
  if (hatch) canvas.drawHatch(hatch, path);
  canvas.endGroup();
  canvas.drawShapes(
    strokePath(formatLines(clipLines(rings, frame)), outlineColor, POLYGON_OUTLINE_WIDTH_PT),
  );
  return visibleRings;
}

/** Returns the parts of `line` that are within `frame`. */
export function drawLine(
  canvas: PdfCanvas,
  frame: Rectangle,
  line: Point[],
  style: LineStyle,
): Point[][] {
  const { strokes, marker, endMarker } = style;
  const parts = clipLines([line], frame);
  const path = formatLines(parts);
  const casings = strokes
    .slice(0, 1)
    .map((stroke) => ({ ...stroke, color: WHITE, widthPt: stroke.widthPt + 2 * CASING_WIDTH_PT }));
  for (const { color, widthPt, dashesPt } of [...casings, ...strokes]) {
    canvas.drawShapes({ ...strokePath(path, color, widthPt), dashes: dashesPt });
  }

  if (marker) {
    const { drawing, spacingPt, shiftPt = 0, isUpright } = marker;
    // Even a short line gets one marker, which is all that some styles consist of.
    const samples = parts.flatMap((part) =>
      sampleLine(part, Math.min(spacingPt / 2 + shiftPt, getLineLengthPt(part) / 2), spacingPt),
    );
    for (const { point, angleDeg } of samples)
      canvas.drawSymbol(drawing, point, { rotationDeg: isUpright ? 0 : angleDeg });
  }
  for (const end of [...line.slice(0, 1), ...line.slice(-1)]) {
    if (endMarker && containsPoint(getEdges(frame), end)) canvas.drawSymbol(endMarker, end);
  }
  return parts;
}

function drawFeature(
  canvas: PdfCanvas,
  area: PrintArea,
  { geometry, rotationDeg }: FeatureFields,
  style: FeatureStyle,
): Point[][] {
  const { frame } = area;
  if (style.kind === 'polygon') {
    return getPolygons(geometry).flatMap((rings) =>
      drawPolygon(
        canvas,
        frame,
        rings.map((ring) => projectPath(ring, area)),
        style,
      ),
    );
  }
  const paths = getPaths(geometry).map((path) => projectPath(path, area));
  if (style.kind === 'line') return paths.flatMap((line) => drawLine(canvas, frame, line, style));

  const { drawing, sizePt, isRotatable } = style;
  const points = paths.flat().filter((point) => containsPoint(getEdges(frame), point));
  for (const point of points) {
    canvas.drawSymbol(drawing, point, {
      scale: sizePt / drawing.width,
      rotationDeg: isRotatable ? rotationDeg : 0,
    });
  }
  return points.map((point) => [point]);
}

/** Returns the features that are within the frame, from the bottom up. */
export function* drawFeatures(
  canvas: PdfCanvas,
  area: PrintArea,
  features: FeatureFields[],
): Task<DrawnFeature[]> {
  const getStyle = createStyleLookup();
  const entries = features
    .map((feature) => ({ feature, style: getStyle(feature) }))
    .sort((a, b) => a.style.order - b.style.order);
  const drawnFeatures = yield* mapItems(entries, ({ feature, style }) => ({
    feature,
    style,
    paths: drawFeature(canvas, area, feature, style),
  }));
  return drawnFeatures.filter(({ paths }) => paths.length > 0);
}
