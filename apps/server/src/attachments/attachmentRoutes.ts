import { hash } from 'node:crypto';
import type { Endpoint } from '@wildland/core/api/endpoint';
import {
  deleteAttachmentEndpoint,
  downloadChunkEndpoint,
  listAttachmentsEndpoint,
  startUploadEndpoint,
  uploadChunkEndpoint,
} from '@wildland/core/attachments/attachmentEndpoints';
import { createFailure, createSuccess, type Result } from '@wildland/core/result';
import { readCapabilities } from '../billing/entitlements';
import type { ServerContext } from '../context';
import { registerEndpoint } from '../http/registerEndpoint';
import { canReadScope } from './attachmentAccess';
import { findAttachmentRow, listAttachments } from './attachmentRows';
import { deleteAttachment } from './deletions';
import { startUpload, storeChunk } from './uploads';

function registerSubscriberEndpoint<Request, Response, ErrorCode extends string>(
  context: ServerContext,
  endpoint: Endpoint<Request, Response, ErrorCode | 'subscription_required'>,
  handler: (
    body: Request,
    userId: string,
  ) => Promise<Result<NoInfer<Response>, NoInfer<ErrorCode>>>,
): void {
  registerEndpoint(context, endpoint, async ({ body, session: { userId } }) => {
    const { canSync } = await readCapabilities(context, userId);
    return canSync ? handler(body, userId) : createFailure('subscription_required');
  });
}

export function registerAttachmentRoutes(context: ServerContext): void {
  const { db } = context;

  registerSubscriberEndpoint(context, listAttachmentsEndpoint, async (body, userId) => {
    const list = await listAttachments(db, userId);
    const digest = hash('sha256', JSON.stringify(list), 'base64url');
    return createSuccess({ digest, list: digest === body.digest ? null : list });
  });

  registerSubscriberEndpoint(context, startUploadEndpoint, (body, userId) =>
    startUpload(context, userId, body),
  );

  registerSubscriberEndpoint(context, uploadChunkEndpoint, ({ base64, ...chunkKey }, userId) =>
    storeChunk(db, userId, { ...chunkKey, bytes: Buffer.from(base64, 'base64') }),
  );

  registerSubscriberEndpoint(context, downloadChunkEndpoint, async (body, userId) => {
    const row = await findAttachmentRow(db, body.attachmentId);
    const hasChunk = row?.status === 'complete' && body.chunkIndex < row.receivedChunkCount;
    if (!hasChunk || !(await canReadScope(db, row.scopeId, userId)))
      return createFailure('not_found');
    const chunk = await db
      .selectFrom('attachmentChunks')
      .select('bytes')
      .where('attachmentId', '=', body.attachmentId)
      .where('chunkIndex', '=', body.chunkIndex)
      .executeTakeFirst();
    return chunk
      ? createSuccess({ base64: chunk.bytes.toString('base64') })
      : createFailure('not_found');
  });

  registerSubscriberEndpoint(context, deleteAttachmentEndpoint, (body, userId) =>
    deleteAttachment(db, userId, body.attachmentId),
  );
}
