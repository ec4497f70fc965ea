import type { Conflict, Feature } from '@wildland/core/model/feature';
import { getConflictCopyId } from '@wildland/core/sync/conflicts';
import { featureCollection } from '../collections';
import type { WriteBatch } from '../database/WriteBatch';
import { addCreation, addUpdate } from '../featureWrites';
import type { RepositoryContext } from '../repositoryContext';
import { isCoveredByConflicts } from './noticeCoverage';
import { addPersonalCopies } from './personalCopies';
import {
  overwriteNoticeCollection,
  rejectedEditCollection,
  syncEventCollection,
  type OverwriteNotice,
  type RejectedEdit,
  type SyncEvent,
} from './syncCollections';
import { movePhoto, readUndeliverablePhotos } from './unsentPhotos';

export type ConflictChoice = 'winner' | 'loser' | 'both';

/** Saves the user's decisions about conflicts, overwritten values and rejected edits. */
export class ReviewRepository {
  constructor(private readonly context: RepositoryContext) {}

  /** `original` is the feature as the user saw it. */
  resolveConflict(original: Feature, conflict: Conflict, choice: ConflictChoice): Promise<void> {
    const { context } = this;
    return context.documents.writeBatch(async (batch) => {
      // The kept values are written even if unchanged, so that an opposite resolution is detected.
      const { fields } = choice === 'loser' ? conflict.loser : conflict.winner;
      addUpdate(context, batch, {
        original,
        current: await this.readCurrent(original),
        fields: { deleted: original.deleted, ...fields },
        resolvedConflictId: conflict.id,
      });
      if (choice === 'both') await this.addConflictCopy(batch, original, conflict);

      const notice = await context.documents.readDocument(overwriteNoticeCollection, original.id);
      if (notice && isCoveredByConflicts(notice, [conflict])) {
        batch.removeDocument(overwriteNoticeCollection, original.id);
      }
    });
  }

  restoreLostValues(original: Feature, notice: OverwriteNotice): Promise<void> {
    return this.context.documents.writeBatch(async (batch) => {
      const current = await this.readCurrent(original);
      addUpdate(this.context, batch, { original, current, fields: notice.lostFields });
      batch.removeDocument(overwriteNoticeCollection, notice.featureId);
    });
  }

  dismissNotices(notices: OverwriteNotice[]): Promise<void> {
    return this.context.documents.writeBatch((batch) => {
      for (const { featureId } of notices) {
        batch.removeDocument(overwriteNoticeCollection, featureId);
      }
    });
  }

  /** Saves a rejected edit as a new one. A feature that no longer exists is created again. */
  retryRejectedEdit(edit: RejectedEdit): Promise<void> {
    const { context } = this;
    return context.documents.writeBatch(async (batch) => {
      const feature = await this.addRetry(batch, edit);
      for (const photo of await readUndeliverablePhotos(context.documents)) {
        if (feature && photo.featureId === edit.featureId) movePhoto(batch, photo, feature);
      }
      batch.removeDocument(rejectedEditCollection, edit.id);
    });
  }

  copyRejectedEdits(edits: RejectedEdit[]): Promise<void> {
    const { documents } = this.context;
    return documents.writeBatch(async (batch) => {
      addPersonalCopies(this.context, batch, edits, await readUndeliverablePhotos(documents));
      for (const { id } of edits) batch.removeDocument(rejectedEditCollection, id);
    });
  }

  discardRejectedEdit({ id }: RejectedEdit): Promise<void> {
    const { documents } = this.context;
    return documents.writeBatch((batch) => batch.removeDocument(rejectedEditCollection, id));
  }

  dismissEvent({ id }: SyncEvent): Promise<void> {
    const { documents } = this.context;
    return documents.writeBatch((batch) => batch.removeDocument(syncEventCollection, id));
  }

  private async readCurrent(original: Feature): Promise<Feature> {
    return (await this.context.documents.readDocument(featureCollection, original.id)) ?? original;
  }

  private async addRetry(batch: WriteBatch, edit: RejectedEdit): Promise<Feature | undefined> {
    const { context } = this;
    const { featureId, incidentId, fields, changedFields } = edit;
    const current = await context.documents.readDocument(featureCollection, featureId);
    if (current) {
      return addUpdate(context, batch, { original: current, current, fields: changedFields });
    }
    return fields.deleted
      ? undefined
      : addCreation(context, batch, { incidentId, feature: fields });
  }

  private async addConflictCopy(
    batch: WriteBatch,
    original: Feature,
    conflict: Conflict,
  ): Promise<void> {
    const id = getConflictCopyId(conflict);
    if (await this.context.documents.readDocument(featureCollection, id)) return;
    const feature = { ...original, ...conflict.loser.fields };
    addCreation(this.context, batch, { id, incidentId: original.incidentId, feature });
  }
}
