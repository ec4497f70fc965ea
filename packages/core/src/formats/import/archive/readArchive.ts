import { runSubtask, type Task } from '../../../time/task';
import { decodeFile } from '../decodeText';
import { readGeoJson } from '../geojson/readGeoJson';
import { readGpx } from '../gpx/readGpx';
import { ImportError } from '../ImportError';
import type { ImportWarnings } from '../ImportWarnings';
import { readKml } from '../kml/readKml';
import { readShapefile } from '../shapefile/readShapefile';
import type { SourceRecord } from '../sourceRecord';
import { extractZip, listZipEntries } from './extractZip';

const MACOS_METADATA_PATTERN = /(^|\/)(__MACOSX\/|\._)/;
const LAYER_PATTERN = /\.(shp|kml|gpx|geojson)$/i;
const SIDECAR_PATTERN = /\.(dbf|prj|cpg)$/i;
const OTHER_DATA_PATTERN = /\.(kmz|zip|csv|json|pdf|gpkg|xlsx?|tiff?|gdb\/)$/i;

function getFileName(path: string): string {
  return path.split(/[/\\]/).filter(Boolean).pop() ?? path;
}

function describeUnsupportedArchive(paths: string[]): string {
  if (paths.includes('xl/workbook.xml')) return 'This is an Excel workbook. Save it as CSV first.';
  if (paths.some((path) => path.includes('.gdb/'))) {
    return 'This is a file geodatabase. Ask for it as a shapefile, KMZ or GeoJSON.';
  }
  return 'The archive holds no shapefile (.shp), KML, GPX or GeoJSON. Unzip it and import what is inside.';
}

function* readLayer(
  [path, bytes]: [string, Uint8Array],
  files: Map<string, Uint8Array>,
  warnings: ImportWarnings,
): Task<SourceRecord[]> {
  if (/\.kml$/i.test(path))
    return yield* readKml(yield* decodeFile(bytes), warnings, [...files.keys()]);
  if (/\.gpx$/i.test(path)) return yield* readGpx(yield* decodeFile(bytes));
  if (/\.geojson$/i.test(path)) return yield* readGeoJson(yield* decodeFile(bytes));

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

/** Reads every layer of a KMZ or ZIP file. */
export function* readArchive(archive: Uint8Array, warnings: ImportWarnings): Task<SourceRecord[]> {
  const entries = listZipEntries(archive).filter(({ name }) => !MACOS_METADATA_PATTERN.test(name));
  const paths = entries.map(({ name }) => name);
  if (!paths.some((path) => LAYER_PATTERN.test(path))) {
    throw new ImportError('unsupported-format', describeUnsupportedArchive(paths));
  }
  for (const path of paths) {
    if (OTHER_DATA_PATTERN.test(path)) warnings.add('unread-file', getFileName(path));
  }

  const dataEntries = entries.filter(
    ({ name }) => LAYER_PATTERN.test(name) || SIDECAR_PATTERN.test(name),
  );
  const files = yield* runSubtask(extractZip(archive, dataEntries), 0, 0.3);
  const layerFiles = [...files].filter(([path]) => LAYER_PATTERN.test(path));
  const layers: SourceRecord[][] = [];
  const progressPerLayer = 0.7 / layerFiles.length;
  for (const file of layerFiles) {
    const start = 0.3 + layers.length * progressPerLayer;
    layers.push(
      yield* runSubtask(readLayer(file, files, warnings), start, start + progressPerLayer),
    );
  }
  return layers.flat();
}
