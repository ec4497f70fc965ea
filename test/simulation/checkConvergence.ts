import { isDeepStrictEqual } from 'node:util';
import { getFeatureFields } from '@wildland/core/sync/featureContent';
import { findRole } from '@wildland/server/incidents/memberships';
import { incidentCollection } from '../../packages/app/src/data/collections';
import type { Scenario } from './scenario';
import type { SimulatedDevice } from './SimulatedDevice';

async function readDeviceState({ incidentId }: Scenario, device: SimulatedDevice) {
  const { documents, outbox } = device.data;
  return {
    role: (await documents.readDocument(incidentCollection, incidentId))?.role,
    outboxLength: outbox.getChanges().length,
    features: (await device.readFeatures()).map((feature) => ({
      id: feature.id,
      version: feature.version,
      fields: getFeatureFields(feature),
      conflicts: feature.conflicts ?? null,
      localChangeIds: feature.localChangeIds,
    })),
  };
}

async function readExpectedState({ server, archive, incidentId }: Scenario, userId: string) {
  const role = await findRole(server.context.db, { incidentId, userId });
  const scopeIds = role ? [userId, incidentId] : [userId];
  const features = [...archive.rowsById.values()]
    .filter((row) => scopeIds.includes(row.scopeId) && !archive.purgedFeatureIds.has(row.featureId))
    .sort((a, b) => (a.featureId < b.featureId ? -1 : 1))
    .map(({ featureId, version, fields, conflicts }) => ({
      id: featureId,
      version,
      fields,
      conflicts,
      localChangeIds: [],
    }));
  return { role, outboxLength: 0, features };
}

/** Checks that each device holds exactly the server's rows for the scopes that its user can read. */
export async function checkConvergence(scenario: Scenario): Promise<string[]> {
  const violations: string[] = [];
  for (const device of scenario.devices) {
    const actual = await readDeviceState(scenario, device);
    const expected = await readExpectedState(scenario, device.userId);
    for (const key of Object.keys(expected)) {
      if (isDeepStrictEqual(actual[key], expected[key])) continue;
      violations.push(`Diverged: ${key} of ${device.name} and of the server differ`);
    }
  }
  return violations;
}
