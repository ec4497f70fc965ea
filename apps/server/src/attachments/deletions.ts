import { createFailure, createSuccess, type Result } from '@wildland/core/result';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Database } from '../db/database';
import { publishIncidentChanged } from '../realtime/events';
import { canEditScope } from './attachmentAccess';
import { findAttachmentRow } from './attachmentRows';

/** Reduces each attachment that matches `condition` to a tombstone. */
export async function eraseAttachments(
  transaction: Database,
  condition: Expression<SqlBool>,
): Promise<void> {
  const rows = await transaction
    .updateTable('attachments')
    .set({ status: 'deleted', fileName: '', authorId: null })
    .where(condition)
    .returning('attachmentId')
    .execute();
  await transaction
    .deleteFrom('attachmentChunks')
    .where('attachmentId', '=', sql<string>`any(${rows.map((row) => row.attachmentId)})`)
    .execute();
}

export function deleteAttachment(
  db: Database,
  userId: string,
  attachmentId: string,
): Promise<Result<object, 'forbidden'>> {
  return db.transaction().execute(async (transaction) => {
    const row = await findAttachmentRow(transaction, attachmentId);
    // A device can delete an attachment before its upload has started.
    if (!row) return createSuccess({});
    if (!(await canEditScope(transaction, row.scopeId, userId))) return createFailure('forbidden');
    await eraseAttachments(transaction, sql`attachment_id = ${attachmentId}`);
    if (row.scopeId !== userId) await publishIncidentChanged(transaction, row.scopeId);
    return createSuccess({});
  });
}

/** Leaves no tombstone, so a device that still has the file uploads it from the start. */
export async function deleteAbandonedUploads(db: Database, cutoff: Date): Promise<void> {
  await db
    .deleteFrom('attachments')
    .where('status', '=', 'uploading')
    .where('uploadStartedAt', '<=', cutoff)
    .execute();
}
