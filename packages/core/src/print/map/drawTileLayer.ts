import type { PDFRef } from '@cantoo/pdf-lib';
import { intersectBounds } from '../../geo/rectangles';
import { forEachConcurrently } from '../../offline/forEachConcurrently';
import { formatTilePath, type Tile } from '../../tiles/tileCoordinates';
import { detectTileContentType } from '../../tiles/tileFormat';
import { getTileZoom, isTileSetVisible } from '../../tiles/tileLayers';
import { countTiles, getTileRange, iterateTiles } from '../../tiles/tileRanges';
import type { TaskOptions } from '../../time/task';
import { embedImage } from '../canvas/embedImage';
import type { PdfCanvas } from '../canvas/PdfCanvas';
import type { Rectangle } from '../pageSetup';
import type { PrintArea } from '../printArea';
import type { PrintLayer } from '../printJob';
import { drawContours } from './drawContours';
import { formatRectangle } from './pagePaths';

/** About 130 dpi. More would make the text in a base map's tiles too small to read. */
const SCREEN_POINTS_PER_PAPER_POINT = 1.8;
const CONCURRENCY = 8;

interface LoadedTile {
  tile: Tile;
  bytes: Uint8Array;
}

function getTileRectangle({ z, x, y }: Tile, area: PrintArea): Rectangle {
  const [left, top] = area.toPagePoint({ x: x / 2 ** z, y: y / 2 ** z });
  const sizePt = area.worldSizePt / 2 ** z;
  return { x: left, y: top, width: sizePt, height: sizePt };
}

/** `tile`, or else its nearest ancestor that is stored. */
async function findStoredTile(layer: PrintLayer, tile: Tile): Promise<LoadedTile | null> {
  const bytes = await layer.readStoredTile(tile);
  if (bytes && detectTileContentType(bytes, layer.tileSet.type)) return { tile, bytes };
  const { z, x, y } = tile;
  return z > layer.tileSet.minZoom
    ? findStoredTile(layer, { z: z - 1, x: x >> 1, y: y >> 1 })
    : null;
}

async function loadBestTile(layer: PrintLayer, tile: Tile): Promise<LoadedTile | null> {
  const storedTile = await findStoredTile(layer, tile);
  const bytes = storedTile?.tile === tile ? null : await layer.fetchTile?.(tile);
  return bytes ? { tile, bytes } : storedTile;
}

/** Returns a warning for the user when some or all of the layer is missing. */
export async function drawTileLayer(
  canvas: PdfCanvas,
  area: PrintArea,
  layer: PrintLayer,
  { clock, signal, onProgress }: TaskOptions,
): Promise<string | null> {
  const { name, tileSet, opacity } = layer;
  const bounds = intersectBounds(area.bounds, layer.bounds ?? area.bounds);
  if (!bounds) return null;
  const mapZoom = Math.log2((area.worldSizePt * SCREEN_POINTS_PER_PAPER_POINT) / 512);
  if (!layer.bounds && !isTileSetVisible(tileSet, mapZoom))
    return `${name} isn’t shown at this scale.`;

  const range = getTileRange(bounds, getTileZoom(tileSet, mapZoom));
  const imagesByPath = new Map<string, Promise<PDFRef>>();
  let drawnCount = 0;

  function embedTileOnce({ tile, bytes }: LoadedTile): Promise<PDFRef> {
    const path = formatTilePath(tile);
    const image = imagesByPath.get(path) ?? embedImage(canvas.pdf, bytes);
    imagesByPath.set(path, image);
    return image;
  }

  async function drawTile(tile: Tile): Promise<void> {
    const loadedTile = await loadBestTile(layer, tile);
    if (!loadedTile) return;
    await new Promise<void>((resolve) => clock.setTimer(resolve, 0));
    const imageRef = tileSet.type === 'raster' && (await embedTileOnce(loadedTile));

    // Viewers leave a hairline along a clip, so an image that fits its tile is not clipped to it.
    const clipBox =
      imageRef && loadedTile.tile === tile ? area.frame : getTileRectangle(tile, area);
    canvas.beginGroup({ clipPath: formatRectangle(clipBox), opacity });
    if (imageRef) canvas.drawImage(imageRef, getTileRectangle(loadedTile.tile, area));
    else drawContours(canvas, area, loadedTile.tile, loadedTile.bytes);
    canvas.endGroup();
    drawnCount += 1;
    onProgress?.(drawnCount / countTiles(range));
  }

  await forEachConcurrently(
    iterateTiles(range),
    { concurrency: CONCURRENCY, shouldStop: () => signal?.aborted === true },
    drawTile,
  );
  if (drawnCount === countTiles(range)) return null;
  return `${name} is missing from ${drawnCount === 0 ? 'this map' : 'part of this map'}.`;
}
