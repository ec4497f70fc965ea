import { geoJSONToWkt } from 'betterknown';
import { getPaths, type Geometry } from '../../model/geometry';
import { mapItems, type Task } from '../../time/task';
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

export function* writeCsv({ features }: ExportDocument): Task<string> {
  const attributeKeys = [
    ...new Set(features.flatMap((feature) => Object.keys(getSymbolAttributes(feature)))),
  ];
  const rows = yield* mapItems(features, (feature) => {
    const attributes = getSymbolAttributes(feature);
    return writeCsvRow([...getFieldCells(feature), ...attributeKeys.map((key) => attributes[key])]);
  });
  return BYTE_ORDER_MARK + writeCsvRow([...FIELD_HEADERS, ...attributeKeys]) + rows.join('');
}
