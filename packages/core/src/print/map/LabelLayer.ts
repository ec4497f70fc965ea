import type { Point } from '../../pdf/affine';
import type { PdfCanvas, TextStyle } from '../canvas/PdfCanvas';
import { measureWidthPt, wrapText } from '../canvas/Typeface';
import type { Rectangle } from '../pageSetup';
import { CollisionGrid, OCCUPANCY, type CenteredBox } from './CollisionGrid';
import { movePlacement, type LabelSize, type Placement } from './labelPlacements';
import { MeasuredLine } from './MeasuredLine';

const MAX_ROW_WIDTH_PT = 110;
const ROW_HEIGHT_EM = 1.1;
/** How far the baseline is below the middle of a row. */
const BASELINE_EM = 0.3;
const PADDING_PT = 1.5;

export interface Label {
  text: string;
  style: TextStyle;
  /** In order of preference. */
  listPlacements: (size: LabelSize) => Placement[];
  /** A label that is not optional crosses a line when it fits nowhere else. */
  isOptional?: boolean;
  /** The distance that later labels keep from this one. */
  marginPt?: number;
}

/** A rotated label is approximated by a row of squares. */
function listBoxes(placement: Placement, { widthPt, heightPt }: LabelSize): CenteredBox[] {
  if (placement.rotationDeg === 0) return [{ center: placement.center, widthPt, heightPt }];
  const count = Math.ceil(widthPt / heightPt);
  return Array.from({ length: count }, (_, index) => ({
    center: movePlacement(placement, widthPt * ((index + 0.5) / count - 0.5), 0).center,
    widthPt: heightPt,
    heightPt,
  }));
}

/** Places labels within the frame so that none covers a point symbol or another label. */
export class LabelLayer {
  private readonly grid: CollisionGrid;

  constructor(
    private readonly canvas: Pick<PdfCanvas, 'drawText'>,
    frame: Rectangle,
  ) {
    this.grid = new CollisionGrid(frame);
  }

  /** Call it before `reserveSymbol` and `drawLabel`. */
  reserveLine(path: Point[], widthPt: number): void {
    const line = new MeasuredLine(path);
    for (const distancePt of line.listDistancesPt(0, widthPt)) {
      this.grid.reserveBox(
        { center: line.getPoint(distancePt), widthPt, heightPt: widthPt },
        OCCUPANCY.line,
      );
    }
  }

  reserveSymbol(center: Point, sizePt: number): void {
    this.grid.reserveBox({ center, widthPt: sizePt, heightPt: sizePt }, OCCUPANCY.blocked);
  }

  /** Returns false when there is no room. */
  drawLabel({ text, style, listPlacements, isOptional = false, marginPt = 0 }: Label): boolean {
    const rows = wrapText(text, style, MAX_ROW_WIDTH_PT);
    const rowHeightPt = ROW_HEIGHT_EM * style.sizePt;
    const size = {
      widthPt: Math.max(...rows.map((row) => measureWidthPt(row, style))) + 2 * PADDING_PT,
      heightPt: rows.length * rowHeightPt + PADDING_PT,
    };
    const placement = this.choosePlacement(listPlacements(size), size, isOptional);
    if (!placement) return false;

    const reservedSize = {
      widthPt: size.widthPt + 2 * marginPt,
      heightPt: size.heightPt + 2 * marginPt,
    };
    for (const box of listBoxes(placement, reservedSize))
      this.grid.reserveBox(box, OCCUPANCY.blocked);
    rows.forEach((row, index) => {
      const baselinePt = (index - (rows.length - 1) / 2) * rowHeightPt + BASELINE_EM * style.sizePt;
      const { center, rotationDeg } = movePlacement(placement, 0, baselinePt);
      this.canvas.drawText(row, center, { ...style, align: 'center', hasHalo: true, rotationDeg });
    });
    return true;
  }

  private choosePlacement(
    placements: Placement[],
    size: LabelSize,
    isOptional: boolean,
  ): Placement | undefined {
    let placementAcrossLine: Placement | undefined;
    for (const placement of placements) {
      const occupancy = this.getOccupancy(listBoxes(placement, size));
      if (occupancy === OCCUPANCY.free) return placement;
      if (occupancy === OCCUPANCY.line && !isOptional) placementAcrossLine ??= placement;
    }
    return placementAcrossLine;
  }

  private getOccupancy(boxes: CenteredBox[]): number {
    let occupancy = OCCUPANCY.free;
    for (const box of boxes) {
      occupancy = Math.max(occupancy, this.grid.getOccupancy(box));
      if (occupancy === OCCUPANCY.blocked) break;
    }
    return occupancy;
  }
}
