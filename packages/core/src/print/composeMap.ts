import { PDFDocument, PrintScaling } from '@cantoo/pdf-lib';
import { intersectBounds } from '../geo/rectangles';
import { strokePath } from '../symbols/drawings/shapes';
import { BLACK } from '../symbols/drawings/symbolColors';
import { mapItems, runSubtask, runTask, type Task, type TaskOptions } from '../time/task';
import { formatCount } from '../units/quantities';
import { addGeoreference } from './addGeoreference';
import { PdfCanvas } from './canvas/PdfCanvas';
import { drawFeatures } from './map/drawFeatures';
import { drawGrid } from './map/drawGrid';
import { drawRings } from './map/drawRings';
import { drawTileLayer, type DrawnLayer } from './map/drawTileLayer';
import { labelFeatures } from './map/labelFeatures';
import { LabelLayer } from './map/LabelLayer';
import { formatRectangle } from './map/pagePaths';
import { projectFeatures } from './map/projectFeatures';
import { drawLegend } from './margin/drawLegend';
import { drawCredits, drawHeader } from './margin/drawMarginText';
import { drawNorthArrow } from './margin/drawNorthArrow';
import { drawScaleBar } from './margin/drawScaleBar';
import { listLegendEntries } from './margin/legendEntries';
import { getPrintLayout } from './pageSetup';
import { getPrintArea, type PrintArea } from './printArea';
import type { PrintJob } from './printJob';
import { getStepOptions } from './stepOptions';

export interface ComposedMap {
  bytes: Uint8Array;
  /** What the page lacks, in the user's words. */
  warnings: string[];
}

/** Draws everything above and around the tile layers, and returns the page's warnings. */
function* completePage(
  canvas: PdfCanvas,
  area: PrintArea,
  job: PrintJob,
  layers: DrawnLayer[],
): Task<string[]> {
  const layout = getPrintLayout(job);
  const framePath = formatRectangle(area.frame);
  const warnings = layers.flatMap(({ warning }) => warning ?? []);
  const grid = job.hasGrid ? drawGrid(canvas, area, job.coordinateFormat) : null;

  canvas.beginGroup({ clipPath: framePath });
  const minorLabels = [
    ...drawRings(canvas, area, job.rings),
    ...layers.flatMap(({ labels }) => labels),
  ];
  const features = yield* runSubtask(projectFeatures(job, area), 0, 0.2);
  yield* runSubtask(drawFeatures(canvas, area.frame, features), 0.2, 0.4);
  const labelLayer = new LabelLayer(canvas, area.frame);
  const unlabeledCount = yield* runSubtask(labelFeatures(labelLayer, features), 0.4, 0.7);
  yield* runSubtask(
    mapItems(minorLabels, (label) => labelLayer.drawLabel(label)),
    0.7,
    0.8,
  );
  canvas.endGroup();

  canvas.drawShapes(strokePath(framePath, BLACK, 1));
  drawHeader(canvas, layout.header, job);
  drawLegend(canvas, layout.legend, listLegendEntries(features, job.layers));
  drawNorthArrow(canvas, layout.northArrow, job);
  if (job.hasScaleBar) drawScaleBar(canvas, layout.scaleBar, job, area.metersPerPoint);
  drawCredits(canvas, layout.credits, job, grid, warnings);
  addGeoreference(yield* runSubtask(canvas.addPage(layout.page), 0.8, 1), area);

  if (unlabeledCount > 0) {
    warnings.push(
      `There’s no room for ${formatCount(unlabeledCount, 'name')}. Zoom in, or use larger paper.`,
    );
  }
  const [missingCharacter] = canvas.typeface.listMissingCharacters();
  if (missingCharacter) warnings.push(`Characters such as ${missingCharacter} print as a box.`);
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
  const area = getPrintArea(getPrintLayout(job).frame, job.center, job.scale);
  const layers = job.layers.filter(({ bounds }) => !bounds || intersectBounds(bounds, area.bounds));
  const canvas = new PdfCanvas(await PDFDocument.create({ updateMetadata: false }));
  const stepCount = layers.length + 1;

  const drawnLayers: DrawnLayer[] = [];
  for (const [index, layer] of layers.entries()) {
    drawnLayers.push(
      await drawTileLayer(canvas, area, layer, getStepOptions(options, index, stepCount)),
    );
  }
  const warnings = await runTask(
    completePage(canvas, area, { ...job, layers }, drawnLayers),
    getStepOptions(options, layers.length, stepCount),
  );
  return { bytes: await savePdf(canvas.pdf, job), warnings };
}
