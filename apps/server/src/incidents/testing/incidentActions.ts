import {
  leaveIncidentEndpoint,
  regenerateInviteCodeEndpoint,
  removeMemberEndpoint,
  setMemberRoleEndpoint,
} from '@wildland/core/api/incidentEndpoints';
import type { Endpoint } from '@wildland/core/api/endpoint';
import { reportPositionEndpoint } from '@wildland/core/api/positionEndpoints';
import type { FeatureFields } from '@wildland/core/model/feature';
import type { IncidentFields } from '@wildland/core/model/incident';
import {
  featureHistoryEndpoint,
  featureVersionEndpoint,
} from '@wildland/core/sync/historyEndpoints';
import { INITIAL_CURSOR, syncEndpoint, type Change } from '@wildland/core/sync/protocol';
import { buildFeatureChange, buildIncidentChange } from '@wildland/core/testing/syncFactories';
import type { TestClient } from '../../../../../test/support/TestClient';

interface ActionTarget {
  incidentId: string;
  inviteCode: string;
  featureId: string;
  /** An editor other than the actor. */
  userId: string;
}

export type ActionName = keyof ReturnType<typeof createActions>;

export function buildReport({ clock }: TestClient, incidentId: string) {
  const reading = { lat: 37.7369, lon: -119.5145, accuracyM: 4, headingDeg: null };
  return { incidentId, ...reading, timestamp: clock.getTimeMs() };
}

/** Everything that can be done to an incident over HTTP. Each resolves to whether it was allowed. */
export function createActions(server: TestClient, actor: { token: string }, target: ActionTarget) {
  const { incidentId, inviteCode, featureId, userId } = target;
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
    'rename the incident': () => editIncident({ name: 'Tenaya' }),
    'archive the incident': () => editIncident({ status: 'archived' }),
    'delete the incident': () => editIncident({ deleted: true }),
    'create the incident again': () => pushChanges(buildIncidentChange({ incidentId })),
    'regenerate the invite code': () => postRequest(regenerateInviteCodeEndpoint, { incidentId }),
    'set a role': () => postRequest(setMemberRoleEndpoint, { incidentId, userId, role: 'viewer' }),
    'transfer ownership': () =>
      postRequest(setMemberRoleEndpoint, { incidentId, userId, role: 'owner' }),
    'remove a member': () => postRequest(removeMemberEndpoint, { incidentId, userId }),
    'leave the incident': () => postRequest(leaveIncidentEndpoint, { incidentId }),
    'report a position': () => postRequest(reportPositionEndpoint, buildReport(server, incidentId)),
  };
}
