import { strToU8 } from 'fflate';
import { runTask, type TaskOptions } from '../../time/task';
import type { ExportDocument, ExportFormat } from './exportDocument';
import { writeCsv } from './writeCsv';
import { writeGeoJson } from './writeGeoJson';
import { writeGpx } from './writeGpx';
import { writeKml } from './writeKml';
import { writeKmz, type SymbolImages } from './writeKmz';

const TEXT_WRITERS = { gpx: writeGpx, kml: writeKml, geojson: writeGeoJson, csv: writeCsv };

interface ExportOptions extends TaskOptions {
  /** The source of the icons that a KMZ file embeds. */
  symbolImages?: SymbolImages;
}

/** Returns the content of the file. Rejects if `options.signal` aborts. */
export async function exportFeatures(
  exportDocument: ExportDocument,
  format: ExportFormat,
  { symbolImages = {}, ...options }: ExportOptions,
): Promise<Uint8Array> {
  if (format === 'kmz') return runTask(writeKmz(exportDocument, symbolImages), options);
  return strToU8(await runTask(TEXT_WRITERS[format](exportDocument), options));
}
