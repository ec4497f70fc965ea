import { PDFDocument, PrintScaling } from '@cantoo/pdf-lib';
import { intersectBounds } from '../geo/rectangles';
import { addHalo, strokePath } from '../symbols/drawings/shapes';
import { BLACK } from '../symbols/drawings/symbolColors';
import { runSubtask, runTask, type TaskOptions } from '../time/task';
import { formatCount } from '../units/quantities';
import { addGeoreference } from './addGeoreference';
import { PdfCanvas } from './canvas/PdfCanvas';
import { drawFeatures } from './map/drawFeatures';
import { drawGrid } from './map/drawGrid';
import { drawTileLayer } from './map/drawTileLayer';
import { labelFeatures } from './map/labelFeatures';
import { LabelLayer } from './map/LabelLayer';
import { clipLines, formatLines, formatRectangle, projectPath } from './map/pagePaths';
import { drawLegend, listLegendEntries } from './margin/drawLegend';
import { drawCredits, drawHeader } from './margin/drawMarginText';
import { drawNorthArrow } from './margin/drawNorthArrow';
import { drawScaleBar } from './margin/drawScaleBar';
import { getPrintLayout } from './pageSetup';
import { getPrintArea, type PrintArea } from './printArea';
import type { PrintJob, PrintLayer } from './printJob';

const PROGRESS_AFTER_LAYERS = 0.8;
const PROGRESS_AFTER_FEATURES = 0.9;

export interface ComposedMap {
  bytes: Uint8Array;
  /** What the page lacks, in the user's words. */
  warnings: string[];
}

/** Returns a warning for each layer that is incomplete. */
async function drawTileLayers(
  canvas: PdfCanvas,
  area: PrintArea,
  layers: PrintLayer[],
  options: TaskOptions,
): Promise<string[]> {
  const warnings: string[] = [];
  canvas.beginGroup({ clipPath: formatRectangle(area.frame) });
  for (const [index, layer] of layers.entries()) {
    const onProgress = (progress: number): void =>
      options.onProgress?.((PROGRESS_AFTER_LAYERS * (index + progress)) / layers.length);
    const warning = await drawTileLayer(canvas, area, layer, { ...options, onProgress });
    if (warning) warnings.push(warning);
  }
  canvas.endGroup();
  return warnings;
}

function savePdf(pdf: PDFDocument, { title, author, timeMs }: PrintJob): Promise<Uint8Array> {
  pdf.setTitle(title);
  if (author) pdf.setAuthor(author);
  pdf.setCreationDate(new Date(timeMs));
  // Fitting the page to the printer's margins would falsify the scale.
  pdf.catalog.getOrCreateViewerPreferences().setPrintScaling(PrintScaling.None);
  return pdf.save({ useObjectStreams: false });
}

/** Composes a georeferenced PDF of one page. Rejects if `options.signal` aborts. */
export async function composeMap(job: PrintJob, options: TaskOptions): Promise<ComposedMap> {
  const layout = getPrintLayout(job);
  const area = getPrintArea(layout.frame, job.center, job.scale);
  const framePath = formatRectangle(layout.frame);
  const layers = job.layers.filter(({ bounds }) => !bounds || intersectBounds(bounds, area.bounds));
  const canvas = new PdfCanvas(await PDFDocument.create({ updateMetadata: false }));
  const labels = new LabelLayer(canvas, layout.frame);

  const warnings = await drawTileLayers(canvas, area, layers, options);
  const grid = job.hasGrid ? drawGrid(canvas, area, job.coordinateFormat) : null;

  canvas.beginGroup({ clipPath: framePath });
  const rings = job.rings.map(({ label, path }) => ({
    label,
    lines: clipLines([projectPath(path, area)], layout.frame),
  }));
  for (const { lines } of rings)
    canvas.drawShapes(...addHalo(strokePath(formatLines(lines), BLACK, 0.7), 0.5));
  const drawnFeatures = await runTask(
    runSubtask(
      drawFeatures(canvas, area, job.features),
      PROGRESS_AFTER_LAYERS,
      PROGRESS_AFTER_FEATURES,
    ),
    options,
  );
  const unlabeledCount = await runTask(
    runSubtask(labelFeatures(labels, drawnFeatures), PROGRESS_AFTER_FEATURES, 1),
    options,
  );
  for (const { label, lines } of rings) labels.labelLines(label, lines);
  canvas.endGroup();

  canvas.drawShapes(strokePath(framePath, BLACK, 1));
  drawHeader(canvas, layout.header, job);
  drawLegend(canvas, layout.legend, listLegendEntries(drawnFeatures, layers));
  drawNorthArrow(canvas, layout.northArrow, job);
  if (job.hasScaleBar) drawScaleBar(canvas, layout.scaleBar, job, area.metersPerPoint);
  drawCredits(canvas, layout.credits, { ...job, layers }, grid, warnings);
  addGeoreference(canvas.addPage(layout.page), area);

  if (unlabeledCount > 0)
    warnings.push(
      `There’s no room for ${formatCount(unlabeledCount, 'name')}. Zoom in, or use larger paper.`,
    );
  if (canvas.typeface.missingCharacters.size > 0)
    warnings.push('Some characters can’t be printed, and show as “?”.');
  return { bytes: await savePdf(canvas.pdf, job), warnings };
}
