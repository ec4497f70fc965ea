import { format } from 'date-fns/format';
import { formatDeclination, getDeclinationDeg } from '../../location/declination';
import type { Point } from '../../pdf/affine';
import { fillPath, strokePath, type Drawing } from '../../symbols/drawings/shapes';
import { BLACK } from '../../symbols/drawings/symbolColors';
import type { PdfCanvas } from '../canvas/PdfCanvas';
import type { Rectangle } from '../pageSetup';
import type { PrintJob } from '../printJob';

const TRUE_NORTH: Drawing = {
  width: 12,
  height: 84,
  shapes: [strokePath('M0 0L0 -30', BLACK, 1.2), fillPath('M0 -41L4.5 -27L0 -30L-4.5 -27Z', BLACK)],
};

/** By convention, magnetic north has half an arrowhead, on the side away from true north. */
function buildMagneticNorth(declinationDeg: number): Drawing {
  const barbX = declinationDeg < 0 ? -3.5 : 3.5;
  return { ...TRUE_NORTH, shapes: [strokePath(`M0 0L0 -38L${barbX} -28L0 -28`, BLACK, 0.6)] };
}

export function drawNorthArrow(
  canvas: PdfCanvas,
  box: Rectangle,
  { center, timeMs }: PrintJob,
): void {
  const declinationDeg = getDeclinationDeg(center, timeMs);
  const base: Point = [box.x + 16, box.y + 51];
  canvas.drawSymbol(TRUE_NORTH, base);
  canvas.drawSymbol(buildMagneticNorth(declinationDeg), base, { rotationDeg: declinationDeg });
  canvas.drawText('N', [base[0], box.y + 7], { sizePt: 9, isBold: true, align: 'center' });

  const textX = box.x + 42;
  canvas.drawText(`Declination ${formatDeclination(declinationDeg)}`, [textX, box.y + 24], {
    sizePt: 9.5,
    isBold: true,
  });
  canvas.drawText(`Magnetic north, ${format(timeMs, 'MMM yyyy')}`, [textX, box.y + 35], {
    sizePt: 7.5,
  });
  canvas.drawText('True north is up', [textX, box.y + 44], { sizePt: 7.5 });
}
