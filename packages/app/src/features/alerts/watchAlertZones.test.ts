import { buildFeature, buildIncidentDetails } from '@wildland/core/testing/factories';
import { expect, test, vi } from 'vitest';
import { featureCollection, incidentCollection } from '../../data/collections';
import { DocumentStore } from '../../data/database/DocumentStore';
import { createMemoryDriver } from '../../data/testing/dataServices';
import { watchAlertZones } from './watchAlertZones';

const incident = { ...buildIncidentDetails(), id: 'incident', status: 'active' };
const zone = buildFeature({ incidentId: incident.id, alertRadiusM: 100 });

async function watchNewIncident() {
  const documents = new DocumentStore(createMemoryDriver());
  const listener = vi.fn();
  await watchAlertZones(documents, listener);
  await documents.writeBatch((batch) => {
    batch.putDocument(incidentCollection, incident);
    batch.putDocument(featureCollection, zone);
  });
  return { documents, getZones: () => listener.mock.lastCall?.[0] };
}

test('reports the zones of an incident that is joined later', async () => {
  const { getZones } = await watchNewIncident();

  await expect.poll(getZones).toEqual([zone]);
});

test('drops the zones of an incident that is archived', async () => {
  const { documents, getZones } = await watchNewIncident();
  await expect.poll(getZones).toHaveLength(1);

  await documents.writeBatch((batch) =>
    batch.putDocument(incidentCollection, { ...incident, status: 'archived' }),
  );

  await expect.poll(getZones).toEqual([]);
});
