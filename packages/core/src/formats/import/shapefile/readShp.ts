import type { Position } from '../../../model/geometry';
import type { Task } from '../../../time/task';
import { createMalformedError, ImportError } from '../ImportError';
import { assertFeatureCount } from '../limits';
import { createGeometryParts, type GeometryParts } from '../sourceRecord';

// Offsets and type codes are those of the ESRI Shapefile Technical Description (1998).
const FILE_CODE = 9994;
const FILE_HEADER_SIZE = 100;
const RECORD_HEADER_SIZE = 8;
const SHAPE_TYPES = { point: 1, polyline: 3, polygon: 5, multiPoint: 8, multiPatch: 31 };

/** Reads `count` X and Y pairs at `offset`. Z values are left out, because their unit is not declared. */
function readPositions(record: DataView, offset: number, count: number): Position[] {
  const positions: Position[] = [];
  for (let index = 0; index < count; index++) {
    const x = record.getFloat64(offset + index * 16, true);
    const y = record.getFloat64(offset + index * 16 + 8, true);
    positions.push([x, y]);
  }
  return positions;
}

function readPaths(record: DataView): Position[][] {
  const pathCount = record.getInt32(36, true);
  const positions = readPositions(record, 44 + pathCount * 4, record.getInt32(40, true));
  const paths: Position[][] = [];
  for (let index = pathCount - 1; index >= 0; index--) {
    paths.push(positions.splice(record.getInt32(44 + index * 4, true)));
  }
  return paths.reverse();
}

function readShape(record: DataView): GeometryParts {
  const shapeType = record.getInt32(0, true);
  if (shapeType === SHAPE_TYPES.multiPatch) {
    throw new ImportError(
      'unsupported-format',
      'The shapefile holds 3D models, which a map can’t show.',
    );
  }
  // The variants with Z and M values add 10 and 20 to the type, and append those values.
  switch (shapeType % 10) {
    case SHAPE_TYPES.point:
      return createGeometryParts({ points: readPositions(record, 4, 1) });
    case SHAPE_TYPES.multiPoint:
      return createGeometryParts({ points: readPositions(record, 40, record.getInt32(36, true)) });
    case SHAPE_TYPES.polyline:
      return createGeometryParts({ lines: readPaths(record) });
    case SHAPE_TYPES.polygon:
      return createGeometryParts({ polygons: [readPaths(record)] });
    default:
      return createGeometryParts();
  }
}

/** Reads the shapes of a .shp file. All rings of a record are returned as one polygon. */
export function* readShp(bytes: Uint8Array): Task<GeometryParts[]> {
  const file = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const shapes: GeometryParts[] = [];
  try {
    if (file.getInt32(0) !== FILE_CODE) throw createMalformedError('.shp file');
    const fileSize = file.getUint32(24) * 2;
    let offset = FILE_HEADER_SIZE;
    while (offset < fileSize) {
      const recordSize = file.getUint32(offset + 4) * 2;
      offset += RECORD_HEADER_SIZE;
      shapes.push(readShape(new DataView(bytes.buffer, bytes.byteOffset + offset, recordSize)));
      assertFeatureCount(shapes.length);
      offset += recordSize;
      yield offset / fileSize;
    }
  } catch (error) {
    throw error instanceof RangeError ? createMalformedError('.shp file') : error;
  }
  return shapes;
}
