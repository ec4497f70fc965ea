import type { FileStore } from '@wildland/core/files/FileStore';
import type { Position } from '@wildland/core/model/geometry';
import { getPublicLandClasses, PRIVATE_LAND_CLASS } from '@wildland/core/overlays/landOwnership';
import { getTilePathTemplate, type ImportedPdf } from '@wildland/core/pdf/importedPdf';
import { getCompletedZoom, PDF_TILE_SIZE_PT } from '@wildland/core/pdf/rasterPage';
import type { PrintLayer } from '@wildland/core/print/printJob';
import { SLOPE_CLASSES } from '@wildland/core/terrain/slopeClasses';
import { fillTileTemplate } from '@wildland/core/tiles/tileCoordinates';
import { TILE_LAYERS, type TileLayerId } from '@wildland/core/tiles/tileLayers';
import type { Runtime } from '../../runtime/runtime';
import { getTileRepository, loadTile } from '../offline/offlineRuntime';

function getLegend(layerId: TileLayerId, center: Position): PrintLayer['legend'] {
  const legends: Partial<Record<TileLayerId, PrintLayer['legend']>> = {
    slope: SLOPE_CLASSES.map(({ label, color }) => ({ label: `Slope: ${label}`, color })),
    'public-land': getPublicLandClasses(center),
    'private-land': [PRIVATE_LAND_CLASS],
  };
  return legends[layerId];
}

interface TileLayerOptions {
  layerId: TileLayerId;
  name: string;
  opacity: number;
  center: Position;
  isOffline: boolean;
}

export function buildTileLayer(
  runtime: Runtime,
  { layerId, name, opacity, center, isOffline }: TileLayerOptions,
): PrintLayer {
  return {
    name,
    opacity,
    tileSet: TILE_LAYERS[layerId],
    legend: getLegend(layerId, center),
    readStoredTile: (tile) => getTileRepository(runtime).readTile(layerId, tile),
    fetchTile: isOffline ? undefined : (tile) => loadTile(runtime, layerId, tile),
  };
}

export function buildPdfLayers(
  fileStore: FileStore,
  { id, name, opacity, pages }: ImportedPdf,
): PrintLayer[] {
  return pages.map((page) => ({
    name,
    opacity,
    bounds: page.bounds,
    tileSet: {
      type: 'raster',
      minZoom: page.minZoom,
      maxZoom: getCompletedZoom(page) ?? page.minZoom,
      tileSizePt: PDF_TILE_SIZE_PT,
      attribution: name,
    },
    readStoredTile: (tile) =>
      fileStore.readFile(fillTileTemplate(getTilePathTemplate(id, page.pageIndex), tile)),
  }));
}
