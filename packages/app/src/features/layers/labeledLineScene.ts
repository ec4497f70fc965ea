import type { Position } from '@wildland/core/model/geometry';
import type { Colors } from '../../ui/themes';
import {
  buildGeoJsonSource,
  MAP_FONT_STACK,
  type MapScene,
  type SceneLayer,
} from '../map/scene/mapScene';

interface LabeledLine {
  path: Position[];
  label: string;
  widthPt: number;
}

export interface LineStyle {
  colors: Colors;
  opacity: number;
}

type SymbolLayer = Extract<SceneLayer, { type: 'symbol' }>;

/** Draws the `label` property of each feature of `source`. */
export function buildLabelLayer(
  source: string,
  { colors, opacity }: LineStyle,
  layout?: SymbolLayer['layout'],
): SymbolLayer {
  return {
    id: `${source}-labels`,
    type: 'symbol',
    source,
    layout: {
      ...layout,
      'text-field': ['get', 'label'],
      'text-font': MAP_FONT_STACK,
      'text-size': 13,
    },
    paint: {
      'text-color': colors.text,
      'text-halo-color': colors.surface,
      'text-halo-width': 2,
      'text-opacity': opacity,
    },
  };
}

/** Labeled reference lines. They are thin, gray and solid, so that none looks like a control line. */
export function buildLabeledLineScene(
  source: string,
  lines: LabeledLine[],
  style: LineStyle,
  labelLayout?: SymbolLayer['layout'],
): MapScene {
  const { colors, opacity } = style;
  const data = buildGeoJsonSource(
    lines.map(({ path, label, widthPt }) => ({
      geometry: { type: 'LineString', coordinates: path },
      properties: { label, widthPt },
    })),
  );
  return {
    sources: { [source]: data },
    layers: [
      {
        id: `${source}-halos`,
        type: 'line',
        source,
        paint: {
          'line-color': colors.surface,
          'line-opacity': 0.45 * opacity,
          'line-width': ['+', ['get', 'widthPt'], 2],
        },
      },
      {
        id: `${source}-lines`,
        type: 'line',
        source,
        paint: {
          'line-color': colors.textMuted,
          'line-opacity': opacity,
          'line-width': ['get', 'widthPt'],
        },
      },
      buildLabelLayer(source, style, {
        'symbol-placement': 'line',
        'symbol-spacing': 200,
        ...labelLayout,
      }),
    ],
  };
}
