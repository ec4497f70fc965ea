import type { CoordinateFormat } from '../../coordinates/formatCoordinates';
import { expandBounds } from '../../geo/rectangles';
import { buildGrid } from '../../overlays/grid';
import type { Grid, GridLine } from '../../overlays/gridLine';
import type { Point } from '../../pdf/affine';
import { addHalo, strokePath } from '../../symbols/drawings/shapes';
import type { PdfCanvas, TextStyle } from '../canvas/PdfCanvas';
import { measureWidthPt } from '../canvas/Typeface';
import type { Rectangle } from '../pageSetup';
import type { PrintArea } from '../printArea';
import { clipLines, formatLines, getEdges, projectPath } from './pagePaths';

const MIN_SPACING_PT = 64;
/** Lines start outside the frame, so that clipping ends them exactly on its edges. */
const OVERSHOOT_PT = 4;
const GRID_COLOR = '#27415C';
const GRID_OPACITY = 0.6;
const TICK_LENGTH_PT = 2.5;
const LABEL_STYLE: TextStyle = { sizePt: 7, align: 'center', color: GRID_COLOR };

/** Draws a tick and a label outside the frame if `point` is on an edge that `line` is read from. */
function labelEnd(canvas: PdfCanvas, frame: Rectangle, line: GridLine, [x, y]: Point): void {
  const [left, top, right, bottom] = getEdges(frame);
  const isHorizontal = line.kind === 'horizontal';
  const cornerDistancePt = isHorizontal
    ? Math.min(y - top, bottom - y)
    : Math.min(x - left, right - x);
  if (cornerDistancePt < measureWidthPt(line.label, LABEL_STYLE) / 2) return;

  function drawTick([signX, signY]: Point, baselinePt: number): void {
    const getPoint = (offsetPt: number): Point => [x + signX * offsetPt, y + signY * offsetPt];
    canvas.drawShapes(
      strokePath(formatLines([[0, TICK_LENGTH_PT].map(getPoint)]), GRID_COLOR, 0.6),
    );
    canvas.drawText(line.label, getPoint(baselinePt), { ...LABEL_STYLE, rotationDeg: 90 * signX });
  }

  if (isHorizontal && x === left) drawTick([-1, 0], 4);
  if (isHorizontal && x === right) drawTick([1, 0], 4);
  if (!isHorizontal && y === top) drawTick([0, -1], 4);
  if (!isHorizontal && y === bottom) drawTick([0, 1], 9);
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
    const stroke = strokePath(formatLines(parts), GRID_COLOR, line.kind === 'zone' ? 1.2 : 0.4);
    canvas.beginGroup({ opacity: GRID_OPACITY });
    canvas.drawShapes(...addHalo(stroke, 0.3));
    canvas.endGroup();
    for (const point of parts.flat()) labelEnd(canvas, frame, line, point);
  }
  return grid;
}
