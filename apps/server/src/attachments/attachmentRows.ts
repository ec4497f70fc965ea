import type { AttachmentList } from '@wildland/core/attachments/attachmentEndpoints';
import type { Selectable } from 'kysely';
import type { Database } from '../db/database';
import { listMemberships } from '../incidents/memberships';
import type { AttachmentTables } from './attachmentTables';

/** Inside a transaction, the row stays locked until it ends. */
export function findAttachmentRow(
  db: Database,
  attachmentId: string,
): Promise<Selectable<AttachmentTables['attachments']> | undefined> {
  return db
    .selectFrom('attachments')
    .selectAll()
    .where('attachmentId', '=', attachmentId)
    .$if(db.isTransaction, (query) => query.forNoKeyUpdate())
    .executeTakeFirst();
}

export async function listAttachments(db: Database, userId: string): Promise<AttachmentList> {
  const incidentIds = (await listMemberships(db, userId)).map(({ incidentId }) => incidentId);
  const rows = await db
    .selectFrom('attachments')
    .selectAll()
    .where('scopeId', 'in', [userId, ...incidentIds])
    .orderBy('attachmentId')
    .execute();
  return {
    incidentIds,
    attachments: rows
      .filter(({ status }) => status === 'complete')
      .map((row) => ({
        id: row.attachmentId,
        incidentId: row.scopeId === userId ? null : row.scopeId,
        featureId: row.featureId,
        authorId: row.authorId,
        fileName: row.fileName,
        sizeBytes: row.sizeBytes,
        createdAt: row.createdAt.getTime(),
      })),
    deletedIds: rows.filter(({ status }) => status === 'deleted').map((row) => row.attachmentId),
  };
}
