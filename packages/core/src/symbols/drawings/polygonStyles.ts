import type { PolygonSymbolCode } from '../definitions/polygonDefinitions';
import { buildCirclePath, mirrorPath, translatePath } from './paths';
import { fillPath, strokePath, type Drawing, type Shape } from './shapes';
import { FIRE_RED, GRAY, RED, ROUTE_GREEN, YELLOW } from './symbolColors';

export interface PolygonStyle {
  outlineColor: string;
  fill?: { color: string; opacity: number };
  /** A seamless tile, in points. */
  hatch?: Drawing;
}

export const POLYGON_OUTLINE_WIDTH_PT = 2;

const BURN_ORANGE = '#F0A000';
const DARK_GRAY = '#5A5A5A';
const DIAGONALS = 'M-12 4L4 -12M-8 8L8 -8M-4 12L12 -4';

function buildHatch(...shapes: Shape[]): Drawing {
  return { width: 8, height: 8, shapes };
}

export const POLYGON_STYLES: Record<PolygonSymbolCode, PolygonStyle> = {
  'wildfire-daily-fire-perimeter': { outlineColor: FIRE_RED, fill: { color: RED, opacity: 0.15 } },
  'prescribed-fire': { outlineColor: BURN_ORANGE, fill: { color: BURN_ORANGE, opacity: 0.35 } },
  'other-polygon': { outlineColor: GRAY },
  'hazard-area': {
    outlineColor: GRAY,
    hatch: buildHatch(
      strokePath(translatePath(DIAGONALS, 4, 0), YELLOW, 1.4),
      strokePath(DIAGONALS, FIRE_RED, 0.8),
    ),
  },
  'ir-heat-perimeter': { outlineColor: FIRE_RED },
  'ir-intense-heat': {
    outlineColor: FIRE_RED,
    hatch: buildHatch(strokePath(DIAGONALS, FIRE_RED, 0.8)),
  },
  'ir-scattered-heat': {
    outlineColor: FIRE_RED,
    hatch: buildHatch(fillPath(buildCirclePath(1.1), FIRE_RED)),
  },
  'area-covered-by-ir-flight': {
    outlineColor: ROUTE_GREEN,
    hatch: buildHatch(strokePath('M-4 0L4 0', ROUTE_GREEN, 0.8)),
  },
  'cloud-cover': {
    outlineColor: DARK_GRAY,
    hatch: buildHatch(strokePath(mirrorPath(DIAGONALS), DARK_GRAY, 0.7)),
  },
};
