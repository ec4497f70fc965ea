import type { FeatureFields } from '@wildland/core/model/feature';
import type { IncidentFields } from '@wildland/core/model/incident';
import type { HistoryEntry } from '@wildland/core/sync/merge';
import type { Change } from '@wildland/core/sync/protocol';
import { sql } from 'kysely';
import type { Database } from '../db/database';

/** A change with the version of the record that it produced. */
export type Accepted<ChangeType extends Change> = ChangeType & { version: number };

export async function findAppliedChangeIds(db: Database, changes: Change[]): Promise<Set<string>> {
  const changeIds = changes.map((change) => change.changeId);
  const rows = await db
    .selectFrom('history')
    .select('changeId')
    .where('changeId', '=', sql<string>`any(${changeIds})`)
    .execute();
  return new Set(rows.map((row) => row.changeId));
}

/** The history of the record that `change` edits, after the change's `baseVersion`. */
export async function readHistoryAfterBase(
  db: Database,
  scopeId: string,
  change: Change,
): Promise<HistoryEntry<FeatureFields & IncidentFields>[]> {
  const featureId = change.type === 'feature' ? change.featureId : null;
  const rows = await db
    .selectFrom('history')
    .select(['changeId', 'version', 'updatedAt', 'fields'])
    .where('scopeId', '=', scopeId)
    .where('featureId', featureId === null ? 'is' : '=', featureId)
    .where('version', '>', change.baseVersion)
    .execute();
  return rows.map((row) => ({ ...row, updatedAt: row.updatedAt.getTime() }));
}

export async function appendHistory(
  db: Database,
  authorId: string,
  changes: Accepted<Change>[],
): Promise<void> {
  const rows = changes.map((change) => ({
    changeId: change.changeId,
    scopeId: change.incidentId ?? authorId,
    featureId: change.type === 'feature' ? change.featureId : null,
    authorId,
    fields: JSON.stringify(change.fields),
    version: change.version,
    updatedAt: new Date(change.updatedAt),
  }));
  await db.insertInto('history').values(rows).execute();
}
