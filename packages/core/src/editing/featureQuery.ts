import { containsPosition, getNearestPoint } from '../geo/nearestPoint';
import { getDistanceM } from '../geo/sphere';
import { getFeatureKind, type Feature, type FeatureKind } from '../model/feature';
import { getFeatureCategory, type FeatureCategory } from '../model/featureCategory';
import { getFeatureTitle } from '../model/featureNames';
import type { Position } from '../model/geometry';
import { hasWordPrefixes, splitSearchWords } from '../text/searchWords';

export const FEATURE_ORDERS = ['newest', 'nearest', 'name'] as const;

export type FeatureOrder = (typeof FEATURE_ORDERS)[number];

export interface FeatureFilter {
  text: string;
  /** Null matches every kind. */
  kind: FeatureKind | null;
  /** Null matches every category. */
  categoryCode: string | null;
}

export const NO_FILTER: FeatureFilter = { text: '', kind: null, categoryCode: null };

interface CategoryGroup {
  category: FeatureCategory;
  features: [Feature, ...Feature[]];
}

// Features are immutable, so object identity is a valid cache key.
const searchWordsCache = new WeakMap<Feature, string[]>();

function getSearchWords(feature: Feature): string[] {
  let words = searchWordsCache.get(feature);
  if (!words) {
    const nameWords = splitSearchWords(feature.name);
    // The joined name lets "dp20" find "DP-20".
    words = [
      ...nameWords,
      nameWords.join(''),
      ...splitSearchWords(`${getFeatureCategory(feature).name} ${feature.notes}`),
    ];
    searchWordsCache.set(feature, words);
  }
  return words;
}

/** `text` matches word prefixes of the name, category and notes. */
export function filterFeatures(
  features: Feature[],
  { text, kind, categoryCode }: FeatureFilter,
): Feature[] {
  const queryWords = splitSearchWords(text);
  // Text in another script, or only punctuation, has no search words and is matched literally.
  const literalText = text.trim();
  return features.filter(
    (feature) =>
      (kind === null || getFeatureKind(feature) === kind) &&
      (categoryCode === null || getFeatureCategory(feature).code === categoryCode) &&
      (queryWords.length > 0
        ? hasWordPrefixes(getSearchWords(feature), queryWords)
        : feature.name.includes(literalText)),
  );
}

/** The distance to the nearest point of `feature`; 0 inside a polygon. */
function getFeatureDistanceM({ geometry }: Feature, origin: Position): number {
  return containsPosition(geometry, origin)
    ? 0
    : getDistanceM(origin, getNearestPoint(geometry, origin));
}

function getSortKey(feature: Feature, order: FeatureOrder, origin: Position): number | string {
  switch (order) {
    case 'newest':
      return -feature.updatedAt;
    case 'nearest':
      return getFeatureDistanceM(feature, origin);
    case 'name':
      // Padding sorts "DP-9" before "DP-10".
      return getFeatureTitle(feature)
        .toLowerCase()
        .replace(/\d+/g, (digits) => digits.padStart(12, '0'));
  }
}

/** `origin` is the position from which the order `nearest` is measured. */
export function sortFeatures(
  features: Feature[],
  order: FeatureOrder,
  origin: Position,
): Feature[] {
  return features
    .map((feature) => ({ feature, key: getSortKey(feature, order, origin) }))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key))
    .map(({ feature }) => feature);
}

/** In alphabetical order of the categories that occur. */
export function groupByCategory(features: Feature[]): CategoryGroup[] {
  const groupsByCode = new Map<string, CategoryGroup>();
  for (const feature of features) {
    const category = getFeatureCategory(feature);
    const group = groupsByCode.get(category.code);
    if (group) group.features.push(feature);
    else groupsByCode.set(category.code, { category, features: [feature] });
  }
  return [...groupsByCode.values()].sort((a, b) =>
    a.category.shortName.localeCompare(b.category.shortName),
  );
}
