import type { Feature, FeatureFields, NewFeature } from '@wildland/core/model/feature';
import { getChangedFields } from '@wildland/core/sync/merge';
import { mapItems, runTask, type TaskOptions } from '@wildland/core/time/task';
import { featureCollection } from './collections';
import { addCreation, addUpdate } from './featureWrites';
import type { RepositoryContext } from './repositoryContext';

interface FeatureCreation {
  type: 'create';
  incidentId: string | null;
  feature: NewFeature;
}

interface FeatureUpdate {
  type: 'update';
  /** The feature as the user saw it when the edit began, such as when a form opened. */
  original: Feature;
  fields: Partial<FeatureFields>;
}

export type FeatureEdit = FeatureCreation | FeatureUpdate;

/** Saves features together with their outbox entries. Invalid fields reject the whole save. */
export class FeatureRepository {
  constructor(private readonly context: RepositoryContext) {}

  createFeature(incidentId: string | null, feature: NewFeature): Promise<Feature> {
    return this.context.documents.writeBatch((batch) =>
      addCreation(this.context, batch, { incidentId, feature }),
    );
  }

  /** Saves the `fields` that differ from `original`. `deleted` deletes and restores. */
  async updateFeature(original: Feature, fields: Partial<FeatureFields>): Promise<Feature> {
    const [feature = original] = await this.saveEdits([{ type: 'update', original, fields }]);
    return feature;
  }

  /**
   * Saves all of `edits` or none, and returns the resulting features in the same order. With
   * `taskOptions` the batch is built in time slices, and can be aborted until it commits.
   */
  saveEdits(edits: FeatureEdit[], taskOptions?: TaskOptions): Promise<Feature[]> {
    const { documents } = this.context;
    const updatedIds = edits.flatMap((edit) => (edit.type === 'update' ? edit.original.id : []));
    return documents.writeBatch(async (batch) => {
      const featuresById = await documents.readDocumentsById(featureCollection, updatedIds);
      const addEdit = (edit: FeatureEdit): Feature => {
        if (edit.type === 'create') return addCreation(this.context, batch, edit);
        const { original } = edit;
        const current = featuresById.get(original.id) ?? original;
        const fields = getChangedFields<FeatureFields>(original, edit.fields);
        if (Object.keys(fields).length === 0) return current;
        const feature = addUpdate(this.context, batch, { original, current, fields });
        featuresById.set(feature.id, feature);
        return feature;
      };
      return taskOptions ? runTask(mapItems(edits, addEdit), taskOptions) : edits.map(addEdit);
    });
  }
}
