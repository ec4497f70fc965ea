import type { Feature, FeatureFields } from '@wildland/core/model/feature';
import type { Scenario } from './scenario';
import type { SimulatedDevice } from './SimulatedDevice';

/** The fields that simulated users edit. Each value that they type is unique within a seed. */
export const CONTENT_FIELD_NAMES = ['name', 'notes', 'geometry'] as const;
export const TRACKED_FIELD_NAMES = [...CONTENT_FIELD_NAMES, 'deleted'] as const;

export type TrackedFieldName = (typeof TRACKED_FIELD_NAMES)[number];
export type TrackedFields = Partial<Pick<FeatureFields, TrackedFieldName>>;

/** A save that a device reported as successful, as its user experienced it. */
export interface LoggedEdit {
  changeId: string;
  featureId: string;
  device: SimulatedDevice;
  /** The true time, without the device's clock skew. */
  timeMs: number;
  writtenFields: TrackedFields;
  /** What the user saw when the edit began. */
  seenFields: TrackedFields;
  /** What the device held when the edit was saved. It differs from `seenFields` for a stale form. */
  storedFields: TrackedFields;
}

function pickTrackedFields(fields: Partial<FeatureFields>): TrackedFields {
  const names = TRACKED_FIELD_NAMES.filter((name) => name in fields);
  return Object.fromEntries(names.map((name) => [name, fields[name]]));
}

export function logEdit(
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
