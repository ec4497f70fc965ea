import { DELETION_RETENTION_MS } from '@wildland/core/sync/retention';
import { sql } from 'kysely';
import { deleteAbandonedUploads, eraseAttachments } from '../attachments/deletions';
import type { Database } from '../db/database';
import { lockScope, reserveSequences } from './scopes';

const ERASED_FEATURE = { fields: null, conflicts: null, authorId: null, deletedAt: null };

/** The row stays, so that a device that resends the change still gets an acknowledgement. */
const ERASED_HISTORY = {
  fields: '{}',
  fieldNames: [],
  lostFieldNames: [],
  authorId: null,
  relayId: null,
};

async function purgeFeatures(transaction: Database, scopeId: string, cutoff: Date): Promise<void> {
  await lockScope(transaction, scopeId);
  const rows = await transaction
    .selectFrom('features')
    .select('featureId')
    .where('scopeId', '=', scopeId)
    .where('deletedAt', '<=', cutoff)
    .execute();
  const featureIds = rows.map((row) => row.featureId);
  const firstSequence = await reserveSequences(transaction, scopeId, featureIds.length);

  // Each tombstone gets a new sequence number, so that every device pulls it.
  await transaction
    .updateTable('features')
    .from(sql`unnest(${featureIds}::uuid[]) WITH ORDINALITY`.as<'purged'>(sql`purged (id, rank)`))
    .set({ ...ERASED_FEATURE, sequence: sql`${firstSequence - 1} + purged.rank` })
    .where('features.featureId', '=', sql<string>`purged.id`)
    .execute();
  await transaction
    .updateTable('history')
    .set(ERASED_HISTORY)
    .where('scopeId', '=', scopeId)
    .where('recordId', '=', sql<string>`any(${featureIds})`)
    .execute();
  await transaction
    .deleteFrom('notices')
    .where('scopeId', '=', scopeId)
    .where('featureId', '=', sql<string>`any(${featureIds})`)
    .execute();
  await eraseAttachments(transaction, sql`feature_id = any(${featureIds})`);
}

/** Erases an incident's content. Its row stays, because absent devices still need their removals. */
async function purgeIncident(transaction: Database, incidentId: string): Promise<void> {
  const isInIncident = sql<boolean>`scope_id = ${incidentId}`;
  await transaction.updateTable('scopes').set({ deletedAt: null }).where(isInIncident).execute();
  await transaction.updateTable('features').set(ERASED_FEATURE).where(isInIncident).execute();
  await transaction.updateTable('history').set(ERASED_HISTORY).where(isInIncident).execute();
  await transaction.deleteFrom('notices').where(isInIncident).execute();
  await eraseAttachments(transaction, isInIncident);
  await transaction
    .updateTable('incidents')
    .set({ fields: JSON.stringify({ deleted: true }) })
    .where('incidentId', '=', incidentId)
    .execute();
}

/** Erases the content and history of everything deleted at least 30 days before `nowMs`. */
export async function purgeDeletedRecords(db: Database, nowMs: number): Promise<void> {
  const cutoff = new Date(nowMs - DELETION_RETENTION_MS);
  const deletedScopes = db.selectFrom('scopes').select('scopeId').where('deletedAt', '<=', cutoff);
  for (const { scopeId } of await deletedScopes.execute()) {
    await db.transaction().execute((transaction) => purgeIncident(transaction, scopeId));
  }

  const scopesWithDeletions = db
    .selectFrom('features')
    .select('scopeId')
    .distinct()
    .where('deletedAt', '<=', cutoff);
  for (const { scopeId } of await scopesWithDeletions.execute()) {
    await db.transaction().execute((transaction) => purgeFeatures(transaction, scopeId, cutoff));
  }
  await deleteAbandonedUploads(db, cutoff);
}
