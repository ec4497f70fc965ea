import { VectorTile } from '@mapbox/vector-tile';
import Pbf from 'pbf';
import { strokePath } from '../../symbols/drawings/shapes';
import { CONTOUR_SOURCE_LAYER } from '../../terrain/contourIntervals';
import type { Tile } from '../../tiles/tileCoordinates';
import type { PdfCanvas, TextStyle } from '../canvas/PdfCanvas';
import type { PrintArea } from '../printArea';
import {
  clipLines,
  convertMercatorPath,
  formatLines,
  getLineLengthPt,
  sampleLine,
} from './pagePaths';

const CONTOUR_COLOR = '#8F6A40';
const MIN_LABELED_LENGTH_PT = 150;
const LABEL_STYLE: TextStyle = {
  sizePt: 5.5,
  align: 'center',
  color: CONTOUR_COLOR,
  hasHalo: true,
};

export function drawContours(
  canvas: PdfCanvas,
  area: PrintArea,
  tile: Tile,
  bytes: Uint8Array,
): void {
  const layer = new VectorTile(new Pbf(bytes)).layers[CONTOUR_SOURCE_LAYER];
  if (!layer) return;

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
    if (!isIndex) continue;

    for (const line of lines) {
      const lengthPt = getLineLengthPt(line);
      const [middle] = sampleLine(line, lengthPt / 2);
      if (!middle || lengthPt < MIN_LABELED_LENGTH_PT) continue;
      const rotationDeg = Math.abs(middle.angleDeg) > 90 ? middle.angleDeg + 180 : middle.angleDeg;
      canvas.drawText(String(label), middle.point, { ...LABEL_STYLE, rotationDeg });
    }
  }
}
