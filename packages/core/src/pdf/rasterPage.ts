import { getBoundsCenter } from '../geo/bounds';
import { projectPosition } from '../geo/mercator';
import { normalizeSignedDeg } from '../geo/sphere';
import type { Position } from '../model/geometry';
import { countTiles, getTileRange, type TileRange } from '../tiles/tileRanges';
import { getOutlineBox } from './pageGeometry';
import type { PagePoint, PdfMapPage } from './pdfMap';
import { MAX_CANVAS_SIZE_PX } from './rasterRequest';
import { getVisibleOutline } from './visibleFrame';

export const PDF_TILE_SIZE_PX = 512;
/** Two pixels a point. The map then requests tiles of one zoom level above its own. */
export const PDF_TILE_SIZE_PT = PDF_TILE_SIZE_PX / 2;

const BLOCK_SIZE_TILES = MAX_CANVAS_SIZE_PX / PDF_TILE_SIZE_PX;
const TARGET_PIXELS_PER_POINT = 300 / 72;
/** The map has no mipmaps for an overview, so tiles take its place down to a frame of this size. */
const MIN_TILED_SIZE_PX = 256;
const MAX_TILE_ZOOM = 20;
const MAX_TILES_PER_ZOOM = 2500;
/** The map holds all the overviews of a file in memory, so a map book gets smaller ones. */
const MAX_OVERVIEW_PIXELS_PER_FILE = 2 * MAX_CANVAS_SIZE_PX ** 2;

type LonLat = [lon: number, lat: number];

/** A page that is rasterized in steps: first its overview, then each of `listTileBlocks`. */
export interface RasterPage extends PdfMapPage {
  overview: {
    widthPx: number;
    heightPx: number;
    /** Clockwise from the image's top left corner. */
    corners: [LonLat, LonLat, LonLat, LonLat];
    /** The lowest zoom whose tiles are as sharp as the image. It defaults to `minZoom`. */
    zoom?: number;
  };
  minZoom: number;
  maxZoom: number;
  completedStepCount: number;
}

/** `pageCount` is the number of georeferenced pages in the file. */
export function planRasterPage(
  page: PdfMapPage,
  toPosition: (point: PagePoint) => Position,
  pageCount: number,
): RasterPage {
  const outline = getVisibleOutline(page);
  const [left, bottom, right, top] = getOutlineBox(outline);
  const [centerLon] = getBoundsCenter(page.bounds);
  const getCorner = (x: number, y: number): LonLat => {
    const [lon, lat] = toPosition([x, y]);
    // A corner beyond the 180th meridian must stay on the same copy of the world as the others.
    return [centerLon + normalizeSignedDeg(lon - centerLon), lat];
  };
  const start = projectPosition(getCorner(left, top));
  const end = projectPosition(getCorner(right, bottom));
  const worldSizePt =
    Math.hypot(right - left, top - bottom) / Math.hypot(end.x - start.x, end.y - start.y);
  const getZoom = (pixelsPerPoint: number): number =>
    Math.max(1, Math.log2((worldSizePt * pixelsPerPoint) / PDF_TILE_SIZE_PX));

  let maxZoom = Math.min(MAX_TILE_ZOOM, Math.round(getZoom(TARGET_PIXELS_PER_POINT)));
  while (countTiles(getTileRange(page.bounds, maxZoom)) > MAX_TILES_PER_ZOOM) maxZoom -= 1;

  const overviewSizePx = Math.min(
    MAX_CANVAS_SIZE_PX,
    Math.sqrt(MAX_OVERVIEW_PIXELS_PER_FILE / pageCount),
  );
  const sizePt = Math.max(right - left, top - bottom);
  const overviewScale = overviewSizePx / sizePt;
  const getZoomForSize = (sizePx: number): number =>
    Math.min(maxZoom, Math.ceil(getZoom(sizePx / sizePt)));
  return {
    ...page,
    outline,
    overview: {
      widthPx: Math.round((right - left) * overviewScale),
      heightPx: Math.round((top - bottom) * overviewScale),
      corners: [
        getCorner(left, top),
        getCorner(right, top),
        getCorner(right, bottom),
        getCorner(left, bottom),
      ],
      zoom: getZoomForSize(overviewSizePx),
    },
    minZoom: getZoomForSize(Math.min(overviewSizePx, MIN_TILED_SIZE_PX)),
    maxZoom,
    completedStepCount: 0,
  };
}

/** Groups the page's tiles, from the lowest zoom up, into blocks that each fit one canvas. */
export function listTileBlocks({ bounds, minZoom, maxZoom }: RasterPage): TileRange[] {
  const blocks: TileRange[] = [];
  for (let z = minZoom; z <= maxZoom; z++) {
    const range = getTileRange(bounds, z);
    for (let minY = range.minY; minY <= range.maxY; minY += BLOCK_SIZE_TILES) {
      for (let minX = range.minX; minX <= range.maxX; minX += BLOCK_SIZE_TILES) {
        const maxX = Math.min(range.maxX, minX + BLOCK_SIZE_TILES - 1);
        const maxY = Math.min(range.maxY, minY + BLOCK_SIZE_TILES - 1);
        blocks.push({ z, minX, minY, maxX, maxY });
      }
    }
  }
  return blocks;
}

export function countRasterSteps(page: RasterPage): number {
  return 1 + listTileBlocks(page).length;
}

/** The highest zoom of which every tile is stored; null until that is as sharp as the overview. */
export function getCompletedZoom(page: RasterPage): number | null {
  const nextBlock = listTileBlocks(page)[Math.max(0, page.completedStepCount - 1)];
  if (!nextBlock) return page.maxZoom;
  return nextBlock.z > (page.overview.zoom ?? page.minZoom) ? nextBlock.z - 1 : null;
}
