import type { Geometry, Position } from '../../model/geometry';
import { findFeatureSymbol, getSymbolKind } from '../../symbols/symbolCatalog';
import { mapItems, type Task } from '../../time/task';
import { isClockwise } from '../ringOrientation';
import { getEventAttributes } from './eventAttributes';
import type { ExportDocument, ExportedFeature } from './exportDocument';

/** RFC 7946 requires a counterclockwise outer ring and clockwise holes. */
function orientRings(rings: Position[][]): Position[][] {
  return rings.map((ring, index) => (isClockwise(ring) === index > 0 ? ring : [...ring].reverse()));
}

function orientGeometry(geometry: Geometry): Geometry {
  switch (geometry.type) {
    case 'Polygon':
      return { type: 'Polygon', coordinates: orientRings(geometry.coordinates) };
    case 'MultiPolygon':
      return { type: 'MultiPolygon', coordinates: geometry.coordinates.map(orientRings) };
    default:
      return geometry;
  }
}

/** The simplestyle properties that CalTopo and geojson.io read. A symbol has no color of its own. */
function getStyleProperties(feature: ExportedFeature): Record<string, string> {
  if (findFeatureSymbol(feature)) return { title: feature.name };
  const colorKey = getSymbolKind(feature.geometry) === 'point' ? 'marker-color' : 'stroke';
  return { title: feature.name, [colorKey]: feature.color };
}

export function* writeGeoJson({ features, incident }: ExportDocument): Task<string> {
  const lines = yield* mapItems(features, (feature) =>
    JSON.stringify({
      type: 'Feature',
      properties: { ...getEventAttributes(feature, incident), ...getStyleProperties(feature) },
      geometry: orientGeometry(feature.geometry),
    }),
  );
  return `{"type":"FeatureCollection","features":[\n${lines.join(',\n')}\n]}\n`;
}
