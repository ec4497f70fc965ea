import type { Change, IncidentChange } from '@wildland/core/sync/protocol';
import type { Database } from '../db/database';
import { applyFeatureChanges, type FeatureBatch, type PushResult } from './applyFeatureChanges';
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
 * Applies `changes` in order. Each transaction locks one scope, so requests cannot deadlock;
 * a request that fails part way is safe to resend.
 */
export async function pushChanges(
  db: Database,
  sender: Sender,
  changes: Change[],
): Promise<PushResult> {
  const results: PushResult[] = [];
  for (const group of groupConsecutiveChanges(changes)) {
    const result = await db.transaction().execute(async (transaction) => {
      if (group.type === 'feature-batch') return applyFeatureChanges(transaction, sender, group);
      const rejected = await applyIncidentChange(transaction, sender, group);
      return { created: [], rejected, writtenRanges: [] };
    });
    results.push(result);
  }
  return {
    created: results.flatMap((result) => result.created),
    rejected: results.flatMap((result) => result.rejected),
    writtenRanges: results.flatMap((result) => result.writtenRanges),
  };
}
