import { addHalo, strokePath } from '../../symbols/drawings/shapes';
import { BLACK } from '../../symbols/drawings/symbolColors';
import type { PdfCanvas } from '../canvas/PdfCanvas';
import type { PrintArea } from '../printArea';
import type { PrintJob } from '../printJob';
import type { Label } from './LabelLayer';
import { placeBesideLines } from './labelPlacements';
import { clipLines, formatLines, projectPath } from './pagePaths';

/** Draws the distance rings and returns their labels. */
export function drawRings(canvas: PdfCanvas, area: PrintArea, rings: PrintJob['rings']): Label[] {
  return rings.map(({ label, path }) => {
    const lines = clipLines([projectPath(path, area)], area.frame);
    canvas.drawShapes(...addHalo(strokePath(formatLines(lines), BLACK, 0.7), 0.5));
    return {
      text: label,
      style: { sizePt: 8 },
      listPlacements: (size) => placeBesideLines(lines, 0, size),
    };
  });
}
