import { canManageIncident } from '@wildland/core/access/roles';
import { incidentFieldsSchema, type IncidentRecord } from '@wildland/core/model/incident';
import { mergeChange } from '@wildland/core/sync/merge';
import type { IncidentChange, Rejection } from '@wildland/core/sync/protocol';
import * as v from 'valibot';
import type { Database } from '../db/database';
import { findIncidentRecord } from '../incidents/incidentRecords';
import { generateInviteCode } from '../incidents/inviteCodes';
import { addMember } from '../incidents/memberships';
import { publishEvent, publishIncidentChanged } from '../realtime/events';
import { appendHistory, findAppliedChangeIds, readHistoryAfterBase } from './history';
import { createScope, lockScope, reserveSequences } from './scopes';

async function insertIncident(
  transaction: Database,
  userId: string,
  change: IncidentChange,
): Promise<void> {
  const { incidentId } = change;
  await transaction
    .insertInto('incidents')
    .values({
      incidentId,
      fields: JSON.stringify(change.fields),
      inviteCode: generateInviteCode(),
      version: 1,
      sequence: await reserveSequences(transaction, incidentId, 1),
      updatedAt: new Date(change.updatedAt),
    })
    .execute();
  await appendHistory(transaction, userId, [{ ...change, version: 1 }]);
  await addMember(transaction, { incidentId, userId, role: 'owner' });
  await publishEvent(transaction, { type: 'access-changed', userId });
}

async function updateIncident(
  transaction: Database,
  userId: string,
  change: IncidentChange,
  incident: IncidentRecord,
): Promise<void> {
  const history =
    change.baseVersion < incident.version
      ? await readHistoryAfterBase(transaction, incident.id, change)
      : [];
  const fields = mergeChange(v.parse(incidentFieldsSchema, incident), change, history);
  const version = incident.version + 1;
  await transaction
    .updateTable('incidents')
    .set({
      fields: JSON.stringify(fields),
      version,
      sequence: await reserveSequences(transaction, incident.id, 1),
      updatedAt: new Date(Math.max(incident.updatedAt, change.updatedAt)),
    })
    .where('incidentId', '=', incident.id)
    .execute();
  await appendHistory(transaction, userId, [{ ...change, version }]);
  await publishIncidentChanged(transaction, incident.id);
}

/** Creates or edits an incident inside `transaction`. Returns the rejection, if there is one. */
export async function applyIncidentChange(
  transaction: Database,
  userId: string,
  change: IncidentChange,
): Promise<Rejection[]> {
  const { changeId, incidentId } = change;
  const isCreation = change.baseVersion === 0 && v.is(incidentFieldsSchema, change.fields);
  const isNewScope = isCreation && (await createScope(transaction, incidentId));
  await lockScope(transaction, incidentId);

  const appliedChangeIds = await findAppliedChangeIds(transaction, [change]);
  if (appliedChangeIds.has(changeId)) return [];

  if (isNewScope) {
    await insertIncident(transaction, userId, change);
    return [];
  }

  const incident = await findIncidentRecord(transaction, incidentId, userId);
  if (!incident || !canManageIncident(incident.role)) return [{ changeId, reason: 'forbidden' }];
  await updateIncident(transaction, userId, change, incident);
  return [];
}
