import type { Feature } from '../model/feature';
import { DAY_MS } from '../time/durations';

/** How long a deleted feature or incident keeps its content and history. */
export const DELETION_RETENTION_MS = 30 * DAY_MS;

/** The days until a deleted feature is purged, rounded up; 0 or less once it is due. */
export function getRemainingRetentionDays(feature: Feature, nowMs: number): number {
  const startMs = Math.min(nowMs, Math.max(feature.deletedAt ?? 0, feature.updatedAt));
  return Math.ceil((startMs + DELETION_RETENTION_MS - nowMs) / DAY_MS);
}
