import { MAX_PAGE_LENGTH, takePage } from '@wildland/core/sync/paging';
import type { Change, ServerChange, SyncCursor, SyncResponse } from '@wildland/core/sync/protocol';
import type { Database } from '../db/database';
import { findIncidentRecord } from '../incidents/incidentRecords';
import { listChangedMembers } from '../incidents/memberships';
import { readFeatureRows, toFeatureRecord } from './featureRows';
import { listScopes, type Scope } from './scopes';

interface ChangedScope extends Scope {
  pulledSequence: number;
}

interface ChangedFeature {
  featureId: string;
  scopeId: string;
  sequence: number;
  byteCount: number;
}

/** Lists up to one more than a page, so that the caller can tell whether a scope is complete. */
function listChangedFeatures(db: Database, scope: ChangedScope): Promise<ChangedFeature[]> {
  return db
    .selectFrom('features')
    .select(['featureId', 'scopeId', 'sequence', 'byteCount'])
    .where('scopeId', '=', scope.scopeId)
    .where('sequence', '>', scope.pulledSequence)
    .where('sequence', '<=', scope.sequence)
    .orderBy('sequence')
    .limit(MAX_PAGE_LENGTH + 1)
    .execute();
}

async function readIncidentChanges(
  db: Database,
  userId: string,
  { incidentId, pulledSequence }: ChangedScope,
): Promise<ServerChange[]> {
  const incident = incidentId && (await findIncidentRecord(db, incidentId, userId));
  if (!incident) return [];
  const members = await listChangedMembers(db, incident.id, pulledSequence);
  return [
    { type: 'incident', record: incident },
    ...members.map((record): ServerChange => ({ type: 'member', record })),
  ];
}

/** Reads one page of rows changed after `since`, and the current row for each of `pushedChanges`. */
export async function pullChanges(
  db: Database,
  userId: string,
  since: SyncCursor,
  pushedChanges: Change[],
): Promise<Pick<SyncResponse, 'serverChanges' | 'cursor' | 'hasMore'>> {
  const pushedIncidentIds = new Set(pushedChanges.map((change) => change.incidentId));
  const sequences: SyncCursor['sequences'] = {};
  const serverChanges: ServerChange[] = [];
  const changedFeatures: ChangedFeature[] = [];

  for (const scope of await listScopes(db, userId)) {
    sequences[scope.scopeId] = scope.sequence;
    const pulledSequence = since.sequences[scope.scopeId] ?? 0;
    if (pulledSequence >= scope.sequence && !pushedIncidentIds.has(scope.incidentId)) continue;
    serverChanges.push(...(await readIncidentChanges(db, userId, { ...scope, pulledSequence })));
    changedFeatures.push(...(await listChangedFeatures(db, { ...scope, pulledSequence })));
  }

  const page = takePage(changedFeatures, (feature) => feature.byteCount);
  const deferredFeatures = changedFeatures.slice(page.length);
  for (const { scopeId, sequence } of deferredFeatures) {
    sequences[scopeId] = Math.min(sequences[scopeId] ?? 0, sequence - 1);
  }

  const pushedFeatures = pushedChanges.filter((change) => change.type === 'feature');
  const featureIds = [...page, ...pushedFeatures].map(({ featureId }) => featureId);
  for (const row of await readFeatureRows(db, featureIds)) {
    // A pushed id can name a feature in a scope that this user cannot read.
    if (row.scopeId in sequences) {
      serverChanges.push({ type: 'feature', record: toFeatureRecord(row, userId) });
    }
  }
  return { serverChanges, cursor: { sequences }, hasMore: deferredFeatures.length > 0 };
}
