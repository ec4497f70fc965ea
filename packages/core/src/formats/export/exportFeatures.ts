import { encodeTexts } from '../../text/encodeText';
import { runSubtask, runTask, type Task, type TaskOptions } from '../../time/task';
import type { ExportDocument, ExportFormat } from './exportDocument';
import { writeCsv } from './writeCsv';
import { writeGeoJson } from './writeGeoJson';
import { writeGpx } from './writeGpx';
import { writeKml } from './writeKml';
import { writeKmz, type SymbolImages } from './writeKmz';

/** Each returns the text of the file in pieces. */
const TEXT_WRITERS = { gpx: writeGpx, kml: writeKml, geojson: writeGeoJson, csv: writeCsv };

interface ExportOptions extends TaskOptions {
  /** The source of the icons that a KMZ file embeds. */
  symbolImages?: SymbolImages;
}

function* writeTextFile(writer: Task<string[]>): Task<Uint8Array> {
  const texts = yield* runSubtask(writer, 0, 0.9);
  return yield* runSubtask(encodeTexts(texts), 0.9, 1);
}

/** Returns the content of the file. Rejects if `options.signal` aborts. */
export function exportFeatures(
  exportDocument: ExportDocument,
  format: ExportFormat,
  { symbolImages = {}, ...options }: ExportOptions,
): Promise<Uint8Array> {
  const task =
    format === 'kmz'
      ? writeKmz(exportDocument, symbolImages)
      : writeTextFile(TEXT_WRITERS[format](exportDocument));
  return runTask(task, options);
}
