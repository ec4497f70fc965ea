import { dequal as isEqual } from 'dequal/lite';
import { buildFeatureFields, featureFieldsSchema, type FeatureFields } from '../model/feature';
import type { FeatureChange } from './protocol';

export const FEATURE_FIELD_NAMES = Object.keys(featureFieldsSchema.entries);

/** True for the fields of a change that creates a feature. */
export function hasAllFields(fields: Partial<FeatureFields>): fields is FeatureFields {
  return FEATURE_FIELD_NAMES.every((name) => name in fields);
}

/** The editable fields of `feature`, without its id, version and other metadata. */
export function getFeatureFields(feature: FeatureFields): FeatureFields {
  return { ...buildFeatureFields(feature, feature.createdAt), deleted: feature.deleted };
}

export function hasSameContent(a: FeatureFields, b: FeatureFields): boolean {
  return isEqual(getFeatureFields(a), getFeatureFields(b));
}

/** A string that is the same for features with the same content. */
export function getContentKey(feature: FeatureFields): string {
  return JSON.stringify(getFeatureFields(feature));
}

/** The values that `changes` write when applied in order. */
export function combineChanges(changes: Pick<FeatureChange, 'fields'>[]): Partial<FeatureFields> {
  return changes.reduce((fields, change) => ({ ...fields, ...change.fields }), {});
}
