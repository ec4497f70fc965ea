import type { Feature } from '../model/feature';
import type { TransferItem } from './transfer';

/**
 * What the receiver does with a feature of a scope that it can edit.
 * `relay` keeps the receiver's row and queues the sender's changes, for the server to merge.
 */
export type SharedTransferAction = 'add' | 'replace' | 'relay' | 'none';

/** Whether a later sync would make the receiver's row for `item` equal to the server's. */
export function canReconcileItem(item: TransferItem, localFeature: Feature | undefined): boolean {
  const { incidentId, version, localChangeIds } = item.feature;
  if (localFeature && localFeature.incidentId !== incidentId) return false;
  // Only an acknowledgement turns a pending row into a synced one, so it needs a change to send.
  return item.changes.length > 0 || (version > 0 && localChangeIds.length === 0);
}

function containsAllChanges(feature: Feature, other: Feature): boolean {
  return (
    feature.version >= other.version &&
    other.localChangeIds.every((changeId) => feature.localChangeIds.includes(changeId))
  );
}

/** `item.changes` must exclude the changes that are already in the receiver's outbox. */
export function getSharedTransferAction(
  item: TransferItem,
  localFeature: Feature | undefined,
): SharedTransferAction {
  if (!localFeature) return 'add';
  const isNewer =
    containsAllChanges(item.feature, localFeature) &&
    !containsAllChanges(localFeature, item.feature);
  if (isNewer) return 'replace';
  return item.changes.length > 0 ? 'relay' : 'none';
}
