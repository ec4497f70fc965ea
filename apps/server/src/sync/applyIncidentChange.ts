import { canManageIncident } from '@wildland/core/access/roles';
import {
  incidentFieldsSchema,
  type IncidentFields,
  type IncidentRecord,
} from '@wildland/core/model/incident';
import { mergeChange } from '@wildland/core/sync/merge';
import type { IncidentChange, Rejection } from '@wildland/core/sync/protocol';
import * as v from 'valibot';
import type { Database } from '../db/database';
import { findIncidentRecord } from '../incidents/incidentRecords';
import { generateInviteCode } from '../incidents/inviteCodes';
import { addMember } from '../incidents/memberships';
import { removeAllMembers } from '../incidents/removals';
import { publishEvent, publishIncidentChanged } from '../realtime/events';
import { appendHistory, findAppliedChangeIds, readHistoryAfter, toAcceptedChange } from './history';
import { appendNotices, buildIncidentNotices } from './notices';
import { createScope, lockScope, reserveSequences } from './scopes';
import type { Sender } from './sender';

type AuthoredChange = IncidentChange & { authorId: string };

async function insertIncident(
  transaction: Database,
  change: AuthoredChange,
): Promise<Partial<IncidentFields>> {
  const { incidentId, authorId: userId } = change;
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
  await appendHistory(transaction, incidentId, userId, [toAcceptedChange(change, 1)]);
  await addMember(transaction, { incidentId, userId, role: 'owner' });
  await publishEvent(transaction, { type: 'access-changed', userId });
  return change.fields;
}

async function updateIncident(
  transaction: Database,
  change: AuthoredChange,
  incident: IncidentRecord,
): Promise<IncidentFields> {
  const history =
    change.baseVersion < incident.version
      ? await readHistoryAfter(transaction, incident.id, incident.id, change.baseVersion)
      : [];
  const currentFields = v.parse(incidentFieldsSchema, incident);
  const { fields, overwrites } = mergeChange(currentFields, change, history);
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
  await appendHistory(transaction, incident.id, change.authorId, [
    toAcceptedChange(change, version, overwrites),
  ]);
  await appendNotices(transaction, incident.id, buildIncidentNotices(incident.id, overwrites));
  await publishIncidentChanged(transaction, incident.id);
  return fields;
}

async function markIncidentDeleted(
  transaction: Database,
  incidentId: string,
  deletedAtMs: number,
): Promise<void> {
  await removeAllMembers(transaction, incidentId);
  await transaction
    .updateTable('scopes')
    .set({ deletedAt: new Date(deletedAtMs) })
    .where('scopeId', '=', incidentId)
    .execute();
}

/** Creates or edits an incident inside `transaction`. Returns the rejection, if there is one. */
export async function applyIncidentChange(
  transaction: Database,
  { userId, receivedAtMs }: Sender,
  change: IncidentChange,
): Promise<Rejection[]> {
  const { changeId, incidentId } = change;
  const isCreation = change.baseVersion === 0 && v.is(incidentFieldsSchema, change.fields);
  const isNewScope = isCreation && (await createScope(transaction, incidentId));
  await lockScope(transaction, incidentId);

  const appliedChangeIds = await findAppliedChangeIds(transaction, [change]);
  if (appliedChangeIds.has(changeId)) return [];

  const incident = await findIncidentRecord(transaction, incidentId, userId);
  const isAllowed = incident ? canManageIncident(incident.role) : isNewScope;
  if (!isAllowed) return [{ changeId, reason: 'forbidden' }];

  const authoredChange = { ...change, authorId: userId };
  const fields = incident
    ? await updateIncident(transaction, authoredChange, incident)
    : await insertIncident(transaction, authoredChange);
  if (fields.deleted) await markIncidentDeleted(transaction, incidentId, receivedAtMs);
  return [];
}
