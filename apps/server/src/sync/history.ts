import type { FeatureFields } from '@wildland/core/model/feature';
import type { IncidentFields } from '@wildland/core/model/incident';
import type { EditPair, HistoryEntry } from '@wildland/core/sync/merge';
import { getRecordId, type Change } from '@wildland/core/sync/protocol';
import { sql } from 'kysely';
import { matchAnyId, toInputTable } from '../db/arrayParameters';
import type { Database } from '../db/database';

export interface AcceptedChange extends HistoryEntry<FeatureFields & IncidentFields> {
  recordId: string;
  lostFieldNames: string[];
}

export function toAcceptedChange(
  change: Change & { authorId: string },
  version: number,
  overwrites: EditPair<object>[] = [],
): AcceptedChange {
  const { changeId, authorId, updatedAt, fields } = change;
  const lostFieldNames = overwrites
    .filter(({ loser }) => loser.changeId === changeId)
    .flatMap(({ loser }) => Object.keys(loser.fields));
  const recordId = getRecordId(change);
  return { changeId, authorId, updatedAt, fields, version, recordId, lostFieldNames };
}

export async function findAppliedChangeIds(db: Database, changes: Change[]): Promise<Set<string>> {
  const changeIds = changes.map((change) => change.changeId);
  const rows = await db
    .selectFrom('history')
    .select('changeId')
    .where('changeId', '=', matchAnyId(changeIds))
    .execute();
  return new Set(rows.map((row) => row.changeId));
}

export async function readHistoryAfter(
  db: Database,
  scopeId: string,
  recordId: string,
  version: number,
): Promise<HistoryEntry<FeatureFields & IncidentFields>[]> {
  const rows = await db
    .selectFrom('history')
    .select(['changeId', 'authorId', 'version', 'updatedAt', 'fields'])
    .where('scopeId', '=', scopeId)
    .where('recordId', '=', recordId)
    .where('version', '>', version)
    .execute();
  return rows.map((row) => ({ ...row, updatedAt: row.updatedAt.getTime() }));
}

export async function appendHistory(
  db: Database,
  scopeId: string,
  senderId: string,
  changes: AcceptedChange[],
): Promise<void> {
  const input = toInputTable(changes, {
    change_id: ['uuid', (change) => change.changeId],
    record_id: ['uuid', (change) => change.recordId],
    author_id: ['uuid', (change) => change.authorId],
    fields: ['json', (change) => JSON.stringify(change.fields)],
    // `unnest` would flatten an array of arrays, so each list of names is sent as an array literal.
    names: ['text', (change) => `{${Object.keys(change.fields).join()}}`],
    lost_names: ['text', (change) => `{${change.lostFieldNames.join()}}`],
    version: ['integer', (change) => change.version],
    updated_ms: ['float8', (change) => change.updatedAt],
  });
  await sql`
    INSERT INTO history (
      scope_id, change_id, record_id, author_id, relay_id,
      fields, field_names, lost_field_names, version, updated_at
    )
    SELECT ${scopeId}, change_id, record_id, author_id, nullif(${senderId}::uuid, author_id),
      fields, names::text[], lost_names::text[], version, to_timestamp(updated_ms / 1000)
    FROM ${input}
  `.execute(db);
}
