import type { IncidentSymbol } from '../symbolCatalog';
import { LINE_STYLES, type LineStyle } from './lineStyles';
import { buildRectanglePath, translatePath } from './paths';
import { getPointDrawing } from './pointDrawings';
import { POLYGON_OUTLINE_WIDTH_PT, POLYGON_STYLES, type PolygonStyle } from './polygonStyles';
import { strokePath, type Drawing, type Shape } from './shapes';

/** `count` offsets that are `spacing` apart and centered on zero. */
function listOffsets(count: number, spacing: number): number[] {
  return Array.from({ length: count }, (_, index) => (index - (count - 1) / 2) * spacing);
}

function repeatShapes({ shapes }: Drawing, offsetsX: number[], offsetsY = [0]): Shape[] {
  return shapes.map((shape) => ({
    ...shape,
    path: offsetsX.flatMap((x) => offsetsY.map((y) => translatePath(shape.path, x, y))).join(''),
  }));
}

function buildLineShapes({ strokes, marker, endMarker }: LineStyle, widthPt: number): Shape[] {
  const availableLengthPt = widthPt - (endMarker?.width ?? 0);
  const spacingPt = marker?.spacingPt ?? availableLengthPt;
  const intervalCount = Math.max(1, Math.floor(availableLengthPt / spacingPt));
  const lengthPt = Math.min(availableLengthPt, intervalCount * spacingPt);
  const path = translatePath(`M${-lengthPt / 2} 0L${lengthPt / 2} 0`, -(marker?.shiftPt ?? 0), 0);
  const markerCount = endMarker ? intervalCount - 1 : intervalCount;
  return [
    ...strokes.map((stroke) => ({
      ...strokePath(path, stroke.color, stroke.widthPt),
      dashes: stroke.dashesPt,
    })),
    ...(marker && markerCount > 0
      ? repeatShapes(marker.drawing, listOffsets(markerCount, spacingPt))
      : []),
    ...(endMarker ? repeatShapes(endMarker, listOffsets(2, lengthPt)) : []),
  ];
}

function buildPolygonShapes(style: PolygonStyle, widthPt: number, heightPt: number): Shape[] {
  const { fill, hatch, outlineColor } = style;
  const path = buildRectanglePath(widthPt, heightPt);
  const shapes: Shape[] = fill ? [{ path, fill: fill.color, fillOpacity: fill.opacity }] : [];
  if (hatch) {
    const offsetsX = listOffsets(Math.ceil(widthPt / hatch.width), hatch.width);
    const offsetsY = listOffsets(Math.ceil(heightPt / hatch.height), hatch.height);
    shapes.push(...repeatShapes(hatch, offsetsX, offsetsY));
  }
  // The drawing's box clips the outer half of the outline.
  return [...shapes, strokePath(path, outlineColor, 2 * POLYGON_OUTLINE_WIDTH_PT)];
}

/** A sample for a picker or legend. The size applies to lines and polygons; points are square. */
export function buildSymbolPreview(
  symbol: IncidentSymbol,
  widthPt: number,
  heightPt: number,
): Drawing {
  if (symbol.kind === 'point') return getPointDrawing(symbol.code);
  const shapes =
    symbol.kind === 'line'
      ? buildLineShapes(LINE_STYLES[symbol.code], widthPt)
      : buildPolygonShapes(POLYGON_STYLES[symbol.code], widthPt, heightPt);
  return { width: widthPt, height: heightPt, shapes };
}
