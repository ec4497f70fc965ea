import assert from 'node:assert/strict';
import { canEditFeature } from '@wildland/core/access/roles';
import { convertTransferTimes } from '@wildland/core/featureTransfer/transfer';
import { decodeTransfer } from '@wildland/core/featureTransfer/transferCodec';
import type { Feature, NewFeature } from '@wildland/core/model/feature';
import { getConflictCopyId } from '@wildland/core/sync/conflicts';
import { buildPoint } from '@wildland/core/testing/factories';
import { buildTransferBytes } from '@wildland/core/testing/transferFactories';
import { featureCollection, incidentCollection } from '../../packages/app/src/data/collections';
import { CONTENT_FIELD_NAMES, pickTrackedFields, type TrackedFields } from './editLog';
import type { Action, Scenario } from './scenario';
import type { SimulatedDevice } from './SimulatedDevice';

// No multiple of this is close to the 5 s conflict window, so real request time cannot change a run.
const EDIT_DURATION_MS = 1400;
// Twelve features with this much text do not fit in one page.
const LARGE_NOTES = 'x'.repeat(95_000);

function buildUniqueFields(scenario: Scenario): NewFeature {
  const index = ++scenario.valueCount;
  return { name: `name ${index}`, notes: `notes ${index}`, geometry: buildPoint([index / 64, 0]) };
}

function readFeature(device: SimulatedDevice, id: string): Promise<Feature | undefined> {
  return device.data.documents.readDocument(featureCollection, id);
}

function logEdit(
  scenario: Scenario,
  device: SimulatedDevice,
  saved: Feature,
  fields: { written: TrackedFields; seen?: Feature; stored?: Feature },
): void {
  const changeId = saved.localChangeIds.at(-1) ?? 'missing';
  const writtenFields = { deleted: false, ...pickTrackedFields(fields.written) };
  scenario.edits.push({
    changeId,
    featureId: saved.id,
    device,
    timeMs: scenario.server.timeMs,
    writtenFields,
    seenFields: pickTrackedFields(fields.seen ?? {}),
    storedFields: pickTrackedFields(fields.stored ?? {}),
  });
  const values = JSON.stringify(writtenFields).slice(0, 200);
  scenario.recordEvent('saved edits', `${device.name} ${changeId} to ${saved.id}: ${values}`);
}

/** The maps on which the device's screens would offer editing. */
async function listEditableMapIds({ incidentId }: Scenario, device: SimulatedDevice) {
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
  const stored = await readFeature(device, seen.id);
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
  if (feature && !feature.deleted) device.openForm = feature;
};

/** Saves the open form, or else edits a feature at once. A deleted feature is restored instead. */
export const editFeature: Action = async (scenario, device) => {
  const feature = device.openForm ?? (await pickEditableFeature(scenario, device));
  device.openForm = null;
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

const resolveConflict: Action = async (scenario, device) => {
  const mapIds = await listEditableMapIds(scenario, device);
  const features = await device.readFeatures();
  const seen = features.find((item) => item.conflicts?.length && mapIds.includes(item.incidentId));
  const conflict = seen?.conflicts?.[0];
  if (!seen || !conflict) return;
  scenario.archive.conflictsById.set(conflict.id, conflict);

  const choice = scenario.random.pickItem(['winner', 'loser', 'both'] as const);
  scenario.server.timeMs += EDIT_DURATION_MS;
  await device.data.reviews.resolveConflict(seen, conflict, choice);
  scenario.recordEvent('resolved conflicts');

  const { fields } = choice === 'loser' ? conflict.loser : conflict.winner;
  const written = { deleted: seen.deleted, ...fields };
  logEdit(scenario, device, await readFeature(device, seen.id), { written, seen, stored: seen });
  const copyId = getConflictCopyId(conflict);
  if (choice === 'both' && !features.some(({ id }) => id === copyId)) {
    const copyFields = { ...seen, ...conflict.loser.fields, deleted: false };
    logEdit(scenario, device, await readFeature(device, copyId), { written: copyFields });
  }
};

/** Several devices may resolve the same conflict, each in its own way. */
export const reviewConflicts: Action = async (scenario) => {
  for (const device of scenario.devices) {
    if (scenario.random.pickBoolean(0.7)) await resolveConflict(scenario, device);
  }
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
