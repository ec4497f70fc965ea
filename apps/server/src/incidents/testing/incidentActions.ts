import { randomUUID } from 'node:crypto';
import {
  joinIncidentEndpoint,
  leaveIncidentEndpoint,
  regenerateInviteCodeEndpoint,
  removeMemberEndpoint,
  setMemberRoleEndpoint,
} from '@wildland/core/api/incidentEndpoints';
import type { Endpoint } from '@wildland/core/api/endpoint';
import { reportPositionEndpoint } from '@wildland/core/api/positionEndpoints';
import {
  deleteAttachmentEndpoint,
  downloadChunkEndpoint,
  listAttachmentsEndpoint,
  startUploadEndpoint,
  uploadChunkEndpoint,
} from '@wildland/core/attachments/attachmentEndpoints';
import type { FeatureFields } from '@wildland/core/model/feature';
import type { IncidentFields } from '@wildland/core/model/incident';
import {
  featureHistoryEndpoint,
  featureVersionEndpoint,
} from '@wildland/core/sync/historyEndpoints';
import { INITIAL_CURSOR, syncEndpoint, type Change } from '@wildland/core/sync/protocol';
import { buildFeatureChange, buildIncidentChange } from '@wildland/core/testing/syncFactories';
import type { TestClient } from '../../../../../test/support/TestClient';
import { buildReport } from '../../realtime/testing/buildReport';

interface ActionTarget {
  incidentId: string;
  inviteCode: string;
  featureId: string;
  attachmentId: string;
  /** An editor other than the actor. */
  userId: string;
}

export type ActionName = keyof ReturnType<typeof createActions>;

/** Everything that can be done to an incident over HTTP. Each resolves to whether it was allowed. */
export function createActions(server: TestClient, actor: { token: string }, target: ActionTarget) {
  const { incidentId, inviteCode, featureId, attachmentId, userId } = target;
  const edit = { incidentId, baseVersion: 1, updatedAt: server.clock.getTimeMs() };

  async function postRequest<Request>(endpoint: Endpoint<Request, unknown, string>, body: Request) {
    return (await server.postRequest(actor, endpoint, body)).status === 200;
  }

  async function postSync(changes: Change[]) {
    const request = { since: INITIAL_CURSOR, changes, clientTime: edit.updatedAt };
    return (await server.postRequest(actor, syncEndpoint, request)).body;
  }

  async function pushChanges(...changes: Change[]) {
    const { processedCount, rejected } = await postSync(changes);
    return processedCount === changes.length && rejected.length === 0;
  }

  async function pullText(text: string, ...changes: Change[]) {
    return JSON.stringify(await postSync(changes)).includes(text);
  }

  function editFeature(fields: Partial<FeatureFields>) {
    return pushChanges(buildFeatureChange({ ...edit, featureId, fields }));
  }

  function editIncident(fields: Partial<IncidentFields>) {
    return pushChanges(buildIncidentChange({ ...edit, fields }));
  }

  async function uploadPhoto(id: string = randomUUID()) {
    const file = { fileName: 'Photo.jpg', sizeBytes: 3, authorId: null, createdAt: 0 };
    return (
      (await postRequest(startUploadEndpoint, { id, incidentId, featureId, ...file })) &&
      postRequest(uploadChunkEndpoint, { attachmentId: id, chunkIndex: 0, base64: 'AAAA' })
    );
  }

  async function listPhoto() {
    const { body } = await server.postRequest(actor, listAttachmentsEndpoint, { digest: null });
    return JSON.stringify(body).includes(attachmentId);
  }

  /** Names the target's feature in a change to a new incident that the actor owns. */
  function buildCrossIncidentChanges() {
    const creation = buildIncidentChange();
    return [creation, buildFeatureChange({ incidentId: creation.incidentId, featureId })];
  }

  return {
    'pull a feature': () => pullText(featureId),
    'pull a feature through another incident': () =>
      pullText(featureId, ...buildCrossIncidentChanges()),
    'pull the members': () => pullText(userId),
    'pull the invite code': () => pullText(inviteCode),
    'read feature history': () => postRequest(featureHistoryEndpoint, { featureId }),
    'read a feature version': () => postRequest(featureVersionEndpoint, { featureId, version: 1 }),
    'create a feature': () => pushChanges(buildFeatureChange({ incidentId })),
    'edit a feature': () => editFeature({ name: 'DP-20' }),
    'delete a feature': () => editFeature({ deleted: true }),
    'edit a feature through another incident': () => pushChanges(...buildCrossIncidentChanges()),
    'edit a feature through the personal map': () => pushChanges(buildFeatureChange({ featureId })),
    'list a photo': listPhoto,
    'download a photo': () => postRequest(downloadChunkEndpoint, { attachmentId, chunkIndex: 0 }),
    'upload a photo': uploadPhoto,
    'delete a photo': () => postRequest(deleteAttachmentEndpoint, { attachmentId }),
    'rename the incident': () => editIncident({ name: 'Tenaya' }),
    'archive the incident': () => editIncident({ status: 'archived' }),
    'delete the incident': () => editIncident({ deleted: true }),
    'create the incident again': () => pushChanges(buildIncidentChange({ incidentId })),
    'regenerate the invite code': () => postRequest(regenerateInviteCodeEndpoint, { incidentId }),
    'set a role': () => postRequest(setMemberRoleEndpoint, { incidentId, userId, role: 'viewer' }),
    'transfer ownership': () =>
      postRequest(setMemberRoleEndpoint, { incidentId, userId, role: 'owner' }),
    'remove a member': () => postRequest(removeMemberEndpoint, { incidentId, userId }),
    'join with the invite code': () => postRequest(joinIncidentEndpoint, { inviteCode }),
    'leave the incident': () => postRequest(leaveIncidentEndpoint, { incidentId }),
    'report a position': () => postRequest(reportPositionEndpoint, buildReport(server, incidentId)),
  };
}
