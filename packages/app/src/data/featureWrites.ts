import {
  buildFeatureFields,
  featureFieldsSchema,
  type Feature,
  type FeatureFields,
  type NewFeature,
} from '@wildland/core/model/feature';
import { getOpenConflicts } from '@wildland/core/sync/conflicts';
import type { FeatureChange } from '@wildland/core/sync/protocol';
import * as v from 'valibot';
import { featureCollection } from './collections';
import type { WriteBatch } from './database/WriteBatch';
import { buildChangeHeader, type RepositoryContext } from './repositoryContext';
import { getReplacedFields } from './sync/unsentHistory';

const partialFieldsSchema = v.partial(featureFieldsSchema);

/** Adds a new feature and its outbox entry to `batch`. */
export function addCreation(
  context: RepositoryContext,
  batch: WriteBatch,
  creation: { id?: string; incidentId: string | null; feature: NewFeature },
): Feature {
  const { incidentId, id = context.generateId() } = creation;
  const header = buildChangeHeader(context);
  const { changeId, updatedAt } = header;
  const fields = v.parse(featureFieldsSchema, buildFeatureFields(creation.feature, updatedAt));
  const feature: Feature = {
    ...fields,
    id,
    incidentId,
    authorId: context.session.state.getState().account?.userId ?? null,
    version: 0,
    updatedAt,
    localChangeIds: [changeId],
  };
  const change: FeatureChange = { type: 'feature', ...header, featureId: id, incidentId, fields };
  batch.putDocument(featureCollection, feature);
  context.outbox.appendChange(batch, change);
  return feature;
}

interface Update {
  /** The feature as the user saw it when the edit began. */
  original: Feature;
  /** The feature as it is stored now. */
  current: Feature;
  fields: Partial<FeatureFields>;
  resolvedConflictId?: string;
}

/** Adds an edit that writes all of `update.fields`, and its outbox entry, to `batch`. */
export function addUpdate(context: RepositoryContext, batch: WriteBatch, update: Update): Feature {
  const { original, current, resolvedConflictId } = update;
  const change: FeatureChange = {
    type: 'feature',
    ...buildChangeHeader(context, original),
    featureId: current.id,
    incidentId: current.incidentId,
    // Every edit writes `deleted`, so the per-field merge also decides an edit against a delete.
    fields: { deleted: false, ...v.parse(partialFieldsSchema, update.fields) },
    resolvedConflictId,
  };
  const feature: Feature = {
    ...current,
    ...change.fields,
    ...(current.conflicts && { conflicts: getOpenConflicts(current.conflicts, change) }),
    updatedAt: change.updatedAt,
    localChangeIds: [...current.localChangeIds, change.changeId],
  };
  batch.putDocument(featureCollection, feature);
  context.outbox.appendChange(batch, change, getReplacedFields(context.outbox, current, change));
  return feature;
}
