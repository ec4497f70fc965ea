import type { Feature } from '@wildland/core/model/feature';
import { combineChanges, getFeatureFields } from '@wildland/core/sync/featureContent';
import type { Change, FeatureChange } from '@wildland/core/sync/protocol';
import type { FeatureVersion } from './personalCopies';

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
export function listUnsentVersions(feature: Feature, changes: FeatureChange[]): FeatureVersion[] {
  const featureId = feature.id;
  const fields = getFeatureFields(feature);
  const unapplied = changes.filter(({ changeId }) => !feature.localChangeIds.includes(changeId));
  return [
    ...(unapplied.length < changes.length ? [{ featureId, fields }] : []),
    ...(unapplied.length > 0
      ? [{ featureId, fields: { ...fields, ...combineChanges(unapplied) } }]
      : []),
  ];
}
