import { hasAllFields } from './featureContent';
import type { Change, CreationReceipt, ServerChange } from './protocol';

/** Builds the rows that `receipts` stand for, from the changes that the device sent. */
export function expandReceipts(receipts: CreationReceipt[], sentChanges: Change[]): ServerChange[] {
  const changesById = new Map(sentChanges.map((change) => [change.changeId, change]));
  return receipts.flatMap(({ changeId, authorId, updatedAt }): ServerChange[] => {
    const change = changesById.get(changeId);
    if (change?.type !== 'feature' || !hasAllFields(change.fields)) return [];
    const { featureId: id, incidentId } = change;
    const record = { id, incidentId, authorId, updatedAt, version: 1, ...change.fields };
    return [{ type: 'feature', record }];
  });
}
