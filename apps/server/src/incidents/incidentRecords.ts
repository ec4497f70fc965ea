import { canReadInviteCode } from '@wildland/core/access/roles';
import type { IncidentRecord } from '@wildland/core/model/incident';
import type { Database } from '../db/database';

/** The incident as `userId` may see it; undefined when it does not exist or they are not a member. */
export async function findIncidentRecord(
  db: Database,
  incidentId: string,
  userId: string,
): Promise<IncidentRecord | undefined> {
  const row = await db
    .selectFrom('incidents')
    .innerJoin('memberships', 'memberships.incidentId', 'incidents.incidentId')
    .select(['fields', 'role', 'inviteCode', 'version', 'updatedAt'])
    .where('incidents.incidentId', '=', incidentId)
    .where('userId', '=', userId)
    .executeTakeFirst();
  if (!row) return undefined;

  return {
    ...row.fields,
    id: incidentId,
    role: row.role,
    inviteCode: canReadInviteCode(row.role) ? row.inviteCode : null,
    version: row.version,
    updatedAt: row.updatedAt.getTime(),
  };
}
