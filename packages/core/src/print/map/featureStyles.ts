import type { FeatureFields } from '../../model/feature';
import { LINE_STYLES, type LineStyle } from '../../symbols/drawings/lineStyles';
import { buildCirclePath } from '../../symbols/drawings/paths';
import { getPointDrawing, getPointSizePt } from '../../symbols/drawings/pointDrawings';
import { POLYGON_STYLES, type PolygonStyle } from '../../symbols/drawings/polygonStyles';
import { addHalo, fillPath, type Drawing } from '../../symbols/drawings/shapes';
import {
  findFeatureSymbol,
  getSymbolKind,
  type IncidentSymbol,
  type SymbolKind,
} from '../../symbols/symbolCatalog';

const WAYPOINT_SIZE_PT = 10;

export interface PointStyle {
  drawing: Drawing;
  sizePt: number;
  isRotatable?: boolean;
}

/** Features are drawn in ascending `order`. */
export type FeatureStyle = { order: number } & (
  | ({ kind: 'point' } & PointStyle)
  | ({ kind: 'line' } & LineStyle)
  | ({ kind: 'polygon' } & PolygonStyle)
);

const ORDERS = { polygon: 0, line: 1, point: 2, safetyPoint: 3 };

function getSymbolStyle({ kind, code, group, isRotatable }: IncidentSymbol): FeatureStyle {
  if (kind === 'line') return { kind, order: ORDERS.line, ...LINE_STYLES[code] };
  if (kind === 'polygon') return { kind, order: ORDERS.polygon, ...POLYGON_STYLES[code] };
  const order = group === 'Safety zone' || group === 'Hazard' ? ORDERS.safetyPoint : ORDERS.point;
  return { kind, order, drawing: getPointDrawing(code), sizePt: getPointSizePt(code), isRotatable };
}

function getPlainStyle(kind: SymbolKind, color: string): FeatureStyle {
  const order = ORDERS[kind];
  if (kind === 'line') return { kind, order, strokes: [{ color, widthPt: 2 }] };
  if (kind === 'polygon')
    return { kind, order, outlineColor: color, fill: { color, opacity: 0.2 } };
  const shapes = addHalo(fillPath(buildCirclePath(3.8), color), 1);
  return {
    kind,
    order,
    drawing: { width: WAYPOINT_SIZE_PT, height: WAYPOINT_SIZE_PT, shapes },
    sizePt: WAYPOINT_SIZE_PT,
  };
}

/** Features that look alike get the same style object, so that the PDF holds its drawing once. */
export function createStyleLookup(): (feature: FeatureFields) => FeatureStyle {
  const stylesByKey = new Map<string, FeatureStyle>();
  return (feature) => {
    const symbol = findFeatureSymbol(feature);
    const kind = getSymbolKind(feature.geometry);
    const key = symbol?.code ?? kind + feature.color;
    const style =
      stylesByKey.get(key) ??
      (symbol ? getSymbolStyle(symbol) : getPlainStyle(kind, feature.color));
    stylesByKey.set(key, style);
    return style;
  };
}
