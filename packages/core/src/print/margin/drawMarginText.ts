import { format } from 'date-fns/format';
import { max } from 'date-fns/max';
import { COORDINATE_FORMAT_NAMES, formatCoordinates } from '../../coordinates/formatCoordinates';
import { getFireAreaM2, PERIMETER_SYMBOL_CODE } from '../../model/fireArea';
import type { Grid } from '../../overlays/gridLine';
import { formatQuantity, getAreaQuantity } from '../../units/quantities';
import type { PdfCanvas } from '../canvas/PdfCanvas';
import type { Rectangle } from '../pageSetup';
import type { PrintJob } from '../printJob';

const DATE_WIDTH_PT = 170;
const TIME_FORMAT = "MMM d, yyyy HHmm 'hrs'";
const CREDIT_COLOR = '#404040';

function joinParts(parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join('  ·  ');
}

/** The standard asks when the perimeter was collected, which can be long before the printing. */
function describeFeatureSource({ features }: PrintJob): string {
  const times = features
    .filter(({ symbolCode }) => symbolCode === PERIMETER_SYMBOL_CODE)
    .map(({ createdAt }) => createdAt);
  return times.length > 0
    ? `field mapping, with the perimeter of ${format(max(times), TIME_FORMAT)}`
    : 'field mapping';
}

export function drawHeader(canvas: PdfCanvas, box: Rectangle, job: PrintJob): void {
  const { title, incident, author, timeMs } = job;
  const fireAreaM2 = getFireAreaM2(job.features);
  const subtitle = joinParts([
    incident?.name !== title && incident?.name,
    incident?.number,
    fireAreaM2 !== null && formatQuantity(getAreaQuantity(fireAreaM2, job.unitSystem)),
  ]);
  const [firstBaseline, secondBaseline] = [box.y + 14, box.y + 28];
  const maxWidthPt = box.width - DATE_WIDTH_PT - 10;
  canvas.drawText(title, [box.x, firstBaseline], { sizePt: 21, isBold: true, maxWidthPt });
  canvas.drawText(subtitle, [box.x, secondBaseline], { sizePt: 11, maxWidthPt });

  const right = box.x + box.width;
  const rightStyle = { align: 'right', maxWidthPt: DATE_WIDTH_PT } as const;
  canvas.drawText(format(timeMs, TIME_FORMAT), [right, firstBaseline], {
    ...rightStyle,
    sizePt: 12,
    isBold: true,
  });
  if (author)
    canvas.drawText(`Prepared by ${author}`, [right, secondBaseline], {
      ...rightStyle,
      sizePt: 10,
    });
}

/** `layerWarnings` are printed, so that a missing overlay is not read as empty ground. */
export function drawCredits(
  canvas: PdfCanvas,
  box: Rectangle,
  job: PrintJob,
  grid: Grid | null,
  layerWarnings: string[],
): void {
  const { center, coordinateFormat, layers } = job;
  const sources = new Set(layers.map(({ tileSet }) => tileSet.attribution));
  const lines = [
    joinParts([
      'Datum WGS 84',
      'Web Mercator',
      grid?.spacingLabel &&
        `Grid: ${COORDINATE_FORMAT_NAMES[coordinateFormat]}, every ${grid.spacingLabel}`,
      `Center ${formatCoordinates(center, coordinateFormat)}`,
    ]),
    joinParts([
      `Sources: ${[describeFeatureSource(job), ...sources].join('; ')}`,
      ...layerWarnings,
    ]),
  ];
  lines.forEach((line, index) => {
    canvas.drawText(line, [box.x, box.y + 22 + index * 9], {
      sizePt: 7.5,
      color: CREDIT_COLOR,
      maxWidthPt: box.width,
    });
  });
}
