import type { IncidentRecord } from '@wildland/core/model/incident';
import type { Database } from '../db/database';
import { publishEvent } from '../realtime/events';
import { lockScope } from '../sync/scopes';
import { findIncidentRecord } from './incidentRecords';
import { addMember } from './memberships';

async function findIncidentId(db: Database, inviteCode: string): Promise<string | undefined> {
  const row = await db
    .selectFrom('incidents')
    .select(['incidentId', 'fields'])
    .where('inviteCode', '=', inviteCode)
    .executeTakeFirst();
  return row?.fields.deleted ? undefined : row?.incidentId;
}

/** Returns undefined when `inviteCode` is not valid for `userId`. */
export async function joinIncident(
  transaction: Database,
  userId: string,
  inviteCode: string,
): Promise<IncidentRecord | undefined> {
  const incidentId = await findIncidentId(transaction, inviteCode);
  if (!incidentId) return undefined;
  await lockScope(transaction, incidentId);
  // The owner can replace the code or delete the incident while this waits for the lock.
  if ((await findIncidentId(transaction, inviteCode)) !== incidentId) return undefined;

  const removal = await transaction
    .selectFrom('removals')
    .select(['reason', 'role'])
    .where('incidentId', '=', incidentId)
    .where('userId', '=', userId)
    .where('inviteCode', '=', inviteCode)
    .executeTakeFirst();
  if (removal?.reason === 'removed') return undefined;

  // Otherwise a viewer could become an editor by leaving and entering the same code again.
  const role = removal?.role === 'viewer' ? 'viewer' : 'editor';
  await addMember(transaction, { incidentId, userId, role });
  await publishEvent(transaction, { type: 'access-changed', userId });
  return findIncidentRecord(transaction, incidentId, userId);
}
