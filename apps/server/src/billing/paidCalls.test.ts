import { getBaseMapUrlsEndpoint } from '@wildland/core/api/baseMapEndpoints';
import { joinIncidentEndpoint } from '@wildland/core/api/incidentEndpoints';
import { reportPositionEndpoint } from '@wildland/core/api/positionEndpoints';
import { fireFeed, heatFeed } from '@wildland/core/liveFire/liveFeeds';
import { buildIncidentChange } from '@wildland/core/testing/syncFactories';
import { TILE_LAYER_IDS, TILE_LAYERS } from '@wildland/core/tiles/tileLayers';
import { getForestServiceStyleEndpoint } from '@wildland/core/tiles/vectorStyle';
import { beforeAll, describe, expect, test } from 'vitest';
import { buildReport } from '../realtime/testing/buildReport';
import { setUpTestServer, type TestUser } from '../testing/TestServer';

const PAID_LAYER_IDS = TILE_LAYER_IDS.filter((id) => TILE_LAYERS[id].requiredCapability !== null);

const server = setUpTestServer();

describe.each(['none', 'expired'] as const)('for a member with status %s', (entitlementStatus) => {
  let member: TestUser;
  let requestBody: object;

  beforeAll(async () => {
    const incident = await server.createIncident();
    member = await server.addMember(incident, 'editor', { entitlementStatus });
    // Each endpoint ignores the fields of the others.
    requestBody = {
      inviteCode: incident.inviteCode,
      position: [-119.5, 37.7],
      ...buildReport(server, incident.id),
    };
  });

  test.each([
    joinIncidentEndpoint,
    reportPositionEndpoint,
    getBaseMapUrlsEndpoint,
    getForestServiceStyleEndpoint,
    fireFeed.endpoint,
    heatFeed.endpoint,
  ])('$path is refused', async (endpoint) => {
    const response = await server.postRequest<object, unknown>(member, endpoint, requestBody);

    expect(response).toEqual({ status: 402, body: { code: 'subscription_required' } });
  });

  test.each(PAID_LAYER_IDS)('a tile of %s is refused', async (layerId) => {
    const headers = { authorization: `Bearer ${member.token}` };

    const response = await fetch(`${server.url}/tiles/${layerId}/14/2752/6335`, { headers });

    expect(response.status).toBe(402);
  });

  test('sync neither pushes nor pulls', async () => {
    const response = await server.postSync(member, { changes: [buildIncidentChange()] });

    expect(response).toMatchObject({ status: 'paused', processedCount: 0, serverChanges: [] });
  });
});
