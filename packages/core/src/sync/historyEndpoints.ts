import * as v from 'valibot';
import { defineEndpoint } from '../api/endpoint';
import { featureFieldsSchema } from '../model/feature';
import { counterSchema, idSchema, timestampSchema } from '../model/primitives';

const MAX_VERSION = 2 ** 31 - 1;

const versionSchema = v.pipe(counterSchema, v.maxValue(MAX_VERSION));
const fieldNamesSchema = v.array(v.string());

const historyItemSchema = v.object({
  changeId: idSchema,
  version: versionSchema,
  updatedAt: timestampSchema,
  /** Null when the author's account was deleted. */
  authorName: v.nullable(v.string()),
  /** The member who sent the change after receiving it from its author; otherwise null. */
  relayName: v.nullable(v.string()),
  fieldNames: fieldNamesSchema,
  /** The fields in which the change lost to a later concurrent change when it arrived. */
  lostFieldNames: fieldNamesSchema,
  /** The values that the change wrote; empty when they are large. */
  previewFields: v.partial(featureFieldsSchema),
});

export type HistoryItem = v.InferOutput<typeof historyItemSchema>;

/** One page of a feature's history, newest first. */
export const featureHistoryEndpoint = defineEndpoint({
  path: '/features/history',
  requestSchema: v.object({ featureId: idSchema, beforeVersion: v.optional(versionSchema) }),
  responseSchema: v.object({ items: v.array(historyItemSchema) }),
  errorStatuses: { not_found: 404 },
});

/** The feature as it was before `version`, with every value of that version's change applied. */
export const featureVersionEndpoint = defineEndpoint({
  path: '/features/version',
  requestSchema: v.object({ featureId: idSchema, version: versionSchema }),
  responseSchema: featureFieldsSchema,
  errorStatuses: { not_found: 404 },
});
