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

export function* writeGeoJson({ features, incident }: ExportDocument): Task<string[]> {
  const members = yield* mapItems(features, (feature, index) => {
    const json = JSON.stringify({
      type: 'Feature',
      properties: { ...getEventAttributes(feature, incident), ...getStyleProperties(feature) },
      geometry: orientGeometry(feature.geometry),
    });
    return index === 0 ? json : `,\n${json}`;
  });
  return ['{"type":"FeatureCollection","features":[\n', ...members, '\n]}\n'];
}
