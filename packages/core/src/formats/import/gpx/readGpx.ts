import { decodeXML } from 'entities/decode';
import type { Position } from '../../../model/geometry';
import type { Task } from '../../../time/task';
import { convertHtml } from '../convertHtml';
import { assertFeatureCount } from '../limits';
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
// onX lists all of its fields in the description.
const ONX_DESCRIPTION_PATTERN = /^name=.*\s+notes=([^]*)\sid=[\da-f-]{36}(\s|$)/;

function readPosition(point: XmlElement): Position {
  const { lon, lat } = point.attributes;
  const elevationM = parseNumber(findChild(point, 'ele')?.text);
  return createPosition(parseNumber(lon), parseNumber(lat), elevationM);
}

function readNotes(element: XmlElement): string {
  const comment = getChildText(element, 'cmt');
  const description = getChildText(element, 'desc');
  if (description === comment) return comment;
  const onxNotes = ONX_DESCRIPTION_PATTERN.exec(description)?.[1];
  return `${onxNotes ?? convertHtml(description).text}\n${comment}`;
}

function readAttributes(element: XmlElement): Attributes {
  const attributes: Attributes = {};
  const isLeaf = ({ name, children }: XmlElement): boolean =>
    name === 'link' || children.length === 0;
  for (const leaf of findDescendants(element, isLeaf)) {
    if (FIELD_ELEMENTS.has(leaf.name)) continue;
    attributes[leaf.name] = leaf.attributes.href ? decodeXML(leaf.attributes.href) : leaf.text;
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
  let routePointNames: string[] = [];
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
      attributes: {
        endTime,
        routePoints: routePointNames.filter(Boolean).join(', '),
        ...readAttributes(element),
      },
      name: getChildText(element, 'name'),
      notes: readNotes(element),
      // Garmin gives the color of a waypoint in its symbol, as in "Flag, Blue".
      color: /, (Blue|Green|Red)$/.exec(getChildText(element, 'sym'))?.[1],
      time: getChildText(element, 'time') || startTime,
    });
    assertFeatureCount(records.length);
    routePointNames = [];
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
        routePointNames.push(getChildText(element, 'name'));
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
