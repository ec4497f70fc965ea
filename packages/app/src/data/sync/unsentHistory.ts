import type { Feature, FeatureFields } from '@wildland/core/model/feature';
import { getFeatureFields } from '@wildland/core/sync/featureContent';
import { getRecordId, type FeatureChange } from '@wildland/core/sync/protocol';
import type { Outbox } from './Outbox';

/** The values that would be missing from the unsent versions of `feature` once `change` is applied. */
export function getReplacedFields(
  outbox: Outbox,
  feature: Feature,
  change: FeatureChange,
): Partial<FeatureFields> | undefined {
  const earlierEntries = feature.localChangeIds.flatMap(
    (id) => outbox.entries.getDocument(id) ?? [],
  );
  if (earlierEntries.length === 0) return undefined;
  const isFirstWrite = (name: string): boolean =>
    name in change.fields && !earlierEntries.some((entry) => name in entry.change.fields);
  return Object.fromEntries(Object.entries(feature).filter(([name]) => isFirstWrite(name)));
}

/** `feature` as it was after the unsent change `changeId`. */
export function getUnsentVersion(
  outbox: Outbox,
  feature: Feature,
  changeId: string,
): FeatureFields {
  const changes = outbox.getChanges().filter((change) => getRecordId(change) === feature.id);
  const appliedCount = changes.findIndex((change) => change.changeId === changeId) + 1;
  const fields = getFeatureFields(feature);
  for (const laterChange of changes.slice(appliedCount)) {
    Object.assign(fields, outbox.entries.getDocument(laterChange.changeId)?.replacedFields);
  }
  for (const change of changes.slice(0, appliedCount)) Object.assign(fields, change.fields);
  return fields;
}
