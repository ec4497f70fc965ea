import * as v from 'valibot';
import { defineEndpoint, emptyBodySchema } from '../api/endpoint';
import { counterSchema, idSchema } from '../model/primitives';
import { attachmentSchema, CHUNK_BYTES } from './attachment';

const base64Schema = v.pipe(v.string(), v.base64());
const chunkKeyEntries = { attachmentId: idSchema, chunkIndex: counterSchema };
const uploadProgressSchema = v.object({ receivedChunkCount: counterSchema });
const ACCESS_STATUSES = { subscription_required: 402, forbidden: 403 };

const attachmentListSchema = v.object({
  incidentIds: v.array(idSchema),
  /** Only those whose upload is complete. */
  attachments: v.array(attachmentSchema),
  deletedIds: v.array(idSchema),
});

export type AttachmentList = v.InferOutput<typeof attachmentListSchema>;

/** Lists the attachments of all the user's maps. `list` is null when `digest` is still current. */
export const listAttachmentsEndpoint = defineEndpoint({
  path: '/attachments/list',
  requestSchema: v.object({ digest: v.nullable(v.string()) }),
  responseSchema: v.object({ digest: v.string(), list: v.nullable(attachmentListSchema) }),
  errorStatuses: { subscription_required: 402 },
});

/** Starts an upload, or returns the progress of one that was interrupted. */
export const startUploadEndpoint = defineEndpoint({
  path: '/attachments/start-upload',
  requestSchema: attachmentSchema,
  responseSchema: uploadProgressSchema,
  errorStatuses: { ...ACCESS_STATUSES, feature_missing: 404, deleted: 410, quota_exceeded: 413 },
});

/** Only the chunk at index `receivedChunkCount` is stored, so a repeated request is harmless. */
export const uploadChunkEndpoint = defineEndpoint({
  path: '/attachments/upload-chunk',
  requestSchema: v.object({ ...chunkKeyEntries, base64: base64Schema }),
  responseSchema: uploadProgressSchema,
  errorStatuses: { ...ACCESS_STATUSES, not_found: 404, wrong_chunk_size: 422 },
  maxRequestBytes: 2 * CHUNK_BYTES,
});

export const downloadChunkEndpoint = defineEndpoint({
  path: '/attachments/download-chunk',
  requestSchema: v.object(chunkKeyEntries),
  responseSchema: v.object({ base64: v.string() }),
  errorStatuses: { subscription_required: 402, not_found: 404 },
});

export const deleteAttachmentEndpoint = defineEndpoint({
  path: '/attachments/delete',
  requestSchema: v.object({ attachmentId: idSchema }),
  responseSchema: emptyBodySchema,
  errorStatuses: ACCESS_STATUSES,
});
