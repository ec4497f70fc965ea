import type { PlannedSource } from '@wildland/core/offline/sourcePlan';
import { CONTOUR_SOURCE_LAYER } from '@wildland/core/terrain/contourIntervals';
import { TILE_SETS } from '@wildland/core/tiles/baseMaps';
import type { VectorStyle } from '@wildland/core/tiles/vectorStyle';
import { MAP_FONT_STACK, type MapScene, type SceneLayer } from '../map/scene/mapScene';
import { invertVectorPaint, type RasterPaint } from './nightPaint';

const CONTOUR_COLORS = {
  map: { line: '#7A4E1E', halo: '#F6F2E2' },
  imagery: { line: '#FFE2A8', halo: '#1E2418' },
  nightRed: { line: '#C81400', halo: '#140000' },
};

function buildSources(
  { id, tileSetId, stored }: PlannedSource,
  urlTemplate: string,
): MapScene['sources'] {
  const { type, minZoom, maxZoom, tileSizePt } = TILE_SETS[tileSetId];
  const tiles = {
    tiles: [urlTemplate],
    minzoom: minZoom,
    maxzoom: stored?.maxZoom ?? maxZoom,
    ...(stored?.bounds && { bounds: stored.bounds }),
  };
  return {
    [id]: type === 'vector' ? { type, ...tiles } : { type, ...tiles, tileSize: tileSizePt },
  };
}

/** Black, over the map's own background or native style and beneath its tiles. */
export function buildBackdropScene(opacity: number): MapScene {
  const paint = { 'background-color': '#000000', 'background-opacity': opacity };
  return { sources: {}, layers: [{ id: 'backdrop', type: 'background', paint }] };
}

export function buildRasterScene(
  source: PlannedSource,
  urlTemplate: string,
  paint: RasterPaint,
): MapScene {
  const { id } = source;
  return {
    sources: buildSources(source, urlTemplate),
    layers: [{ id, type: 'raster', source: id, paint }],
  };
}

export function buildVectorScene(
  source: PlannedSource,
  urlTemplate: string,
  { style, isInverted }: { style: VectorStyle; isInverted: boolean },
): MapScene {
  const layers = style.layers.map((layer) => ({
    ...layer,
    id: `${source.id}-${layer.id}`,
    source: source.id,
    layout:
      layer.type === 'symbol' ? { ...layer.layout, 'text-font': MAP_FONT_STACK } : layer.layout,
    paint: isInverted ? invertVectorPaint(layer.paint) : layer.paint,
  }));
  return {
    sources: buildSources(source, urlTemplate),
    // The backend has validated the layers against the style specification.
    layers: layers as SceneLayer[],
    images: Object.fromEntries(
      style.images.map(({ name, dataUrl, pixelRatio }) => [name, { uri: dataUrl, pixelRatio }]),
    ),
  };
}

export function buildContourScene(
  source: PlannedSource,
  urlTemplate: string,
  { opacity, palette }: { opacity: number; palette: keyof typeof CONTOUR_COLORS },
): MapScene {
  const colors = CONTOUR_COLORS[palette];
  const data = { source: source.id, 'source-layer': CONTOUR_SOURCE_LAYER };
  return {
    sources: buildSources(source, urlTemplate),
    layers: [
      {
        ...data,
        id: `${source.id}-lines`,
        type: 'line',
        layout: { 'line-join': 'round' },
        paint: {
          'line-color': colors.line,
          'line-opacity': ['case', ['get', 'isIndex'], 0.8 * opacity, 0.5 * opacity],
          'line-width': ['case', ['get', 'isIndex'], 1.2, 0.6],
        },
      },
      {
        ...data,
        id: `${source.id}-labels`,
        type: 'symbol',
        filter: ['get', 'isIndex'],
        layout: {
          'symbol-placement': 'line',
          'symbol-spacing': 160,
          'text-field': ['get', 'label'],
          'text-font': MAP_FONT_STACK,
          'text-size': 12,
          'text-padding': 12,
        },
        paint: {
          'text-color': colors.line,
          'text-halo-color': colors.halo,
          'text-halo-width': 1.5,
          'text-opacity': opacity,
        },
      },
    ],
  };
}
