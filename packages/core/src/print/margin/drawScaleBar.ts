import { BLACK, WHITE } from '../../symbols/drawings/symbolColors';
import { formatQuantity, getDistanceQuantity, type UnitSystem } from '../../units/quantities';
import { getScaleBarDistanceM } from '../../units/scaleBar';
import type { PdfCanvas } from '../canvas/PdfCanvas';
import { formatRectangle } from '../map/pagePaths';
import type { Rectangle } from '../pageSetup';
import { formatScale } from '../printArea';
import type { PrintJob } from '../printJob';

const SEGMENT_COUNT = 4;
const BAR_HEIGHT_PT = 3.5;
const BAR_SPACING_PT = 19;
const LABEL_SIZE_PT = 7;

/** The ratio and two bars, the first in the user's units. */
export function drawScaleBar(
  canvas: PdfCanvas,
  box: Rectangle,
  { scale, unitSystem }: PrintJob,
  metersPerPoint: number,
): void {
  canvas.drawText(`Scale ${formatScale(scale)}`, [box.x, box.y + 12], { sizePt: 9, isBold: true });

  const unitSystems: UnitSystem[] = unitSystem === 'us' ? ['us', 'metric'] : ['metric', 'us'];
  unitSystems.forEach((system, barIndex) => {
    const y = box.y + 27 + barIndex * BAR_SPACING_PT;
    const distanceM = getScaleBarDistanceM(box.width * metersPerPoint, system);
    const lengthPt = distanceM / metersPerPoint;
    const width = lengthPt / SEGMENT_COUNT;
    for (let index = 0; index < SEGMENT_COUNT; index++) {
      const path = formatRectangle({ x: box.x + index * width, y, width, height: BAR_HEIGHT_PT });
      canvas.drawShapes({
        path,
        fill: index % 2 === 0 ? BLACK : WHITE,
        stroke: BLACK,
        strokeWidth: 0.5,
      });
    }
    canvas.drawText('0', [box.x, y - 3], { sizePt: LABEL_SIZE_PT });
    canvas.drawText(
      formatQuantity(getDistanceQuantity(distanceM, system)),
      [box.x + lengthPt, y - 3],
      { sizePt: LABEL_SIZE_PT, align: 'right' },
    );
  });
}
