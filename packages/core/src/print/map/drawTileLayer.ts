import type { PDFRef } from '@cantoo/pdf-lib';
import { intersectBounds } from '../../geo/rectangles';
import { formatTilePath, type Tile } from '../../tiles/tileCoordinates';
import { getTileZoom, isTileSetVisible } from '../../tiles/tileLayers';
import { countTiles, getTileRange } from '../../tiles/tileRanges';
import { runSubtask, runTask, type Task, type TaskOptions } from '../../time/task';
import { embedImage } from '../canvas/embedImage';
import type { PdfCanvas } from '../canvas/PdfCanvas';
import type { Rectangle } from '../pageSetup';
import type { PrintArea } from '../printArea';
import type { PrintLayer } from '../printJob';
import { getStepOptions } from '../stepOptions';
import { drawContours } from './drawContours';
import type { Label } from './LabelLayer';
import { loadTiles, type LoadedTile } from './loadTiles';
import { formatRectangle } from './pagePaths';

/** About 130 dpi. More would make the text in a base map's tiles too small to read. */
const SCREEN_POINTS_PER_PAPER_POINT = 1.8;

export interface DrawnLayer {
  labels: Label[];
  /** For the user, when some or all of the layer is missing. */
  warning: string | null;
}

function getTileRectangle({ z, x, y }: Tile, area: PrintArea): Rectangle {
  const [left, top] = area.toPagePoint({ x: x / 2 ** z, y: y / 2 ** z });
  const sizePt = area.worldSizePt / 2 ** z;
  return { x: left, y: top, width: sizePt, height: sizePt };
}

async function drawRasterTiles(
  canvas: PdfCanvas,
  area: PrintArea,
  tiles: LoadedTile[],
  options: TaskOptions,
): Promise<void> {
  const imageRefsByPath = new Map<string, PDFRef>();
  for (const [index, { tile, source }] of tiles.entries()) {
    await new Promise<void>((resolve) => options.clock.setTimer(resolve, 0));
    const path = formatTilePath(source.tile);
    const imageRef =
      imageRefsByPath.get(path) ??
      (await embedImage(canvas.pdf, source.bytes, getStepOptions(options, index, tiles.length)));
    imageRefsByPath.set(path, imageRef);

    // Viewers leave a hairline along a clip, so an image that fits its tile is not clipped to it.
    const isAncestor = source.tile.z < tile.z;
    canvas.beginGroup(
      isAncestor ? { clipPath: formatRectangle(getTileRectangle(tile, area)) } : {},
    );
    canvas.drawImage(imageRef, getTileRectangle(source.tile, area));
    canvas.endGroup();
  }
}

function* drawVectorTiles(canvas: PdfCanvas, area: PrintArea, tiles: LoadedTile[]): Task<Label[]> {
  const labelsByPath = new Map<string, Label[]>();
  for (const [index, { tile, source }] of tiles.entries()) {
    canvas.beginGroup({ clipPath: formatRectangle(getTileRectangle(tile, area)) });
    const task = drawContours(canvas, area, source);
    const labels = yield* runSubtask(task, index / tiles.length, (index + 1) / tiles.length);
    labelsByPath.set(formatTilePath(source.tile), labels);
    canvas.endGroup();
  }
  return [...labelsByPath.values()].flat();
}

export async function drawTileLayer(
  canvas: PdfCanvas,
  area: PrintArea,
  layer: PrintLayer,
  options: TaskOptions,
): Promise<DrawnLayer> {
  const { name, tileSet, opacity } = layer;
  const mapZoom = Math.log2((area.worldSizePt * SCREEN_POINTS_PER_PAPER_POINT) / 512);
  if (!layer.bounds && !isTileSetVisible(tileSet, mapZoom)) {
    return { labels: [], warning: `${name} isn’t shown at this scale.` };
  }

  const bounds = (layer.bounds && intersectBounds(area.bounds, layer.bounds)) ?? area.bounds;
  const range = getTileRange(bounds, getTileZoom(tileSet, mapZoom));
  const tiles = await loadTiles(layer, range, getStepOptions(options, 0, 2));

  const drawOptions = getStepOptions(options, 1, 2);
  let labels: Label[] = [];
  canvas.beginGroup({ clipPath: formatRectangle(area.frame), opacity });
  if (tileSet.type === 'raster') await drawRasterTiles(canvas, area, tiles, drawOptions);
  else labels = await runTask(drawVectorTiles(canvas, area, tiles), drawOptions);
  canvas.endGroup();

  const gap = tiles.length === 0 ? 'this map' : 'part of this map';
  return {
    labels,
    warning: tiles.length < countTiles(range) ? `${name} is missing from ${gap}.` : null,
  };
}
