import { VectorTile } from '@mapbox/vector-tile';
import Pbf from 'pbf';
import type { Point } from '../../pdf/affine';
import { strokePath } from '../../symbols/drawings/shapes';
import { CONTOUR_SOURCE_LAYER } from '../../terrain/contourIntervals';
import type { Task } from '../../time/task';
import type { PdfCanvas } from '../canvas/PdfCanvas';
import type { PrintArea } from '../printArea';
import type { Label } from './LabelLayer';
import { placeOnLine } from './labelPlacements';
import type { TileData } from './loadTiles';
import { MeasuredLine } from './MeasuredLine';
import { clipLines, convertMercatorPath, formatLines } from './pagePaths';

const CONTOUR_COLOR = '#8F6A40';
const LABEL_STYLE = { sizePt: 6.5, color: '#6B4A24' };
const MIN_LABELED_LENGTH_PT = 120;
const LABEL_MARGIN_PT = 22;

function listLabels(text: string, paths: Point[][]): Label[] {
  return paths
    .map((path) => new MeasuredLine(path))
    .filter(({ lengthPt }) => lengthPt >= MIN_LABELED_LENGTH_PT)
    .map((line) => ({
      text,
      style: LABEL_STYLE,
      listPlacements: (size) => placeOnLine(line, size),
      isOptional: true,
      marginPt: LABEL_MARGIN_PT,
    }));
}

/** Draws one tile's contours and returns the labels of its index contours. */
export function* drawContours(
  canvas: PdfCanvas,
  area: PrintArea,
  { tile, bytes }: TileData,
): Task<Label[]> {
  const layer = new VectorTile(new Pbf(bytes)).layers[CONTOUR_SOURCE_LAYER];
  if (!layer) return [];

  const labels: Label[] = [];
  const tileCount = 2 ** tile.z;
  for (let index = 0; index < layer.length; index++) {
    const contour = layer.feature(index);
    const { isIndex, label } = contour.properties;
    const paths = contour.loadGeometry().map((path) =>
      path.map(({ x, y }) => ({
        x: (tile.x + x / layer.extent) / tileCount,
        y: (tile.y + y / layer.extent) / tileCount,
      })),
    );
    const lines = clipLines(
      paths.map((path) => convertMercatorPath(path, area)),
      area.frame,
    );
    canvas.drawShapes(strokePath(formatLines(lines), CONTOUR_COLOR, isIndex ? 0.6 : 0.25));
    if (isIndex) labels.push(...listLabels(String(label), lines));
    yield index / layer.length;
  }
  return labels;
}
