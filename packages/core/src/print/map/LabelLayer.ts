import type { Point } from '../../pdf/affine';
import type { PdfCanvas, TextStyle } from '../canvas/PdfCanvas';
import type { Rectangle } from '../pageSetup';
import { getLineLengthPt, sampleLine } from './pagePaths';

const CELL_SIZE_PT = 2;
const LABEL_STYLE: TextStyle = { sizePt: 7.5, isBold: true, align: 'center', hasHalo: true };
const LINE_CLEARANCE_PT = 6;
const LINE_FRACTIONS = [0.5, 0.3, 0.7, 0.1, 0.9];
/** In order of preference: below, right, above, left, then the corners. */
// prettier-ignore
const DIRECTIONS: Point[] = [[0, 1], [1, 0], [0, -1], [-1, 0], [1, 1], [1, -1], [-1, 1], [-1, -1]];

/** Places labels within the frame so that none covers a point symbol or another label. */
export class LabelLayer {
  private readonly columnCount: number;
  private readonly rowCount: number;
  private readonly occupiedCells: Uint8Array;

  constructor(
    private readonly canvas: PdfCanvas,
    private readonly frame: Rectangle,
  ) {
    this.columnCount = Math.floor(frame.width / CELL_SIZE_PT);
    this.rowCount = Math.floor(frame.height / CELL_SIZE_PT);
    this.occupiedCells = new Uint8Array(this.columnCount * this.rowCount);
  }

  reserveSquare(center: Point, sizePt: number): void {
    for (const cells of this.listCellRows(center, sizePt, sizePt).rows) cells.fill(1);
  }

  /** Draws `text` at least `clearancePt` from the point. Returns false when there is no room. */
  labelPoint(text: string, [x, y]: Point, clearancePt: number): boolean {
    const widthPt = this.canvas.typeface.measureWidthPt(text, LABEL_STYLE) + CELL_SIZE_PT;
    const heightPt = LABEL_STYLE.sizePt + 1;
    const gapPt = clearancePt + 0.1;
    return DIRECTIONS.some(([signX, signY]) => {
      const center: Point = [x + signX * (gapPt + widthPt / 2), y + signY * (gapPt + heightPt / 2)];
      const { rows, isInFrame } = this.listCellRows(center, widthPt, heightPt);
      if (!isInFrame || rows.some((cells) => cells.includes(1))) return false;
      for (const cells of rows) cells.fill(1);
      this.canvas.drawText(text, [center[0], center[1] + LABEL_STYLE.sizePt / 3], LABEL_STYLE);
      return true;
    });
  }

  /** Draws `text` once, beside the longest of `lines`. Returns false when there is no room. */
  labelLines(text: string, lines: Point[][]): boolean {
    const [longest] = lines
      .map((line) => ({ line, lengthPt: getLineLengthPt(line) }))
      .sort((a, b) => b.lengthPt - a.lengthPt);
    if (!longest) return false;
    return LINE_FRACTIONS.some((fraction) =>
      sampleLine(longest.line, fraction * longest.lengthPt).some(({ point }) =>
        this.labelPoint(text, point, LINE_CLEARANCE_PT),
      ),
    );
  }

  private listCellRows(
    [x, y]: Point,
    widthPt: number,
    heightPt: number,
  ): { rows: Uint8Array[]; isInFrame: boolean } {
    const { columnCount, rowCount, frame } = this;
    const left = Math.round((x - frame.x - widthPt / 2) / CELL_SIZE_PT);
    const right = Math.round((x - frame.x + widthPt / 2) / CELL_SIZE_PT);
    const top = Math.round((y - frame.y - heightPt / 2) / CELL_SIZE_PT);
    const bottom = Math.round((y - frame.y + heightPt / 2) / CELL_SIZE_PT);

    const rows: Uint8Array[] = [];
    for (let row = Math.max(0, top); row < Math.min(rowCount, bottom); row++) {
      const offset = row * columnCount;
      rows.push(
        this.occupiedCells.subarray(
          offset + Math.max(0, left),
          offset + Math.max(0, Math.min(columnCount, right)),
        ),
      );
    }
    return { rows, isInFrame: left >= 0 && top >= 0 && right <= columnCount && bottom <= rowCount };
  }
}
