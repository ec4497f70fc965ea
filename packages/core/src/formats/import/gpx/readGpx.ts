import type { Position } from '../../../model/geometry';
import type { Task } from '../../../time/task';
import { convertHtml } from '../convertHtml';
import {
  createGeometryParts,
  createPosition,
  parseNumber,
  type Attributes,
  type GeometryParts,
  type SourceRecord,
} from '../sourceRecord';
import { parseXml } from '../xml/parseXml';
import { findChild, findDescendants, getChildText, type XmlElement } from '../xml/xmlElement';

const FIELD_ELEMENTS = new Set(['name', 'desc', 'cmt', 'time', 'ele']);

function readPosition(point: XmlElement): Position {
  const { lon, lat } = point.attributes;
  const elevationM = parseNumber(findChild(point, 'ele')?.text);
  return createPosition(parseNumber(lon), parseNumber(lat), elevationM);
}

function readNotes(element: XmlElement): string {
  const comment = getChildText(element, 'cmt');
  const description = getChildText(element, 'desc');
  if (description === comment) return comment;
  return `${convertHtml(description).text}\n${comment}`;
}

function readAttributes(element: XmlElement): Attributes {
  const attributes: Attributes = {};
  for (const leaf of findDescendants(element, ({ children }) => children.length === 0)) {
    if (!FIELD_ELEMENTS.has(leaf.name)) attributes[leaf.name] = leaf.text;
  }
  return attributes;
}

/** GPX has no polygons. This app's export marks each segment of one as an outer or inner ring. */
function addSegment(parts: GeometryParts, segment: XmlElement, path: Position[]): void {
  const ringRole = getChildText(findChild(segment, 'extensions'), 'ring');
  const lastPolygon = parts.polygons.at(-1);
  if (ringRole === 'outer') parts.polygons.push([path]);
  else if (ringRole === 'inner' && lastPolygon) lastPolygon.push(path);
  else if (path.length > 0) parts.lines.push(path);
}

export function* readGpx(text: string): Task<SourceRecord[]> {
  const records: SourceRecord[] = [];
  const recordCounts = { Waypoint: 0, Route: 0, Track: 0 };
  let parts = createGeometryParts();
  let path: Position[] = [];
  let startTime = '';
  let endTime = '';

  function addVertex(point: XmlElement): void {
    path.push(readPosition(point));
    endTime = findChild(point, 'time')?.text ?? endTime;
    startTime ||= endTime;
  }

  function finishSegment(segment: XmlElement): void {
    addSegment(parts, segment, path);
    path = [];
  }

  function finishRecord(element: XmlElement, kind: keyof typeof recordCounts): void {
    records.push({
      label: `${kind} ${++recordCounts[kind]}`,
      parts,
      attributes: { endTime, ...readAttributes(element) },
      name: getChildText(element, 'name'),
      notes: readNotes(element),
      time: getChildText(element, 'time') || startTime,
    });
    parts = createGeometryParts();
    startTime = endTime = '';
  }

  yield* parseXml(text, (element) => {
    switch (element.name) {
      case 'trkpt':
        addVertex(element);
        return true;
      case 'rtept':
        addVertex(element);
        // Garmin stores the road between two route points in an extension of the first.
        findDescendants(element, ({ name }) => name === 'rpt').forEach(addVertex);
        return true;
      case 'trkseg':
        finishSegment(element);
        return true;
      case 'trk':
      case 'rte':
        finishSegment(element);
        finishRecord(element, element.name === 'trk' ? 'Track' : 'Route');
        return true;
      case 'wpt':
        parts.points.push(readPosition(element));
        finishRecord(element, 'Waypoint');
        return true;
      default:
        return false;
    }
  });
  return records;
}
