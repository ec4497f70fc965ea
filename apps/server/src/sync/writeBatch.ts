import type { Database } from '../db/database';
import { writeFeatureRows, type FeatureRow } from './featureRows';
import { appendHistory } from './history';
import { insertCreations } from './insertCreations';
import type { MergedBatch } from './mergeBatch';
import { appendNotices } from './notices';
import type { SequenceRange } from './scopes';

function isUnedited(row: FeatureRow | undefined): boolean {
  return row?.version === 1 && row.deletedAt === null;
}

/** Writes a batch's rows, history and notices, and returns the sequence numbers of its rows. */
export async function writeBatch(
  transaction: Database,
  scopeId: string,
  senderId: string,
  { rowsById, accepted, notices }: MergedBatch,
): Promise<SequenceRange[]> {
  const creations = accepted.filter(({ recordId }) => isUnedited(rowsById.get(recordId)));
  const edits = accepted.filter(({ recordId }) => !isUnedited(rowsById.get(recordId)));
  const ranges: SequenceRange[] = [];
  if (creations.length > 0) {
    ranges.push(await insertCreations(transaction, scopeId, senderId, creations));
  }
  if (edits.length > 0) {
    const editedRows = [...rowsById.values()].filter((row) => !isUnedited(row));
    ranges.push(await writeFeatureRows(transaction, scopeId, editedRows));
    await appendHistory(transaction, scopeId, senderId, edits);
  }
  await appendNotices(transaction, scopeId, notices);
  return ranges;
}
