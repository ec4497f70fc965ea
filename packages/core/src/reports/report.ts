import * as v from 'valibot';
import { positionSchema } from '../model/geometry';
import { HOUR_MS } from '../time/durations';

/** After this long without an edit, a report is about an earlier incident. */
const MAX_IDLE_DURATION_MS = 12 * HOUR_MS;

const reportLocationSchema = v.object({
  position: positionSchema,
  /** Null for typed coordinates. */
  accuracyM: v.nullable(v.number()),
  timeMs: v.number(),
});

export const reportSchema = v.object({
  id: v.string(),
  kind: v.picklist(['medical', 'sizeUp']),
  startedAt: v.number(),
  /** Null until the user changes something. */
  editedAt: v.nullable(v.number()),
  location: v.nullable(reportLocationSchema),
  /** What the user entered, by field key. */
  values: v.record(v.string(), v.string()),
  /** What the app derived from `location`, for the fields that have no entry in `values`. */
  prefilledValues: v.record(v.string(), v.string()),
});

export type Report = v.InferOutput<typeof reportSchema>;
export type ReportKind = Report['kind'];
export type ReportLocation = v.InferOutput<typeof reportLocationSchema>;

export function buildReport(id: string, kind: ReportKind, startedAt: number): Report {
  return { id, kind, startedAt, editedAt: null, location: null, values: {}, prefilledValues: {} };
}

/** Whether opening the form continues `report`, with its timer and location. */
export function isReportInProgress({ editedAt }: Report, nowMs: number): boolean {
  return editedAt !== null && nowMs - editedAt < MAX_IDLE_DURATION_MS;
}

export function getFieldValue({ values, prefilledValues }: Report, key: string): string {
  return values[key] ?? prefilledValues[key] ?? '';
}
