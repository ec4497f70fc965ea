import type { Point } from '../../pdf/affine';
import type { PdfCanvas, TextStyle } from '../canvas/PdfCanvas';
import type { Rectangle } from '../pageSetup';
import { getLineLengthPt, sampleLine } from './pagePaths';

const CELL_SIZE_PT = 2;
const BLOCKED_CELL = 1;
/** A label crosses a line only when it fits nowhere else. */
const LINE_CELL = 2;
const LABEL_STYLE: TextStyle = { sizePt: 7.5, isBold: true, align: 'center', hasHalo: true };
const LINE_WIDTH_PT = 6;
const LINE_CLEARANCE_PT = 7;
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

  reserveSymbol(center: Point, sizePt: number): void {
    for (const cells of this.listCellRows(center, sizePt, sizePt).rows) cells.fill(BLOCKED_CELL);
  }

  /** Call it before `reserveSymbol`, whose cells it would overwrite. */
  reserveLine(line: Point[]): void {
    for (const { point } of sampleLine(line, 0, LINE_WIDTH_PT)) {
      for (const cells of this.listCellRows(point, LINE_WIDTH_PT, LINE_WIDTH_PT).rows)
        cells.fill(LINE_CELL);
    }
  }

  /** Draws `text` once, `clearancePt` from one of `points`. Returns false when there is no room. */
  labelPoints(text: string, points: Point[], clearancePt: number): boolean {
    const widthPt = this.canvas.typeface.measureWidthPt(text, LABEL_STYLE) + CELL_SIZE_PT;
    const heightPt = LABEL_STYLE.sizePt + 1;
    const gapPt = clearancePt + 0.1;
    const candidates = points
      .flatMap(([x, y]) =>
        DIRECTIONS.map(([signX, signY]): Point => [
          x + signX * (gapPt + widthPt / 2),
          y + signY * (gapPt + heightPt / 2),
        ]),
      )
      .map((center) => ({ center, ...this.listCellRows(center, widthPt, heightPt) }))
      .filter(
        ({ rows, isInFrame }) => isInFrame && !rows.some((cells) => cells.includes(BLOCKED_CELL)),
      );
    const best =
      candidates.find(({ rows }) => !rows.some((cells) => cells.includes(LINE_CELL))) ??
      candidates[0];
    if (!best) return false;

    for (const cells of best.rows) cells.fill(BLOCKED_CELL);
    this.canvas.drawText(
      text,
      [best.center[0], best.center[1] + LABEL_STYLE.sizePt / 3],
      LABEL_STYLE,
    );
    return true;
  }

  /** Draws `text` once, beside the longest of `lines`. Returns false when there is no room. */
  labelLines(text: string, lines: Point[][]): boolean {
    const [longest] = lines
      .map((line) => ({ line, lengthPt: getLineLengthPt(line) }))
      .sort((a, b) => b.lengthPt - a.lengthPt);
    if (!longest) return false;
    const samples = LINE_FRACTIONS.flatMap((fraction) =>
      sampleLine(longest.line, fraction * longest.lengthPt),
    );
    return this.labelPoints(
      text,
      samples.map(({ point }) => point),
      LINE_CLEARANCE_PT,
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
