import {
  getChunkBytes,
  getChunkCount,
  MAX_MAP_ATTACHMENT_BYTES,
  MAX_MAP_ATTACHMENT_COUNT,
  type Attachment,
} from '@wildland/core/attachments/attachment';
import { createFailure, createSuccess, type Result } from '@wildland/core/result';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { publishIncidentChanged } from '../realtime/events';
import { lockScope } from '../sync/scopes';
import { canEditScope } from './attachmentAccess';
import { findAttachmentRow } from './attachmentRows';

interface UploadProgress {
  receivedChunkCount: number;
}

async function hasFeature(db: Database, scopeId: string, featureId: string): Promise<boolean> {
  const row = await db
    .selectFrom('features')
    .select('featureId')
    .where('featureId', '=', featureId)
    .where('scopeId', '=', scopeId)
    .where('fields', 'is not', null)
    .executeTakeFirst();
  return row !== undefined;
}

/** An unfinished upload counts at its full size. */
async function fitsQuota(db: Database, scopeId: string, sizeBytes: number): Promise<boolean> {
  const { fileCount, usedBytes } = await db
    .selectFrom('attachments')
    .select(({ fn }) => [fn.countAll().as('fileCount'), fn.sum('sizeBytes').as('usedBytes')])
    .where('scopeId', '=', scopeId)
    .where('status', '!=', 'deleted')
    .executeTakeFirstOrThrow();
  return (
    Number(fileCount) < MAX_MAP_ATTACHMENT_COUNT &&
    Number(usedBytes) + sizeBytes <= MAX_MAP_ATTACHMENT_BYTES
  );
}

/** A device moves an unsent photo to a copy of its feature, and its upload then starts again. */
async function deleteMovedUpload(
  db: Database,
  userId: string,
  { attachmentId, featureId }: { attachmentId: string; featureId: string | null },
): Promise<void> {
  await db
    .deleteFrom('attachments')
    .where('attachmentId', '=', attachmentId)
    .where('authorId', '=', userId)
    .where('status', '=', 'uploading')
    .where('featureId', '!=', featureId)
    .execute();
}

export function startUpload(
  { db, clock }: ServerContext,
  userId: string,
  { id: attachmentId, incidentId, featureId, fileName, sizeBytes, createdAt }: Attachment,
): Promise<Result<UploadProgress, 'forbidden' | 'deleted' | 'feature_missing' | 'quota_exceeded'>> {
  const scopeId = incidentId ?? userId;
  return db.transaction().execute(async (transaction) => {
    if (!(await canEditScope(transaction, scopeId, userId))) return createFailure('forbidden');
    await lockScope(transaction, scopeId);
    await deleteMovedUpload(transaction, userId, { attachmentId, featureId });

    const row = await findAttachmentRow(transaction, attachmentId);
    if (row) {
      if (row.scopeId !== scopeId) return createFailure('forbidden');
      if (row.status === 'deleted') return createFailure('deleted');
      return createSuccess({ receivedChunkCount: row.receivedChunkCount });
    }
    if (featureId !== null && !(await hasFeature(transaction, scopeId, featureId))) {
      return createFailure('feature_missing');
    }
    if (!(await fitsQuota(transaction, scopeId, sizeBytes))) return createFailure('quota_exceeded');

    const nowMs = clock.getTimeMs();
    await transaction
      .insertInto('attachments')
      .values({
        attachmentId,
        scopeId,
        featureId,
        authorId: userId,
        fileName,
        sizeBytes,
        createdAt: new Date(Math.min(createdAt, nowMs)),
        uploadStartedAt: new Date(nowMs),
      })
      .execute();
    return createSuccess({ receivedChunkCount: 0 });
  });
}

export function storeChunk(
  db: Database,
  userId: string,
  chunk: { attachmentId: string; chunkIndex: number; bytes: Buffer },
): Promise<Result<UploadProgress, 'not_found' | 'forbidden' | 'wrong_chunk_size'>> {
  const { attachmentId, chunkIndex, bytes } = chunk;
  return db.transaction().execute(async (transaction) => {
    const row = await findAttachmentRow(transaction, attachmentId);
    if (row?.authorId !== userId) return createFailure('not_found');
    if (!(await canEditScope(transaction, row.scopeId, userId))) return createFailure('forbidden');
    if (row.status !== 'uploading' || chunkIndex !== row.receivedChunkCount) {
      return createSuccess({ receivedChunkCount: row.receivedChunkCount });
    }
    if (bytes.length !== getChunkBytes(row, chunkIndex)) return createFailure('wrong_chunk_size');

    const receivedChunkCount = chunkIndex + 1;
    const isComplete = receivedChunkCount === getChunkCount(row);
    await transaction.insertInto('attachmentChunks').values(chunk).execute();
    await transaction
      .updateTable('attachments')
      .set({ receivedChunkCount, status: isComplete ? 'complete' : 'uploading' })
      .where('attachmentId', '=', attachmentId)
      .execute();
    if (isComplete && row.scopeId !== userId)
      await publishIncidentChanged(transaction, row.scopeId);
    return createSuccess({ receivedChunkCount });
  });
}
