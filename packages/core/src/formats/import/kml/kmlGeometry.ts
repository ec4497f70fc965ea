import type { Position } from '../../../model/geometry';
import { createGeometryParts, type GeometryParts } from '../sourceRecord';
import { findDescendants, getChildText, type XmlElement } from '../xml/xmlElement';
import { parseCoordinates, parseCoordinate } from './kmlCoordinates';

const GEOMETRY_ELEMENTS = new Set(['Point', 'LineString', 'LinearRing', 'Polygon', 'Track']);

function readPoint(point: XmlElement): Position {
  const position = parseCoordinate(getChildText(point, 'coordinates'));
  const isHeightAboveGround = getChildText(point, 'altitudeMode').startsWith('relative');
  return isHeightAboveGround ? [position[0], position[1]] : position;
}

function readPath(geometry: XmlElement): Position[] {
  return parseCoordinates(getChildText(geometry, 'coordinates'));
}

function readRings(polygon: XmlElement, boundaryName: string): Position[][] {
  return findDescendants(polygon, ({ parent }) => parent?.name === boundaryName).map(readPath);
}

function readPolygons(polygon: XmlElement): Position[][][] {
  const [outerRing = [], ...otherOuterRings] = readRings(polygon, 'outerBoundaryIs');
  const holes = readRings(polygon, 'innerBoundaryIs');
  return [[outerRing, ...holes], ...otherOuterRings.map((ring) => [ring])];
}

function readTrack(track: XmlElement): Position[] {
  return track.children
    .filter(({ name, text }) => name === 'coord' && text.trim())
    .map(({ text }) => parseCoordinate(text));
}

export function readPlacemarkParts(placemark: XmlElement): GeometryParts {
  const parts = createGeometryParts();
  for (const geometry of findDescendants(placemark, ({ name }) => GEOMETRY_ELEMENTS.has(name))) {
    switch (geometry.name) {
      case 'Point':
        parts.points.push(readPoint(geometry));
        break;
      case 'Polygon':
        parts.polygons.push(...readPolygons(geometry));
        break;
      case 'Track':
        parts.lines.push(readTrack(geometry));
        break;
      default:
        parts.lines.push(readPath(geometry));
    }
  }
  return parts;
}
