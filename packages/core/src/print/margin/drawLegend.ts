import { strokePath } from '../../symbols/drawings/shapes';
import { BLACK } from '../../symbols/drawings/symbolColors';
import type { PdfCanvas } from '../canvas/PdfCanvas';
import { measureWidthPt } from '../canvas/Typeface';
import { formatRectangle } from '../map/pagePaths';
import type { Rectangle } from '../pageSetup';
import { SAMPLE_HEIGHT_PT, SAMPLE_WIDTH_PT, type LegendEntry } from './legendEntries';

const HEADING_HEIGHT_PT = 15;
const ROW_HEIGHT_PT = 16;
const TEXT_SIZE_PT = 8.5;
const GAP_PT = 5;

/** Fills `box` column by column. Entries shrink until all of them fit. */
export function drawLegend(canvas: PdfCanvas, box: Rectangle, entries: LegendEntry[]): void {
  if (entries.length === 0) return;
  canvas.drawText('Legend', [box.x, box.y + 7], { sizePt: 9.5, isBold: true });
  canvas.drawShapes(strokePath(formatRectangle({ ...box, y: box.y + 11, height: 0 }), BLACK, 0.4));

  const textOffsetPt = SAMPLE_WIDTH_PT + GAP_PT;
  const textWidthsPt = entries.map(({ label }) => measureWidthPt(label, { sizePt: TEXT_SIZE_PT }));
  const countRows = (scale: number): number =>
    Math.floor((box.height - HEADING_HEIGHT_PT) / (ROW_HEIGHT_PT * scale));

  /** The total width of the columns that hold the first `entryCount` entries. */
  function measureColumnsPt(entryCount: number, scale: number): number {
    const rowCount = countRows(scale);
    let widthPt = 0;
    for (let start = 0; start < entryCount; start += rowCount) {
      widthPt +=
        textOffsetPt + Math.max(...textWidthsPt.slice(start, start + rowCount)) + 2 * GAP_PT;
    }
    return widthPt * scale;
  }

  let scale = 1;
  while (measureColumnsPt(entries.length, scale) > box.width) scale *= 0.97;

  entries.forEach(({ label, drawSample }, index) => {
    const rowIndex = index % countRows(scale);
    const x = box.x + measureColumnsPt(index - rowIndex, scale);
    const y = box.y + HEADING_HEIGHT_PT + rowIndex * ROW_HEIGHT_PT * scale;
    drawSample(canvas, { x, y, width: SAMPLE_WIDTH_PT * scale, height: SAMPLE_HEIGHT_PT * scale });
    canvas.drawText(label, [x + textOffsetPt * scale, y + 9.2 * scale], {
      sizePt: TEXT_SIZE_PT * scale,
    });
  });
}
