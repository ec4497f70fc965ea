import { formatCount } from '../units/quantities';
import type { NewFeature } from './feature';
import { getFeatureCategory } from './featureCategory';

function normalizePrefix(prefix: string): string {
  return prefix.toLowerCase().replace(/[\s#-]/g, '');
}

/** The number that follows `prefix` in `name`. "DP-20", "dp 20" and "DP20 east" all give 20. */
function findNameNumber(name: string, prefix: string): number | undefined {
  const [, namePrefix, digits] = /^(\D+)(\d{1,6})(?!\d)/.exec(name) ?? [];
  return namePrefix && normalizePrefix(namePrefix) === normalizePrefix(prefix)
    ? Number(digits)
    : undefined;
}

/** Returns `prefix` followed by one more than the highest number that `existingNames` give it. */
export function getNextName(prefix: string, existingNames: Iterable<string>): string {
  let highestNumber = 0;
  for (const name of existingNames) {
    highestNumber = Math.max(highestNumber, findNameNumber(name, prefix) ?? 0);
  }
  return `${prefix}${highestNumber + 1}`;
}

/** The next name by the convention of the feature's category, such as "DP-21" or "Spot 3". */
export function generateFeatureName(
  feature: NewFeature,
  existingFeatures: { name: string }[],
): string {
  return getNextName(
    getFeatureCategory(feature).namePrefix,
    existingFeatures.map(({ name }) => name),
  );
}

/** Whether the name is only its category's prefix and a number, as `generateFeatureName` gives. */
function hasGeneratedName(feature: NewFeature & { name: string }): boolean {
  const { namePrefix } = getFeatureCategory(feature);
  return feature.name.startsWith(namePrefix) && /^\d+$/.test(feature.name.slice(namePrefix.length));
}

/** A generated name follows a change of category, so "Waypoint 3" becomes "DP-21". Any other stays. */
export function getNameAfterChange(
  original: NewFeature & { name: string },
  changed: NewFeature,
  existingFeatures: { name: string }[],
): string {
  const isPrefixChanged =
    getFeatureCategory(original).namePrefix !== getFeatureCategory(changed).namePrefix;
  return isPrefixChanged && hasGeneratedName(original)
    ? generateFeatureName(changed, existingFeatures)
    : original.name;
}

/** The name of a second feature made from `original`: the next generated name, or else the same one. */
export function getCopyName(
  original: NewFeature & { name: string },
  existingFeatures: { name: string }[],
): string {
  return hasGeneratedName(original)
    ? generateFeatureName(original, existingFeatures)
    : original.name;
}

/** The name or, for an unnamed feature, that of its category. */
export function getFeatureTitle(feature: NewFeature): string {
  return feature.name || getFeatureCategory(feature).name;
}

/** The title of a single feature, or a count: "DP-20", "3 features". */
export function formatFeatureSet(features: NewFeature[]): string {
  const [firstFeature] = features;
  return firstFeature && features.length === 1
    ? getFeatureTitle(firstFeature)
    : formatCount(features.length, 'feature');
}
