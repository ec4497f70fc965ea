import { MAX_PAGE_LENGTH, takePage } from '@wildland/core/sync/paging';
import type { IncidentOverwrite, ServerChange, SyncCursor } from '@wildland/core/sync/protocol';
import { sql } from 'kysely';
import type { Database } from '../db/database';
import { findIncidentRecord } from '../incidents/incidentRecords';
import { listChangedMembers } from '../incidents/memberships';
import { listChangedRemovals } from '../incidents/removals';
import { readFeatureRows, toServerChange } from './featureRows';
import { readOverwrites } from './notices';
import type { PushedIds } from './pushedIds';
import type { Scope, SequenceRange } from './scopes';

interface ChangedRow {
  /** Null for a notice. */
  featureId: string | null;
  version: number;
  scopeId: string;
  sequence: number;
  byteCount: number;
}

interface PulledPage {
  serverChanges: ServerChange[];
  incidentOverwrites: IncidentOverwrite[];
  sequences: SyncCursor['sequences'];
  hasMore: boolean;
}

/** Lists up to one more than a page, so that the caller can tell whether a scope is complete. */
function listChangedRows(
  db: Database,
  userId: string,
  range: SequenceRange,
): Promise<ChangedRow[]> {
  const columns = ['scopeId', 'sequence', 'byteCount'] as const;
  const rows = db
    .selectFrom('notices')
    .select([
      sql<string | null>`null::uuid`.as('featureId'),
      sql<number>`0`.as('version'),
      ...columns,
    ])
    .where('userId', '=', userId)
    .unionAll(db.selectFrom('features').select(['featureId', 'version', ...columns]));
  return db
    .selectFrom(rows.as('rows'))
    .selectAll()
    .where('scopeId', '=', range.scopeId)
    .where('sequence', '>', range.afterSequence)
    .where('sequence', '<=', range.lastSequence)
    .orderBy('sequence')
    .limit(MAX_PAGE_LENGTH + 1)
    .execute();
}

async function readIncidentChanges(
  db: Database,
  userId: string,
  { scopeId, afterSequence }: SequenceRange,
): Promise<ServerChange[]> {
  const incident = scopeId !== userId && (await findIncidentRecord(db, scopeId, userId));
  if (!incident) return [];
  const members = await listChangedMembers(db, scopeId, afterSequence);
  const removals = await listChangedRemovals(db, scopeId, afterSequence);
  return [
    { type: 'incident', record: incident },
    ...members.map((record): ServerChange => ({ type: 'member', record })),
    ...removals.map((record): ServerChange => ({ type: 'removal', record })),
  ];
}

/** Reads one page of rows changed after `since`, and the current row for each of `pushedIds`. */
export async function pullChanges(
  db: Database,
  { userId, scopes }: { userId: string; scopes: Scope[] },
  since: SyncCursor,
  pushedIds: PushedIds,
): Promise<PulledPage> {
  const sequences: SyncCursor['sequences'] = {};
  const serverChanges: ServerChange[] = [];
  const changedRanges: SequenceRange[] = [];
  const changedRows: ChangedRow[] = [];

  for (const { scopeId, sequence, detailsSequence } of scopes) {
    sequences[scopeId] = sequence;
    const range = { scopeId, afterSequence: since.sequences[scopeId] ?? 0, lastSequence: sequence };
    if (detailsSequence > range.afterSequence || pushedIds.incidentIds.includes(scopeId)) {
      serverChanges.push(...(await readIncidentChanges(db, userId, range)));
    }
    if (sequence === range.afterSequence) continue;
    changedRanges.push(range);
    changedRows.push(...(await listChangedRows(db, userId, range)));
  }

  const hasReceipt = ({ featureId, version }: ChangedRow): boolean =>
    featureId !== null && version === 1 && pushedIds.createdFeatureIds.has(featureId);
  const page = takePage(changedRows, (row) => (hasReceipt(row) ? 0 : row.byteCount));
  const deferredRows = changedRows.slice(page.length);
  for (const { scopeId, sequence } of deferredRows) {
    sequences[scopeId] = Math.min(sequences[scopeId] ?? 0, sequence - 1);
  }

  const pulledIds = page.filter((row) => !hasReceipt(row)).flatMap((row) => row.featureId ?? []);
  for (const row of await readFeatureRows(db, [...pulledIds, ...pushedIds.featureIds])) {
    // A pushed id can name a feature in a scope that this user cannot read.
    if (row.scopeId in sequences) serverChanges.push(toServerChange(row, userId));
  }

  const incidentOverwrites: IncidentOverwrite[] = [];
  for (const range of changedRanges) {
    const notices = page.filter((row) => row.scopeId === range.scopeId && row.featureId === null);
    const lastSequence = notices.at(-1)?.sequence;
    if (lastSequence === undefined) continue;
    for (const record of await readOverwrites(db, userId, { ...range, lastSequence })) {
      if ('featureId' in record) serverChanges.push({ type: 'overwrite', record });
      else incidentOverwrites.push(record);
    }
  }
  return { serverChanges, incidentOverwrites, sequences, hasMore: deferredRows.length > 0 };
}
