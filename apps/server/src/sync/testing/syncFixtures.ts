import type { FeatureFields } from '@wildland/core/model/feature';
import type { FeatureChange, ServerChange, SyncResponse } from '@wildland/core/sync/protocol';
import { buildFeatureChange, buildFeatureEdit } from '@wildland/core/testing/syncFactories';
import type { setUpTestServer, TestUser } from '../../testing/TestServer';

export function getRecords({ serverChanges }: SyncResponse, type: ServerChange['type']) {
  return serverChanges.filter((change) => change.type === type).map(({ record }) => record);
}

/** An incident with one waypoint, "Waypoint 1", at version 1. */
export async function createIncidentWithFeature(server: ReturnType<typeof setUpTestServer>) {
  const incident = await server.createIncident();
  const creation = buildFeatureChange({ incidentId: incident.id });
  const { cursor } = await server.postSync(incident.owner, { changes: [creation] });

  /** Sends an edit to version 1 of the waypoint, made `ageMs` ago. */
  async function postEdit(
    user: TestUser,
    fields: Partial<FeatureFields>,
    { ageMs = 0, ...overrides }: Partial<FeatureChange> & { ageMs?: number } = {},
  ) {
    const updatedAt = server.clock.getTimeMs() - ageMs;
    const change = buildFeatureEdit(creation, { fields, updatedAt, ...overrides });
    return { change, response: await server.postSync(user, { changes: [change] }) };
  }

  return { incident, owner: incident.owner, creation, cursor, postEdit };
}
