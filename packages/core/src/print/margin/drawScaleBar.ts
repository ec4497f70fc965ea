import { BLACK, WHITE } from '../../symbols/drawings/symbolColors';
import { formatNumber, getDistanceQuantity, type UnitSystem } from '../../units/quantities';
import { getScaleBarDistanceM } from '../../units/scaleBar';
import type { PdfCanvas } from '../canvas/PdfCanvas';
import { formatRectangle } from '../map/pagePaths';
import { PAPERS, type Rectangle } from '../pageSetup';
import { formatScale } from '../printArea';
import type { PrintJob } from '../printJob';

const BAR_HEIGHT_PT = 3.5;
const BAR_SPACING_PT = 19;
/** To the right of the longest bar. */
const UNIT_WIDTH_PT = 14;
const LABEL_SIZE_PT = 7;
const MIN_LABEL_SPACING_PT = 18;

function drawBar(
  canvas: PdfCanvas,
  { x, y, width, height }: Rectangle,
  metersPerPoint: number,
  unitSystem: UnitSystem,
): void {
  const distanceM = getScaleBarDistanceM((width - UNIT_WIDTH_PT) * metersPerPoint, unitSystem);
  const { value, unit } = getDistanceQuantity(distanceM, unitSystem);
  // The distance is 1, 2 or 5 times a power of ten, and each segment is then a round one too.
  const segmentCount = value.includes('5') ? 5 : 4;
  const segmentValue = Number(value.replaceAll(',', '')) / segmentCount;
  const segmentPt = distanceM / metersPerPoint / segmentCount;

  for (let index = 0; index < segmentCount; index++) {
    const path = formatRectangle({ x: x + index * segmentPt, y, width: segmentPt, height });
    canvas.drawShapes({
      path,
      fill: index % 2 === 0 ? BLACK : WHITE,
      stroke: BLACK,
      strokeWidth: 0.5,
    });
  }
  const labeledIndexes =
    segmentPt < MIN_LABEL_SPACING_PT ? [0, 2, segmentCount] : Array(segmentCount + 1).keys();
  for (const index of labeledIndexes) {
    canvas.drawText(formatNumber(index * segmentValue, 2), [x + index * segmentPt, y - 2.5], {
      sizePt: LABEL_SIZE_PT,
      align: 'center',
    });
  }
  canvas.drawText(unit, [x + segmentCount * segmentPt + 3, y + height], { sizePt: LABEL_SIZE_PT });
}

/** The ratio and two bars, the first in the user's units. */
export function drawScaleBar(
  canvas: PdfCanvas,
  box: Rectangle,
  { scale, paperId, unitSystem }: PrintJob,
  metersPerPoint: number,
): void {
  const heading = `Scale ${formatScale(scale)} on ${PAPERS[paperId].name}`;
  canvas.drawText(heading, [box.x, box.y + 12], { sizePt: 9.5, isBold: true });

  const unitSystems: UnitSystem[] = unitSystem === 'us' ? ['us', 'metric'] : ['metric', 'us'];
  unitSystems.forEach((system, barIndex) => {
    const y = box.y + 27 + barIndex * BAR_SPACING_PT;
    drawBar(canvas, { ...box, y, height: BAR_HEIGHT_PT }, metersPerPoint, system);
  });
}
