import { randomUUID } from 'node:crypto';
import type { MemberKey } from '@wildland/core/model/member';
import { createFailure, createSuccess, type Result } from '@wildland/core/result';
import { deleteCustomer } from '../billing/customers';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { findIncidentRecord } from '../incidents/incidentRecords';
import { listMemberships, setMemberRole } from '../incidents/memberships';
import { listSharedIncidents } from '../incidents/ownedIncidents';
import { removeMember } from '../incidents/removals';
import { publishEvent } from '../realtime/events';
import { applyIncidentChange } from '../sync/applyIncidentChange';
import { lockScope } from '../sync/scopes';
import type { Sender } from '../sync/sender';

/** The chosen member of each shared incident that `userId` owns; null when one lacks a valid choice. */
async function findNewOwners(
  db: Database,
  userId: string,
  choices: MemberKey[],
): Promise<MemberKey[] | null> {
  const chosenUserIds = new Map(choices.map((choice) => [choice.incidentId, choice.userId]));
  const newOwners = (await listSharedIncidents(db, userId)).map(({ incidentId, otherMembers }) =>
    otherMembers.find((member) => member.userId === chosenUserIds.get(incidentId)),
  );
  return newOwners.every((member) => member !== undefined) ? newOwners : null;
}

/** Leaves an incident. One that the user still owns has no other member, and is deleted. */
async function endMembership(
  transaction: Database,
  sender: Sender,
  incidentId: string,
): Promise<void> {
  const { userId, receivedAtMs } = sender;
  const incident = await findIncidentRecord(transaction, incidentId, userId);
  if (incident?.role !== 'owner') {
    await removeMember(transaction, { incidentId, userId, reason: 'left' });
    return;
  }
  await applyIncidentChange(transaction, sender, {
    type: 'incident',
    incidentId,
    changeId: randomUUID(),
    baseVersion: incident.version,
    baseChangeIds: [],
    updatedAt: receivedAtMs,
    fields: { deleted: true },
  });
}

/** Returns false, having changed nothing, when an incident lacks a new owner. */
async function endMemberships(
  transaction: Database,
  sender: Sender,
  choices: MemberKey[],
): Promise<boolean> {
  const { userId } = sender;
  for (const { incidentId } of await listMemberships(transaction, userId)) {
    await lockScope(transaction, incidentId);
  }
  await lockScope(transaction, userId);
  // This lock keeps the user's other devices from creating or joining an incident meanwhile.
  await transaction
    .selectFrom('users')
    .select('userId')
    .where('userId', '=', userId)
    .forUpdate()
    .execute();
  const newOwners = await findNewOwners(transaction, userId, choices);
  if (!newOwners) return false;

  for (const newOwner of newOwners) {
    await setMemberRole(transaction, userId, { ...newOwner, role: 'owner' });
  }
  for (const { incidentId } of await listMemberships(transaction, userId)) {
    await endMembership(transaction, sender, incidentId);
  }
  return true;
}

async function deleteUser(transaction: Database, sender: Sender): Promise<boolean> {
  const { userId } = sender;
  // Another device may have created or joined an incident since the memberships were ended.
  if (!(await endMemberships(transaction, sender, []))) return false;
  await transaction.deleteFrom('scopes').where('scopeId', '=', userId).execute();
  await transaction.deleteFrom('users').where('userId', '=', userId).execute();
  await publishEvent(transaction, { type: 'access-changed', userId });
  return true;
}

/** Deletes a user, their personal map and their billing. Their shared features stay, with no author. */
export async function deleteAccount(
  context: ServerContext,
  sender: Sender,
  choices: MemberKey[],
): Promise<Result<object, 'new_owner_required' | 'payment_provider_failed'>> {
  const { db } = context;
  // Checked before the transaction too, because canceling a subscription cannot be rolled back.
  if (!(await findNewOwners(db, sender.userId, choices)))
    return createFailure('new_owner_required');
  if (!(await deleteCustomer(context, sender.userId))) {
    return createFailure('payment_provider_failed');
  }
  // Two transactions, because deleting a user scans all features for their authorship, and the
  // user's incidents must not stay locked meanwhile.
  const isDeleted =
    (await db
      .transaction()
      .execute((transaction) => endMemberships(transaction, sender, choices))) &&
    (await db.transaction().execute((transaction) => deleteUser(transaction, sender)));
  return isDeleted ? createSuccess({}) : createFailure('new_owner_required');
}
