import { projectPosition, unprojectPoint } from '../geo/mercator';
import { fillTileTemplate } from '../tiles/tileCoordinates';
import { iterateTiles, type TileRange } from '../tiles/tileRanges';
import { fitMatrix, type AffineMatrix } from './affine';
import { getJpegScale } from './imageMemory';
import { getOverviewPath, getTilePathTemplate } from './importedPdf';
import {
  densifyOutline,
  getBoxCorners,
  getBoxToCanvas,
  getOutlineBox,
  intersectBoxes,
} from './pageGeometry';
import { createPageProjection } from './pageProjection';
import { listTileBlocks, PDF_TILE_SIZE_PX, type RasterPage } from './rasterPage';
import type { RasterRequest } from './rasterRequest';

/** The page's projection is not Web Mercator, so each block gets a matrix of its own. */
function fitPageToBlock(page: RasterPage, { z, minX, minY, maxX, maxY }: TileRange): AffineMatrix {
  const { toPagePoint } = createPageProjection(page);
  const [west, south, east, north] = page.bounds;
  const northwest = projectPosition([west, north]);
  const southeast = projectPosition([east, south]);
  const tileCount = 2 ** z;
  const coveredBox = intersectBoxes(
    [northwest.x, northwest.y, southeast.x, southeast.y],
    [minX / tileCount, minY / tileCount, (maxX + 1) / tileCount, (maxY + 1) / tileCount],
  );
  return fitMatrix(
    densifyOutline(getBoxCorners(coveredBox), 2).map(([x, y]) => ({
      source: toPagePoint(unprojectPoint({ x, y })),
      target: [
        (x * tileCount - minX) * PDF_TILE_SIZE_PX,
        (y * tileCount - minY) * PDF_TILE_SIZE_PX,
      ],
    })),
  );
}

/** The request for the next step of an incomplete page. */
export function buildStepRequest(pdfId: string, page: RasterPage): RasterRequest {
  const { pageIndex, outline, overview, completedStepCount } = page;
  const pageFields = { pageIndex, outline, jpegScale: getJpegScale(page.jpegPixelCount) };
  const block = completedStepCount > 0 && listTileBlocks(page)[completedStepCount - 1];
  if (!block) {
    const { widthPx, heightPx } = overview;
    return {
      ...pageFields,
      pageToCanvas: getBoxToCanvas(getOutlineBox(outline), widthPx, heightPx),
      images: [{ path: getOverviewPath(pdfId, pageIndex), leftPx: 0, topPx: 0, widthPx, heightPx }],
    };
  }
  return {
    ...pageFields,
    pageToCanvas: fitPageToBlock(page, block),
    images: [...iterateTiles(block)].map((tile) => ({
      path: fillTileTemplate(getTilePathTemplate(pdfId, pageIndex), tile),
      leftPx: (tile.x - block.minX) * PDF_TILE_SIZE_PX,
      topPx: (tile.y - block.minY) * PDF_TILE_SIZE_PX,
      widthPx: PDF_TILE_SIZE_PX,
      heightPx: PDF_TILE_SIZE_PX,
    })),
  };
}
