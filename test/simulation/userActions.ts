import assert from 'node:assert/strict';
import { canEditFeature } from '@wildland/core/access/roles';
import { convertTransferTimes } from '@wildland/core/featureTransfer/transfer';
import { decodeTransfer } from '@wildland/core/featureTransfer/transferCodec';
import type { Feature, NewFeature } from '@wildland/core/model/feature';
import { buildPoint } from '@wildland/core/testing/factories';
import { buildTransferBytes } from '@wildland/core/testing/transferFactories';
import { incidentCollection } from '../../packages/app/src/data/collections';
import { CONTENT_FIELD_NAMES, logEdit, type TrackedFields } from './editLog';
import type { Action, Scenario } from './scenario';
import type { SimulatedDevice } from './SimulatedDevice';

// No multiple of this is close to the 5 s conflict window, so real request time cannot change a run.
export const EDIT_DURATION_MS = 1400;
// Twelve features with this much text do not fit in one page.
const LARGE_NOTES = 'x'.repeat(95_000);

function buildUniqueFields(scenario: Scenario): NewFeature {
  const index = ++scenario.valueCount;
  return { name: `name ${index}`, notes: `notes ${index}`, geometry: buildPoint([index / 64, 0]) };
}

/** The maps on which the device's screens would offer editing. */
export async function listEditableMapIds({ incidentId }: Scenario, device: SimulatedDevice) {
  const incident = await device.data.documents.readDocument(incidentCollection, incidentId);
  return incident && canEditFeature(incident) ? [incidentId, null] : [null];
}

/** Prefers the feature that was edited last, so that edits collide often. */
async function pickEditableFeature(scenario: Scenario, device: SimulatedDevice) {
  const mapIds = await listEditableMapIds(scenario, device);
  const features = (await device.readFeatures()).filter((item) => mapIds.includes(item.incidentId));
  const lastEdited = features.find(({ id }) => id === scenario.edits.at(-1)?.featureId);
  if (lastEdited && scenario.random.pickBoolean(0.5)) return lastEdited;
  return scenario.random.pickItem(features);
}

async function createFeatures(scenario: Scenario, device: SimulatedDevice, items: NewFeature[]) {
  const mapIds = await listEditableMapIds(scenario, device);
  const incidentId = scenario.random.pickBoolean(0.85) ? mapIds[0] : null;
  scenario.server.timeMs += EDIT_DURATION_MS;
  const saved = await device.data.features.saveEdits(
    items.map((feature) => ({ type: 'create', incidentId, feature })),
  );
  saved.forEach((feature, index) => logEdit(scenario, device, feature, { written: items[index] }));
}

async function updateFeature(
  scenario: Scenario,
  device: SimulatedDevice,
  seen: Feature,
  written: TrackedFields,
) {
  const stored = await device.readFeature(seen.id);
  scenario.server.timeMs += EDIT_DURATION_MS;
  const saved = await device.data.features.updateFeature(seen, written);
  logEdit(scenario, device, saved, { written, seen, stored });
}

export const createFeature: Action = (scenario, device) =>
  createFeatures(scenario, device, [buildUniqueFields(scenario)]);

export const importLargeFile: Action = (scenario, device) => {
  const items = Array.from({ length: 12 }, () => buildUniqueFields(scenario));
  const largeItems = items.map((item) => ({ ...item, notes: item.notes + LARGE_NOTES }));
  scenario.recordEvent('imports larger than a page');
  return createFeatures(scenario, device, largeItems);
};

export const openForm: Action = async (scenario, device) => {
  const feature = await pickEditableFeature(scenario, device);
  if (feature && !feature.deleted) device.formFeature = feature;
};

/** Saves the open form, or else edits a feature at once. A deleted feature is restored instead. */
export const editFeature: Action = async (scenario, device) => {
  const feature = device.formFeature ?? (await pickEditableFeature(scenario, device));
  device.formFeature = null;
  if (!feature) return;
  if (feature.deleted) return updateFeature(scenario, device, feature, { deleted: false });
  const values = buildUniqueFields(scenario);
  const names = [1, 2].map(() => scenario.random.pickItem(CONTENT_FIELD_NAMES));
  const written = Object.fromEntries(names.map((name) => [name, values[name]]));
  return updateFeature(scenario, device, feature, written);
};

export const deleteFeature: Action = async (scenario, device) => {
  const feature = await pickEditableFeature(scenario, device);
  if (feature?.deleted === false) await updateFeature(scenario, device, feature, { deleted: true });
};

export const handOffFeatures: Action = async (scenario, receiver) => {
  const { random, devices } = scenario;
  const sender = random.pickItem(devices.filter((device) => device !== receiver));
  const featureIds = (await sender.readFeatures())
    .filter(({ deleted, incidentId }) => !deleted && random.pickBoolean(incidentId ? 0.7 : 0.2))
    .slice(0, 4)
    .map(({ id }) => id);
  if (featureIds.length === 0) return;

  const bytes = buildTransferBytes(await sender.data.transfers.buildTransfer(featureIds));
  const transfer = decodeTransfer(bytes);
  assert(transfer.ok, `${sender.name} built a transfer that cannot be decoded`);
  const nowMs = receiver.data.clock.getTimeMs();
  await receiver.data.transfers.acceptTransfer(convertTransferTimes(transfer.value, nowMs, 0));
  scenario.recordEvent('hand-offs', `${sender.name} to ${receiver.name}: ${featureIds.join(' ')}`);
};

export const failLocalSave: Action = (scenario, device) => {
  const runAction = scenario.random.pickItem([createFeature, editFeature, handOffFeatures]);
  scenario.recordEvent('failed local writes', device.name);
  return device.runWithFailingWrites(0, () => runAction(scenario, device));
};
