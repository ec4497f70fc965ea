import { geoJSONToWkt } from 'betterknown';
import { getPaths, type Geometry } from '../../model/geometry';
import { mapItems, runSubtask, type Task } from '../../time/task';
import { BYTE_ORDER_MARK, writeCsvRow } from '../csvText';
import { formatTime, getSymbolAttributes } from './eventAttributes';
import type { ExportDocument, ExportedFeature } from './exportDocument';

const FIELD_HEADERS = ['Name', 'Latitude', 'Longitude', 'Notes', 'Color', 'Created', 'WKT'];

/** WKT requires the same dimension for every vertex, so partial elevations are omitted. */
function writeWkt(geometry: Geometry): string {
  const hasAllElevations = getPaths(geometry).every((path) =>
    path.every(({ length }) => length > 2),
  );
  const omitElevation = (value: unknown[]): unknown[] =>
    typeof value[0] === 'number' ? value.slice(0, 2) : (value as unknown[][]).map(omitElevation);
  const coordinates = hasAllElevations ? geometry.coordinates : omitElevation(geometry.coordinates);
  return geoJSONToWkt({ type: geometry.type, coordinates } as Geometry);
}

function getFieldCells({ geometry, name, notes, color, createdAt }: ExportedFeature): unknown[] {
  const [lon, lat] = geometry.type === 'Point' ? geometry.coordinates : [];
  return [name, lat, lon, notes.trim(), color, formatTime(createdAt), writeWkt(geometry)];
}

function* listAttributeKeys(features: readonly ExportedFeature[]): Task<string[]> {
  const keys = new Set<string>();
  for (const [index, feature] of features.entries()) {
    for (const key of Object.keys(getSymbolAttributes(feature))) keys.add(key);
    yield index / features.length;
  }
  return [...keys];
}

export function* writeCsv({ features }: ExportDocument): Task<string[]> {
  const attributeKeys = yield* runSubtask(listAttributeKeys(features), 0, 0.1);
  const writeRow = (feature: ExportedFeature): string => {
    const attributes = getSymbolAttributes(feature);
    return writeCsvRow([...getFieldCells(feature), ...attributeKeys.map((key) => attributes[key])]);
  };
  const rows = yield* runSubtask(mapItems(features, writeRow), 0.1, 1);
  return [BYTE_ORDER_MARK, writeCsvRow([...FIELD_HEADERS, ...attributeKeys]), ...rows];
}
