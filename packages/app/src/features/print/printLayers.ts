import type { FileStore } from '@wildland/core/files/FileStore';
import { PRIVATE_LAND_CLASS, PUBLIC_LAND_CLASSES } from '@wildland/core/overlays/landOwnership';
import { getTilePathTemplate, type ImportedPdf } from '@wildland/core/pdf/importedPdf';
import { getCompletedZoom, PDF_TILE_SIZE_PT } from '@wildland/core/pdf/rasterPage';
import type { PrintLayer } from '@wildland/core/print/printJob';
import { SLOPE_CLASSES } from '@wildland/core/terrain/slopeClasses';
import { fillTileTemplate } from '@wildland/core/tiles/tileCoordinates';
import { TILE_LAYERS, type TileLayerId } from '@wildland/core/tiles/tileLayers';
import type { Runtime } from '../../runtime/runtime';
import { getTileRepository, loadTile } from '../offline/offlineRuntime';

const LEGENDS: Partial<Record<TileLayerId, PrintLayer['legend']>> = {
  slope: SLOPE_CLASSES.map(({ label, color }) => ({ label: `Slope: ${label}`, color })),
  'public-land': PUBLIC_LAND_CLASSES,
  'private-land': [PRIVATE_LAND_CLASS],
};

interface TileLayerOptions {
  layerId: TileLayerId;
  name: string;
  opacity: number;
  isOffline: boolean;
}

export function buildTileLayer(
  runtime: Runtime,
  { layerId, name, opacity, isOffline }: TileLayerOptions,
): PrintLayer {
  return {
    name,
    opacity,
    tileSet: TILE_LAYERS[layerId],
    legend: LEGENDS[layerId],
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
