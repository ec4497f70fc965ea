import { INITIAL_CURSOR } from '@wildland/core/sync/protocol';
import type { DocumentStore } from '../database/DocumentStore';
import { syncProgressCollection, type SyncProgress } from './syncCollections';

export async function readSyncProgress(documents: DocumentStore): Promise<SyncProgress> {
  const [progress] = await documents.readDocuments(syncProgressCollection);
  return progress ?? { cursor: INITIAL_CURSOR, syncedAt: null, isRecovering: false };
}
