import { findFeatureSymbol, getSymbolKind } from '../../symbols/symbolCatalog';
import { mapItems, type Task } from '../../time/task';
import { orientGeometry } from '../ringOrientation';
import { getEventAttributes } from './eventAttributes';
import type { ExportDocument, ExportedFeature } from './exportDocument';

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
