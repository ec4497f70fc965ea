import type { FileStore } from '@wildland/core/files/FileStore';
import {
  getOverviewPath,
  getTilePathTemplate,
  type ImportedPdf,
} from '@wildland/core/pdf/importedPdf';
import { getCompletedZoom, PDF_TILE_SIZE_PT, type RasterPage } from '@wildland/core/pdf/rasterPage';
import type { ThemeName } from '../../ui/themes';
import { getRasterPaint } from '../layers/nightPaint';
import { mergeScenes, type MapScene, type SceneSource } from '../map/scene/mapScene';

function buildPageScenes(
  pdf: ImportedPdf,
  page: RasterPage,
  fileStore: FileStore,
  themeName: ThemeName,
): MapScene[] {
  const { pageIndex, minZoom, bounds } = page;

  function buildScene(
    source: SceneSource,
    zoomRange?: { minzoom?: number; maxzoom?: number },
  ): MapScene {
    const id = `pdf-${pdf.id}-${pageIndex}-${source.type}`;
    const paint = {
      ...getRasterPaint('map', themeName),
      'raster-opacity': pdf.opacity,
      'raster-fade-duration': 0,
    };
    return {
      sources: { [id]: source },
      layers: [{ id, type: 'raster', source: id, paint, ...zoomRange }],
    };
  }

  const overview: SceneSource = {
    type: 'image',
    url: fileStore.getMapUrl(getOverviewPath(pdf.id, pageIndex)),
    coordinates: page.overview.corners,
  };
  const completedZoom = getCompletedZoom(page);
  if (completedZoom === null) return page.completedStepCount > 0 ? [buildScene(overview)] : [];

  const tiles: SceneSource = {
    type: 'raster',
    tiles: [fileStore.getMapUrl(getTilePathTemplate(pdf.id, pageIndex))],
    tileSize: PDF_TILE_SIZE_PT,
    minzoom: minZoom,
    maxzoom: completedZoom,
    bounds,
  };
  // Only one of the two shows at a time, because together they would exceed the chosen opacity.
  return [
    buildScene(overview, { maxzoom: minZoom - 1 }),
    buildScene(tiles, { minzoom: minZoom - 1 }),
  ];
}

export function buildPdfScene(
  pdfs: ImportedPdf[],
  fileStore: FileStore,
  themeName: ThemeName,
): MapScene {
  return mergeScenes(
    pdfs
      .filter(({ isVisible }) => isVisible)
      .flatMap((pdf) =>
        pdf.pages.flatMap((page) => buildPageScenes(pdf, page, fileStore, themeName)),
      ),
  );
}
