import { getFeatureCategory } from '../../model/featureCategory';
import type { Point } from '../../pdf/affine';
import { getBoxCorners } from '../../pdf/pageGeometry';
import { GRAY } from '../../symbols/drawings/symbolColors';
import { buildSymbolPreview } from '../../symbols/drawings/symbolPreview';
import { findFeatureSymbol } from '../../symbols/symbolCatalog';
import type { PdfCanvas } from '../canvas/PdfCanvas';
import { drawLine, drawPolygon, type DrawnFeature } from '../map/drawFeatures';
import { formatRectangle, getEdges } from '../map/pagePaths';
import type { Rectangle } from '../pageSetup';
import type { PrintLayer } from '../printJob';

const HEADING_HEIGHT_PT = 12;
const ROW_HEIGHT_PT = 16;
const MIN_COLUMN_WIDTH_PT = 122;
const SAMPLE_WIDTH_PT = 30;
const SAMPLE_HEIGHT_PT = 13;
const SAMPLE_GAP_PT = 5;
/** A line's or polygon's sample is smaller than on the map, to show more of its pattern. */
const PATTERN_SCALE = 0.58;

interface LegendEntry {
  label: string;
  drawSample: (canvas: PdfCanvas, box: Rectangle) => void;
}

function drawFeatureSample(
  canvas: PdfCanvas,
  box: Rectangle,
  { feature, style }: DrawnFeature,
): void {
  const center: Point = [box.x + box.width / 2, box.y + box.height / 2];
  const symbol = findFeatureSymbol(feature);
  if (symbol) {
    const drawing = buildSymbolPreview(
      symbol,
      Math.ceil(SAMPLE_WIDTH_PT / PATTERN_SCALE),
      SAMPLE_HEIGHT_PT / PATTERN_SCALE,
    );
    canvas.drawSymbol(drawing, center, { scale: box.height / drawing.height });
  } else if (style.kind === 'point') {
    canvas.drawSymbol(style.drawing, center, { scale: box.height / SAMPLE_HEIGHT_PT });
  } else if (style.kind === 'line') {
    drawLine(
      canvas,
      box,
      [
        [box.x, center[1]],
        [box.x + box.width, center[1]],
      ],
      style,
    );
  } else {
    const corners = getBoxCorners(getEdges(box));
    drawPolygon(canvas, box, [[...corners, ...corners.slice(0, 1)]], style);
  }
}

/** One entry for each symbol that was drawn, topmost first, and then the colors of the overlays. */
export function listLegendEntries(
  drawnFeatures: DrawnFeature[],
  layers: PrintLayer[],
): LegendEntry[] {
  const samplesByCode = new Map(
    drawnFeatures.map((drawn) => [getFeatureCategory(drawn.feature).code, drawn]),
  );
  return [
    ...[...samplesByCode.values()].reverse().map((drawn): LegendEntry => ({
      label: getFeatureCategory(drawn.feature).name,
      drawSample: (canvas, box) => drawFeatureSample(canvas, box, drawn),
    })),
    ...layers
      .flatMap(({ legend = [] }) => legend)
      .map(({ label, color }): LegendEntry => ({
        label,
        drawSample: (canvas, box) =>
          canvas.drawShapes({
            path: formatRectangle(box),
            fill: color,
            stroke: GRAY,
            strokeWidth: 0.3,
          }),
      })),
  ];
}

/** Fills `box` column by column. Entries shrink until all of them fit. */
export function drawLegend(canvas: PdfCanvas, box: Rectangle, entries: LegendEntry[]): void {
  if (entries.length === 0) return;
  canvas.drawText('LEGEND', [box.x, box.y + 6], { sizePt: 7.5, isBold: true });

  const countRows = (scale: number): number =>
    Math.floor((box.height - HEADING_HEIGHT_PT) / (ROW_HEIGHT_PT * scale));
  const countColumns = (scale: number): number =>
    Math.floor(box.width / (MIN_COLUMN_WIDTH_PT * scale));
  let scale = 1;
  while (countRows(scale) * countColumns(scale) < entries.length) scale *= 0.97;
  const rowCount = countRows(scale);
  const columnWidthPt = box.width / Math.ceil(entries.length / rowCount);
  const textOffsetPt = (SAMPLE_WIDTH_PT + SAMPLE_GAP_PT) * scale;

  entries.forEach(({ label, drawSample }, index) => {
    const x = box.x + Math.floor(index / rowCount) * columnWidthPt;
    const y = box.y + HEADING_HEIGHT_PT + (index % rowCount) * ROW_HEIGHT_PT * scale;
    drawSample(canvas, { x, y, width: SAMPLE_WIDTH_PT * scale, height: SAMPLE_HEIGHT_PT * scale });
    canvas.drawText(label, [x + textOffsetPt, y + 9 * scale], {
      sizePt: 7.5 * scale,
      maxWidthPt: columnWidthPt - textOffsetPt - SAMPLE_GAP_PT * scale,
    });
  });
}
