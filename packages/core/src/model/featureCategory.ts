import { findFeatureSymbol, getSymbolKind, type SymbolKind } from '../symbols/symbolCatalog';
import type { NewFeature } from './feature';

/** A symbol, or all features of one kind that have none. */
export interface FeatureCategory {
  code: string;
  name: string;
  shortName: string;
  namePrefix: string;
}

function buildPlainCategory(name: string): FeatureCategory {
  return { code: `plain-${name.toLowerCase()}`, name, shortName: name, namePrefix: `${name} ` };
}

export const PLAIN_CATEGORIES: Record<SymbolKind, FeatureCategory> = {
  point: buildPlainCategory('Waypoint'),
  line: buildPlainCategory('Line'),
  polygon: buildPlainCategory('Polygon'),
};

export function getFeatureCategory(feature: NewFeature): FeatureCategory {
  return findFeatureSymbol(feature) ?? PLAIN_CATEGORIES[getSymbolKind(feature.geometry)];
}
