import type { CommonErrorCode } from '@wildland/core/api/endpoint';
import {
  regenerateInviteCodeEndpoint,
  removeMemberEndpoint,
  setMemberRoleEndpoint,
} from '@wildland/core/api/incidentEndpoints';
import type { Incident } from '@wildland/core/model/incident';
import type { Member, Role } from '@wildland/core/model/member';
import type { Result } from '@wildland/core/result';
import { incidentCollection, memberCollection } from '../../data/collections';
import { DocumentStore } from '../../data/database/DocumentStore';
import { WriteBatch } from '../../data/database/WriteBatch';
import type { DataLayer } from '../../data/dataLayer';

// Each request also stores its outcome, because a device whose sync is paused would not pull it.

type Dependencies = Pick<DataLayer, 'api' | 'documents'>;
type MemberResult = Result<object, keyof typeof MEMBER_ERROR_MESSAGES | CommonErrorCode>;

export const MEMBER_ERROR_MESSAGES = {
  forbidden: 'Only the owner can do that, and you’re no longer the owner.',
  unknown_member: 'That person is no longer on this incident.',
  owner_required: 'An incident always has an owner. Make someone else the owner first.',
};

async function putIncidentAccess(
  documents: DocumentStore,
  batch: WriteBatch,
  access: Pick<Incident, 'id'> & Partial<Pick<Incident, 'role' | 'inviteCode'>>,
): Promise<void> {
  const incident = await documents.readDocument(incidentCollection, access.id);
  if (incident) batch.putDocument(incidentCollection, { ...incident, ...access });
}

export async function regenerateInviteCode(
  { api, documents }: Dependencies,
  incidentId: string,
): Promise<MemberResult> {
  const result = await api.callEndpoint(regenerateInviteCodeEndpoint, { incidentId });
  if (result.ok) {
    await documents.writeBatch((batch) =>
      putIncidentAccess(documents, batch, { id: incidentId, ...result.value }),
    );
  }
  return result;
}

export async function setMemberRole(
  { api, documents }: Dependencies,
  member: Member,
  role: Role,
): Promise<MemberResult> {
  const { incidentId, userId } = member;
  const result = await api.callEndpoint(setMemberRoleEndpoint, { incidentId, userId, role });
  if (!result.ok) return result;

  await documents.writeBatch(async (batch) => {
    if (role === 'owner') {
      const members = await documents.readDocuments(memberCollection, incidentId);
      const owner = members.find((candidate) => candidate.role === 'owner');
      if (owner) batch.putDocument(memberCollection, { ...owner, role: 'editor' });
      await putIncidentAccess(documents, batch, { id: incidentId, role: 'editor' });
    }
    batch.putDocument(memberCollection, { ...member, role });
  });
  return result;
}

export async function removeMember(
  { api, documents }: Dependencies,
  member: Member,
): Promise<MemberResult> {
  const { incidentId, userId } = member;
  const result = await api.callEndpoint(removeMemberEndpoint, { incidentId, userId });
  if (result.ok) {
    await documents.writeBatch((batch) =>
      batch.removeDocument(memberCollection, memberCollection.getId(member)),
    );
  }
  return result;
}
