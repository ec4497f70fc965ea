import type { Feature } from '../model/feature';
import type { TransferItem } from './transfer';

/**
 * What the receiver does with a feature of a scope that it can edit.
 * `relay` keeps the receiver's row and queues the sender's changes, for the server to merge.
 */
export type SharedTransferAction = 'add' | 'replace' | 'relay' | 'none';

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
