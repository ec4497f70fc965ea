import type { Member } from '@wildland/core/model/member';
import type { Database } from '../db/database';
import { publishIncidentChanged } from '../realtime/events';
import { reserveSequences } from '../sync/scopes';

/** Adds a member inside `transaction`. An existing member keeps their role. */
export async function addMember(
  transaction: Database,
  member: Pick<Member, 'incidentId' | 'userId' | 'role'>,
): Promise<void> {
  const sequence = await reserveSequences(transaction, member.incidentId, 1);
  await transaction
    .insertInto('memberships')
    .values({ ...member, sequence })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await transaction
    .deleteFrom('removals')
    .where('incidentId', '=', member.incidentId)
    .where('userId', '=', member.userId)
    .execute();
  await publishIncidentChanged(transaction, member.incidentId);
}

export async function listChangedMembers(
  db: Database,
  incidentId: string,
  afterSequence: number,
): Promise<Member[]> {
  const rows = await db
    .selectFrom('memberships')
    .innerJoin('users', 'users.userId', 'memberships.userId')
    .select(['incidentId', 'users.userId', 'role', 'joinedAt', 'displayName', 'callsign'])
    .where('incidentId', '=', incidentId)
    .where('sequence', '>', afterSequence)
    .execute();
  return rows.map((row) => ({ ...row, joinedAt: row.joinedAt.getTime() }));
}
