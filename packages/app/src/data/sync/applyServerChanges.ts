import type { Overwrite, ServerChange } from '@wildland/core/sync/protocol';
import {
  featureCollection,
  getMemberId,
  incidentCollection,
  memberCollection,
} from '../collections';
import type { DocumentStore } from '../database/DocumentStore';
import type { WriteBatch } from '../database/WriteBatch';
import { containsLostValues } from './noticeCoverage';
import {
  overwriteNoticeCollection,
  tombstoneCollection,
  type OverwriteNotice,
} from './syncCollections';

/** A record with outbox entries is skipped; the server sends it again with their acknowledgement. */
function applyRecord(batch: WriteBatch, change: ServerChange, pendingRecordIds: Set<string>): void {
  if ('id' in change.record && pendingRecordIds.has(change.record.id)) return;
  switch (change.type) {
    case 'feature':
      batch.putDocument(featureCollection, { localChangeIds: [], ...change.record });
      break;
    case 'incident':
      batch.putDocument(incidentCollection, { localChangeIds: [], ...change.record });
      break;
    case 'member':
      batch.putDocument(memberCollection, change.record);
      break;
    case 'removal':
      batch.removeDocument(memberCollection, getMemberId(change.record));
      break;
    case 'tombstone':
      batch.removeDocument(featureCollection, change.record.id);
      batch.putDocument(tombstoneCollection, change.record);
      break;
    case 'overwrite':
      break;
  }
}

function extendNotice(
  notice: OverwriteNotice | undefined,
  { loser, ...overwrite }: Overwrite,
): OverwriteNotice {
  return {
    ...overwrite,
    changeIds: [...(notice?.changeIds ?? []), loser.changeId],
    lostFields: { ...notice?.lostFields, ...loser.fields },
  };
}

/** Stores new notices, and drops those whose values are back on the map or whose feature is purged. */
async function updateNotices(
  documents: DocumentStore,
  batch: WriteBatch,
  changes: ServerChange[],
): Promise<void> {
  const notices = await documents.readDocuments(overwriteNoticeCollection);
  const noticesByFeatureId = new Map(notices.map((notice) => [notice.featureId, notice]));
  for (const { type, record } of changes) {
    if (type !== 'overwrite') continue;
    const notice = extendNotice(noticesByFeatureId.get(record.featureId), record);
    noticesByFeatureId.set(record.featureId, notice);
    batch.putDocument(overwriteNoticeCollection, notice);
  }
  for (const { type, record } of changes) {
    if (type !== 'feature' && type !== 'tombstone') continue;
    const notice = noticesByFeatureId.get(record.id);
    if (notice && (type === 'tombstone' || containsLostValues(record, notice))) {
      batch.removeDocument(overwriteNoticeCollection, record.id);
    }
  }
}

export async function applyServerChanges(
  documents: DocumentStore,
  batch: WriteBatch,
  changes: ServerChange[],
  pendingRecordIds: Set<string>,
): Promise<void> {
  for (const change of changes) applyRecord(batch, change, pendingRecordIds);
  await updateNotices(documents, batch, changes);
}
