import type { Feature, FeatureFields } from '@wildland/core/model/feature';
import { combineChanges, getFeatureFields } from '@wildland/core/sync/featureContent';
import type { Change, FeatureChange } from '@wildland/core/sync/protocol';

export function groupByFeature(changes: Change[]): Map<string, FeatureChange[]> {
  const changesByFeatureId = new Map<string, FeatureChange[]>();
  for (const change of changes) {
    if (change.type !== 'feature') continue;
    const group = changesByFeatureId.get(change.featureId) ?? [];
    group.push(change);
    changesByFeatureId.set(change.featureId, group);
  }
  return changesByFeatureId;
}

/**
 * The versions of `feature` that together hold the values of its unsent `changes`: the row itself,
 * and a second one when a transfer queued changes without applying them to the row.
 */
export function listUnsentVersions(feature: Feature, changes: FeatureChange[]): FeatureFields[] {
  const fields = getFeatureFields(feature);
  const unapplied = changes.filter(({ changeId }) => !feature.localChangeIds.includes(changeId));
  return [
    ...(unapplied.length < changes.length ? [fields] : []),
    ...(unapplied.length > 0 ? [{ ...fields, ...combineChanges(unapplied) }] : []),
  ];
}
