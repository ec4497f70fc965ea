import { takePage } from '@wildland/core/sync/paging';
import type { IncidentOverwrite, ServerChange, SyncCursor } from '@wildland/core/sync/protocol';
import { batchReads } from '../db/batchReads';
import type { Database } from '../db/database';
import { findIncidentRecord } from '../incidents/incidentRecords';
import { listChangedMembers } from '../incidents/memberships';
import { listChangedRemovals } from '../incidents/removals';
import { listChangedRows, type ChangedRow } from './changedRows';
import { readFeatureRows, toServerChange } from './featureRows';
import { readOverwrites } from './notices';
import type { PushedRecords } from './pushedRecords';
import type { Scope, SequenceRange } from './scopes';

interface PulledPage {
  serverChanges: ServerChange[];
  incidentOverwrites: IncidentOverwrite[];
  sequences: SyncCursor['sequences'];
  hasMore: boolean;
}

/** Members who pull the same features at once share one read of each row. */
const readPulledRows = batchReads(async (db, idLists: readonly string[][]) => {
  const rows = await readFeatureRows(db, [...new Set(idLists.flat())]);
  const rowsById = new Map(rows.map((row) => [row.featureId, row]));
  return idLists.map((ids) => [...new Set(ids)].flatMap((id) => rowsById.get(id) ?? []));
});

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

/** Reads one page of rows changed after `since`, and the current row for each of `pushed`. */
export async function pullChanges(
  db: Database,
  { userId, scopes }: { userId: string; scopes: Scope[] },
  since: SyncCursor,
  pushed: PushedRecords,
): Promise<PulledPage> {
  const sequences: SyncCursor['sequences'] = {};
  const serverChanges: ServerChange[] = [];
  const changedRanges: SequenceRange[] = [];
  const changedRows: ChangedRow[] = [];

  for (const { scopeId, sequence, detailsSequence } of scopes) {
    sequences[scopeId] = sequence;
    // `isStaleCursor` has not checked the number for a scope that this request added.
    const sinceSequence = since.sequences[scopeId] ?? 0;
    const afterSequence = sinceSequence > sequence ? 0 : sinceSequence;
    const range = { scopeId, afterSequence, lastSequence: sequence };
    if (detailsSequence > afterSequence || pushed.incidentIds.includes(scopeId)) {
      serverChanges.push(...(await readIncidentChanges(db, userId, range)));
    }
    if (sequence === afterSequence) continue;
    changedRanges.push(range);
    const skippedRanges = pushed.writtenRanges.filter((written) => written.scopeId === scopeId);
    changedRows.push(...(await listChangedRows(db, { ...range, userId, skippedRanges })));
  }

  const page = takePage(changedRows, (row) => row.byteCount);
  const deferredRows = changedRows.slice(page.length);
  for (const { scopeId, sequence } of deferredRows) {
    sequences[scopeId] = Math.min(sequences[scopeId] ?? 0, sequence - 1);
  }

  const pulledIds = page.flatMap((row) => row.featureId ?? []);
  for (const row of await readPulledRows(db, [...pulledIds, ...pushed.featureIds])) {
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
