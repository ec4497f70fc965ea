import { canEditFeature } from '@wildland/core/access/roles';
import type { Database } from '../db/database';
import { findRole } from '../incidents/memberships';

export async function canReadScope(
  db: Database,
  scopeId: string,
  userId: string,
): Promise<boolean> {
  return scopeId === userId || (await findRole(db, { incidentId: scopeId, userId })) !== undefined;
}

export async function canEditScope(
  db: Database,
  scopeId: string,
  userId: string,
): Promise<boolean> {
  if (scopeId === userId) return true;
  const role = await findRole(db, { incidentId: scopeId, userId });
  if (!role) return false;
  const { fields } = await db
    .selectFrom('incidents')
    .select('fields')
    .where('incidentId', '=', scopeId)
    .executeTakeFirstOrThrow();
  return canEditFeature({ role, status: fields.status });
}
