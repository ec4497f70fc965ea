import {
  buildFeatureFields,
  featureFieldsSchema,
  type Feature,
  type FeatureFields,
  type NewFeature,
} from '@wildland/core/model/feature';
import { getChangedFields } from '@wildland/core/sync/merge';
import * as v from 'valibot';
import { featureCollection } from './collections';
import type { WriteBatch } from './database/WriteBatch';
import { buildChangeHeader, type RepositoryContext } from './repositoryContext';

const partialFieldsSchema = v.partial(featureFieldsSchema);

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
      this.addCreation(batch, { type: 'create', incidentId, feature }),
    );
  }

  /** Saves the `fields` that differ from `original`. `deleted` deletes and restores. */
  async updateFeature(original: Feature, fields: Partial<FeatureFields>): Promise<Feature> {
    const [feature = original] = await this.saveEdits([{ type: 'update', original, fields }]);
    return feature;
  }

  /** Saves all of `edits` or none, and returns the resulting features in the same order. */
  saveEdits(edits: FeatureEdit[]): Promise<Feature[]> {
    const { documents } = this.context;
    const updatedIds = edits.flatMap((edit) => (edit.type === 'update' ? edit.original.id : []));
    return documents.writeBatch(async (batch) => {
      const featuresById = await documents.readDocumentsById(featureCollection, updatedIds);
      return edits.map((edit) => {
        if (edit.type === 'create') return this.addCreation(batch, edit);
        const feature = this.addUpdate(batch, edit, featuresById.get(edit.original.id));
        featuresById.set(feature.id, feature);
        return feature;
      });
    });
  }

  private addCreation(batch: WriteBatch, creation: FeatureCreation): Feature {
    const { outbox, session, generateId } = this.context;
    const { incidentId } = creation;
    const header = buildChangeHeader(this.context);
    const fields = v.parse(
      featureFieldsSchema,
      buildFeatureFields(creation.feature, header.updatedAt),
    );
    const feature: Feature = {
      ...fields,
      id: generateId(),
      incidentId,
      authorId: session.state.getState().account?.userId ?? null,
      version: 0,
      updatedAt: header.updatedAt,
      localChangeIds: [header.changeId],
    };
    batch.putDocument(featureCollection, feature);
    outbox.appendChange(batch, {
      type: 'feature',
      ...header,
      featureId: feature.id,
      incidentId,
      fields,
    });
    return feature;
  }

  private addUpdate(batch: WriteBatch, update: FeatureUpdate, current = update.original): Feature {
    const changedFields = getChangedFields<FeatureFields>(update.original, update.fields);
    if (Object.keys(changedFields).length === 0) return current;

    // Every edit writes `deleted`, so the per-field merge also decides an edit against a delete.
    const fields = { deleted: false, ...v.parse(partialFieldsSchema, changedFields) };
    const header = buildChangeHeader(this.context, update.original);
    const feature: Feature = {
      ...current,
      ...fields,
      updatedAt: header.updatedAt,
      localChangeIds: [...current.localChangeIds, header.changeId],
    };
    const { id: featureId, incidentId } = feature;
    batch.putDocument(featureCollection, feature);
    this.context.outbox.appendChange(batch, {
      type: 'feature',
      ...header,
      featureId,
      incidentId,
      fields,
    });
    return feature;
  }
}
