import type { Member, MemberKey, Role } from '@wildland/core/model/member';
import type { Database } from '../db/database';
import { publishIncidentChanged } from '../realtime/events';
import { reserveSequences } from '../sync/scopes';

export async function findRole(db: Database, member: MemberKey): Promise<Role | undefined> {
  const row = await db
    .selectFrom('memberships')
    .select('role')
    .where('incidentId', '=', member.incidentId)
    .where('userId', '=', member.userId)
    .executeTakeFirst();
  return row?.role;
}

/** Sorted by incident id, so that transactions which lock several incidents cannot deadlock. */
export function listMemberships(
  db: Database,
  userId: string,
): Promise<Pick<Member, 'incidentId' | 'role'>[]> {
  return db
    .selectFrom('memberships')
    .select(['incidentId', 'role'])
    .where('userId', '=', userId)
    .orderBy('incidentId')
    .execute();
}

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

async function updateMembership(
  transaction: Database,
  { incidentId, userId }: MemberKey,
  columns: { role?: Role },
): Promise<void> {
  const sequence = await reserveSequences(transaction, incidentId, 1);
  await transaction
    .updateTable('memberships')
    .set({ ...columns, sequence })
    .where('incidentId', '=', incidentId)
    .where('userId', '=', userId)
    .execute();
  await publishIncidentChanged(transaction, incidentId);
}

/** Sets the role of `member`. Making them the owner makes `ownerId` an editor. */
export async function setMemberRole(
  transaction: Database,
  ownerId: string,
  { role, ...member }: MemberKey & { role: Role },
): Promise<void> {
  if (role === 'owner') {
    await updateMembership(transaction, { ...member, userId: ownerId }, { role: 'editor' });
  }
  await updateMembership(transaction, member, { role });
}

/** Makes the members of each of the user's incidents pull the user's profile again. */
export async function markMembershipsChanged(db: Database, userId: string): Promise<void> {
  for (const { incidentId } of await listMemberships(db, userId)) {
    await db
      .transaction()
      .execute((transaction) => updateMembership(transaction, { incidentId, userId }, {}));
  }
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
