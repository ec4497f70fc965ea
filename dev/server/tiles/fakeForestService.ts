import type { Tile } from '@wildland/core/tiles/tileCoordinates';
import type { VectorStyle } from '@wildland/core/tiles/vectorStyle';
import {
  encodeVectorTile,
  traceContours,
  VECTOR_TILE_EXTENT as EXTENT,
} from '@wildland/server/tiles/render/contourTile';
import type { ElevationGrid } from '@wildland/server/tiles/render/elevationGrid';
import { traceStreams } from '@wildland/server/tiles/render/streams';
import { IMAGE_SIZE_PX } from '@wildland/server/tiles/render/surface';

const FOREST_COLOR = '#DFEBCF';
const CONTOUR_COLOR = '#9A6B3C';

export const FAKE_FOREST_SERVICE_STYLE: VectorStyle = {
  images: [],
  layers: [
    {
      id: 'forest',
      type: 'fill',
      'source-layer': 'forest',
      layout: {},
      paint: { 'fill-color': FOREST_COLOR, 'fill-antialias': false },
    },
    {
      id: 'contours',
      type: 'line',
      'source-layer': 'contours',
      layout: {},
      paint: {
        'line-color': CONTOUR_COLOR,
        'line-opacity': 0.6,
        'line-width': ['case', ['get', 'isIndex'], 1.1, 0.5],
      },
    },
    {
      id: 'streams',
      type: 'line',
      'source-layer': 'streams',
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint: { 'line-color': '#3F8FCB', 'line-width': ['get', 'widthPt'] },
    },
    {
      id: 'contour-labels',
      type: 'symbol',
      'source-layer': 'contours',
      filter: ['get', 'isIndex'],
      layout: { 'symbol-placement': 'line', 'text-field': ['get', 'label'], 'text-size': 11 },
      paint: { 'text-color': CONTOUR_COLOR, 'text-halo-color': FOREST_COLOR, 'text-halo-width': 2 },
    },
  ],
};

/** A vector tile with the source layers that `FAKE_FOREST_SERVICE_STYLE` draws. */
export function renderFakeForestServiceTile(
  tile: Tile,
  grid: ElevationGrid,
  drainageGrid: ElevationGrid,
): Uint8Array {
  const scale = EXTENT / IMAGE_SIZE_PX;
  return encodeVectorTile({
    forest: {
      features: [
        {
          type: 3,
          tags: {},
          geometry: [
            [
              [0, 0],
              [EXTENT, 0],
              [EXTENT, EXTENT],
              [0, EXTENT],
              [0, 0],
            ],
          ],
        },
      ],
    },
    contours: { features: traceContours(tile, grid, 'us') },
    streams: {
      features: traceStreams(drainageGrid).map(({ points, widthPx }) => ({
        type: 2,
        tags: { widthPt: widthPx / 2 },
        geometry: [points.map(([x, y]) => [Math.round(x * scale), Math.round(y * scale)])],
      })),
    },
  });
}
