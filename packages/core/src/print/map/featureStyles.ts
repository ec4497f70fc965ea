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
import { getGroupPriority } from '../../symbols/symbolGroups';

const WAYPOINT_SIZE_PT = 10;
const FULL_SIZE_MAP_SCALE = 24_000;
const MIN_SYMBOL_SCALE = 0.6;

export type ScaledLineStyle = LineStyle & { scale: number };

interface PointStyle {
  drawing: Drawing;
  sizePt: number;
  isRotatable?: boolean;
}

/** Features are drawn in ascending `order`. */
export type FeatureStyle = { order: number } & (
  | ({ kind: 'point' } & PointStyle)
  | ({ kind: 'line' } & ScaledLineStyle)
  | ({ kind: 'polygon' } & PolygonStyle)
);

const ORDERS = { polygon: 0, line: 1, point: 2 };

/** Symbols shrink on an overview map, where at full size they would bury the fire. */
function getSymbolScale(mapScale: number): number {
  return Math.max(MIN_SYMBOL_SCALE, Math.min(1, Math.cbrt(FULL_SIZE_MAP_SCALE / mapScale)));
}

function getSymbolStyle(symbol: IncidentSymbol, scale: number): FeatureStyle {
  const { kind, code, isRotatable } = symbol;
  if (kind === 'line') return { kind, order: ORDERS.line, scale, ...LINE_STYLES[code] };
  if (kind === 'polygon') return { kind, order: ORDERS.polygon, ...POLYGON_STYLES[code] };
  return {
    kind,
    order: ORDERS.point + getGroupPriority(symbol.group),
    drawing: getPointDrawing(code),
    sizePt: getPointSizePt(code) * scale,
    isRotatable,
  };
}

function getPlainStyle(kind: SymbolKind, color: string, scale: number): FeatureStyle {
  const order = ORDERS[kind];
  if (kind === 'line') return { kind, order, scale, strokes: [{ color, widthPt: 2 }] };
  if (kind === 'polygon')
    return { kind, order, outlineColor: color, fill: { color, opacity: 0.2 } };
  const shapes = addHalo(fillPath(buildCirclePath(3.8), color), 1);
  return {
    kind,
    order,
    drawing: { width: WAYPOINT_SIZE_PT, height: WAYPOINT_SIZE_PT, shapes },
    sizePt: WAYPOINT_SIZE_PT * scale,
  };
}

/** Features that look alike get the same style object, so that the PDF holds its drawing once. */
export function createStyleLookup(mapScale: number): (feature: FeatureFields) => FeatureStyle {
  const scale = getSymbolScale(mapScale);
  const stylesByKey = new Map<string, FeatureStyle>();
  return (feature) => {
    const symbol = findFeatureSymbol(feature);
    const kind = getSymbolKind(feature.geometry);
    const key = symbol?.code ?? kind + feature.color;
    const style =
      stylesByKey.get(key) ??
      (symbol ? getSymbolStyle(symbol, scale) : getPlainStyle(kind, feature.color, scale));
    stylesByKey.set(key, style);
    return style;
  };
}
