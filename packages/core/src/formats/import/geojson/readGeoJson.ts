import { mapItems, runSubtask, type Task } from '../../../time/task';
import { createMalformedError, ImportError } from '../ImportError';
import type { ImportWarnings } from '../ImportWarnings';
import { assertFeatureCount } from '../limits';
import { reprojectRecords } from '../reprojection';
import type { Attributes, SourceRecord } from '../sourceRecord';
import { getGeometryParts, toArray, toObject, type JsonObject } from './geometryParts';
import { parseJson } from './parseJson';

/** Turns newline-delimited GeoJSON into an array. No other valid JSON has such a line break. */
function joinJsonLines(text: string): string {
  const members = text.split(/\}[ \t\r]*\n\s*\{/);
  return members.length > 1 ? `[${members.join('},{')}]` : text;
}

function* parseRoot(text: string): Task<JsonObject> {
  try {
    const root = yield* parseJson(joinJsonLines(text));
    return Array.isArray(root) ? { features: root } : toObject(root);
  } catch {
    throw createMalformedError('JSON file');
  }
}

function assertGeoJson(root: JsonObject): void {
  if (root.spatialReference) {
    throw new ImportError('unsupported-format', 'This is Esri JSON. Ask for it as GeoJSON.');
  }
  if (!(root.features ?? root.coordinates ?? root.geometries) && root.type !== 'Feature') {
    throw new ImportError('unsupported-format', 'This is a JSON file, but it isn’t GeoJSON.');
  }
}

/** Some writers nest a collection for each layer, which RFC 7946 does not allow. */
function listFeatures(value: unknown): JsonObject[] {
  const object = toObject(value);
  if (object.features) return toArray(object.features).flatMap(listFeatures);
  return (object.coordinates ?? object.geometries) ? [{ geometry: object, ...object }] : [object];
}

/** CalTopo exports its folders as features without geometry. They hold no data to report. */
function isFolder(feature: JsonObject): boolean {
  return !feature.geometry && toObject(feature.properties).class === 'Folder';
}

function toAttributes(properties: JsonObject): Attributes {
  const attributes: Attributes = {};
  for (const key of Object.keys(properties)) {
    const value = properties[key];
    if (typeof value === 'string' || typeof value === 'number' || typeof value === 'boolean') {
      attributes[key] = value;
    } else if (value !== null) {
      attributes[key] = JSON.stringify(value);
    }
  }
  return attributes;
}

/** Reads the `crs` member of the 2008 specification. Returns null for WGS 84. */
function getCrsDefinition(root: JsonObject): string | null {
  const { name, code, href } = toAttributes(toObject(toObject(root.crs).properties));
  const identifier = String(name ?? href ?? `EPSG:${String(code ?? 4326)}`);
  if (/(CRS:?8[34]h?|\D4326|\D4979)$/i.test(identifier)) return null;
  return identifier.replace(/^.*EPSG.*\D(\d+)$/i, 'EPSG:$1');
}

function toRecord(feature: JsonObject, index: number): SourceRecord {
  return {
    label: `Feature ${index + 1}`,
    parts: getGeometryParts(feature.geometry),
    attributes: toAttributes(toObject(feature.properties)),
  };
}

export function* readGeoJson(text: string, warnings: ImportWarnings): Task<SourceRecord[]> {
  const root = yield* runSubtask(parseRoot(text), 0, 0.6);
  assertGeoJson(root);
  const features = listFeatures(root).filter((feature) => !isFolder(feature));
  assertFeatureCount(features.length);
  // An ArcGIS service sets this when a query has more results than it returns at once.
  if (root.exceededTransferLimit ?? toObject(root.properties).exceededTransferLimit) {
    warnings.add('partial-download', `it ends at feature ${features.length}`);
  }
  const records = yield* runSubtask(mapItems(features, toRecord), 0.6, 0.8);
  const crsDefinition = getCrsDefinition(root);
  if (crsDefinition) yield* runSubtask(reprojectRecords(records, crsDefinition), 0.8, 1);
  return records;
}
