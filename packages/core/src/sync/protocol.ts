import * as v from 'valibot';
import { defineEndpoint } from '../api/endpoint';
import { accountSchema } from '../model/account';
import { featureEditSchema, featureFieldsSchema, featureRecordSchema } from '../model/feature';
import { incidentFieldsSchema, incidentRecordSchema } from '../model/incident';
import { memberSchema, removalSchema } from '../model/member';
import { counterSchema, idSchema, timestampSchema } from '../model/primitives';
import { MAX_PAGE_LENGTH } from './paging';

const MAX_REQUEST_BYTES = 40 * 1024 * 1024;

const changeEntries = {
  changeId: idSchema,
  /** The last server version that the device had applied when the edit began. */
  baseVersion: counterSchema,
  /** The changes that the device had applied on top of `baseVersion`. */
  baseChangeIds: v.array(idSchema),
  updatedAt: timestampSchema,
};

export const featureChangeSchema = v.object({
  type: v.literal('feature'),
  ...changeEntries,
  featureId: idSchema,
  incidentId: v.nullable(idSchema),
  fields: v.partial(featureFieldsSchema),
  resolvedConflictId: v.optional(idSchema),
  /** Present on a change that reached the sending device by transfer from its author. */
  authorId: v.optional(idSchema),
});

const incidentChangeSchema = v.object({
  type: v.literal('incident'),
  ...changeEntries,
  incidentId: idSchema,
  fields: v.partial(incidentFieldsSchema),
});

/** One saved edit. `fields` holds every field for a create, and the changed ones otherwise. */
export const changeSchema = v.variant('type', [featureChangeSchema, incidentChangeSchema]);

export type Change = v.InferOutput<typeof changeSchema>;
export type FeatureChange = v.InferOutput<typeof featureChangeSchema>;
export type IncidentChange = v.InferOutput<typeof incidentChangeSchema>;

export function getRecordId(change: Change): string {
  return change.type === 'feature' ? change.featureId : change.incidentId;
}

const cursorSchema = v.object({
  /** Changes when the server is restored from a backup. Null before the first sync. */
  epoch: v.nullable(idSchema),
  /** The last sequence number pulled per scope: an incident id, or the user id for the personal map. */
  sequences: v.record(idSchema, counterSchema),
});

export type SyncCursor = v.InferOutput<typeof cursorSchema>;

export const INITIAL_CURSOR: SyncCursor = { epoch: null, sequences: {} };

/** Values of the receiving user that lost to a concurrent change. */
const overwriteSchema = v.object({
  featureId: idSchema,
  incidentId: v.nullable(idSchema),
  loser: featureEditSchema,
  winner: v.pick(featureEditSchema, ['authorId', 'updatedAt']),
});

export type Overwrite = v.InferOutput<typeof overwriteSchema>;

/** Incident details of the receiving user that lost to a concurrent change. */
const incidentOverwriteSchema = v.object({
  incidentId: idSchema,
  lostFields: v.partial(incidentFieldsSchema),
});

export type IncidentOverwrite = v.InferOutput<typeof incidentOverwriteSchema>;

// A released app refuses a response with a type that it does not know, so a new one needs a new field.
const serverChangeSchema = v.variant('type', [
  v.object({ type: v.literal('feature'), record: featureRecordSchema }),
  v.object({ type: v.literal('incident'), record: incidentRecordSchema }),
  v.object({ type: v.literal('member'), record: memberSchema }),
  v.object({ type: v.literal('removal'), record: removalSchema }),
  v.object({ type: v.literal('overwrite'), record: overwriteSchema }),
  /** A feature that was purged. */
  v.object({ type: v.literal('tombstone'), record: v.object({ id: idSchema }) }),
]);

export type ServerChange = v.InferOutput<typeof serverChangeSchema>;

const rejectionSchema = v.object({
  changeId: idSchema,
  reason: v.picklist(['invalid', 'forbidden', 'archived', 'not_found', 'purged']),
});

export type Rejection = v.InferOutput<typeof rejectionSchema>;
export type RejectionReason = Rejection['reason'];

/** Stands for version 1 of a feature, whose fields the device knows from the change that it sent. */
const creationReceiptSchema = v.omit(featureEditSchema, ['fields']);

export type CreationReceipt = v.InferOutput<typeof creationReceiptSchema>;

const syncRequestSchema = v.object({
  since: cursorSchema,
  // The server applies `changeSchema` to each item, so that an invalid one is rejected alone.
  changes: v.pipe(v.array(v.looseObject({ changeId: idSchema })), v.maxLength(MAX_PAGE_LENGTH)),
  clientTime: timestampSchema,
});

export type SyncRequest = v.InferOutput<typeof syncRequestSchema>;

const syncResponseSchema = v.object({
  /** `paused`: the user has no entitlement. `reset`: the cursor dates from before a restore. */
  status: v.picklist(['ok', 'paused', 'reset']),
  /** How many of the request's changes, from the first, were acknowledged or rejected. */
  processedCount: counterSchema,
  /** One page of pulled rows, plus the current row for each processed change not in `created`. */
  serverChanges: v.array(serverChangeSchema),
  incidentOverwrites: v.optional(v.array(incidentOverwriteSchema)),
  created: v.array(creationReceiptSchema),
  /** Every processed change that is not listed here is acknowledged. */
  rejected: v.array(rejectionSchema),
  cursor: cursorSchema,
  hasMore: v.boolean(),
  account: accountSchema,
});

export type SyncResponse = v.InferOutput<typeof syncResponseSchema>;

export const syncEndpoint = defineEndpoint({
  path: '/sync',
  requestSchema: syncRequestSchema,
  responseSchema: syncResponseSchema,
  errorStatuses: {},
  maxRequestBytes: MAX_REQUEST_BYTES,
});
