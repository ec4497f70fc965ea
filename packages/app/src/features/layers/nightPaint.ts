import type { RasterLayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import { processColor } from 'react-native';
import type { ThemeName } from '../../ui/themes';

// Night red shows only the red channel, in which a pale map's contours and streams hardly differ
// from its ground. Maps are therefore drawn as negatives there: bright lines on black.

export type RasterPaint = NonNullable<RasterLayerSpecification['paint']>;

export type RasterKind = 'map' | 'imagery' | 'overlay';

const OVERLAY_MIN_BRIGHTNESS = 0.25;

const DAY_PAINT: RasterPaint = {
  'raster-saturation': 0,
  'raster-contrast': 0,
  'raster-brightness-min': 0,
  'raster-brightness-max': 1,
};

/** A minimum brightness above the maximum inverts a raster. */
const NIGHT_PAINTS: Record<RasterKind, RasterPaint> = {
  map: {
    // With any saturation left, a red fire edge would invert to black.
    'raster-saturation': -1,
    'raster-contrast': 0.15,
    'raster-brightness-min': 1,
    'raster-brightness-max': 0.08,
  },
  imagery: { ...DAY_PAINT, 'raster-saturation': -1, 'raster-brightness-max': 0.7 },
  overlay: {
    ...DAY_PAINT,
    'raster-brightness-min': 1,
    'raster-brightness-max': OVERLAY_MIN_BRIGHTNESS,
  },
};

export function getRasterPaint(kind: RasterKind, themeName: ThemeName): RasterPaint {
  return themeName === 'nightRed' ? NIGHT_PAINTS[kind] : DAY_PAINT;
}

function parseColor(color: string): Record<'red' | 'green' | 'blue' | 'alpha', number> {
  const argb = Number(processColor(color));
  return {
    red: (argb >>> 16) & 0xff,
    green: (argb >>> 8) & 0xff,
    blue: argb & 0xff,
    alpha: (argb >>> 24) / 0xff,
  };
}

/** The color in which night red shows an overlay's `color`, for its legend. */
export function getNightOverlayColor(color: string): string {
  return `rgb(${Math.round(0xff - (1 - OVERLAY_MIN_BRIGHTNESS) * parseColor(color).red)}, 0, 0)`;
}

/** Inverts each color in a paint value, which can be an expression. */
function invertColors(value: unknown): unknown {
  if (Array.isArray(value)) return value.map(invertColors);
  if (typeof value !== 'string' || !/^(#|(rgb|hsl)a?\()/.test(value)) return value;
  const { red, green, blue, alpha } = parseColor(value);
  return `rgba(${Math.round(0xff - (red + green + blue) / 3)}, 0, 0, ${alpha})`;
}

/** The negative of a vector map's layer. */
export function invertVectorPaint(paint: Record<string, unknown>): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(paint).map(([name, value]) => [name, invertColors(value)]),
  );
}
