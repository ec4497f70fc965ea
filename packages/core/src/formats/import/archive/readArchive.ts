import { sumValues } from '../../../sumValues';
import { decodeText } from '../../../text/decodeText';
import { runSubtask, type Task } from '../../../time/task';
import { readGeoJson } from '../geojson/readGeoJson';
import { readGpx } from '../gpx/readGpx';
import { ImportError } from '../ImportError';
import type { ImportWarnings } from '../ImportWarnings';
import { readKml } from '../kml/readKml';
import { assertExpandedSize, assertFeatureCount } from '../limits';
import { readShapefile } from '../shapefile/readShapefile';
import type { SourceRecord } from '../sourceRecord';
import { extractZip, listZipEntries } from './extractZip';

const MACOS_METADATA_PATTERN = /(^|\/)(__MACOSX\/|\._)/;
const LAYER_PATTERN = /\.(shp|kml|gpx|geojson)$/i;
const NESTED_ARCHIVE_PATTERN = /\.(kmz|zip)$/i;
const SIDECAR_PATTERN = /\.(dbf|prj|cpg)$/i;
const OTHER_DATA_PATTERN =
  /\.(cot|csv|fit|gdb|geodatabase|gml|gpkg|json|kmz|mbtiles|pdf|tcx|tiff?|xlsx?|zip)$/i;

interface ArchiveContext {
  warnings: ImportWarnings;
  /** The bytes expanded so far, by an archive and those nested in it. */
  expandedBytes: number;
}

function getFileName(path: string): string {
  return path.split(/[/\\]/).filter(Boolean).pop() ?? path;
}

function describeUnsupportedArchive(paths: string[]): string {
  if (paths.includes('xl/workbook.xml')) return 'This is an Excel workbook. Save it as CSV first.';
  if (paths.some((path) => path.endsWith('.gdb'))) {
    return 'This is a file geodatabase. Ask for it as a shapefile, KMZ or GeoJSON.';
  }
  if (paths.some((path) => path.endsWith('.cot'))) {
    return 'This is an ATAK data package. Ask for it as KMZ or GPX.';
  }
  return 'The archive holds no shapefile (.shp), KML, GPX or GeoJSON. Unzip it and import what is inside.';
}

function* readLayer(
  [path, bytes]: [string, Uint8Array],
  files: Map<string, Uint8Array>,
  context: ArchiveContext,
): Task<SourceRecord[]> {
  const { warnings } = context;
  if (NESTED_ARCHIVE_PATTERN.test(path)) return yield* readLayers(bytes, [LAYER_PATTERN], context);
  if (/\.gpx$/i.test(path)) return yield* readGpx(decodeText(bytes));
  if (/\.geojson$/i.test(path)) return yield* readGeoJson(decodeText(bytes), warnings);
  if (/\.kml$/i.test(path)) {
    return yield* readKml(decodeText(bytes), warnings, [...files.keys()]);
  }

  const stem = path.replace(LAYER_PATTERN, '');
  const [dbf, prj, cpg] = ['dbf', 'prj', 'cpg'].map((extension) => {
    const sidecarPath = `${stem}.${extension}`.toLowerCase();
    return [...files].find(([otherPath]) => otherPath.toLowerCase() === sidecarPath)?.[1];
  });
  return yield* readShapefile(
    { layerName: getFileName(stem), shp: bytes, dbf, prj, cpg },
    warnings,
  );
}

/** Reads the files that match the first of `layerPatterns` that has a match, and reports the rest. */
function* readLayers(
  archive: Uint8Array,
  layerPatterns: RegExp[],
  context: ArchiveContext,
): Task<SourceRecord[]> {
  const entries = listZipEntries(archive).filter(({ name }) => !MACOS_METADATA_PATTERN.test(name));
  // A file geodatabase is a directory.
  const paths = [...new Set(entries.map(({ name }) => name.replace(/\.gdb[/\\].*/, '.gdb')))];
  const layerPattern = layerPatterns.find((pattern) => paths.some((path) => pattern.test(path)));
  if (!layerPattern) throw new ImportError('unsupported-format', describeUnsupportedArchive(paths));
  for (const path of paths) {
    if (OTHER_DATA_PATTERN.test(path) && !layerPattern.test(path)) {
      context.warnings.add('unread-file', getFileName(path));
    }
  }

  const dataEntries = entries.filter(
    ({ name }) => layerPattern.test(name) || SIDECAR_PATTERN.test(name),
  );
  context.expandedBytes += sumValues(dataEntries.map(({ originalSize }) => originalSize));
  assertExpandedSize(context.expandedBytes);
  const dataPaths = new Set(dataEntries.map(({ name }) => name));
  const files = yield* runSubtask(extractZip(archive, dataPaths), 0, 0.3);

  const layerFiles = [...files].filter(([path]) => layerPattern.test(path));
  const progressPerLayer = 0.7 / layerFiles.length;
  let records: SourceRecord[] = [];
  for (const [index, file] of layerFiles.entries()) {
    const start = 0.3 + index * progressPerLayer;
    const task = runSubtask(readLayer(file, files, context), start, start + progressPerLayer);
    records = records.concat(yield* task);
    assertFeatureCount(records.length);
  }
  return records;
}

/**
 * Reads every layer of a KMZ or ZIP file. Nested archives are read only if there is no other layer,
 * because a KMZ file beside a shapefile usually repeats it.
 */
export function readArchive(archive: Uint8Array, warnings: ImportWarnings): Task<SourceRecord[]> {
  const context = { warnings, expandedBytes: 0 };
  return readLayers(archive, [LAYER_PATTERN, NESTED_ARCHIVE_PATTERN], context);
}
