import { DELETION_RETENTION_MS } from '@wildland/core/sync/retention';
import { featureCollection } from '../collections';
import type { RepositoryContext } from '../repositoryContext';
import { groupByFeature } from './unsentVersions';

/** The 30-day purge for a device without an account, whose changes no server has ever received. */
export function purgeLocalDeletions(context: RepositoryContext): Promise<void> {
  const { documents, outbox, session, clock } = context;
  return documents.writeBatch((batch) => {
    if (session.state.getState().account) return;
    const cutoffMs = clock.getTimeMs() - DELETION_RETENTION_MS;
    for (const [featureId, changes] of groupByFeature(outbox.getChanges())) {
      const lastChange = changes.at(-1);
      if (!lastChange?.fields.deleted || lastChange.updatedAt > cutoffMs) continue;
      batch.removeDocument(featureCollection, featureId);
      for (const { changeId } of changes) outbox.removeChange(batch, changeId);
    }
  });
}
