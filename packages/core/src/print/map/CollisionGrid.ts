import type { Point } from '../../pdf/affine';
import type { Rectangle } from '../pageSetup';

const CELL_SIZE_PT = 2;

/** What covers a part of the frame. A label avoids a higher value before a lower one. */
export const OCCUPANCY = { free: 0, line: 1, blocked: 2 };

export interface CenteredBox {
  center: Point;
  widthPt: number;
  heightPt: number;
}

/** Records which parts of the map frame are drawn on. */
export class CollisionGrid {
  private readonly columnCount: number;
  private readonly rowCount: number;
  private readonly cells: Uint8Array;

  constructor(private readonly frame: Rectangle) {
    this.columnCount = Math.floor(frame.width / CELL_SIZE_PT);
    this.rowCount = Math.floor(frame.height / CELL_SIZE_PT);
    this.cells = new Uint8Array(this.columnCount * this.rowCount);
  }

  /** Overwrites earlier values, so lines must be reserved first. */
  reserveBox(box: CenteredBox, occupancy: number): void {
    const { left, top, right, bottom } = this.getCellRange(box);
    const start = Math.max(0, left);
    const end = Math.max(0, Math.min(this.columnCount, right));
    for (let row = Math.max(0, top); row < bottom; row++) {
      this.cells.fill(occupancy, row * this.columnCount + start, row * this.columnCount + end);
    }
  }

  /** The highest occupancy within `box`. Everything outside the frame is blocked. */
  getOccupancy(box: CenteredBox): number {
    const { cells, columnCount, rowCount } = this;
    const { left, top, right, bottom } = this.getCellRange(box);
    if (left < 0 || top < 0 || right > columnCount || bottom > rowCount) return OCCUPANCY.blocked;

    let occupancy = OCCUPANCY.free;
    for (let row = top; row < bottom; row++) {
      const rowCells = cells.subarray(row * columnCount + left, row * columnCount + right);
      if (rowCells.includes(OCCUPANCY.blocked)) return OCCUPANCY.blocked;
      if (rowCells.includes(OCCUPANCY.line)) occupancy = OCCUPANCY.line;
    }
    return occupancy;
  }

  private getCellRange({
    center,
    widthPt,
    heightPt,
  }: CenteredBox): Record<'left' | 'top' | 'right' | 'bottom', number> {
    const x = center[0] - this.frame.x;
    const y = center[1] - this.frame.y;
    return {
      left: Math.round((x - widthPt / 2) / CELL_SIZE_PT),
      top: Math.round((y - heightPt / 2) / CELL_SIZE_PT),
      right: Math.round((x + widthPt / 2) / CELL_SIZE_PT),
      bottom: Math.round((y + heightPt / 2) / CELL_SIZE_PT),
    };
  }
}
