import { buildPoint } from '@wildland/core/testing/factories';
import type { TestClient, TestUser } from '../../../../../test/support/TestClient';
import { featureCollection, getMapPartition } from '../collections';
import { openDataLayer } from '../dataLayer';
import { createDataServices } from './dataServices';

export type TestDevice = Awaited<ReturnType<typeof openTestDevice>>;

/** A device on the server's clock that syncs only when asked. With `user`, it has synced once. */
export async function openTestDevice(server: TestClient, user?: TestUser) {
  const clock = { getTimeMs: server.clock.getTimeMs, setTimer: () => () => undefined };
  const services = { ...createDataServices(server.url), clock };
  const dataLayer = await openDataLayer(services);
  const { documents, session, sync } = dataLayer;
  if (user) {
    await session.startSession(user);
    await sync.requestSync();
  }

  async function readFeature(id: string) {
    const feature = await documents.readDocument(featureCollection, id);
    if (!feature) throw new Error(`The device has no feature ${id}`);
    return feature;
  }

  /** The names of the undeleted features on one map, sorted. */
  async function readNames(incidentId: string | null) {
    const features = await documents.readDocuments(featureCollection, getMapPartition(incidentId));
    return features.flatMap(({ name, deleted }) => (deleted ? [] : name)).sort();
  }

  return { ...dataLayer, services, readFeature, readNames };
}

/** An incident with the waypoint "DP-1", synced to the devices of its owner and of an editor. */
export async function openSharedIncident(server: TestClient) {
  const incident = await server.createIncident();
  const editorUser = await server.addMember(incident, 'editor');
  const [creation] = await server.addFeatures(incident, [{ name: 'DP-1', geometry: buildPoint() }]);
  const owner = await openTestDevice(server, incident.owner);
  const editor = await openTestDevice(server, editorUser);
  const editorKey = { incidentId: incident.id, userId: editorUser.userId };
  const feature = await owner.readFeature(creation?.featureId ?? '');
  return { incident, owner, editor, editorKey, feature };
}

export async function syncInOrder(...devices: TestDevice[]) {
  for (const device of devices) await device.sync.requestSync();
}
