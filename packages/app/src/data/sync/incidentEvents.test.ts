import { setMemberRoleEndpoint } from '@wildland/core/api/incidentEndpoints';
import { MINUTE_MS } from '@wildland/core/time/durations';
import { setUpTestServer } from '@wildland/server/testing/TestServer';
import { expect, test } from 'vitest';
import { incidentCollection } from '../collections';
import { openTestDevice, syncInOrder, type TestDevice } from '../testing/testDevice';
import { syncEventCollection } from './syncCollections';

const server = setUpTestServer();

function readEvents(device: TestDevice) {
  return device.documents.readDocuments(syncEventCollection);
}

/** An incident on its owner's phone and tablet. */
async function openOwnerDevices() {
  const incident = await server.createIncident();
  const phone = await openTestDevice(server, incident.owner);
  const tablet = await openTestDevice(server, incident.owner);
  const original = await phone.documents.readDocument(incidentCollection, incident.id);
  return { incident, phone, tablet, original };
}

async function renameOnBothDevices() {
  const { incident, phone, tablet, original } = await openOwnerDevices();
  await phone.incidents.updateIncident(original, { name: 'Earlier', number: 'CA-1' });
  await server.clock.advanceTime(MINUTE_MS);
  await tablet.incidents.updateIncident(original, { name: 'Later' });
  return { incident, phone, tablet };
}

test('reports details that a later change replaced', async () => {
  const { incident, phone, tablet } = await renameOnBothDevices();

  await syncInOrder(phone, tablet, phone);

  const [event] = await readEvents(phone);
  expect(event.loss).toEqual({ incidentId: incident.id, lostFields: { name: 'Earlier' } });
});

test('reports details that arrived after a later change', async () => {
  const { incident, phone, tablet } = await renameOnBothDevices();

  await syncInOrder(tablet, phone);

  const [event] = await readEvents(phone);
  expect(event.loss).toEqual({ incidentId: incident.id, lostFields: { name: 'Earlier' } });
});

test('reports nothing for concurrent edits of different details', async () => {
  const { phone, tablet, original } = await openOwnerDevices();
  await phone.incidents.updateIncident(original, { number: 'CA-1' });
  await tablet.incidents.updateIncident(original, { name: 'Ridge 5' });

  await syncInOrder(phone, tablet, phone);

  expect(await readEvents(phone)).toEqual([]);
});

test('keeps replaced details out of `serverChanges`, which released apps validate', async () => {
  const { incident, phone, tablet } = await renameOnBothDevices();
  await syncInOrder(phone, tablet);

  const { serverChanges } = await server.postSync(incident.owner);

  expect(serverChanges.map(({ type }) => type)).toEqual(['incident', 'member']);
});

test("keeps the values of all of a former owner's rejected edits", async () => {
  const { incident, phone, original } = await openOwnerDevices();
  await phone.incidents.updateIncident(original, { name: 'Ridge 5' });
  await phone.incidents.updateIncident(original, { number: 'CA-1' });
  const { userId } = await server.addMember(incident, 'editor');
  await server.postRequest(incident.owner, setMemberRoleEndpoint, {
    incidentId: incident.id,
    userId,
    role: 'owner',
  });

  await syncInOrder(phone);

  expect(await readEvents(phone)).toMatchObject([
    { cause: 'incident_rejected', loss: { lostFields: { name: 'Ridge 5', number: 'CA-1' } } },
  ]);
});
