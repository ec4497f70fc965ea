import { randomUUID } from 'node:crypto';
import type { Endpoint } from '@wildland/core/api/endpoint';
import { buildFeatureFields, type NewFeature } from '@wildland/core/model/feature';
import type { IncidentFields } from '@wildland/core/model/incident';
import type { Role } from '@wildland/core/model/member';
import {
  INITIAL_CURSOR,
  syncEndpoint,
  type SyncRequest,
  type SyncResponse,
} from '@wildland/core/sync/protocol';
import { buildFeatureChange, buildIncidentChange } from '@wildland/core/testing/syncFactories';
import type { Clock } from '@wildland/core/time/clock';
import { fetch } from 'undici';
import { addMemberEndpoint, createUserEndpoint, type DevUser } from '../../dev/devEndpoints';

export type TestUser = Awaited<ReturnType<TestClient['createUser']>>;

export function getFeatures({ serverChanges }: SyncResponse) {
  return serverChanges.filter((change) => change.type === 'feature').map(({ record }) => record);
}

export function getIncidents({ serverChanges }: SyncResponse) {
  return serverChanges.filter((change) => change.type === 'incident').map(({ record }) => record);
}

/** Arranges server state over HTTP, for server, screen and end-to-end tests alike. */
export class TestClient<ClockType extends Clock = Clock> {
  constructor(
    public url: string,
    readonly clock: ClockType,
  ) {}

  async postRequest<Request, Response>(
    user: { token: string } | null,
    endpoint: Endpoint<Request, Response, string>,
    body: NoInfer<Request>,
  ) {
    const response = await fetch(this.url + endpoint.path, {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        ...(user && { authorization: `Bearer ${user.token}` }),
      },
      body: JSON.stringify(body),
    });
    return { status: response.status, body: (await response.json()) as Response };
  }

  async postSync(user: { token: string }, request: Partial<SyncRequest> = {}) {
    const defaults = { since: INITIAL_CURSOR, changes: [], clientTime: this.clock.getTimeMs() };
    const { status, body } = await this.postRequest(user, syncEndpoint, {
      ...defaults,
      ...request,
    });
    if (status !== 200) throw new Error(`POST /sync returned ${status}: ${JSON.stringify(body)}`);
    return body;
  }

  /** Creates a user with a session and, by default, an active subscription. */
  async createUser(overrides: Partial<DevUser> = {}) {
    const user: DevUser = {
      email: `crew-${randomUUID().slice(0, 8)}@example.com`,
      password: 'test password',
      displayName: 'Crew 7',
      callsign: null,
      entitlementStatus: 'active',
      ...overrides,
    };
    const { body } = await this.postRequest(null, createUserEndpoint, user);
    return { ...user, ...body, userId: body.account.userId };
  }

  async createIncident(options: Partial<IncidentFields> & { owner?: TestUser } = {}) {
    const { owner = await this.createUser(), ...fields } = options;
    const change = buildIncidentChange();
    const response = await this.postSync(owner, {
      changes: [{ ...change, fields: { ...change.fields, ...fields } }],
    });
    const incident = getIncidents(response).find(({ id }) => id === change.incidentId);
    if (!incident?.inviteCode)
      throw new Error(`Incident was rejected: ${JSON.stringify(response.rejected)}`);
    return { ...incident, inviteCode: incident.inviteCode, owner };
  }

  async addMember(incident: { id: string }, role: Role, overrides: Partial<DevUser> = {}) {
    const user = await this.createUser(overrides);
    await this.postRequest(null, addMemberEndpoint, {
      incidentId: incident.id,
      userId: user.userId,
      role,
    });
    return user;
  }

  /** Adds features as the incident's owner, and returns the changes that created them. */
  async addFeatures(incident: { id: string; owner: { token: string } }, newFeatures: NewFeature[]) {
    const updatedAt = this.clock.getTimeMs();
    const changes = newFeatures.map((newFeature) =>
      buildFeatureChange({
        incidentId: incident.id,
        updatedAt,
        fields: buildFeatureFields(newFeature, updatedAt),
      }),
    );
    await this.postSync(incident.owner, { changes });
    return changes;
  }
}
