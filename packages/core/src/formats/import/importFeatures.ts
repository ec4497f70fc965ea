import { createFailure, createSuccess, type Result } from '../../result';
import { runSubtask, runTask, type Task, type TaskOptions } from '../../time/task';
import type { ImportCandidate } from './buildCandidates';
import type { CsvLayout, CsvMapping } from './csv/csvLayout';
import { detectBinaryFormat, detectTextFormat } from './detectFormat';
import { ImportError } from './ImportError';
import { ImportWarnings } from './ImportWarnings';
import { assertFileSize } from './limits';
import type { SourceRecord } from './sourceRecord';

const READ_PROGRESS_SHARE = 0.8;

interface ImportOptions extends TaskOptions {
  csvMapping?: CsvMapping;
}

export interface ImportedFeatures {
  candidates: ImportCandidate[];
  warnings: string[];
  /** Set for delimited text. */
  csvLayout?: CsvLayout;
}

/** Text that was copied from a chat can keep its Markdown code fence. */
function removeCodeFence(text: string): string {
  return text.startsWith('```') ? text.replace(/^```.*$/gm, '') : text;
}

/** Each reader and its libraries load on first use, which keeps them out of app startup. */
async function readRecords(
  bytes: Uint8Array,
  warnings: ImportWarnings,
  options: ImportOptions,
): Promise<{ records: SourceRecord[]; csvLayout?: CsvLayout }> {
  const runReader = <Value>(task: Task<Value>): Promise<Value> =>
    runTask(runSubtask(task, 0, READ_PROGRESS_SHARE), options);

  const binaryFormat = detectBinaryFormat(bytes);
  if (binaryFormat === 'pdf') {
    throw new ImportError('unsupported-format', 'A PDF has no points, lines or polygons to add.');
  }
  if (binaryFormat === 'zip') {
    const { readArchive } = await import('./archive/readArchive');
    return { records: await runReader(readArchive(bytes, warnings)) };
  }

  const { decodeText } = await import('../../text/decodeText');
  const text = removeCodeFence(decodeText(bytes));
  switch (detectTextFormat(text)) {
    case 'gpx': {
      const { readGpx } = await import('./gpx/readGpx');
      return { records: await runReader(readGpx(text)) };
    }
    case 'kml': {
      const { readKml } = await import('./kml/readKml');
      return { records: await runReader(readKml(text, warnings)) };
    }
    case 'geojson': {
      const { readGeoJson } = await import('./geojson/readGeoJson');
      return { records: await runReader(readGeoJson(text, warnings)) };
    }
    case 'csv': {
      const { readCsv } = await import('./csv/readCsv');
      return runReader(readCsv(text, warnings, options.csvMapping));
    }
  }
}

function createEmptyResultError(warnings: ImportWarnings): ImportError {
  if (warnings.has('network-link')) {
    return new ImportError(
      'network-link-only',
      'The file holds only a network link to data kept elsewhere. Ask for the data itself.',
    );
  }
  if (warnings.has('image-overlay')) {
    return new ImportError(
      'image-overlay-only',
      'The file holds only image overlays. Ask for the map as a georeferenced PDF.',
    );
  }
  const causes = warnings.listMessages();
  return new ImportError(
    'no-coordinates',
    ['The file has no usable points, lines or polygons.', ...causes].join(' '),
  );
}

/**
 * Reads the features of a GPX, KML, KMZ, GeoJSON or CSV file or a zipped shapefile, which it
 * recognizes by content. Rejects if `options.signal` aborts.
 */
export async function importFeatures(
  bytes: Uint8Array,
  options: ImportOptions,
): Promise<Result<ImportedFeatures, ImportError>> {
  try {
    assertFileSize(bytes.length);
    const warnings = new ImportWarnings();
    const { records, csvLayout } = await readRecords(bytes, warnings, options);
    const { buildCandidates } = await import('./buildCandidates');
    const buildTask = runSubtask(
      buildCandidates(records, warnings, options.clock.getTimeMs()),
      READ_PROGRESS_SHARE,
      1,
    );
    const candidates = await runTask(buildTask, options);
    if (candidates.length === 0) return createFailure(createEmptyResultError(warnings));
    return createSuccess({ candidates, warnings: warnings.listMessages(), csvLayout });
  } catch (error) {
    if (error instanceof ImportError) return createFailure(error);
    throw error;
  }
}
