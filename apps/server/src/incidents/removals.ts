import type { Removal } from '@wildland/core/model/member';
import type { Database } from '../db/database';
import { publishEvent, publishIncidentChanged } from '../realtime/events';
import { reserveSequences } from '../sync/scopes';

/** Replaces a membership with a removal record inside `transaction`. */
export async function removeMember(transaction: Database, removal: Removal): Promise<void> {
  const { incidentId, userId } = removal;
  const sequence = await reserveSequences(transaction, incidentId, 1);
  const { role } = await transaction
    .deleteFrom('memberships')
    .where('incidentId', '=', incidentId)
    .where('userId', '=', userId)
    .returning('role')
    .executeTakeFirstOrThrow();
  const inviteCode = transaction
    .selectFrom('incidents')
    .select('inviteCode')
    .where('incidentId', '=', incidentId);
  await transaction
    .insertInto('removals')
    .values({ ...removal, role, inviteCode, sequence })
    .execute();
  await publishIncidentChanged(transaction, incidentId);
  await publishEvent(transaction, { type: 'access-changed', userId });
}

/** Ends every membership of a deleted incident. `transaction` must hold the scope's lock. */
export async function removeAllMembers(transaction: Database, incidentId: string): Promise<void> {
  const members = await transaction
    .selectFrom('memberships')
    .select('userId')
    .where('incidentId', '=', incidentId)
    .execute();
  for (const { userId } of members) {
    await removeMember(transaction, { incidentId, userId, reason: 'deleted' });
  }
}

/** The incidents that `userId` was a member of and no longer is. */
export function listUserRemovals(db: Database, userId: string): Promise<Removal[]> {
  return db
    .selectFrom('removals')
    .select(['incidentId', 'userId', 'reason'])
    .where('userId', '=', userId)
    .execute();
}

export function listChangedRemovals(
  db: Database,
  incidentId: string,
  afterSequence: number,
): Promise<Removal[]> {
  return db
    .selectFrom('removals')
    .select(['incidentId', 'userId', 'reason'])
    .where('incidentId', '=', incidentId)
    .where('sequence', '>', afterSequence)
    .execute();
}
