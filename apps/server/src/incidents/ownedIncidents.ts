import type { SharedIncident } from '@wildland/core/api/accountEndpoints';
import type { Database } from '../db/database';
import { listChangedMembers } from './memberships';

/** The incidents that `userId` owns and that have other members. */
export async function listSharedIncidents(db: Database, userId: string): Promise<SharedIncident[]> {
  const rows = await db
    .selectFrom('incidents')
    .innerJoin('memberships', 'memberships.incidentId', 'incidents.incidentId')
    .select(['incidents.incidentId', 'fields'])
    .where('userId', '=', userId)
    .where('role', '=', 'owner')
    .orderBy('updatedAt', 'desc')
    .execute();

  const incidents: SharedIncident[] = [];
  for (const { incidentId, fields } of rows) {
    const members = await listChangedMembers(db, incidentId, 0);
    const otherMembers = members.filter((member) => member.userId !== userId);
    if (otherMembers.length > 0) incidents.push({ incidentId, name: fields.name, otherMembers });
  }
  return incidents;
}
