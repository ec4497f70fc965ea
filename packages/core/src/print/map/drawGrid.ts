import type { CoordinateFormat } from '../../coordinates/formatCoordinates';
import { expandBounds } from '../../geo/rectangles';
import { buildGrid } from '../../overlays/grid';
import type { Grid, GridLine } from '../../overlays/gridLine';
import type { Point } from '../../pdf/affine';
import { strokePath } from '../../symbols/drawings/shapes';
import type { PdfCanvas, TextStyle } from '../canvas/PdfCanvas';
import type { Rectangle } from '../pageSetup';
import type { PrintArea } from '../printArea';
import { clipLines, formatLines, getEdges, projectPath } from './pagePaths';

const MIN_SPACING_PT = 64;
/** Lines start outside the frame, so that clipping ends them exactly on its edges. */
const OVERSHOOT_PT = 4;
const GRID_COLOR = '#27415C';
const LABEL_STYLE: TextStyle = { sizePt: 6.5, align: 'center', color: GRID_COLOR };

function labelEnd(
  canvas: PdfCanvas,
  frame: Rectangle,
  { kind, label }: GridLine,
  [x, y]: Point,
): void {
  const [left, top, right, bottom] = getEdges(frame);
  if (kind === 'horizontal') {
    if (x === left) canvas.drawText(label, [x - 3, y], { ...LABEL_STYLE, rotationDeg: -90 });
    if (x === right) canvas.drawText(label, [x + 3, y], { ...LABEL_STYLE, rotationDeg: 90 });
  } else {
    if (y === top) canvas.drawText(label, [x, y - 3], LABEL_STYLE);
    if (y === bottom) canvas.drawText(label, [x, y + 8], LABEL_STYLE);
  }
}

/** Draws the lines in the frame and their labels around it. */
export function drawGrid(canvas: PdfCanvas, area: PrintArea, format: CoordinateFormat): Grid {
  const { bounds, frame, metersPerPoint } = area;
  const grid = buildGrid(
    expandBounds(bounds, OVERSHOOT_PT * metersPerPoint),
    format,
    MIN_SPACING_PT * metersPerPoint,
  );
  for (const line of grid.lines) {
    const parts = clipLines([projectPath(line.path, area)], frame);
    canvas.drawShapes(
      strokePath(formatLines(parts), GRID_COLOR, line.kind === 'zone' ? 1.2 : 0.35),
    );
    for (const point of parts.flat()) labelEnd(canvas, frame, line, point);
  }
  return grid;
}
