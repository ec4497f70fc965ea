import type { Change, IncidentChange, Rejection } from '@wildland/core/sync/protocol';
import type { Database } from '../db/database';
import { applyFeatureChanges, type FeatureBatch } from './applyFeatureChanges';
import { applyIncidentChange } from './applyIncidentChange';
import type { Sender } from './sender';

function groupConsecutiveChanges(changes: Change[]): (IncidentChange | FeatureBatch)[] {
  const groups: (IncidentChange | FeatureBatch)[] = [];
  for (const change of changes) {
    const lastGroup = groups.at(-1);
    if (change.type === 'incident') {
      groups.push(change);
    } else if (lastGroup?.type === 'feature-batch' && lastGroup.incidentId === change.incidentId) {
      lastGroup.changes.push(change);
    } else {
      groups.push({ type: 'feature-batch', incidentId: change.incidentId, changes: [change] });
    }
  }
  return groups;
}

/**
 * Applies `changes` in order and returns those that were rejected. Each transaction locks one scope,
 * so requests cannot deadlock; a request that fails part way is safe to resend.
 */
export async function pushChanges(
  db: Database,
  sender: Sender,
  changes: Change[],
): Promise<Rejection[]> {
  const rejected: Rejection[] = [];
  for (const group of groupConsecutiveChanges(changes)) {
    const groupRejections = await db
      .transaction()
      .execute((transaction) =>
        group.type === 'incident'
          ? applyIncidentChange(transaction, sender, group)
          : applyFeatureChanges(transaction, sender, group),
      );
    rejected.push(...groupRejections);
  }
  return rejected;
}
