import type { FeatureFields } from '@wildland/core/model/feature';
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

export function pickTrackedFields(fields: Partial<FeatureFields>): TrackedFields {
  const names = TRACKED_FIELD_NAMES.filter((name) => name in fields);
  return Object.fromEntries(names.map((name) => [name, fields[name]]));
}
